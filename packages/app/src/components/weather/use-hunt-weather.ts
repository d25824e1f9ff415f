import { getHuntWeather } from "@hgm/shared/api/weather";
import { chooseWind, type Wind } from "@hgm/shared/rules/wind";
import type { Weather } from "@hgm/shared/schemas/weather";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { serverNow } from "../../services/clock";
import { windKind } from "../../services/outbox/kinds/live";
import { useApi } from "../../services/queries";
import { useQueued } from "../../stores/outbox";
import { useOwnPosition } from "../../stores/own-position";
import { useUser } from "../../stores/session";

export const WEATHER_QUERY = { offline: true, staleTime: 60_000, refetchInterval: 15 * 60_000 };

type KnownWeather = Pick<Weather, "forecast" | "reports">;

/** The server's weather, with the user's own reports that have yet to reach it. */
export function useHuntWeather(huntId: string): KnownWeather {
  const { data } = useApi(getHuntWeather, { params: { id: huntId } }, WEATHER_QUERY);
  const queued = useQueued(windKind);
  const { id: userId, displayName } = useUser();
  return useMemo(() => {
    const own = queued
      .filter(({ payload }) => payload.huntId === huntId)
      .map(({ payload }) => ({ lat: null, lon: null, ...payload, userId, displayName }));
    return { forecast: data?.forecast ?? null, reports: [...own, ...(data?.reports ?? [])] };
  }, [data, queued, huntId, userId, displayName]);
}

/** The wind where the user stands. */
export function useWind(weather: KnownWeather): Wind | null {
  return useOwnPosition(useShallow(({ fix }) => chooseWind(weather, fix, serverNow())));
}
