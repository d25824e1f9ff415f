import { getGround } from "@hgm/shared/api/grounds";
import { getHunt } from "@hgm/shared/api/hunts";
import { getGroundWeather, getHuntWeather } from "@hgm/shared/api/weather";
import { centreOf } from "@hgm/shared/geo/outline";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { errorText } from "../../services/errors";
import { useApi } from "../../services/queries";
import { Banner } from "../ui/Banner";
import { Loaded, LoadingState } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { WEATHER_QUERY } from "./use-hunt-weather";
import { WeatherView } from "./WeatherView";

/** A ground's weather. Guests know only their hunt, so it can be asked for by either. */
export function WeatherScreen({ of }: { of: "ground" | "hunt" }): ReactElement {
  const { t } = useTranslation(["weather", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow(60_000);
  const hunt = useApi(getHunt, { params: { id } }, { enabled: of === "hunt" });
  const groundId = of === "hunt" ? hunt.data?.groundId : id;
  const ground = useApi(getGround, { params: { id: groundId ?? "" } }, { enabled: !!groundId });
  const weather = useApi(
    of === "hunt" ? getHuntWeather : getGroundWeather,
    { params: { id } },
    WEATHER_QUERY,
  );
  const place = weather.data?.centre ?? (ground.data && centreOf(ground.data.boundary));

  return (
    <Screen title={t("title")} subtitle={ground.data?.name} back={`/${of}s/${id}`} testID="weather">
      <Loaded query={{ data: place, error: weather.error, refetch: weather.refetch }}>
        {(centre) => (
          <>
            {weather.error && (
              <Banner
                tone="amber"
                message={errorText(weather.error)}
                action={{ label: t("common:retry"), onPress: () => void weather.refetch() }}
              />
            )}
            <WeatherView place={centre} weather={weather.data} now={now} />
            {weather.isPending && <LoadingState />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
