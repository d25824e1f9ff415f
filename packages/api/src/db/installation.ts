/** What a backup or a restore must know of a database before it touches it. */
import type pg from "pg";
import { APPLICATION_NAME } from "./open-database";

async function answerTo<Answer>(pool: pg.Pool, question: string): Promise<Answer> {
  return (await pool.query<{ answer: Answer }>(`select (${question}) as answer`)).rows[0]!.answer;
}

/** Collars can be made before anyone has signed up, and their secrets cannot be made again. */
export function isInUse(pool: pg.Pool): Promise<boolean> {
  return answerTo(pool, "exists (select from users) or exists (select from trackers)");
}

export function refersToFiles(pool: pg.Pool): Promise<boolean> {
  return answerTo(
    pool,
    "exists (select from media where attached) or exists (select from camera_media)",
  );
}

export function countMigrations(pool: pg.Pool): Promise<number> {
  return answerTo(pool, "select count(*)::int from drizzle.__drizzle_migrations");
}

/** Whether another process of ours is connected. */
export function isServed(pool: pg.Pool): Promise<boolean> {
  return answerTo(
    pool,
    `exists (select from pg_stat_activity
      where datname = current_database() and application_name like '${APPLICATION_NAME} %'
      and application_name <> current_setting('application_name'))`,
  );
}
