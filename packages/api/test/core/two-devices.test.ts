import { randomUUID } from "node:crypto";
import { logIn } from "@hgm/shared/api/auth";
import { createPin, deletePin } from "@hgm/shared/api/grounds";
import * as hunts from "@hgm/shared/api/hunts";
import { continueHunt } from "@hgm/shared/api/leading";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { HOUR_MS } from "@hgm/shared/time";
import { afterEach, describe, expect, it } from "vitest";
import { CENTRE, fixAt, newTeam, PASSWORD, personOf } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile({ ACCESS_TOKEN_SECONDS: "86400" });
afterEach(() => void (server.clock.aheadMs = 0));

/** The same user, signed in once more. */
async function deviceOf(person, hunt) {
  const body = { email: person.user.email, password: PASSWORD };
  const { call } = personOf(server, await person.call(logIn, { body }));
  const id = randomUUID();
  return {
    id,
    call,
    async choose(sharing, agoMs = 0) {
      const device = { id, chosenAt: new Date(Date.now() - agoMs).toISOString() };
      const reply = await call(hunts.setParticipation, { params: hunt, body: { sharing, device } });
      return reply.participants.find(({ userId }) => userId === person.id);
    },
    send: (eastM = 0, to = hunt) =>
      call(hunts.uploadFixes, { params: to, body: { fixes: [fixAt(eastM)], deviceId: id } }),
    waiting: async () => (await call(listNotices, { query: { waiting: "true" } })).items,
    raise: (notices) => call(markNoticesSeen, { body: { ids: notices.map(({ id }) => id) } }),
  };
}

async function twoDevices() {
  const team = await newTeam(server);
  const [car, pocket] = [
    await deviceOf(team.member, team.hunt),
    await deviceOf(team.member, team.hunt),
  ];
  async function moveTo(name) {
    const body = { kind: "stand", name, ...CENTRE } as const;
    const { id: standId } = await team.admin.call(createPin, { params: team.ground, body });
    const params = { id: team.hunt.id, userId: team.member.id };
    await team.admin.call(hunts.placeParticipant, { params, body: { standId } });
    return standId;
  }
  return { ...team, car, pocket, moveTo };
}

describe("sharing", () => {
  const ELSEWHERE = { status: 409, code: "shared_elsewhere" };

  it("counts the device on which it was last switched on, also in a continued hunt", async () => {
    const { admin, hunt, car, pocket } = await twoDevices();
    await car.choose(true, 1000);
    expect(await pocket.choose(true)).toMatchObject({ sharing: true, deviceId: pocket.id });
    await pocket.send(300);
    await expect(car.send()).rejects.toMatchObject(ELSEWHERE);
    const { items } = await admin.call(hunts.listPositions, { params: hunt });
    expect(items).toMatchObject([{ lon: fixAt(300).lon }]);

    const next = await admin.call(continueHunt, { params: hunt });
    await expect(car.send(0, next)).rejects.toMatchObject(ELSEWHERE);
    expect(await pocket.send(310, next)).toMatchObject({ accepted: 1 });
  });

  it.each([true, false])(
    "passes over a choice (%s) that was overtaken on its way",
    async (late) => {
      const { car, pocket } = await twoDevices();
      await pocket.choose(true);
      expect(await car.choose(late, 60_000)).toMatchObject({ sharing: true, deviceId: pocket.id });
    },
  );

  it("stops from any device, and whatever the clock of the one that chose last", async () => {
    const { car, pocket } = await twoDevices();
    await pocket.choose(true, -HOUR_MS);
    expect(await pocket.choose(false, HOUR_MS)).toMatchObject({ sharing: false });
    await pocket.choose(true, -HOUR_MS);
    expect(await car.choose(false, -1000)).toMatchObject({ sharing: false });
  });

  it("takes the fixes of a program that names no device", async () => {
    const { member, hunt, pocket } = await twoDevices();
    await pocket.choose(true);
    const body = { fixes: [fixAt(0, 1000)] };
    expect(await member.call(hunts.uploadFixes, { params: hunt, body })).toMatchObject({
      accepted: 1,
    });
    const socket = await member.connect();
    expect(await socket.emitWithAck("fix", { huntId: hunt.id, ...fixAt() })).toMatchObject({
      accepted: 1,
    });
  });
});

describe("an alert that one device has raised", () => {
  it("waits for the other until that has too, through hours without coverage", async () => {
    const { car, pocket, moveTo } = await twoDevices();
    await moveTo("Stand 4");
    await car.raise(await car.waiting());
    expect(await car.waiting()).toEqual([]);

    server.clock.advance(3 * HOUR_MS);
    const { notices } = await pocket.send();
    expect(notices).toMatchObject([{ kind: "stand_changed", seenAt: null }]);
    expect(await pocket.waiting()).toEqual(notices);
    await pocket.raise(notices);
    expect([(await pocket.send()).notices, await pocket.waiting()]).toEqual([[], []]);
  });

  it("tells the other of the automatic end", async () => {
    const { car, pocket } = await twoDevices();
    server.clock.advance(11.6 * HOUR_MS);
    await server.runJob("auto-end");
    server.clock.advance(HOUR_MS / 2);
    await server.runJob("auto-end");
    await car.raise(await car.waiting());
    expect(await pocket.waiting()).toMatchObject([{ kind: "hunt_auto_ended" }]);
  });
});

it("a phone that was away is told only what still holds", async () => {
  const { admin, hunt, pocket, moveTo } = await twoDevices();
  await moveTo("Stand 4");
  await moveTo("Stand 5");
  const next = await admin.call(continueHunt, { params: hunt });
  expect(await pocket.waiting()).toMatchObject([
    { kind: "hunt_continued" },
    { kind: "stand_changed", params: { stand: "Stand 5", huntId: next.id } },
  ]);
  await admin.call(hunts.endHunt, { params: next });
  expect(await pocket.waiting()).toEqual([]);
});

it("tells a hunter whose stand is deleted during the hunt", async () => {
  const { admin, ground, pocket, moveTo } = await twoDevices();
  const pinId = await moveTo("Stand 4");
  await admin.call(deletePin, { params: { id: ground.id, pinId } });
  const alerts = (await pocket.waiting()).filter(({ urgency }) => urgency === "alert");
  expect(alerts).toMatchObject([{ body: "You no longer have a stand." }]);
});
