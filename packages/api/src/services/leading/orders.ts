/** What the leader decides during a hunt must reach those whom it concerns, in a pocket too. */
import { autoEndAt, partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { pins } from "../../db/schema/grounds";
import { notify, retractOutdated, type NoticeDraft } from "../notices/notices";
import { entryOf, recordRoll } from "./roll-call";

export function tellDuring(
  ctx: Context,
  hunt: Hunt,
  userIds: string[],
  { params, ...draft }: Pick<NoticeDraft, "kind" | "body" | "urgency"> & Partial<NoticeDraft>,
): Promise<unknown> {
  return notify(ctx, userIds, {
    ...draft,
    title: hunt.title,
    params: { huntId: hunt.id, title: hunt.title, ...params },
    staleAt: new Date(autoEndAt(hunt.startedAt!)),
  });
}

export async function tellOfNewStand(
  ctx: Context,
  hunt: Hunt,
  userId: string,
  standId: string | null,
): Promise<void> {
  if (hunt.status !== "live") return;
  // Also one who was done: they will load again, and must check out anew.
  if (standId || (await entryOf(ctx, hunt.id, userId))?.status === "atStand")
    await recordRoll(ctx, hunt, userId, { status: "onTheWay", standId });
  await retractOutdated(ctx, [userId], hunt.id, ["stand_changed"]);
  if (!partyIdsOf(hunt, hunt.leaderId).includes(userId)) return;
  const [stand] = standId ? await ctx.db.select().from(pins).where(eq(pins.id, standId)) : [];
  await tellDuring(ctx, hunt, [userId], {
    kind: "stand_changed",
    body: stand ? `Your stand is now ${stand.name}.` : "You no longer have a stand.",
    params: stand && { stand: stand.name },
    urgency: "alert",
  });
}

export async function tellOfNewLeader(ctx: Context, hunt: Hunt, heirId: string): Promise<void> {
  const name = hunt.participants.find(({ userId }) => userId === heirId)?.displayName;
  if (hunt.status !== "live" || hunt.leaderId === heirId || !name) return;
  await retractOutdated(ctx, partyIdsOf(hunt), hunt.id, ["lead_taken", "lead_changed"]);
  await tellDuring(ctx, hunt, [heirId], {
    kind: "lead_taken",
    body: "You now lead the hunt.",
    urgency: "alert",
  });
  await tellDuring(ctx, hunt, partyIdsOf(hunt, heirId), {
    kind: "lead_changed",
    body: `${name} now leads the hunt.`,
    params: { name, namedId: heirId },
    urgency: "quiet",
  });
}
