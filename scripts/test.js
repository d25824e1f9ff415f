import { provide } from "./lib/programs.js";
import { build, run } from "./lib/workspace.js";

const missing = provide([
  "Chromium",
  "PostgreSQL",
  "Redis",
  "SeaweedFS",
  "ffmpeg",
  "curl",
  "OpenSSL",
  "Poppler",
]);
const required = process.env.SKIP_NOTHING ? missing : missing.filter((name) => name === "Chromium");
if (required.length > 0) {
  console.error(`Install ${required.join(", ")} and run the tests again.`);
  process.exit(1);
}

build();
run("node", ["--import", "tsx", "scripts/run-suites.ts", ...missing]);
