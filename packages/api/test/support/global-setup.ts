import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { emptyDatabase } from "./data-dir";

/** Workers and the command run from the bundle, so it must match the source. */
export default async function setup() {
  if (!process.env.SERVER_IS_BUILT)
    execFileSync("bun", [join(import.meta.dirname, "../../scripts/build.ts")], {
      stdio: "inherit",
    });
  await emptyDatabase();
}
