import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { SetupError } from "../../lib/setup-error";

export const TABLES_FOLDER = "tables";
export const FILES_FOLDER = "files";
/** Written last, so a folder without one is an unfinished backup. */
export const MANIFEST_FILE = "backup.json";

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The migrations that made these tables. A restore applies them, and the next start the rest. */
  migrations: z.array(z.string()),
  rows: z.record(z.string(), z.number()),
  files: z.number(),
  /** Of all the files together. Backups of 1.0.0 lack it. */
  bytes: z.number().default(0),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), "utf8")));
  } catch {
    throw new SetupError(
      `${folder} holds no finished backup: ${MANIFEST_FILE} is missing or unreadable.`,
    );
  }
}
