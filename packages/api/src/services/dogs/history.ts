import {
  judgeReadings,
  MEMORY_MS,
  type DogMemory,
  type JudgedReading,
} from "@hgm/shared/dogs/state";
import { buildTrack, TRACK_GAP_MS } from "@hgm/shared/dogs/track";
import type { GpxPoint } from "@hgm/shared/gpx/write";
import type { Page } from "@hgm/shared/schemas/common";
import {
  MAX_TRACK_HOURS,
  type DogTrack,
  type ReadingsQuery,
  type TrackerReading,
  type TrackQuery,
} from "@hgm/shared/schemas/dogs";
import { HOUR_MS } from "@hgm/shared/time";
import { and, eq, gt, gte, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { trackerReadings } from "../../db/schema/dogs";
import { inWorker } from "../../lib/in-worker";
import { badField } from "../../lib/refusal";
import type writeDogGpx from "../../workers/dog-gpx.worker";
import { requireOwnDog } from "../access/dog";
import { MAX_RECENT } from "../trackers/dog-log";
import { loadReadings } from "../trackers/reading-store";

/** In epoch milliseconds, without `to` itself. */
export interface Span {
  from: number;
  to: number;
}

/** A day is read in pieces, between which live positions get their turn. */
const PIECE = 2000;
const { ts } = trackerReadings;

/** What was known of the dog just before a time, so that a page's first state is right too. */
async function memoryBefore(ctx: Context, dogId: string, at: number): Promise<DogMemory | null> {
  const leadIn = and(gte(ts, new Date(at - MEMORY_MS)), lt(ts, new Date(at)));
  return judgeReadings(await loadReadings(ctx, dogId, leadIn, { last: MAX_RECENT })).memory;
}

export async function listReadings(
  ctx: Context,
  userId: string,
  dogId: string,
  { from, to, cursor, limit }: ReadingsQuery,
): Promise<Page<TrackerReading>> {
  await requireOwnDog(ctx, userId, dogId);
  if (cursor && !/^\d{1,14}$/.test(cursor))
    throw badField("cursor", "Must be the nextCursor of the page before");
  const span = and(
    from ? gte(ts, new Date(from)) : undefined,
    to ? lt(ts, new Date(to)) : undefined,
  );
  const after = cursor ? gt(ts, new Date(Number(cursor))) : undefined;
  const found = await loadReadings(ctx, dogId, and(span, after), { first: limit + 1 });
  const page = found.slice(0, limit);
  const { judged } = judgeReadings(page, page[0] && (await memoryBefore(ctx, dogId, page[0].at)));
  return {
    items: judged.map(({ reading, fix, state }, index) => ({
      trackerSerial: page[index]?.serial ?? "",
      ts: new Date(reading.at).toISOString(),
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix ? (reading.spot?.accuracyM ?? null) : null,
      batteryPct: reading.batteryPct,
      barks: reading.barks,
      state,
    })),
    total: await ctx.db.$count(trackerReadings, and(eq(trackerReadings.dogId, dogId), span)),
    nextCursor: found.length > limit ? String(page.at(-1)?.at) : undefined,
  };
}

function checkedSpan(span: TrackQuery): Span {
  const [from, to] = [Date.parse(span.from), Date.parse(span.to)];
  if (to <= from || to - from > MAX_TRACK_HOURS * HOUR_MS) {
    throw badField("to", `Must be after from, and within ${MAX_TRACK_HOURS} hours of it`);
  }
  return { from, to };
}

export async function forEachJudged(
  ctx: Context,
  dogId: string,
  { from, to }: Span,
  visit: (reading: JudgedReading) => void,
): Promise<void> {
  let memory = await memoryBefore(ctx, dogId, from);
  for (let next = from, count = PIECE; count === PIECE; next = (memory?.at ?? to) + 1) {
    const piece = and(gte(ts, new Date(next)), lt(ts, new Date(to)));
    const result = judgeReadings(await loadReadings(ctx, dogId, piece, { first: PIECE }), memory);
    result.judged.forEach(visit);
    memory = result.memory;
    count = result.judged.length;
  }
}

export async function readTrack(
  ctx: Context,
  userId: string,
  dogId: string,
  span: TrackQuery,
): Promise<DogTrack> {
  await requireOwnDog(ctx, userId, dogId);
  const track = buildTrack();
  await forEachJudged(ctx, dogId, checkedSpan(span), track.add);
  return track.finish();
}

/** Every good fix, unthinned, with a new segment after each gap. */
export async function exportTrack(
  ctx: Context,
  userId: string,
  dogId: string,
  span: TrackQuery,
): Promise<{ gpx: string; fileName: string }> {
  const { name } = await requireOwnDog(ctx, userId, dogId);
  const segments: GpxPoint[][] = [];
  let lastAt = -Infinity;
  await forEachJudged(ctx, dogId, checkedSpan(span), ({ fix }) => {
    if (!fix) return;
    if (fix.at - lastAt > TRACK_GAP_MS) segments.push([]);
    segments.at(-1)?.push({ lat: fix.lat, lon: fix.lon, time: new Date(fix.at).toISOString() });
    lastAt = fix.at;
  });
  const gpx = await inWorker<typeof writeDogGpx>(ctx, "dog-gpx", { name, segments });
  return { gpx, fileName: `${name}.gpx` };
}

/** For "export my data": every reading, as it was sent. */
export async function* readingBatches(ctx: Context, dogId: string): AsyncGenerator<object[]> {
  for (let next = 0; ;) {
    const piece = await loadReadings(ctx, dogId, gte(ts, new Date(next)), { first: PIECE });
    const last = piece.at(-1);
    if (!last) return;
    yield piece.map(({ at, spot, batteryPct, barks }) => ({
      ts: new Date(at),
      ...spot,
      batteryPct,
      barks,
    }));
    next = last.at + 1;
  }
}
