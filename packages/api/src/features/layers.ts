import { checkLayersCommand } from "../cli/check-layers";
import { layerRoutes } from "../routes/layers";
import { layerSettings } from "../services/layers/layers";
import type { Feature } from "./feature";

export const layersFeature: Feature = {
  routes: layerRoutes,
  commands: [checkLayersCommand],
  settings: layerSettings,
};
