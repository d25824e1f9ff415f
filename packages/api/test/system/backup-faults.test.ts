import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import * as fs from "node:fs/promises";
import { join } from "node:path";
import { getMe } from "@hgm/shared/api/auth";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { complaintOf, emptyFolder, emptyStorage, runCli } from "../support/command";
import { newTeam, personOf } from "../support/people";
import { newDocument } from "../support/records";
import { spawnServer } from "../support/server-process";

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
let server, admin, good, storedFile;

async function stockedServer(storage) {
  const started = await spawnServer({}, { storage });
  const team = await newTeam(started);
  const { fileKey } = await newDocument(team.admin, team.ground.id);
  return [started, team.admin, join("uploads", fileKey.slice(0, 2), fileKey)];
}

beforeAll(async () => {
  [server, admin, storedFile] = await stockedServer("embedded");
  good = join(server.env.DATA_DIR, "backups/first");
  await server.command("backup", good);
});
afterAll(() => server.stop());

const inMedia = (name) => join(server.env.DATA_DIR, "media", name);

function strayFile(name) {
  onTestFinished(() => fs.rm(inMedia(name)));
  return inMedia(name);
}

/** A copy of the good backup, with a change to its manifest. */
async function copyOfGood(change = () => ({})) {
  const folder = await emptyFolder();
  await fs.cp(good, folder, { recursive: true });
  const manifest = JSON.parse(await fs.readFile(join(good, "backup.json"), "utf8"));
  await fs.writeFile(
    join(folder, "backup.json"),
    JSON.stringify({ ...manifest, ...change(manifest) }),
  );
  return folder;
}

async function expectSignedInOn(env) {
  const restored = await spawnServer(env);
  expect((await personOf(restored, admin).call(getMe).finally(restored.stop)).id).toBe(admin.id);
}

describe("a backup", { timeout: 240_000 }, () => {
  it("is for its owner alone, also in a folder that others can read", async () => {
    const folder = await emptyFolder();
    await fs.chmod(folder, 0o755);
    await server.command("backup", folder);
    for (const name of await fs.readdir(folder))
      expect((await fs.stat(join(folder, name))).mode & 0o077, name).toBe(0);
  });

  it("is never written over, or into what it copies", async () => {
    expect(await complaintOf(server.command("backup", good))).toMatch(/is not empty/);
    expect(await complaintOf(server.command("backup", inMedia("copy")))).toMatch(
      /cannot lie inside/,
    );
    expect((await fs.readdir(good)).sort()).toEqual(["backup.json", "files", "tables"]);
  });

  it("is refused with the wrong DATA_DIR, which it leaves as it was", async () => {
    const DATA_DIR = await emptyFolder();
    const backUp = (env) => complaintOf(runCli(env, "backup", join(DATA_DIR, "copy")));
    expect(await backUp({ DATA_DIR })).toMatch(/holds no database/);
    expect(await backUp(await emptyStorage())).toMatch(/holds nothing/);
    expect(await fs.readdir(DATA_DIR)).toEqual([]);
  });

  it.skipIf(!hasPostgres)("is refused where it finds the rows and not their files", async () => {
    const [shared] = await stockedServer("postgres");
    onTestFinished(shared.stop);
    const env = { ...shared.env, DATA_DIR: await emptyFolder() };
    expect(await complaintOf(runCli(env, "backup", await emptyFolder()))).toMatch(
      /none were found/,
    );
  });

  it("passes over what other programs leave among the files", async () => {
    await fs.writeFile(strayFile("Thumbs.db"), "thumbs");
    expect(await server.command("backup", await emptyFolder())).toMatch(/and 1 files/);
  });

  it("leaves nothing behind when it fails", async () => {
    await fs.symlink("loop", strayFile("loop"));
    const folder = await emptyFolder();
    expect(await complaintOf(server.command("backup", folder))).toMatch(/^ELOOP[^\n]*$/);
    expect(await fs.readdir(folder)).toEqual([]);
  });

  it("says so when the server dies under it, and cannot be restored", async () => {
    // Reading a pipe that no one writes to holds the backup where it is.
    execFileSync("mkfifo", [strayFile("pipe")]);
    const folder = await emptyFolder();
    const complaint = complaintOf(server.command("backup", folder));
    await expect.poll(() => existsSync(join(folder, "files")), { timeout: 120_000 }).toBe(true);
    await server.kill();
    expect(await complaint).toBe("The server stopped before the command was done.");
    await server.start();
    expect(await complaintOf(runCli(await emptyStorage(), "restore", folder))).toMatch(
      /no finished backup/,
    );
  });
});

describe("a restore", { timeout: 240_000 }, () => {
  it("leaves no row or file of a damaged backup, and can be tried again", async () => {
    const env = await emptyStorage();
    const restoreWith = async (damage, path) => {
      const folder = await copyOfGood();
      await damage(join(folder, path));
      return complaintOf(runCli(env, "restore", folder));
    };
    const cut = (path) => fs.truncate(path, 40);
    expect(await restoreWith(cut, join("files", storedFile))).toMatch(/its files lack \d+ bytes/);
    expect(await restoreWith(fs.rm, join("files", storedFile))).toMatch(/has 0 of its 1 files/);
    expect(await restoreWith(cut, "tables/users.jsonl.gz")).toMatch(
      /^No rows were restored: users/,
    );
    expect(existsSync(join(env.DATA_DIR, "media/uploads"))).toBe(false);

    const obstacle = join(env.DATA_DIR, "media/uploads");
    await fs.writeFile(obstacle, "");
    expect(await complaintOf(runCli(env, "restore", good))).toMatch(/^No rows were restored/);
    await fs.rm(obstacle);
    await runCli(env, "restore", good);
    await expectSignedInOn(env);
  });

  it("takes a backup of the first release, beside an extension's table, and none of a later one", async () => {
    const env = { DATA_DIR: join(await emptyFolder(), "new") };
    const later = await copyOfGood(({ migrations }) => ({
      migrations: [...migrations, "9999_later"],
    }));
    expect(await complaintOf(runCli(env, "restore", later))).toMatch(
      /later release. Upgrade first/,
    );
    const first = await copyOfGood(({ migrations, rows }) => ({
      migrations: migrations.slice(0, 1),
      rows: { ...rows, spatial_ref_sys: 8500 },
      bytes: undefined,
    }));
    await runCli(env, "restore", first);
    await expectSignedInOn(env);
  });

  it("spares collars that were made before anyone signed up", async () => {
    const env = await emptyStorage();
    await runCli(env, "provision-collars", "1", await emptyFolder());
    expect(await complaintOf(runCli(env, "restore", good))).toMatch(/never overwrites/);
  });

  it.skipIf(!hasPostgres)("waits until the server on its database is stopped", async () => {
    const env = await emptyStorage("postgres");
    const early = await spawnServer(env);
    expect(await complaintOf(runCli(env, "restore", good))).toMatch(/A server is connected/);
    await early.stop();
    await runCli(env, "restore", good);
    await expectSignedInOn(env);
  });
});
