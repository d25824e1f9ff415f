import { lightAt } from "@hgm/shared/rules/sun";
import { chooseWind, conditionsAt, forecastWind } from "@hgm/shared/rules/wind";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Forecast, Weather } from "@hgm/shared/schemas/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../i18n/format";
import { Banner } from "../ui/Banner";
import { Card, RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ForecastCredit } from "./ForecastCredit";
import { HourlyForecast } from "./HourlyForecast";
import { skyOf } from "./sky";
import { SunSection } from "./SunSection";
import { precipitationText, sourceText, temperatureText, windText } from "./wind-text";
import { WindArrow } from "./WindArrow";

interface WeatherViewProps {
  place: LatLon;
  /** Missing while it loads or when it cannot: the sun needs only the place. */
  weather: Weather | undefined;
  now: number;
}

export function WeatherView({ place, weather, now }: WeatherViewProps): ReactElement {
  const { t } = useTranslation("weather");
  const { forecast, problem, reports = [] } = weather ?? {};
  const reported = chooseWind({ forecast: null, reports }, place, now);
  return (
    <>
      {problem && (
        <Banner
          testID="weather-problem"
          tone={problem === "unavailable" ? "amber" : "neutral"}
          title={forecast ? undefined : t("problem.title")}
          message={t(`problem.${forecast ? "old" : problem}`)}
        />
      )}
      {forecast && <CurrentWeather forecast={forecast} place={place} now={now} />}
      {weather && (reported || !forecast) && (
        <Section title={t("wind.reported")} testID="reported-wind">
          <RowGroup>
            <Row
              leading={<WindArrow wind={reported} />}
              title={windText(reported)}
              subtitle={reported ? sourceText(reported, now) : t("wind.noneReported")}
            />
          </RowGroup>
        </Section>
      )}
      <SunSection place={place} now={now} />
      {forecast && (
        <>
          <HourlyForecast hourly={forecast.hourly} place={place} now={now} />
          <Text variant="small" color="faint" center>
            {t("fetched", { time: formatDateTime(forecast.fetchedAt) })}
          </Text>
          <ForecastCredit />
        </>
      )}
    </>
  );
}

function CurrentWeather(props: {
  forecast: Forecast;
  place: LatLon;
  now: number;
}): ReactElement | null {
  const { forecast, place, now } = props;
  const { t } = useTranslation("weather");
  const conditions = conditionsAt(forecast, now);
  if (!conditions) return null;
  const sky = skyOf(conditions.code, lightAt(place, new Date(now)) !== "night");
  const wind = forecastWind(forecast, now);
  const thisHour = forecast.hourly.filter(({ ts }) => Date.parse(ts) <= now).pop();
  return (
    <Section title={t("now")} testID="weather-now">
      <Card>
        <Inline gap="lg">
          {sky && <Icon name={sky.icon} size={48} color="text" />}
          <Column gap="hair" grow>
            <Text variant="display">{temperatureText(conditions.temperatureC)}</Text>
            {sky && <Text color="secondary">{t(`sky.${sky.name}`)}</Text>}
          </Column>
        </Inline>
        <Inline>
          <WindArrow wind={wind} />
          <Text variant="strong" style={{ flex: 1 }}>
            {windText(wind)}
          </Text>
        </Inline>
        <Inline>
          <Icon name="water-outline" />
          <Text style={{ flex: 1 }}>
            {t("precipitation")}: {precipitationText(thisHour?.precipitationMm ?? null)}
          </Text>
        </Inline>
      </Card>
    </Section>
  );
}
