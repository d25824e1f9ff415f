import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";
import { startAgencies } from "./agencies/server";
import { freshStorage } from "./data-dir";
import { CLI } from "./server-process";

/** Runs the built command with only these settings, and resolves to what it prints. */
export async function runCli(env: Record<string, string>, ...args: string[]) {
  const agencies = await startAgencies();
  const running = promisify(execFile)(process.execPath, [CLI, ...args], {
    env: { ...agencies.env, ...env },
  });
  return (await running.finally(agencies.close)).stdout;
}

/** What a command that fails says. */
export const complaintOf = (running: Promise<string>) =>
  running.then(
    (printed) => `It succeeded: ${printed}`,
    ({ stderr }: { stderr: string }) => stderr.trim(),
  );

/** Goes when the test ends, as does `emptyStorage`. */
export async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), "hgm-folder-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function emptyStorage(kind: "embedded" | "postgres" = "embedded") {
  const storage = await freshStorage(kind);
  onTestFinished(storage.remove);
  return storage.env;
}
