import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Report } from "@hgm/shared/schemas/reports";
import { and, desc, eq, inArray, isNull, min, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { reports } from "../../db/schema/reports";
import { sharedCache } from "../../lib/shared-cache";
import { requireGround, roleIn } from "../access/ground";
import { requireHunt } from "../access/hunt";

export const NOT_WITHDRAWN = eq(reports.withdrawn, false);

/** Oldest first. Checks no rights. */
export async function readReports(ctx: Context, ...conditions: SQL[]): Promise<Report[]> {
  const rows = await ctx.db
    .select({ report: reports, userName: users.displayName })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.userId))
    .where(and(...conditions))
    .orderBy(reports.ts, reports.id);
  return rows.map(({ report: { speciesKey, ts, ...report }, userName }) => ({
    ...report,
    userName,
    ts: ts.toISOString(),
  }));
}

/** What each of the caches below may hold, as JSON: thousands of usual hunts, or two of the largest. */
const CACHED_CHARACTERS = 24_000_000;
const weigh = (list: Report[]): number =>
  list.reduce((sum, { note }) => sum + 500 + (note?.length ?? 0), 500);

export const huntReports = sharedCache(
  "reports",
  (ctx, huntId) => readReports(ctx, eq(reports.huntId, huntId), NOT_WITHDRAWN),
  CACHED_CHARACTERS,
  weigh,
);

/** Searches stay open until someone closes them, and every join carries them. */
const MOST_SEARCHES_SHOWN = 1000;

export const soughtAnimals = sharedCache(
  "wounded",
  (ctx, groundId) => {
    const newest = ctx.db
      .select({ id: reports.id })
      .from(reports)
      .where(
        and(
          eq(reports.groundId, groundId),
          eq(reports.outcome, "wounded"),
          isNull(reports.searchResult),
          NOT_WITHDRAWN,
        ),
      )
      .orderBy(desc(reports.ts))
      .limit(MOST_SEARCHES_SHOWN);
    return readReports(ctx, inArray(reports.id, newest));
  },
  CACHED_CHARACTERS,
  weigh,
);

export async function reportsOf(ctx: Context, userId: string, huntId: string): Promise<Report[]> {
  await requireHunt(ctx, userId, huntId, "viewer");
  return huntReports.get(ctx, huntId);
}

export async function woundedOn(ctx: Context, userId: string, groundId: string): Promise<Report[]> {
  await requireGround(ctx, userId, groundId, "member");
  return soughtAnimals.get(ctx, groundId);
}

/** What belongs on a live hunt's map. A guest sees nothing of other hunts. */
export async function reportsOnMap(ctx: Context, hunt: Hunt, userId: string): Promise<Report[]> {
  const isMember = await roleIn(ctx, userId, hunt.groundId);
  const sought = isMember ? await soughtAnimals.get(ctx, hunt.groundId) : [];
  return [
    ...sought.filter(({ huntId }) => huntId !== hunt.id),
    ...(await huntReports.get(ctx, hunt.id)),
  ];
}

/** A hunt's at a time, oldest first. */
export async function* reportsBy(ctx: Context, userId: string): AsyncGenerator<Report[]> {
  const own = [eq(reports.userId, userId), NOT_WITHDRAWN];
  for (const { huntId } of await ctx.db
    .select({ huntId: reports.huntId })
    .from(reports)
    .where(and(...own))
    .groupBy(reports.huntId)
    .orderBy(min(reports.ts))) {
    const batch = await readReports(ctx, eq(reports.huntId, huntId), ...own);
    if (batch.length > 0) yield batch;
  }
}

/** Drops the cached copies that carry a hunter's name. */
export async function forgetReporter(ctx: Context, userId: string): Promise<void> {
  const { huntId, groundId } = reports;
  for (const row of await ctx.db
    .selectDistinct({ huntId, groundId })
    .from(reports)
    .where(eq(reports.userId, userId))) {
    huntReports.forget(ctx, row.huntId);
    soughtAnimals.forget(ctx, row.groundId);
  }
}
