import { eraseTrack, exportTrack, getDiaryEntry, getFilm } from "@hgm/shared/api/diary";
import { pathOf } from "@hgm/shared/api/endpoint";
import { endHunt } from "@hgm/shared/api/hunts";
import { MINUTE_MS } from "@hgm/shared/time";
import { decodeFilmPath } from "@hgm/shared/tracks/film-path";
import { afterEach, expect, it } from "vitest";
import { clearSlices, readSlices } from "../src/services/diary/loose-fixes";
import { storeFixes } from "../src/services/positions/fix-store";
import { newDog, readingsUntil } from "./support/dogs";
import { CENTRE, newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile({ ACCESS_TOKEN_SECONDS: "86400" });
afterEach(() => void (server.clock.aheadMs = 0));

/** A hunt of an hour. The dog's readings run from ten minutes before it until ten after. */
async function endedHunt() {
  const { admin, member, hunt } = await newTeam(server);
  const dog = await newDog(server, member, hunt.id);
  const broughtAt = server.clock.now();
  const readings = readingsUntil(broughtAt + 70 * MINUTE_MS + 2500, 80 * 12, { speedMps: 0.3 });
  server.clock.advance(10 * MINUTE_MS);
  await dog.send(...readings.slice(0, 20 * 12 - 1));
  server.clock.advance(50 * MINUTE_MS);
  const { endedAt } = await admin.call(endHunt, { params: hunt });
  server.clock.advance(15 * MINUTE_MS);
  const during = readings.filter(({ ts }) => Date.parse(ts) >= broughtAt && ts <= endedAt!);
  return { admin, member, dog, readings, during, params: { id: hunt.id, subjectId: dog.id } };
}

it("adds what a collar took during the hunt to its track and film, and nothing from outside it", async () => {
  const { admin, member, dog, readings, during, params } = await endedHunt();
  const distanceM = async () => (await admin.call(getDiaryEntry, { params })).tracks[0]!.distanceM;
  const before = await distanceM();
  const socket = await admin.connect();

  // The present first, as a collar does, and the backlog twice.
  await dog.send(readings.at(-1));
  for (const _try of [1, 2]) await dog.send(...readings);

  const gpx = await (await member.fetch("GET", pathOf(exportTrack, params))).text();
  const times = [...gpx.matchAll(/<trkpt.*?<time>(.*?)<\/time>/gs)].map(([, time]) =>
    Date.parse(time!),
  );
  expect(times).toEqual(during.map(({ ts }) => Date.parse(ts)));
  expect(await distanceM()).toBeGreaterThan(before * 5);
  const [track] = (await admin.call(getFilm, { params })).tracks;
  expect(decodeFilmPath(track!.path).flat().at(-1)!.at).toBeCloseTo(times.at(-1)!, -3.1);
  await expect
    .poll(() => socket.heard("changed").flatMap(({ paths }) => paths))
    .toContain(`/hunts/${params.id}/film`);
});

it("does not bring back a track that its owner has erased", async () => {
  const { admin, member, dog, readings, params } = await endedHunt();
  await member.call(eraseTrack, { params });
  await dog.send(...readings);
  expect((await admin.call(getFilm, { params })).tracks).toEqual([]);
});

it("keeps a fix that lands among those being packed", async () => {
  const { member, hunt } = await newTeam(server);
  const track = [server.ctx, hunt.id, member.id] as const;
  const fix = { ...CENTRE, accuracyM: 5, subjectType: "user", subjectId: member.id } as const;
  const store = (...times) =>
    storeFixes(
      server.ctx,
      hunt.id,
      times.map((at) => ({ ...fix, at })),
      true,
    );
  const timesLeft = async () =>
    (await readSlices(...track)).flatMap(({ columns }) => JSON.parse(columns)[0]);

  await store(1001, 3003);
  const read = await readSlices(...track);
  await store(2002);
  await clearSlices(...track, read);
  expect(await timesLeft()).toContain(2002);
  await clearSlices(...track, await readSlices(...track));
  expect(await timesLeft()).toEqual([]);
});
