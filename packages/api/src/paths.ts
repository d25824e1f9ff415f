import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** This file lies one folder below the package both as source and in the flat bundle. */
const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage("drizzle");
export const ASSETS_DIR = inPackage("assets");
/** Written by the build. */
export const COVERAGE_FILE = inPackage("dist/coverage.json");
export const WEB_APP_DIR = inPackage("../app/dist");

export const databaseFolder = (dataDir: string): string => join(dataDir, "database");
export const mediaFolder = (dataDir: string): string => join(dataDir, "media");

/** The bundle of `src/workers/<name>.worker.ts`. Node cannot start a worker from TypeScript. */
export function workerFile(name: string): string {
  return inPackage(`dist/${name}.worker.js`);
}
