import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import { perServer, type Context } from "../context";
import { workerFile } from "../paths";

export const workersOf = perServer((ctx) => {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: 30_000,
  });
  ctx.onStop(() => pool.destroy());
  return pool;
});

/**
 * Calls the default export of `src/workers/<name>.worker.ts` off the main thread. Those parts of the
 * input that are `handedOver` are not copied, and are empty here afterwards.
 */
export function inWorker<Task extends (input: never) => unknown>(
  ctx: Context,
  name: string,
  input: Parameters<Task>[0],
  handedOver: Uint8Array<ArrayBuffer>[] = [],
): Promise<Awaited<ReturnType<Task>>> {
  const transferList = handedOver.map(({ buffer }) => buffer);
  return workersOf(ctx).run(input, { filename: workerFile(name), transferList });
}
