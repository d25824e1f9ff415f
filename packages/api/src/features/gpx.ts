import { gpxRoutes } from "../routes/gpx";
import type { Feature } from "./feature";

export const gpxFeature: Feature = { routes: gpxRoutes };
