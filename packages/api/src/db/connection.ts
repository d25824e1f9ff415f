import type pg from "pg";

const SETUP_LOCK = 0x68676d;

/** The connection is closed afterwards, with whatever a failure left open on it. */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  return work(client).finally(() => client.release(true));
}

/** Servers that start together do this one after the other, under a lock that a crash releases. */
export function takingTurns(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<unknown>,
): Promise<void> {
  return withConnection(pool, async (client) => {
    await client.query("select pg_advisory_lock($1)", [SETUP_LOCK]);
    await work(client);
    await client.query("select pg_advisory_unlock($1)", [SETUP_LOCK]);
  });
}
