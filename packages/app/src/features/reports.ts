import type { AppFeature } from "./feature";

export const reportsFeature: AppFeature = {};
