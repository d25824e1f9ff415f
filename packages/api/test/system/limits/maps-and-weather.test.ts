import { getGroundWeather } from "@hgm/shared/api/weather";
import { afterAll, expect, onTestFinished } from "vitest";
import { LAYER_KEYS } from "../../support/agencies/server";
import { MB, outcomeOf, padded, pastSize, times, tryLimits } from "../../support/limit-trials";
import { jpegOf } from "../../support/media-files";
import { openMeteoReply, startOpenMeteo } from "../../support/open-meteo";
import { box, newGround, newPerson } from "../../support/people";

const forecasts = await startOpenMeteo();
afterAll(forecasts.close);

const TILE = await jpegOf(256, 256);
let unused = 0;
/** A tile in Finland that has not been asked for. */
const getTile = (person, layer = "fi-topo") =>
  outcomeOf(
    person.fetch(
      "GET",
      `/tiles/${layer}/15/${18_500 + (unused % 100)}/${9000 + Math.floor(unused++ / 100)}`,
    ),
  );

function answerWith({ agencies }, reply) {
  agencies.requests.length = 0;
  agencies.intercept = reply;
  onTestFinished(() => void (agencies.intercept = undefined));
}

/**
 * Holds up the agencies until one of the attempts is refused, and expects all others to succeed.
 * `underWay` is how many requests the agencies should have got by then.
 */
async function pastQueue(server, attempts, underWay = undefined) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  answerWith(server, () => released.then(() => ({ body: TILE })));
  const outcomes = attempts();
  const refusal = await Promise.race(outcomes);
  if (underWay) await expect.poll(() => server.agencies.requests.length).toBe(underWay);
  release();
  expect((await Promise.all(outcomes)).filter((outcome) => outcome !== "ok")).toEqual([refusal]);
  return refusal;
}

const tileOf = (bench, body) => (answerWith(bench.server, () => ({ body })), getTile(bench.admin));

async function pastReply(limit, attempt) {
  expect(await attempt(limit)).toBe("ok");
  return attempt(limit + 1);
}

tryLimits(
  "Maps and weather",
  {
    "Uncached tiles that one user awaits": ({ server, admin }, most) =>
      pastQueue(server, () => times(most + 1, () => getTile(admin))),

    async "Requests under way to an agency"({ server, admin }, underWay) {
      const layers = ["fi-topo", "fi-borders", "fi-numbers"];
      // The refusal of the user's last tile tells that all the others are waiting.
      await pastQueue(
        server,
        () => times(201, (index) => getTile(admin, layers[index % 3])),
        underWay,
      );
    },

    async "Requests to one of its services"({ server }, underWay, waiting) {
      const hunters = await Promise.all(times(3, () => newPerson(server)));
      const ask = () => times(underWay + waiting + 1, (index) => getTile(hunters[index % 3]));
      return pastQueue(server, ask, underWay);
    },

    "An agency's reply": (bench, mb) =>
      pastReply(mb * MB, (bytes) => tileOf(bench, padded(TILE, bytes))),

    "A tile": (bench, width, tallest) =>
      pastReply(tallest, async (height) => tileOf(bench, await jpegOf(width, height))),

    "Pages of parcels": ({ server, admin }, most) =>
      pastSize(most, (pages) => {
        answerWith(server, () => {
          const links =
            server.agencies.requests.length < pages ? [{ rel: "next", href: "?page" }] : [];
          return { body: JSON.stringify({ type: "FeatureCollection", features: [], links }) };
        });
        return admin.fetch("GET", `/parcels?lat=62.5&lon=${26 + pages / 100}`);
      }),

    async Prints({ server, admin, member }, underWay, waiting) {
      const ground = await newGround(admin, [member], box(26, 62.5, 26.002, 62.501));
      const print = (person) => outcomeOf(person.fetch("GET", `/grounds/${ground.id}/print`));
      return pastQueue(server, () =>
        times(underWay + waiting + 1, (index) => print([admin, member][index % 2])),
      );
    },

    async "A forecast"({ admin }, mb) {
      const problems = [];
      for (const more of [0, 1]) {
        forecasts.fault = { body: String(padded(openMeteoReply(), mb * 1e6 + more)) };
        const params = await newGround(admin, [], box(20 + more, 62, 20.1 + more, 62.1));
        problems.push((await admin.call(getGroundWeather, { params })).problem);
      }
      expect(problems).toEqual([null, "unavailable"]);
    },
  },
  () => ({
    ...LAYER_KEYS,
    LAYER_REQUESTS_PER_SECOND: "1000",
    LAYER_TIMEOUT_S: "60",
    WEATHER_URL: forecasts.url,
  }),
);
