import { z } from "zod";
import {
  GPX_MEDIA_TYPE,
  gpxImportSchema,
  gpxPreviewSchema,
  gpxReadingSchema,
} from "../schemas/gpx";
import { endpoint } from "./endpoint";

export const previewGpx = endpoint({
  method: "post",
  path: "/grounds/:id/gpx/preview",
  summary: "What a GPX file holds. Nothing is changed",
  upload: true,
  reply: gpxPreviewSchema,
});

export const importGpx = endpoint({
  method: "post",
  path: "/grounds/:id/gpx",
  summary: "Add a GPX file's waypoints, but for those that the ground has already",
  query: z.object({
    as: gpxReadingSchema.default("stand"),
    boundary: z.enum(["keep", "replace"]).default("keep"),
  }),
  upload: true,
  reply: gpxImportSchema,
});

export const exportGpx = endpoint({
  method: "get",
  path: "/grounds/:id/gpx",
  summary: "The stands as a GPX file, one waypoint each",
  download: GPX_MEDIA_TYPE,
});
