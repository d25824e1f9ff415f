import type { Told } from "@hgm/shared/dogs/alerts";
import type { Reading } from "@hgm/shared/dogs/reading";
import type { DogStatus } from "@hgm/shared/schemas/dogs";
import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";
import { perServer, type Context } from "../../context";
import { trackerReadings } from "../../db/schema/dogs";
import { groupCommit } from "../../lib/group-commit";

/** How long a report waits for others to share its statement: the longer, the more have lately. */
const SHARE_WITHIN_MS = { least: 50, perSharer: 100, most: 1000 };
/** More would save the database little, and calls that are held for long are costly to collect. */
const ENOUGH_SHARERS = 30;
/** A backlog is written in pieces, between which live reports get their turn. */
const BACKLOG_PIECE = 1000;

/** One collar's readings, in time order and with no time twice. */
export interface Readings {
  dogId: string;
  serial: string;
  readings: Reading[];
}

export interface StatusWrite extends Readings {
  /** The revision that the new status was worked out from. */
  revision: number;
  status: DogStatus;
  told: Told;
  lostAt: number;
}

function rowsOf(batches: Readings[]): string {
  return JSON.stringify(
    batches.flatMap(({ dogId, serial, readings }) =>
      readings.map(({ at, spot, batteryPct, barks }) => ({
        dogId,
        serial,
        at,
        lat: spot?.lat,
        lon: spot?.lon,
        accuracyM: spot?.accuracyM,
        batteryPct,
        barks,
      })),
    ),
  );
}

/** A repeat fills in what the stored reading lacks, as `inOrder` does. */
const insertReadings = (dogIds: string): string => `
  insert into tracker_readings as old (dog_id, ts, serial, lat, lon, accuracy_m, battery_pct, barks)
  select "dogId", to_timestamp(at / 1000), serial, lat, lon, "accuracyM", "batteryPct", barks
  from json_to_recordset($1::json) as sent("dogId" uuid, at float8, serial text,
    lat float8, lon float8, "accuracyM" real, "batteryPct" smallint, barks smallint)
  where "dogId" in (${dogIds})
  on conflict (dog_id, ts) do update set
    lat = coalesce(old.lat, excluded.lat),
    lon = coalesce(old.lon, excluded.lon),
    accuracy_m = case when old.lat is null then excluded.accuracy_m else old.accuracy_m end,
    battery_pct = coalesce(old.battery_pct, excluded.battery_pct),
    barks = coalesce(old.barks, excluded.barks)
  where old.lat is null or old.battery_pct is null or old.barks is null`;

const STORE_REPORTS = `
  with updated as (
    update dog_statuses as old set revision = old.revision + 1, status = next.status,
      told = next.told, lost_at = to_timestamp(next."lostAt" / 1000)
    from json_to_recordset($2::json)
      as next("dogId" uuid, revision int, status jsonb, told jsonb, "lostAt" float8)
    where old.dog_id = next."dogId" and old.revision = next.revision
    returning old.dog_id
  ), inserted as (${insertReadings("select dog_id from updated")})
  select dog_id from updated`;
const STORE_BACKLOG = insertReadings("select id from dogs where id = $2 for key share");

const paceOf = perServer(() => ({ waitMs: SHARE_WITHIN_MS.least, sharers: 0 }));

const writerOf = perServer((ctx) =>
  groupCommit<{ write: StatusWrite; stored: boolean }>(async (entries) => {
    const { least, perSharer, most } = SHARE_WITHIN_MS;
    paceOf(ctx).waitMs = Math.min(most, least + perSharer * (entries.length - 1));
    paceOf(ctx).sharers = 0;
    const writes = entries.map(({ write }) => write);
    const statuses = JSON.stringify(
      writes.map(({ dogId, revision, status, told, lostAt }) => ({
        dogId,
        revision,
        status,
        told,
        lostAt,
      })),
    );
    // A statement with a name is parsed and planned once for each connection.
    const { rows } = await ctx.pool.query<{ dog_id: string }>({
      name: "store-reports",
      text: STORE_REPORTS,
      values: [rowsOf(writes), statuses],
    });
    const updated = new Set(rows.map((row) => row.dog_id));
    for (const entry of entries) entry.stored = updated.has(entry.write.dogId);
  }),
);

/** Stores readings with the status that they lead to. False, and nothing stored, if that had changed. */
export async function storeReport(
  ctx: Context,
  write: StatusWrite,
  hurry: boolean,
): Promise<boolean> {
  const entry = { write, stored: false };
  const pace = paceOf(ctx);
  const waitMs = hurry ? SHARE_WITHIN_MS.least : pace.waitMs;
  await writerOf(ctx).add([entry], ++pace.sharers < ENOUGH_SHARERS ? waitMs : 0);
  return entry.stored;
}

export async function storeBacklog(ctx: Context, backlog: Readings): Promise<void> {
  for (let start = 0; start < backlog.readings.length; start += BACKLOG_PIECE) {
    const readings = backlog.readings.slice(start, start + BACKLOG_PIECE);
    await ctx.pool.query(STORE_BACKLOG, [rowsOf([{ ...backlog, readings }]), backlog.dogId]);
  }
}

export type StoredReading = Reading & { serial: string };

type Maybe = number | null;
type PackedReading = [number, Maybe, Maybe, Maybe, Maybe, Maybe, string];

/** The first or the last of a dog's readings that match, in time order either way. */
export async function loadReadings(
  ctx: Context,
  dogId: string,
  where: SQL | undefined,
  take: { first: number } | { last: number },
): Promise<StoredReading[]> {
  const { ts } = trackerReadings;
  const [order, most] = "first" in take ? [asc(ts), take.first] : [desc(ts), take.last];
  // As one JSON value, which the driver reads several times as fast as a row for each.
  const { rows } = await ctx.db.execute<{ readings: PackedReading[] | null }>(sql`
    select json_agg(json_build_array(
      round(date_part('epoch', ts) * 1000), lat, lon, accuracy_m, battery_pct, barks, serial) order by ts) as readings
    from (select * from ${trackerReadings} where ${and(eq(trackerReadings.dogId, dogId), where)}
      order by ${order} limit ${most}) as taken`);
  return (rows[0]?.readings ?? []).map(([at, lat, lon, accuracyM, batteryPct, barks, serial]) => ({
    at,
    spot: lat === null || lon === null ? null : { lat, lon, accuracyM },
    batteryPct,
    barks,
    serial,
  }));
}
