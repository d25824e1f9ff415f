import * as api from "@hgm/shared/api/hunts";
import { distanceM } from "@hgm/shared/geo/measure";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { positionFixes } from "../../src/db/schema/hunts";
import {
  CENTRE,
  fixAt,
  newGround,
  newLiveHunt,
  newPerson,
  newPlannedHunt,
  newTeam,
} from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
const MINUTE = 60_000;
const eastOf = (fix) => Math.round(distanceM(CENTRE, fix) / 10) * 10;

async function walker() {
  const team = await newTeam(server);
  const { member, admin, hunt } = team;
  return {
    ...team,
    send: (...fixes) => member.call(api.uploadFixes, { params: hunt, body: { fixes } }),
    marker: async () => (await admin.call(api.listPositions, { params: hunt })).items[0],
    track: async () =>
      (
        await server.ctx.db
          .select()
          .from(positionFixes)
          .where(eq(positionFixes.huntId, hunt.id))
          .orderBy(positionFixes.ts)
      ).map(eastOf),
  };
}

describe("the feed", () => {
  it("reaches the party, and no one else", async () => {
    const [leader, walker, homebody, decliner] = await Promise.all(
      [1, 2, 3, 4].map(() => newPerson(server)),
    );
    const ground = await newGround(leader, [walker, homebody, decliner]);
    const hunt = await newLiveHunt(leader, ground.id, [walker, decliner]);
    const [watching, sending, declined] = await Promise.all(
      [leader, walker, decliner].map((person) => person.join(hunt.id)),
    );
    const atHome = await homebody.connect();
    await atHome.emitWithAck("join", { groundId: ground.id });
    expect(await atHome.emitWithAck("join", { huntId: hunt.id })).toMatchObject({
      error: "not_found",
    });
    await decliner.call(api.setParticipation, { params: hunt, body: { rsvp: "no" } });

    const fix = { ...fixAt(100, 2000), batteryPct: 61 };
    sending.emit("fix", { huntId: hunt.id, ...fix });
    await expect
      .poll(() => watching.fixes)
      .toMatchObject([
        { subjectId: walker.id, subjectType: "user", at: Date.parse(fix.ts), batteryPct: 61 },
      ]);
    expect(eastOf(watching.fixes[0])).toBe(100);
    await Promise.all(
      [atHome, declined].map((socket) => socket.emitWithAck("leave", { groundId: ground.id })),
    );
    expect([atHome.heard("fix"), declined.heard("fix")]).toEqual([[], []]);
    await expect(homebody.call(api.listPositions, { params: hunt })).rejects.toMatchObject({
      status: 404,
    });
  });

  it("hands a joiner everyone's newest fix in one round trip, also after a restart", async () => {
    const { admin, member, hunt, send } = await walker();
    await send(fixAt(0, 4 * MINUTE), fixAt(200, 3 * MINUTE));
    expect((await admin.join(hunt.id)).fixes.map(eastOf)).toEqual([200]);
    await server.restart();
    const { fixes, state } = await admin.join(hunt.id);
    expect(fixes).toMatchObject([{ subjectId: member.id }]);
    expect(state.serverTime - fixes[0].at).toBeGreaterThanOrEqual(3 * MINUTE);
  });

  it("keeps early and late joiners in step as subjects appear", async () => {
    const { admin, member, hunt, send } = await walker();
    const early = await admin.join(hunt.id);
    await send(fixAt(10));
    await early.emitWithAck("fix", { huntId: hunt.id, ...fixAt(20) });
    const late = await member.join(hunt.id);
    await send(fixAt(30));
    for (const socket of [early, late]) {
      await expect
        .poll(() => Object.fromEntries(socket.fixes.map((fix) => [fix.subjectId, eastOf(fix)])))
        .toEqual({ [admin.id]: 20, [member.id]: 30 });
    }
  });

  it("takes someone who leaves off the map", async () => {
    const { admin, member, hunt, send, marker } = await walker();
    await send(fixAt());
    const socket = await admin.join(hunt.id);
    await member.call(api.setParticipation, { params: hunt, body: { rsvp: "no" } });
    await expect
      .poll(() => socket.heard("subject:gone"))
      .toEqual([{ huntId: hunt.id, subjectId: member.id }]);
    expect(await marker()).toBeUndefined();
  });

  it("stops with the hunt, of which a returning client learns", async () => {
    const { admin, member, hunt, send, marker } = await walker();
    await send(fixAt());
    const socket = await admin.join(hunt.id);
    await admin.call(api.endHunt, { params: hunt });
    await expect
      .poll(() => socket.heard("hunt:state"))
      .toMatchObject([{ id: hunt.id, status: "finished" }]);
    expect(await member.join(hunt.id)).toMatchObject({
      state: { hunt: { status: "finished" } },
      fixes: [],
    });
    await expect(send(fixAt())).rejects.toMatchObject({ status: 409, code: "hunt_not_live" });
    expect(await marker()).toBeUndefined();
  });

  it("takes no fix before the start, or from someone who is not sharing", async () => {
    const { admin, member, ground, hunt, send, marker } = await walker();
    const planned = await newPlannedHunt(admin, ground.id);
    expect(
      await (await admin.connect()).emitWithAck("fix", { huntId: planned.id, ...fixAt() }),
    ).toMatchObject({ error: "hunt_not_live" });
    await send(fixAt(10));
    await member.call(api.setParticipation, { params: hunt, body: { sharing: false } });
    await expect(send(fixAt(20))).rejects.toMatchObject({ code: "not_sharing" });
    expect(eastOf(await marker())).toBe(10);
  });
});

