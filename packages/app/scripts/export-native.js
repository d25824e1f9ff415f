// Bundles the app for iOS, Android and Wear OS, which catches imports that only the web accepts.
const { execFileSync } = require("node:child_process");

// Hermes's compiler is not built for Linux on Arm.
const flags = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

function exportBundles(folder, platforms, settings) {
  const args = [
    "export",
    "--output-dir",
    `dist-native/${folder}`,
    ...platforms.flatMap((platform) => ["--platform", platform]),
  ];
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args, ...flags, ...process.argv.slice(2)],
    {
      stdio: "inherit",
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...settings },
    },
  );
}

exportBundles("phone", ["ios", "android"]);
exportBundles("watch", ["android"], {
  APP_VARIANT: "wear",
  SERVER_URL: "https://hunt.example.org",
});
