import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { GroundSummary } from "@hgm/shared/schemas/ground";
import { and, desc, eq, gte, inArray, or, sql } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { grounds, memberships } from "../../db/schema/grounds";
import { hunts } from "../../db/schema/hunts";
import { pageAt, pageOfAll } from "../../lib/paging";
import { groundRoles } from "../access/ground";
import { byName } from "./ground-map";

/** A boundary can be 2 MB, so a page ends early once it holds this much of them, as stored. */
const PAGE_BYTES = 2_000_000;

function fitting<Row extends { bytes: number }>(rows: Row[]): Row[] {
  let total = 0;
  return rows.filter(({ bytes }) => (total += bytes) - bytes < PAGE_BYTES);
}

/** Each with its live hunt, or else the first planned one that is not over. */
function readWithNextHunt(ctx: Context, ids: string[]) {
  const next = ctx.db
    .select({ id: hunts.id, title: hunts.title, startAt: hunts.startAt, status: hunts.status })
    .from(hunts)
    .where(
      and(
        eq(hunts.groundId, grounds.id),
        or(
          eq(hunts.status, "live"),
          and(eq(hunts.status, "planned"), gte(hunts.endAt, nowDate(ctx))),
        ),
      ),
    )
    .orderBy(desc(eq(hunts.status, "live")), hunts.startAt)
    .limit(1)
    .as("next");
  return ctx.db
    .select()
    .from(grounds)
    .leftJoinLateral(next, sql`true`)
    .where(inArray(grounds.id, ids));
}

/** By name. It reads no areas or pins, of which each ground may have megabytes. */
export async function groundsOf(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<GroundSummary>> {
  const bytes = sql<number>`pg_column_size(${grounds.boundary})`;
  const mine = await ctx.db
    .select({ id: grounds.id, name: grounds.name, role: memberships.role, bytes })
    .from(memberships)
    .innerJoin(grounds, eq(grounds.id, memberships.groundId))
    .where(eq(memberships.userId, userId))
    .orderBy(grounds.id);
  const wanted = fitting(pageOfAll(query, mine.sort(byName)).items);
  const rows = await readWithNextHunt(
    ctx,
    wanted.map(({ id }) => id),
  );

  const items: GroundSummary[] = [];
  for (const { id, role } of wanted) {
    const row = rows.find(({ grounds }) => grounds.id === id);
    // Deleted between the two reads.
    if (!row) continue;
    const { grounds: ground, next } = row;
    items.push({
      ...ground,
      createdAt: ground.createdAt.toISOString(),
      role,
      memberCount: (await groundRoles.get(ctx, id)).size,
      nextHunt: next && {
        ...next,
        startAt: next.startAt.toISOString(),
        status: next.status === "live" ? "live" : "planned",
      },
    });
  }
  return pageAt(query, items, mine.length);
}
