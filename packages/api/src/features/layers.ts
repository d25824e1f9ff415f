import type { Feature } from "./feature";

export const layersFeature: Feature = {};
