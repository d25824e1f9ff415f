import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import {
  endHunt,
  getHunt,
  listHunts,
  listPositions,
  removeParticipant,
  setParticipation,
} from "@hgm/shared/api/hunts";
import * as api from "@hgm/shared/api/members";
import { describe, expect, it } from "vitest";
import { fixAt, newPerson, newPlannedHunt, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
const invite = (person, ground, body = {}) =>
  person.call(api.createInvite, { params: ground, body });
const accept = (person, code) => person.call(api.acceptInvite, { params: { code } });
const setRole = (admin, ground, person, role) =>
  admin.call(api.setMemberRole, { params: { id: ground.id, userId: person.id }, body: { role } });
const remove = (caller, ground, person) =>
  caller.call(api.removeMember, { params: { id: ground.id, userId: person.id } });
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? "ok").sort();

describe("invites", () => {
  it("have codes without look-alikes, which may be typed loosely", async () => {
    const { admin, stranger, ground } = await newTeam(server);
    const { code, url } = await invite(admin, ground);
    expect(code).toMatch(/^[^0O1IL2Z5S8B]{8}$/);
    expect(url).toBe(`${server.url}/app/invite/${code}`);
    expect(
      await accept(stranger, ` ${code.slice(0, 4).toLowerCase()}–${code.slice(4)} `),
    ).toMatchObject({ groundId: ground.id, role: "member" });
    expect((await stranger.call(getGround, { params: ground })).role).toBe("member");
  });

  it("let in as many as they allow, also at one moment, and a repeat spends nothing", async () => {
    const { admin, member, ground } = await newTeam(server);
    const { code } = await invite(admin, ground, { maxUses: 2 });
    await accept(member, code);
    const people = await Promise.all([1, 2, 3].map(() => newPerson(server)));
    expect(await outcomes(people.map((person) => accept(person, code)))).toEqual([
      "invite_used",
      "ok",
      "ok",
    ]);
    expect(await outcomes(people.map((person) => accept(person, code)))).toEqual([
      "invite_used",
      "ok",
      "ok",
    ]);
  });

  it("end when revoked, when their maker steps down, and in time", async () => {
    const { admin, member, stranger, ground } = await newTeam(server);
    await setRole(admin, ground, member, "admin");
    const [revoked, orphaned, expired] = [
      await invite(admin, ground),
      await invite(member, ground),
      await invite(admin, ground, { validDays: 1 }),
    ];
    await admin.call(api.revokeInvite, { params: { id: ground.id, code: revoked.code } });
    await setRole(member, ground, member, "member");
    server.clock.advance(86_400_001);
    const late = await newPerson(server);
    expect(
      await outcomes([revoked, orphaned, expired].map(({ code }) => accept(late, code))),
    ).toEqual(["invite_expired", "invite_unknown", "invite_unknown"]);
    server.clock.aheadMs = 0;
    await expect(stranger.call(getGround, { params: ground })).rejects.toMatchObject({
      status: 404,
    });
  });
});

it.each(["ground", "hunt"])(
  "keeps someone who is removed from a %s from coming back by the same code",
  async (place) => {
    const { admin, stranger, ground, hunt } = await newTeam(server);
    const { code } = await invite(admin, ground, {
      maxUses: 10,
      huntId: place === "hunt" ? hunt.id : null,
    });
    await accept(stranger, code);
    if (place === "ground") await remove(admin, ground, stranger);
    else await admin.call(removeParticipant, { params: { id: hunt.id, userId: stranger.id } });
    await expect(accept(stranger, code)).rejects.toMatchObject({ code: "invite_unknown" });
  },
);

it.each(["removed", "demoted and removed"])(
  "keeps an admin who is %s from coming back by a code that they saw",
  async (fate) => {
    const { admin, member, ground, hunt } = await newTeam(server);
    await setRole(admin, ground, member, "admin");
    await Promise.all([invite(admin, ground), invite(admin, ground, { huntId: hunt.id })]);
    const { items } = await member.call(api.listInvites, { params: ground });
    if (fate !== "removed") await setRole(admin, ground, member, "member");
    await remove(admin, ground, member);
    expect(await outcomes(items.map(({ code }) => accept(member, code)))).toEqual([
      "invite_unknown",
      "invite_unknown",
    ]);
  },
);

