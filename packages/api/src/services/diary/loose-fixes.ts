/** Reads and clears `position_fixes` in short statements, between which live hunts get their turn. */
import { DOG_STATES, type SubjectType } from "@hgm/shared/schemas/fix";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { UNITS_PER_DEGREE, UNITS_PER_METRE } from "./archive";

const SLICE_ROWS = 2000;

export interface Subject {
  id: string;
  type: SubjectType;
}

export type Slice = {
  /** An archive's columns as JSON, left as text so that the main thread never parses it. */
  columns: string;
  first: string;
  last: string;
  /** Differs once a row between the first and the last has come or gone. */
  mark: string;
};

const MS = sql`(date_part('epoch', ts) * 1000)::int8`;
const MARK = sql`count(*) || ' ' || sum(${MS})`;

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

/** Steps from one subject to the next in the same way. */
export async function unpackedSubjects({ db }: Context, huntId: string): Promise<Subject[]> {
  const first = (also: SQL): SQL => sql`
    select subject_id, subject_type from position_fixes
    where hunt_id = ${huntId} and ${also} order by subject_id, ts limit 1`;
  const { rows } = await db.execute<{ id: string; type: SubjectType }>(sql`
    with recursive found (id, type) as (
      (${first(sql`true`)})
      union all
      select next.* from found, lateral (${first(sql`subject_id > id`)}) as next
    )
    select * from found`);
  return rows;
}

export async function readSlices(
  { db }: Context,
  huntId: string,
  subjectId: string,
): Promise<Slice[]> {
  // The database writes a whole number several times faster than a fraction or a time.
  const whole = (column: SQL, units: number): SQL =>
    sql`array_agg((${column} * ${units}::float8)::int8)`;
  const slices: Slice[] = [];
  for (;;) {
    const { rows } = await db.execute<Slice & { count: number }>(sql`
      select count(*)::int, min(ts)::text as first, max(ts)::text as last, ${MARK} as mark,
        json_build_array(
          array_agg(${MS}), ${whole(sql`lat`, UNITS_PER_DEGREE)}, ${whole(sql`lon`, UNITS_PER_DEGREE)},
          ${whole(sql`accuracy_m`, UNITS_PER_METRE)}, array_agg(coalesce(battery_pct, -1)),
          array_agg(coalesce(array_position(${sql.param(DOG_STATES)}::text[], state), 0) - 1)
        )::text as columns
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

/** Deletes only what was read: a slice that a late fix has come into stays for the next round. */
export async function clearSlices(
  { db }: Context,
  huntId: string,
  subjectId: string,
  slices: Slice[],
): Promise<void> {
  for (const { first, last, mark } of slices) {
    const slice = sql`position_fixes
      where hunt_id = ${huntId} and subject_id = ${subjectId} and ts between ${first} and ${last}`;
    await db.execute(sql`delete from ${slice} and (select ${MARK} from ${slice}) = ${mark}`);
  }
}