describe("a marker", () => {
  it("takes the newest of a batch, with the time it was taken", async () => {
    const { send, marker, track } = await walker();
    const fixes = [3, 5, 0, 1, 4, 2].map((step) => fixAt(step * 10, (10 - step) * MINUTE));
    await send(...fixes);
    expect(await marker()).toMatchObject(fixes[1]);
    expect(await track()).toEqual([0, 10, 20, 30, 40, 50]);
  });

  it("stays put for a late or repeated fix, which only fills in the track", async () => {
    const { send, marker, track } = await walker();
    const newest = fixAt(300);
    await send(newest);
    await send(fixAt(100, 25 * MINUTE));
    expect(await send(newest)).toMatchObject({ accepted: 0, ignored: 1 });
    expect(await marker()).toMatchObject(newest);
    expect(await track()).toEqual([100, 300]);
  });

  it("moves on after a fix from next year or from 0,0", async () => {
    const { send, marker, track } = await walker();
    await send(fixAt(900, -400 * 24 * 60 * MINUTE), { ...fixAt(), lat: 0, lon: 0 });
    expect(await marker()).toBeUndefined();
    await send(fixAt(10));
    expect([eastOf(await marker()), await track()]).toEqual([10, [10]]);
  });

  it("is never dated ahead by a clock that runs fast", async () => {
    const { send, marker } = await walker();
    await send(fixAt(10, -20_000));
    expect(Date.parse((await marker()).ts)).toBeLessThanOrEqual(Date.now());
    await send(fixAt(20));
    expect(eastOf(await marker())).toBe(20);
  });

  it("ignores one wild fix, and follows a jump that the next confirms", async () => {
    const { send, marker, track } = await walker();
    for (const [index, east] of [0, 4000, 10].entries())
      await send(fixAt(east, 30_000 - index * 5000));
    expect([eastOf(await marker()), await track()]).toEqual([10, [0, 10]]);
    await send(fixAt(6000, 10_000));
    await send(fixAt(6010, 5000));
    expect(eastOf(await marker())).toBe(6010);
  });

  it("is stored whatever tiny numbers it holds, without holding up others", async () => {
    const { send, track } = await walker();
    await send({ ...fixAt(10), accuracyM: 1e-300, batteryPct: 5e-324 });
    expect(await track()).toEqual([10]);
  });
});
