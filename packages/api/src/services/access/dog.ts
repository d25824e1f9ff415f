import { and, eq, ne, or } from "drizzle-orm";
import type { Context } from "../../context";
import { dogs, huntDogs } from "../../db/schema/dogs";
import { participants } from "../../db/schema/hunts";
import { notFound } from "../../lib/refusal";
import { dogFacts, type DogFacts } from "../dogs/facts";

/** A dog, its collar and its history are the owner's alone. A party sees it through its hunt. */
export async function requireOwnDog(
  ctx: Context,
  userId: string,
  dogId: string,
): Promise<DogFacts> {
  const dog = await dogFacts.get(ctx, dogId);
  if (dog?.ownerId !== userId) throw notFound("dog");
  return dog;
}

export async function maySeeDogPhoto(ctx: Context, userId: string, key: string): Promise<boolean> {
  const inParty = and(eq(participants.userId, userId), ne(participants.rsvp, "no"));
  const found = await ctx.db
    .select({ id: dogs.id })
    .from(dogs)
    .leftJoin(huntDogs, eq(huntDogs.dogId, dogs.id))
    .leftJoin(participants, eq(participants.huntId, huntDogs.huntId))
    .where(and(eq(dogs.photoKey, key), or(eq(dogs.ownerId, userId), inParty)))
    .limit(1);
  return found.length > 0;
}
