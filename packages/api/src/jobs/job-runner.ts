import { setTimeout } from "node:timers/promises";
import PgBoss from "pg-boss";
import { afterCommit, inBackground, perServer, type Context } from "../context";
import { takingTurns } from "../db/connection";
import { workersOf } from "../lib/in-worker";

/**
 * A sweep over work that the domain's own rows say is due. Nothing is lost with a crash, since the
 * next run finds the same rows. Runs may overlap across servers, so each claims its rows atomically.
 */
export interface Job {
  name: string;
  /** When it runs, on one of the servers, in UTC. It also runs at each start, and when woken. */
  cron: string;
  run(ctx: Context): Promise<unknown>;
}

const POLL_SECONDS = 20;
const runnerOf = perServer(() => ({
  boss: undefined as PgBoss | undefined,
  workers: new Map<string, string>(),
}));

/** Runs a job soon, once the open transaction has committed. */
export function wakeJob(ctx: Context, { name }: Pick<Job, "name">): void {
  afterCommit(ctx, (ctx) => {
    const { boss, workers } = runnerOf(ctx);
    const worker = workers.get(name);
    if (boss && worker)
      inBackground(
        ctx,
        `waking ${name}`,
        boss.send(name, {}).then(() => boss.notifyWorker(worker)),
      );
  });
}

/** A run that the shutdown cuts short has not failed: it is made up for at the next start. */
export function logJobFailure(
  ctx: Context,
  facts: { err: unknown; job: string; huntId?: string },
): void {
  if (runnerOf(ctx).boss) ctx.log.error(facts, "a job failed");
}

export async function startJobs(ctx: Context): Promise<void> {
  const boss = new PgBoss({
    db: {
      // pg-boss marks a run as done without waiting, which can come after the database has closed.
      // That is left unanswered: a failure would be an unhandled rejection, and the run is only a sweep.
      executeSql: (text, values) =>
        ctx.pool.ending ? new Promise(() => {}) : ctx.pool.query(text, values),
    },
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  });
  boss.on("error", (err) => ctx.log.warn({ err }, "the job queue failed"));
  const jobs = ctx.features.flatMap((feature) => feature.jobs ?? []);
  const setUp = async (): Promise<void> => {
    await boss.start();
    for (const { name, cron } of jobs) {
      // "short" keeps at most one run waiting, however often the job is woken.
      await boss.createQueue(name, { name, policy: "short", retryLimit: 0 });
      await boss.schedule(name, cron);
    }
  };
  // Two servers that make the same queue at once deadlock.
  await (ctx.settings.DATABASE_URL ? takingTurns(ctx.pool, setUp) : setUp());
  const runner = runnerOf(ctx);
  runner.boss = boss;
  const running = new Set<Promise<unknown>>();
  // Opened before the jobs and so closed after them, since a run may be using one.
  workersOf(ctx);
  ctx.onStop(async () => {
    runner.boss = undefined;
    await boss.stop({ graceful: false });
    await Promise.race([Promise.all(running), setTimeout(5000, undefined, { ref: false })]);
  });

  for (const job of jobs) {
    await boss.send(job.name, {});
    const worker = await boss.work(job.name, { pollingIntervalSeconds: POLL_SECONDS }, async () => {
      const run = job.run(ctx).catch((err: unknown) => logJobFailure(ctx, { err, job: job.name }));
      running.add(run);
      await run;
      running.delete(run);
    });
    runner.workers.set(job.name, worker);
  }
}
