import { deleteMyAccount } from "@hgm/shared/api/account";
import { createPin, listGrounds } from "@hgm/shared/api/grounds";
import * as api from "@hgm/shared/api/hunts";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { afterEach, expect, it } from "vitest";
import { CENTRE, fixAt, newGround, newPlannedHunt, newTeam, PASSWORD } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
afterEach(() => void (server.clock.aheadMs = 0));

const HOUR = 3_600_000;
const kindsFor = (person, hunt) =>
  server
    .pushes()
    .filter(({ userId, notice }) => userId === person.id && notice.params.huntId === hunt.id)
    .map(({ notice }) => notice.kind);
const answer = (person, hunt, body) => person.call(api.setParticipation, { params: hunt, body });
const entryOf = (hunt, person) => hunt.participants.find(({ userId }) => userId === person.id);

it("invites, takes answers and tells of changes and cancellation", async () => {
  const { admin, member, ground } = await newTeam(server);
  const hunt = await newPlannedHunt(admin, ground.id, [member]);
  expect([entryOf(hunt, admin).rsvp, entryOf(hunt, member).rsvp]).toEqual(["yes", "pending"]);
  await answer(member, hunt, { rsvp: "yes" });
  await admin.call(api.updateHunt, {
    params: hunt,
    body: { endAt: new Date(Date.now() + 9 * HOUR).toISOString() },
  });
  await admin.call(api.cancelHunt, { params: hunt });
  expect(kindsFor(member, hunt)).toEqual(["hunt_invited", "hunt_changed", "hunt_cancelled"]);
  expect(kindsFor(admin, hunt)).toEqual(["hunt_answered"]);
});

it("only takes the steps of a hunt's life", async () => {
  const { admin, ground, hunt: live } = await newTeam(server);
  const planned = await newPlannedHunt(admin, ground.id);
  const step = (endpoint, params) =>
    admin.call(endpoint, { params }).then(
      ({ status }) => status,
      ({ code }) => code,
    );
  expect([
    await step(api.endHunt, planned),
    await step(api.cancelHunt, planned),
    await step(api.startHunt, planned),
  ]).toEqual(["hunt_not_live", "cancelled", "hunt_not_planned"]);
  expect([
    await step(api.cancelHunt, live),
    await step(api.endHunt, live),
    await step(api.startHunt, live),
  ]).toEqual(["hunt_not_planned", "finished", "hunt_not_planned"]);
});

it("refuses a plan with an outsider, another ground's stand or times the wrong way round, and keeps nothing", async () => {
  const { admin, member, stranger, hunt } = await newTeam(server);
  const foreign = await stranger.call(createPin, {
    params: await newGround(stranger),
    body: { kind: "stand", name: "1", ...CENTRE },
  });
  const fieldOf = (change) =>
    admin
      .call(api.createHunt, { body: { ...hunt, participants: [], ...change } })
      .catch(({ details }) => details[0].field);
  expect(await fieldOf({ participants: [{ userId: stranger.id }] })).toBe("participants.0.userId");
  expect(await fieldOf({ participants: [{ userId: member.id, standId: foreign.id }] })).toBe(
    "participants.0.standId",
  );
  expect(await fieldOf({ endAt: hunt.startAt })).toBe("endAt");
  expect((await admin.call(api.listHunts)).total).toBe(1);
});

it("keeps the fields of a participation that are left out", async () => {
  const { admin, member, hunt } = await newTeam(server);
  expect(entryOf(await answer(member, hunt, {}), member)).toMatchObject({
    rsvp: "yes",
    sharing: true,
  });
  expect(entryOf(await answer(member, hunt, { sharing: false }), member)).toMatchObject({
    rsvp: "yes",
    sharing: false,
  });
  const edited = await admin.call(api.updateHunt, {
    params: hunt,
    body: { participants: [{ userId: member.id }] },
  });
  expect([entryOf(edited, admin).sharing, entryOf(edited, member).rsvp]).toEqual([true, "yes"]);
});

