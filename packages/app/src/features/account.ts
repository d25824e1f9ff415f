import type { AppFeature } from "./feature";

export const accountFeature: AppFeature = {};
