// What every root command does first. It runs before anything is installed, so it imports only Node.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { delimiter, join } from "node:path";

export const ROOT = join(import.meta.dirname, "../..");

const { packageManager } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
const onWindows = process.platform === "win32";

/** Runs a command in the root, and ends this process if it fails. */
export function run(command, args, options = {}) {
  const result = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    shell: onWindows,
    ...options,
  });
  if (result.error) console.error(`${command}: ${result.error.message}`);
  if (result.status !== 0) process.exit(result.status ?? 1);
  return result;
}

/** Progress goes to standard error, since `npm pack` prints the tarball's name on standard output. */
const ASIDE = { stdio: ["ignore", 2, 2] };

/** Installs the dependencies, and puts Bun and their commands on this process's PATH. */
export function install() {
  // npx fetches the pinned Bun, so that Node is all that a machine needs.
  const { stdout } = run(
    "npx",
    [
      "--yes",
      "--prefer-offline",
      "--package",
      packageManager,
      "--",
      "node",
      "-p",
      "process.env.PATH",
    ],
    {
      stdio: ["ignore", "pipe", 2],
      encoding: "utf8",
      // During `npm install --global`, npx would inherit the flag and fail to find what it fetched.
      env: { ...process.env, npm_config_global: "false", npm_config_dry_run: "false" },
    },
  );
  Object.assign(process.env, {
    PATH: [join(ROOT, "node_modules/.bin"), stdout.trim()].join(delimiter),
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    TURBO_TELEMETRY_DISABLED: "1",
    DO_NOT_TRACK: "1",
  });
  run("bun", ["install", "--frozen-lockfile", "--ignore-scripts"], ASIDE);
}

export function build() {
  install();
  run("turbo", ["run", "build", "--output-logs=new-only"], ASIDE);
}
