import { createHmac } from "node:crypto";
import { CODE_ALPHABET, INVITE_CODE_LENGTH, normaliseCode } from "@hgm/shared/rules/typed-code";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import type { Admission, Invite, inviteInputSchema } from "@hgm/shared/schemas/member";
import { DAY_MS } from "@hgm/shared/time";
import { and, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { inTransaction, nowDate, type Context } from "../../context";
import { grounds, memberships } from "../../db/schema/grounds";
import { hunts, invites } from "../../db/schema/hunts";
import { pageOfAll } from "../../lib/paging";
import { notFound, overLimit, Refusal } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { emitChanged } from "../../realtime/audience";
import { groundRoles, requireGround, roleIn } from "../access/ground";
import { participantIn, requireHunt, requireOpen } from "../access/hunt";
import { announceHuntsWith } from "../hunts/announce";
import { admitToHunt } from "../hunts/participants";
import { changeParticipation } from "../hunts/participation";
import { lockHunt } from "../hunts/read";
import { requireRoomForGround } from "./grounds";
import { holdingGround, lockGround } from "./lock";
import { announceMembers } from "./members";

const MAX_OPEN_INVITES = 1000;
const UNKNOWN = new Refusal(
  404,
  "invite_unknown",
  "There is no invite with this code. Check it, or ask for a new one.",
);

type InviteRow = typeof invites.$inferSelect;

function toInvite(ctx: Context, { createdBy, expiresAt, ...row }: InviteRow): Invite {
  return {
    ...row,
    expiresAt: expiresAt.toISOString(),
    url: `${ctx.publicUrl}/app/invite/${row.code}`,
  };
}

const usable = (ctx: Context): SQL | undefined =>
  and(gt(invites.expiresAt, nowDate(ctx)), lt(invites.uses, invites.maxUses));

/** An admin manages all of a ground's invites, and another member those they made as a leader. */
async function managedBy(ctx: Context, userId: string, groundId: string): Promise<SQL | undefined> {
  const role = await requireGround(ctx, userId, groundId, "member");
  return and(
    eq(invites.groundId, groundId),
    role === "admin" ? undefined : eq(invites.createdBy, userId),
  );
}

/** The same for a repeated call, and not to be guessed without the server's secret. */
function codeFor(ctx: Context, inviteId: string): string {
  const bytes = createHmac("sha512", ctx.keyFor("invite code")).update(inviteId).digest();
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    (_, index) => CODE_ALPHABET[bytes.readUInt32BE(index * 4) % CODE_ALPHABET.length],
  ).join("");
}

export function makeInvite(
  ctx: Context,
  userId: string,
  groundId: string,
  { huntId, maxUses, validDays, requestKey }: z.output<typeof inviteInputSchema>,
): Promise<Invite> {
  return holdingGround(ctx, userId, groundId, huntId ? "member" : "admin", async (ctx) => {
    if (
      huntId &&
      requireOpen(await requireHunt(ctx, userId, huntId, "organiser")).groundId !== groundId
    )
      throw notFound("hunt");
    if (
      (await ctx.db.$count(invites, and(eq(invites.groundId, groundId), usable(ctx)))) >=
      MAX_OPEN_INVITES
    ) {
      throw overLimit(MAX_OPEN_INVITES, "unused invites for a ground");
    }
    const expiresAt = new Date(ctx.clock.now() + validDays * DAY_MS);
    const [row] = await ctx.db
      .insert(invites)
      .values({
        code: codeFor(ctx, idFor(requestKey, userId, groundId, huntId ?? "")),
        groundId,
        huntId,
        createdBy: userId,
        maxUses,
        expiresAt,
      })
      .onConflictDoUpdate({
        target: invites.code,
        set: { maxUses, expiresAt },
        setWhere: and(eq(invites.createdBy, userId), eq(invites.groundId, groundId)),
      })
      .returning();
    return toInvite(ctx, row!);
  });
}

export async function invitesOf(
  ctx: Context,
  userId: string,
  groundId: string,
  query: PageQuery,
): Promise<Page<Invite>> {
  const rows = await ctx.db
    .select()
    .from(invites)
    .where(and(await managedBy(ctx, userId, groundId), usable(ctx)))
    .orderBy(invites.expiresAt, invites.code);
  return pageOfAll(
    query,
    rows.map((row) => toInvite(ctx, row)),
  );
}

export async function withdrawInvite(
  ctx: Context,
  userId: string,
  groundId: string,
  code: string,
): Promise<void> {
  const { rowCount } = await ctx.db
    .delete(invites)
    .where(and(await managedBy(ctx, userId, groundId), eq(invites.code, normaliseCode(code))));
  if (!rowCount) throw UNKNOWN;
}

async function spend(ctx: Context, invite: InviteRow, userId: string): Promise<void> {
  if (invite.expiresAt <= nowDate(ctx))
    throw new Refusal(410, "invite_expired", "This invite has expired. Ask for a new one.");
  const { rowCount } = await ctx.db
    .update(invites)
    .set({ uses: sql`${invites.uses} + 1`, usedBy: userId })
    .where(and(eq(invites.code, invite.code), usable(ctx)));
  if (!rowCount)
    throw new Refusal(410, "invite_used", "This invite has been used. Ask for a new one.");
  emitChanged(ctx, { userIds: [invite.createdBy] }, [`/grounds/${invite.groundId}/invites`]);
}

/** Someone who is already in spends nothing, so a repeat after a lost reply is harmless. */
export function redeemInvite(ctx: Context, userId: string, code: string): Promise<Admission> {
  return inTransaction(ctx, async (ctx) => {
    const [found] = await ctx.db
      .select({ invite: invites, groundName: grounds.name })
      .from(invites)
      .innerJoin(grounds, eq(grounds.id, invites.groundId))
      .where(eq(invites.code, normaliseCode(code)));
    if (!found) throw UNKNOWN;
    const { invite, groundName } = found;
    const { groundId, huntId } = invite;
    await lockGround(ctx, groundId);
    let role = await roleIn(ctx, userId, groundId);
    if (huntId) {
      const hunt = requireOpen(await lockHunt(ctx, huntId));
      if (participantIn(hunt, userId))
        await changeParticipation(ctx, userId, huntId, { rsvp: "yes" });
      else {
        await spend(ctx, invite, userId);
        await admitToHunt(ctx, hunt, userId);
      }
    } else if (!role) {
      await spend(ctx, invite, userId);
      await requireRoomForGround(ctx, userId);
      if ((await groundRoles.get(ctx, groundId)).size >= GROUND_LIMITS.members)
        throw overLimit(GROUND_LIMITS.members, "members of a ground");
      role = "member";
      await ctx.db.insert(memberships).values({ groundId, userId, role, joinedAt: nowDate(ctx) });
      await announceMembers(ctx, groundId, userId);
      await announceHuntsWith(ctx, userId, eq(hunts.groundId, groundId));
    }
    return { groundId, groundName, huntId, role: role ?? "guest" };
  });
}
