import { DAY_MS, MINUTE_MS } from "@hgm/shared/time";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  BURST_GAP_MS,
  countByHour,
  groupBursts,
  MAX_BURST_FRAMES,
  visitStarts,
} from "../src/rules/cameras/bursts";
import { captureTimeOf, doubtOf, timeInName } from "../src/rules/cameras/capture-time";
import { isSilent, readReport } from "../src/rules/cameras/status-report";
import { instantOf, isTimeZone, wallTimeAt, wallTimeOf } from "../src/rules/cameras/wall-clock";

const seeded = { seed: 7, numRuns: 200 };
const oslo = { timeZone: "Europe/Oslo", clockMode: "local" } as const;
const iso = (at) => new Date(at).toISOString();
const now = Date.parse("2026-10-03T06:00:00Z");

describe("a camera's clock", () => {
  it.each([
    ["2026-07-01T12:00:00", "Europe/Oslo", "local", "2026-07-01T10:00:00.000Z"],
    ["2026-01-01T12:00:00", "Europe/Helsinki", "local", "2026-01-01T10:00:00.000Z"],
    ["2026-07-01T12:00:00", "Europe/Oslo", "winter", "2026-07-01T11:00:00.000Z"],
    ["2026-12-01T12:00:00", "Europe/Oslo", "summer", "2026-12-01T10:00:00.000Z"],
    ["2026-01-01T12:00:00", "Australia/Sydney", "winter", "2026-01-01T02:00:00.000Z"],
    ["2026-07-01T12:00:00", "+01:00", "local", "2026-07-01T11:00:00.000Z"],
    ["2026-10-25T02:30:00", "Europe/Oslo", "local", "2026-10-25T00:30:00.000Z"],
    ["2026-03-29T02:30:00", "Europe/Oslo", "local", "2026-03-29T01:30:00.000Z"],
  ] as const)("reads %s in %s (%s) as %s", (wall, timeZone, clockMode, expected) => {
    expect(iso(instantOf(wall, { timeZone, clockMode }))).toBe(expected);
  });

  it("finds a moment at which the clock showed that time", () => {
    const zones = fc.constantFrom("Europe/Oslo", "America/Nuuk", "Asia/Kathmandu", "-03:30");
    fc.assert(
      fc.property(zones, fc.integer({ min: 1e9, max: 2e9 }), (timeZone, seconds) => {
        const wall = wallTimeAt(timeZone, seconds * 1000);
        expect(wallTimeAt(timeZone, instantOf(wall, { timeZone, clockMode: "local" }))).toBe(wall);
      }),
      seeded,
    );
  });

  it("knows no 30 February, year 0 or zone Mars", () => {
    expect(wallTimeOf([2026, 2, 30, 1, 1, 1])).toBeNull();
    expect(wallTimeOf([0, 0, 0, 0, 0, 0])).toBeNull();
    expect(wallTimeOf([2026, 2, 3, 24, 0, 0])).toBeNull();
    expect(isTimeZone("Mars/Olympus")).toBe(false);
  });
});

describe("capture time", () => {
  it.each([
    ["Ridge  -860946063660255-03102026071520-4-SYPR0067.JPG", "2026-10-03T07:15:20"],
    ["860946063660255-20102026071520-4-SYPR0067.JPG", "2026-10-20T07:15:20"],
    ["A_2026-10-03_07-15-20.jpeg", "2026-10-03T07:15:20"],
    ["20261003071520-north.jpg", "2026-10-03T07:15:20"],
    ["Test-Snapshot.jpeg", null],
    ["IMG_20261399_071520.jpg", null],
  ])("reads the name %s", (name, expected) => {
    expect(timeInName(name)).toBe(expected);
  });

  it("prefers the file, then its name, the subject, the mail's date and the receipt", () => {
    const evidence: Parameters<typeof captureTimeOf>[0] = {
      embedded: { time: "2026-10-03T07:01:00", source: "exif" },
      fileName: "20261003070200.jpg",
      mailSubject: "2026-10-03 07:03:00 - North",
      mailDate: Date.parse("2026-10-03T05:04:00Z"),
      receivedAt: now,
    };
    const times = (["embedded", "fileName", "mailSubject", "mailDate", "mailDate"] as const).map(
      (best) => {
        const { takenAt } = captureTimeOf(evidence, oslo);
        delete evidence[best];
        return iso(takenAt).slice(11, 16);
      },
    );
    expect(times).toEqual(["05:01", "05:02", "05:03", "05:04", "06:00"]);
  });

  it.each([
    ["2026-10-03T08:05:00", {}, null],
    ["2026-09-29T08:00:00", {}, null],
    ["2026-10-03T09:00:00", {}, "ahead"],
    ["2020-01-01T00:03:00", {}, "behind"],
    ["2026-03-10T08:00:00", {}, "behind"],
    ["2026-03-10T08:00:00", { fromCard: true }, null],
    ["2026-01-01T08:00:00", { fromCard: true }, null],
    ["2019-06-10T08:00:00", { fromCard: true }, null],
    ["2020-01-01T00:03:00", { fromCard: true }, "behind"],
    ["2020-01-20T00:03:00", { fromCard: true, followsReset: true }, "behind"],
  ])("judges %s %j as %s", (time, arrival, doubt) => {
    const capture = captureTimeOf({ embedded: { time, source: "exif" }, receivedAt: now }, oslo);
    expect(doubtOf(capture, { receivedAt: now, fromCard: false, ...arrival })).toBe(doubt);
  });

  it("trusts the receipt of a live picture, but not the day that a card was uploaded", () => {
    const capture = captureTimeOf({ receivedAt: now }, oslo);
    expect(doubtOf(capture, { receivedAt: now, fromCard: false })).toBeNull();
    expect(doubtOf(capture, { receivedAt: now, fromCard: true })).toBe("missing");
  });
});

