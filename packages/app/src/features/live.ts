import type { AppFeature } from "./feature";

export const liveFeature: AppFeature = {};
