/** Reads and clears `position_fixes` in short statements, between which live hunts get their turn. */
import type { SubjectType } from "@hgm/shared/schemas/fix";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";

const SLICE_ROWS = 2000;

export type Slice = {
  /** A JSON array of `[at, lat, lon, accuracyM, batteryPct, state]`. */
  rows: string;
  /** The same rows' times, as a PostgreSQL array. */
  times: string;
  last: string;
};

/** Steps from one hunt to the next along the primary key, instead of reading every live fix. */
export async function unpackedHuntIds({ db }: Context): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    with recursive found (id) as (
      (select hunt_id from position_fixes order by hunt_id limit 1)
      union all
      select (select hunt_id from position_fixes where hunt_id > id order by hunt_id limit 1)
      from found where id is not null
    )
    select id from found join hunts using (id) where status = 'finished' order by ended_at`);
  return rows.map(({ id }) => id);
}

export async function nextUnpackedSubject(
  { db }: Context,
  huntId: string,
): Promise<{ id: string; type: SubjectType } | undefined> {
  const { rows } = await db.execute<{ id: string; type: SubjectType }>(sql`
    select subject_id as id, subject_type as type from position_fixes
    where hunt_id = ${huntId} order by subject_id, ts limit 1`);
  return rows[0];
}

export async function readSlices(
  { db }: Context,
  huntId: string,
  subjectId: string,
): Promise<Slice[]> {
  const slices: Slice[] = [];
  for (;;) {
    const { rows } = await db.execute<Slice & { count: number }>(sql`
      select count(*)::int, max(ts)::text as last, array_agg(ts)::text as times,
        json_agg(json_build_array(round(date_part('epoch', ts) * 1000), lat, lon, accuracy_m, battery_pct, state))::text as rows
      from (
        select * from position_fixes
        where hunt_id = ${huntId} and subject_id = ${subjectId} and ts > ${slices.at(-1)?.last ?? "-infinity"}
        order by ts limit ${SLICE_ROWS}
      ) as slice`);
    const [slice] = rows;
    if (slice?.count) slices.push(slice);
    if (slice?.count !== SLICE_ROWS) return slices;
  }
}

/** Deletes exactly the rows that were read: a late fix among them stays for the next round. */
export async function clearSlices(
  { db }: Context,
  huntId: string,
  subjectId: string,
  slices: Slice[],
): Promise<void> {
  for (const [index, { times, last }] of slices.entries()) {
    await db.execute(sql`
      delete from position_fixes
      where hunt_id = ${huntId} and subject_id = ${subjectId}
        and ts > ${slices[index - 1]?.last ?? "-infinity"} and ts <= ${last}
        and ts = any(${times}::timestamptz[])`);
  }
}
