import type { MapHandle, MapLayer, MapPress } from "@hgm/map/contract";
import { bearingDeg } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useTight } from "../../hooks/use-tight";
import { turnAim, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { space, target } from "../../theme/tokens";
import { GroundMap } from "../map/GroundMap";
import { CameraButtons } from "./CameraButtons";
import { LiveDock } from "./LiveDock";
import { MapChips } from "./MapChips";
import { EXTENSIONS } from "./Slot";
import type { PartyProps } from "./subjects";
import { tappedObject, tappedSpot } from "./tapped-target";
import { useCamera } from "./use-camera";
import { useLiveLayers } from "./use-live-layers";

/** Until they have been measured, so that the map opens on the part that stays free. */
const BUTTON_ROW_PX = 86;
const CHIP_ROWS_PX = 2 * (target.normal + space.sm);
const ROOMY_PX = 380;
/** With less map than this, a message is left to the Chat button's count, and a guide hides the chips. */
const SCANT_PX = 250;

function aimAt(point: LatLon): void {
  const { fix } = useOwnPosition.getState();
  if (fix) turnAim(bearingDeg(fix, point));
}

export function LiveMap(props: PartyProps): ReactElement {
  const { hunt, ground } = props;
  const map = useRef<MapHandle>(null);
  const [dockHeight, setDockHeight] = useState(BUTTON_ROW_PX);
  const [chipsHeight, setChipsHeight] = useState(CHIP_ROWS_PX);
  const [mapHeight, setMapHeight] = useState(0);
  const selectedId = useLiveView((view) => view.selected?.id);
  const aiming = useLiveView((view) => view.aim !== null);
  const guided = useLiveView((view) => view.goal !== null);
  // On a small phone a card and the chips together would leave no map.
  const cramped = mapHeight - dockHeight < ROOMY_PX;
  const scant = mapHeight - dockHeight < SCANT_PX;
  const busy = aiming || (selectedId !== undefined && cramped) || (guided && scant);
  const compact = useTight() || mapHeight - BUTTON_ROW_PX < ROOMY_PX;
  const mode = aiming ? "aiming" : busy ? "none" : compact ? "compact" : "full";
  const padding = useMemo(
    () => ({ top: busy ? 0 : chipsHeight, bottom: dockHeight }),
    [busy, chipsHeight, dockHeight],
  );

  const added = EXTENSIONS.flatMap((extension) => extension.useLayers?.({ hunt, ground }) ?? []);
  const sameWhileUnchanged = useShallow((all: MapLayer[]) => all);
  const layers = sameWhileUnchanged([...added, ...useLiveLayers(props)]);
  useCamera(map, padding);

  function onPress(press: MapPress): void {
    const { aim, selected } = useLiveView.getState();
    if (aim) return aimAt(press.point);
    const spot = selected ? null : tappedSpot(press, ground);
    useLiveView.setState({ selected: tappedObject(press, ground, layers) ?? spot });
  }

  return (
    <View style={{ flex: 1 }} onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}>
      <GroundMap
        ref={map}
        {...{ ground, layers, padding, selectedId, onPress }}
        controls={false}
        chip={!busy && (compact ? "round" : true)}
        onDrag={({ point }) => aimAt(point)}
        onUserMove={() => useLiveView.setState({ following: false, shown: [], lifted: null })}
      >
        <CameraButtons
          map={map}
          bottom={dockHeight}
          room={mapHeight - dockHeight - chipsHeight - space.md}
        />
        <MapChips {...props} mode={mode} news={!scant} onHeight={setChipsHeight} />
        <LiveDock {...props} onHeight={setDockHeight} />
      </GroundMap>
    </View>
  );
}
