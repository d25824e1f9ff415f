import type { Feature } from "./feature";

export const dogsFeature: Feature = {};
