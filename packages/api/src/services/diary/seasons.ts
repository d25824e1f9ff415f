/** The diary as a whole: its list, its filters and its totals. */
import { seasonFinder } from "@hgm/shared/rules/seasons";
import { speciesKey } from "@hgm/shared/rules/species";
import { totalsOf } from "@hgm/shared/rules/totals";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { DiaryFilter, DiaryIndex, DiaryItem, SeasonTotals } from "@hgm/shared/schemas/diary";
import { HOUR_MS } from "@hgm/shared/time";
import { and, desc, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { diaryEntries } from "../../db/schema/diary";
import { grounds } from "../../db/schema/grounds";
import { hunts, participants } from "../../db/schema/hunts";
import { reports } from "../../db/schema/reports";
import { pageOfAll } from "../../lib/paging";
import { visibleTo } from "../hunts/read";
import { NOT_WITHDRAWN } from "../reports/read";
import { diarySettings } from "./settings";

type Heading = Omit<DiaryItem, "eventCount" | "totals">;

/** The finished hunts that a filter finds, newest first, without their reports. */
export async function findHeadings(
  ctx: Context,
  userId: string,
  filter: DiaryFilter,
  only?: SQL,
): Promise<Heading[]> {
  const { db } = ctx;
  const inParty = inArray(
    hunts.id,
    db
      .select({ id: participants.huntId })
      .from(participants)
      .where(and(eq(participants.userId, userId), ne(participants.rsvp, "no"))),
  );
  const hasSpecies = (species: string): SQL =>
    sql`exists (${db
      .select({ id: reports.id })
      .from(reports)
      .where(and(eq(reports.huntId, hunts.id), ofSpecies(species), NOT_WITHDRAWN))})`;
  const { id, groundId, title, leaderId } = hunts;
  const rows = await db
    .select({
      id,
      groundId,
      title,
      leaderId,
      groundName: grounds.name,
      startedAt: sql<Date>`${hunts.startedAt}`.mapWith(hunts.startedAt),
      endedAt: sql<Date>`${hunts.endedAt}`.mapWith(hunts.endedAt),
      hunters: sql<number>`cardinality(${diaryEntries.attendeeIds})`,
      inParty: sql<boolean>`${inParty}`,
    })
    .from(hunts)
    .innerJoin(diaryEntries, eq(diaryEntries.huntId, hunts.id))
    .innerJoin(grounds, eq(grounds.id, hunts.groundId))
    .where(
      and(
        only,
        filter.scope === "own" ? inParty : visibleTo(ctx, userId),
        filter.groundId ? eq(hunts.groundId, filter.groundId) : undefined,
        filter.species ? hasSpecies(filter.species) : undefined,
      ),
    )
    .orderBy(desc(hunts.startedAt), hunts.id);

  const seasonOf = seasonFinder(diarySettings(ctx).SEASON_START_MONTH, filter.timeZone);
  return rows
    .map((row) => ({
      ...row,
      status: "finished" as const,
      season: seasonOf(row.startedAt),
      startedAt: row.startedAt.toISOString(),
      endedAt: row.endedAt.toISOString(),
    }))
    .filter(({ season }) => filter.season === undefined || season === filter.season);
}

function ofSpecies(species: string): SQL {
  return eq(reports.speciesKey, speciesKey(species));
}

function madeIn(headings: Heading[]): SQL | undefined {
  return and(
    sql`${reports.huntId} = any(${sql.param(headings.map(({ id }) => id))}::uuid[])`,
    NOT_WITHDRAWN,
  );
}

const KIND = {
  species: reports.speciesKey,
  type: reports.type,
  outcome: reports.outcome,
  searchResult: reports.searchResult,
};
const SUMS = {
  events: sql<number>`count(*)::int`,
  count: sql<number>`sum(${reports.count})::float8`,
  weightKg: sql<number | null>`sum(${reports.weightKg})`,
};

export async function diaryOf(
  ctx: Context,
  userId: string,
  query: DiaryFilter & PageQuery,
): Promise<Page<DiaryItem>> {
  const page = pageOfAll(query, await findHeadings(ctx, userId, query));
  const sums = await ctx.db
    .select({ huntId: reports.huntId, ...KIND, ...SUMS })
    .from(reports)
    .where(madeIn(page.items))
    .groupBy(reports.huntId, ...Object.values(KIND));
  const sumsByHunt = new Map(page.items.map(({ id }) => [id, [] as typeof sums]));
  for (const sum of sums) sumsByHunt.get(sum.huntId)?.push(sum);
  const items = page.items.map((heading) => {
    const own = sumsByHunt.get(heading.id) ?? [];
    return {
      ...heading,
      eventCount: own.reduce((all, { events }) => all + events, 0),
      totals: totalsOf(own),
    };
  });
  return { ...page, items };
}

/** A species filter narrows the rows but not the effort: a day without a moose was hunted too. */
export async function seasonTotals(
  ctx: Context,
  userId: string,
  { species, ...filter }: DiaryFilter,
): Promise<SeasonTotals> {
  const headings = await findHeadings(ctx, userId, filter);
  const sums = await ctx.db
    .select({ ...KIND, ...SUMS })
    .from(reports)
    .where(and(madeIn(headings), species ? ofSpecies(species) : undefined))
    .groupBy(...Object.values(KIND));
  const hunterMs = headings.reduce(
    (sum, hunt) => sum + hunt.hunters * (Date.parse(hunt.endedAt) - Date.parse(hunt.startedAt)),
    0,
  );
  return {
    hunts: headings.length,
    hunterHours: Math.round((hunterMs / HOUR_MS) * 10) / 10,
    species: totalsOf(sums),
  };
}

export async function diaryIndex(
  ctx: Context,
  userId: string,
  filter: DiaryFilter,
): Promise<DiaryIndex> {
  const headings = await findHeadings(ctx, userId, filter);
  const species = await ctx.db
    .selectDistinct({ key: reports.speciesKey })
    .from(reports)
    .where(madeIn(headings));
  const groundNames = new Map(headings.map(({ groundId, groundName }) => [groundId, groundName]));
  return {
    seasonStartMonth: diarySettings(ctx).SEASON_START_MONTH,
    seasons: [...new Set(headings.map(({ season }) => season))],
    grounds: [...groundNames].map(([id, name]) => ({ id, name })),
    species: species.map(({ key }) => key).sort(),
  };
}
