import type { AppFeature } from "./feature";

export const camerasFeature: AppFeature = {};
