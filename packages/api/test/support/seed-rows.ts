/** Makes many rows from one that the API has made, so that tests need not know every column. */
import { openDatabase } from "../../src/db/open-database";
import { createLogger } from "../../src/lib/logger";
import { readSettings } from "../../src/settings";
import type { ServerProcess } from "./server-process";

export interface Rows {
  run(statement: string): Promise<unknown>;
  /** Copies each matching row so many times. `changes` holds SQL for columns, where `n` counts from 1. */
  copy(
    table: string,
    where: string,
    times: number,
    changes?: Record<string, string>,
  ): Promise<void>;
}

export async function whileStopped(server: ServerProcess, write: (rows: Rows) => Promise<unknown>) {
  await server.kill("SIGTERM");
  const { pool, close } = await openDatabase(readSettings(server.env), createLogger("error"));
  const rows: Rows = {
    run: (statement) => pool.query(statement),
    async copy(table, where, times, changes = {}) {
      const { rows: columns } = await pool.query(
        `select column_name as name from information_schema.columns
         where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
        [table],
      );
      const fresh = { id: "gen_random_uuid()", ...changes };
      const names = columns.map(({ name }) => `"${name}"`);
      const values = columns.map(({ name }) => fresh[name] ?? `"${name}"`);
      await pool.query(
        `insert into ${table} (${names}) select ${values}
         from ${table}, generate_series(1, ${times}) as n where ${where}`,
      );
    },
  };
  try {
    await write(rows);
    await pool.query("analyze");
  } finally {
    await close();
    await server.start();
  }
}

/** Makes members like this one, on each of their grounds. */
export async function copyMember({ copy, run }: Rows, userId: string, times: number) {
  await copy("users", `id = '${userId}'`, times, { email: `n || '.' || id` });
  await run(`insert into memberships (ground_id, user_id, role, joined_at)
    select ground_id, users.id, role, joined_at from memberships, users
    where user_id = '${userId}' and email like '%.${userId}'`);
}
