import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { openControl } from "./cli/control";
import type { Clock, Context } from "./context";
import { serveInGroups } from "./http/admission";
import { createRequestListener } from "./http/request-listener";
import { startJobs } from "./jobs/job-runner";
import { SetupError } from "./lib/setup-error";
import { openContext, type Opened } from "./open-context";
import { attachSockets } from "./realtime/socket-server";
import { localUrl, type Env } from "./settings";

const LAST_REQUESTS_MS = 5000;

async function listen(ctx: Context): Promise<() => Promise<void>> {
  const { HOST, PORT, PUBLIC_URL } = ctx.settings;
  // An upload from the forest is slow, and a collar or phone calls again within a minute.
  const http = createServer({ requestTimeout: 30 * 60_000, keepAliveTimeout: 65_000 });
  serveInGroups(http, createRequestListener(ctx));
  const closeSockets = attachSockets(ctx, http);
  await once(http.listen({ host: HOST, port: PORT, backlog: 4096 }), "listening").catch(
    (error: Error) => {
      throw new SetupError(
        `Cannot listen on ${HOST}:${PORT}. Set HOST or PORT. (${error.message})`,
      );
    },
  );
  ctx.settings.PORT = (http.address() as AddressInfo).port;
  ctx.publicUrl = PUBLIC_URL ?? localUrl(ctx.settings);

  return async () => {
    const closed = once(http.close(), "close");
    closeSockets();
    const idle = setInterval(() => http.closeIdleConnections(), 50);
    const overdue = setTimeout(() => http.closeAllConnections(), LAST_REQUESTS_MS);
    await Promise.race([closed, once(AbortSignal.timeout(LAST_REQUESTS_MS + 1000), "abort")]);
    clearInterval(idle);
    clearTimeout(overdue);
  };
}

/** Resolves once the server answers. Stopping lets calls in progress finish first. */
export async function startServer(env: Env, clock?: Clock): Promise<Opened> {
  const { ctx, stop } = await openContext(env, clock);
  try {
    for (const feature of ctx.features) await feature.start?.(ctx);
    await startJobs(ctx);
    if (!ctx.settings.DATABASE_URL) await openControl(ctx);
    const stopListening = await listen(ctx);
    let stopping: Promise<void> | undefined;
    return { ctx, stop: () => (stopping ??= stopListening().then(stop)) };
  } catch (error) {
    await stop();
    throw error;
  }
}
