import { and, eq, type SQL } from "drizzle-orm";
import pLimit from "p-limit";
import { perServer, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { huntTracks } from "../../db/schema/diary";
import { dogs } from "../../db/schema/dogs";
import { logJobFailure, type Job } from "../../jobs/job-runner";
import { inWorker } from "../../lib/in-worker";
import type packTrack from "../../workers/pack-track.worker";
import { findHunt } from "../hunts/read";
import {
  clearSlices,
  readSlices,
  unpackedHuntIds,
  unpackedSubjects,
  type Subject,
} from "./loose-fixes";

/** The database reads one subject's rows while a worker packs another's. */
const SUBJECTS_AT_ONCE = 2;

export function trackOf(huntId: string, subjectId: string): SQL | undefined {
  return and(eq(huntTracks.huntId, huntId), eq(huntTracks.subjectId, subjectId));
}

/** Nothing for a hunter or dog that has been deleted meanwhile. */
async function ownerOf(
  { db }: Context,
  { id, type }: Subject,
): Promise<Pick<typeof huntTracks.$inferInsert, "ownerId" | "dogName" | "dogColour"> | undefined> {
  const [owner] =
    type === "dog"
      ? await db
          .select({ ownerId: dogs.ownerId, dogName: dogs.name, dogColour: dogs.colour })
          .from(dogs)
          .where(eq(dogs.id, id))
      : await db.select({ ownerId: users.id }).from(users).where(eq(users.id, id));
  return owner;
}

/**
 * The track is stored before its rows go, and merging is harmless to repeat. So this needs no
 * transaction, which would keep live hunts from the embedded database's one connection.
 */
async function packSubject(ctx: Context, huntId: string, subject: Subject): Promise<void> {
  const [before] = await ctx.db.select().from(huntTracks).where(trackOf(huntId, subject.id));
  const slices = await readSlices(ctx, huntId, subject.id);
  const owner = before ?? (await ownerOf(ctx, subject));
  if (owner && !before?.erased && slices.length > 0) {
    const packed = await inWorker<typeof packTrack>(ctx, "pack-track", {
      subjectType: subject.type,
      startedAt: Date.parse((await findHunt(ctx, huntId))?.startedAt ?? ""),
      archive: before?.archive,
      slices: slices.map(({ columns }) => columns),
    });
    const revision = before?.revision ?? 0;
    const track = { ...packed, archive: Buffer.from(packed.archive), revision: revision + 1 };
    const stored = await ctx.db
      .insert(huntTracks)
      .values({ ...owner, ...track, huntId, subjectId: subject.id, subjectType: subject.type })
      .onConflictDoUpdate({
        target: [huntTracks.huntId, huntTracks.subjectId],
        set: track,
        setWhere: eq(huntTracks.revision, revision),
      })
      .returning({ revision: huntTracks.revision });
    if (stored.length === 0) return;
  }
  await clearSlices(ctx, huntId, subject.id, slices);
}

async function packSubjects(ctx: Context, huntId: string): Promise<void> {
  for (;;) {
    const subjects = await unpackedSubjects(ctx, huntId);
    if (subjects.length === 0) return;
    await pLimit(SUBJECTS_AT_ONCE).map(subjects, (subject) => packSubject(ctx, huntId, subject));
  }
}

const packingOf = perServer(() => new Map<string, Promise<void>>());

/** Resolves once all of a finished hunt's fixes are in its tracks. Callers share one run. */
export function packHunt(ctx: Context, huntId: string): Promise<void> {
  const packing = packingOf(ctx);
  const run =
    packing.get(huntId) ?? packSubjects(ctx.server, huntId).finally(() => packing.delete(huntId));
  packing.set(huntId, run);
  return run;
}

/** Woken as a hunt ends. Its later runs pick up fixes that were still on their way. */
export const packTracksJob: Job = {
  name: "pack-tracks",
  cron: "*/10 * * * *",
  async run(ctx) {
    for (const huntId of await unpackedHuntIds(ctx)) {
      await packHunt(ctx, huntId).catch((err: unknown) =>
        logJobFailure(ctx, { err, job: packTracksJob.name, huntId }),
      );
    }
  },
};
