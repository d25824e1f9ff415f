import { centreOf } from "@hgm/shared/geo/outline";
import { countByHour, type Span, visitStarts } from "@hgm/shared/rules/cameras/bursts";
import { offsetMs } from "@hgm/shared/rules/cameras/wall-clock";
import { sunDay } from "@hgm/shared/rules/sun";
import type { Activity, ActivityQuery } from "@hgm/shared/schemas/camera-media";
import { DAY_MS, HOUR_MS } from "@hgm/shared/time";
import { and, eq, gte, sql } from "drizzle-orm";
import { type Context, nowDate } from "../../context";
import { cameraBursts } from "../../db/schema/cameras";
import { mapPaced } from "../../lib/paced";
import { requireCameras } from "../access/camera";
import { readGroundMap } from "../grounds/ground-map";

type SeriesRow = { camera_id: string; species: string | null; spans: Span[] };

/** Visits by hour. Empty frames, time-lapse shots and doubtful times say nothing of when game comes. */
export async function activityOf(
  ctx: Context,
  userId: string,
  groundId: string,
  { cameraId, days }: ActivityQuery,
): Promise<Activity> {
  const [first] = await requireCameras(ctx, userId, groundId, cameraId);
  const timeZone = first?.timeZone ?? "UTC";
  const inPeriod = and(
    cameraId ? eq(cameraBursts.cameraId, cameraId) : eq(cameraBursts.groundId, groundId),
    eq(cameraBursts.empty, false),
    days ? gte(cameraBursts.shownAt, new Date(ctx.clock.now() - days * DAY_MS)) : undefined,
  );
  const { rows } = await ctx.db.execute<SeriesRow>(sql`
    select camera_id, tag as species,
      json_agg(array[date_part('epoch', taken_at) * 1000, date_part('epoch', ended_at) * 1000]) as spans
    from ${cameraBursts} left join lateral unnest(species) as tag on true
    where ${inPeriod} and not doubtful and not time_lapse
    group by camera_id, tag`);

  const ground = await readGroundMap(ctx, groundId);
  const sun = sunDay(centreOf(ground.boundary), nowDate(ctx));
  const hourOf = (at: Date | null) => at && ((+at + offsetMs(timeZone, +at)) % DAY_MS) / HOUR_MS;
  return {
    timeZone,
    sunriseH: hourOf(sun.sunrise),
    sunsetH: hourOf(sun.sunset),
    polarNight: sun.polar === "night",
    series: await mapPaced(rows, ({ camera_id, species, spans }) => ({
      cameraId: camera_id,
      species,
      hours: countByHour(visitStarts(spans), timeZone),
    })),
    doubtful: await ctx.db.$count(cameraBursts, and(inPeriod, eq(cameraBursts.doubtful, true))),
  };
}
