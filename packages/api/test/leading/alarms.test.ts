import { randomUUID } from "node:crypto";
import { endHunt, setParticipation, uploadFixes } from "@hgm/shared/api/hunts";
import {
  acknowledgeAlarms,
  closeAlarms,
  getLeadingState,
  raiseAlarm,
} from "@hgm/shared/api/leading";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { alarmOfNotice, HELP_LASTS_MS, reachOf } from "@hgm/shared/rules/alarms";
import { MAX_ALARMS_PER_HUNTER, type Alarm, type AlarmInput } from "@hgm/shared/schemas/leading";
import { afterEach, describe, expect, test } from "vitest";
import { alarms } from "../../src/db/schema/leading";
import { takeAlarm } from "../../src/services/leading/raise";
import { fixAt, newGround, newLiveHunt, newPerson, PASSWORD, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
afterEach(() => void (server.clock.aheadMs = 0));

async function newParty() {
  const [anna, bo, cia] = (await Promise.all(
    ["Anna", "Bo", "Cia"].map((name) => newPerson(server, name)),
  )) as [Person, Person, Person];
  const ground = await newGround(anna, [bo, cia]);
  const params = { id: (await newLiveHunt(anna, ground.id, [bo, cia])).id };
  return {
    ...{ anna, bo, cia, params },
    async raise(who: Person, kind: AlarmInput["kind"], more: Partial<AlarmInput> = {}) {
      const body = { id: randomUUID(), kind, ...more };
      return (await who.call(raiseAlarm, { params, body })).alarms[0] as Alarm;
    },
    close: (who: Person, ...ids: string[]) => who.call(closeAlarms, { params, body: { ids } }),
    standing: async () => (await anna.call(getLeadingState, { params })).alarms,
  };
}

async function alertsFor(who: Person) {
  const { items } = await who.call(listNotices, { query: { waiting: "true" } });
  return items.filter(({ urgency }) => urgency === "alert");
}

const kindsFor = async (who: Person) => (await alertsFor(who)).map(({ kind }) => kind);

describe("a cease-fire", () => {
  test("reaches the party at once, and those who join after a restart", async () => {
    const { bo, cia, anna, params, raise } = await newParty();
    const socket = await anna.join(params.id);
    const ts = new Date(Date.now() - 240_000).toISOString();
    const alarm = await raise(bo, "ceaseFire", { ts, position: fixAt() });

    expect(alarm).toMatchObject({ callerId: bo.id, callerName: "Bo", ts, position: null });
    await expect.poll(() => socket.heard("alarm")).toEqual([alarm]);
    await server.restart();
    expect((await cia.join(params.id)).state.leading).toMatchObject({ alarms: [alarm] });
  });

  test("is one alarm however often it is sent, and a late repeat does not raise it again", async () => {
    const { anna, bo, cia, params, raise, close, standing } = await newParty();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => raise(bo, "ceaseFire", { id })));
    expect(await standing()).toHaveLength(1);
    expect(await kindsFor(cia)).toEqual(["cease_fire"]);
    await expect(raise(cia, "ceaseFire", { id })).rejects.toMatchObject({ code: "id_taken" });

    await close(anna, id);
    const repeat = await bo.call(raiseAlarm, { params, body: { id, kind: "ceaseFire" } });
    expect(repeat).toEqual({ alarms: [], closedIds: [id] });
    expect(await kindsFor(cia)).toEqual(["cease_fire_lifted"]);
  });

  test("comes with the reply to each background fix until it is acknowledged", async () => {
    const { anna, bo, cia, params, raise, standing } = await newParty();
    const socket = await anna.join(params.id);
    const alarm = await raise(bo, "ceaseFire");
    const fromPocket = async () =>
      (await cia.call(uploadFixes, { params, body: { fixes: [fixAt()] } })).notices.filter(
        ({ kind }) => kind === "cease_fire",
      );

    const [notice] = await fromPocket();
    expect(alarmOfNotice(notice!)).toEqual(alarm);
    expect(reachOf(await standing(), cia.id)).toBe("unreached");

    await cia.call(markNoticesSeen, { body: { ids: [notice!.id] } });
    await cia.call(markNoticesSeen, { body: { ids: [notice!.id] } });
    expect(reachOf(await standing(), cia.id)).toBe("reached");
    expect(await fromPocket()).toHaveLength(1);

    await cia.call(acknowledgeAlarms, { params, body: { ids: [alarm.id] } });
    expect(reachOf(await standing(), cia.id)).toBe("acknowledged");
    expect(await fromPocket()).toEqual([]);
    await expect
      .poll(() => socket.heard("alarm:receipt"))
      .toEqual(
        [false, true].map((acknowledged) => ({
          alarmIds: [alarm.id],
          userId: cia.id,
          acknowledged,
        })),
      );
  });

  test("that the leader has not seen is not lifted with the one before it", async () => {
    const { anna, bo, cia, raise, close, standing } = await newParty();
    const [first, second] = [await raise(bo, "ceaseFire"), await raise(bo, "ceaseFire")];
    await expect(close(bo, first.id)).rejects.toMatchObject({ code: "leader_only" });
    await close(anna, first.id);
    expect(await standing()).toEqual([second]);
    expect(await kindsFor(cia)).toEqual(["cease_fire"]);
  });

  test("withdraws the waiting word that an earlier one was lifted", async () => {
    const { anna, bo, cia, raise, close } = await newParty();
    await close(anna, (await raise(bo, "ceaseFire")).id);
    expect(await kindsFor(cia)).toEqual(["cease_fire_lifted"]);
    await raise(bo, "ceaseFire");
    expect(await kindsFor(cia)).toEqual(["cease_fire"]);
  });

  test("cannot be answered or lifted through another hunt", async () => {
    const [ours, theirs] = [await newParty(), await newParty()];
    const alarm = await ours.raise(ours.bo, "ceaseFire");
    await theirs.close(theirs.anna, alarm.id);
    await theirs.anna.call(acknowledgeAlarms, { params: theirs.params, body: { ids: [alarm.id] } });
    expect(await ours.standing()).toEqual([alarm]);
  });

  test("ends with the hunt, without anyone being told that they may shoot", async () => {
    const { anna, bo, cia, params, raise, standing } = await newParty();
    await raise(bo, "ceaseFire");
    await anna.call(endHunt, { params });
    expect(await standing()).toEqual([]);
    expect(await kindsFor(cia)).toEqual([]);
    await expect(raise(bo, "ceaseFire")).rejects.toMatchObject({ code: "hunt_not_live" });
  });

  test("stands when its caller deletes their account, while their call for help goes", async () => {
    const { bo, cia, raise, standing } = await newParty();
    await raise(bo, "ceaseFire");
    await raise(bo, "help", { position: fixAt() });
    expect((await bo.fetch("DELETE", "/me", { password: PASSWORD })).status).toBe(200);
    expect(await standing()).toMatchObject([{ kind: "ceaseFire", callerId: null, callerName: "" }]);
    expect(JSON.stringify(await cia.call(listNotices, {}))).not.toMatch(/Bo\b|60\.5/);
  });
});

