import { existsSync } from "node:fs";
import { FolderInUse } from "../db/embedded/folder-lock";
import { SetupError } from "../lib/setup-error";
import { openContext } from "../open-context";
import { databaseFolder } from "../paths";
import { readSettings, type Env } from "../settings";
import type { CommandCall, OperatorCommand } from "./command";
import { runInServer } from "./control";

/** Runs a command in this process, or in the server that has the embedded database open. */
export async function runCommand(
  env: Env,
  command: OperatorCommand,
  call: CommandCall,
): Promise<unknown> {
  if ("runAlone" in command) return command.runAlone(env, call);
  const { DATA_DIR, DATABASE_URL } = readSettings(env);
  // From the wrong folder, it would make an empty database and report success.
  if (!DATABASE_URL && !existsSync(databaseFolder(DATA_DIR))) {
    throw new SetupError(
      `${DATA_DIR} holds no database. Give this command the server's DATA_DIR or DATABASE_URL, or start the server first.`,
    );
  }
  const opened = await openContext({ LOG_LEVEL: "warn", ...env }).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  if (!opened) return runInServer(DATA_DIR, command.usage, call);
  return command.run(opened.ctx, call).finally(opened.stop);
}
