import { isInParty } from "@hgm/shared/rules/hunt-state";
import type { Weather, WindReport } from "@hgm/shared/schemas/weather";
import type { Context } from "../../context";
import { requireGround } from "../access/ground";
import { participantIn, requireHunt, requireOpen } from "../access/hunt";
import { forecastFor } from "./forecast";
import { recentReports } from "./wind-reports";

const withoutPlace = (report: WindReport): WindReport => ({ ...report, lat: null, lon: null });

export async function groundWeather(
  ctx: Context,
  userId: string,
  groundId: string,
): Promise<Weather> {
  await requireGround(ctx, userId, groundId, "member");
  const reports = (await recentReports(ctx, groundId)).map(withoutPlace);
  return { ...(await forecastFor(ctx, groundId)), reports };
}

export async function huntWeather(ctx: Context, userId: string, huntId: string): Promise<Weather> {
  const hunt = requireOpen(await requireHunt(ctx, userId, huntId, "viewer"));
  const all = await recentReports(ctx, hunt.groundId, huntId);
  const reports = isInParty(participantIn(hunt, userId)) ? all : all.map(withoutPlace);
  return { ...(await forecastFor(ctx, hunt.groundId)), reports };
}
