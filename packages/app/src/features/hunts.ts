import type { AppFeature } from "./feature";

export const huntsFeature: AppFeature = {};
