import type { DogTrack } from "@hgm/shared/schemas/dogs";
import { MINUTE_MS } from "@hgm/shared/time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatTime } from "../../i18n/format";
import { makeStyles } from "../../theme/theme";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

const MAX_BARS = 60;

/** Barks per minute through the day. Each bar is the loudest minute of its stretch. */
export function BarkChart({
  track,
  from,
  to,
}: {
  track: DogTrack;
  from: string;
  to: string;
}): ReactElement {
  const { t } = useTranslation("dogs");
  const styles = useStyles();
  const minuteOf = (moment: string): number => Math.floor(Date.parse(moment) / MINUTE_MS);
  const minutes = minuteOf(to) - minuteOf(from) + 1;
  const perBar = Math.ceil(minutes / MAX_BARS);
  const bars = Array<number>(Math.ceil(minutes / perBar)).fill(0);
  for (const { ts, barks } of track.barkMinutes) {
    const index = Math.floor((minuteOf(ts) - minuteOf(from)) / perBar);
    bars[index] = Math.max(bars[index] ?? 0, barks);
  }
  const peak = Math.max(...bars);
  const caption = t("day.peak", { peak });

  return (
    <Column gap="xs">
      <Text variant="small" color="faint">
        {caption}
      </Text>
      <View role="img" aria-label={caption} testID="bark-chart" style={styles.plot}>
        {bars.map((barks, index) => (
          <View key={index} style={[styles.bar, { height: `${(100 * barks) / peak}%` }]} />
        ))}
      </View>
      <Inline justify="space-between">
        {[from, (Date.parse(from) + Date.parse(to)) / 2, to].map((moment, index) => (
          <Text key={index} variant="caption" color="faint">
            {formatTime(moment)}
          </Text>
        ))}
      </Inline>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: {
    height: 96,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2, backgroundColor: colors.green },
}));
