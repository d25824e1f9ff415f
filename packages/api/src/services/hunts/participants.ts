/** Who is on a hunt, at which stand, and who leads it. */
import { isInParty } from "@hgm/shared/rules/hunt-state";
import { MAX_PARTY, type Hunt, type Invitee } from "@hgm/shared/schemas/hunt";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { memberships, pins } from "../../db/schema/grounds";
import { hunts, invites, participants } from "../../db/schema/hunts";
import { badField, notFound, overLimit, Refusal } from "../../lib/refusal";
import { emitChanged } from "../../realtime/audience";
import { participantIn, requireOpen } from "../access/hunt";
import { revokeUsedInvites } from "../grounds/known-invites";
import { announceHunt } from "./announce";
import { editHunt } from "./edit";
import { retractHuntNews, tell } from "./hunt-notices";
import { lockHunt } from "./read";

export const LEADER_STAYS = new Refusal(
  409,
  "leader_must_stay",
  "The leader is part of the hunt. Hand over the lead first.",
);

export const participantAt = (huntId: string, userId: string): SQL | undefined =>
  and(eq(participants.huntId, huntId), eq(participants.userId, userId));

export async function chooseDogs(
  ctx: Context,
  hunt: Hunt,
  userId: string,
  dogIds: string[],
): Promise<void> {
  for (const feature of ctx.features) await feature.dogsChosen?.(ctx, hunt, userId, dogIds);
}

/** Those of the users who are members. None can be removed until the transaction ends. */
async function holdMembers(
  ctx: Context,
  groundId: string,
  userIds: string[],
): Promise<Set<string>> {
  const rows = await ctx.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groundId, groundId), inArray(memberships.userId, userIds)))
    .for("key share");
  return new Set(rows.map(({ userId }) => userId));
}

/** Invites those who are new, and gives each the stand that is named; one left out keeps theirs. */
export async function placeInvitees(ctx: Context, hunt: Hunt, invitees: Invitee[]): Promise<void> {
  const newcomers = invitees.map(({ userId }) => userId).filter((id) => !participantIn(hunt, id));
  const members = await holdMembers(ctx, hunt.groundId, newcomers);
  const stands = await ctx.db
    .select({ id: pins.id })
    .from(pins)
    .where(
      and(
        eq(pins.groundId, hunt.groundId),
        eq(pins.kind, "stand"),
        inArray(
          pins.id,
          invitees.flatMap(({ standId }) => standId ?? []),
        ),
      ),
    );
  const rows = new Map<string, typeof participants.$inferInsert>();
  for (const [index, { userId, standId }] of invitees.entries()) {
    const before = participantIn(hunt, userId);
    if (!before && !members.has(userId))
      throw badField(`participants.${index}.userId`, "Is not a member of the ground");
    if (rows.has(userId)) throw badField(`participants.${index}.userId`, "Is listed twice");
    if (standId && !stands.some(({ id }) => id === standId))
      throw badField(`participants.${index}.standId`, "Is not a stand on this ground");
    rows.set(userId, {
      huntId: hunt.id,
      userId,
      standId: standId === undefined ? before?.standId : standId,
    });
  }
  if (hunt.participants.length + newcomers.length > MAX_PARTY)
    throw overLimit(MAX_PARTY, "participants in a hunt");
  if (rows.size === 0) return;
  await ctx.db
    .insert(participants)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: [participants.huntId, participants.userId],
      set: { standId: sql`excluded.stand_id` },
    });
  await tell(ctx, newcomers, hunt, "hunt_invited");
  for (const { userId, standId: before } of hunt.participants) {
    const standId = rows.get(userId)?.standId;
    if (standId === undefined || standId === before) continue;
    for (const feature of ctx.features) await feature.standChanged?.(ctx, hunt, userId, standId);
  }
}

/** For someone who has accepted an invite to the hunt, which is their yes. */
export async function admitToHunt(ctx: Context, hunt: Hunt, userId: string): Promise<void> {
  if (hunt.participants.length >= MAX_PARTY) throw overLimit(MAX_PARTY, "participants in a hunt");
  await ctx.db.insert(participants).values({ huntId: hunt.id, userId, rsvp: "yes" });
  await announceHunt(ctx, hunt.id);
}

export async function dropParticipant(ctx: Context, hunt: Hunt, userId: string): Promise<void> {
  await chooseDogs(ctx, hunt, userId, []);
  await ctx.db.delete(participants).where(participantAt(hunt.id, userId));
  await retractHuntNews(ctx, [userId], hunt.id);
  await revokeUsedInvites(ctx, eq(invites.huntId, hunt.id));
  emitChanged(ctx, { userIds: [userId] }, ["/hunts", `/grounds/${hunt.groundId}?`]);
}

export function placeInHunt(
  ctx: Context,
  callerId: string,
  huntId: string,
  invitee: Invitee,
): Promise<Hunt> {
  return editHunt(ctx, callerId, huntId, "leader", (ctx, hunt) =>
    placeInvitees(ctx, requireOpen(hunt), [invitee]),
  );
}

export function takeOffHunt(
  ctx: Context,
  callerId: string,
  huntId: string,
  userId: string,
): Promise<Hunt> {
  return editHunt(ctx, callerId, huntId, "organiser", (ctx, hunt) => {
    if (!participantIn(requireOpen(hunt), userId)) throw notFound("participant");
    if (hunt.leaderId === userId) throw LEADER_STAYS;
    return dropParticipant(ctx, hunt, userId);
  });
}

/** Puts the heir in the party, if they are not there. Checks no rights. */
export async function passLead(ctx: Context, hunt: Hunt, heirId: string): Promise<void> {
  await ctx.db
    .insert(participants)
    .values({ huntId: hunt.id, userId: heirId, rsvp: "yes" })
    .onConflictDoUpdate({
      target: [participants.huntId, participants.userId],
      set: { rsvp: "yes" },
    });
  const withHeir = await lockHunt(ctx, hunt.id);
  await ctx.db.update(hunts).set({ leaderId: heirId }).where(eq(hunts.id, hunt.id));
  for (const feature of ctx.features) await feature.leadHandedOver?.(ctx, withHeir, heirId);
}

/** An admin may do it too, for when the leader's phone is dead. */
export function giveLead(
  ctx: Context,
  callerId: string,
  huntId: string,
  userId: string,
): Promise<Hunt> {
  return editHunt(ctx, callerId, huntId, "organiser", async (ctx, hunt) => {
    const heir = participantIn(requireOpen(hunt), userId);
    if (!isInParty(heir) || heir?.guest)
      throw badField("userId", "The leader must be in the party, and a member of the ground");
    await passLead(ctx, hunt, userId);
  });
}
