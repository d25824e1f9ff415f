import type { AppFeature } from "./feature";

export const dogsFeature: AppFeature = {};
