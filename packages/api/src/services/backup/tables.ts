/** Rows as gzipped lines of JSON, a file for each table, which any PostgreSQL version can read back. */
import { createReadStream, createWriteStream } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import pg from "pg";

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

/** Writes every table as it is at one moment. */
export async function dumpTables(client: pg.ClientBase, folder: string): Promise<RowCounts> {
  const counts: RowCounts = {};
  await client.query("begin isolation level repeatable read read only");
  for (const table of await column(
    client,
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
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
    counts[table] = count;
  }
  await client.query("commit");
  return counts;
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
  await pipeline(createReadStream(fileOf(folder, table)), createGunzip(), async (text) => {
    let batch = "";
    const flush = async (): Promise<void> => {
      count += (await client.query(insert, [`[${batch.slice(1)}]`])).rowCount ?? 0;
      batch = "";
    };
    for await (const line of createInterface(text as NodeJS.ReadableStream))
      if ((batch += `,${line}`).length > BATCH_BYTES) await flush();
    await flush();
  });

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

/** Fills the tables in one transaction. Foreign keys are put back last, which also checks them. */
export async function loadTables(
  client: pg.ClientBase,
  folder: string,
  counts: RowCounts,
): Promise<void> {
  await client.query("begin");
  const { rows: keys } = await client.query<{ owner: string; name: string; definition: string }>(
    `select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { owner, name } of keys)
    await client.query(`alter table ${owner} drop constraint ${name}`);
  for (const [table, expected] of Object.entries(counts)) {
    await client.query(`truncate ${quote(table)}`);
    const count = await loadTable(client, folder, table);
    if (count !== expected)
      throw new Error(`${table} has ${count} rows, where it should have ${expected}`);
  }
  for (const { owner, name, definition } of keys)
    await client.query(`alter table ${owner} add constraint ${name} ${definition}`);
  await client.query("commit");
  await client.query("analyze");
}
