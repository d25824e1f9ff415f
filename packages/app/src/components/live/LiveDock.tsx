import { travel } from "@hgm/shared/geo/measure";
import { DANGER_RANGE_M } from "@hgm/shared/rules/shot-sector";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { openSheet, showPoints, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useWide } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Inline } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { AimPanel } from "./AimPanel";
import { chatExtension } from "./extensions/chat";
import { leadingExtension } from "./extensions/leading";
import { reportsExtension } from "./extensions/reports";
import { GuideCard } from "./GuideCard";
import { Slot } from "./Slot";
import type { PartyProps } from "./subjects";
import { TargetCard } from "./TargetCard";

/** Opens the tool, with the map showing as far as the check's red reaches. */
function startAiming(): void {
  const { fix } = useOwnPosition.getState();
  const aim = { bearingDeg: 0, source: "compass", compassUnsure: false, held: false } as const;
  useLiveView.setState({ aim, selected: null });
  if (fix)
    showPoints([0, 90, 180, 270].map((bearing) => travel(fix, bearing, DANGER_RANGE_M * 1.05)));
}

/** The foot of the map: the Aim tool, or a card over the row of buttons. */
export function LiveDock(props: PartyProps): ReactElement {
  const { t } = useTranslation("live");
  const wide = useWide();
  const aim = useLiveView((view) => view.aim);
  const selected = useLiveView((view) => view.selected);
  const goal = useLiveView((view) => view.goal);
  const live = { hunt: props.hunt, ground: props.ground };

  if (aim) {
    return (
      <Scrolling>
        <AimPanel {...props} aim={aim} />
      </Scrolling>
    );
  }
  return (
    <>
      {selected ? (
        <Scrolling>
          <TargetCard key={selected.id} {...props} target={selected} />
        </Scrolling>
      ) : (
        goal && <GuideCard goal={goal} />
      )}
      <Inline gap="hair" align="flex-start" justify="space-around" style={styles.buttons}>
        {!wide && (
          <RoundButton
            large
            icon="people-outline"
            label={t("party.title")}
            testID="party"
            onPress={() => openSheet("party")}
          />
        )}
        <Slot name="Action" of={[reportsExtension]} props={live} />
        <RoundButton
          large
          icon="locate-outline"
          label={t("aim.action")}
          testID="aim"
          onPress={startAiming}
        />
        <Slot name="Action" of={[chatExtension]} props={live} />
        <Slot name="Action" of={[leadingExtension]} props={live} />
      </Inline>
    </>
  );
}

/** With large text, a card can be taller than the map. */
function Scrolling({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.shadowRoom}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Five buttons for gloves need all of a small phone's width.
  buttons: { marginHorizontal: -space.md + space.hair, pointerEvents: "box-none" },
  scroll: { flexGrow: 0, margin: -space.sm },
  shadowRoom: { padding: space.sm },
});
