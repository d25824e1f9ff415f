import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm, truncate } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createPin, getGround } from "@hgm/shared/api/grounds";
import { listPositions, uploadFixes } from "@hgm/shared/api/hunts";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { freshStorage } from "../support/data-dir";
import { jpegOf } from "../support/media-files";
import { CENTRE, fixAt, newTeam, personOf } from "../support/people";
import { CLI, spawnServer } from "../support/server-process";

const KINDS = process.env.TEST_DATABASE_URL ? ["embedded", "postgres"] : ["embedded"];
const restore = (env, folder) =>
  promisify(execFile)(process.execPath, [CLI, "restore", folder], { env });

describe.each(KINDS)("a backup of a running server on %s storage", (from) => {
  let server, team, folder, key, photo, ground;
  const say = async (person, text) =>
    (await person.connect()).emitWithAck("message", {
      id: crypto.randomUUID(),
      huntId: team.hunt.id,
      kind: "text",
      text,
    });
  const download = async (person) =>
    Buffer.from(
      await (
        await fetch((await (await person.fetch("GET", `/media/${key}`)).json()).url)
      ).arrayBuffer(),
    );

  beforeAll(async () => {
    server = await spawnServer({}, { storage: from });
    team = await newTeam(server);
    const { admin, member, hunt } = team;
    await admin.call(createPin, {
      params: team.ground,
      body: { kind: "stand", name: "Čearru \\ 'ett'", note: "two\nlines\u2028and more", ...CENTRE },
    });
    await member.call(uploadFixes, { params: hunt, body: { fixes: [fixAt(50)] } });
    await say(admin, "before");
    ({ key } = await (await admin.fetch("POST", "/media", await jpegOf(64, 48))).json());
    [photo, ground] = [await download(admin), await admin.call(getGround, { params: team.ground })];
    folder = join(await mkdtemp(join(tmpdir(), "hgm-backup-")), "first");
    expect(await server.command("backup", folder)).toMatch(/Backed up \d+ rows and 1 files/);
  });
  afterAll(() => Promise.all([server.stop(), rm(join(folder, ".."), { recursive: true })]));

  async function emptyStorage(kind) {
    const storage = await freshStorage(kind);
    onTestFinished(storage.remove);
    return storage.env;
  }

  it.each(KINDS)("opens whole on %s storage, with everyone still signed in", async (to) => {
    const env = await emptyStorage(to);
    await restore(env, folder);
    const restored = await spawnServer(env);
    const admin = personOf(restored, team.admin);
    expect(await admin.call(getGround, { params: ground })).toEqual(ground);
    expect(await admin.call(listPositions, { params: team.hunt })).toEqual(
      await team.admin.call(listPositions, { params: team.hunt }),
    );
    expect(await download(admin)).toEqual(photo);
    await say(admin, "after");
    const messages = await (await admin.fetch("GET", `/hunts/${team.hunt.id}/messages`)).json();
    expect(messages.items.map(({ text }) => text)).toEqual(["before", "after"]);
    await restored.stop();
    await expect(restore(env, folder)).rejects.toThrow(/never overwrites/);
  });

  it("is never written over, and restores nothing once it is damaged", async () => {
    await expect(server.command("backup", folder)).rejects.toThrow(/is not empty/);
    expect((await readdir(folder)).sort()).toEqual(["backup.json", "files", "tables"]);
    await truncate(join(folder, "tables/users.jsonl.gz"), 40);
    await expect(restore(await emptyStorage(from), folder)).rejects.toThrow(
      /No rows were restored/,
    );
  });
});
