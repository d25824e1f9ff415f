import type { Feature } from "./feature";

export const weatherFeature: Feature = {};
