import { distanceM, normalBearing } from "@hgm/shared/geo/measure";
import { aimEndEvent, aimEvent } from "@hgm/shared/realtime/aim";
import { isNowhere } from "@hgm/shared/rules/fix-quality";
import { partyIdsOf } from "@hgm/shared/rules/hunt-state";
import { isInSector } from "@hgm/shared/rules/shot-sector";
import { AIM_LIFETIME_MS, type AimInput, type ShotAim } from "@hgm/shared/schemas/aim";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import { type Context, perServer } from "../../context";
import { aims } from "../../db/schema/live";
import { rateLimit } from "../../lib/rate-limit";
import { badField } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { emit } from "../../realtime/audience";
import { participantIn, requireHunt, requireLive } from "../access/hunt";
import { notify } from "../notices/notices";
import { newestFixes } from "../positions/positions";

/** A held aim comes again and again, and whoever is in it is told once in this time. */
const TELL_EVERY_MS = 60_000;
const tellings = rateLimit({ burst: 1, perSecond: 1000 / TELL_EVERY_MS });

const storedAims = sharedCache("aims", async ({ db }, huntId): Promise<ShotAim[]> => {
  const rows = await db.select().from(aims).where(eq(aims.huntId, huntId));
  return rows.map((row) => ({
    ...row,
    ts: row.ts.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }));
});

const queuesOf = perServer(
  () => new LRUCache<string, LimitFunction>({ max: 20_000, memoMethod: () => pLimit(1) }),
);

/** One hunter's writes take turns, or an aim could be stored after its own withdrawal. */
async function store(
  ctx: Context,
  huntId: string,
  userId: string,
  write: () => PromiseLike<unknown>,
): Promise<void> {
  await queuesOf(ctx).memo(userId)(write);
  storedAims.forget(ctx, huntId);
}

export async function heldAims(ctx: Context, hunt: Hunt): Promise<ShotAim[]> {
  const party = new Set(partyIdsOf(hunt));
  return (await storedAims.get(ctx, hunt.id)).filter(
    (aim) => party.has(aim.userId) && Date.parse(aim.expiresAt) > ctx.clock.now(),
  );
}

export async function holdAim(ctx: Context, userId: string, input: AimInput): Promise<void> {
  const hunt = requireLive(await requireHunt(ctx, userId, input.huntId, "party"));
  if (isNowhere(input)) throw badField("lat", "0, 0 is what a receiver gives without a position");
  const now = ctx.clock.now();
  // It expires by the server's clock, so that no phone's can keep it up or cut it short.
  const times = {
    ts: new Date(Math.min(now, Date.parse(input.ts))),
    expiresAt: new Date(now + AIM_LIFETIME_MS),
  };
  const line = {
    ...input,
    userId,
    bearingDeg: normalBearing(input.bearingDeg),
    accuracyM: input.accuracyM ?? 0,
  };
  const aim = { ...line, ts: times.ts.toISOString(), expiresAt: times.expiresAt.toISOString() };

  // The party comes first: it must not wait for the disk.
  emit(ctx, { huntId: hunt.id }, aimEvent, aim);
  const row = { ...line, ...times };
  await store(ctx, hunt.id, userId, () =>
    ctx.db
      .insert(aims)
      .values(row)
      .onConflictDoUpdate({ target: [aims.huntId, aims.userId], set: row }),
  );
  await tellThoseInSector(ctx, hunt, aim);
}

/** A phone in a pocket gets no aims, but it does get notices. */
async function tellThoseInSector(ctx: Context, hunt: Hunt, aim: ShotAim): Promise<void> {
  const name = participantIn(hunt, aim.userId)?.displayName ?? "";
  for (const fix of await newestFixes(ctx, hunt.id)) {
    const isAtRisk =
      fix.subjectType === "user" && fix.subjectId !== aim.userId && isInSector(aim, fix);
    if (!isAtRisk || !tellings.allows(ctx, `${aim.userId} ${fix.subjectId}`)) continue;
    const metres = Math.round(distanceM(aim, fix));
    await notify(ctx, [fix.subjectId], {
      kind: "aimed_at",
      urgency: "alert",
      title: `You are in ${name}'s line of fire`,
      body: `They are ${metres} m away.`,
      params: { huntId: hunt.id, name, namedId: aim.userId, distanceM: metres },
      staleAt: new Date(aim.expiresAt),
    });
  }
}

export async function withdrawAim(ctx: Context, userId: string, huntId: string): Promise<void> {
  await requireHunt(ctx, userId, huntId, "party");
  emit(ctx, { huntId }, aimEndEvent, { huntId, userId });
  await store(ctx, huntId, userId, () =>
    ctx.db.delete(aims).where(and(eq(aims.huntId, huntId), eq(aims.userId, userId))),
  );
}

export async function clearAims(ctx: Context, huntId: string): Promise<void> {
  await ctx.db.delete(aims).where(eq(aims.huntId, huntId));
  storedAims.forget(ctx, huntId);
}
