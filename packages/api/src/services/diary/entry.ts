import { isInParty } from "@hgm/shared/rules/hunt-state";
import { totalsOf } from "@hgm/shared/rules/totals";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { diaryEntries } from "../../db/schema/diary";
import { hunts } from "../../db/schema/hunts";
import { notFound } from "../../lib/refusal";
import { roleIn } from "../access/ground";
import { readGroundMap } from "../grounds/ground-map";
import { huntReports } from "../reports/read";
import { windsOfHunt } from "../weather/hunt-wind";
import { announceEntry, requireFinished, requireTracks } from "./finished-hunt";
import { findHeadings } from "./seasons";
import { trackSummaries } from "./tracks";

export async function diaryEntry(
  ctx: Context,
  userId: string,
  huntId: string,
  timeZone: string,
): Promise<DiaryEntry> {
  const hunt = await requireTracks(ctx, userId, huntId);
  const [heading] = await findHeadings(
    ctx,
    userId,
    { scope: "team", timeZone },
    eq(hunts.id, huntId),
  );
  const [entry] = await ctx.db.select().from(diaryEntries).where(eq(diaryEntries.huntId, huntId));
  if (!heading || !entry) throw notFound("hunt");

  const party = hunt.participants
    .filter(
      (participant) => isInParty(participant) || entry.attendeeIds.includes(participant.userId),
    )
    .map(({ userId, displayName, standId }) => ({
      userId,
      displayName,
      standId,
      attended: entry.attendeeIds.includes(userId),
    }));
  const manned = new Set(party.map(({ standId }) => standId));
  const ground = await readGroundMap(ctx, hunt.groundId);
  const role = await roleIn(ctx, userId, hunt.groundId);
  const events = await huntReports.get(ctx, huntId);
  return {
    ...heading,
    ground: {
      ...ground,
      role: role ?? "guest",
      // The map is today's, of which a past guest or a former member sees no more than the outline.
      areas: role ? ground.areas : [],
      pins: role ? ground.pins.filter(({ id }) => manned.has(id)) : [],
    },
    party,
    events,
    eventCount: events.length,
    totals: totalsOf(events),
    winds: await windsOfHunt(ctx, huntId),
    tracks: await trackSummaries(ctx, userId, hunt),
    notes: entry.notes,
  };
}

export async function saveNotes(
  ctx: Context,
  userId: string,
  huntId: string,
  notes: string,
): Promise<{ notes: string }> {
  const hunt = await requireFinished(ctx, userId, huntId, "leader");
  await ctx.db.update(diaryEntries).set({ notes }).where(eq(diaryEntries.huntId, huntId));
  await announceEntry(ctx, hunt, []);
  return { notes };
}
