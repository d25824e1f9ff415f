import type { MapHandle } from "@hgm/map/contract";
import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { showPoints, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { space } from "../../theme/tokens";
import { buttonsFitting, ZoomButtons } from "../map/MapControls";
import { Column } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";

interface CameraButtonsProps {
  map: RefObject<MapHandle | null>;
  bottom: number;
  /** The height that is free for them. On a small phone the zoom buttons give way first. */
  room: number;
}

function showEveryone(): void {
  const { fix } = useOwnPosition.getState();
  showPoints([...Object.values(useParty.getState().fixes), ...(fix ? [fix] : [])]);
}

export function CameraButtons({ map, bottom, room }: CameraButtonsProps): ReactElement | null {
  const { t } = useTranslation("live");
  const following = useLiveView((view) => view.following);
  // A card lifts them to the middle of the map, where they would hide what it tells of.
  const aside = useLiveView((view) => view.aim !== null || view.selected !== null);
  const located = useOwnPosition((own) => own.fix !== null);
  const fitting = buttonsFitting(room);
  if (aside || fitting < 2) return null;
  return (
    <Column gap="sm" style={[styles.buttons, { bottom: bottom + space.md }]}>
      {fitting >= 4 && <ZoomButtons onZoom={(levels) => map.current?.zoomBy(levels)} />}
      <RoundButton
        icon="scan-outline"
        label={t("map.everyone")}
        testID="show-party"
        onPress={showEveryone}
      />
      <RoundButton
        role="switch"
        aria-checked={following}
        icon={following ? "navigate" : "navigate-outline"}
        tone={following ? "green" : "neutral"}
        label={t("map.follow")}
        testID="follow"
        disabled={!located}
        onPress={() => useLiveView.setState({ following: !following })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: "absolute", right: space.md, pointerEvents: "box-none" },
});
