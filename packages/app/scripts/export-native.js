// Bundles the app for iOS and Android, which catches imports that only the web accepts.
const { execFileSync } = require("node:child_process");

const args = [
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist-native",
];
// Hermes's compiler is not built for Linux on Arm.
if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), ...args, ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
  },
);
