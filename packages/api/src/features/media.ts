import type { Feature } from "./feature";

export const mediaFeature: Feature = {};
