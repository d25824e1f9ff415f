import { huntDogsEvent } from "@hgm/shared/realtime/dogs";
import type { HuntDog } from "@hgm/shared/schemas/dogs";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq, inArray } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { dogs, dogStatuses, huntDogs } from "../../db/schema/dogs";
import { notFound } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { emit, emitChanged } from "../../realtime/audience";
import { requireHunt } from "../access/hunt";
import { announceHunt } from "../hunts/announce";
import { dogFacts } from "./facts";

const { id, ownerId, name, colour, photoKey } = dogs;

/** A hunt's dogs without their status, which changes too often to keep. */
export const dogsOfHunt = sharedCache("hunt dogs", async (ctx, huntId): Promise<HuntDog[]> => {
  const rows = await ctx.db
    .select({ id, ownerId, name, colour, photoKey })
    .from(huntDogs)
    .innerJoin(dogs, eq(dogs.id, huntDogs.dogId))
    .where(eq(huntDogs.huntId, huntId))
    .orderBy(name, id);
  return rows.map((row) => ({ ...row, status: null }));
});

/** Call after a change to which dogs a hunt has, or to how they look. */
export async function announceDogs(ctx: Context, huntId: string): Promise<void> {
  dogsOfHunt.forget(ctx, huntId);
  emit(ctx, { huntId }, huntDogsEvent, { huntId, dogs: await dogsOfHunt.get(ctx, huntId) });
  emitChanged(ctx, { huntId }, [`/hunts/${huntId}/dogs`]);
  await announceHunt(ctx, huntId);
}

/** Makes `dogIds` the handler's dogs in the hunt. */
export async function bringDogs(
  ctx: Context,
  { id: huntId }: Hunt,
  userId: string,
  dogIds: string[],
): Promise<void> {
  const own = await ctx.db
    .select({ id, brought: huntDogs.dogId })
    .from(dogs)
    .leftJoin(huntDogs, and(eq(huntDogs.dogId, id), eq(huntDogs.huntId, huntId)))
    .where(eq(ownerId, userId));
  if (!dogIds.every((dogId) => own.some((dog) => dog.id === dogId))) throw notFound("dog");

  const coming = own.filter((dog) => !dog.brought && dogIds.includes(dog.id)).map((dog) => dog.id);
  const going = own.filter((dog) => dog.brought && !dogIds.includes(dog.id)).map((dog) => dog.id);
  if (coming.length + going.length === 0) return;
  await ctx.db
    .delete(huntDogs)
    .where(and(eq(huntDogs.huntId, huntId), inArray(huntDogs.dogId, going)));
  for (const dogId of coming) {
    await ctx.db.insert(huntDogs).values({ huntId, dogId, broughtAt: nowDate(ctx) });
  }
  for (const dogId of [...coming, ...going]) dogFacts.forget(ctx, dogId);
  emitChanged(ctx, { userIds: [userId] }, ["/dogs", `/hunts/${huntId}/dogs`]);
  await announceDogs(ctx, huntId);
}

/** A hunt that goes on in a new one keeps its dogs. */
export async function carryDogsOver(ctx: Context, from: Hunt, to: Hunt): Promise<void> {
  const party = await dogsOfHunt.get(ctx, from.id);
  for (const handlerId of new Set(party.map((dog) => dog.ownerId))) {
    const own = party.filter((dog) => dog.ownerId === handlerId).map((dog) => dog.id);
    await bringDogs(ctx, to, handlerId, own);
  }
}

/** A status shows only while the hunt is live, and holds no fix from before the dog was in it. */
export async function listPartyDogs(
  ctx: Context,
  userId: string,
  huntId: string,
): Promise<HuntDog[]> {
  const hunt = await requireHunt(ctx, userId, huntId, "party");
  const party = await dogsOfHunt.get(ctx, huntId);
  if (hunt.status !== "live" || party.length === 0) return party;
  const rows = await ctx.db
    .select({ dogId: huntDogs.dogId, broughtAt: huntDogs.broughtAt, status: dogStatuses.status })
    .from(huntDogs)
    .innerJoin(dogStatuses, eq(dogStatuses.dogId, huntDogs.dogId))
    .where(eq(huntDogs.huntId, huntId));
  return party.map((dog) => {
    const row = rows.find(({ dogId }) => dogId === dog.id);
    if (!row?.status) return dog;
    const since = Math.max(row.broughtAt.getTime(), Date.parse(hunt.startedAt ?? ""));
    const { fix } = row.status;
    return {
      ...dog,
      status: { ...row.status, fix: fix && Date.parse(fix.ts) >= since ? fix : null },
    };
  });
}
