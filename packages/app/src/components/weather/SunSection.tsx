import { sunDay } from "@hgm/shared/rules/sun";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "../../i18n/format";
import { Banner } from "../ui/Banner";
import { Inline } from "../ui/Layout";
import { Section } from "../ui/Section";
import { StatTile } from "../ui/StatTile";

const PAIRS = [
  ["sunrise", "sunset"],
  ["dawn", "dusk"],
] as const;

export function SunSection({ place, now }: { place: LatLon; now: number }): ReactElement {
  const { t } = useTranslation("weather");
  const day = sunDay(place, new Date(now));
  return (
    <Section title={t("sun.title")} testID="sun">
      {day.polar && (
        <Banner
          icon={day.polar === "day" ? "sunny-outline" : "moon-outline"}
          message={t(`sun.${day.polar}`)}
        />
      )}
      {PAIRS.filter(([first]) => day[first]).map((pair) => (
        <Inline key={pair[0]} wrap align="stretch">
          {pair.map((name) => {
            const time = day[name];
            return (
              time && (
                <StatTile
                  key={name}
                  testID={name}
                  value={formatTime(time)}
                  label={t(`sun.${name}`)}
                />
              )
            );
          })}
        </Inline>
      ))}
    </Section>
  );
}
