import { perServer, type Context } from "../context";
import { groupCommit } from "./group-commit";

/**
 * Turns a read of many keys into a read of one, whose callers share a query. After a restart every
 * phone and collar asks at once. Keys must be valid, since one that fails the query fails them all.
 * Callers with the same key share the rows: do not change them.
 */
export function readTogether<Row>(
  readMany: (ctx: Context, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string | null,
): (ctx: Context, key: string) => Promise<Row[]> {
  const queueOf = perServer((ctx) =>
    groupCommit<{ key: string; rows: Row[] }>(async (asks) => {
      const found = new Map<string | null, Row[]>(asks.map(({ key }) => [key, []]));
      for (const row of await readMany(ctx, [...found.keys()] as string[]))
        found.get(keyOf(row))?.push(row);
      for (const ask of asks) ask.rows = found.get(ask.key) ?? [];
    }),
  );
  return async (ctx, key) => {
    if (ctx.deferred) return readMany(ctx, [key]);
    const ask = { key, rows: [] as Row[] };
    await queueOf(ctx).add([ask], 0);
    return ask.rows;
  };
}
