import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { startAgencies } from "./agencies/server";
import { freshStorage } from "./data-dir";
import { closePeople } from "./people";

export const CLI = join(import.meta.dirname, "../../dist/cli.js");

export const QUIET_SETTINGS = {
  PORT: "0",
  LOG_LEVEL: "error",
  AUTH_ATTEMPTS_PER_MINUTE: "1000000",
  ACCESS_TOKEN_SECONDS: "86400",
};

/** The built command as a process of its own, which a test can kill and a benchmark can measure. */
export async function spawnServer(
  settings: Record<string, string> = {},
  options: { storage?: "embedded" | "postgres"; command?: string; cli?: string } = {},
) {
  const storage = settings.DATA_DIR ? undefined : await freshStorage(options.storage);
  const agencies = await startAgencies();
  const env: Record<string, string> = {
    PATH: process.env.PATH!,
    ...QUIET_SETTINGS,
    ...agencies.env,
    ...storage?.env,
    ...settings,
  };
  const output: string[] = [];

  async function launch(changed: Record<string, string> = {}) {
    const child = spawn(process.execPath, [options.cli ?? CLI, options.command ?? "serve"], {
      env: { ...env, ...changed },
      stdio: ["ignore", "pipe", "pipe"],
    });
    const killChild = () => child.kill("SIGKILL");
    process.once("exit", killChild);
    const exited = once(child, "exit").finally(() => process.off("exit", killChild));
    createInterface(child.stderr).on("line", (line) => output.push(line));
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        output.push(line);
        const address = /running at (\S+)\/app/.exec(line)?.[1];
        if (address) resolve(address);
      });
      child.on("close", () => reject(new Error(`The server did not start:\n${output.join("\n")}`)));
    });
    return { child, exited, url };
  }

  let running = await launch();
  env.PORT = new URL(running.url).port;
  const server = {
    url: running.url,
    env,
    agencies,
    /** Each line that it has printed or logged. */
    output,
    get pid() {
      return running.child.pid!;
    },
    /** Resolves to the exit code. */
    async kill(signal: NodeJS.Signals = "SIGKILL") {
      running.child.kill(signal);
      return (await running.exited)[0] as number | null;
    },
    /** After `kill`, on the same port and storage. */
    async start() {
      running = await launch();
    },
    /** Stops gracefully and starts again. The changed settings last until the next start. */
    async restart(changed: Record<string, string> = {}) {
      await server.kill("SIGTERM");
      running = await launch(changed);
    },
    /** Runs an operator command with this server's settings, and resolves to what it prints. */
    async command(...args: string[]) {
      return (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;
    },
    async stop() {
      closePeople(server);
      await server.kill();
      await Promise.all([storage?.remove(), agencies.close()]);
    },
  };
  return server;
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
