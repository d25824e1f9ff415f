import type { MapViewProps, Viewport } from "@hgm/map/contract";
import type { Feed } from "@hgm/map/feed";
import { boxesMeet } from "@hgm/shared/geo/tiles";
import { countriesIn } from "@hgm/shared/rules/layers";
import { COUNTRIES, type Country } from "@hgm/shared/schemas/layers";
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { serverUrl } from "../../services/api";
import { type Catalogue, useCatalogue } from "../../services/layers/catalogue";
import { mapboxLoader } from "../../services/layers/live-tiles";
import { rastersOf } from "../../services/layers/rasters";
import {
  baseStyleUnder,
  type Kind,
  kindOf,
  kindsOf,
  shownLayers,
} from "../../services/layers/selection";
import { useLayerHealth } from "../../services/layers/use-layer-health";
import { useBaseMapChoice } from "../../stores/base-map";
import { useOnline } from "../../stores/connection";
import { useMapDownloads } from "../../stores/map-downloads";
import { LayerChip } from "./LayerChip";
import { LayerNotes } from "./LayerNotes";
import { useHasBaseMap } from "./use-scheme";

const MAPBOX_FAILURE_SHOWN_MS = 20_000;

export interface BaseMapOptions {
  mapboxToken: string | null;
  /** The view at rest. */
  view: Feed<Viewport | null>;
  chip: boolean | "round";
}

export interface BaseMap {
  map: Pick<MapViewProps, "baseStyle" | "rasters" | "loadBaseTile" | "onTileError">;
  /** At the top right. */
  chip: ReactNode;
  /** At the bottom left, beside the scale bar. */
  credit: ReactNode;
}

/** The countries and downloads in view. Panning renders nothing until one of them changes. */
function useInView(view: BaseMapOptions["view"], catalogue: Catalogue | undefined) {
  const inView = useSyncExternalStore(view.subscribe, () => {
    const bounds = view.get()?.bounds;
    if (!bounds || !catalogue) return "";
    const grounds = Object.values(useMapDownloads.getState()).filter(({ plan }) =>
      boxesMeet(plan.box, bounds),
    );
    return [
      ...countriesIn(catalogue.coverage, bounds),
      ...grounds.map(({ groundId }) => groundId),
    ].join();
  });
  // Progress is left out, or each tile of a download would redraw the map.
  const progress = useMapDownloads(
    useShallow((all) => Object.values(all).flatMap(({ plan, state }) => [plan, state === "done"])),
  );
  return useMemo(() => {
    const names = inView.split(",");
    const downloads = progress.length > 0 ? Object.values(useMapDownloads.getState()) : [];
    return {
      countries: COUNTRIES.filter((country) => names.includes(country)),
      downloads: downloads.filter(({ groundId }) => names.includes(groundId)),
    };
  }, [inView, progress]);
}

/** Mapbox is called by the device itself, so only a failed tile tells of its trouble. */
function useMapboxFailure(): [hasFailed: boolean, note: () => void] {
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) return;
    const timer = setTimeout(() => setFailed(false), MAPBOX_FAILURE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [hasFailed]);
  return [hasFailed, () => setFailed(true)];
}

/** Everything that lies under the ground, with the controls that choose it. */
export function useBaseMap({ mapboxToken, view, chip }: BaseMapOptions): BaseMap {
  const choice = useBaseMapChoice();
  const catalogue = useCatalogue().data;
  const online = useOnline();
  const { countries, downloads } = useInView(view, catalogue);
  const [mapboxFailed, noteMapboxFailure] = useMapboxFailure();
  const { down, attempt, onTileError } = useLayerHealth(() => {
    const viewport = view.get();
    if (!viewport || !catalogue) return undefined;
    return { ...viewport, layers: shownLayers(catalogue, viewport, kindsOf(choice)) };
  }, online);

  const rasters = useMemo(() => {
    if (!catalogue) return [];
    const reaches = (country: Country, kind: Kind) =>
      online &&
      !catalogue.layers.some(
        (it) =>
          it.country === country && it.kind === kind && (down.includes(it.id) || !it.available),
      );
    const kinds = kindsOf(choice);
    return rastersOf({
      catalogue,
      server: serverUrl(),
      countries,
      kinds,
      downloads,
      reaches,
      attempt,
    });
  }, [catalogue, choice, countries, downloads, online, down, attempt]);

  const hasBaseMap =
    mapboxToken !== null || (kindOf(choice.style) !== undefined && rasters.length > 0);
  useEffect(() => useHasBaseMap.setState(hasBaseMap, true), [hasBaseMap]);

  const shared = { catalogue, view, hasToken: mapboxToken !== null, down: online ? down : [] };
  return {
    map: {
      baseStyle: baseStyleUnder(choice.style),
      rasters,
      loadBaseTile: mapboxLoader,
      onTileError: (id) => (id === "base" ? noteMapboxFailure() : onTileError()),
    },
    chip: <LayerChip {...shared} round={chip === "round"} />,
    credit: (
      <LayerNotes
        {...shared}
        creditOnly={!chip}
        mapboxFailed={mapboxFailed && online}
        hasDownload={!online && downloads.length > 0}
      />
    ),
  };
}
