import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, desc, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { dogs, huntDogs, type DogRow } from "../../db/schema/dogs";
import { HUNT_IS_OPEN, hunts } from "../../db/schema/hunts";
import { readTogether } from "../../lib/read-together";
import { sharedCache } from "../../lib/shared-cache";
import { findHunt } from "../hunts/read";

export interface DogFacts extends DogRow {
  /** The hunts that it is signed up for and that were open when this was read, latest first. */
  outings: { huntId: string; broughtAt: Date }[];
}

const dogRows = readTogether(
  ({ db }, ids) => db.select().from(dogs).where(inArray(dogs.id, ids)),
  ({ id }) => id,
);

const openOutings = readTogether(
  ({ db }, dogIds) =>
    db
      .select({ dogId: huntDogs.dogId, huntId: huntDogs.huntId, broughtAt: huntDogs.broughtAt })
      .from(huntDogs)
      .innerJoin(hunts, eq(hunts.id, huntDogs.huntId))
      .where(and(inArray(huntDogs.dogId, dogIds), HUNT_IS_OPEN))
      .orderBy(desc(huntDogs.broughtAt)),
  ({ dogId }) => dogId,
);

/** What each of a collar's reports needs to know of its dog. */
export const dogFacts = sharedCache("dog", async (ctx, dogId): Promise<DogFacts | undefined> => {
  const [dog] = await dogRows(ctx, dogId);
  return dog && { outings: await openOutings(ctx, dogId), ...dog };
});

export interface LiveOuting {
  hunt: Hunt;
  /** From when the party may see the dog's track. */
  since: number;
}

export async function liveOutingsOf(ctx: Context, dog: DogFacts): Promise<LiveOuting[]> {
  const live: LiveOuting[] = [];
  for (const { huntId, broughtAt } of dog.outings) {
    const hunt = await findHunt(ctx, huntId);
    if (hunt?.status !== "live" || !hunt.startedAt) continue;
    live.push({ hunt, since: Math.max(broughtAt.getTime(), Date.parse(hunt.startedAt)) });
  }
  return live;
}

export function isFollowed(ctx: Context, dog: DogFacts): boolean {
  return (dog.followedUntil?.getTime() ?? 0) > ctx.clock.now();
}
