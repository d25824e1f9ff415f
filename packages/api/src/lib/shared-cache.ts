import { LRUCache } from "lru-cache";
import { afterCommit, perServer, type Context } from "../context";
import { gapTopic, type Topic } from "../gateways/bus";

export interface SharedCache<Value> {
  /** Within a transaction this reads through it, and keeps nothing. */
  get(ctx: Context, key: string): Promise<Value>;
  /** Drops an entry on every server, once the open transaction has committed. */
  forget(ctx: Context, key: string): void;
}

/**
 * Keeps what `load` reads from the database. Callers that ask at the same time share one read.
 * `max` counts entries, or with `weigh` what that returns for each.
 */
export function sharedCache<Value>(
  name: string,
  load: (ctx: Context, key: string) => Promise<Value>,
  max: number = 20_000,
  weigh?: (value: Value) => number,
): SharedCache<Value> {
  const topic: Topic<string> = { name: `forget:${name}` };
  const entriesOf = perServer((ctx) => {
    const entries = new LRUCache<string, Promise<Value>>({ maxSize: max });
    ctx.bus.subscribe(topic, (key) => entries.delete(key));
    ctx.bus.subscribe(gapTopic, () => entries.clear());
    return entries;
  });
  return {
    get(ctx, key) {
      if (ctx.deferred) return load(ctx, key);
      const entries = entriesOf(ctx);
      const known = entries.get(key);
      if (known) return known;
      const loading = load(ctx, key);
      entries.set(key, loading, { size: 1 });
      loading.then(
        (value) => {
          if (!weigh || entries.peek(key) !== loading) return;
          entries.delete(key);
          entries.set(key, loading, { size: weigh(value) });
        },
        () => entries.peek(key) === loading && entries.delete(key),
      );
      return loading;
    },
    forget(ctx, key) {
      afterCommit(ctx, (ctx) => ctx.bus.publish(topic, key));
    },
  };
}
