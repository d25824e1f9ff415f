import { speciesName } from "@hgm/shared/rules/species";
import type { Burst } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatTime } from "../../../i18n/format";
import { makeStyles } from "../../../theme/theme";
import { radius, space } from "../../../theme/tokens";
import { Badge } from "../../ui/Badge";
import { Icon } from "../../ui/Icon";
import { Inline } from "../../ui/Layout";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { Thumb } from "../Thumb";

interface BurstCardProps {
  burst: Burst;
  camera: Camera | undefined;
  width: number;
  /** Undefined while nothing is being selected. */
  selected: boolean | undefined;
  onPress: (burstId: string) => void;
  onLongPress: (burstId: string) => void;
}

const STAND_INS = {
  pending: "hourglass-outline",
  ready: "image-outline",
  needsFfmpeg: "videocam-outline",
  failed: "alert-circle-outline",
} as const;

export const BurstCard = memo(function BurstCard(props: BurstCardProps): ReactElement {
  const { burst, camera, width, selected } = props;
  const { t, i18n } = useTranslation("cameras");
  const styles = useStyles();
  const isNew = camera !== undefined && burst.arrivedAt > camera.seenAt;
  const species = burst.species.map((key) => speciesName(key, i18n.language)).join(", ");
  const time = formatTime(burst.localTime);
  const traits = [
    burst.favourite && t("marks.favourite"),
    burst.hasVideo && t("kinds.video"),
    burst.count > 1 && t("pictures", { count: burst.count }),
  ].filter(Boolean);
  return (
    <Tappable
      testID="burst"
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}

      onPress={() => props.onPress(burst.id)}
      onLongPress={() => props.onLongPress(burst.id)}
      style={[styles.card, { width }]}
    >
      <Thumb url={burst.thumbUrl} icon={STAND_INS[burst.state]}>
        <Inline gap="xs" style={styles.top}>
          {isNew && (
            <View style={[styles.pill, styles.fresh]}>
              <Text variant="caption" color="onAccent">
                {t("new")}
              </Text>
            </View>
          )}
          <View style={styles.spacer} />
          {traits.length > 0 && (
            <View role="img" aria-label={traits.join(", ")} style={styles.pill}>
              {burst.favourite && <Icon name="star" size={14} color="white" />}
              {burst.hasVideo && <Icon name="play" size={14} color="white" />}
              {burst.count > 1 && <Icon name="copy-outline" size={14} color="white" />}
              {burst.count > 1 && (
                <Text variant="caption" color="white">
                  {burst.count}
                </Text>
              )}
            </View>
          )}
        </Inline>
        {selected !== undefined && (
          <View style={[styles.choice, selected && styles.chosen]}>
            <View style={[styles.tick, selected && styles.fresh]}>
              {selected && <Icon name="checkmark" size={20} color="onAccent" />}
            </View>
          </View>
        )}
      </Thumb>
      <View>
        <Text variant="strong" numberOfLines={2}>
          {species ? `${time} · ${species}` : time}
        </Text>
        <Text variant="small" color="faint" numberOfLines={2}>
          {camera?.name}
        </Text>
      </View>
      {burst.doubtful && (
        <Inline>
          <Badge tone="amber" icon="time-outline" label={t("doubt.badge")} />
        </Inline>
      )}
    </Tappable>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: space.xs },
  top: { position: "absolute", top: space.xs, left: space.xs, right: space.xs },
  spacer: { flex: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: space.xxl,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.black,
  },
  fresh: { backgroundColor: colors.green },
  choice: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    padding: space.xs,
    borderWidth: 3,
    borderColor: "transparent",
    borderRadius: radius.button,
  },
  chosen: { borderColor: colors.green },
  tick: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
