import { reportEvent } from "@hgm/shared/realtime/reports";
import { isFuture } from "@hgm/shared/rules/fix-quality";
import { timingFault, type TimingFault } from "@hgm/shared/rules/reports";
import { speciesKey } from "@hgm/shared/rules/species";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import {
  MAX_REPORTS_PER_HUNT,
  type Report,
  type ReportChange,
  type ReportInput,
} from "@hgm/shared/schemas/reports";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { reports } from "../../db/schema/reports";
import { badField, notFound, overLimit, Refusal } from "../../lib/refusal";
import { emit, emitChanged, type Audience } from "../../realtime/audience";
import { requireHunt, requireVoice, type HuntNeed } from "../access/hunt";
import { requireReportEditor, viewerIdsOf } from "../access/records";
import { nextHuntId } from "../leading/latest-hunt";
import { attachPhoto } from "../media/attach";
import { huntReports, readReports, soughtAnimals } from "./read";

type ReportRow = typeof reports.$inferSelect;

const reportAt = (huntId: string, id: string): SQL | undefined =>
  and(eq(reports.id, id), eq(reports.huntId, huntId));

const TIMING_MESSAGES: Record<TimingFault, string> = {
  notStarted: "The hunt is not live.",
  beforeStart: "The report is timed before the hunt began.",
  afterEnd: "The report is timed after the hunt ended.",
  tooLate: "The hunt ended more than 48 hours ago.",
};

/** A phone whose clock runs ahead must not date a report in the future. */
function acceptedTime(ctx: Context, hunt: Hunt, ts: string): Date {
  const now = nowDate(ctx);
  const happened = isFuture(Date.parse(ts), +now) && !hunt.endedAt ? now : new Date(ts);
  const dateOf = (time: string | null): Date | null => (time ? new Date(time) : null);
  const fault = timingFault(
    { startedAt: dateOf(hunt.startedAt), endedAt: dateOf(hunt.endedAt) },
    happened,
    now,
  );
  if (fault) throw new Refusal(409, "hunt_not_live", TIMING_MESSAGES[fault]);
  return happened;
}

/**
 * The named hunt or, for a phone that has not heard, the one that it was continued in: whichever
 * holds the report, or was live at the time of a new one.
 */
async function huntOfReport(
  ctx: Context,
  userId: string,
  need: HuntNeed,
  report: { huntId: string; id: string; ts?: string },
): Promise<Hunt> {
  const hunt = await requireHunt(ctx, userId, report.huntId, need);
  const nextId = await nextHuntId(ctx, hunt);
  if (!nextId || (report.ts && Date.parse(report.ts) <= Date.parse(hunt.endedAt!))) return hunt;
  const isHere = await ctx.db.$count(reports, reportAt(hunt.id, report.id));
  return isHere ? hunt : huntOfReport(ctx, userId, need, { ...report, huntId: nextId });
}

async function announce(ctx: Context, hunt: Hunt, id: string): Promise<Report> {
  const [report] = (await readReports(ctx, eq(reports.id, id))) as [Report];
  huntReports.forget(ctx, hunt.id);
  const userIds = await viewerIdsOf(ctx, hunt);
  const audience: Audience = { huntId: hunt.id, groundId: hunt.groundId };
  // A search shows on the maps of later hunts too, and any change may have ended one.
  if (report.outcome === "wounded" || report.revision > 1) {
    audience.userIds = userIds;
    soughtAnimals.forget(ctx, hunt.groundId);
    emitChanged(ctx, { userIds }, [`/grounds/${hunt.groundId}/wounded`]);
  }
  emit(ctx, audience, reportEvent, report);
  if (hunt.status === "finished")
    emitChanged(ctx, { userIds }, ["/diary", `/hunts/${hunt.id}/diary`]);
  return report;
}

/** The stored report, if this id has come before. A repeat is answered however late it comes. */
async function repeatOf(
  ctx: Context,
  userId: string,
  huntId: string,
  id: string,
): Promise<Report | undefined> {
  const [known] = await readReports(ctx, eq(reports.id, id));
  if (!known || (known.huntId === huntId && known.userId === userId)) return known;
  throw new Refusal(409, "id_taken", "Another report has this id.");
}

export async function saveReport(
  ctx: Context,
  userId: string,
  namedHuntId: string,
  input: ReportInput,
): Promise<Report> {
  const hunt = await huntOfReport(ctx, userId, "party", { ...input, huntId: namedHuntId });
  const huntId = hunt.id;
  return inTransaction(ctx, async (ctx) => {
    const repeat = await repeatOf(ctx, userId, huntId, input.id);
    if (repeat) return repeat;
    const ts = acceptedTime(ctx, requireVoice(hunt, userId), input.ts);
    if ((await ctx.db.$count(reports, eq(reports.huntId, huntId))) >= MAX_REPORTS_PER_HUNT) {
      throw overLimit(MAX_REPORTS_PER_HUNT, "reports in a hunt");
    }
    await attachPhoto(ctx, userId, input.photoKey);
    const added = await ctx.db
      .insert(reports)
      .values({
        ...input,
        ts,
        huntId,
        userId,
        groundId: hunt.groundId,
        speciesKey: speciesKey(input.species),
        outcome: input.type === "shot" ? input.outcome : null,
      })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    // Nothing is added when a repeat, sent over another connection, got there first.
    if (added.length === 0) return (await repeatOf(ctx, userId, huntId, input.id)) as Report;
    return announce(ctx, hunt, input.id);
  });
}

async function revise(
  ctx: Context,
  userId: string,
  { id: huntId, eventId }: { id: string; eventId: string },
  changesOf: (ctx: Context, hunt: Hunt, before: ReportRow) => Promise<Partial<ReportRow>>,
): Promise<Report> {
  const hunt = await huntOfReport(ctx, userId, "viewer", { huntId, id: eventId });
  requireVoice(hunt, userId);
  return inTransaction(ctx, async (ctx) => {
    const wanted = reportAt(hunt.id, eventId);
    const [before] = await ctx.db.select().from(reports).where(wanted).for("update");
    if (!before) throw notFound("report");
    const changes = await changesOf(ctx, hunt, before);
    await ctx.db
      .update(reports)
      .set({ ...changes, revision: sql`${reports.revision} + 1` })
      .where(wanted);
    return announce(ctx, hunt, eventId);
  });
}

export function correctReport(
  ctx: Context,
  userId: string,
  params: { id: string; eventId: string },
  change: ReportChange,
): Promise<Report> {
  return revise(ctx, userId, params, async (ctx, hunt, before) => {
    if (before.withdrawn) throw notFound("report");
    if (Object.keys(change).some((field) => field !== "searchResult")) {
      await requireReportEditor(ctx, userId, hunt, before.userId);
    }
    if (change.photoKey !== before.photoKey) await attachPhoto(ctx, userId, change.photoKey);
    const after = { ...before, ...change };
    const outcome = after.type === "shot" ? after.outcome : null;
    if (change.searchResult && outcome !== "wounded") {
      throw badField("searchResult", "Only a wounded animal is searched for");
    }
    const searchResult = outcome === "wounded" ? after.searchResult : null;
    return { ...change, outcome, searchResult, speciesKey: speciesKey(after.species) };
  });
}

export function takeBackReport(
  ctx: Context,
  userId: string,
  params: { id: string; eventId: string },
): Promise<Report> {
  return revise(ctx, userId, params, async (ctx, hunt, before) => {
    await requireReportEditor(ctx, userId, hunt, before.userId);
    return { withdrawn: true, photoKey: null, note: null };
  });
}
