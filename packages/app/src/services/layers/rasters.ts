import type { RasterLayer } from "@hgm/map/contract";
import type { DownloadPart } from "@hgm/shared/rules/map-download";
import type { Country, NationalLayer } from "@hgm/shared/schemas/layers";
import type { MapDownload } from "../../stores/map-downloads";
import type { Catalogue } from "./catalogue";
import { nationalLoader } from "./live-tiles";
import { mapZoomBeyond, type Kind } from "./selection";
import { tileStore } from "./tile-store";

/** A download that ends further out than this is only an overview, and hides nothing sharper. */
const DETAILED_FROM_ZOOM = 13;

export interface RasterSources {
  catalogue: Catalogue;
  server: string;
  countries: readonly Country[];
  kinds: readonly Kind[];
  downloads: readonly Pick<MapDownload, "groundId" | "plan" | "state">[];
  /** Whether a country's layers of a kind can be fetched now. */
  reaches(country: Country, kind: Kind): boolean;
  /** Raised to have the map ask again for tiles that failed. */
  attempt: number;
}

function liveRaster(sources: RasterSources, layer: NationalLayer): RasterLayer {
  return {
    id: `${layer.id}-${sources.attempt}`,
    tiles: `${sources.server}/tiles/${layer.id}/{z}/{x}/{y}`,
    minzoom: layer.minZoom,
    maxzoom: layer.maxZoom,
    bounds: layer.bounds,
    loadTile: nationalLoader(layer, sources.catalogue.coverage),
  };
}

function storedRaster(
  download: RasterSources["downloads"][number],
  part: DownloadPart,
  isReached: boolean,
): RasterLayer {
  const { groundId, plan, state } = download;
  const maxzoom = part.blocks.at(-1)!.z;
  return {
    // A map remembers which tiles were lacking, so a finished download comes as a new source.
    id: `${part.layer}-${state === "done" ? "whole" : "part"}-${groundId}`,
    ...tileStore.sourceOf({ groundId, layer: part.layer }),
    minzoom: part.blocks[0]!.z,
    maxzoom,
    bounds: plan.box,
    hiddenFromZoom: isReached ? mapZoomBeyond(maxzoom) : undefined,
  };
}

function stackOf(sources: RasterSources, country: Country, kind: Kind): RasterLayer[] {
  const isReached = sources.reaches(country, kind);
  const fits = (part: DownloadPart) =>
    part.country === country &&
    (part.kind === kind || (part.kind === "substitute" && kind === "topo" && !isReached));
  const stored = sources.downloads.flatMap((download) =>
    download.plan.parts.filter(fits).map((part) => storedRaster(download, part, isReached)),
  );
  const live = sources.catalogue.layers
    .filter((layer) => layer.available && layer.country === country && layer.kind === kind)
    .map((layer) => liveRaster(sources, layer));
  // Downloaded detail lies on top, or the map would cover it with a blurred tile seen before.
  const isDetailed = ({ maxzoom = 0 }: RasterLayer) => maxzoom >= DETAILED_FROM_ZOOM;
  return [...stored.filter((raster) => !isDetailed(raster)), ...live, ...stored.filter(isDetailed)];
}

/** The national layers of a map, from the gateway and from downloads, lowest first. */
export function rastersOf(sources: RasterSources): RasterLayer[] {
  return sources.kinds.flatMap((kind) =>
    sources.countries.flatMap((country) => stackOf(sources, country, kind)),
  );
}
