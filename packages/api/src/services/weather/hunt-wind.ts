import { forecastWind } from "@hgm/shared/rules/wind";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { HuntWind } from "@hgm/shared/schemas/weather";
import { eq } from "drizzle-orm";
import { type Context, nowDate } from "../../context";
import { startingWinds, windReports } from "../../db/schema/live";
import { forecastFor } from "./forecast";

export async function keepStartingWind(ctx: Context, hunt: Hunt): Promise<void> {
  const ts = nowDate(ctx);
  const { forecast } = await forecastFor(ctx, hunt.groundId);
  const wind = forecast && forecastWind(forecast, ts.getTime());
  if (!wind) return;
  await ctx.db
    .insert(startingWinds)
    .values({ huntId: hunt.id, fromDeg: wind.fromDeg, speedMs: wind.speedMs, ts })
    .onConflictDoNothing();
}

/** The forecast at a hunt's start and the party's reports, oldest first. Checks no rights. */
export async function windsOfHunt({ db }: Context, huntId: string): Promise<HuntWind[]> {
  const forecasts = await db.select().from(startingWinds).where(eq(startingWinds.huntId, huntId));
  const reports = await db.select().from(windReports).where(eq(windReports.huntId, huntId));
  return [
    ...forecasts.map((row) => ({ ...row, source: "forecast" as const })),
    ...reports.map((row) => ({ ...row, source: "report" as const })),
  ]
    .sort((a, b) => a.ts.getTime() - b.ts.getTime())
    .map(({ source, fromDeg, speedMs, ts }) => ({
      source,
      fromDeg,
      speedMs,
      ts: ts.toISOString(),
    }));
}
