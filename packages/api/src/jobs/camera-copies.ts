import { makeCopies } from "../services/cameras/copies";
import type { Job } from "./job-runner";

// Two jobs, so that a long conversion holds up no thumbnail.

export const pictureCopiesJob: Job = {
  name: "camera-pictures",
  cron: "* * * * *",
  run: (ctx) => makeCopies(ctx, "image"),
};

export const videoCopiesJob: Job = {
  name: "camera-videos",
  cron: "*/5 * * * *",
  run: (ctx) => makeCopies(ctx, "video"),
};
