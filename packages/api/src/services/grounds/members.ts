import { isOpen, partyOf } from "@hgm/shared/rules/hunt-state";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { Ground, Role } from "@hgm/shared/schemas/ground";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Member } from "@hgm/shared/schemas/member";
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { memberships } from "../../db/schema/grounds";
import { HUNT_IS_OPEN, hunts, invites, participants } from "../../db/schema/hunts";
import { pageOfAll } from "../../lib/paging";
import { notFound, Refusal } from "../../lib/refusal";
import { cutSockets, emitChanged, userRoom } from "../../realtime/audience";
import { groundRoles, memberIdsOf, requireGround, roleIn } from "../access/ground";
import { announceHunt } from "../hunts/announce";
import { dropParticipant, passLead } from "../hunts/participants";
import { huntIdsOf, lockHunt } from "../hunts/read";
import { byName } from "./ground-map";
import { revokeAllInvites, revokeInvitesBy, revokeUsedInvites } from "./known-invites";
import { holdingGround } from "./lock";

const membershipOf = (groundId: string, userId: string): SQL | undefined =>
  and(eq(memberships.groundId, groundId), eq(memberships.userId, userId));

export async function membersOf(
  ctx: Context,
  userId: string,
  groundId: string,
  query: PageQuery,
): Promise<Page<Member>> {
  await requireGround(ctx, userId, groundId, "member");
  const rows = await ctx.db
    .select({ membership: memberships, name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groundId, groundId))
    .orderBy(memberships.userId);
  return pageOfAll(
    query,
    rows.sort(byName).map(({ membership, name }) => ({
      ...membership,
      displayName: name,
      joinedAt: membership.joinedAt.toISOString(),
    })),
  );
}

/** Call after changing a membership of `userId`. */
export async function announceMembers(
  ctx: Context,
  groundId: string,
  userId: string,
): Promise<void> {
  groundRoles.forget(ctx, groundId);
  emitChanged(ctx, { userIds: await memberIdsOf(ctx, groundId) }, [
    "/grounds?",
    `/grounds/${groundId}/members`,
    `/grounds/${groundId}/invites`,
  ]);
  emitChanged(ctx, { userIds: [userId] }, ["/grounds", "/hunts"]);
}

/** With the ground locked, so that of two admins who leave at once the second is the last. */
async function otherAdminOf(ctx: Context, groundId: string, userId: string): Promise<string> {
  const other = (await memberIdsOf(ctx, groundId, "admin")).find((id) => id !== userId);
  if (!other)
    throw new Refusal(
      409,
      "last_admin",
      "A ground needs an admin. Make someone else an admin first.",
    );
  return other;
}

export function changeRole(
  ctx: Context,
  callerId: string,
  groundId: string,
  userId: string,
  role: Role,
): Promise<void> {
  return holdingGround(ctx, callerId, groundId, "admin", async (ctx) => {
    const before = await roleIn(ctx, userId, groundId);
    if (!before) throw notFound("member");
    if (before === "admin" && role === "member") {
      await otherAdminOf(ctx, groundId, userId);
      if (callerId === userId) await revokeInvitesBy(ctx, groundId, userId);
      else await revokeAllInvites(ctx, groundId);
    }
    await ctx.db.update(memberships).set({ role }).where(membershipOf(groundId, userId));
    await announceMembers(ctx, groundId, userId);
  });
}

/** A hunt that loses its leader goes to a member in its party, or else to an admin. */
function heirOf(hunt: Hunt, adminId: string): string {
  const members = partyOf(hunt).filter(({ userId, guest }) => userId !== hunt.leaderId && !guest);
  // Only the leader can lift a cease-fire, so someone who is known to be there goes first.
  const coming = members.filter(({ rsvp }) => rsvp === "yes");
  const heirs = (coming.length > 0 ? coming : members).map(({ userId }) => userId);
  return heirs.includes(adminId) ? adminId : (heirs[0] ?? adminId);
}

async function leaveOpenHunts(
  ctx: Context,
  groundId: string,
  userId: string,
  adminId: string,
): Promise<void> {
  const open = and(eq(hunts.groundId, groundId), HUNT_IS_OPEN);
  for (const huntId of await huntIdsOf(ctx, userId, open)) {
    const hunt = await lockHunt(ctx, huntId);
    // It has ended meanwhile, and may go on in a new hunt with the same party.
    if (!isOpen(hunt.status)) return leaveOpenHunts(ctx, groundId, userId, adminId);
    if (hunt.leaderId === userId) await passLead(ctx, hunt, heirOf(hunt, adminId));
    await dropParticipant(ctx, hunt, userId);
    await announceHunt(ctx, huntId);
  }
}

/** A former member who has been back only as a guest keeps the date on which they first left. */
async function markDismissed(
  ctx: Context,
  groundId: string,
  userId: string,
  role: Ground["role"],
): Promise<void> {
  const huntIds = await huntIdsOf(ctx, userId, eq(hunts.groundId, groundId));
  await ctx.db
    .update(participants)
    .set({ dismissedAt: nowDate(ctx) })
    .where(
      and(
        eq(participants.userId, userId),
        inArray(participants.huntId, huntIds),
        role === "guest" ? isNull(participants.dismissedAt) : undefined,
      ),
    );
  for (const huntId of huntIds) await announceHunt(ctx, huntId);
}

/** Removes a member or a guest, or lets one leave. Their finished hunts stay theirs to read. */
export function dismissMember(
  ctx: Context,
  callerId: string,
  groundId: string,
  userId: string,
): Promise<void> {
  const isLeaving = callerId === userId;
  return holdingGround(ctx, callerId, groundId, isLeaving ? "map" : "admin", async (ctx) => {
    const role = await requireGround(ctx, userId, groundId, "map").catch((error: unknown) => {
      throw error instanceof Refusal ? notFound("member") : error;
    });
    const adminId = await otherAdminOf(ctx, groundId, userId);
    await ctx.db.delete(memberships).where(membershipOf(groundId, userId));
    await revokeInvitesBy(ctx, groundId, userId);
    if (!isLeaving) await revokeUsedInvites(ctx, eq(invites.groundId, groundId));
    if (!isLeaving && role === "admin") await revokeAllInvites(ctx, groundId);
    await announceMembers(ctx, groundId, userId);
    await leaveOpenHunts(ctx, groundId, userId, isLeaving ? adminId : callerId);
    await markDismissed(ctx, groundId, userId, role);
    cutSockets(ctx, userRoom(userId));
  });
}
