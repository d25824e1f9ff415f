import { LRUCache } from "lru-cache";
import { perServer, type Context } from "../context";
import { Refusal } from "./refusal";

export interface Rate {
  burst: number;
  perSecond: number;
}

export interface RateLimit {
  /** Counts one use by `key`, or refuses with 429. */
  take(ctx: Context, key: string): void;
  /** Counts one use by `key` if it is within the limit. */
  allows(ctx: Context, key: string): boolean;
  /** Uncounts a use that turned out not to be one, such as a guess that was right. */
  giveBack(ctx: Context, key: string): void;
}

export const TOO_FAST = new Refusal(
  429,
  "rate_limited",
  "Too many attempts. Wait a moment and try again.",
);

/** A token bucket for each key, on each server. */
export function rateLimit(rate: Rate | ((ctx: Context) => Rate)): RateLimit {
  const stateOf = perServer((ctx) => ({
    ...(typeof rate === "function" ? rate(ctx) : rate),
    buckets: new LRUCache<string, { left: number; at: number }>({ max: 30_000 }),
  }));

  function allows(ctx: Context, key: string): boolean {
    const { burst, perSecond, buckets } = stateOf(ctx);
    const now = ctx.clock.now();
    let bucket = buckets.get(key);
    if (!bucket) buckets.set(key, (bucket = { left: burst, at: now }));
    bucket.left = Math.min(burst, bucket.left + (Math.max(0, now - bucket.at) * perSecond) / 1000);
    bucket.at = now;
    if (bucket.left < 1) return false;
    bucket.left--;
    return true;
  }

  return {
    allows,
    take(ctx, key) {
      if (!allows(ctx, key)) throw TOO_FAST;
    },
    giveBack(ctx, key) {
      const bucket = stateOf(ctx).buckets.get(key);
      if (bucket) bucket.left++;
    },
  };
}

/** Sign-ups, sign-ins and codes, by the caller's address. */
export const attemptsByAddress = rateLimit(({ settings }) => ({
  burst: settings.AUTH_ATTEMPTS_PER_MINUTE,
  perSecond: settings.AUTH_ATTEMPTS_PER_MINUTE / 60,
}));
