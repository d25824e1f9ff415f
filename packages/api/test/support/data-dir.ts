import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { openPglite } from "../../src/db/embedded/open-pglite";

/** Making a PGlite folder takes seconds, so tests start from copies of one empty folder. */
export async function emptyDatabase() {
  const cache = join(import.meta.dirname, "../../../../node_modules/.cache");
  const folder = join(cache, "empty-pglite");
  if (existsSync(folder)) return folder;
  await mkdir(cache, { recursive: true });
  const draft = `${folder}-${randomUUID()}`;
  await (await openPglite(draft)).close();
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  return folder;
}

export async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for storage of a test's own: embedded, or at TEST_DATABASE_URL when TEST_ON=postgres. */
export async function freshStorage(
  kind: "embedded" | "postgres" = process.env.TEST_ON === "postgres" ? "postgres" : "embedded",
) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "hgm-test-"));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (kind === "embedded") {
    await cp(await emptyDatabase(), join(DATA_DIR, "database"), { recursive: true });
    return { env: { DATA_DIR } as Record<string, string>, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL!), { pathname: name });
  return {
    env: { DATA_DIR, DATABASE_URL: url.href } as Record<string, string>,
    remove: () => removeFolder().then(() => administer(`drop database ${name} with (force)`)),
  };
}