describe("bursts and visits", () => {
  const frame = (seconds, more = {}) => ({
    takenAt: seconds * 1000,
    receivedAt: now,
    doubtful: false,
    alone: false,
    ...more,
  });
  const sizes = (frames) => groupBursts(frames).map((burst) => burst.length);

  it("keeps every frame once, with no gap over a minute inside and none under it between", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 2000 }), { maxLength: 60 }), (times) => {
        const bursts = groupBursts(times.map((time) => frame(time)));
        const all = bursts.flat();
        expect(all.map(({ takenAt }) => takenAt / 1000)).toEqual([...times].sort((a, b) => a - b));
        const firsts = new Set(bursts.map(([first]) => first));
        all.slice(1).forEach((next, index) => {
          expect(firsts.has(next)).toBe(next.takenAt - all[index]!.takenAt > BURST_GAP_MS);
        });
      }),
      seeded,
    );
  });

  it("keeps time-lapse shots, two resets of a clock and endless triggers apart", () => {
    expect(sizes([frame(0), frame(1, { alone: true }), frame(2)])).toEqual([1, 2]);
    const reset = { doubtful: true };
    const later = { ...reset, receivedAt: now + 9 * DAY_MS };
    expect(sizes([frame(0, reset), frame(1, later), frame(2, reset)])).toEqual([2, 1]);
    expect(sizes(Array.from({ length: 130 }, (_, at) => frame(at)))).toEqual([
      MAX_BURST_FRAMES,
      30,
    ]);
  });

  it("starts a visit after half an hour with nothing", () => {
    const span = (from, to) => [from * MINUTE_MS, to * MINUTE_MS] as const;
    expect(visitStarts([span(62, 63), span(0, 5), span(35, 36), span(94, 94)])).toEqual([
      0,
      94 * MINUTE_MS,
    ]);
  });

  it("counts hours as the zone's clocks show them, across changes to summer time", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 400 * 1440 }), (minutes) => {
        const at = now + minutes * MINUTE_MS;
        const hour = Number(wallTimeAt("Europe/Oslo", at).slice(11, 13));
        expect(countByHour([at], "Europe/Oslo").indexOf(1)).toBe(hour);
      }),
      seeded,
    );
  });
});

describe("status reports", () => {
  it.each([
    [
      "IMEI:860946063660255\r\nCSQ:31\r\nTemp:24℃\r\nDate:03/10/2026 07:15:20\r\nBattery:60%\r\nSD:59405M/59628M",
      { signalPct: 100, temperatureC: 24, batteryPct: 60, cardFreePct: 100 },
    ],
    [
      "\uFEFFCamID:\nCSQ:15\nTemp:-21 Celsius Degree\nbattery : 5 %\nSD:1G/4096M",
      { signalPct: 48, temperatureC: -21, batteryPct: 5, cardFreePct: 25 },
    ],
    ["MP=4,BP=50%,ID=NORTH", { batteryPct: 50 }],
    [
      "Battery: 11,8V Temperature: 41°F Signal: 80%",
      { batteryV: 11.8, temperatureC: 5, signalPct: 80 },
    ],
    ["CSQ:99\nBattery:250%\nSD:0M/0M\nTemp:\nCombat:3%", {}],
  ])("reads %j", (text, expected) => {
    expect(readReport(text)).toEqual(expected);
  });

  it("gives only finite values, whatever the text", () => {
    const piece = fc.oneof(
      fc.constantFrom("Battery:", "CSQ:", "Temp:", "SD:", "%", "M/", "M", "C", "-", "\n"),
      fc.nat().map(String),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        expect(Object.values(readReport(pieces.join(""))).every(Number.isFinite)).toBe(true);
      }),
      seeded,
    );
  });

  it("calls a camera silent only after it has been heard, and then not for too long", () => {
    const lastContactAt = iso(now - 3 * DAY_MS);
    expect(isSilent({ lastContactAt, silentAfterH: 48 }, now)).toBe(true);
    expect(isSilent({ lastContactAt, silentAfterH: 96 }, now)).toBe(false);
    expect(isSilent({ lastContactAt, silentAfterH: null }, now)).toBe(false);
    expect(isSilent({ lastContactAt: null, silentAfterH: 48 }, now)).toBe(false);
  });
});
