import {
  changePassword,
  deleteMyAccount,
  getInsurance,
  resetPassword,
} from "@hgm/shared/api/account";
import { getMe, logIn } from "@hgm/shared/api/auth";
import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import { endHunt, getHunt, listPositions, uploadFixes } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite, listMembers, setMemberRole } from "@hgm/shared/api/members";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { grounds } from "../src/db/schema/grounds";
import { makeResetLink } from "../src/services/accounts/password-change";
import {
  CENTRE,
  newGround,
  newPerson,
  newTeam,
  PASSWORD,
  type Person,
  personOf,
} from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
const NEW_PASSWORD = "räv på gården";

const signIn = (person: Person, password: string) =>
  person.call(logIn, { body: { email: person.user.email, password } });
const erase = (person: Person, password = PASSWORD) =>
  person.call(deleteMyAccount, { body: { password } });
const resetToken = async (person: Person) =>
  new URL(await makeResetLink(server.ctx, person.user.email)).hash.slice(1);
const reset = (person: Person, token: string) =>
  person.call(resetPassword, { body: { token, newPassword: NEW_PASSWORD } });

describe("changing the password", () => {
  it("needs the present one, and signs out only the other devices", async () => {
    const anna = await newPerson(server);
    const tablet = personOf(server, await signIn(anna, PASSWORD));
    const change = (password: string) =>
      anna.call(changePassword, { body: { password, newPassword: NEW_PASSWORD } });

    await expect(change("a guess")).rejects.toMatchObject({
      status: 403,
      details: [{ field: "password" }],
    });
    await change(PASSWORD);
    await expect(tablet.call(getMe)).rejects.toMatchObject({ status: 401 });
    expect((await anna.call(getMe)).id).toBe(anna.id);
    await expect(signIn(anna, PASSWORD)).rejects.toMatchObject({ status: 401 });
    expect((await signIn(anna, NEW_PASSWORD.normalize("NFD"))).user.id).toBe(anna.id);
  });
});

describe("deleting an account", () => {
  it("changes nothing while a ground would lose its last admin, and names that ground", async () => {
    const [anna, bo] = [await newPerson(server), await newPerson(server)];
    const own = await newGround(anna);
    const shared = await newGround(anna, [bo]);
    await expect(erase(anna, "a guess")).rejects.toMatchObject({ code: "wrong_password" });
    await expect(erase(anna)).rejects.toMatchObject({
      code: "last_admin",
      details: [{ field: "ground", message: shared.name }],
    });
    expect((await anna.call(listGrounds)).total).toBe(2);

    await anna.call(setMemberRole, {
      params: { id: shared.id, userId: bo.id },
      body: { role: "admin" },
    });
    await erase(anna);
    await expect(anna.call(getMe)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(anna, PASSWORD)).rejects.toMatchObject({ status: 401 });
    expect(await server.ctx.db.$count(grounds, eq(grounds.id, own.id))).toBe(0);
    expect((await bo.call(listMembers, { params: { id: shared.id } })).total).toBe(1);
  });

  it("leaves the ground an admin when two go at once", async () => {
    const [anna, bo, cai] = [
      await newPerson(server),
      await newPerson(server),
      await newPerson(server),
    ];
    const params = { id: (await newGround(anna, [bo, cai])).id };
    await anna.call(setMemberRole, {
      params: { ...params, userId: bo.id },
      body: { role: "admin" },
    });
    await Promise.allSettled([erase(anna), erase(bo)]);
    const { items } = await cai.call(listMembers, { params });
    expect(items.map(({ role }) => role).sort()).toEqual(["admin", "member"]);
  });

  it("takes a member and a guest off a live hunt, with their positions", async () => {
    const { admin, member, stranger, ground, hunt } = await newTeam(server);
    const params = { id: hunt.id };
    const { code } = await admin.call(createInvite, {
      params: { id: ground.id },
      body: { huntId: hunt.id },
    });
    await stranger.call(acceptInvite, { params: { code } });
    await member.call(uploadFixes, {
      params,
      body: { fixes: [{ ...CENTRE, accuracyM: 5, ts: new Date().toISOString() }] },
    });

    await erase(member);
    await erase(stranger);
    expect((await admin.call(getHunt, { params })).participants).toMatchObject([
      { userId: admin.id },
    ]);
    expect((await admin.call(listPositions, { params })).items).toEqual([]);
  });

  it("keeps a finished hunt for the others when its leader goes", async () => {
    const { admin, member, ground, hunt } = await newTeam(server);
    await admin.call(endHunt, { params: { id: hunt.id } });
    await admin.call(setMemberRole, {
      params: { id: ground.id, userId: member.id },
      body: { role: "admin" },
    });
    await erase(admin);
    expect(await member.call(getHunt, { params: { id: hunt.id } })).toMatchObject({
      leaderId: null,
      participants: [{ userId: member.id }],
    });
    expect((await member.call(getGround, { params: { id: ground.id } })).role).toBe("admin");
  });
});

it("exports the caller's data, and no secret or other account", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  const text = await (await member.fetch("GET", "/me/export")).text();
  expect(JSON.parse(text)).toMatchObject({
    account: { email: member.user.email },
    grounds: [{ id: ground.id, role: "member" }],
    hunts: [{ id: hunt.id }],
  });
  expect(text).not.toContain("argon2");
  expect(text).not.toContain(admin.user.email);
});

describe("a reset link", () => {
  it("works once, and ends every earlier session", async () => {
    const anna = await newPerson(server);
    const token = await resetToken(anna);
    expect(
      (await anna.fetch("GET", "/me", undefined, { authorization: `Bearer ${token}` })).status,
    ).toBe(401);
    const tries = await Promise.allSettled([reset(anna, token), reset(anna, token)]);
    expect(tries.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    await expect(reset(anna, token)).rejects.toMatchObject({ code: "reset_expired" });
    await expect(anna.call(getMe)).rejects.toMatchObject({ status: 401 });
    expect((await signIn(anna, NEW_PASSWORD)).user.id).toBe(anna.id);
  });

  it("expires after a day", async () => {
    const anna = await newPerson(server);
    const token = await resetToken(anna);
    server.clock.advance(24 * 3_600_000 + 2000);
    await expect(reset(anna, token)).rejects.toMatchObject({ code: "reset_expired" });
  });
});

it("tells of insurance only what the operator has set", async () => {
  const anna = await newPerson(server);
  expect(await anna.call(getInsurance)).toEqual({ summary: null });
  await server.restart({ INSURANCE_SUMMARY: "Liability up to 10 MNOK" });
  expect(await anna.call(getInsurance)).toEqual({ summary: "Liability up to 10 MNOK" });
});
