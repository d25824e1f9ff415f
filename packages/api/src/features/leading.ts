import type { Feature } from "./feature";

export const leadingFeature: Feature = {};
