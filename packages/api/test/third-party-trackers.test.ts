import { existsSync, readFileSync } from "node:fs";
import { purchaseTier } from "@hgm/shared/api/billing";
import { createDog, getDog } from "@hgm/shared/api/dogs";
import { pairTracker, renewIngestUrl } from "@hgm/shared/api/trackers";
import type { Tier } from "@hgm/shared/schemas/account";
import { describe, expect, it } from "vitest";
import { readOsmAndJson, readOsmAndQuery } from "../src/services/trackers/osmand";
import { readTraccarForwarding } from "../src/services/trackers/traccar";
import { newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
const FRAMES = `${process.env.SAMPLES_DIR}/trackers/frames.jsonl`;
const NOW = Date.parse("2026-10-03T07:20:00Z");
const query = (text: string) => readOsmAndQuery(new URLSearchParams(text), NOW).readings[0]!;

async function handlerOf(trackerSerial: string, tier: Tier = "gpsPlus") {
  const person = await newPerson(server);
  await person.call(purchaseTier, { body: { tier } });
  const params = { id: (await person.call(createDog, { body: { name: "Sako" } })).id };
  const dog = await person.call(pairTracker, {
    params,
    body: { trackerSerial, trackerType: "thirdParty" },
  });
  const status = async () => (await person.call(getDog, { params })).status;
  return { person, url: dog.ingestUrl!, status };
}

const post = (url: string, body: unknown) =>
  fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });

describe("OsmAnd's forms", () => {
  it.skipIf(!existsSync(FRAMES))("decode the sample frames", () => {
    for (const line of readFileSync(FRAMES, "utf8").trim().split("\n")) {
      const { frame, expect: want } = JSON.parse(line);
      const { serial, readings } = frame.startsWith("{")
        ? readOsmAndJson(JSON.parse(frame), NOW)
        : readOsmAndQuery(new URLSearchParams(frame.slice(2)), NOW);
      expect(serial).toBe(want.serial);
      expect(readings).toMatchObject([{ spot: { lat: want.lat, lon: want.lon } }]);
      if (want.time) expect(readings[0]!.at).toBe(Date.parse(want.time));
    }
  });

  it.each([
    "1791011720",
    "1791011720000",
    "2026-10-03T09:15:20+02:00",
    "2026-10-03T02:15:20-0500",
    "2026-10-03+07:15:20",
  ])("read the time %s, as does Traccar's", (time) => {
    const timestamp = Number(time) || time.replace("03+", "03 ");
    const position = { fixTime: timestamp };
    const at = Date.parse("2026-10-03T07:15:20Z");
    expect([
      query(`id=1&timestamp=${time}`),
      ...readOsmAndJson({ device_id: 1, location: { timestamp } }, NOW).readings,
      ...readTraccarForwarding({ device: { uniqueId: 1 }, position }, NOW).readings,
    ]).toMatchObject([{ at }, { at }, { at }]);
  });

  it("say why a local time without its zone cannot be used", () => {
    expect(() => query("id=1&timestamp=2026-10-03+09:15:20")).toThrow("Has no zone");
  });

  it("read names in any case, so that an old or invalid fix does not pass for a fresh one", () => {
    expect(query("deviceId=1&Lat=61.5&LON=−6,75&TimeStamp=1791011720")).toMatchObject({
      at: 1791011720_000,
      spot: { lat: 61.5, lon: -6.75 },
    });
    expect(query("id=1&lat=61&lon=14&Valid=0").spot).toBeNull();
  });

  it("read a decimal comma, and take an invalid or garbled place for no fix", () => {
    expect(query("id=1&lat=61,5&lon=14,25&batt=81,6")).toMatchObject({
      spot: { lat: 61.5, lon: 14.25 },
      batteryPct: 82,
    });
    expect(query("id=1&location=61.5,14.25").spot).toMatchObject({ lat: 61.5, lon: 14.25 });
    expect(query("id=1&lat=61&lon=14&valid=false").spot).toBeNull();
    expect(query("id=1&lat=north&lon=14&batt=50")).toMatchObject({ spot: null, batteryPct: 50 });
    const unknown = { device_id: "1", location: { battery: { level: -1 } } };
    expect(readOsmAndJson(unknown, 0).readings).toMatchObject([{ spot: null, batteryPct: null }]);
    expect(() => query("id=1&timestamp=yesterday")).toThrow("timestamp");
  });
});

