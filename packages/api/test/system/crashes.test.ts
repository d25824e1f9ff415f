import { randomUUID } from "node:crypto";
import { getHealth } from "@hgm/shared/api/auth";
import { getFilm } from "@hgm/shared/api/diary";
import { createPin, getGround } from "@hgm/shared/api/grounds";
import { endHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";
import { positionFixes } from "../../src/db/schema/hunts";
import { openContext } from "../../src/open-context";
import { jpegOf } from "../support/media-files";
import { CENTRE, fixAt, newTeam } from "../support/people";
import { spawnServer } from "../support/server-process";

async function storedFixTimes(server, hunt) {
  const { ctx, stop } = await openContext(server.env);
  const rows = await ctx.db.select().from(positionFixes).where(eq(positionFixes.huntId, hunt.id));
  await stop();
  return rows.map(({ ts }) => ts.toISOString());
}

it("loses nothing acknowledged in 20 kills under load", { timeout: 400_000 }, async () => {
  const server = await spawnServer();
  onTestFinished(server.stop);
  const { admin, member, ground, hunt } = await newTeam(server);
  const photo = await jpegOf(64, 48);
  const acknowledged = { pins: [], fixes: [], files: [] };
  let fixAge = 0;
  const writes = {
    pins: async () =>
      (
        await admin.call(createPin, {
          params: ground,
          body: { kind: "pin", name: randomUUID(), ...CENTRE },
        })
      ).id,
    async fixes() {
      const fix = { ...fixAt(), ts: new Date(Date.parse(hunt.startedAt) - fixAge++).toISOString() };
      await member.call(uploadFixes, { params: hunt, body: { fixes: [fix] } });
      return fix.ts;
    },
    files: async () =>
      (await (await admin.fetch("POST", "/media", photo)).json()).key ?? Promise.reject(),
  };

  for (const killAfter of fc.sample(fc.integer({ min: 5, max: 60 }), { seed: 9, numRuns: 20 })) {
    let done = 0;
    const keepWriting = async (kind) => {
      for (;;) {
        acknowledged[kind].push(await writes[kind]());
        if (++done === killAfter) void server.kill();
      }
    };
    await Promise.allSettled(["pins", "pins", "fixes", "fixes", "files"].map(keepWriting));
    await server.kill();
    await server.start();
  }

  for (const written of Object.values(acknowledged)) expect(written.length).toBeGreaterThan(10);
  expect((await admin.call(getGround, { params: ground })).pins.map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged.pins),
  );
  for (const key of acknowledged.files) {
    const { url } = await (await admin.fetch("GET", `/media/${key}`)).json();
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBeGreaterThan(100);
  }
  await server.kill();
  expect(await storedFixTimes(server, hunt)).toEqual(expect.arrayContaining(acknowledged.fixes));
});

it("stores what it holds on SIGTERM, lets clients come back, and logs no token or place", async () => {
  const server = await spawnServer({ LOG_LEVEL: "debug" });
  onTestFinished(server.stop);
  const { member, hunt } = await newTeam(server);
  const socket = await member.join(hunt.id);
  const fix = fixAt(123);
  socket.emit("fix", { huntId: hunt.id, ...fix });
  await expect.poll(() => socket.fixes, { interval: 5 }).toHaveLength(1);
  const reason = new Promise((resolve) => socket.on("disconnect", resolve));
  expect(await server.kill("SIGTERM")).toBe(0);
  // After "io server disconnect", a Socket.IO client would not try again.
  expect(await reason).toBe("transport close");
  expect(await storedFixTimes(server, hunt)).toEqual([fix.ts]);
  for (const secret of [member.accessToken, String(fix.lon)])
    expect(server.output.join()).not.toContain(secret);
});

it("logs no failure when SIGTERM comes while a hunt's tracks are being packed", async () => {
  const server = await spawnServer();
  onTestFinished(server.stop);
  const { admin, hunt } = await newTeam(server);
  await admin.call(uploadFixes, { params: hunt, body: { fixes: [fixAt()] } });
  await admin.call(endHunt, { params: hunt });
  // Each takes a turn at the database, between which the job gets as far as its worker.
  for (let turn = 0; turn < 10; turn++) await admin.call(getHealth);
  await server.restart();
  expect(server.output.filter((line) => line.startsWith("{"))).toEqual([]);
  expect((await admin.call(getFilm, { params: hunt })).tracks).toHaveLength(1);
});
