// JSON of values that are too long to write, read or copy to a worker in one turn.
import { mapPaced, paced } from "./paced";

/** So many characters are written in a few milliseconds. */
const SHORT = 200_000;
/** What a number, or a field's name and punctuation, usually adds. */
const USUAL_CHARACTERS = 12;

/** Roughly how many characters a value has as JSON. Counting stops once past `most`. */
export function roughLength(value: unknown, most: number = Infinity): number {
  if (typeof value === "string") return USUAL_CHARACTERS + value.length;
  if (typeof value !== "object" || value === null) return USUAL_CHARACTERS;
  let length = USUAL_CHARACTERS;
  for (const part of Array.isArray(value) ? value : Object.values(value)) {
    length += roughLength(part, most - length);
    if (length > most) break;
  }
  return length;
}

export function isLong(value: unknown): value is object {
  return typeof value === "object" && roughLength(value, SHORT) > SHORT;
}

/** Cuts a list into runs that are short, or hold one long item. */
function* runsOf<Item>(items: readonly Item[]): Generator<Item[]> {
  let [start, length] = [0, 0];
  for (let at = 0; at < items.length; at++) {
    const added = roughLength(items[at], SHORT);
    if (at > start && length + added > SHORT) {
      yield items.slice(start, at);
      [start, length] = [at, 0];
    }
    length += added;
  }
  if (start < items.length) yield items.slice(start);
}

function* listPieces(items: unknown[]): Generator<string> {
  let before = "[";
  for (const run of runsOf(items)) {
    if (isLong(run[0])) {
      yield before;
      yield* piecesOf(run[0]);
    } else yield before + JSON.stringify(run).slice(1, -1);
    before = ",";
  }
  yield "]";
}

function* objectPieces(object: object): Generator<string> {
  yield "{";
  const fields = Object.entries(object).filter(([, value]) => value !== undefined);
  for (const [at, [name, value]] of fields.entries()) {
    yield `${at > 0 ? "," : ""}${JSON.stringify(name)}:`;
    yield* piecesOf(value);
  }
  yield "}";
}

/** What `JSON.stringify` gives for plain data, a short piece at a time. */
export function* piecesOf(value: unknown): Generator<string> {
  if (!isLong(value)) yield JSON.stringify(value);
  else yield* Array.isArray(value) ? listPieces(value) : objectPieces(value);
}

/** A list on its way to or from a worker, as runs of JSON. Objects would be copied one by one. */
export interface Packed<Item> {
  runs: Uint8Array<ArrayBuffer>[];
  /** Never set: it carries the type. */
  item?: Item;
}

/** The items as JSON arrays, each of which is quick to read. */
export async function* jsonRuns(items: readonly unknown[]): AsyncGenerator<string> {
  for await (const run of paced(runsOf(items))) {
    yield (await mapPaced(piecesOf(run), String)).join("");
  }
}

export async function pack<Item>(items: readonly Item[]): Promise<Packed<Item>> {
  const runs = [];
  for await (const run of jsonRuns(items)) runs.push(new TextEncoder().encode(run));
  return { runs };
}

export async function unpack<Item>({ runs }: Packed<Item>): Promise<Item[]> {
  const utf8 = new TextDecoder();
  return (await mapPaced(runs, (run) => JSON.parse(utf8.decode(run)) as Item[])).flat();
}
