import type { CameraTarget, MapHandle } from "@hgm/map/contract";
import { toPosition } from "@hgm/shared/geo/measure";
import { boundsAround } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type RefObject, useEffect } from "react";
import { useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";

const CLOSEST_FIT_ZOOM = 15;

function framing([first, ...rest]: LatLon[]): CameraTarget | undefined {
  if (!first || rest.length === 0) return first && { centre: first };
  return { bounds: boundsAround([first, ...rest].map(toPosition)), maxZoom: CLOSEST_FIT_ZOOM };
}

/** Moves the map to what the user asked to see, and after the user while they follow. */
export function useCamera(map: RefObject<MapHandle | null>, coveredPx: number): void {
  const shown = useLiveView((view) => view.shown);
  const following = useLiveView((view) => view.following);

  useEffect(() => {
    const target = framing(shown);
    if (!target) return;
    // A card that opens with the request changes the free part of the map, so wait for its size.
    const timer = setTimeout(() => {
      map.current?.show(target, { animate: true });
      useLiveView.setState({ shown: [] });
    }, 100);
    return () => clearTimeout(timer);
  }, [map, shown, coveredPx]);

  useEffect(() => {
    if (!following) return;
    const centre = (): void => {
      const { fix } = useOwnPosition.getState();
      if (fix) map.current?.show({ centre: fix }, { animate: true });
    };
    centre();
    return useOwnPosition.subscribe(centre);
  }, [map, following, coveredPx]);
}
