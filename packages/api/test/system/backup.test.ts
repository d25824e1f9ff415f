import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createPin, getGround } from "@hgm/shared/api/grounds";
import { listPositions, uploadFixes } from "@hgm/shared/api/hunts";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { emptyStorage, runCli } from "../support/command";
import { jpegOf } from "../support/media-files";
import { CENTRE, fixAt, newTeam, personOf } from "../support/people";
import { spawnServer } from "../support/server-process";

const KINDS = process.env.TEST_DATABASE_URL ? ["embedded", "postgres"] : ["embedded"];
const restore = (env, folder) => runCli(env, "restore", folder);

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
    // More than one batch of rows, in letters of two bytes, which a chunk's end can part.
    const waypoints = Array.from(
      { length: 1500 },
      (_, index) =>
        `<wpt lat="60.5" lon="15"><name>${index}</name><desc>${"ä".repeat(2000)}</desc></wpt>`,
    );
    expect(
      (
        await admin.fetch(
          "POST",
          `/grounds/${team.ground.id}/gpx`,
          `<gpx>${waypoints.join("")}</gpx>`,
        )
      ).ok,
    ).toBe(true);
    await member.call(uploadFixes, { params: hunt, body: { fixes: [fixAt(50)] } });
    await say(admin, "before");
    ({ key } = await (await admin.fetch("POST", "/media", await jpegOf(64, 48))).json());
    [photo, ground] = [await download(admin), await admin.call(getGround, { params: team.ground })];
    folder = join(await mkdtemp(join(tmpdir(), "hgm-backup-")), "first");
    expect(await server.command("backup", folder)).toMatch(/Backed up \d+ rows and 1 files/);
  });
  afterAll(() => Promise.all([server.stop(), rm(join(folder, ".."), { recursive: true })]));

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
});
