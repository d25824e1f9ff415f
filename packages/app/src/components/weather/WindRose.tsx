import { COMPASS_POINTS } from "@hgm/shared/geo/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { BearingArrow } from "../live/BearingArrow";
import { Inline } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

export type WindOrigin = number | "calm";

const GRID: WindOrigin[][] = [
  [315, 0, 45],
  [270, "calm", 90],
  [225, 180, 135],
];

interface WindRoseProps {
  value: WindOrigin | undefined;
  onChange: (value: WindOrigin) => void;
}

/** Nine glove-sized keys, laid out as the map is. */
export function WindRose({ value, onChange }: WindRoseProps): ReactElement {
  const { t } = useTranslation(["weather", "live"]);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("report.direction")} style={styles.rose}>
      {GRID.map((row) => (
        <Inline key={row[0]} align="stretch">
          {row.map((origin) => {
            const point = origin === "calm" ? undefined : COMPASS_POINTS[origin / 45];
            const ink = origin === value ? "onAccent" : "text";
            return (
              <Tappable
                key={origin}
                role="radio"
                aria-checked={origin === value}
                testID={`wind-from-${point ?? origin}`}
                onPress={() => onChange(origin)}
                style={[styles.key, origin === value && styles.chosen]}
              >
                {origin !== "calm" && <BearingArrow degrees={origin + 180} color={ink} />}
                <Text variant="strong" color={ink} maxFontSizeMultiplier={1.3}>
                  {point ? t(`live:compass.${point}`) : t("wind.calm")}
                </Text>
              </Tappable>
            );
          })}
        </Inline>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rose: { gap: space.sm },
  key: {
    flex: 1,
    minHeight: target.glove,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.muted,
  },
  chosen: { backgroundColor: colors.green },
}));
