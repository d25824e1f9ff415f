import { constants, cp, mkdir, readdir, realpath, rm, writeFile } from "node:fs/promises";
import { join, sep } from "node:path";
import { nowDate, type Context } from "../../context";
import { withConnection } from "../../db/connection";
import { countMigrations, isInUse, refersToFiles } from "../../db/installation";
import { readJournal } from "../../db/migrations";
import { openDatabase } from "../../db/open-database";
import { openFileStore } from "../../gateways/file-store/open";
import { requireNewFolder } from "../../lib/new-folder";
import { SetupError } from "../../lib/setup-error";
import { databaseFolder, mediaFolder } from "../../paths";
import { flushFixes } from "../positions/fix-store";
import { copyFiles, measureFiles } from "./files";
import { FILES_FOLDER, MANIFEST_FILE, TABLES_FOLDER, type Manifest } from "./manifest";
import { dumpTables, type RowCounts } from "./tables";

/**
 * A dump would hold the embedded database's one connection for as long as it runs. Copying the
 * folder holds it for a moment, and the dump is then made from the copy.
 */
async function dumpEmbedded(ctx: Context, folder: string): Promise<RowCounts> {
  const DATA_DIR = join(folder, "snapshot");
  await withConnection(ctx.pool, async (client) => {
    await client.query("checkpoint");
    await cp(databaseFolder(ctx.settings.DATA_DIR), databaseFolder(DATA_DIR), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
  });
  const snapshot = await openDatabase({ DATA_DIR }, ctx.log);
  const rows = await dumpTables(snapshot.pool, join(folder, TABLES_FOLDER)).finally(snapshot.close);
  await rm(DATA_DIR, { recursive: true });
  return rows;
}

async function writeBackup(ctx: Context, folder: string, migrations: string[]): Promise<Manifest> {
  const copies = await openFileStore(join(folder, FILES_FOLDER));
  // Before and after the rows, so that files deleted or added meanwhile are there for them either way.
  await copyFiles(ctx.files, copies);
  await flushFixes(ctx);
  const createdAt = nowDate(ctx).toISOString();
  const rows = await (ctx.settings.DATABASE_URL
    ? dumpTables(ctx.pool, join(folder, TABLES_FOLDER))
    : dumpEmbedded(ctx, folder));
  const needsFiles = await refersToFiles(ctx.pool);
  await copyFiles(ctx.files, copies);

  const manifest: Manifest = {
    format: 1,
    createdAt,
    migrations,
    rows,
    ...(await measureFiles(copies)),
  };
  if (needsFiles && manifest.files === 0) {
    throw new SetupError(
      "The database refers to files, and none were found. Give this command the server's DATA_DIR and S3_URL.",
    );
  }
  await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}

/** Within what it copies, a backup would copy itself. */
async function requireApart({ settings }: Context, folder: string): Promise<void> {
  const real = await realpath(folder);
  for (const source of [databaseFolder(settings.DATA_DIR), mediaFolder(settings.DATA_DIR)]) {
    if (real.startsWith((await realpath(source).catch(() => source)) + sep))
      throw new SetupError(`A backup cannot lie inside ${source}.`);
  }
}

export async function backUp(ctx: Context, folder: string): Promise<Manifest> {
  // With a wrong setting, a nightly job would otherwise keep reporting success.
  if (!(await isInUse(ctx.pool)))
    throw new SetupError("This database holds nothing. Check DATA_DIR and DATABASE_URL.");
  const migrations = (await readJournal()).entries.map(({ tag }) => tag);
  if ((await countMigrations(ctx.pool)) > migrations.length)
    throw new SetupError("The database is of a later release than this command. Upgrade first.");

  await requireNewFolder(folder);
  await requireApart(ctx, folder);
  // Of two backups to one folder, the second fails here and leaves the first alone.
  await mkdir(join(folder, TABLES_FOLDER));
  try {
    return await writeBackup(ctx, folder, migrations);
  } catch (error) {
    // Half a backup is of no use, and may have filled the disk that the server writes to.
    for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}
