import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect } from "@playwright/test";

const CLI = fileURLToPath(new URL("../../../packages/api/dist/cli.js", import.meta.url));

export type Settings = Record<string, string>;

export interface Server {
  url: string;
  dataDir: string;
  /** Runs an operator command against this server, and returns what it printed. */
  command(...args: string[]): Promise<string>;
  /** Stops the server and starts it on the same port and data, with more settings if given. */
  restart(settings?: Settings): Promise<void>;
  close(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** The built server, as an operator runs it, on a database of its own. */
export async function startServer(settings: Settings): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), "hgm-e2e-"));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    PORT: String(port),
    DATA_DIR: dataDir,
    AUTH_ATTEMPTS_PER_MINUTE: "10000",
    ...settings,
  };
  let child: ChildProcess;

  async function start(extra: Settings = {}) {
    child = spawn(process.execPath, [CLI, "serve"], {
      env: { ...env, ...extra },
      stdio: ["ignore", "ignore", "inherit"],
    });
    const state = async () => {
      const reply = await fetch(`${url}/health`).catch(() => undefined);
      return child.exitCode !== null ? "exited" : reply?.ok ? "ready" : "starting";
    };
    await expect.poll(state, { timeout: 90_000, intervals: [200] }).not.toBe("starting");
    expect(child.exitCode, "The server has exited. Is it built?").toBeNull();
  }

  async function stop() {
    if (child.kill()) await once(child, "exit");
  }

  await start();
  return {
    url,
    dataDir,
    command: async (...args) =>
      (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout,
    async restart(extra) {
      await stop();
      await start(extra);
    },
    async close() {
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
