import { afterAll, beforeAll } from "vitest";
import type { Context } from "../../src/context";
import type { LocalPushSender } from "../../src/gateways/push-sender";
import { startServer } from "../../src/server";
import { startAgencies } from "./agencies/server";
import { freshStorage } from "./data-dir";
import { closePeople } from "./people";
import { QUIET_SETTINGS } from "./server-process";

/** A real server in this process, on storage of its own, with a clock that can be moved. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const [storage, agencies] = await Promise.all([freshStorage(), startAgencies()]);
  const env = {
    PATH: process.env.PATH,
    ...QUIET_SETTINGS,
    ...agencies.env,
    ...storage.env,
    ...settings,
  };
  const clock = {
    aheadMs: 0,
    now: () => Date.now() + clock.aheadMs,
    advance: (ms: number) => void (clock.aheadMs += ms),
  };
  let running = await startServer(env, clock);
  const port = String(running.ctx.settings.PORT);

  const server = {
    url: `http://127.0.0.1:${port}`,
    env,
    clock,
    agencies,
    ctx: running.ctx as Context,
    /** What the local PushSender has recorded since the last start. */
    pushes: () => (running.ctx.push as LocalPushSender).sent,
    async runJob(name: string) {
      const job = running.ctx.features
        .flatMap((feature) => feature.jobs ?? [])
        .find((job) => job.name === name);
      await job!.run(running.ctx);
    },
    /** On the same port and storage, with nothing kept in memory. */
    async restart(changed: Record<string, string> = {}) {
      await running.stop();
      running = await startServer({ ...env, PORT: port, ...changed }, clock);
      server.ctx = running.ctx;
    },
    async stop() {
      closePeople(server);
      await running.stop();
      await Promise.all([storage.remove(), agencies.close()]);
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file. Its fields are there once the tests run. */
export function serverForFile(
  settings: Record<string, string> | (() => Promise<Record<string, string>>) = {},
) {
  let started: TestServer | undefined;
  beforeAll(
    async () =>
      void (started = await startTestServer(
        typeof settings === "function" ? await settings() : settings,
      )),
  );
  afterAll(() => started?.stop());
  return new Proxy({} as TestServer, { get: (_, name) => started?.[name as keyof TestServer] });
}
