import { createClient } from "@hgm/shared/api/client";
import * as dogs from "@hgm/shared/api/dogs";
import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { continueHunt } from "@hgm/shared/api/leading";
import { getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import {
  createPhoneCollar,
  claimPhoneCollar,
  pairTracker,
  unpairTracker,
} from "@hgm/shared/api/trackers";
import { describe, expect, it } from "vitest";
import { provisionCollars } from "../src/services/trackers/provision";
import { playCollar } from "../src/simulator/collar";
import { DAY_MINUTES, dogsDay } from "../src/simulator/dogs-day";
import { collarOf, newDog, readingAt, readingsUntil } from "./support/dogs";
import { jpegOf } from "./support/media-files";
import { CENTRE, newPerson, newTeam, type Person } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
const now = () => server.clock.now();

async function readingsOf(handler: Person, params: { id: string }, limit = 500) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await handler.call(dogs.listDogReadings, { params, query: { limit, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function alertsOf(handler: Person) {
  const { items } = (await (await handler.fetch("GET", "/notices")).json()) as {
    items: { kind: string }[];
  };
  return items
    .map(({ kind }) => kind)
    .filter((kind) => kind.startsWith("dog_"))
    .sort();
}

async function ownDog() {
  const handler = await newPerson(server);
  const dog = await newDog(server, handler);
  const status = async () => (await handler.call(dogs.getDog, dog)).status;
  return { handler, dog, status };
}

describe("a collar's readings", () => {
  it("are stored once, in order and with their states, however they come", async () => {
    const { handler, dog, status } = await ownDog();
    const bay = readingsUntil(now(), 30, { barks: 5 });
    await dog.send(...bay.slice(20).reverse());
    await Promise.all(bay.slice(0, 25).map((reading) => dog.send(reading, reading)));

    const stored = await readingsOf(handler, dog.params, 7);
    expect(stored.map(({ ts }) => ts)).toEqual(bay.map(({ ts }) => ts));
    expect(stored.map(({ state }) => state)).toEqual([
      ...Array(12).fill("barking"),
      ...Array(18).fill("treed"),
    ]);
    expect(await status()).toMatchObject({
      state: "treed",
      barksPerMinute: 60,
      readAt: bay[29]!.ts,
    });
    expect(await alertsOf(handler)).toEqual(["dog_barking", "dog_treed"]);
  });

  it("never move the dog without a fix, to 0,0, into the future or by a jump", async () => {
    const { dog, status } = await ownDog();
    const good = readingAt(now() - 20_000);
    const { faults } = await dog.send(
      good,
      { ts: new Date(now() - 15_000).toISOString(), batteryPct: 70 },
      readingAt(now() - 10_000, 0, { lat: 0, lon: 0 }),
      readingAt(now() - 5000, 4000, { batteryPct: 60 }),
      readingAt(now() + 3_600_000, 100),
      "nonsense",
    );
    expect(faults?.map(({ index, field }) => [index, field])).toEqual([
      [4, "ts"],
      [5, "ts"],
    ]);
    expect(await status()).toMatchObject({ fix: { ts: good.ts, lon: good.lon }, batteryPct: 60 });

    const next = readingAt(now(), 40, { batteryPct: "full" });
    await dog.send(next);
    expect((await status())?.fix).toMatchObject({ ts: next.ts, lon: next.lon });
  });

  it("are refused with a wrong secret, and past the limit", async () => {
    await expect(collarOf(server, "wrong")(readingAt(now()))).rejects.toMatchObject({
      status: 401,
    });
    const { dog } = await ownDog();
    await expect(dog.send(...Array(10_001).fill({}))).rejects.toMatchObject({ status: 400 });
  });

  it("raise no alert from a backlog of 10,000, which is kept whole", async () => {
    const { handler, dog } = await ownDog();
    await dog.send(...readingsUntil(now() - 600_000, 10_000, { barks: 5 }).reverse());
    expect((await handler.call(dogs.listDogReadings, dog)).total).toBe(10_000);
    expect(await alertsOf(handler)).toEqual([]);
  });

  it("make a day with its distance, barking and GPX", async () => {
    const { handler, dog } = await ownDog();
    // Across midnight in Oslo, on the night that daylight saving ends.
    const releasedAt = Date.parse("2025-10-25T21:55:00Z");
    await playCollar({
      url: server.url,
      secret: dog.secret,
      day: dogsDay({ from: CENTRE }),
      releasedAt,
    });
    const { params } = dog;
    const { items } = await handler.call(dogs.listDogDays, {
      params,
      query: { timeZone: "Europe/Oslo" },
    });
    expect(
      items.map(({ date, from, to }) => [date, (Date.parse(to) - Date.parse(from)) / 3_600_000]),
    ).toEqual([
      ["2025-10-26", 25],
      ["2025-10-25", 24],
    ]);

    const query = { from: items[0]!.from, to: items[0]!.to };
    const track = await handler.call(dogs.getDogTrack, { params, query });
    expect(Math.abs(track.barkingS - 600)).toBeLessThanOrEqual(30);
    expect(Math.abs(track.distanceM - 2650)).toBeLessThan(200);
    const gpx = Buffer.from(await handler.call(dogs.exportDogTrack, { params, query })).toString();
    expect(gpx.match(/<trkpt /g)).toHaveLength((DAY_MINUTES - 5) * 12);
  });
});

describe("a dog in a hunt", () => {
  it("is seen by the party only once brought, and not its way there", async () => {
    const { admin, member, hunt } = await newTeam(server);
    const dog = await newDog(server, member);
    const party = await admin.join(hunt.id);
    expect(await dog.send(readingAt(now() - 600_000))).toMatchObject({ intervalS: 60 });

    const bring = (person: Person, dogIds: string[]) =>
      person.call(setParticipation, { params: { id: hunt.id }, body: { dogIds } });
    await expect(bring(admin, [dog.id])).rejects.toMatchObject({ status: 404 });
    await bring(member, [dog.id]);
    const seen = () => admin.call(dogs.listHuntDogs, { params: { id: hunt.id } });
    expect((await seen()).items).toMatchObject([{ name: "Tass", status: { fix: null } }]);

    const here = readingAt(now(), 50, { barks: 200 });
    expect(await dog.send(here, readingAt(now() - 300_000))).toMatchObject({ intervalS: 5 });
    await expect
      .poll(() => party.fixes, { timeout: 10_000 })
      .toMatchObject([{ subjectId: dog.id, state: "barking", at: Date.parse(here.ts) }]);
    expect(party.heard("dog:status")).toEqual([]);

    await admin.call(endHunt, { params: { id: hunt.id } });
    expect(await dog.send(readingAt(now() + 1000))).toMatchObject({ intervalS: 60 });
    expect((await seen()).items).toMatchObject([{ status: null }]);
    await member.call(dogs.followDog, dog);
    expect(await dog.send(readingAt(now() + 2000, 0, { batteryPct: 4 }))).toMatchObject({
      intervalS: 30,
    });
  });

  it("shows its photo to the party alone, and stays when the hunt is continued", async () => {
    const { admin, member, stranger, hunt } = await newTeam(server);
    const { id, params } = await newDog(server, member, hunt.id);
    const { key } = await member.call(uploadMedia, { body: await jpegOf(64, 64) });
    await member.call(dogs.updateDog, { params, body: { photoKey: key } });
    await expect(admin.call(getMediaLink, { params: { key } })).resolves.toHaveProperty("url");
    await expect(stranger.call(getMediaLink, { params: { key } })).rejects.toMatchObject({
      status: 404,
    });

    const next = await admin.call(continueHunt, { params: { id: hunt.id } });
    expect((await admin.call(dogs.listHuntDogs, { params: { id: next.id } })).items).toMatchObject([
      { id, photoKey: key },
    ]);
  });

  it("alerts its handler once for each occurrence, also across a restart", async () => {
    const { member, hunt } = await newTeam(server);
    const dog = await newDog(server, member, hunt.id);
    await dog.send(readingAt(now() - 30_000, 2100));
    await dog.send(readingAt(now() - 20_000, 2300, { batteryPct: 12 }));
    await server.restart();
    await dog.send(readingAt(now() - 10_000, 2320, { batteryPct: 11 }));
    await server.runJob("dog-lost-contact");
    expect(await alertsOf(member)).toEqual(["dog_leftGround", "dog_lowBattery"]);

    server.clock.advance(130_000);
    await server.runJob("dog-lost-contact");
    await server.runJob("dog-lost-contact");
    expect(await alertsOf(member)).toEqual(["dog_leftGround", "dog_lostContact", "dog_lowBattery"]);
  });
});

describe("pairing", () => {
  it("takes serial and code, allows one owner, and hands on no history", async () => {
    const { serial, pairingCode, secret } = (await provisionCollars(server.ctx, 1))[0]!;
    const send = collarOf(server, secret);
    const [seller, buyer] = [await ownDog(), await ownDog()];
    const pair = ({ handler, dog }: typeof seller, code = pairingCode) =>
      handler.call(pairTracker, {
        params: dog.params,
        body: {
          trackerSerial: ` ${serial.toLowerCase()} `,
          trackerType: "own",
          pairingCode: code.toLowerCase(),
        },
      });
    const old = readingAt(now() - 60_000);

    await expect(send(old)).rejects.toMatchObject({ code: "not_paired" });
    await expect(pair(seller, "AAAAAAAAAA")).rejects.toMatchObject({ code: "wrong_pairing_code" });
    expect(await pair(seller)).toMatchObject({ trackerSerial: serial, trackerType: "own" });
    await expect(seller.dog.send(old)).rejects.toMatchObject({ status: 401 });
    await send(old);
    await expect(pair(buyer)).rejects.toMatchObject({ code: "collar_taken" });

    await seller.handler.call(unpairTracker, seller.dog);
    await pair(buyer);
    const fresh = readingAt(now() + 1000);
    await send(fresh, old, readingAt(now() - 30_000));
    expect(await readingsOf(buyer.handler, buyer.dog.params)).toMatchObject([{ ts: fresh.ts }]);
    expect(await readingsOf(seller.handler, seller.dog.params)).toMatchObject([{ ts: old.ts }]);
  });

  it("starts afresh with a new collar, whatever the server remembers of the old one", async () => {
    const { handler, dog, status } = await ownDog();
    await dog.send(readingAt(now() - 5000));
    const { secret } = await handler.call(createPhoneCollar, dog);
    await collarOf(server, secret)(readingAt(now(), 0, { barks: null, batteryPct: null }));
    expect(await status()).toMatchObject({ barksPerMinute: null, batteryPct: null });
  });

  it("trades a spare phone's code for a secret once, and ends it with the dog", async () => {
    const { handler, dog } = await ownDog();
    const claim = () =>
      createClient({ baseUrl: server.url }).call(claimPhoneCollar, {
        body: { code: dog.code.toLowerCase() },
      });
    const send = collarOf(server, (await claim()).secret);
    await expect(claim()).rejects.toMatchObject({ code: "wrong_device_code" });
    await expect(dog.send()).rejects.toMatchObject({ status: 401 });
    await send(readingAt(now()));
    await handler.call(dogs.deleteDog, dog);
    await expect(send(readingAt(now()))).rejects.toMatchObject({ status: 401 });
  });
});

it("takes a time as firmware's libraries spell it, and says what is wrong with one without a zone", async () => {
  const handler = await newPerson(server);
  const dog = await newDog(server, handler);
  const spellings = [
    "2026-10-03T07:10Z",
    "2026-10-03T09:11:00+0200",
    "2026-10-03 07:12:00+00:00",
    "2026-10-03 02:13:00.000000 -05",
    "2026-10-03t07:14:00,000z",
  ];
  const { faults } = await dog.send(
    ...[...spellings, "2026-10-03T07:15:00", "2026-02-30T07:15Z"].map((ts) => ({ ts })),
  );
  expect(faults).toEqual(
    [5, 6].map((index) => ({
      index,
      field: "ts",
      message: expect.stringContaining("real time with its zone"),
    })),
  );
  expect((await readingsOf(handler, dog.params)).map(({ ts }) => ts)).toEqual(
    spellings.map((_, minute) => `2026-10-03T07:1${minute}:00.000Z`),
  );
});

it("stores every collar's readings when one sends an accuracy too small for the database", async () => {
  const handler = await newPerson(server);
  const [odd, other] = [await newDog(server, handler), await newDog(server, handler)];
  await Promise.all([
    odd.send(readingAt(now(), 0, { accuracyM: 6.9e-310 })),
    other.send(readingAt(now())),
  ]);
  expect(await readingsOf(handler, odd.params)).toMatchObject([{ accuracyM: 0 }]);
  expect(await readingsOf(handler, other.params)).toMatchObject([{ accuracyM: 5 }]);
});
