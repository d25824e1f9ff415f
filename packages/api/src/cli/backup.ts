import { resolve } from "node:path";
import { backUp } from "../services/backup/back-up";
import type { Manifest } from "../services/backup/manifest";
import { restore } from "../services/backup/restore";
import { readSettings } from "../settings";
import type { OperatorCommand } from "./command";

const summary = ({ rows, files }: Manifest): string =>
  `${Object.values(rows).reduce((sum, count) => sum + count, 0)} rows and ${files} files`;

const backupCommand: OperatorCommand = {
  usage: "backup <folder>",
  description: "Copy the database and all files into a new folder, also while serving",
  async run(ctx, { args: [name = ""], cwd, print }) {
    const folder = resolve(cwd, name);
    print(`Backed up ${summary(await backUp(ctx, folder))} to ${folder}`);
  },
};

const restoreCommand: OperatorCommand = {
  usage: "restore <folder>",
  description: "Fill a new data folder, or a new PostgreSQL database, from a backup",
  async runAlone(env, { args: [name = ""], cwd, print }) {
    const manifest = await restore(readSettings(env), resolve(cwd, name));
    print(`Restored ${summary(manifest)}, as they were at ${manifest.createdAt}`);
  },
};

export const backupCommands = [backupCommand, restoreCommand];
