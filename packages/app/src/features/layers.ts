import { LayersRuntime } from "../components/layers/LayersRuntime";
import { lazyPart } from "../components/ui/lazy-part";
import { deleteAllDownloads } from "../services/layers/downloads";
import { forgetViewedTiles } from "../services/layers/live-tiles";
import type { AppFeature } from "./feature";

export const layersFeature: AppFeature = {
  Runtime: LayersRuntime,
  GroundTools: lazyPart(
    async () => (await import("../components/layers/GroundMapSection")).GroundMapSection,
  ),
  AccountSection: lazyPart(
    async () => (await import("../components/layers/DownloadedMaps")).DownloadedMaps,
  ),
  clear: () => Promise.all([deleteAllDownloads(), forgetViewedTiles()]),
};
