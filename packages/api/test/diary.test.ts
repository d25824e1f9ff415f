import {
  eraseTrack,
  exportTrack,
  getDiaryEntry,
  getDiaryIndex,
  getFilm,
  getSeasonTotals,
  listDiary,
  writeNotes,
} from "@hgm/shared/api/diary";
import { endHunt, startHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { deleteDog } from "@hgm/shared/api/dogs";
import { DOG_COLOURS } from "@hgm/shared/schemas/dogs";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import { decodeFilmPath } from "@hgm/shared/tracks/film-path";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { huntTracks } from "../src/db/schema/diary";
import { hunts, positionFixes } from "../src/db/schema/hunts";
import { readArchive, writeArchive } from "../src/services/diary/archive";
import { storeFixes } from "../src/services/positions/fix-store";
import {
  CENTRE,
  fixAt,
  newGround,
  newLiveHunt,
  newPerson,
  newPlannedHunt,
  newTeam,
  type Person,
} from "./support/people";
import { newDog, readingAt, readingsUntil } from "./support/dogs";
import { newReport } from "./support/records";
import { serverForFile } from "./support/server";

const server = serverForFile();

/** East at 1 m/s, with a fix every 5 s until now. */
async function walk(person: Person, huntId: string, count: number) {
  const fixes = Array.from({ length: count }, (_, index) =>
    fixAt(index * 5, (count - index) * 5000),
  );
  await person.call(uploadFixes, { params: { id: huntId }, body: { fixes } });
  return fixes;
}

const lateFix = (person: Person): SubjectFix => ({
  subjectType: "user",
  subjectId: person.id,
  ...CENTRE,
  accuracyM: 4,
  at: Date.now() - 86_000_000,
});
const looseRows = (huntId: string) =>
  server.ctx.db.$count(positionFixes, eq(positionFixes.huntId, huntId));
const storedTracks = (huntId: string) =>
  server.ctx.db.select().from(huntTracks).where(eq(huntTracks.huntId, huntId));

test("an archive gives back every field of every fix", () => {
  const fix = fc.record({
    at: fc.integer({ min: 0, max: 4e12 }),
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7),
    lon: fc.integer({ min: -18e8, max: 18e8 }).map((units) => units / 1e7),
    accuracyM: fc.integer({ min: 0, max: 1e8 }).map((units) => units / 100),
    batteryPct: fc.option(fc.integer({ min: 0, max: 100 }), { nil: undefined }),
    state: fc.constantFrom(undefined, "moving" as const, "treed" as const),
  });
  fc.assert(
    fc.property(
      fc.array(fix),
      (fixes) => void expect(readArchive(writeArchive(fixes))).toEqual(fixes),
    ),
    { seed: 10 },
  );
});

test("an entry opened right after the end is whole, and its rows are packed without loss", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const params = { id: hunt.id, subjectId: member.id };
  const fixes = await walk(member, hunt.id, 4500);
  const events = [
    await newReport(member, hunt.id),
    await newReport(admin, hunt.id, { type: "observation", count: 3 }),
  ];
  await expect(admin.call(getDiaryEntry, { params })).rejects.toMatchObject({
    code: "hunt_not_finished",
  });
  await admin.call(endHunt, { params });

  const [entry, film] = await Promise.all([
    admin.call(getDiaryEntry, { params }),
    admin.call(getFilm, { params }),
  ]);
  expect(entry).toMatchObject({
    hunters: 2,
    events,
    totals: [{ species: "moose", killed: 1, seen: 3 }],
  });
  expect(entry.tracks).toEqual([
    {
      subjectType: "user",
      subjectId: member.id,
      name: "Bertil",
      dogColour: null,
      own: false,
      distanceM: expect.closeTo(22_480, -2),
    },
  ]);
  expect(decodeFilmPath(film.tracks[0]!.path)).toHaveLength(1);
  expect(await looseRows(hunt.id)).toBe(0);

  const gpx = Buffer.from(await member.call(exportTrack, { params })).toString();
  const points = [...gpx.matchAll(/lat="(.+?)" lon="(.+?)">\s*<time>(.+?)</g)];
  expect(points.map(([, lat, lon, ts]) => [Number(lat), Number(lon), ts])).toEqual(
    fixes.map(({ lat, lon, ts }) => [expect.closeTo(lat, 6), expect.closeTo(lon, 6), ts]),
  );
});

test("fixes left over by a crash or a slow collar join the track once, and live hunts keep theirs", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  const live = await newLiveHunt(admin, ground.id);
  await walk(admin, live.id, 3);
  const [first] = await walk(member, hunt.id, 10);
  await admin.call(endHunt, { params: { id: hunt.id } });
  await server.runJob("pack-tracks");

  const packedAlready = { ...lateFix(member), ...first!, at: Date.parse(first!.ts) };
  await storeFixes(server.ctx, hunt.id, [packedAlready, lateFix(member)], true);
  await server.restart();
  await expect.poll(() => looseRows(hunt.id), { timeout: 20_000 }).toBe(0);
  expect(await storedTracks(hunt.id)).toMatchObject([{ fixCount: 11 }]);
  // The lone fix from long before the start is kept, but shown to nobody.
  const { tracks } = await admin.call(getFilm, { params: { id: hunt.id } });
  expect(decodeFilmPath(tracks[0]!.path)).toHaveLength(1);
  expect(await looseRows(live.id)).toBe(3);
});

