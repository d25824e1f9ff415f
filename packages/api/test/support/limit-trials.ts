/** Runs a trial for each row in a section of docs/limits.md, on the built server under a memory cap. */
import { readFileSync } from "node:fs";
import { getHealth } from "@hgm/shared/api/auth";
import { CallFailure } from "@hgm/shared/api/client";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { statedLimits } from "./limits-page";
import { newTeam, type Team } from "./people";
import { whileStopped, type Rows } from "./seed-rows";
import { spawnServer, type ServerProcess } from "./server-process";

const HEAP_CAP_MB = 400;
/** All threads and native libraries, of which the embedded database is about a third. */
const PROCESS_CAP_MB = 1536;

export const KB = 1024;
export const MB = 1024 * KB;

export interface Bench extends Team {
  server: ServerProcess;
  wording: string;
  skip(): never;
  /** Writes straight to the database, where the API would take minutes, and restarts the server. */
  seed(write: (rows: Rows) => Promise<unknown>): Promise<void>;
}

/** Gets the row's figures, and returns the refusal that it met, where the row states one. */
export type Trial = (bench: Bench, ...figures: number[]) => Promise<string | void>;

export function cappedServer(settings: Record<string, string> = {}) {
  const NODE_OPTIONS = `--max-old-space-size=${HEAP_CAP_MB} ${settings.NODE_OPTIONS ?? ""}`;
  return spawnServer({ ...settings, NODE_OPTIONS });
}

export function expectWithinCap({ pid }: ServerProcess) {
  const peakKb = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))![1]);
  expect(peakKb / KB, "the server's peak memory in MB").toBeLessThan(PROCESS_CAP_MB);
}

export function tryLimits(
  section: string,
  trials: Record<string, Trial>,
  settings: () => Record<string, string> = () => ({}),
) {
  const rows = statedLimits().get(section)!;

  it(`has a trial for each row of "${section}"`, () => {
    expect(Object.keys(trials).sort()).toEqual(rows.map(({ what }) => what).sort());
  });

  describe.skipIf(process.platform !== "linux")(section, { timeout: 600_000 }, () => {
    let server: ServerProcess;
    beforeAll(async () => void (server = await cappedServer(settings())));
    afterAll(() => server.stop());

    async function seed(write: (rows: Rows) => Promise<unknown>) {
      expectWithinCap(server);
      await whileStopped(server, write);
    }

    for (const { what, wording, figures, refusal } of rows) {
      it(`${what}: ${wording}`, async ({ skip }) => {
        const team = await newTeam(server);
        expect(await trials[what]({ ...team, server, wording, skip, seed }, ...figures)).toBe(
          refusal,
        );
        await team.admin.call(getHealth);
        expectWithinCap(server);
        expect(server.output.filter((line) => line.includes("a call failed"))).toEqual([]);
      });
    }
  });
}

/** `ok`, or the status and code of a refusal, from a typed call, a plain request or a socket's event. */
export async function outcomeOf(attempt: Promise<unknown>): Promise<string> {
  try {
    const reply = await attempt;
    if (reply instanceof Response) {
      const body = await reply.text();
      return reply.ok ? "ok" : `${reply.status} ${JSON.parse(body).error}`;
    }
    const { error, status } = (reply ?? {}) as { error?: string; status?: number };
    return error ? `${status} ${error}` : "ok";
  } catch (error) {
    if (error instanceof CallFailure) return `${error.status} ${error.code}`;
    throw error;
  }
}

/** Expects `limit` to be taken, and returns what one more meets. */
export async function pastSize(limit: number, attempt: (size: number) => Promise<unknown>) {
  expect(await outcomeOf(attempt(limit))).toBe("ok");
  return outcomeOf(attempt(limit + 1));
}

/** Expects room for so many more, and returns what the next meets. */
export async function pastCount(room: number, add: () => Promise<unknown>) {
  for (let count = 0; count < room; count++) expect(await outcomeOf(add())).toBe("ok");
  return outcomeOf(add());
}

export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

/** Readers of JSON, XML, pictures and sound all pass over what follows the end. */
export function padded(content: string | Buffer | object, bytes: number) {
  const isJson = typeof content === "object" && !Buffer.isBuffer(content);
  const start = Buffer.from(isJson ? JSON.stringify(content) : content);
  return Buffer.concat([start, Buffer.alloc(bytes - start.length, " ")]);
}
