import { normalBearing } from "@hgm/shared/geo/measure";
import { partyIdsOf } from "@hgm/shared/rules/hunt-state";
import { REPORT_LIFETIME_MS } from "@hgm/shared/rules/wind";
import type { WindReport, WindReportInput } from "@hgm/shared/schemas/weather";
import { and, desc, eq, gt, inArray, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { hunts } from "../../db/schema/hunts";
import { continuations } from "../../db/schema/leading";
import { windReports } from "../../db/schema/live";
import { readTogether } from "../../lib/read-together";
import { badField, overLimit } from "../../lib/refusal";
import { emitChanged } from "../../realtime/audience";
import { HUNT_NOT_LIVE, participantIn, requireHunt, requireVoice } from "../access/hunt";

export const MAX_REPORTS_PER_HUNTER = 200;
const MOST_LISTED = 100;

async function reportsWhere(ctx: Context, where?: SQL, limit = MOST_LISTED): Promise<WindReport[]> {
  const rows = await ctx.db
    .select({ report: windReports, displayName: users.displayName })
    .from(windReports)
    .innerJoin(hunts, eq(hunts.id, windReports.huntId))
    .leftJoin(users, eq(users.id, windReports.userId))
    .where(where)
    .orderBy(desc(windReports.ts))
    .limit(limit);
  return rows.map(({ report, displayName }) => ({
    ...report,
    displayName,
    ts: report.ts.toISOString(),
  }));
}

/** The wind is the same when a party goes on in a new hunt. */
function withHuntBefore({ db }: Context, huntId: string): SQL {
  const before = db
    .select({ id: continuations.huntId })
    .from(continuations)
    .where(eq(continuations.nextId, huntId));
  return inArray(hunts.id, sql`(select ${huntId}::uuid union all ${before})`);
}

const isRecent = (ctx: Context): SQL =>
  gt(windReports.ts, new Date(ctx.clock.now() - REPORT_LIFETIME_MS));

/** Every phone asks at each reconnection, and most grounds have no recent report. */
const groundsWithReports = readTogether(
  (ctx, groundIds) =>
    ctx.db
      .selectDistinct({ id: hunts.groundId })
      .from(hunts)
      .innerJoin(windReports, eq(windReports.huntId, hunts.id))
      .where(and(inArray(hunts.groundId, groundIds), isRecent(ctx))),
  ({ id }) => id,
);

/** A ground's reports that still say something of the wind, or one hunt's, newest first. Checks no rights. */
export async function recentReports(
  ctx: Context,
  groundId: string,
  huntId?: string,
): Promise<WindReport[]> {
  if ((await groundsWithReports(ctx, groundId)).length === 0) return [];
  const within = huntId ? withHuntBefore(ctx, huntId) : eq(hunts.groundId, groundId);
  return reportsWhere(ctx, and(within, isRecent(ctx)));
}

export function reportsBy(ctx: Context, userId: string): Promise<WindReport[]> {
  return reportsWhere(ctx, eq(windReports.userId, userId), Number.MAX_SAFE_INTEGER);
}

/** A report is judged by when it was made, since it may have waited for coverage. */
export async function addWindReport(
  ctx: Context,
  userId: string,
  huntId: string,
  input: WindReportInput,
): Promise<WindReport> {
  const hunt = requireVoice(await requireHunt(ctx, userId, huntId, "party"), userId);
  const at = Math.min(Date.parse(input.ts), ctx.clock.now());
  if (!hunt.startedAt || (hunt.endedAt && at > Date.parse(hunt.endedAt))) throw HUNT_NOT_LIVE;

  const own = and(eq(windReports.huntId, huntId), eq(windReports.userId, userId));
  // A repeat does not count against itself.
  if (
    (await ctx.db.$count(windReports, and(own, ne(windReports.id, input.id)))) >=
    MAX_REPORTS_PER_HUNTER
  ) {
    throw overLimit(MAX_REPORTS_PER_HUNTER, "wind reports by one hunter in a hunt");
  }
  // Where the wind was felt is where the hunter stands, so it follows their choice to share.
  const { lat, lon } = participantIn(hunt, userId)?.sharing ? input : {};
  const { id, speedMs } = input;
  const fromDeg = normalBearing(input.fromDeg);
  await ctx.db
    .insert(windReports)
    .values({ id, huntId, userId, fromDeg, speedMs, lat, lon, ts: new Date(at) })
    .onConflictDoNothing();

  const [report] = await reportsWhere(ctx, and(own, eq(windReports.id, id)));
  if (!report) throw badField("id", "Another report has this id");
  const userIds = partyIdsOf(hunt);
  const paths = [`/hunts/${huntId}/weather`, `/grounds/${hunt.groundId}/weather`];
  emitChanged(ctx, { userIds }, paths);
  return report;
}

/** The wind stays in the diary. Where its reporter stood does not. */
export async function forgetReportPlaces(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(windReports)
    .set({ lat: null, lon: null })
    .where(eq(windReports.userId, userId));
}
