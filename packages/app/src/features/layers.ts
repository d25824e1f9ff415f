import type { AppFeature } from "./feature";

export const layersFeature: AppFeature = {};
