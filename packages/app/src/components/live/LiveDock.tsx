import { travel } from "@hgm/shared/geo/measure";
import { DANGER_RANGE_M } from "@hgm/shared/rules/shot-sector";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { openSheet, showPoints, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useWide } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { MapDock } from "../map/MapDock";
import { Inline } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { TextLimit } from "../ui/text-size";
import { AimPanel } from "./AimPanel";
import { chatExtension } from "./extensions/chat";
import { leadingExtension } from "./extensions/leading";
import { reportsExtension } from "./extensions/reports";
import { GuideCard } from "./GuideCard";
import { Slot } from "./Slot";
import type { PartyProps } from "./subjects";
import { TargetCard } from "./TargetCard";

/** What five labels need at normal text size, in the wordiest language. */
const BUTTON_ROW_WIDTH_PX = 310;

/** Opens the tool, with the map showing as far as the check's red reaches. */
function startAiming(): void {
  const { fix } = useOwnPosition.getState();
  const aim = { bearingDeg: 0, source: "compass", compassUnsure: false, held: false } as const;
  useLiveView.setState({ aim, selected: null });
  if (fix)
    showPoints([0, 90, 180, 270].map((bearing) => travel(fix, bearing, DANGER_RANGE_M * 1.05)));
}

/** The foot of the map: the Aim tool, or a card over the row of buttons. */
export function LiveDock({
  onHeight,
  ...props
}: PartyProps & { onHeight: (height: number) => void }): ReactElement {
  const { t } = useTranslation("live");
  const wide = useWide();
  const labelLimit = Math.max(1, useWindowDimensions().width / BUTTON_ROW_WIDTH_PX);
  const aim = useLiveView((view) => view.aim);
  const selected = useLiveView((view) => view.selected);
  const goal = useLiveView((view) => view.goal);
  const live = { hunt: props.hunt, ground: props.ground };

  if (aim)
    return <MapDock card={<AimPanel {...props} aim={aim} />} maxHeight="80%" onHeight={onHeight} />;
  const card = selected ? (
    <TargetCard key={selected.id} {...props} target={selected} />
  ) : (
    goal && <GuideCard goal={goal} />
  );
  return (
    <MapDock card={card} onHeight={onHeight}>
      <TextLimit value={labelLimit}>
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
      </TextLimit>
    </MapDock>
  );
}

const styles = StyleSheet.create({
  // Five buttons for gloves need all of a small phone's width.
  buttons: { marginHorizontal: space.hair, marginBottom: space.sm, pointerEvents: "box-none" },
});
