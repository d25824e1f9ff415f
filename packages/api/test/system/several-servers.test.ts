/** Two servers, as processes, on one real PostgreSQL, Redis and S3 store. */
import { randomUUID } from "node:crypto";
import { getMe, logOut } from "@hgm/shared/api/auth";
import { postMessage } from "@hgm/shared/api/chat";
import { getGround, updateGround } from "@hgm/shared/api/grounds";
import { endHunt, getHunt, listPositions } from "@hgm/shared/api/hunts";
import { closeAlarms, raiseAlarm } from "@hgm/shared/api/leading";
import { removeMember } from "@hgm/shared/api/members";
import { listNotices } from "@hgm/shared/api/notices";
import { alarmsClosedEvent } from "@hgm/shared/realtime/leading";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { freshStorage } from "../support/data-dir";
import { jpegOf } from "../support/media-files";
import { fixAt, newTeam, personOf } from "../support/people";
import { startRedis } from "../support/programs";
import { spawnServer } from "../support/server-process";

const { TEST_DATABASE_URL, TEST_S3_URL, TEST_REDIS } = process.env;
const LISTENERS =
  "from pg_stat_activity where datname = current_database() and query like 'listen %'";

describe.skipIf(!TEST_DATABASE_URL || !TEST_S3_URL || !TEST_REDIS)("two servers", () => {
  let redis, storages, east, west;

  beforeAll(async () => {
    redis = await startRedis();
    storages = [await freshStorage("postgres"), await freshStorage("embedded")];
    const shared = {
      DATABASE_URL: storages[0].env.DATABASE_URL,
      REDIS_URL: redis.url,
      S3_URL: `${TEST_S3_URL}/${randomUUID()}`,
    };
    // Together, on an empty database: both find it unmigrated and without secrets.
    [east, west] = await Promise.all(
      storages.map(({ env }) => spawnServer({ ...shared, DATA_DIR: env.DATA_DIR })),
    );
  });
  afterAll(async () => {
    await Promise.all([east?.stop(), west?.stop(), redis.remove()]);
    await Promise.all(storages.map((storage) => storage.remove()));
  });

  async function inDatabase(text, values = []) {
    const database = new pg.Client(east.env.DATABASE_URL);
    await database.connect();
    return (await database.query(text, values).finally(() => database.end())).rows;
  }

  /** The admin is on the east server, and the member on the west. */
  async function splitHunt() {
    const team = await newTeam(east);
    const member = personOf(west, team.member);
    const [atEast, atWest] = [await team.admin.join(team.hunt.id), await member.join(team.hunt.id)];
    const sendFix = (socket, eastM = 0) =>
      socket.emitWithAck("fix", { huntId: team.hunt.id, ...fixAt(eastM) });
    return { ...team, member, atEast, atWest, sendFix };
  }
  const subjectsOf = (socket) =>
    [...new Set(socket.fixes.map(({ subjectId }) => subjectId))].sort();

  it("share a hunt's fixes, messages, ground and end", async () => {
    const { admin, member, ground, hunt, atEast, atWest, sendFix } = await splitHunt();
    await Promise.all([sendFix(atEast), sendFix(atWest)]);
    for (const socket of [atEast, atWest])
      await expect.poll(() => subjectsOf(socket)).toEqual([admin.id, member.id].sort());
    await atEast.emitWithAck("message", {
      id: randomUUID(),
      huntId: hunt.id,
      kind: "text",
      text: "Moose!",
    });
    await expect.poll(() => atWest.heard("message")).toMatchObject([{ text: "Moose!" }]);

    await member.call(getGround, { params: ground });
    await admin.call(updateGround, { params: ground, body: { name: "Renamed" } });
    await expect
      .poll(async () => (await member.call(getGround, { params: ground })).name)
      .toBe("Renamed");
    await admin.call(endHunt, { params: hunt });
    await expect.poll(() => atWest.heard("hunt:state").at(-1)?.status).toBe("finished");
    expect(await sendFix(atWest)).toMatchObject({ error: "hunt_not_live" });
  });

  it("share files", async () => {
    const { admin } = await newTeam(east);
    const { key } = await (await admin.fetch("POST", "/media", await jpegOf(64, 48))).json();
    const { url } = await (await personOf(west, admin).fetch("GET", `/media/${key}`)).json();
    expect([url.startsWith(west.url), (await fetch(url)).headers.get("content-type")]).toEqual([
      true,
      "image/jpeg",
    ]);
  });

  it("cut off a member who is removed, or signs out, on the other", async () => {
    const { admin, member, ground, hunt, atEast, atWest, sendFix } = await splitHunt();
    await admin.call(removeMember, { params: { id: ground.id, userId: member.id } });
    await sendFix(atEast);
    await expect.poll(() => atWest.connected).toBe(false);
    expect(atWest.fixes).toEqual([]);
    await expect(member.call(listPositions, { params: hunt })).rejects.toMatchObject({
      status: 404,
    });
    await personOf(east, member).call(logOut, { body: member });
    await expect.poll(() => member.call(getMe).catch(({ status }) => status)).toBe(401);
  });

  it("go on when one is killed mid-hunt", async () => {
    const { admin, member, hunt, atEast, atWest, sendFix } = await splitHunt();
    await sendFix(atWest, 100);
    await west.kill();
    await sendFix(atEast);
    const moved = await personOf(east, member).join(hunt.id);
    await expect.poll(() => subjectsOf(moved)).toEqual([admin.id, member.id].sort());
    await west.start();
    expect(subjectsOf(await member.join(hunt.id))).toEqual([admin.id, member.id].sort());
  });

  /** Sends one of each urgent thing from the east, and expects the west to hear each once. */
  async function expectUrgentThingsToCross({ admin, hunt, atEast, atWest }) {
    const [ceaseFire, help] = [randomUUID(), randomUUID()];
    await admin.call(raiseAlarm, { params: hunt, body: { id: ceaseFire, kind: "ceaseFire" } });
    await admin.call(raiseAlarm, { params: hunt, body: { id: help, kind: "help" } });
    await atEast.emitWithAck("aim", { huntId: hunt.id, ...fixAt(), bearingDeg: 90 });
    // Together, far more than one notification of the database holds.
    const messages = ["Two\nlines", ...["🦌", "🐕", "🐗"].map((sign) => sign.repeat(1000))];
    await Promise.all(
      messages.map((text) =>
        atEast.emitWithAck("message", { id: randomUUID(), huntId: hunt.id, kind: "text", text }),
      ),
    );
    await admin.call(closeAlarms, { params: hunt, body: { ids: [ceaseFire] } });

    await expect
      .poll(() => atWest.heard(alarmsClosedEvent.name))
      .toEqual([{ closedIds: [ceaseFire] }]);
    expect(atWest.heard("alarm").map(({ id }) => id)).toEqual([ceaseFire, help]);
    expect(atWest.heard("aim")).toMatchObject([{ bearingDeg: 90 }]);
    expect(atWest.heard("message").map(({ text }) => text)).toEqual(messages);
  }

  it("pass alarms, aims and messages while Redis hangs, and repeat none when it wakes", async () => {
    const split = await splitHunt();
    process.kill(redis.pid, "SIGSTOP");
    await expectUrgentThingsToCross(split).finally(() => process.kill(redis.pid, "SIGCONT"));
    // A fix goes by Redis alone, so it arrives behind all that Redis held.
    await split.sendFix(split.atEast);
    await expect.poll(() => subjectsOf(split.atWest)).toEqual([split.admin.id]);
    expect(split.atWest.heard("alarm")).toHaveLength(2);
  });

  it("keep rights, alarms and positions true while Redis is away, and resume when it is back", async () => {
    const [kept, broken] = [await splitHunt(), await splitHunt()];
    await redis.kill();
    await inDatabase(`select pg_terminate_backend(pid, 5000) ${LISTENERS}`);
    await expect.poll(() => inDatabase(`select pid ${LISTENERS}`)).toHaveLength(2);
    await expectUrgentThingsToCross(kept);
    await broken.admin.call(removeMember, {
      params: { id: broken.ground.id, userId: broken.member.id },
    });
    await kept.sendFix(kept.atEast);
    await expect.poll(() => broken.atWest.connected).toBe(false);
    await expect.poll(() => subjectsOf(kept.atWest)).toEqual([kept.admin.id]);

    await redis.start();
    await expect.poll(() => [kept.atEast.connected, kept.atWest.connected]).toEqual([false, false]);
    // The later server's return closes all sockets once more, so these come back as the app's do.
    const watcher = await kept.member.connect({ reconnection: true });
    const send = () =>
      kept.admin.call(postMessage, {
        body: { id: randomUUID(), huntId: kept.hunt.id, kind: "text", text: "Back" },
      });
    await expect.poll(() => send().then(() => watcher.heard("message").length)).toBeGreaterThan(0);
    watcher.close();
  });

  it("do a due job's work once, though both run it at their start", async () => {
    const { member, hunt } = await newTeam(east);
    await Promise.all([east.kill(), west.kill()]);
    await inDatabase("update hunts set started_at = now() - interval '13 hours' where id = $1", [
      hunt.id,
    ]);
    await Promise.all([east.start(), west.start()]);
    for (const server of [east, west]) {
      await expect
        .poll(async () => (await personOf(server, member).call(getHunt, { params: hunt })).status)
        .toBe("finished");
    }
    await Promise.all([east.kill("SIGTERM"), west.kill("SIGTERM")]);
    await east.start();
    expect(
      (await member.call(listNotices)).items.filter(({ kind }) => kind === "hunt_auto_ended"),
    ).toHaveLength(1);
  });

  it("notice a Redis that hangs, and pass positions without it", async () => {
    await west.start();
    const { admin, atEast, atWest, sendFix } = await splitHunt();
    process.kill(redis.pid, "SIGSTOP");
    await sendFix(atEast);
    await expect.poll(() => subjectsOf(atWest), { timeout: 40_000 }).toEqual([admin.id]);
  });
});
