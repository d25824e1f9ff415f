import { randomUUID } from "node:crypto";
import { listThreads, postMessage } from "@hgm/shared/api/chat";
import { getDiaryEntry } from "@hgm/shared/api/diary";
import * as api from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { acceptInvite, createInvite, listMembers } from "@hgm/shared/api/members";
import { listReports, listWounded } from "@hgm/shared/api/reports";
import { getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { expect } from "vitest";
import { outcomeOf, pastCount, pastSize, times, tryLimits } from "../../support/limit-trials";
import { fixAt } from "../../support/people";
import { newReport } from "../../support/records";
import { copyMember } from "../../support/seed-rows";
import { tryHeldFixes } from "./held-fixes";

const say = (person, hunt, text) =>
  person.call(postMessage, { body: { id: randomUUID(), huntId: hunt.id, kind: "text", text } });
const raise = (person, hunt, kind) =>
  person.call(raiseAlarm, { params: hunt, body: { id: randomUUID(), kind } });

tryLimits("Hunts", {
  async "Participants in a hunt"({ admin, member, stranger, ground, hunt, seed }, most) {
    await seed((rows) => copyMember(rows, member.id, most - 2));
    const { items } = await admin.call(listMembers, { params: ground, query: { limit: 500 } });
    await admin.call(api.updateHunt, { params: hunt, body: { participants: items } });
    const { code } = await admin.call(createInvite, { params: ground, body: { huntId: hunt.id } });
    const refusal = await outcomeOf(stranger.call(acceptInvite, { params: { code } }));

    const socket = await member.join(hunt.id);
    expect(socket.state.hunt.participants).toHaveLength(most);
    await raise(admin, hunt, "ceaseFire");
    await expect.poll(() => socket.heard("alarm")).toHaveLength(1);
    const next = await (await admin.fetch("POST", `/hunts/${hunt.id}/continue`)).json();
    expect(next.participants).toHaveLength(most);
    expect((await admin.call(getDiaryEntry, { params: hunt })).party).toHaveLength(most);
    return refusal;
  },

  "Fixes in one upload": ({ admin, hunt }, most) =>
    pastSize(most, async (count) => {
      const fixes = times(count, (index) => fixAt(0, index * 5000));
      expect((await admin.call(api.uploadFixes, { params: hunt, body: { fixes } })).accepted).toBe(
        count,
      );
    }),

  "Fixes that wait for a lost database": tryHeldFixes,

  async "Reports in a hunt"({ admin, member, hunt, seed }, most) {
    const { id } = await newReport(admin, hunt.id, { outcome: "wounded", note: "x".repeat(2000) });
    await seed(({ copy }) => copy("reports", `id = '${id}'`, most - 2));
    const refusal = await pastCount(1, () => newReport(member, hunt.id));
    expect((await member.call(listReports, { params: hunt })).total).toBe(most);
    expect((await member.join(hunt.id)).state.events).toHaveLength(most);
    await admin.call(api.endHunt, { params: hunt });
    expect((await member.call(getDiaryEntry, { params: hunt })).events).toHaveLength(most);
    expect((await (await admin.fetch("GET", "/me/export")).json()).reports).toHaveLength(most - 1);
    return refusal;
  },

  async "Open searches shown for a ground"({ admin, ground, hunt, seed }, most) {
    const { id } = await newReport(admin, hunt.id, { outcome: "wounded" });
    await seed(({ copy }) =>
      copy("reports", `id = '${id}'`, most, { ts: "ts + n * interval '1 ms'" }),
    );
    const { items, total } = await admin.call(listWounded, { params: ground });
    expect(total).toBe(most);
    expect(items.map((report) => report.id)).not.toContain(id);
  },

  async "Alarms of each kind by one hunter in a hunt"({ admin, member, hunt, seed }, most) {
    await raise(member, hunt, "ceaseFire");
    await seed(({ copy }) => copy("alarms", `hunt_id = '${hunt.id}'`, most - 2));
    const refusal = await pastCount(1, () => raise(member, hunt, "ceaseFire"));
    await raise(member, hunt, "help");
    expect((await admin.join(hunt.id)).state.leading.alarms).toHaveLength(most + 1);
    return refusal;
  },

  async "Wind reports by one hunter in a hunt"({ member, hunt }, most) {
    const reports = times(most + 1, () => ({
      id: randomUUID(),
      fromDeg: 90,
      speedMs: 3,
      ...fixAt(),
    }));
    const send = (body) => member.call(reportWind, { params: hunt, body });
    const left = [...reports];
    const refusal = await pastCount(most, () => send(left.shift()));
    expect(await outcomeOf(send(reports[most - 1])), "a repeat of the last").toBe("ok");
    return refusal;
  },

  async "Wind reports in the weather"({ admin, hunt }, most) {
    for (let age = most; age >= 0; age--) {
      const body = { id: randomUUID(), fromDeg: age, speedMs: 3, ...fixAt() };
      await admin.call(reportWind, { params: hunt, body });
    }
    const { reports } = await admin.call(getHuntWeather, { params: hunt });
    expect(reports.map(({ fromDeg }) => fromDeg)).toEqual(times(most, (age) => age));
  },

  "A message": ({ admin, hunt }, most) =>
    pastSize(most, (length) => say(admin, hunt, ` ${"🦌".repeat(length)} `)),

  async "Unread messages in a thread"({ admin, member, hunt, seed }, most) {
    const { id, threadId } = await say(admin, hunt, "Moose");
    const total = 50 * most;
    await seed(async ({ copy, run }) => {
      await copy("messages", `id = '${id}'`, total - 1, {
        seq: "seq + n",
        position: "nextval('messages_position_seq')",
      });
      await run(
        `update chat_threads set last_seq = ${total}, message_count = ${total} where id = '${threadId}'`,
      );
    });
    expect((await (await admin.fetch("GET", "/me/export")).json()).messages).toHaveLength(total);
    expect((await member.call(listThreads)).items).toMatchObject([{ unread: most }]);
  },

  async "Notices in the reply to a fix"({ admin, member, hunt }, most) {
    for (let count = 0; count <= most; count++) await raise(admin, hunt, "help");
    const body = { fixes: [fixAt()] };
    expect((await member.call(api.uploadFixes, { params: hunt, body })).notices).toHaveLength(most);
  },
});
