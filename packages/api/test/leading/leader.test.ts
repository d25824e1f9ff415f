import { randomUUID } from "node:crypto";
import { createDog } from "@hgm/shared/api/dogs";
import { createPin } from "@hgm/shared/api/grounds";
import {
  getHunt,
  handOverLead,
  listPositions,
  placeParticipant,
  setParticipation,
  uploadFixes,
} from "@hgm/shared/api/hunts";
import {
  acknowledgeAlarms,
  answerRollCall,
  closeAlarms,
  continueHunt,
  getLeadingState,
  raiseAlarm,
} from "@hgm/shared/api/leading";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import { getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { rollStatusOf } from "@hgm/shared/rules/roll-call";
import type { RollInput } from "@hgm/shared/schemas/leading";
import { describe, expect, test } from "vitest";
import { dogsFeature } from "../../src/features/dogs";
import { CENTRE, fixAt, newTeam, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
const ago = (ms: number) => new Date(Date.now() - ms).toISOString();

async function newScene() {
  const team = await newTeam(server);
  const { admin, member, ground } = team;
  const params = { id: team.hunt.id };
  const ofMember = { ...params, userId: member.id };
  const newStand = (name: string) =>
    admin.call(createPin, { params: { id: ground.id }, body: { kind: "stand", name, ...CENTRE } });
  const [mire, ridge] = [await newStand("Mire"), await newStand("Ridge")];
  const move = (standId: string) =>
    admin.call(placeParticipant, { params: ofMember, body: { standId } });
  await move(mire.id);
  return {
    ...{ ...team, params, mire, ridge, move },
    answer: (body: RollInput, who: Person = member) =>
      who.call(answerRollCall, { params: ofMember, body }),
    async status(id = params.id) {
      const { participants } = await admin.call(getHunt, { params: { id } });
      const { roll } = await admin.call(getLeadingState, { params: { id } });
      return rollStatusOf(
        roll,
        participants.find(({ userId }) => userId === member.id)!,
      );
    },
  };
}

const pushedTo = ({ id }: Person) =>
  server
    .pushes()
    .filter(({ userId }) => userId === id)
    .map(({ notice }) => notice);

describe("the roll call", () => {
  test("keeps each hunter's latest word, in whatever order it arrives", async () => {
    const { admin, params, answer, status } = await newScene();
    const socket = await admin.join(params.id);
    expect(await status()).toBe("onTheWay");
    const done = await answer({ status: "done" }, admin);
    expect(await answer({ status: "atStand", ts: ago(60_000) })).toEqual(done);
    expect(await status()).toBe("done");
    await expect.poll(() => socket.heard("roll")).toEqual([done]);
  });

  test("is not frozen by a clock that is a year ahead", async () => {
    const { answer, status } = await newScene();
    await answer({ status: "done", ts: ago(-365 * 86_400_000) });
    await answer({ status: "atStand" });
    expect(await status()).toBe("atStand");
  });

  test("puts a hunter who is moved on the way again, and tells them", async () => {
    const { member, mire, ridge, move, answer, status } = await newScene();
    await answer({ status: "atStand" });
    await move(ridge.id);
    expect(await status()).toBe("onTheWay");
    expect(pushedTo(member).at(-1)).toMatchObject({
      kind: "stand_changed",
      urgency: "alert",
      params: { stand: "Ridge" },
    });
    await move(mire.id);
    expect(await status()).toBe("onTheWay");
  });

  test("has a hunter who was done check out anew after being sent to a stand", async () => {
    const { ridge, move, answer, status } = await newScene();
    await answer({ status: "done" });
    await move(ridge.id);
    expect(await status()).toBe("onTheWay");
  });

  test("does not count a hunter as at a stand that they have not heard of", async () => {
    const { mire, ridge, move, answer, status } = await newScene();
    await move(ridge.id);
    await answer({ status: "atStand", standId: mire.id });
    expect(await status()).toBe("onTheWay");
  });
});

test("the right to lift a cease-fire goes with the lead, and the heir is told", async () => {
  const { admin, member, params } = await newScene();
  const id = randomUUID();
  await admin.call(raiseAlarm, { params, body: { id, kind: "ceaseFire" } });
  await admin.call(handOverLead, { params, body: { userId: member.id } });
  expect(pushedTo(member).at(-1)).toMatchObject({ kind: "lead_taken", urgency: "alert" });
  const lifting = { params, body: { ids: [id] } };
  await expect(admin.call(closeAlarms, lifting)).rejects.toMatchObject({ code: "leader_only" });
  await member.call(closeAlarms, lifting);
  expect((await admin.call(getLeadingState, { params })).closedIds).toEqual([id]);
});

describe("continuing in a new hunt", () => {
  test("keeps party, stands, sharing, positions, roll call, guests and alarms", async () => {
    const { admin, member, stranger, ground, params, answer, status } = await newScene();
    const { code } = await admin.call(createInvite, {
      params: { id: ground.id },
      body: { huntId: params.id },
    });
    await stranger.call(acceptInvite, { params: { code } });
    await answer({ status: "atStand" });
    const fix = fixAt(400, 20_000);
    await member.call(uploadFixes, { params, body: { fixes: [fix] } });
    const ids = [randomUUID(), randomUUID()] as const;
    await member.call(raiseAlarm, { params, body: { id: ids[0], kind: "ceaseFire" } });
    await stranger.call(raiseAlarm, { params, body: { id: ids[1], kind: "help", position: fix } });
    await admin.call(acknowledgeAlarms, { params, body: { ids: [ids[0]] } });
    const before = await admin.call(getHunt, { params });
    const { alarms } = await admin.call(getLeadingState, { params });
    const socket = await member.join(params.id);

    const next = await admin.call(continueHunt, { params });

    const huntId = next.id;
    expect(next).toMatchObject({ status: "live", title: before.title, leaderId: admin.id });
    expect(next.participants).toEqual(before.participants.map((one) => ({ ...one, huntId })));
    expect((await admin.call(getHunt, { params })).status).toBe("finished");
    expect(await status(huntId)).toBe("atStand");
    expect((await stranger.join(huntId)).state.leading).toMatchObject({
      alarms: alarms.map((alarm) => ({ ...alarm, huntId, revision: 1 })),
    });
    const { items } = await admin.call(listPositions, { params: { id: huntId } });
    expect(items).toMatchObject([{ subjectId: member.id, ts: fix.ts }]);
    await expect
      .poll(() => socket.heard("hunt:state").map(({ status }) => status))
      .toEqual(["live", "finished"]);
  });

  test("keeps the reported wind", async () => {
    const { admin, member, params } = await newScene();
    const body = { id: randomUUID(), fromDeg: 90, speedMs: 3, ts: ago(0) };
    await member.call(reportWind, { params, body });
    const next = await admin.call(continueHunt, { params });
    expect((await admin.call(getHuntWeather, { params: next })).reports).toMatchObject([body]);
  });

  test("keeps the dogs", async () => {
    const { admin, member, params } = await newScene();
    const dog = await member.call(createDog, { body: { name: "Tass" } });
    await member.call(setParticipation, { params, body: { dogIds: [dog.id] } });
    const { id } = await admin.call(continueHunt, { params });
    expect(await dogsFeature.huntDogs!(server.ctx, id)).toEqual([dog.id]);
  });

  test("happens once, however often the leader taps", async () => {
    const { admin, params } = await newScene();
    const replies = await Promise.all([1, 2, 3].map(() => admin.call(continueHunt, { params })));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  });

  test("takes in what phones still send to the old hunt, at the same moment or later", async () => {
    const { admin, member, params, answer, status } = await newScene();
    const call = () =>
      member.call(raiseAlarm, { params, body: { id: randomUUID(), kind: "ceaseFire" } });
    const [, next] = await Promise.all([call(), admin.call(continueHunt, { params }), call()]);
    await call();
    await answer({ status: "done" });
    const { alarms } = await admin.call(getLeadingState, { params: { id: next.id } });
    expect(alarms.map(({ huntId }) => huntId)).toEqual([next.id, next.id, next.id]);
    expect(await status(next.id)).toBe("done");
  });

  test("stops sharing for someone who switched it off in the old hunt, without coverage", async () => {
    const { admin, member, params } = await newScene();
    const next = { params: { id: (await admin.call(continueHunt, { params })).id } };
    await member.call(setParticipation, { params, body: { sharing: false } });
    await expect(
      member.call(uploadFixes, { ...next, body: { fixes: [fixAt()] } }),
    ).rejects.toMatchObject({ code: "not_sharing" });
  });

  test("tells a phone that was away what was lifted in the old hunt", async () => {
    const { admin, member, params } = await newScene();
    const id = randomUUID();
    await member.call(raiseAlarm, { params, body: { id, kind: "ceaseFire" } });
    await admin.call(closeAlarms, { params, body: { ids: [id] } });
    await admin.call(continueHunt, { params });
    expect((await member.call(getLeadingState, { params })).closedIds).toEqual([id]);
  });

  test("leaves out whoever has left the party", async () => {
    const { admin, member, params } = await newScene();
    await member.call(setParticipation, { params, body: { rsvp: "no" } });
    const next = await admin.call(continueHunt, { params });
    expect(next.participants.map(({ userId }) => userId)).toEqual([admin.id]);
  });
});
