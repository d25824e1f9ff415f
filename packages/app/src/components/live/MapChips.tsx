import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { stopAiming } from "../../stores/live-view";
import { space, target } from "../../theme/tokens";
import { Inline } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { ToastPlace } from "../ui/Toasts";
import { WindChip } from "../weather/WindChip";
import { leadingExtension } from "./extensions/leading";
import { Slot } from "./Slot";
import { StandChip } from "./StandChip";
import type { PartyProps } from "./subjects";

interface MapChipsProps extends PartyProps {
  /** `compact` fits one row, and `none` leaves the map to a card. */
  mode: "full" | "compact" | "none" | "aiming";
  news: boolean;
  onHeight: (height: number) => void;
}

/** What floats at the top of the live map. The layer chip, at its right, is the map's own. */
export function MapChips({ mode, news, onHeight, ...props }: MapChipsProps): ReactElement {
  const { t } = useTranslation("live");
  const live = { hunt: props.hunt, ground: props.ground };
  const compact = mode !== "full";
  const chips = (
    <>
      <Slot name="Chip" props={{ ...live, compact }} />
      <StandChip {...props} compact={compact} />
    </>
  );
  return (
    <View style={styles.top}>
      {mode === "aiming" && (
        <Inline align="flex-start" justify="space-between" style={styles.loose}>
          <RoundButton
            icon="close"
            label={t("aim.close")}
            testID="aim-close"
            onPress={stopAiming}
          />
          {/* The call for a cease-fire or for help is never put away. */}
          <Slot name="Action" of={[leadingExtension]} props={live} />
        </Inline>
      )}
      {/* Hidden and not removed, so that a message that was put away stays away. */}
      <View
        style={[styles.rows, (mode === "none" || mode === "aiming") && styles.hidden]}
        onLayout={(event) => onHeight(Math.round(event.nativeEvent.layout.height))}
      >
        <Inline wrap gap={compact ? "xs" : "sm"} style={compact ? styles.oneRow : styles.firstRow}>
          <WindChip huntId={live.hunt.id} compact={compact} />
          {compact && chips}
        </Inline>
        {!compact && (
          <Inline wrap style={styles.secondRow}>
            {chips}
          </Inline>
        )}
        <View style={[styles.loose, !news && styles.hidden]}>
          <Slot name="News" props={{ ...live, compact }} />
        </View>
      </View>
      {/* It may cover the chips for a moment, but never the alarm button. */}
      <ToastPlace style={mode === "aiming" ? null : styles.overChips} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: "absolute",
    top: space.md,
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: "box-none",
  },
  rows: { pointerEvents: "box-none" },
  overChips: { position: "absolute", top: 0, left: 0, right: 0 },
  hidden: { display: "none" },
  loose: { pointerEvents: "box-none" },
  firstRow: { marginBottom: space.sm, maxWidth: "55%", pointerEvents: "box-none" },
  secondRow: { marginBottom: space.sm, pointerEvents: "box-none" },
  oneRow: {
    marginBottom: space.sm,
    marginRight: target.normal + space.xs,
    pointerEvents: "box-none",
  },
});
