import { alarmsClosedEvent } from "@hgm/shared/realtime/leading";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { alarms } from "../../db/schema/leading";
import { emit } from "../../realtime/audience";
import { requireAlarmCloser } from "../access/leading";
import { stopRaising, tellOfClosing } from "./alarm-notices";
import { inLatestHunt } from "./latest-hunt";
import { leadingStates, wholeParty, type AlarmRow } from "./state";

export function standingIn(huntId: string, also?: SQL): SQL | undefined {
  return and(eq(alarms.huntId, huntId), isNull(alarms.closedAt), also);
}

const CEASE_FIRES = eq(alarms.kind, "ceaseFire");

/** Checks no rights, and sends no notice. */
export async function closeWhere(ctx: Context, hunt: Hunt, which?: SQL): Promise<AlarmRow[]> {
  const closed = await ctx.db
    .update(alarms)
    .set({ closedAt: nowDate(ctx) })
    .where(standingIn(hunt.id, which))
    .returning();
  const closedIds = closed.map(({ id }) => id);
  if (closedIds.length === 0) return [];
  const everyone = hunt.participants.map(({ userId }) => userId);
  await stopRaising(ctx, everyone, closedIds);
  leadingStates.forget(ctx, hunt.id);
  emit(ctx, wholeParty(hunt), alarmsClosedEvent, { closedIds });
  return closed;
}

export function closeNamed(
  ctx: Context,
  userId: string,
  huntId: string,
  ids: string[],
): Promise<void> {
  return inLatestHunt(ctx, userId, huntId, async (ctx, hunt) => {
    const named = inArray(alarms.id, ids);
    for (const alarm of await ctx.db.select().from(alarms).where(standingIn(hunt.id, named)))
      requireAlarmCloser(hunt, userId, alarm);

    const closed = await closeWhere(ctx, hunt, named);
    for (const help of closed.filter(({ kind }) => kind === "help"))
      await tellOfClosing(ctx, hunt, userId, [help]);
    // A cease-fire that the leader had not seen still stands, and then nothing is lifted.
    const lifted = closed.filter(({ kind }) => kind === "ceaseFire");
    if (lifted.length > 0 && (await ctx.db.$count(alarms, standingIn(hunt.id, CEASE_FIRES))) === 0)
      await tellOfClosing(ctx, hunt, userId, lifted);
  });
}

/** A cease-fire ends with its hunt. A call for help does not. */
export async function closeCeaseFiresAtEnd(ctx: Context, hunt: Hunt): Promise<void> {
  if (hunt.status === "finished") await closeWhere(ctx, hunt, CEASE_FIRES);
}
