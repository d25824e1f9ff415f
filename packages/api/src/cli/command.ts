import type { Context } from "../context";
import type { Env } from "../settings";

export interface CommandCall {
  args: string[];
  /** By their camelCase names. */
  options: Record<string, string | boolean | undefined>;
  /** Where the operator stands. Resolve paths from here: the command may run inside the server. */
  cwd: string;
  print(line: string): void;
}

interface CommandHelp {
  /** The name and arguments, such as `reset-link <email>`. */
  usage: string;
  description: string;
  options?: [flags: string, description: string, preset?: string][];
}

interface ServerCommand extends CommandHelp {
  /** Runs inside the server that has the embedded database open, if there is one. */
  run(ctx: Context, call: CommandCall): Promise<unknown>;
}

interface LoneCommand extends CommandHelp {
  /** Is given no open database, and runs in the operator's own process. */
  runAlone(env: Env, call: CommandCall): Promise<unknown>;
}

/** Throw a `SetupError` or a `Refusal` to fail with a message. */
export type OperatorCommand = ServerCommand | LoneCommand;
