import { constants, cp, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { nowDate, type Context } from "../../context";
import { withConnection } from "../../db/connection";
import { openDatabase } from "../../db/open-database";
import { openFileStore } from "../../gateways/file-store/open";
import { SetupError } from "../../lib/setup-error";
import { flushFixes } from "../positions/fix-store";
import { copyFiles, countFiles } from "./files";
import { MANIFEST_FILE, readJournal, type Manifest } from "./manifest";
import { dumpTables, type RowCounts } from "./tables";

/**
 * A dump would hold the embedded database's one connection for as long as it runs. Copying the
 * folder holds it for a moment, and the dump is then made from the copy.
 */
async function dumpEmbedded(ctx: Context, folder: string, tables: string): Promise<RowCounts> {
  const DATA_DIR = join(folder, "snapshot");
  try {
    await withConnection(ctx.pool, async (client) => {
      await client.query("checkpoint");
      await cp(join(ctx.settings.DATA_DIR, "database"), join(DATA_DIR, "database"), {
        recursive: true,
        mode: constants.COPYFILE_FICLONE,
      });
    });
    const snapshot = await openDatabase({ DATA_DIR }, ctx.log);
    return await withConnection(snapshot.pool, (client) => dumpTables(client, tables)).finally(
      snapshot.close,
    );
  } finally {
    await rm(DATA_DIR, { recursive: true, force: true });
  }
}

export async function backUp(ctx: Context, folder: string): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Name a new folder.`);
  const tables = join(folder, "tables");
  await mkdir(tables);
  const files = await openFileStore(join(folder, "files"));

  // Before and after the rows, so that files deleted or added meanwhile are there for them either way.
  await copyFiles(ctx.files, files);
  await flushFixes(ctx);
  const createdAt = nowDate(ctx).toISOString();
  const rows = await (ctx.settings.DATABASE_URL
    ? withConnection(ctx.pool, (client) => dumpTables(client, tables))
    : dumpEmbedded(ctx, folder, tables));
  await copyFiles(ctx.files, files);

  const migrations = (await readJournal()).entries.map(({ tag }) => tag);
  const manifest: Manifest = {
    format: 1,
    createdAt,
    migrations,
    rows,
    files: await countFiles(files),
  };
  await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}
