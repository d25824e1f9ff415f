import { updateMe } from "@hgm/shared/api/auth";
import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { continueHunt } from "@hgm/shared/api/leading";
import { getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import {
  addReport,
  changeReport,
  listReports,
  listWounded,
  withdrawReport,
} from "@hgm/shared/api/reports";
import { HOUR_MS } from "@hgm/shared/time";
import { expect, test } from "vitest";
import { jpegOf, TINY_PDF } from "./support/media-files";
import { newLiveHunt, newPlannedHunt, newTeam } from "./support/people";
import { newReport, reportOf, signInAgain } from "./support/records";
import { serverForFile } from "./support/server";

const server = serverForFile();
const NOT_LIVE = { status: 409, code: "hunt_not_live" };

test("a report reaches the party at once, and the same id twice is one event", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const watcher = await admin.join(hunt.id);
  const call = { params: { id: hunt.id }, body: reportOf({ note: " Cow with calf " }) };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => member.call(addReport, call)));

  expect(first).toMatchObject({ ...call.body, note: "Cow with calf", userName: "Bertil" });
  expect(repeats).toEqual([first, first]);
  await expect.poll(() => watcher.heard("event")).toEqual([first]);
  expect(await admin.call(listReports, call)).toEqual({ items: [first], total: 1 });
  expect((await member.join(hunt.id)).state.events).toEqual([first]);
  await expect(admin.call(addReport, call)).rejects.toMatchObject({ code: "id_taken" });
});

test("a report carries its hunter's present name", async () => {
  const { admin, member, hunt } = await newTeam(server);
  await newReport(member, hunt.id);
  const name = async () => (await admin.call(listReports, { params: hunt })).items[0].userName;
  expect(await name()).toBe("Bertil");
  await member.call(updateMe, { body: { displayName: "Bertil Ek" } });
  expect(await name()).toBe("Bertil Ek");
});

test("a phone that has not heard of a continued hunt gets each report into the right one", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const before = reportOf();
  const next = await admin.call(continueHunt, { params: hunt });
  const after = reportOf({ ts: new Date(Date.now() + 5000).toISOString() });
  for (const body of [before, after, before, after]) {
    await member.call(addReport, { params: hunt, body });
    await member.call(changeReport, {
      params: { id: hunt.id, eventId: body.id },
      body: { count: 2 },
    });
  }
  for (const [params, { id }] of [
    [hunt, before],
    [next, after],
  ])
    expect((await admin.call(listReports, { params })).items).toMatchObject([{ id, count: 2 }]);
});

test("a correction keeps other fields, and a withdrawn report never comes back", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const body = reportOf({ outcome: "killed", weightKg: 180, sex: "male" });
  const params = { id: hunt.id, eventId: body.id };
  await member.call(addReport, { params, body });
  expect(
    await member.call(changeReport, { params, body: { type: "observation", weightKg: null } }),
  ).toMatchObject({
    sex: "male",
    weightKg: null,
    outcome: null,
    revision: 2,
  });

  await member.call(withdrawReport, { params });
  await member.call(withdrawReport, { params });
  await member.call(addReport, { params, body });
  expect((await admin.call(listReports, { params })).total).toBe(0);
});

test("a wounded animal stays marked into the next hunt, until anyone closes it", async () => {
  const { admin, member, stranger, ground, hunt } = await newTeam(server);
  const wounded = await newReport(admin, hunt.id, { outcome: "wounded", headingDeg: 45 });
  await admin.call(endHunt, { params: { id: hunt.id } });
  const next = await newLiveHunt(admin, ground.id, [member]);
  const { code } = await admin.call(createInvite, {
    params: { id: ground.id },
    body: { huntId: next.id },
  });
  await stranger.call(acceptInvite, { params: { code } });
  expect((await member.join(next.id)).state.events).toEqual([wounded]);
  expect((await stranger.join(next.id)).state.events).toEqual([]);

  const params = { id: hunt.id, eventId: wounded.id };
  await member.call(changeReport, { params, body: { searchResult: "found" } });
  expect((await member.call(listWounded, { params: { id: ground.id } })).items).toEqual([]);
});

test("a photo is seen by those who see its report, and must be a photo", async () => {
  const { admin, member, stranger, hunt } = await newTeam(server);
  const { key } = await member.call(uploadMedia, { body: await jpegOf() });
  const { id: eventId } = await newReport(member, hunt.id, { photoKey: key });
  await admin.call(changeReport, {
    params: { id: hunt.id, eventId },
    body: { photoKey: key, count: 2 },
  });
  expect((await admin.call(getMediaLink, { params: { key } })).url).toContain("/files/");
  await expect(stranger.call(getMediaLink, { params: { key } })).rejects.toMatchObject({
    status: 404,
  });

  const pdf = await member.call(uploadMedia, { body: TINY_PDF });
  await expect(newReport(member, hunt.id, { photoKey: pdf.key })).rejects.toMatchObject({
    code: "wrong_file_kind",
  });
});

test.each([
  ["count", 0],
  ["species", " "],
  ["note", "x".repeat(2001)],
  ["weightKg", -1],
  ["lat", 91],
])("a bad %s is refused by name", async (field, value) => {
  const { member, hunt } = await newTeam(server);
  await expect(newReport(member, hunt.id, { [field]: value })).rejects.toMatchObject({
    status: 400,
    details: [{ field }],
  });
});

test("only the party of a started hunt reports, and never in the future", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  await expect(newReport(admin, (await newPlannedHunt(admin, ground.id)).id)).rejects.toMatchObject(
    NOT_LIVE,
  );
  const { ts } = await newReport(admin, hunt.id, { ts: "2999-01-01T00:00:00Z" });
  expect(Date.parse(ts)).toBeLessThanOrEqual(Date.now());
  await member.call(setParticipation, { params: { id: hunt.id }, body: { rsvp: "no" } });
  await expect(newReport(member, hunt.id)).rejects.toMatchObject({ status: 404 });
});

test("a report made offline is taken for 48 hours after the end", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const params = { id: hunt.id };
  const [early, late] = [reportOf(), reportOf()];
  const { endedAt } = await admin.call(endHunt, { params });
  const afterEnd = new Date(Date.parse(endedAt!) + 1001).toISOString();
  await expect(newReport(member, hunt.id, { ts: afterEnd })).rejects.toMatchObject(NOT_LIVE);

  server.clock.advance(47 * HOUR_MS);
  const returned = await signInAgain(server, member);
  await returned.call(addReport, { params, body: early });
  server.clock.advance(2 * HOUR_MS);
  await expect(returned.call(addReport, { params, body: late })).rejects.toMatchObject(NOT_LIVE);
  expect((await returned.call(addReport, { params, body: early })).id).toBe(early.id);
});