test("an erased track is gone for good, while the hunter still counts", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const params = { id: hunt.id, subjectId: member.id };
  await walk(member, hunt.id, 10);
  await admin.call(endHunt, { params });
  await member.call(eraseTrack, { params });
  await storeFixes(server.ctx, hunt.id, [lateFix(member)], true);

  expect(await admin.call(getFilm, { params })).toEqual({ tracks: [] });
  expect(await admin.call(getDiaryEntry, { params })).toMatchObject({ tracks: [], hunters: 2 });
  expect(await storedTracks(hunt.id)).toMatchObject([{ archive: Buffer.alloc(0), filmPath: "" }]);
  expect(await looseRows(hunt.id)).toBe(0);
});

test("a dog's track is its handler's, and outlives the dog", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const dog = await newDog(server, member, hunt.id);
  await dog.send(readingAt(Date.now()));
  const params = { id: hunt.id, subjectId: dog.id };
  await admin.call(endHunt, { params });
  await server.runJob("pack-tracks");
  await member.call(deleteDog, { params: dog.params });

  const { tracks } = await member.call(getDiaryEntry, { params });
  expect(tracks).toMatchObject([
    { subjectType: "dog", name: "Tass", dogColour: DOG_COLOURS[0], own: true },
  ]);
  expect(decodeFilmPath((await admin.call(getFilm, { params })).tracks[0]!.path)).toHaveLength(1);
  await expect(admin.call(eraseTrack, { params })).rejects.toMatchObject({ status: 404 });
});

test("a member who was not in the party sees events, notes and totals, but no track", async () => {
  const { admin, member, ground } = await newTeam(server);
  const params = { id: (await newLiveHunt(admin, ground.id)).id };
  await walk(admin, params.id, 10);
  await newReport(admin, params.id);
  await admin.call(endHunt, { params });
  await admin.call(writeNotes, { params, body: { notes: "Wet snow" } });

  expect(await member.call(getDiaryEntry, { params })).toMatchObject({
    inParty: false,
    eventCount: 1,
    tracks: [],
    notes: "Wet snow",
  });
  expect(await member.call(getFilm, { params })).toEqual({ tracks: [] });
  expect((await member.call(listDiary)).total).toBe(0);
  expect((await member.call(listDiary, { query: { scope: "team" } })).items).toMatchObject([
    { ...params, eventCount: 1 },
  ]);
});

test("seasons, filters and hunter-hours", async () => {
  const [leader, silent] = [await newPerson(server), await newPerson(server)];
  const [north, south] = [await newGround(leader, [silent]), await newGround(leader)];
  async function hunted(groundId: string, start: string, hours: number, species: string[]) {
    const params = {
      id: (await newPlannedHunt(leader, groundId, groundId === north.id ? [silent] : [])).id,
    };
    await leader.call(startHunt, { params });
    for (const one of species)
      await newReport(leader, params.id, { species: one, weightKg: 100.5 });
    await leader.call(endHunt, { params });
    const times = {
      startedAt: new Date(start),
      endedAt: new Date(Date.parse(start) + hours * 3_600_000),
    };
    await server.ctx.db.update(hunts).set(times).where(eq(hunts.id, params.id));
    return params.id;
  }
  const summer = await hunted(south.id, "2025-06-30T22:30:00Z", 2, ["roe_deer"]);
  const autumn = await hunted(north.id, "2025-10-10T06:00:00Z", 6.5, ["moose", "Älg"]);
  const query = { season: 2025, timeZone: "Europe/Stockholm" };
  const idsOf = async (filter: object) =>
    (await leader.call(listDiary, { query: { ...query, ...filter } })).items.map(({ id }) => id);

  expect(await idsOf({})).toEqual([autumn, summer]);
  expect(await idsOf({ timeZone: "UTC" })).toEqual([autumn]);
  expect(await idsOf({ species: "Moose" })).toEqual([autumn]);
  expect(await idsOf({ groundId: south.id })).toEqual([summer]);
  expect(await idsOf({ limit: 1, cursor: "1" })).toEqual([summer]);
  expect(await leader.call(getDiaryIndex)).toMatchObject({
    seasons: [2025, 2024],
    species: ["moose", "roe_deer"],
  });
  // The invitee who never answered adds no hours.
  expect(
    await leader.call(getSeasonTotals, { query: { ...query, species: "moose" } }),
  ).toMatchObject({
    hunts: 2,
    hunterHours: 8.5,
    species: [{ species: "moose", killed: 2, weightKg: 201 }],
  });
  await expect(idsOf({ timeZone: "Mordor" })).rejects.toMatchObject({
    details: [{ field: "timeZone" }],
  });
});

test("a hunter's export holds every fix and reading of their own, and no one else's", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const params = { id: hunt.id };
  const fixes = await walk(member, hunt.id, 12);
  await walk(admin, hunt.id, 5);
  const dog = await newDog(server, member);
  await dog.send(...readingsUntil(Date.now(), 2100, { speedMps: 3 }));
  await admin.call(endHunt, { params });
  await admin.call(getDiaryEntry, { params });

  const { tracks, dogs } = JSON.parse(await (await member.fetch("GET", "/me/export")).text());

  expect(tracks).toMatchObject([
    {
      subjectId: member.id,
      fixes: fixes.map(({ ts, lon }) => ({ ts, lon: expect.closeTo(lon, 6) })),
    },
  ]);
  expect(dogs[0].readings).toHaveLength(2100);
});
