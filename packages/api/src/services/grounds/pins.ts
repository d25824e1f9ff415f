import type { Keyed } from "@hgm/shared/schemas/common";
import { GROUND_LIMITS, type Pin, type pinInputSchema } from "@hgm/shared/schemas/ground";
import { and, eq, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { pins } from "../../db/schema/grounds";
import { participants } from "../../db/schema/hunts";
import { notFound, overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { announceHunt } from "../hunts/announce";
import { readHunts } from "../hunts/read";
import { editGround } from "./edit";

type PinInput = z.output<typeof pinInputSchema>;

const pinAt = (groundId: string, pinId: string): SQL | undefined =>
  and(eq(pins.groundId, groundId), eq(pins.id, pinId));

export async function requireRoomForPins(
  ctx: Context,
  groundId: string,
  count: number,
): Promise<void> {
  if ((await ctx.db.$count(pins, eq(pins.groundId, groundId))) + count > GROUND_LIMITS.pins) {
    throw overLimit(GROUND_LIMITS.pins, "pins and stands on a ground");
  }
}

async function vacateStand(ctx: Context, standId: string): Promise<void> {
  const vacated = await ctx.db
    .update(participants)
    .set({ standId: null })
    .where(eq(participants.standId, standId))
    .returning();
  for (const hunt of await readHunts(
    ctx,
    vacated.map(({ huntId }) => huntId),
  )) {
    for (const { userId } of vacated.filter(({ huntId }) => huntId === hunt.id))
      for (const feature of ctx.features) await feature.standChanged?.(ctx, hunt, userId, null);
    await announceHunt(ctx, hunt.id);
  }
}

export function addPin(
  ctx: Context,
  userId: string,
  groundId: string,
  { requestKey, ...input }: Keyed<PinInput>,
): Promise<Pin> {
  const id = idFor(requestKey, userId, groundId);
  return editGround(ctx, userId, groundId, async (ctx) => {
    if (await ctx.db.$count(pins, pinAt(groundId, id)))
      return changePin(ctx, userId, groundId, id, input);
    await requireRoomForPins(ctx, groundId, 1);
    const [pin] = await ctx.db
      .insert(pins)
      .values({ ...input, id, groundId })
      .returning();
    return pin!;
  });
}

export function changePin(
  ctx: Context,
  userId: string,
  groundId: string,
  pinId: string,
  change: Partial<PinInput>,
): Promise<Pin> {
  return editGround(ctx, userId, groundId, async (ctx) => {
    const [pin] = await ctx.db
      .update(pins)
      .set({ ...change, groundId })
      .where(pinAt(groundId, pinId))
      .returning();
    if (!pin) throw notFound("pin");
    if (pin.kind !== "stand") await vacateStand(ctx, pinId);
    return pin;
  });
}

export function removePin(
  ctx: Context,
  userId: string,
  groundId: string,
  pinId: string,
): Promise<void> {
  return editGround(ctx, userId, groundId, async (ctx) => {
    if (!(await ctx.db.$count(pins, pinAt(groundId, pinId)))) throw notFound("pin");
    await vacateStand(ctx, pinId);
    await ctx.db.delete(pins).where(eq(pins.id, pinId));
  });
}
