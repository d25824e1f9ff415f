import type { AppFeature } from "./feature";

export const mapFeature: AppFeature = {};
