#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../package.json";
import { FolderInUse } from "../db/embedded/folder-lock";
import { ALL_FEATURES } from "../features/all";
import { Refusal } from "../lib/refusal";
import { SetupError } from "../lib/setup-error";
import { openContext } from "../open-context";
import { readSettings } from "../settings";
import type { CommandCall, OperatorCommand } from "./command";
import { runInServer } from "./control";
import { serve } from "./serve";

async function runCommand(command: OperatorCommand, call: CommandCall): Promise<unknown> {
  if ("runAlone" in command) return command.runAlone(process.env, call);
  const opened = await openContext({ LOG_LEVEL: "warn", ...process.env }).catch(
    (error: unknown) => {
      if (!(error instanceof FolderInUse)) throw error;
    },
  );
  if (!opened) return runInServer(readSettings(process.env).DATA_DIR, command.usage, call);
  return command.run(opened.ctx, call).finally(opened.stop);
}

const program = new Command("hunting-group-map")
  .version(version)
  .description("The Hunting Group Map server. Settings come from the environment.");

program
  .command("serve")
  .description("Serve the API and the web app")
  .action(async () => void (await serve(process.env)));

program
  .command("demo")
  .description("Serve a simulated hunt from a temporary data folder")
  .action(async () => (await import("../demo/run-demo")).runDemo(process.env));

for (const command of ALL_FEATURES.flatMap((feature) => feature.commands ?? [])) {
  const entry = program.command(command.usage).description(command.description);
  for (const option of command.options ?? []) entry.option(...option);
  entry.action(async () => {
    await runCommand(command, {
      args: entry.args,
      options: entry.opts(),
      cwd: process.cwd(),
      print: console.log,
    });
  });
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exit(1);
}
