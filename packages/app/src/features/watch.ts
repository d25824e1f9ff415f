import type { AppFeature } from "./feature";

export const watchFeature: AppFeature = {};
