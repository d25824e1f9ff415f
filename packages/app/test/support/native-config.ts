import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const SERVER_URL = "https://hunt.example.org";

/** What `expo prebuild` would write, without writing it. */
export function nativeConfig(settings: Record<string, string> = {}) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, command, {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", SERVER_URL, ...settings },
    encoding: "utf8",
    maxBuffer: 1e8,
  });
  return JSON.parse(output);
}
