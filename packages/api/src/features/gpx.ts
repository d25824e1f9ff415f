import type { Feature } from "./feature";

export const gpxFeature: Feature = {};
