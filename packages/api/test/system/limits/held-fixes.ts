import { uploadFixes } from "@hgm/shared/api/hunts";
import pg from "pg";
import { expect, onTestFinished } from "vitest";
import {
  cappedServer,
  expectWithinCap,
  outcomeOf,
  times,
  type Bench,
} from "../../support/limit-trials";
import { fixAt, newTeam } from "../../support/people";
import { startPostgres } from "../../support/programs";

const PER_UPLOAD = 5000;

/** Needs a PostgreSQL of its own to take away, and so a server of its own too. */
export async function tryHeldFixes({ skip }: Bench, most: number) {
  if (!process.env.TEST_DATABASE_URL) skip();
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const server = await cappedServer({ DATABASE_URL: postgres.url });
  onTestFinished(server.stop);
  const { admin, hunt } = await newTeam(server);
  const upload = (fixes) => outcomeOf(admin.call(uploadFixes, { params: hunt, body: { fixes } }));
  const [fix, from] = [fixAt(), Date.now() - 3_600_000];
  const nth = (index) => ({ ...fix, ts: new Date(from + index).toISOString() });
  expect(await upload([nth(-1)])).toBe("ok");

  await postgres.kill();
  for (let sent = 0; sent <= most; sent += PER_UPLOAD) {
    const fixes = times(Math.min(PER_UPLOAD, most + 1 - sent), (index) => nth(sent + index));
    expect(await upload(fixes)).toBe("503 unavailable");
  }
  await postgres.start();
  const database = new pg.Client(postgres.url);
  await database.connect();
  onTestFinished(() => database.end());
  const stored = "select count(*)::int, min(ts) from position_fixes where ts >= $1";
  await expect
    .poll(async () => (await database.query(stored, [nth(0).ts])).rows, {
      timeout: 240_000,
      interval: 500,
    })
    .toEqual([{ count: most, min: new Date(nth(1).ts) }]);
  expectWithinCap(server);
}
