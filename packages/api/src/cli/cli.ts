#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../package.json";
import { ALL_FEATURES } from "../features/all";
import { Refusal } from "../lib/refusal";
import { SetupError } from "../lib/setup-error";
import { runCommand } from "./run-command";
import { serve } from "./serve";

// Data and backups hold secrets and places, also in a folder that the operator has made.
process.umask(0o077);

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
    await runCommand(process.env, command, {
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
  // The system's own errors, such as a full disk or a forbidden folder, name their cause and path.
  const fromSystem = error instanceof Error && "syscall" in error;
  if (!(error instanceof SetupError || error instanceof Refusal || fromSystem)) throw error;
  console.error(error.message);
  process.exit(1);
}
