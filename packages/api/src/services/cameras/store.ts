import { randomUUID } from "node:crypto";
import { captureTimeOf, doubtOf, isRecent } from "@hgm/shared/rules/cameras/capture-time";
import { DAY_MS } from "@hgm/shared/time";
import { and, between, desc, eq, gt, sql, sum } from "drizzle-orm";
import { type Context, inTransaction } from "../../context";
import {
  cameraCorrections,
  cameraLeftovers,
  cameraMedia,
  type CameraRow,
  cameras,
} from "../../db/schema/cameras";
import { askForCopies } from "../../jobs/camera-copies";
import { filesOf } from "./files";
import type { MediaFacts } from "./formats/facts";
import { writeMp4WithoutPosition } from "./formats/mp4";
import { writeFullSizeCopy } from "./formats/picture";
import { tellOfNewPictures } from "./notices";
import { DeliveryRefusal } from "./refusals";
import { lockCamera, regroup } from "./regroup";
import { allowanceBytes } from "./settings";
import { noteReport } from "./status";

/** A checked picture or video in a scratch file. */
export interface Arrival {
  path: string;
  facts: MediaFacts;
  bytes: number;
  sha256: string;
  extension: string;
  fileName: string | null;
  mailSubject?: string;
  mailDate?: number;
  fromCard: boolean;
}

export async function findRepeat(
  ctx: Context,
  cameraId: string,
  sha256: string,
): Promise<string | undefined> {
  const [found] = await ctx.db
    .select({ id: cameraMedia.id })
    .from(cameraMedia)
    .where(and(eq(cameraMedia.cameraId, cameraId), eq(cameraMedia.sha256, sha256)));
  return found?.id;
}

export async function requireRoom(ctx: Context, groundId: string, bytes: number): Promise<void> {
  const [used] = await ctx.db
    .select({ bytes: sum(cameras.storedBytes) })
    .from(cameras)
    .where(eq(cameras.groundId, groundId));
  if (Number(used?.bytes) + bytes > allowanceBytes(ctx))
    throw new DeliveryRefusal("allowance_full");
}

/** Whether today's card upload holds a reset picture from the month before this one. */
async function followsReset(ctx: Context, cameraId: string, takenAt: number): Promise<boolean> {
  const [found] = await ctx.db
    .select({ id: cameraMedia.id })
    .from(cameraMedia)
    .where(
      and(
        eq(cameraMedia.cameraId, cameraId),
        between(cameraMedia.takenAt, new Date(takenAt - 30 * DAY_MS), new Date(takenAt)),
        eq(cameraMedia.doubt, "behind"),
        gt(cameraMedia.receivedAt, new Date(ctx.clock.now() - DAY_MS)),
      ),
    )
    .limit(1);
  return found !== undefined;
}

/** Until someone walks out and sets the clock, the latest correction mends new pictures too. */
async function applyStandingCorrection(ctx: Context, cameraId: string, takenAt: number) {
  const [latest] = await ctx.db
    .select()
    .from(cameraCorrections)
    .where(eq(cameraCorrections.cameraId, cameraId))
    .orderBy(desc(cameraCorrections.createdAt))
    .limit(1);
  const corrected = takenAt + (latest?.shiftS ?? 0) * 1000;
  if (!latest || !isRecent(corrected, ctx.clock.now())) return undefined;
  await ctx.db
    .update(cameraCorrections)
    .set({ count: sql`${cameraCorrections.count} + 1` })
    .where(eq(cameraCorrections.id, latest.id));
  return { takenAt: new Date(corrected), correctionIds: [latest.id] };
}

async function timesOf(ctx: Context, camera: CameraRow, arrival: Arrival) {
  const { facts, fileName, mailSubject, mailDate, fromCard } = arrival;
  const receivedAt = ctx.clock.now();
  const time = captureTimeOf(
    { embedded: facts.embedded, fileName: fileName ?? "", mailSubject, mailDate, receivedAt },
    camera,
  );
  const judge = (reset: boolean) => doubtOf(time, { receivedAt, fromCard, followsReset: reset });
  const dependsOnCard = judge(true) !== judge(false);
  const doubt = judge(dependsOnCard && (await followsReset(ctx, camera.id, time.takenAt)));
  return {
    cameraTime: time.cameraTime,
    timeSource: time.source,
    takenAt: new Date(time.takenAt),
    receivedAt: new Date(receivedAt),
    doubt,
    ...(doubt && !fromCard && (await applyStandingCorrection(ctx, camera.id, time.takenAt))),
  };
}

async function putFiles(ctx: Context, id: string, { path, extension, facts }: Arrival) {
  const files = filesOf({ id, extension });
  if (facts.mayHoldPosition) {
    await ctx.files.withScratchFile(async (clean) => {
      await (facts.kind === "image" ? writeFullSizeCopy : writeMp4WithoutPosition)(path, clean);
      await ctx.files.putScratchFile(files.clean, clean);
    });
  }
  await ctx.files.putScratchFile(files.original, path);
}

/** The file first and then its row, so that a listed picture is never missing. */
export async function storeMedia(
  ctx: Context,
  cameraId: string,
  arrival: Arrival,
): Promise<{ outcome: "stored" | "repeat"; mediaId: string }> {
  const id = randomUUID();
  const { facts, bytes, sha256, extension, fileName, fromCard } = arrival;
  const removeAt = new Date(ctx.clock.now() + DAY_MS);
  await ctx.db.insert(cameraLeftovers).values({ mediaId: id, extension, removeAt });
  await putFiles(ctx, id, arrival);

  return inTransaction(ctx, async (ctx) => {
    const camera = await lockCamera(ctx, cameraId);
    const earlier = await findRepeat(ctx, cameraId, sha256);
    if (earlier) return { outcome: "repeat", mediaId: earlier };

    const { kind, contentType, width, height, durationS, timeLapse, playable, report = {} } = facts;
    const times = await timesOf(ctx, camera, arrival);
    const burstId = randomUUID();
    await ctx.db.insert(cameraMedia).values({
      ...{ id, cameraId, burstId, bytes, sha256, extension, fileName, fromCard, ...times },
      ...{ kind, contentType, width, height, durationS, timeLapse, playable },
      holdsPosition: facts.mayHoldPosition,
      temperatureC: report.temperatureC,
    });
    await ctx.db.delete(cameraLeftovers).where(eq(cameraLeftovers.mediaId, id));
    await regroup(ctx, camera, [burstId], [times.takenAt]);

    if (!fromCard) await noteReport(ctx, cameraId, report, times.receivedAt);
    else if (!times.doubt) await noteReport(ctx, cameraId, report, times.takenAt);
    if (!fromCard && !timeLapse) await tellOfNewPictures(ctx, camera);
    askForCopies(ctx, kind);
    return { outcome: "stored", mediaId: id };
  });
}
