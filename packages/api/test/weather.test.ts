import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { getGroundWeather, getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { MINUTE_MS } from "@hgm/shared/time";
import { afterAll, describe, expect, test } from "vitest";
import { readOpenMeteo } from "../src/gateways/open-meteo";
import { windsOfHunt } from "../src/services/weather/hunt-wind";
import { MAX_REPORTS_PER_HUNTER } from "../src/services/weather/wind-reports";
import { openMeteoReply, startOpenMeteo } from "./support/open-meteo";
import { CENTRE, newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const source = await startOpenMeteo();
const server = serverForFile({ WEATHER_URL: source.url });
afterAll(source.close);

const wind = (more = {}) => ({
  id: randomUUID(),
  fromDeg: 225,
  speedMs: 3,
  ts: new Date(server.clock.now()).toISOString(),
  ...CENTRE,
  ...more,
});

describe("reading Open-Meteo", () => {
  test("rain goes with the hour in which it falls", () => {
    const { hourly } = readOpenMeteo(openMeteoReply(Date.parse("2026-10-10T08:20:00Z")));
    expect(hourly.filter((hour) => hour.precipitationMm)).toMatchObject([
      { ts: "2026-10-10T10:00:00.000Z", precipitationMm: 1.2 },
    ]);
  });

  test("km/h and local times are converted, and nonsense is left out", () => {
    const reply = openMeteoReply();
    const { current } = readOpenMeteo({
      ...reply,
      utc_offset_seconds: 7200,
      current_units: { ...reply.current_units, wind_speed_10m: "km/h", wind_gusts_10m: "Bft" },
      current: {
        ...reply.current,
        time: "2026-10-10T10:15",
        wind_speed_10m: 18,
        wind_direction_10m: 999,
      },
    });
    expect(current).toMatchObject({
      ts: "2026-10-10T08:15:00.000Z",
      windSpeedMs: 5,
      windGustMs: null,
      windFromDeg: null,
    });
  });

  test.skipIf(!process.env.SAMPLES_DIR)("a recorded reply gives its figures", () => {
    const file = `${process.env.SAMPLES_DIR}/services/open-meteo-forecast-new-york.json`;
    const { current, hourly } = readOpenMeteo(JSON.parse(readFileSync(file, "utf8")));
    expect(current).toMatchObject({
      ts: "2026-02-06T21:30:00.000Z",
      windSpeedMs: 1.3,
      windFromDeg: 138,
    });
    expect(hourly).toHaveLength(168);
    expect(hourly[1]).toMatchObject({ windSpeedMs: 2.6, windFromDeg: null, temperatureC: -7.1 });
  });
});

describe("the forecast", () => {
  test("is fetched once for everyone, in m/s, and its wind is kept with the hunt", async () => {
    const { admin, ground, hunt } = await newTeam(server);
    const ask = () => admin.call(getGroundWeather, { params: { id: ground.id } });
    const [weather] = await Promise.all([ask(), ask(), ask()]);
    expect(weather).toMatchObject({ problem: null, forecast: { current: { windSpeedMs: 4 } } });
    expect(source.requests.map((url) => Object.fromEntries(url.searchParams))).toMatchObject([
      { latitude: "60.5", longitude: "15", wind_speed_unit: "ms" },
    ]);
    await expect
      .poll(() => windsOfHunt(server.ctx, hunt.id))
      .toMatchObject([{ source: "forecast", fromDeg: 270, speedMs: 4 }]);
  });

  test.each([
    { status: 400, body: '{"error":true,"reason":"No data"}' },
    { body: "<html>Sign in to the network</html>" },
    { body: " ".repeat(2_000_000) },
  ])("outlasts a failing source with its true age, and recovers (%#)", async (fault) => {
    const { admin, ground } = await newTeam(server);
    const ask = () => admin.call(getGroundWeather, { params: { id: ground.id } });
    const { forecast } = await ask();
    source.fault = fault;
    server.clock.advance(16 * MINUTE_MS);
    expect(await ask()).toMatchObject({ problem: "unavailable", forecast });
    source.fault = undefined;
    server.clock.advance(2 * MINUTE_MS);
    expect((await ask()).problem).toBeNull();
  });
});

describe("wind reports", () => {
  test("count once, and tell only the party where they were made", async () => {
    const { admin, member, ground, hunt } = await newTeam(server);
    const params = { id: hunt.id };
    const body = wind();
    await admin.call(reportWind, { params, body });
    await admin.call(reportWind, { params, body });
    const places = async () => (await member.call(getHuntWeather, { params })).reports;
    expect(await places()).toMatchObject([{ ...CENTRE, displayName: "Anna", fromDeg: 225 }]);
    const { reports } = await member.call(getGroundWeather, { params: { id: ground.id } });
    expect(reports).toMatchObject([{ lat: null, lon: null }]);
    await expect(member.call(reportWind, { params, body })).rejects.toMatchObject({ status: 400 });

    await member.call(setParticipation, { params, body: { rsvp: "no" } });
    expect(await places()).toMatchObject([{ lat: null, lon: null }]);
  });

  test("do not place a hunter who does not share", async () => {
    const { member, hunt } = await newTeam(server);
    const params = { id: hunt.id };
    await member.call(setParticipation, { params, body: { sharing: false } });
    expect(await member.call(reportWind, { params, body: wind() })).toMatchObject({ lat: null });
  });

  test("made during the hunt are taken after its end, and later ones are not", async () => {
    const { admin, hunt } = await newTeam(server);
    const params = { id: hunt.id };
    const queued = wind({ fromDeg: 360 });
    await admin.call(endHunt, { params });
    server.clock.advance(MINUTE_MS);
    await admin.call(reportWind, { params, body: queued });
    await expect(admin.call(reportWind, { params, body: wind() })).rejects.toMatchObject({
      code: "hunt_not_live",
    });
    const winds = await windsOfHunt(server.ctx, hunt.id);
    expect(winds.filter(({ source }) => source === "report")).toMatchObject([{ fromDeg: 0 }]);
  });

  test("are limited in speed and number", async () => {
    const { admin, hunt } = await newTeam(server);
    const send = (more = {}) =>
      admin.call(reportWind, { params: { id: hunt.id }, body: wind(more) });
    await expect(send({ speedMs: 61 })).rejects.toMatchObject({ details: [{ field: "speedMs" }] });
    for (let sent = 0; sent < MAX_REPORTS_PER_HUNTER; sent++) {
      server.clock.advance(1000);
      await send();
    }
    await expect(send()).rejects.toMatchObject({ code: "limit_reached" });
  });
});

test("without a source there is no forecast, and the reply says why", async () => {
  await server.restart({ WEATHER_URL: "" });
  const { admin, ground } = await newTeam(server);
  expect(await admin.call(getGroundWeather, { params: { id: ground.id } })).toEqual({
    centre: CENTRE,
    forecast: null,
    problem: "not_configured",
    reports: [],
  });
});
