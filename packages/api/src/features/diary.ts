import type { Feature } from "./feature";

export const diaryFeature: Feature = {};
