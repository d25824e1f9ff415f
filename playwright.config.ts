import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const chromium = execFileSync(
  "sh",
  ["-c", "command -v chromium || command -v chromium-browser || command -v google-chrome || true"],
  { encoding: "utf8" },
).split("\n")[0];

export default defineConfig({
  testDir: "tests/e2e/flows",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // A shared machine can starve a browser past any time-out. A retried flow is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromium || undefined,
      args: [
        "--disable-background-networking",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
});
