import type { AppFeature } from "./feature";

export const groundsFeature: AppFeature = {};
