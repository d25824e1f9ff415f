/** The stated limits on size and number, at and past each, on one server whose memory is capped. */
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { Agent, request } from "node:http";
import { createArea, createGround, createPin, getGround } from "@hgm/shared/api/grounds";
import { getHealth } from "@hgm/shared/api/auth";
import { createHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { createInvite } from "@hgm/shared/api/members";
import { toPosition, travel } from "@hgm/shared/geo/measure";
import { OUTLINE_LIMITS } from "@hgm/shared/schemas/geometry";
import { GPX_MAX_BYTES } from "@hgm/shared/schemas/gpx";
import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import { MAX_PARTY } from "@hgm/shared/schemas/hunt";
import { MAX_READINGS_PER_CALL } from "@hgm/shared/schemas/trackers";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { ALL_FEATURES } from "../../src/features/all";
import { jpegOf } from "../support/media-files";
import { BOUNDARY, CENTRE, fixAt, newTeam } from "../support/people";
import { spawnServer } from "../support/server-process";

const HEAP_CAP_MB = 400;
/** All threads and native libraries, of which the embedded database is about half. */
const PROCESS_CAP_MB = 1800;
const MB = 1024 * 1024;

describe.skipIf(process.platform !== "linux")("under a memory cap", { timeout: 240_000 }, () => {
  let server, admin, ground, hunt;
  beforeAll(
    async () =>
      void (server = await spawnServer({ NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` })),
  );
  beforeEach(async () => void ({ admin, ground, hunt } = await newTeam(server)));
  afterEach(async () => {
    await admin.call(getHealth);
    const peakMb =
      /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, "utf8"))[1] / 1024;
    expect(peakMb).toBeLessThan(PROCESS_CAP_MB);
  });
  afterAll(() => server.stop());

  const outcome = (call) =>
    call.then(
      () => "ok",
      (error) => error.code,
    );
  const json = async (...call) => (await admin.fetch(...call)).json();
  const circle = (corners, radiusM) => {
    const ring = Array.from({ length: corners }, (_, index) =>
      toPosition(travel(CENTRE, (360 * index) / corners, radiusM)),
    );
    return { type: "Polygon", coordinates: [[...ring, ring[0]]] };
  };

  it("takes an outline of the most corners, and only so many of them on a ground", async () => {
    const save = (corners) =>
      outcome(
        admin.call(createGround, { body: { name: "Round", boundary: circle(corners, 2000) } }),
      );
    expect([await save(OUTLINE_LIMITS.corners), await save(OUTLINE_LIMITS.corners + 1)]).toEqual([
      "ok",
      "invalid_input",
    ]);
    const body = { kind: "subarea", name: "Round", geometry: circle(OUTLINE_LIMITS.corners, 1500) };
    const outcomes = [];
    for (let count = 0; count < 5; count++)
      outcomes.push(await outcome(admin.call(createArea, { params: ground, body })));
    expect(outcomes).toEqual(["ok", "ok", "ok", "ok", "limit_reached"]);
    expect((await admin.call(getGround, { params: ground })).areas).toHaveLength(4);
  });

  it("takes the most pins, from the largest GPX file", async () => {
    const waypoints = Array.from(
      { length: GROUND_LIMITS.pins },
      (_, index) => `<wpt lat="${60.48 + index / 2e6}" lon="15"><name>${index}</name></wpt>`,
    ).join("");
    const point = '<trkpt lat="60.5" lon="15"><ele>200</ele></trkpt>';
    const track = point.repeat((GPX_MAX_BYTES - waypoints.length - 100) / point.length);
    const file = `<gpx>${waypoints}<trk><trkseg>${track}</trkseg></trk></gpx>`;
    expect(await json("POST", `/grounds/${ground.id}/gpx`, file)).toMatchObject({
      added: GROUND_LIMITS.pins,
    });
    expect((await admin.call(getGround, { params: ground })).pins).toHaveLength(GROUND_LIMITS.pins);
    expect(
      await outcome(
        admin.call(createPin, { params: ground, body: { kind: "pin", name: "More", ...CENTRE } }),
      ),
    ).toBe("limit_reached");
  });

  it("takes the most fixes and readings in a call", async () => {
    const upload = (count) =>
      admin.call(uploadFixes, {
        params: hunt,
        body: { fixes: Array.from({ length: count }, (_, index) => fixAt(0, index * 5000)) },
      });
    expect([(await upload(5000)).accepted, await outcome(upload(5001))]).toEqual([
      5000,
      "invalid_input",
    ]);

    const dog = await json("POST", "/dogs", { name: "Tass" });
    const { secret } = await json("POST", `/dogs/${dog.id}/phone-collar`);
    const report = async (count) =>
      (
        await admin.fetch(
          "POST",
          "/trackers/readings",
          { readings: Array.from({ length: count }, (_, index) => fixAt(0, index * 5000)) },
          { authorization: `Bearer ${secret}` },
        )
      ).status;
    expect([await report(MAX_READINGS_PER_CALL), await report(MAX_READINGS_PER_CALL + 1)]).toEqual([
      200, 400,
    ]);
  });

  it("takes a phone's largest photo, and refuses one of vaster dimensions", async () => {
    const upload = async (width, height) =>
      (await admin.fetch("POST", "/media", await jpegOf(width, height))).ok;
    expect([await upload(12_000, 9000), await upload(14_000, 14_000)]).toEqual([true, false]);
  });

  it("counts a user's grounds, a ground's invites and a hunt's party", async () => {
    const tryTimes = async (times, call) => {
      const outcomes = [];
      for (let count = 0; count < times; count++) outcomes.push(await outcome(call()));
      return outcomes.slice(-2);
    };
    expect(
      await tryTimes(GROUND_LIMITS.groundsPerUser, () =>
        admin.call(createGround, { body: { name: "More", boundary: BOUNDARY } }),
      ),
    ).toEqual(["ok", "limit_reached"]);
    expect(
      await tryTimes(1001, () => admin.call(createInvite, { params: ground, body: {} })),
    ).toEqual(["ok", "limit_reached"]);
    const participants = Array.from({ length: MAX_PARTY + 1 }, () => ({ userId: randomUUID() }));
    await expect(admin.call(createHunt, { body: { ...hunt, participants } })).rejects.toMatchObject(
      { details: [{ field: "participants" }] },
    );
  });

  it("closes a user's oldest socket past the most, and one that sends too large an event", async () => {
    const sockets = [];
    for (let count = 0; count < 65; count++) sockets.push(await admin.connect());
    sockets[1].emit("join", { huntId: "x".repeat(70_000) });
    await expect
      .poll(() => sockets.flatMap(({ connected }, index) => (connected ? [] : index)))
      .toEqual([0, 1]);
  });

  it("stops reading an endless body on every route that takes one", async () => {
    const camera = await json("POST", `/grounds/${ground.id}/cameras`, {
      name: "Mire",
      timeZone: "Europe/Oslo",
    });
    const ids = { grounds: ground.id, hunts: hunt.id, cameras: camera.id };
    const chunk = Buffer.alloc(MB, " ");
    for (const { endpoint } of ALL_FEATURES.flatMap((feature) => feature.routes ?? []).filter(
      ({ endpoint }) => endpoint.body || endpoint.upload,
    )) {
      const path = endpoint.path
        .replace(":id", ids[endpoint.path.split("/")[1]] ?? randomUUID())
        .replace(/:\w+/g, randomUUID());
      const bearer = path.endsWith("/ingest") ? camera.ingestToken : admin.accessToken;
      const { status, sentMb } = await sendEndlessly(
        server.url + path,
        endpoint.method,
        bearer,
        chunk,
      );
      expect(
        [Math.floor(status / 100), sentMb < 1000],
        `${endpoint.path}: ${status} after ${sentMb} MB`,
      ).toEqual([4, true]);
    }
  });
});

/** Keeps writing until the server answers, or a gigabyte has gone. */
function sendEndlessly(url, method, bearer, chunk) {
  return new Promise((resolve, reject) => {
    let sentMb = 0;
    const sending = request(
      url,
      {
        method,
        headers: { authorization: `Bearer ${bearer}`, "transfer-encoding": "chunked" },
        agent: new Agent({ keepAlive: true }),
      },
      (reply) => {
        resolve({ status: reply.statusCode, sentMb });
        sending.destroy();
      },
    );
    const write = () =>
      sentMb++ < 1000 ? sending.write(chunk, (error) => error || write()) : sending.end();
    sending.on("error", reject);
    write();
  });
}
