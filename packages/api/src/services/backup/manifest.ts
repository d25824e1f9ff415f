import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { MIGRATIONS_DIR } from "../../paths";

/** Written last, so a folder without one is an unfinished backup. */
export const MANIFEST_FILE = "backup.json";

export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The migrations that made these tables. A restore applies them, loads, and then applies the rest. */
  migrations: z.array(z.string()),
  rows: z.record(z.string().regex(/^\w+$/), z.number()),
  files: z.number(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const JOURNAL_FILE = "meta/_journal.json";

export async function readJournal(): Promise<{ entries: { tag: string }[] }> {
  return JSON.parse(await readFile(join(MIGRATIONS_DIR, JOURNAL_FILE), "utf8")) as {
    entries: { tag: string }[];
  };
}
