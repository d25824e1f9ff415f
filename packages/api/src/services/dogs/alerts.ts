import type { Land, RaisedAlert } from "@hgm/shared/dogs/alerts";
import type { DogAlert, DogStatus } from "@hgm/shared/schemas/dogs";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { lte } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { dogStatuses } from "../../db/schema/dogs";
import type { Job } from "../../jobs/job-runner";
import { readGroundMap } from "../grounds/ground-map";
import { notify } from "../notices/notices";
import { dogFacts, liveOutingsOf, type DogFacts } from "./facts";

/** A phone that was offline for longer hears nothing of what the dog did then. */
const WORTH_RAISING_MS = 10 * 60_000;

const WORDING: Record<DogAlert, [title: string, body: string]> = {
  barking: ["is barking", "The barking has just begun."],
  treed: ["has treed", "Barking in one place for over a minute."],
  leftGround: ["has left the ground", "The dog is outside the boundary."],
  outOfBounds: ["is out of bounds", "The dog has entered an out-of-bounds zone."],
  lowBattery: ["has a low collar battery", "The collar reports less often to save it."],
  lostContact: ["is out of contact", "The collar has gone silent. Its last position is kept."],
};

export async function landOf(ctx: Context, hunt: Hunt): Promise<Land> {
  const ground = await readGroundMap(ctx, hunt.groundId);
  const zones = ground.areas
    .filter(({ kind }) => kind === "outOfBounds")
    .map(({ id, name, drawnGeometry }) => ({ id, name, outline: drawnGeometry }));
  return { huntId: hunt.id, boundary: ground.boundary, zones };
}

export async function alertHandler(
  ctx: Context,
  dog: DogFacts,
  { kind, zone }: RaisedAlert,
  status: DogStatus,
): Promise<void> {
  const [title, body] = WORDING[kind];
  // A collar that is switched off at home is no reason to buzz.
  const atRest = status.state === "still" && (await liveOutingsOf(ctx, dog)).length === 0;
  await notify(ctx, [dog.ownerId], {
    kind: `dog_${kind}`,
    title: `${dog.name} ${title}`,
    body,
    params: {
      dogId: dog.id,
      name: dog.name,
      zone: zone?.name ?? "",
      battery: status.batteryPct ?? "",
    },
    urgency: atRest ? "quiet" : "alert",
    staleAt: new Date(ctx.clock.now() + WORTH_RAISING_MS),
  });
}

export const lostContactJob: Job = {
  name: "dog-lost-contact",
  cron: "* * * * *",
  run: (ctx) =>
    inTransaction(ctx, async (ctx) => {
      const silent = await ctx.db
        .update(dogStatuses)
        .set({ lostAt: null })
        .where(lte(dogStatuses.lostAt, nowDate(ctx)))
        .returning();
      for (const { dogId, status } of silent) {
        const dog = await dogFacts.get(ctx, dogId);
        if (dog && status) await alertHandler(ctx, dog, { kind: "lostContact" }, status);
      }
    }),
};
