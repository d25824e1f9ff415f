import { lightAt } from "@hgm/shared/rules/sun";
import { isCalm, windOf } from "@hgm/shared/rules/wind";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Conditions } from "@hgm/shared/schemas/weather";
import { HOUR_MS } from "@hgm/shared/time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDay, formatTime } from "../../i18n/format";
import { space, target } from "../../theme/tokens";
import { RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { skyOf } from "./sky";
import { precipitationText, speedText, temperatureText, windText } from "./wind-text";
import { WindArrow } from "./WindArrow";

const HOURS_SHOWN = 48;

interface HourlyForecastProps {
  hourly: Conditions[];
  place: LatLon;
  now: number;
}

export function HourlyForecast({ hourly, place, now }: HourlyForecastProps): ReactElement[] {
  const days = new Map<string, Conditions[]>();
  const coming = hourly.filter(({ ts }) => Date.parse(ts) + HOUR_MS > now).slice(0, HOURS_SHOWN);
  for (const hour of coming) {
    const day = formatDay(hour.ts);
    days.set(day, [...(days.get(day) ?? []), hour]);
  }
  return Array.from(days, ([day, hours]) => (
    <Section key={day} title={day}>
      <RowGroup>
        {hours.map((hour) => (
          <HourRow key={hour.ts} hour={hour} place={place} />
        ))}
      </RowGroup>
    </Section>
  ));
}

function HourRow({ hour, place }: { hour: Conditions; place: LatLon }): ReactElement {
  const { t } = useTranslation("weather");
  const sky = skyOf(hour.code, lightAt(place, new Date(hour.ts)) !== "night");
  const wind = windOf(hour);
  return (
    <Inline gap="md" testID="hour" style={styles.row}>
      <Text variant="strong" style={styles.figures}>
        {formatTime(hour.ts)}
      </Text>
      {sky && (
        <View accessible role="img" aria-label={t(`sky.${sky.name}`)}>
          <Icon name={sky.icon} />
        </View>
      )}
      <Column gap="hair" style={styles.air}>
        <Text style={styles.figures}>{temperatureText(hour.temperatureC)}</Text>
        <Text variant="small" color="faint">
          {precipitationText(hour.precipitationMm)}
        </Text>
      </Column>
      <Column gap="hair" grow align="flex-end">
        <Text style={styles.end}>
          {wind || hour.windSpeedMs === null ? windText(wind) : speedText(hour.windSpeedMs)}
        </Text>
        {hour.windGustMs !== null && !isCalm({ speedMs: hour.windGustMs }) && (
          <Text variant="small" color="faint" style={styles.end}>
            {t("gusts", { speed: speedText(hour.windGustMs) })}
          </Text>
        )}
      </Column>
      <WindArrow wind={wind} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: target.glove, paddingHorizontal: space.md, paddingVertical: space.xs },
  figures: { fontVariant: ["tabular-nums"] },
  air: { minWidth: target.glove },
  end: { textAlign: "right" },
});
