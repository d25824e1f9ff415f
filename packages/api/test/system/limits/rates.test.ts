/** The server's clock stands still here, so each rate is counted exactly on a machine of any speed. */
import { randomUUID } from "node:crypto";
import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDog } from "@hgm/shared/api/dogs";
import { afterAll, beforeEach, expect } from "vitest";
import { newCamera, picture } from "../../support/cameras";
import { newDog } from "../../support/dogs";
import { outcomeOf, times, tryLimits, type Bench, type Trial } from "../../support/limit-trials";
import { TINY_PDF } from "../../support/media-files";
import { box } from "../../support/people";

const folder = mkdtempSync(join(tmpdir(), "hgm-clock-"));
const CLOCK_FILE = join(folder, "now");
let now = Date.now();

function advance(ms: number) {
  writeFileSync(`${CLOCK_FILE}.next`, String((now += ms)));
  renameSync(`${CLOCK_FILE}.next`, CLOCK_FILE);
}

/** Long enough for every rate to recover from what a trial's preparation has used. */
const rest = () => advance(60_000);
advance(0);
beforeEach(rest);
afterAll(() => rmSync(folder, { recursive: true }));

const AT_A_TIME = 8;

async function tally(count: number, attempt: () => Promise<unknown>) {
  const outcomes = new Set<string>();
  let left = count;
  const work = async () => {
    while (left-- > 0) outcomes.add(await outcomeOf(attempt()));
  };
  await Promise.all(times(AT_A_TIME, work));
  return [...outcomes].join();
}

/** `prepare` returns the call. Within the rate it meets `usual`, which for some is a cheap refusal. */
function rate(prepare: (bench: Bench) => unknown, usual = "ok"): Trial {
  return async (bench, burst, refill) => {
    const attempt = (await prepare(bench)) as () => Promise<unknown>;
    rest();
    expect(await tally(burst, attempt)).toBe(usual);
    const refusal = await outcomeOf(attempt());
    expect(refusal).not.toBe(usual);
    advance((bench.wording.includes("a minute") ? 60_000 : 1000) + 1);
    expect(await tally(refill, attempt)).toBe(usual);
    expect(await outcomeOf(attempt())).toBe(refusal);
    return refusal;
  };
}

const call =
  (person, ...request) =>
  () =>
    person.fetch(...request);
const from = (address) => ({ "x-forwarded-for": address });

const trials: Record<string, Trial> = {
  "Sign-ups, sign-ins and codes from one address": rate(({ admin }) =>
    call(admin, "POST", "/watch/offer", undefined, from("hunting cabin")),
  ),

  "Wrong passwords for one account": rate(({ admin }) => {
    const body = { email: admin.user.email, password: "a guess" };
    return () => admin.fetch("POST", "/auth/login", body, from(randomUUID()));
  }, "401 wrong_credentials"),

  "Drawings saved": rate(({ admin, ground }) => {
    const area = { kind: "subarea", name: "North", geometry: box(15, 60.5, 15.01, 60.51) };
    return call(admin, "POST", `/grounds/${ground.id}/areas`, area);
  }),

  Alarms: rate(
    ({ admin, hunt }) =>
      () =>
        admin.fetch("POST", `/hunts/${hunt.id}/alarms`, { id: randomUUID(), kind: "ceaseFire" }),
  ),

  Uploads: rate(({ admin }) => call(admin, "POST", "/media", TINY_PDF)),
  "GPX imports and previews": rate(({ admin, ground }) =>
    call(admin, "POST", `/grounds/${ground.id}/gpx/preview`, "<gpx></gpx>"),
  ),
  Tiles: rate(({ admin }) => call(admin, "GET", "/tiles/no-topo/0/0/0")),
  "Parcel look-ups": rate(({ admin }) => call(admin, "GET", "/parcels?lat=60.951&lon=11.751")),
  Prints: rate(
    ({ stranger, ground }) => call(stranger, "GET", `/grounds/${ground.id}/print`),
    "404 not_found",
  ),
  "Exports of one's own data": rate(({ admin }) => call(admin, "GET", "/me/export")),

  "Pairings of a collar": rate(async ({ admin }) => {
    const dog = await admin.call(createDog, { body: { name: "Tass" } });
    const guess = { trackerSerial: "1", trackerType: "own", pairingCode: "1" };
    return call(admin, "PUT", `/dogs/${dog.id}/tracker`, guess);
  }, "400 wrong_pairing_code"),

  "Other REST calls": rate(({ admin, hunt }) => call(admin, "GET", `/hunts/${hunt.id}`)),

  async "Socket connections"(bench, ...figures) {
    const connect = () =>
      bench.admin.connect().then(
        (socket) => void socket.close(),
        ({ data }) => ({ ...data, status: "refused" }),
      );
    expect(await rate(() => connect)(bench, ...figures)).toBe("refused rate_limited");
  },

  "Socket events": rate(async ({ admin, ground }) => {
    const socket = await admin.connect();
    return () => socket.emitWithAck("join", { groundId: ground.id });
  }),

  async "Socket events that are too fast or unknown"(bench, ...figures) {
    let socket = await bench.admin.connect();
    const emit = () =>
      socket.emitWithAck("whistle").catch(async () => {
        socket = await bench.admin.connect();
        return { status: "socket", error: "closed" };
      });
    expect(await rate(() => emit, "404 unknown_event")(bench, ...figures)).toBe("socket closed");
  },

  "Calls by one collar": rate(async ({ server, admin }) => (await newDog(server, admin)).send),

  "Files to one camera": rate(async ({ server, admin, ground }) => {
    const [camera, file] = [await newCamera(server, admin, ground.id), await picture()];
    return () => camera.send(file);
  }),
};

tryLimits("Rates", trials, () => ({
  NODE_OPTIONS: `--import ${new URL("../../support/held-clock.js", import.meta.url)}`,
  CLOCK_FILE,
  // Unset, so that the default is tried.
  AUTH_ATTEMPTS_PER_MINUTE: "",
  TRUSTED_PROXIES: "1",
}));
