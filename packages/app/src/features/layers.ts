import { lazy } from "react";
import { LayersRuntime } from "../components/layers/LayersRuntime";
import { deleteAllDownloads } from "../services/layers/downloads";
import { forgetViewedTiles } from "../services/layers/live-tiles";
import type { AppFeature } from "./feature";

export const layersFeature: AppFeature = {
  Runtime: LayersRuntime,
  GroundSection: lazy(() => import("../components/layers/GroundMapSection")),
  AccountSection: lazy(() => import("../components/layers/DownloadedMaps")),
  clear: () => Promise.all([deleteAllDownloads(), forgetViewedTiles()]),
};
