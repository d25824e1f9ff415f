import type { Context } from "../context";
import { startServer } from "../server";
import type { Env } from "../settings";

const LONGEST_SHUTDOWN_MS = 20_000;

/** Starts the server, says where it is, and stops it in good order on a signal. */
export async function serve(env: Env): Promise<Context> {
  const { ctx, stop } = await startServer(env);
  const giveUp = (): never => {
    ctx.log.error("the server did not stop in time");
    process.exit(1);
  };
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      setTimeout(giveUp, LONGEST_SHUTDOWN_MS).unref();
      void stop().then(() => process.exit(0));
    });
  }
  // One forgotten promise must not take every hunt's map down.
  process.on("unhandledRejection", (err) => ctx.log.error({ err }, "a background task failed"));
  console.log(`Hunting Group Map is running at ${ctx.publicUrl}/app/`);
  return ctx;
}
