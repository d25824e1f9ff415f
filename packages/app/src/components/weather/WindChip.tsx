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
import { sourceText, speedText, temperatureText, windText } from "./wind-text";
import { WindArrow } from "./WindArrow";

export function WindChip({ huntId, compact }: { huntId: string; compact: boolean }): ReactElement {
  const { t } = useTranslation("weather");
  const styles = useStyles();
  const now = useNow(30_000);
  const weather = useHuntWeather(huntId);
  const wind = useWind(weather);
  const celsius = (weather.forecast && conditionsAt(weather.forecast, now))?.temperatureC ?? null;
  const conditions = [windText(wind), celsius !== null && temperatureText(celsius)]
    .filter(Boolean)
    .join(" · ");
  const source = wind ? sourceText(wind, now) : t("wind.tapToReport");
  const brief = wind ? speedText(wind.speedMs) : t("wind.title");
  return (
    <Tappable
      testID="wind-chip"
      aria-label={compact ? `${brief}: ${conditions}. ${source}` : undefined}
      style={[styles.chip, compact && styles.compact]}
      onPress={() => openSheet("wind")}
    >
      <WindArrow wind={wind} />
      <Column gap="hair" style={styles.words}>
        <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.wind}>
          {compact ? brief : conditions}
        </Text>
        {!compact && (
          <Text variant="caption" color="faint">
            {source}
          </Text>
        )}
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
  compact: { gap: space.xs, paddingLeft: space.sm, paddingRight: space.md },
  words: { flexShrink: 1, gap: 0 },
  wind: { fontWeight: "700" },
}));
