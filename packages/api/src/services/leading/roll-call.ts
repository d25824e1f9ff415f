import { rollEvent } from "@hgm/shared/realtime/leading";
import { isInParty } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { RollEntry, RollInput } from "@hgm/shared/schemas/leading";
import { and, eq, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { rollEntries } from "../../db/schema/leading";
import { notFound } from "../../lib/refusal";
import { emit } from "../../realtime/audience";
import { participantIn, requireLive } from "../access/hunt";
import { requireRollCaller } from "../access/leading";
import { inLatestHunt } from "./latest-hunt";
import { notAfterNow } from "./raise";
import { leadingStates, toRollEntry, wholeParty } from "./state";

export async function entryOf(
  ctx: Context,
  huntId: string,
  userId: string,
): Promise<RollEntry | undefined> {
  const [row] = await ctx.db
    .select()
    .from(rollEntries)
    .where(and(eq(rollEntries.huntId, huntId), eq(rollEntries.userId, userId)));
  return row && toRollEntry(row);
}

/** Stores a hunter's word unless a later one is there, and returns the one that stands. */
export async function recordRoll(
  ctx: Context,
  hunt: Hunt,
  userId: string,
  { status, standId = null, ts }: RollInput,
): Promise<RollEntry> {
  const said = { status, standId, ts: new Date(notAfterNow(ctx, ts)) };
  const [row] = await ctx.db
    .insert(rollEntries)
    .values({ huntId: hunt.id, userId, ...said })
    .onConflictDoUpdate({
      target: [rollEntries.huntId, rollEntries.userId],
      set: said,
      setWhere: lte(rollEntries.ts, said.ts),
    })
    .returning();
  if (!row) return (await entryOf(ctx, hunt.id, userId))!;
  leadingStates.forget(ctx, hunt.id);
  emit(ctx, wholeParty(hunt), rollEvent, toRollEntry(row));
  return toRollEntry(row);
}

export function answerRoll(
  ctx: Context,
  callerId: string,
  huntId: string,
  userId: string,
  input: RollInput,
): Promise<RollEntry> {
  return inLatestHunt(ctx, callerId, huntId, (ctx, hunt) => {
    requireRollCaller(requireLive(hunt), callerId, userId);
    const hunter = participantIn(hunt, userId);
    if (!hunter || !isInParty(hunter)) throw notFound("participant");
    const standId = input.standId === undefined ? hunter.standId : input.standId;
    return recordRoll(ctx, hunt, userId, { ...input, standId });
  });
}
