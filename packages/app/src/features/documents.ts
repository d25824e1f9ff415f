import type { AppFeature } from "./feature";

export const documentsFeature: AppFeature = {};
