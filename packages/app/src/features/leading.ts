import type { AppFeature } from "./feature";

export const leadingFeature: AppFeature = {};
