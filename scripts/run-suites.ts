// Runs every check, with the outside services that the tests share. The arguments name missing programs.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres, startS3 } from "../packages/api/test/support/programs";

const missing = process.argv.slice(2);
const postgres = missing.includes("PostgreSQL") ? undefined : await startPostgres();
const s3 = missing.includes("SeaweedFS") ? undefined : await startS3();
const env = {
  ...process.env,
  SERVER_IS_BUILT: "1",
  TEST_DATABASE_URL: postgres?.url,
  TEST_S3_URL: s3?.url,
  TEST_REDIS: missing.includes("Redis") ? undefined : "1",
};

const suites: [name: string, command: string, settings?: Record<string, string>][] = [
  ["lint", "bun run lint"],
  ["types", "bun run typecheck"],
  ["unit, API and native tests", "turbo run test --concurrency=1 --continue"],
  ["browser flows", "playwright test"],
  ["installing from a tarball and from git", "node --import tsx scripts/check-install.ts"],
];
// The other system tests choose their own storage, and have run already.
if (postgres)
  suites.splice(3, 0, [
    "API tests on PostgreSQL",
    `bun run --cwd packages/api test --exclude "test/system/!(crashes).test.ts"`,
    { TEST_ON: "postgres" },
  ]);

const failed: string[] = [];
for (const [name, command, settings] of suites) {
  console.log(`\n── ${name} ──`);
  const [code] = await once(
    spawn(command, { shell: true, stdio: "inherit", env: { ...env, ...settings } }),
    "exit",
  );
  if (code !== 0) failed.push(name);
}
await Promise.all([postgres?.remove(), s3?.remove()]);

console.log();
if (missing.length > 0)
  console.log(`Skipped: the tests that need ${missing.join(", ")}, which could not be installed.`);
if (!process.env.SAMPLES_DIR)
  console.log("Skipped: the tests on other programs' files, since SAMPLES_DIR is not set.");
for (const name of failed) console.log(`Failed: ${name}`);
console.log(`suites: ${suites.length - failed.length} passed, ${failed.length} failed`);
process.exit(failed.length > 0 ? 1 : 0);
