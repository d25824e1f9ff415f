import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MIGRATIONS_DIR } from "../paths";

/** Drizzle's list of migrations, oldest first. */
interface Journal {
  entries: { tag: string }[];
}

const JOURNAL_FILE = "meta/_journal.json";

export async function readJournal(): Promise<Journal> {
  return JSON.parse(await readFile(join(MIGRATIONS_DIR, JOURNAL_FILE), "utf8")) as Journal;
}

/** Lends a folder of only these migrations, since Drizzle applies all that it finds. */
export async function withMigrations<Result>(
  journal: Journal,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), "migrations-"));
  try {
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await writeFile(join(folder, JOURNAL_FILE), JSON.stringify(journal));
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
