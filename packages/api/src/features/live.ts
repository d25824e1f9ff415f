import type { Feature } from "./feature";

export const liveFeature: Feature = {};
