import type { MapHandle, MapLayer, MapPress } from "@hgm/map/contract";
import { bearingDeg } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { stopAiming, turnAim, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { space, target, width } from "../../theme/tokens";
import { GroundMap } from "../map/GroundMap";
import { Inline } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { WindChip } from "../weather/WindChip";
import { CameraButtons } from "./CameraButtons";
import { leadingExtension } from "./extensions/leading";
import { LiveDock } from "./LiveDock";
import { EXTENSIONS, Slot } from "./Slot";
import { StandChip } from "./StandChip";
import type { PartyProps } from "./subjects";
import { tappedObject, tappedSpot } from "./tapped-target";
import { useCamera } from "./use-camera";
import { useLiveLayers } from "./use-live-layers";

/** Until it has been measured, so that the map opens on the part that stays free. */
const BUTTON_ROW_PX = 86;
const ROOMY_PX = 380;

function aimAt(point: LatLon): void {
  const { fix } = useOwnPosition.getState();
  if (fix) turnAim(bearingDeg(fix, point));
}

export function LiveMap(props: PartyProps): ReactElement {
  const { hunt, ground } = props;
  const { t } = useTranslation("live");
  const map = useRef<MapHandle>(null);
  const [dockHeight, setDockHeight] = useState(BUTTON_ROW_PX);
  const [mapHeight, setMapHeight] = useState(0);
  const selectedId = useLiveView((view) => view.selected?.id);
  const aiming = useLiveView((view) => view.aim !== null);
  // On a small phone a card and the chips together would leave no map.
  const cramped = mapHeight - dockHeight < ROOMY_PX;
  const busy = aiming || (selectedId !== undefined && cramped);
  const padding = useMemo(
    () => ({ top: busy ? 0 : target.normal + space.md, bottom: dockHeight }),
    [busy, dockHeight],
  );

  const added = EXTENSIONS.flatMap((extension) => extension.useLayers?.({ hunt, ground }) ?? []);
  const sameWhileUnchanged = useShallow((all: MapLayer[]) => all);
  const layers = sameWhileUnchanged([...added, ...useLiveLayers(props)]);
  useCamera(map, dockHeight);

  function onPress(press: MapPress): void {
    const { aim, selected } = useLiveView.getState();
    if (aim) return aimAt(press.point);
    const spot = selected ? null : tappedSpot(press, ground);
    useLiveView.setState({ selected: tappedObject(press, ground, layers) ?? spot });
  }

  return (
    <View style={styles.fill} onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}>
      <GroundMap
        ref={map}
        {...{ ground, layers, padding, selectedId, onPress }}
        controls={false}
        chip={!busy}
        onDrag={({ point }) => aimAt(point)}
        onUserMove={() => useLiveView.setState({ following: false, shown: [] })}
      >
        {aiming ? (
          <Inline align="flex-start" justify="space-between" style={styles.corners}>
            <RoundButton
              icon="close"
              label={t("aim.close")}
              testID="aim-close"
              onPress={stopAiming}
            />
            {/* The call for a cease-fire or for help is never put away. */}
            <Slot name="Action" of={[leadingExtension]} props={{ hunt, ground }} />
          </Inline>
        ) : (
          <View style={[styles.chips, busy && styles.hidden]}>
            <WindChip huntId={hunt.id} />
            <StandChip {...props} />
            <Slot name="Chip" props={{ hunt, ground }} />
          </View>
        )}
        <CameraButtons map={map} bottom={dockHeight} room={mapHeight - dockHeight - padding.top} />
        <View style={styles.foot}>
          <View
            style={styles.dock}
            onLayout={(event) => setDockHeight(Math.round(event.nativeEvent.layout.height))}
          >
            <LiveDock {...props} />
          </View>
        </View>
      </GroundMap>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corners: {
    position: "absolute",
    top: space.md,
    left: space.md,
    right: space.md,
    pointerEvents: "box-none",
  },
  hidden: { display: "none" },
  chips: {
    position: "absolute",
    top: space.md,
    left: space.md,
    maxWidth: "50%",
    alignItems: "flex-start",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  foot: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  dock: {
    width: "100%",
    maxWidth: width.dialog,
    maxHeight: "100%",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: "box-none",
  },
});
