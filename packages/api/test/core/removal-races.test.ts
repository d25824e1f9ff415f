/** Calls that have passed their first check when the right that they rest on is taken away. */
import { logIn } from "@hgm/shared/api/auth";
import { deleteGround } from "@hgm/shared/api/grounds";
import { getHunt, listHunts, placeParticipant } from "@hgm/shared/api/hunts";
import { continueHunt } from "@hgm/shared/api/leading";
import { createInvite, removeMember, setMemberRole } from "@hgm/shared/api/members";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { inTransaction, type Context } from "../../src/context";
import { changeOwnPassword } from "../../src/services/accounts/password-change";
import { identify } from "../../src/services/accounts/sessions";
import { dismissMember } from "../../src/services/grounds/members";
import { lockHunt } from "../../src/services/hunts/read";
import { stepHunt } from "../../src/services/hunts/steps";
import { newGround, newPerson, newPlannedHunt, newTeam, PASSWORD } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

/** For the embedded database's one connection, or for a lock in PostgreSQL. */
async function countWaiting({ db, pool }: Context) {
  await db.execute(sql`select pg_stat_clear_snapshot()`);
  const { rows } = await db.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return pool.waitingCount + rows.length;
}

/** Commits `change` once each of the calls waits for it. Resolves to their error codes, or "ok". */
async function during(
  change: (ctx: Context) => Promise<unknown>,
  ...calls: (() => Promise<unknown>)[]
) {
  const outcomes: Promise<string>[] = [];
  await inTransaction(server.ctx, async (ctx) => {
    await change(ctx);
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => "ok",
          ({ code }) => code,
        ),
      );
      await expect.poll(() => countWaiting(ctx)).toBeGreaterThanOrEqual(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

it("leaves an admin who is being removed no hunt or invite to come back by", async () => {
  const { admin, member, ground } = await newTeam(server);
  const params = { id: ground.id, userId: member.id };
  await admin.call(setMemberRole, { params, body: { role: "admin" } });
  const other = await newPlannedHunt(admin, ground.id);
  // Fills the caches, which then answer the first checks.
  await member.call(getHunt, { params: other });

  expect(
    await during(
      (ctx) => dismissMember(ctx, admin.id, ground.id, member.id),
      () => newPlannedHunt(member, ground.id),
      () => member.call(createInvite, { params: ground, body: {} }),
      () => admin.call(placeParticipant, { params: { ...params, id: other.id }, body: {} }),
      () => member.call(deleteGround, { params: ground }),
    ),
  ).toEqual(["not_found", "not_found", "invalid_input", "not_found"]);
  expect((await member.call(listHunts)).items).toEqual([]);
});

it("takes a removed member off the hunt that theirs is just being continued in", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  expect(
    await during(
      (ctx) => lockHunt(ctx, hunt.id),
      () => admin.call(continueHunt, { params: hunt }),
      () => admin.call(removeMember, { params: { id: ground.id, userId: member.id } }),
    ),
  ).toEqual(["ok", "ok"]);
  expect((await member.call(listHunts, { query: { status: "open" } })).items).toEqual([]);
});

it("keeps a ground on which a hunt is just starting", async () => {
  const admin = await newPerson(server);
  const ground = await newGround(admin);
  const hunt = await newPlannedHunt(admin, ground.id);
  expect(
    await during(
      (ctx) => stepHunt(ctx, admin.id, hunt.id, "start"),
      () => admin.call(deleteGround, { params: ground }),
    ),
  ).toEqual(["hunt_live"]);
});

it("opens no session with a password that is just being replaced", async () => {
  const person = await newPerson(server);
  const caller = await identify(server.ctx, person.accessToken);
  expect(
    await during(
      (ctx) => changeOwnPassword(ctx, caller, { password: PASSWORD, newPassword: "a new secret" }),
      () => person.call(logIn, { body: { email: person.email, password: PASSWORD } }),
    ),
  ).toEqual(["wrong_credentials"]);
});
