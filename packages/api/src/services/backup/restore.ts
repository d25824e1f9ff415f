import { join } from "node:path";
import type pg from "pg";
import { countMigrations, isInUse, isServed } from "../../db/installation";
import { readJournal, withMigrations } from "../../db/migrations";
import { openDatabase, type OpenDatabase } from "../../db/open-database";
import type { FileStore } from "../../gateways/file-store/file-store";
import { openFileStore, openServerFiles } from "../../gateways/file-store/open";
import { createLogger } from "../../lib/logger";
import { SetupError } from "../../lib/setup-error";
import type { Settings } from "../../settings";
import { copyFiles, measureFiles } from "./files";
import { FILES_FOLDER, readManifest, TABLES_FOLDER, type Manifest } from "./manifest";
import { loadTables } from "./tables";

async function openCopies(folder: string, manifest: Manifest): Promise<FileStore> {
  const copies = await openFileStore(join(folder, FILES_FOLDER));
  const { files, bytes } = await measureFiles(copies);
  if (files < manifest.files)
    throw new SetupError(`The backup is damaged: it has ${files} of its ${manifest.files} files.`);
  if (bytes < manifest.bytes)
    throw new SetupError(`The backup is damaged: its files lack ${manifest.bytes - bytes} bytes.`);
  return copies;
}

/** Opens the database with the tables of the release that made the backup. */
async function openAsItWas(settings: Settings, { migrations }: Manifest): Promise<OpenDatabase> {
  const journal = await readJournal();
  const entries = journal.entries.filter(({ tag }) => migrations.includes(tag));
  if (entries.length < migrations.length)
    throw new SetupError("This backup was made by a later release. Upgrade first.");
  return withMigrations({ ...journal, entries }, (folder) =>
    openDatabase(settings, createLogger(settings.LOG_LEVEL), folder),
  );
}

async function requireUnused(pool: pg.Pool, { migrations }: Manifest): Promise<void> {
  const advice = "Set DATA_DIR or DATABASE_URL to a new one.";
  if (await isInUse(pool))
    throw new SetupError(`This database is in use, and a restore never overwrites. ${advice}`);
  if ((await countMigrations(pool)) > migrations.length)
    throw new SetupError(
      `This database has the tables of a later release than the backup. ${advice}`,
    );
  // It would go on with the secret that it made at its start, and so sign everyone out.
  if (await isServed(pool))
    throw new SetupError("A server is connected to this database. Stop it, and restore again.");
}

/** Fills an empty installation. Resolves to the manifest, with the rows of the tables that were loaded. */
export async function restore(settings: Settings, folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  const copies = await openCopies(folder, manifest);
  const { pool, close } = await openAsItWas(settings, manifest);
  try {
    await requireUnused(pool, manifest);
    const files = await openServerFiles(settings);
    // Files go in once the rows have proved whole, and before those count.
    const rows = await loadTables(pool, join(folder, TABLES_FOLDER), manifest.rows, () =>
      copyFiles(copies, files),
    ).catch((error: Error) => {
      throw new SetupError(`No rows were restored: ${error.message}`);
    });
    await pool.query("analyze");
    return { ...manifest, rows };
  } finally {
    await close();
  }
}
