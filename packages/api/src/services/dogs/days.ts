import type { Page } from "@hgm/shared/schemas/common";
import type { DaysQuery, DogDay } from "@hgm/shared/schemas/dogs";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { pageOfAll } from "../../lib/paging";
import { requireOwnDog } from "../access/dog";

/** Hops from each day to the one before through the index, so years of readings are never scanned. */
export async function listDays(
  ctx: Context,
  userId: string,
  dogId: string,
  query: DaysQuery,
): Promise<Page<DogDay>> {
  await requireOwnDog(ctx, userId, dogId);
  const zone = sql`${query.timeZone}::text`;
  const own = sql`from tracker_readings where dog_id = ${dogId}`;
  const localDay = sql`date_trunc('day', last at time zone ${zone})`;
  const midnight = sql`(${localDay} at time zone ${zone})`;
  const { rows } = await ctx.db.execute<{ day: DogDay }>(sql`
    with recursive days(last) as (
      select max(ts) ${own}
      union all
      select (select max(ts) ${own} and ts < least(last, ${midnight})) from days where last is not null
    )
    select json_build_object(
      'date', ${localDay}::date,
      'from', ${midnight},
      'to', (${localDay} + interval '1 day') at time zone ${zone},
      'firstAt', coalesce((select min(ts) ${own} and ts >= ${midnight}), last),
      'lastAt', last
    ) as day
    from days where last is not null order by last desc`);
  return pageOfAll(
    query,
    rows.map(({ day }) => day),
  );
}
