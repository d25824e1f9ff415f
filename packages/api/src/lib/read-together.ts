import { perServer, type Context } from "../context";
import { groupCommit } from "./group-commit";

/** After a query that several shared, the next waits this long for its share of callers. */
const GATHER_MS = 50;

/**
 * Turns a read of many keys into a read of one, whose callers share a query. After a restart every
 * phone and collar asks at once. Keys must be valid, since one that fails the query fails them all.
 * Callers with the same key share the rows: do not change them.
 */
export function readTogether<Row>(
  readMany: (ctx: Context, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string | null,
): (ctx: Context, key: string) => Promise<Row[]> {
  const paceOf = perServer(() => ({ busyUntil: 0 }));
  const queueOf = perServer((ctx) =>
    groupCommit<{ key: string; rows: Row[] }>(async (asks) => {
      const found = new Map<string | null, Row[]>(asks.map(({ key }) => [key, []]));
      if (found.size > 1) paceOf(ctx).busyUntil = performance.now() + GATHER_MS;
      for (const row of await readMany(ctx, [...found.keys()] as string[]))
        found.get(keyOf(row))?.push(row);
      for (const ask of asks) ask.rows = found.get(ask.key) ?? [];
    }),
  );
  return async (ctx, key) => {
    if (ctx.deferred) return readMany(ctx, [key]);
    const ask = { key, rows: [] as Row[] };
    await queueOf(ctx).add([ask], Math.max(0, paceOf(ctx).busyUntil - performance.now()));
    return ask.rows;
  };
}