describe("a report with its numbers spelled another way", () => {
  it("keeps a position in quotes, and takes an empty one for none", () => {
    const at = (latitude: string) =>
      readOsmAndJson({ device_id: "1", location: { coords: { latitude, longitude: "14,25" } } }, 0)
        .readings[0]!.spot;
    expect(at("61.5")).toMatchObject({ lat: 61.5, lon: 14.25 });
    expect(at("")).toBeNull();
  });

  it.each([false, "false", 0])("is no fix when its valid is %j", (valid) => {
    const position = {
      fixTime: "2026-10-03T07:15:20Z",
      valid,
      latitude: 61,
      longitude: 14,
    };
    const { readings } = readTraccarForwarding({ device: { uniqueId: "1" }, position }, NOW);
    expect(readings).toMatchObject([{ spot: null }]);
  });

  it("never takes a latitude's decimals for the longitude", () => {
    expect(query("id=1&location=61,5,14,25").spot).toMatchObject({ lat: 61.5, lon: 14.25 });
    expect(query("id=1&location=61,5,14").spot).toBeNull();
  });
});

describe("a third-party tracker", () => {
  it.each(["free", "pro"] as const)("is refused on %s", async (tier) => {
    await expect(handlerOf("1", tier)).rejects.toMatchObject({
      status: 403,
      code: "tier_required",
    });
  });

  it("counts only at its own handler's address, while that and the tier last", async () => {
    const [anna, bo] = [await handlerOf("007"), await handlerOf("008")];
    await expect(handlerOf("007")).rejects.toMatchObject({ code: "collar_taken" });
    const report = "?id=007&lat=60.5&lon=15&batt=70";
    expect((await fetch(bo.url + report)).status).toBe(404);
    expect(await anna.status()).toBeNull();

    const reply = await fetch(anna.url + report);
    expect([reply.status, await reply.text()]).toEqual([200, ""]);
    await fetch(anna.url, { method: "POST", body: new URLSearchParams("id=007&batt=69") });
    expect(await anna.status()).toMatchObject({
      fix: { lat: 60.5 },
      batteryPct: 69,
      barksPerMinute: null,
    });

    const { ingestUrl } = await anna.person.call(renewIngestUrl);
    expect((await fetch(anna.url + report)).status).toBe(401);
    await anna.person.call(purchaseTier, { body: { tier: "pro" } });
    expect((await fetch(ingestUrl + report)).status).toBe(403);
  });

  it("is paired by a pasted serial, and read whatever type its body claims", async () => {
    const { url, status } = await handlerOf("\u200eTK\u2011909");
    const body = JSON.stringify({ device_id: "TK-909", location: { battery: { level: 0.5 } } });
    await fetch(url, { method: "POST", body: Buffer.from(body) });
    expect(await status()).toMatchObject({ batteryPct: 50 });
    const cut = await fetch(url, { method: "POST", body: body.slice(0, -1) });
    expect(await cut.json()).toMatchObject({
      error: "invalid_input",
      details: [{ field: "body" }],
    });
    await post(`${url}?id=TK-909&batt=49`, undefined);
    expect(await status()).toMatchObject({ batteryPct: 49 });
  });

  it("is heard but not located when Traccar forwards barks with the old position", async () => {
    const { url, status } = await handlerOf("860000000000017");
    const [fixTime, deviceTime] = [300_000, 0].map((ago) =>
      new Date(Date.now() - ago).toISOString(),
    );
    const position = { fixTime, valid: true, latitude: 61.2, longitude: 14.5, accuracy: 0 };
    const device = { uniqueId: "860000000000017" };
    await post(url, {
      device,
      position: { ...position, deviceTime: fixTime, attributes: { batteryLevel: 82 } },
    });
    await post(url, {
      device,
      position: { ...position, deviceTime, attributes: { barkCount: 7, battery: 3.9 } },
    });
    expect(await status()).toMatchObject({
      state: "barking",
      fix: { ts: fixTime },
      readAt: deviceTime,
      batteryPct: 82,
    });
    expect((await post(url, { device: { uniqueId: "a car" }, position })).status).toBe(200);
    expect((await post(url, { position })).status).toBe(400);
  });
});
