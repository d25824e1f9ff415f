import type { Feature } from "./feature";

export const camerasFeature: Feature = {};
