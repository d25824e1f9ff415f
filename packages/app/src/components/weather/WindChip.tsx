import { conditionsAt } from "@hgm/shared/rules/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { openSheet } from "../../stores/live-view";
import { makeStyles } from "../../theme/theme";
import { lifted, radius, space, target } from "../../theme/tokens";
import { Column } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useHuntWeather, useWind } from "./use-hunt-weather";
import { sourceText, temperatureText, windText } from "./wind-text";
import { WindArrow } from "./WindArrow";

export function WindChip({ huntId }: { huntId: string }): ReactElement {
  const { t } = useTranslation("weather");
  const styles = useStyles();
  const now = useNow(30_000);
  const weather = useHuntWeather(huntId);
  const wind = useWind(weather);
  const celsius = (weather.forecast && conditionsAt(weather.forecast, now))?.temperatureC ?? null;
  return (
    <Tappable testID="wind-chip" style={styles.chip} onPress={() => openSheet("wind")}>
      <WindArrow wind={wind} />
      <Column gap="hair" style={styles.words}>
        <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.wind}>
          {windText(wind)}
          {celsius !== null && ` · ${temperatureText(celsius)}`}
        </Text>
        <Text variant="caption" color="faint" maxFontSizeMultiplier={1.4}>
          {wind ? sourceText(wind, now) : t("wind.tapToReport")}
        </Text>
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    ...lifted,
    minHeight: target.normal,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet + space.sm,
    backgroundColor: colors.surface,
  },
  words: { flexShrink: 1, gap: 0 },
  wind: { fontWeight: "700" },
}));
