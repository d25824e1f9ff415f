import type { Film, TrackSummary } from "@hgm/shared/schemas/diary";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { huntTracks } from "../../db/schema/diary";
import { inWorker } from "../../lib/in-worker";
import { jsonArray, jsonLater, jsonObject, type JsonPieces } from "../../lib/json-pieces";
import { notFound } from "../../lib/refusal";
import type trackGpx from "../../workers/track-gpx.worker";
import type trackJson from "../../workers/track-json.worker";
import { tracksVisibleTo } from "../access/records";
import { announceEntry, requireTracks } from "./finished-hunt";
import { trackOf } from "./pack";

const SUBJECT = {
  subjectType: huntTracks.subjectType,
  subjectId: huntTracks.subjectId,
  dogColour: huntTracks.dogColour,
  name: sql<string>`coalesce(${huntTracks.dogName}, ${users.displayName})`,
};
const OWNER = eq(users.id, huntTracks.ownerId);
const ownedBy = (userId: string) =>
  and(eq(huntTracks.ownerId, userId), eq(huntTracks.erased, false));

export function trackSummaries(ctx: Context, userId: string, hunt: Hunt): Promise<TrackSummary[]> {
  return ctx.db
    .select({
      ...SUBJECT,
      distanceM: huntTracks.distanceM,
      own: sql<boolean>`${eq(huntTracks.ownerId, userId)}`,
    })
    .from(huntTracks)
    .innerJoin(users, OWNER)
    .where(tracksVisibleTo(userId, hunt))
    .orderBy(huntTracks.subjectId);
}

export async function filmOf(ctx: Context, userId: string, huntId: string): Promise<Film> {
  const hunt = await requireTracks(ctx, userId, huntId);
  const tracks = await ctx.db
    .select({ ...SUBJECT, path: huntTracks.filmPath })
    .from(huntTracks)
    .innerJoin(users, OWNER)
    .where(tracksVisibleTo(userId, hunt))
    .orderBy(huntTracks.subjectId);
  return { tracks };
}

export async function ownTrackAsGpx(
  ctx: Context,
  userId: string,
  huntId: string,
  subjectId: string,
): Promise<{ name: string; gpx: string }> {
  const hunt = await requireTracks(ctx, userId, huntId);
  const [track] = await ctx.db
    .select({ ...SUBJECT, archive: huntTracks.archive })
    .from(huntTracks)
    .innerJoin(users, OWNER)
    .where(and(trackOf(huntId, subjectId), ownedBy(userId)));
  if (!track) throw notFound("track of yours");
  const name = `${hunt.title} - ${track.name}`;
  return {
    name,
    gpx: await inWorker<typeof trackGpx>(ctx, "track-gpx", { name, archive: track.archive }),
  };
}

export async function eraseOwnTrack(
  ctx: Context,
  userId: string,
  huntId: string,
  subjectId: string,
): Promise<void> {
  const hunt = await requireTracks(ctx, userId, huntId);
  const erased = await ctx.db
    .update(huntTracks)
    .set({
      erased: true,
      archive: Buffer.alloc(0),
      filmPath: "",
      fixCount: 0,
      distanceM: 0,
      revision: sql`${huntTracks.revision} + 1`,
    })
    .where(and(trackOf(huntId, subjectId), eq(huntTracks.ownerId, userId)))
    .returning({ subjectId: huntTracks.subjectId });
  if (erased.length === 0) throw notFound("track of yours");
  await announceEntry(ctx, hunt, [`/hunts/${huntId}/film`]);
}

/** For "export my data": each track with every fix. Only one track is unpacked at a time. */
export async function tracksOwnedBy(ctx: Context, userId: string): Promise<JsonPieces> {
  const { huntId, fixCount, distanceM, archive } = huntTracks;
  const tracks = await ctx.db
    .select({ huntId, ...SUBJECT, fixCount, distanceM })
    .from(huntTracks)
    .innerJoin(users, OWNER)
    .where(ownedBy(userId));
  return jsonArray(
    tracks.map((track) => {
      const fixes = jsonLater(async () => {
        const [stored] = await ctx.db
          .select({ archive })
          .from(huntTracks)
          .where(and(trackOf(track.huntId, track.subjectId), ownedBy(userId)));
        // It may have been erased during the download.
        return stored ? inWorker<typeof trackJson>(ctx, "track-json", stored.archive) : "[]";
      });
      return jsonObject(Object.entries({ ...track, fixes }));
    }),
  );
}
