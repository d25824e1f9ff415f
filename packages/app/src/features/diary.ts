import type { AppFeature } from "./feature";

export const diaryFeature: AppFeature = {};
