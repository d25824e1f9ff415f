import { TRAIL_MS, type DogState, type SubjectFix } from "@hgm/shared/schemas/fix";
import { perServer, type Context } from "../../context";
import { groupCommit } from "../../lib/group-commit";

type HuntFix = readonly [huntId: string, fix: SubjectFix];

/** Fixes that no caller waits for go to the database together, about once a second. */
const UNHURRIED_MS = 1000;
/** While the database is away, this many wait for it. That is minutes of a full server. */
const MAX_HELD_FIXES = 300_000;
const ROWS_PER_STATEMENT = 2000;

/** An array for each column keeps the statement the same for any number of rows, so it is planned once. */
const INSERT = `
  insert into position_fixes (hunt_id, subject_id, ts, lat, lon, accuracy_m, battery_pct, subject_type, state)
  select hunt_id, subject_id, to_timestamp(at / 1000), lat, lon, accuracy_m, battery_pct, subject_type, state
  from unnest($1::uuid[], $2::uuid[], $3::float8[], $4::float8[], $5::float8[], $6::real[], $7::real[], $8::text[], $9::text[])
    as fix (hunt_id, subject_id, at, lat, lon, accuracy_m, battery_pct, subject_type, state)
  on conflict do nothing`;

const COLUMNS = [
  "subjectId",
  "at",
  "lat",
  "lon",
  "accuracyM",
  "batteryPct",
  "subjectType",
  "state",
] as const;

/** Values that are too small for a `real` are refused by PostgreSQL, and are as good as 0. */
const literal = (value: string | number | undefined): string | number =>
  typeof value === "number" && Math.abs(value) < 1e-9 ? 0 : (value ?? "NULL");

async function insert(ctx: Context, rows: HuntFix[]): Promise<void> {
  const huntIds = rows.map(([huntId]) => huntId);
  const values = [huntIds, ...COLUMNS.map((column) => rows.map(([, fix]) => literal(fix[column])))];
  await ctx.pool.query({
    name: "store-fixes",
    text: INSERT,
    values: values.map((column) => `{${column.join(",")}}`),
  });
}

const writerOf = perServer((ctx) => {
  let held: HuntFix[] = [];
  const writer = groupCommit<HuntFix>(async (rows) => {
    held = held.concat(rows).slice(-MAX_HELD_FIXES);
    try {
      while (held.length > 0) {
        await insert(ctx, held.slice(0, ROWS_PER_STATEMENT));
        held.splice(0, ROWS_PER_STATEMENT);
      }
    } catch (err) {
      ctx.log.error({ err, held: held.length }, "fixes are waiting for the database");
      if (!stopped) writer.add([], UNHURRIED_MS).catch(() => {});
      throw err;
    }
  });
  let stopped = false;
  ctx.onStop(() => {
    stopped = true;
    return writer.flush();
  });
  return writer;
});

/** Resolves once the fixes are on disk. Without `hurry` that takes up to a second. */
export function storeFixes(
  ctx: Context,
  huntId: string,
  fixes: SubjectFix[],
  hurry: boolean,
): Promise<void> {
  return writerOf(ctx).add(
    fixes.map((fix) => [huntId, fix]),
    hurry ? undefined : UNHURRIED_MS,
  );
}

/** Never call this within a transaction: the embedded database has one connection. */
export function flushFixes(ctx: Context): Promise<void> {
  return writerOf(ctx).flush();
}

/** A row for each subject, with its fixes as JSON: the driver takes several times as long over a row for each fix. */
const READ_RECENT = `
  select subject.id as "subjectId", subject_type as "subjectType",
    (select json_agg(json_build_array(
        round(date_part('epoch', ts) * 1000), lat, lon, accuracy_m, battery_pct, state) order by ts)
      from position_fixes where hunt_id = $1 and subject_id = subject.id
        and ts >= case when last.subject_type = 'dog' then least(newest, $3) else newest end) as fixes
  from unnest($2::uuid[]) as subject (id),
    lateral (select ts as newest, subject_type from position_fixes
      where hunt_id = $1 and subject_id = subject.id order by ts desc limit 1) as last`;

interface RecentRow extends Pick<SubjectFix, "subjectId" | "subjectType"> {
  fixes: [number, number, number, number, number | null, DogState | null][];
}

/** Each subject's newest stored fix, and each dog's trail in time order. */
export async function readRecentFixes(
  ctx: Context,
  huntId: string,
  subjectIds: string[],
): Promise<SubjectFix[]> {
  const from = new Date(ctx.clock.now() - TRAIL_MS);
  const { rows } = await ctx.pool.query<RecentRow>(READ_RECENT, [huntId, subjectIds, from]);
  return rows.flatMap(({ subjectType, subjectId, fixes }) =>
    fixes.map(([at, lat, lon, accuracyM, batteryPct, state]) => ({
      subjectType,
      subjectId,
      lat,
      lon,
      accuracyM,
      at,
      batteryPct: batteryPct ?? undefined,
      state: state ?? undefined,
    })),
  );
}
