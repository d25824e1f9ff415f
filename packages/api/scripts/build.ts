// Bundles the command and its workers for Node. Run by Bun.
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import root from "../../../package.json";
import { COVERAGE_FILE } from "../src/paths";
import { workOutCoverage } from "../src/services/layers/country-outlines";

const source = join(import.meta.dirname, "../src");
const outdir = join(import.meta.dirname, "../dist");
const workers = readdirSync(join(source, "workers")).filter((name) => name.endsWith(".worker.ts"));

rmSync(outdir, { recursive: true, force: true });
await Bun.build({
  entrypoints: [
    join(source, "cli/cli.ts"),
    ...workers.map((name) => join(source, "workers", name)),
  ],
  outdir,
  target: "node",
  // Flat, so that paths.ts finds the package from every file.
  naming: { entry: "[name].js", chunk: "chunk-[hash].js" },
  splitting: true,
  // These hold native code or data files, and are installed beside the bundle.
  external: [...Object.keys(root.dependencies), "pg-native"],
  define: { "process.env.NODE_ENV": '"production"' },
});
writeFileSync(COVERAGE_FILE, JSON.stringify(workOutCoverage()));
