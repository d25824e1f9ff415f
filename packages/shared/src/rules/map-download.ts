import type { Bounds } from "../geo/rings";
import { blockOver, blockSize, widenBox, type TileBlock } from "../geo/tiles";
import type { Country, Coverage, NationalLayer } from "../schemas/layers";
import { highestAllowed, layersIn } from "./layers";

/** Wounded game and dogs leave the ground, so the map goes on a little beyond it. */
const MARGIN_M = 1000;
const OVERVIEW_ZOOM = 8;
/** About a metre to the pixel. Closer than that, tiles are enlarged. */
const DETAIL_ZOOM = 16;
export const MAX_DOWNLOAD_TILES = 12_000;

export interface DownloadPart {
  layer: string;
  country: Country;
  kind: NationalLayer["kind"];
  blocks: TileBlock[];
}

/** What will not be in the download, and why. */
export interface DownloadGap {
  country: Country;
  kind: NationalLayer["kind"];
  reason: "not_set_up" | "forbidden" | "detail_forbidden" | "substituted" | "too_large";
}

export interface DownloadPlan {
  box: Bounds;
  parts: DownloadPart[];
  gaps: DownloadGap[];
  tiles: number;
  /** An estimate. */
  bytes: number;
  /** The ground is so large that the closest zooms were left out. */
  reduced: boolean;
}

const tilesIn = (blocks: TileBlock[]) => blocks.reduce((sum, block) => sum + blockSize(block), 0);

function blocksOf(layer: NationalLayer, box: Bounds, detail: number): TileBlock[] {
  const blocks: TileBlock[] = [];
  const last = Math.min(highestAllowed(layer, "download") ?? -1, detail);
  for (let z = Math.max(layer.minZoom, OVERVIEW_ZOOM); z <= last; z++) {
    blocks.push(blockOver(box, z));
  }
  return blocks;
}

function lacksDetail(layer: NationalLayer): boolean {
  return (highestAllowed(layer, "download") ?? -1) < Math.min(layer.maxZoom, DETAIL_ZOOM);
}

function gapOf(layer: NationalLayer, parts: DownloadPart[]): DownloadGap["reason"] | undefined {
  if (layer.kind === "substitute") return undefined;
  if (!layer.available) return "not_set_up";
  if (highestAllowed(layer, "download") === undefined) return "forbidden";
  const partsHere = parts.filter(({ country }) => country === layer.country);
  if (!partsHere.some(({ kind }) => kind === layer.kind)) return "too_large";
  if (!lacksDetail(layer)) return undefined;
  const substituted = layer.kind === "topo" && partsHere.some(({ kind }) => kind === "substitute");
  return substituted ? "substituted" : "detail_forbidden";
}

/** The tiles that a ground needs without signal, as far as terms and size allow. */
export function planDownload(
  layers: readonly NationalLayer[],
  coverage: Coverage,
  groundBox: Bounds,
  withAerial: boolean,
): DownloadPlan {
  const box = widenBox(groundBox, MARGIN_M);
  const kinds = [
    "topo",
    "substitute",
    "borders",
    ...(withAerial ? ["aerial" as const] : []),
  ] as const;
  const local = layersIn(layers, coverage, box, kinds);
  const needsSubstitute = (country: Country) =>
    local.some((layer) => layer.country === country && layer.kind === "topo" && lacksDetail(layer));
  const wanted = local.filter(
    (layer) => layer.available && (layer.kind !== "substitute" || needsSubstitute(layer.country)),
  );
  const total = (detail: number, weight: (layer: NationalLayer) => number) =>
    wanted.reduce((sum, layer) => sum + tilesIn(blocksOf(layer, box, detail)) * weight(layer), 0);

  let detail = DETAIL_ZOOM;
  while (total(detail, () => 1) > MAX_DOWNLOAD_TILES) detail--;

  const parts = wanted.flatMap((layer) => {
    const blocks = blocksOf(layer, box, detail);
    const { id, country, kind } = layer;
    return blocks.length > 0 ? [{ layer: id, country, kind, blocks }] : [];
  });
  const gaps = new Map<string, DownloadGap>();
  for (const layer of local) {
    const { country, kind } = layer;
    const reason = gapOf(layer, parts);
    if (reason) gaps.set(`${country} ${kind}`, { country, kind, reason });
  }
  return {
    box,
    parts,
    gaps: [...gaps.values()],
    tiles: total(detail, () => 1),
    bytes: total(detail, (layer) => layer.tileBytes),
    reduced: detail < DETAIL_ZOOM,
  };
}
