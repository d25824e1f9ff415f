import type { Camera, CameraTarget, Insets, MapHandle } from "@hgm/map/contract";
import { toPosition } from "@hgm/shared/geo/measure";
import { boundsAround } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type RefObject, useEffect } from "react";
import { placeOf } from "../../services/live/painters";
import { showPoints, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { CLEAR_OF_BUTTONS } from "../map/MapControls";

const CLOSEST_FIT_ZOOM = 15;
const SETTLE_MS = 800;
/** Room for a marker and its label above the card. */
const CLEARANCE_PX = 60;

function framing([first, ...rest]: LatLon[]): CameraTarget | undefined {
  if (!first || rest.length === 0) return first && { centre: first };
  return {
    bounds: boundsAround([first, ...rest].map(toPosition)),
    maxZoom: CLOSEST_FIT_ZOOM,
    // The Aim tool puts the buttons away.
    margin: useLiveView.getState().aim ? undefined : CLEAR_OF_BUTTONS,
  };
}

/** Moves the map to what the user asked to see, and after the user while they follow. */
export function useCamera(
  map: RefObject<MapHandle | null>,
  covered: Pick<Insets, "top" | "bottom">,
): void {
  const shown = useLiveView((view) => view.shown);
  const selected = useLiveView((view) => view.selected);
  const following = useLiveView((view) => view.following);
  const released = useLiveView((view) => (view.selected || view.aim ? null : view.lifted));

  useEffect(() => {
    const target = framing(shown);
    if (!target) return;
    map.current?.show(target);
    // A card that opens with the request changes the free part of the map, so keep it a moment.
    const timer = setTimeout(() => useLiveView.setState({ shown: [] }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [map, shown, covered]);

  // The Aim tool zooms out to a shot's reach. Closing it brings back what the user was looking at.
  useEffect(() => {
    let kept: { camera?: Camera | null; following: boolean } = { following: false };
    return useLiveView.subscribe(({ aim }, before) => {
      if (aim && !before.aim)
        kept = { camera: map.current?.viewport(), following: before.following };
      if (aim || !before.aim || !kept.camera) return;
      map.current?.restore(kept.camera);
      useLiveView.setState({ shown: [], following: kept.following });
    });
  }, [map]);

  // A card must not cover what it tells of.
  useEffect(() => {
    const viewport = map.current?.viewport();
    if (!selected || !viewport) return;
    const place = placeOf(selected, useParty.getState());
    const [, south, , north] = viewport.bounds;
    const abovePx = ((place.lat - south) / (north - south)) * viewport.height;
    if (abovePx >= covered.bottom + CLEARANCE_PX) return;
    map.current?.show({ centre: place });
    if (!useLiveView.getState().following) useLiveView.setState({ lifted: place });
  }, [map, selected, covered.bottom]);

  // When the card has gone, what was lifted above it would be left under the chips.
  useEffect(() => {
    if (released) showPoints([released]);
  }, [released]);

  useEffect(() => {
    if (!following) return;
    const centre = (): void => {
      const { fix } = useOwnPosition.getState();
      if (fix) map.current?.show({ centre: fix });
    };
    centre();
    return useOwnPosition.subscribe(centre);
  }, [map, following, covered]);
}
