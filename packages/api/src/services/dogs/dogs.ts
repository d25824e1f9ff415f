import { nextDogColour } from "@hgm/shared/dogs/colours";
import {
  MAX_DOGS_PER_HANDLER,
  type Dog,
  type DogChange,
  type NewDog,
} from "@hgm/shared/schemas/dogs";
import { and, eq, inArray, sql } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { dogs, dogStatuses, huntDogs, trackerReadings, trackers } from "../../db/schema/dogs";
import { hunts } from "../../db/schema/hunts";
import { readTogether } from "../../lib/read-together";
import { notFound, overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { emitChanged } from "../../realtime/audience";
import { requireOwnDog } from "../access/dog";
import { attachPhoto } from "../media/attach";
import { ingestUrlOf } from "../trackers/ingest-keys";
import { releaseTracker } from "../trackers/registry";
import { dogFacts } from "./facts";
import { announceDogs } from "./party";

/** Longer than the slow report interval, so that a collar is sure to hear of it. */
const FOLLOW_MS = 120_000;

const rowsOfHandler = readTogether(
  ({ db }, userIds) => {
    const liveHunt = db
      .select({ id: huntDogs.huntId })
      .from(huntDogs)
      .innerJoin(hunts, eq(hunts.id, huntDogs.huntId))
      .where(and(eq(huntDogs.dogId, dogs.id), eq(hunts.status, "live")))
      .limit(1);
    return db
      .select({
        dog: dogs,
        status: dogStatuses.status,
        serial: trackers.serial,
        kind: trackers.kind,
        huntId: sql<string | null>`(${liveHunt})`,
      })
      .from(dogs)
      .innerJoin(dogStatuses, eq(dogStatuses.dogId, dogs.id))
      .leftJoin(trackers, eq(trackers.dogId, dogs.id))
      .where(inArray(dogs.ownerId, userIds))
      .orderBy(dogs.name, dogs.id);
  },
  ({ dog }) => dog.ownerId,
);

/** A handler's dogs, by name. */
export async function readDogs(ctx: Context, userId: string): Promise<Dog[]> {
  const rows = await rowsOfHandler(ctx, userId);
  const needsUrl = rows.some(({ kind }) => kind === "thirdParty");
  const ingestUrl = needsUrl ? await ingestUrlOf(ctx, userId) : undefined;
  return rows.map(
    ({ dog: { id, ownerId, name, colour, photoKey }, status, serial, kind, huntId }) => ({
      ...{ id, ownerId, name, colour, photoKey, status, huntId },
      trackerSerial: serial,
      trackerType: kind && (kind === "thirdParty" ? kind : "own"),
      phoneCollar: kind === "phone",
      ingestUrl: kind === "thirdParty" ? ingestUrl : undefined,
    }),
  );
}

export async function readDog(ctx: Context, userId: string, dogId: string): Promise<Dog> {
  const dog = (await readDogs(ctx, userId)).find(({ id }) => id === dogId);
  if (!dog) throw notFound("dog");
  return dog;
}

/** Tells the handler's other devices of a change, and reads the dog as it now is. */
export function changedDog(ctx: Context, userId: string, dogId: string): Promise<Dog> {
  emitChanged(ctx, { userIds: [userId] }, ["/dogs?", `/dogs/${dogId}?`]);
  return readDog(ctx, userId, dogId);
}

export function addDog(
  ctx: Context,
  userId: string,
  { requestKey, ...input }: NewDog,
): Promise<Dog> {
  const id = idFor(requestKey, userId);
  return inTransaction(ctx, async (ctx) => {
    // One handler's additions take turns.
    await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    const own = await ctx.db
      .select({ id: dogs.id, colour: dogs.colour })
      .from(dogs)
      .where(eq(dogs.ownerId, userId));
    if (own.some((dog) => dog.id === id)) return changeDog(ctx, userId, id, input);
    if (own.length >= MAX_DOGS_PER_HANDLER) throw overLimit(MAX_DOGS_PER_HANDLER, "dogs");
    await attachPhoto(ctx, userId, input.photoKey);
    const colour = input.colour ?? nextDogColour(own.map((dog) => dog.colour));
    await ctx.db
      .insert(dogs)
      .values({ ...input, id, colour, ownerId: userId, createdAt: nowDate(ctx) });
    await ctx.db.insert(dogStatuses).values({ dogId: id });
    return changedDog(ctx, userId, id);
  });
}

export function changeDog(
  ctx: Context,
  userId: string,
  dogId: string,
  change: DogChange,
): Promise<Dog> {
  return inTransaction(ctx, async (ctx) => {
    const dog = await requireOwnDog(ctx, userId, dogId);
    if (change.photoKey !== dog.photoKey) await attachPhoto(ctx, userId, change.photoKey);
    await ctx.db
      .update(dogs)
      .set({ name: dog.name, ...change })
      .where(eq(dogs.id, dogId));
    dogFacts.forget(ctx, dogId);
    for (const { huntId } of dog.outings) await announceDogs(ctx, huntId);
    return changedDog(ctx, userId, dogId);
  });
}

export function removeDog(ctx: Context, userId: string, dogId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { outings } = await requireOwnDog(ctx, userId, dogId);
    await releaseTracker(ctx, dogId);
    await ctx.db.delete(dogs).where(eq(dogs.id, dogId));
    await ctx.db.delete(trackerReadings).where(eq(trackerReadings.dogId, dogId));
    dogFacts.forget(ctx, dogId);
    for (const { huntId } of outings) await announceDogs(ctx, huntId);
    emitChanged(ctx, { userIds: [userId] }, ["/dogs?"]);
  });
}

export async function removeDogsOf(ctx: Context, userId: string): Promise<void> {
  for (const { id } of await readDogs(ctx, userId)) await removeDog(ctx, userId, id);
}

export async function follow(
  ctx: Context,
  userId: string,
  dogId: string,
): Promise<{ until: string }> {
  await requireOwnDog(ctx, userId, dogId);
  const followedUntil = new Date(ctx.clock.now() + FOLLOW_MS);
  await ctx.db.update(dogs).set({ followedUntil }).where(eq(dogs.id, dogId));
  dogFacts.forget(ctx, dogId);
  return { until: followedUntil.toISOString() };
}
