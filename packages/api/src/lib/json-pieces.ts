/** JSON text that is written a piece at a time, for what would be too large for one string. */
export class JsonPieces {
  constructor(readonly pieces: AsyncIterable<string>) {}
}

async function* valuePieces(value: unknown): AsyncGenerator<string> {
  if (value instanceof JsonPieces) yield* value.pieces;
  else yield JSON.stringify(value ?? null);
}

type Each<Item> = Iterable<Item> | AsyncIterable<Item>;

async function* enclosed<Item>(
  [open, close]: [string, string],
  items: Each<Item>,
  write: (item: Item) => Each<string>,
): AsyncGenerator<string> {
  yield open;
  let separator = "";
  for await (const item of items) {
    if (separator) yield separator;
    yield* write(item);
    separator = ",\n";
  }
  yield close;
}

/** A value may itself be in pieces, here and in `jsonArray`. */
export function jsonObject(entries: Each<[string, unknown]>): JsonPieces {
  return new JsonPieces(
    enclosed(["{", "}"], entries, async function* ([name, value]) {
      yield `${JSON.stringify(name)}:`;
      yield* valuePieces(value);
    }),
  );
}

export function jsonArray(values: Each<unknown>): JsonPieces {
  return new JsonPieces(enclosed(["[", "]"], values, valuePieces));
}

/** One array of all the items of the batches, none of which may be empty. */
export function jsonBatches(batches: Each<unknown[]>): JsonPieces {
  return new JsonPieces(
    enclosed(["[", "]"], batches, (batch) => [JSON.stringify(batch).slice(1, -1)]),
  );
}

/** The JSON text that `write` gives, which is not called until its turn comes. */
export function jsonLater(write: () => Promise<string>): JsonPieces {
  async function* pieces(): AsyncGenerator<string> {
    yield await write();
  }
  return new JsonPieces(pieces());
}
