import { randomUUID } from "node:crypto";
import pg from "pg";
import type { Context } from "../context";
import { groupCommit } from "../lib/group-commit";

const CHANNEL = "hunting_group_map";
/** Servers take turns to commit a notification, so each sends few and large ones. */
const GATHER_MS = 100;
/** PostgreSQL takes under 8,000 bytes in one notification. */
const PIECE = /.{1,7900}/g;
const RETRY_MS = 1000;

/** Passes lines of text between servers by LISTEN and NOTIFY. Returns the function that sends one. */
export async function openDatabaseLink(
  ctx: Context,
  hear: (line: string) => void,
): Promise<(line: string) => void> {
  const self = randomUUID();
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function listen(): Promise<void> {
    const client = (listener = new pg.Client(ctx.pool.options));
    // The pieces of one statement arrive in order, with no other's between them.
    let gathered = "";
    client.on("notification", ({ payload = "" }) => {
      const [from, piecesLeft, piece] = payload.split(" ");
      if (from === self) return;
      gathered += piece;
      if (piecesLeft !== "0") return;
      const lines = Buffer.from(gathered, "base64").toString().split("\n");
      gathered = "";
      lines.forEach(hear);
    });
    // The pool reports a lost database.
    client.on("error", () => {});
    client.once("end", () => {
      if (listener === client) retry = setTimeout(() => listen().catch(() => {}), RETRY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  const sender = groupCommit<string>((lines) => {
    const pieces = Buffer.from(lines.join("\n")).toString("base64").match(PIECE) ?? [];
    return ctx.pool.query(
      `select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`,
      [pieces.map((piece, index) => `${self} ${pieces.length - 1 - index} ${piece}`)],
    );
  });

  ctx.onStop(async () => {
    const last = listener;
    listener = undefined;
    clearTimeout(retry);
    await Promise.all([sender.flush(), last?.end()]);
  });
  await listen();
  return (line) => void sender.add([line], GATHER_MS);
}
