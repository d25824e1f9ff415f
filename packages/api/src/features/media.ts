import { mediaRoutes } from "../routes/media";
import { mediaSweep } from "../services/media/sweep";
import type { Feature } from "./feature";

export const mediaFeature: Feature = { routes: mediaRoutes, jobs: [mediaSweep] };