it("keeps an unused invite when a member who could not see it is removed", async () => {
  const { admin, member, stranger, ground } = await newTeam(server);
  const { code } = await invite(admin, ground);
  await remove(admin, ground, member);
  expect(await accept(stranger, code)).toMatchObject({ role: "member" });
});

it("puts someone who had declined a hunt in its party when they accept its code", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  await member.call(setParticipation, { params: hunt, body: { rsvp: "no" } });
  await accept(member, (await invite(admin, ground, { huntId: hunt.id })).code);
  const { participants } = await admin.call(getHunt, { params: hunt });
  expect(participants).toMatchObject([{}, { userId: member.id, rsvp: "yes", sharing: false }]);
});

describe("the last admin", () => {
  it("can neither leave nor step down", async () => {
    const { admin, ground } = await newTeam(server);
    await expect(remove(admin, ground, admin)).rejects.toMatchObject({
      status: 409,
      code: "last_admin",
    });
    await expect(setRole(admin, ground, admin, "member")).rejects.toMatchObject({
      code: "last_admin",
    });
  });

  it("stays when two admins leave at once, and leads the hunt", async () => {
    for (let round = 0; round < 5; round++) {
      const { admin, member, ground, hunt } = await newTeam(server);
      await setRole(admin, ground, member, "admin");
      const results = await Promise.allSettled([
        remove(admin, ground, admin),
        remove(member, ground, member),
      ]);
      expect(results.map(({ reason }) => reason?.code ?? "ok").sort()).toEqual([
        "last_admin",
        "ok",
      ]);
      const stayer = results[0].reason ? admin : member;
      expect(await stayer.call(getHunt, { params: hunt })).toMatchObject({
        leaderId: stayer.id,
        participants: [{ userId: stayer.id }],
      });
    }
  });
});

describe("a guest", () => {
  async function withGuest() {
    const team = await newTeam(server);
    const admission = await accept(
      team.stranger,
      (await invite(team.admin, team.ground, { huntId: team.hunt.id })).code,
    );
    expect(admission).toMatchObject({ role: "guest", huntId: team.hunt.id });
    return { ...team, guest: team.stranger };
  }

  it("sees one hunt and its map, and the map only until the hunt ends", async () => {
    const { admin, guest, ground, hunt } = await withGuest();
    await newPlannedHunt(admin, ground.id);
    expect((await guest.call(listHunts)).items.map(({ id }) => id)).toEqual([hunt.id]);
    expect((await guest.call(listGrounds)).total).toBe(0);
    expect((await guest.call(getGround, { params: ground })).role).toBe("guest");
    await expect(guest.call(api.listMembers, { params: ground })).rejects.toMatchObject({
      status: 404,
    });
    expect(
      await (await guest.connect()).emitWithAck("join", { groundId: ground.id }),
    ).toMatchObject({ error: "not_found" });
    await admin.call(endHunt, { params: hunt });
    await expect(guest.call(getGround, { params: ground })).rejects.toMatchObject({ status: 404 });
  });

  it.each([
    [
      "the hunt",
      ({ admin, hunt, guest }) =>
        admin.call(removeParticipant, { params: { id: hunt.id, userId: guest.id } }),
    ],
    ["the ground", ({ admin, ground, guest }) => remove(admin, ground, guest)],
  ])("gets no further fix once removed from %s", async (_from, removeGuest) => {
    const team = await withGuest();
    const [guest, admin, member] = await Promise.all(
      [team.guest, team.admin, team.member].map((person) => person.join(team.hunt.id)),
    );
    await removeGuest(team);
    await admin.emitWithAck("fix", { huntId: team.hunt.id, ...fixAt() });
    await expect.poll(() => member.fixes).toHaveLength(1);
    await expect.poll(() => guest.connected).toBe(false);
    expect(guest.fixes).toEqual([]);
    await expect(team.guest.join(team.hunt.id)).rejects.toMatchObject({ error: "not_found" });
    await expect(team.guest.call(listPositions, { params: team.hunt })).rejects.toMatchObject({
      status: 404,
    });
  });
});