describe("a call for help", () => {
  test("carries the position of someone who is not sharing, and follows them", async () => {
    const { bo, cia, params, raise, standing } = await newParty();
    await bo.call(setParticipation, { params, body: { sharing: false } });
    const [older, first, newer] = [fixAt(-50, 9000), fixAt(0, 5000), fixAt(300)];
    const { id } = await raise(bo, "help", { position: first });
    expect(await alertsFor(cia)).toMatchObject([
      { title: "Bo needs help", body: "60.50000° N, 15.00000° E" },
    ]);

    await raise(bo, "help", { id, position: newer });
    await raise(bo, "help", { id, position: older });
    expect(await standing()).toMatchObject([{ id, position: newer, revision: 1 }]);
    expect(await alertsFor(cia)).toHaveLength(1);
  });

  test("from a phone without a fix gives the last shared one, with its own age", async () => {
    const { anna, bo, params, raise } = await newParty();
    const last = fixAt(200, 600_000);
    await bo.call(uploadFixes, { params, body: { fixes: [last] } });
    const { position } = await raise(bo, "help", { position: { ...fixAt(), lat: 0, lon: 0 } });
    expect(position?.ts).toBe(last.ts);
    expect(position?.lon).toBeCloseTo(last.lon, 5);
    expect((await raise(anna, "help")).position).toBeNull();
  });

  test.each([-400, 400])("is heard from a phone whose clock is %i days off", async (days) => {
    const { bo, cia, raise } = await newParty();
    const ts = new Date(Date.now() + days * 86_400_000).toISOString();
    expect(Date.parse((await raise(bo, "help", { ts })).ts)).toBeLessThanOrEqual(Date.now());
    expect(await kindsFor(cia)).toEqual(["help"]);
  });

  test("is ended by its caller or the leader, and by no one else", async () => {
    const { anna, bo, cia, raise, close, standing } = await newParty();
    const [bos, cias] = [await raise(bo, "help"), await raise(cia, "help")];
    await expect(close(cia, cias.id, bos.id)).rejects.toMatchObject({ status: 403 });
    expect(await standing()).toHaveLength(2);
    await close(bo, bos.id);
    await close(anna, cias.id);
    expect(await standing()).toEqual([]);
    expect(await kindsFor(anna)).toEqual(["help_over"]);
  });

  test("outlasts the hunt, and still reaches the party when it arrives after the end", async () => {
    const { anna, bo, cia, params, raise, standing } = await newParty();
    await raise(cia, "help");
    await anna.call(endHunt, { params });
    const socket = await anna.connect();
    const late = await raise(bo, "help", { position: fixAt() });
    await expect.poll(() => socket.heard("alarm")).toEqual([late]);
    expect(await standing()).toHaveLength(2);

    server.clock.advance(HELP_LASTS_MS + 1000);
    await expect(
      takeAlarm(server.ctx, bo.id, params.id, { id: randomUUID(), kind: "help" }),
    ).rejects.toMatchObject({ code: "hunt_not_live" });
  });

  test("is taken from someone who has reached the limit of cease-fires", async () => {
    const { bo, params, raise } = await newParty();
    const now = new Date();
    await server.ctx.db.insert(alarms).values(
      Array.from({ length: MAX_ALARMS_PER_HUNTER }, () => ({
        ...{ id: randomUUID(), huntId: params.id, kind: "ceaseFire" as const },
        ...{ callerId: bo.id, callerName: "Bo", ts: now, closedAt: now },
      })),
    );
    await expect(raise(bo, "ceaseFire")).rejects.toMatchObject({ code: "limit_reached" });
    expect(await raise(bo, "help")).toMatchObject({ kind: "help" });
  });
});
