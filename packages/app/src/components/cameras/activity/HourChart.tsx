import type { Activity } from "@hgm/shared/schemas/camera-media";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatTime } from "../../../i18n/format";
import { makeStyles } from "../../../theme/theme";
import { radius, space } from "../../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { Column, Inline } from "../../ui/Layout";
import { Text } from "../../ui/Text";

type Sun = Pick<Activity, "sunriseH" | "sunsetH" | "polarNight">;

const BAR_HEIGHT = 150;
const share = (hours: number) => `${(hours / 24) * 100}%` as const;

/** A time of day, from hours after midnight. Seconds are dropped, as on a clock. */
export function hourText(hours: number): string {
  return formatTime(new Date(2000, 0, 1, 0, Math.floor(hours * 60)));
}

/** In a northern summer the sun sets after midnight, and the night is one short stretch. */
export function nightOf({ sunriseH, sunsetH, polarNight }: Sun): [from: number, to: number][] {
  if (sunriseH === null || sunsetH === null) return polarNight ? [[0, 24]] : [];
  return sunsetH < sunriseH
    ? [[sunsetH, sunriseH]]
    : [
        [0, sunriseH],
        [sunsetH, 24],
      ];
}

export function HourChart({ hours, sun }: { hours: number[]; sun: Sun }): ReactElement {
  const { t } = useTranslation("cameras");
  const styles = useStyles();
  const most = Math.max(1, ...hours);
  const spoken = hours.flatMap((count, hour) =>
    count ? `${hourText(hour)}: ${t("activity.visits", { count })}` : [],
  );
  const { sunriseH, sunsetH } = sun;

  return (
    <Column gap="xs">
      <View role="img" aria-label={spoken.join(", ")} testID="hour-chart" style={styles.plot}>
        {nightOf(sun).map(([from, to]) => (
          <View key={from} style={[styles.night, { left: share(from), width: share(to - from) }]} />
        ))}
        {[sunriseH, sunsetH].map(
          (at) => at !== null && <View key={at} style={[styles.sunLine, { left: share(at) }]} />,
        )}
        {hours.map((count, hour) => (
          <View key={hour} style={styles.hour}>
            {count > 0 && (most < 100 || count === most) && (
              <Text
                variant="caption"
                color="secondary"
                center
                allowFontScaling={false}
                style={[styles.count, most >= 10 && styles.narrow]}
              >
                {count}
              </Text>
            )}
            <View style={[styles.bar, { height: (count / most) * BAR_HEIGHT }]} />
          </View>
        ))}
      </View>
      <Inline justify="space-between" aria-hidden>
        {["00", "06", "12", "18", "24"].map((hour) => (
          <Text key={hour} variant="caption" color="faint">
            {hour}
          </Text>
        ))}
      </Inline>
      <Inline wrap gap="xs">
        <Icon name="sunny-outline" size={18} color="amber" />
        <Text variant="small" color="secondary" style={styles.legend}>
          {sunriseH !== null && sunsetH !== null
            ? t("activity.sun", { sunrise: hourText(sunriseH), sunset: hourText(sunsetH) })
            : t(sun.polarNight ? "activity.polarNight" : "activity.polarDay")}
        </Text>
      </Inline>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: {
    height: BAR_HEIGHT + space.big,
    flexDirection: "row",
    alignItems: "flex-end",
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
    backgroundColor: colors.amberSoft,
  },
  night: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.muted },
  sunLine: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.amber },
  hour: { flex: 1, alignItems: "center" },
  count: { width: space.huge },
  narrow: { fontSize: 10 },
  bar: {
    width: "76%",
    borderTopLeftRadius: radius.button / 2,
    borderTopRightRadius: radius.button / 2,
    backgroundColor: colors.green,
  },
  legend: { flex: 1 },
}));
