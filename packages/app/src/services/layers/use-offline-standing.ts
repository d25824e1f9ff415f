import { boundsOf } from "@hgm/shared/geo/outline";
import { type DownloadPlan, planDownload } from "@hgm/shared/rules/map-download";
import type { Ground } from "@hgm/shared/schemas/ground";
import { useMemo } from "react";
import { formatBytes, formatDate } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { type MapDownload, useMapDownloads } from "../../stores/map-downloads";
import { useCatalogue } from "./catalogue";
import { tileStore } from "./tile-store";

export type OfflineGround = Pick<Ground, "id" | "name" | "boundary">;

export interface OfflineStanding {
  /** What a download would hold now. Undefined until the catalogue is known. */
  plan: DownloadPlan | undefined;
  download: MapDownload | undefined;
  /** `outdated`: the boundary has moved, or more may be downloaded than was. */
  state: MapDownload["state"] | "none" | "impossible" | "outdated" | "holed";
  text: string;
}

function covers(held: DownloadPlan, wanted: DownloadPlan): boolean {
  const blocksOf = (layer: string) => held.parts.find((part) => part.layer === layer)?.blocks ?? [];
  return wanted.parts.every(({ layer, blocks }) =>
    blocks.every(({ z, left, top, right, bottom }) =>
      blocksOf(layer).some(
        (it) =>
          it.z === z &&
          it.left <= left &&
          it.top <= top &&
          it.right >= right &&
          it.bottom >= bottom,
      ),
    ),
  );
}

function stateOf(
  download: MapDownload | undefined,
  plan: DownloadPlan | undefined,
): OfflineStanding["state"] {
  if (!download) return plan?.tiles === 0 || !tileStore.supported ? "impossible" : "none";
  if (download.state !== "done") return download.state;
  if (plan && !covers(download.plan, plan)) return "outdated";
  const lacksMap = !download.plan.parts.some(({ kind }) => kind !== "borders");
  return download.absent > 0 || lacksMap ? "holed" : "done";
}

export function standingText(state: OfflineStanding["state"], download?: MapDownload): string {
  return i18n.t(
    `layers:standing.${state}`,
    download && {
      percent: Math.floor((100 * download.done) / download.plan.tiles),
      size: formatBytes(download.bytes),
      date: formatDate(download.startedAt),
    },
  );
}

/** Whether a ground's map will be there without signal. */
export function useOfflineStanding(
  ground: OfflineGround | null | undefined,
  withAerial?: boolean,
): OfflineStanding {
  const catalogue = useCatalogue().data;
  const download = useMapDownloads((all) => (ground ? all[ground.id] : undefined));
  const aerial = withAerial ?? download?.withAerial ?? false;
  const boundary = ground?.boundary;
  const plan = useMemo(
    () =>
      catalogue &&
      boundary &&
      planDownload(catalogue.layers, catalogue.coverage, boundsOf(boundary), aerial),
    [catalogue, boundary, aerial],
  );
  const state = stateOf(download, plan);
  return { plan, download, state, text: standingText(state, download) };
}
