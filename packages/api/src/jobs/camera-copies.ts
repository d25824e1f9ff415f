import type { CameraMediaKind } from "@hgm/shared/schemas/camera-media";
import { afterCommit, perServer, type Context } from "../context";
import { makeCopies } from "../services/cameras/copies";
import { wakeJob, type Job } from "./job-runner";

/** The runs under way on this server, and whether a file has come since each last looked. */
const runsOf = perServer(() => new Map<CameraMediaKind, { hasNews: boolean }>());

async function runCopies(ctx: Context, kind: CameraMediaKind): Promise<void> {
  const run = { hasNews: true };
  runsOf(ctx).set(kind, run);
  try {
    while (run.hasNews) {
      run.hasNews = false;
      await makeCopies(ctx, kind);
    }
  } finally {
    runsOf(ctx).delete(kind);
  }
}

/** Two jobs, so that a long conversion holds up no thumbnail. */
export const copiesJobs: Record<CameraMediaKind, Job> = {
  image: { name: "camera-pictures", cron: "* * * * *", run: (ctx) => runCopies(ctx, "image") },
  video: { name: "camera-videos", cron: "*/5 * * * *", run: (ctx) => runCopies(ctx, "video") },
};

/** Waking a job is a write to the database, which each picture of a card need not pay for. */
export function askForCopies(ctx: Context, kind: CameraMediaKind): void {
  afterCommit(ctx, (ctx) => {
    const run = runsOf(ctx).get(kind);
    if (run) run.hasNews = true;
    else wakeJob(ctx, copiesJobs[kind]);
  });
}