it("hands the lead over, after which only the new leader ends the hunt", async () => {
  const { admin, member, hunt } = await newTeam(server);
  await expect(answer(admin, hunt, { rsvp: "no" })).rejects.toMatchObject({
    code: "leader_must_stay",
  });
  await admin.call(api.handOverLead, { params: hunt, body: { userId: member.id } });
  await expect(admin.call(api.endHunt, { params: hunt })).rejects.toMatchObject({ status: 403 });
  expect(
    (await member.call(api.endHunt, { params: hunt })).participants.map(({ sharing }) => sharing),
  ).toEqual([false, false]);
});

it("shows the live hunt as a ground's next, and filters the list", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  const planned = await newPlannedHunt(admin, ground.id);
  expect((await member.call(listGrounds)).items[0].nextHunt).toMatchObject({
    id: hunt.id,
    status: "live",
  });
  await admin.call(api.endHunt, { params: hunt });
  expect((await member.call(listGrounds)).items[0].nextHunt.id).toBe(planned.id);
  const idsOf = async (query) =>
    (await member.call(api.listHunts, { query })).items.map(({ id }) => id);
  expect(await idsOf({ status: "open" })).toEqual([planned.id]);
  expect(await idsOf({ from: new Date(Date.now() + 8 * HOUR).toISOString() })).toEqual([]);
});

it("warns once before the twelfth hour, and ends at it though the server was down", async () => {
  const { member, hunt } = await newTeam(server);
  server.clock.advance(11.4 * HOUR);
  await server.runJob("auto-end");
  expect(kindsFor(member, hunt)).not.toContain("hunt_ending");
  server.clock.advance(0.2 * HOUR);
  await Promise.all([server.runJob("auto-end"), server.runJob("auto-end")]);
  expect(kindsFor(member, hunt).filter((kind) => kind === "hunt_ending")).toHaveLength(1);

  server.clock.advance(3 * HOUR);
  await server.restart();
  await expect
    .poll(async () => (await member.call(api.getHunt, { params: hunt })).status)
    .toBe("finished");
  const { startedAt, endedAt } = await member.call(api.getHunt, { params: hunt });
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(12 * HOUR);
  const waiting = (await member.call(listNotices, { query: { waiting: "true" } })).items.map(
    ({ kind }) => kind,
  );
  expect(waiting).toContain("hunt_auto_ended");
  expect(waiting).not.toContain("hunt_ending");
});

it("hands waiting notices to a phone in a pocket until it confirms them", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const upload = async () =>
    (await member.call(api.uploadFixes, { params: hunt, body: { fixes: [fixAt()] } })).notices;
  const notices = await upload();
  expect(notices.map(({ kind }) => kind).sort()).toEqual(["hunt_invited", "hunt_started"]);
  const body = { ids: notices.map(({ id }) => id) };
  await admin.call(markNoticesSeen, { body });
  expect(await upload()).toHaveLength(2);
  await member.call(markNoticesSeen, { body });
  expect(await upload()).toEqual([]);
});

it("tells a member who has joined the ground of a hunt that they are not on", async () => {
  const { admin, member, ground } = await newTeam(server);
  const hunt = await newPlannedHunt(admin, ground.id, []);
  const socket = await member.connect();
  await socket.emitWithAck("join", { groundId: ground.id });
  await admin.call(api.startHunt, { params: hunt });
  await expect
    .poll(() => socket.heard("hunt:state"))
    .toMatchObject([{ id: hunt.id, status: "live" }]);
});

it("takes a deleted account's name out of the others' notices", async () => {
  const { admin, member, ground } = await newTeam(server);
  const noticesOfAdmin = async () => JSON.stringify(await admin.call(listNotices, { query: {} }));
  await answer(member, await newPlannedHunt(admin, ground.id, [member]), { rsvp: "yes" });
  expect(await noticesOfAdmin()).toContain("Bertil");
  await member.call(deleteMyAccount, { body: { password: PASSWORD } });
  expect(await noticesOfAdmin()).not.toContain("Bertil");
});
