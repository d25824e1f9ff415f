import type pg from "pg";
import type { Logger } from "pino";
import type { z } from "zod";
import type { Database } from "./db/open-database";
import type { Feature } from "./features/feature";
import type { Bus } from "./gateways/bus";
import type { FileStore } from "./gateways/file-store/file-store";
import type { PushSender } from "./gateways/push-sender";
import { parseEnv, type Env, type Settings } from "./settings";

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** All that a service may reach. One server has one; a transaction gets a copy with its own `db`. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Logger;
  settings: Settings;
  env: Env;
  /** The address in links, without a closing slash. */
  publicUrl: string;
  bus: Bus;
  files: FileStore;
  push: PushSender;
  features: readonly Feature[];
  /** A 32-byte key that is good for one purpose, and the same on every server. */
  keyFor(purpose: string): Buffer;
  /** Registers something to close at shutdown. The last registered is closed first. */
  onStop(close: () => unknown): void;
  /** The server's own context, which is outside any transaction. */
  server: Context;
  /** Connections for libraries that bring their own SQL. */
  pool: pg.Pool;
  /** Only within a transaction: see `afterCommit`. */
  deferred?: (() => unknown)[];
}

/** State of which each server has one, made on first use. */
export function perServer<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return ({ server }) => {
    if (!states.has(server)) states.set(server, create(server));
    return states.get(server) as State;
  };
}

/** A feature's own settings. List the result in its `Feature`, so that they are checked at start. */
export function featureSettings<Schema extends z.ZodType>(
  schema: Schema,
): (ctx: Context) => z.output<Schema> {
  return perServer((ctx) => parseEnv(schema, ctx.env));
}

export function nowDate(ctx: Context): Date {
  return new Date(ctx.clock.now());
}

/**
 * Runs `work` in a transaction, or in the one that is already open. Call the parameter `ctx` too:
 * on the embedded database, a query through the outer one would wait for this transaction.
 */
export async function inTransaction<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.deferred) return work(ctx);
  const deferred: (() => unknown)[] = [];
  const result = await ctx.db.transaction((db) => work({ ...ctx, db, deferred }));
  for (const step of deferred) await step();
  return result;
}

/** Runs `step` once the open transaction has committed, or at once outside of one. */
export function afterCommit(ctx: Context, step: (ctx: Context) => unknown): unknown {
  return ctx.deferred ? ctx.deferred.push(() => step(ctx.server)) : step(ctx);
}

/** For work that no caller waits for, whose failure must not end the process. */
export function inBackground(ctx: Context, what: string, work: Promise<unknown>): void {
  work.catch((err: unknown) => {
    // What the shutdown cuts short has not failed.
    if (!ctx.pool.ending) ctx.log.error({ err }, `${what} failed`);
  });
}
