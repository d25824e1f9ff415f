/** A dog that was out of coverage when its hunt ended still belongs in that hunt's tracks and film. */
import type { Reading } from "@hgm/shared/dogs/reading";
import type { JudgedReading } from "@hgm/shared/dogs/state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { DAY_MS } from "@hgm/shared/time";
import { and, eq, gt, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { huntDogs } from "../../db/schema/dogs";
import { hunts } from "../../db/schema/hunts";
import { readTogether } from "../../lib/read-together";
import { sharedCache } from "../../lib/shared-cache";
import { addToTracks } from "../diary/finished-hunt";
import { findHunt } from "../hunts/read";
import { fixesOfDog } from "./fixes";
import { forEachJudged, type Span } from "./history";
import { dogsOfHunt } from "./party";

/** A collar with a flat battery may lie in a drawer until the next weekend, or a few more. */
const TAKEN_FOR_MS = 30 * DAY_MS;

const endedRows = readTogether(
  (ctx, dogIds) =>
    ctx.db
      .select({ outing: huntDogs, startedAt: hunts.startedAt, endedAt: hunts.endedAt })
      .from(huntDogs)
      .innerJoin(hunts, eq(hunts.id, huntDogs.huntId))
      .where(
        and(
          inArray(huntDogs.dogId, dogIds),
          gt(hunts.endedAt, new Date(ctx.clock.now() - TAKEN_FOR_MS)),
        ),
      ),
  ({ outing }) => outing.dogId,
);

/** When a dog was with each party. Every report asks. */
const endedOutings = sharedCache("ended outings", async (ctx, dogId) =>
  (await endedRows(ctx, dogId)).map(({ outing, startedAt, endedAt }) => ({
    huntId: outing.huntId,
    from: Math.max(outing.broughtAt.getTime(), startedAt!.getTime()),
    to: endedAt!.getTime() + 1,
  })),
);

export async function noteEndedOutings(ctx: Context, hunt: Hunt): Promise<void> {
  if (hunt.status !== "finished") return;
  for (const { id } of await dogsOfHunt.get(ctx, hunt.id)) endedOutings.forget(ctx, id);
}

/** Read back from the store, so that each state and spike is judged with what came before it. */
async function addSpan(ctx: Context, huntId: string, dogId: string, span: Span): Promise<void> {
  const hunt = await findHunt(ctx, huntId);
  if (!hunt) return;
  const judged: JudgedReading[] = [];
  await forEachJudged(ctx, dogId, span, (reading) => judged.push(reading));
  await addToTracks(ctx, hunt, fixesOfDog(dogId, judged));
}

/** Call once the readings, which are in time order, are stored. */
export async function fileLateReadings(
  ctx: Context,
  dogId: string,
  readings: Reading[],
): Promise<void> {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return;
  for (const outing of await endedOutings.get(ctx, dogId)) {
    const span = { from: Math.max(outing.from, first.at), to: Math.min(outing.to, last.at + 1) };
    if (span.from < span.to) await addSpan(ctx, outing.huntId, dogId, span);
  }
}
