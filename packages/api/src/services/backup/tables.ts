/** Rows as gzipped lines of JSON, a file for each table, which any PostgreSQL version can read back. */
import { createReadStream, createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import pg from "pg";
import { withConnection } from "../../db/connection";

/** How many rows each table has. */
export type RowCounts = Record<string, number>;

const FIRST_FETCH_ROWS = 20;
const MAX_FETCH_ROWS = 5000;
const BATCH_BYTES = 2 * 1024 * 1024;

const quote = pg.escapeIdentifier;
const fileOf = (folder: string, table: string): string => join(folder, `${table}.jsonl.gz`);

async function column(
  client: pg.ClientBase,
  text: string,
  values: unknown[] = [],
): Promise<string[]> {
  return (await client.query<[string]>({ text, values, rowMode: "array" })).rows.map(
    ([value]) => value,
  );
}

const tablesIn = (client: pg.ClientBase): Promise<string[]> =>
  column(client, "select tablename from pg_tables where schemaname = 'public'");

async function dumpTable(client: pg.ClientBase, folder: string, table: string): Promise<number> {
  let count = 0;
  await client.query(
    `declare dump cursor for select row_to_json(whole_row)::text from ${quote(table)} as whole_row`,
  );
  async function* lines(): AsyncGenerator<string> {
    for (let wanted = FIRST_FETCH_ROWS; ;) {
      const rows = await column(client, `fetch ${wanted} from dump`);
      if (rows.length === 0) return;
      count += rows.length;
      // A json column keeps the line breaks that it was written with, and they mean nothing.
      const text = `${rows.map((row) => row.replace(/[\r\n]/g, " ")).join("\n")}\n`;
      wanted = Math.min(
        MAX_FETCH_ROWS,
        wanted * 4,
        Math.ceil((rows.length * BATCH_BYTES) / text.length),
      );
      yield text;
    }
  }
  await pipeline(
    lines(),
    createGzip({ level: 3 }),
    createWriteStream(fileOf(folder, table), { flush: true }),
  );
  await client.query("close dump");
  return count;
}

/** Writes every table as it is at one moment. */
export function dumpTables(pool: pg.Pool, folder: string): Promise<RowCounts> {
  return withConnection(pool, async (client) => {
    const counts: RowCounts = {};
    await client.query("begin isolation level repeatable read read only");
    for (const table of await tablesIn(client))
      counts[table] = await dumpTable(client, folder, table);
    await client.query("commit");
    return counts;
  });
}

/** Whole lines, as JSON arrays. Readline will not do: newer Nodes end a line at U+2028 in a user's text. */
async function* inBatches(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  const arrayOf = (lines: string): string => `[${lines.trim().replaceAll("\n", ",")}]`;
  let waiting = "";
  for await (const chunk of chunks) {
    const end = waiting.length > BATCH_BYTES ? chunk.lastIndexOf("\n") : -1;
    if (end < 0) waiting += chunk;
    else {
      yield arrayOf(waiting + chunk.slice(0, end));
      waiting = chunk.slice(end);
    }
  }
  yield arrayOf(waiting);
}

async function loadTable(client: pg.ClientBase, folder: string, table: string): Promise<number> {
  const written = await column(
    client,
    "select quote_ident(attname) from pg_attribute where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''",
    [quote(table)],
  );
  const insert = `insert into ${quote(table)} (${written.join()}) overriding system value
    select ${written.join()} from json_populate_recordset(null::${quote(table)}, $1)`;
  let count = 0;
  await pipeline(
    createReadStream(fileOf(folder, table)),
    createGunzip().setEncoding("utf8"),
    async (text) => {
      for await (const batch of inBatches(text as AsyncIterable<string>))
        count += (await client.query(insert, [batch])).rowCount ?? 0;
    },
  );

  const counters = await column(
    client,
    "select attname from pg_attribute where attrelid = $1::text::regclass and attnum > 0 and not attisdropped and pg_get_serial_sequence($1, attname) is not null",
    [quote(table)],
  );
  for (const name of counters) {
    await client.query(
      `select setval(pg_get_serial_sequence($1, $2), max(${quote(name)})) from ${quote(table)}`,
      [quote(table), name],
    );
  }
  return count;
}

/** Foreign keys are put back afterwards, which also checks them. */
async function withoutForeignKeys(client: pg.ClientBase, work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await client.query<{ owner: string; name: string; definition: string }>(
    `select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { owner, name } of keys)
    await client.query(`alter table ${owner} drop constraint ${name}`);
  await work();
  for (const { owner, name, definition } of keys)
    await client.query(`alter table ${owner} add constraint ${name} ${definition}`);
}

/**
 * Fills the tables in one transaction, and resolves to the counts of those that it filled. A table that
 * the migrations have not made is someone else's, such as an extension's, and is passed over.
 */
export function loadTables(
  pool: pg.Pool,
  folder: string,
  counts: RowCounts,
  beforeCommit: () => Promise<void>,
): Promise<RowCounts> {
  return withConnection(pool, async (client) => {
    await client.query("begin");
    const tables = await tablesIn(client);
    const ours = Object.entries(counts).filter(([table]) => tables.includes(table));
    await withoutForeignKeys(client, async () => {
      for (const [table, expected] of ours) {
        await client.query(`truncate ${quote(table)}`);
        const count = await loadTable(client, folder, table).catch((error: Error) => {
          throw new Error(`${table}: ${error.message}`);
        });
        if (count !== expected)
          throw new Error(`${table} has ${count} rows, where it should have ${expected}`);
      }
    });
    await beforeCommit();
    await client.query("commit");
    return Object.fromEntries(ours);
  });
}
