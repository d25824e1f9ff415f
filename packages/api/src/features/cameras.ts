import sharp from "sharp";
import { copiesJobs } from "../jobs/camera-copies";
import { cameraRoutes } from "../routes/cameras";
import { discardFilesOfGround } from "../services/cameras/cameras";
import { retryUnconverted } from "../services/cameras/copies";
import { leftoversJob } from "../services/cameras/leftovers";
import { startListeners } from "../services/cameras/listeners";
import { warnOfSilence } from "../services/cameras/notices";
import { fileForKey } from "../services/cameras/present";
import { cameraSettings } from "../services/cameras/settings";
import type { Feature } from "./feature";

export const camerasFeature: Feature = {
  routes: cameraRoutes,
  jobs: [
    ...Object.values(copiesJobs),
    leftoversJob,
    { name: "camera-silence", cron: "10 * * * *", run: warnOfSilence },
  ],
  mediaLookups: [fileForKey],
  settings: cameraSettings,
  async start(ctx) {
    // Each scratch file is read once, and the cache would only keep it open after it is deleted.
    sharp.cache(false);
    await retryUnconverted(ctx);
    await startListeners(ctx);
  },
  groundDeleted: discardFilesOfGround,
};
