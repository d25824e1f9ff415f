import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { withConnection } from "../../db/connection";
import { openDatabase, type OpenDatabase } from "../../db/open-database";
import { users } from "../../db/schema/accounts";
import { openFileStore } from "../../gateways/file-store/open";
import { createLogger } from "../../lib/logger";
import { SetupError } from "../../lib/setup-error";
import { MIGRATIONS_DIR } from "../../paths";
import type { Settings } from "../../settings";
import { copyFiles, countFiles } from "./files";
import {
  JOURNAL_FILE,
  MANIFEST_FILE,
  manifestSchema,
  readJournal,
  type Manifest,
} from "./manifest";
import { loadTables } from "./tables";

async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), "utf8")));
  } catch {
    throw new SetupError(
      `${folder} holds no finished backup: ${MANIFEST_FILE} is missing or unreadable.`,
    );
  }
}

/** Opens the database with the tables of the release that made the backup. */
async function openAsItWas(settings: Settings, { migrations }: Manifest): Promise<OpenDatabase> {
  const journal = await readJournal();
  const entries = journal.entries.filter(({ tag }) => migrations.includes(tag));
  if (entries.length < migrations.length)
    throw new SetupError("This backup was made by a later release. Upgrade first.");
  const folder = await mkdtemp(join(tmpdir(), "migrations-"));
  try {
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await writeFile(join(folder, JOURNAL_FILE), JSON.stringify({ ...journal, entries }));
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    return await openDatabase(settings, createLogger(settings.LOG_LEVEL), folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Fills an empty installation. The next start applies any later migrations. */
export async function restore(settings: Settings, folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  const files = await openFileStore(join(folder, "files"));
  const fileCount = await countFiles(files);
  if (fileCount < manifest.files)
    throw new SetupError(
      `The backup is damaged: it has ${fileCount} of its ${manifest.files} files.`,
    );

  const { db, pool, close } = await openAsItWas(settings, manifest);
  try {
    const applied = await pool.query("select from drizzle.__drizzle_migrations");
    if ((await db.$count(users)) > 0 || applied.rowCount !== manifest.migrations.length) {
      throw new SetupError(
        "This database is in use, and a restore never overwrites. Set DATA_DIR or DATABASE_URL to a new one.",
      );
    }
    await copyFiles(files, await openFileStore(join(settings.DATA_DIR, "media"), settings.S3_URL));
    await withConnection(pool, (client) =>
      loadTables(client, join(folder, "tables"), manifest.rows),
    ).catch((error: Error) => {
      throw new SetupError(`No rows were restored: ${error.message}`);
    });
    return manifest;
  } finally {
    await close();
  }
}
