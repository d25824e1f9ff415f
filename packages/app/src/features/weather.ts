import type { AppFeature } from "./feature";

export const weatherFeature: AppFeature = {};
