import { execFileSync, spawnSync } from "node:child_process";
import { cp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { getHealth } from "@hgm/shared/api/auth";
import { createPin, getGround } from "@hgm/shared/api/grounds";
import pg from "pg";
import { expect, it, onTestFinished } from "vitest";
import { explainFailure } from "../../src/lib/explain-failure";
import { openContext } from "../../src/open-context";
import { emptyFolder } from "../support/command";
import { emptyDatabase } from "../support/data-dir";
import { jpegOf } from "../support/media-files";
import { CENTRE, fixAt, newTeam } from "../support/people";
import { startPostgres } from "../support/programs";
import { spawnServer } from "../support/server-process";

async function huntOn(settings) {
  const server = await spawnServer(settings);
  onTestFinished(server.stop);
  const team = await newTeam(server);
  const [watcher, sender] = [
    await team.admin.join(team.hunt.id),
    await team.member.join(team.hunt.id),
  ];
  return {
    ...team,
    server,
    addPin: (note = "") =>
      team.admin.call(createPin, {
        params: team.ground,
        body: { kind: "pin", name: "Pin", note, ...CENTRE },
      }),
    async expectPositionsToFlow() {
      const fix = fixAt(77);
      sender.emit("fix", { huntId: team.hunt.id, ...fix });
      await expect.poll(() => watcher.fixes.at(-1)?.at).toBe(Date.parse(fix.ts));
      return fix;
    },
  };
}

it.skipIf(!process.env.TEST_DATABASE_URL)(
  "keeps positions flowing without PostgreSQL, and stores them when it is back",
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const { server, admin, addPin, expectPositionsToFlow } = await huntOn({
      DATABASE_URL: postgres.url,
      DATA_DIR: await emptyFolder(),
    });
    await postgres.kill();
    const fix = await expectPositionsToFlow();
    await expect(addPin()).rejects.toMatchObject({ status: 503, code: "unavailable" });
    await expect(admin.call(getHealth)).rejects.toMatchObject({ status: 503 });
    await expect.poll(() => server.output.join()).toContain("fixes are waiting");

    await postgres.start();
    await addPin();
    const database = new pg.Client(postgres.url);
    await database.connect();
    await expect
      .poll(async () => (await database.query("select ts from position_fixes")).rows)
      .toEqual([{ ts: new Date(fix.ts) }]);
    await database.end();
    const logged = server.output
      .filter((line) => line.includes("failed"))
      .map((line) => JSON.parse(line));
    expect(JSON.stringify(logged)).not.toContain(String(fix.lon));
  },
);

const mayMount =
  process.platform === "linux" && spawnSync("unshare", ["--mount", "true"]).status === 0;

async function smallDisk() {
  const disk = await emptyFolder();
  execFileSync("mount", ["-t", "tmpfs", "-o", "size=200m", "tmpfs", disk]);
  onTestFinished(() => void execFileSync("umount", ["--lazy", disk]));
  await cp(await emptyDatabase(), join(disk, "database"), { recursive: true });
  const ballast = join(disk, "ballast");
  const fill = () =>
    expect(writeFile(ballast, Buffer.alloc(200 * 1024 * 1024, 1))).rejects.toMatchObject({
      code: "ENOSPC",
    });
  return { disk, fill, free: () => rm(ballast) };
}

it.skipIf(!mayMount)(
  "restarts the embedded database after it panics for want of room for its log",
  async () => {
    const { disk, fill, free } = await smallDisk();
    const { ctx, stop } = await openContext({ DATA_DIR: disk, LOG_LEVEL: "silent" });
    onTestFinished(stop);
    await ctx.pool.query("create table kept as select 7 as n");
    await fill();
    const overfill = ctx.pool.query(
      "select pg_logical_emit_message(true, 'ballast', repeat('x', 40000000))",
    );
    await expect(overfill).rejects.toMatchObject({ severity: "PANIC", code: "53100" });
    const read = () =>
      ctx.pool.query("select n from kept").then(
        ({ rows }) => rows,
        (error) => explainFailure(ctx, error, "").status,
      );
    expect([503, 507, [{ n: 7 }]]).toContainEqual(await read());
    await free();
    await expect.poll(read).toEqual([{ n: 7 }]);
  },
);

it.skipIf(!mayMount)(
  "says that the disk is full, keeps positions flowing, and recovers with nothing lost",
  { timeout: 240_000 },
  async () => {
    const { disk, fill, free } = await smallDisk();
    const { server, admin, ground, addPin, expectPositionsToFlow } = await huntOn({
      DATA_DIR: disk,
    });
    await fill();

    expect((await admin.fetch("POST", "/media", await jpegOf(640, 480))).status).toBe(507);
    const saved = [];
    const addUntilRefused = async () => {
      for (;;) saved.push((await addPin(crypto.randomUUID().repeat(50))).id);
    };
    await expect(addUntilRefused()).rejects.toMatchObject({ status: 507, code: "storage_full" });
    await expectPositionsToFlow();

    await free();
    saved.push((await addPin()).id);
    await server.kill();
    await server.start();
    expect(
      (await admin.call(getGround, { params: ground })).pins.map(({ id }) => id).sort(),
    ).toEqual(saved.sort());
  },
);
