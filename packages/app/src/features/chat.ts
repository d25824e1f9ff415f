import type { AppFeature } from "./feature";

export const chatFeature: AppFeature = {};
