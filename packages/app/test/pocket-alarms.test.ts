import { travel } from "@hgm/shared/geo/measure";
import { alarmParams } from "@hgm/shared/rules/alarms";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Alarm } from "@hgm/shared/schemas/leading";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { LocationObject } from "expo-location";
import * as Notifications from "expo-notifications";
import { AppState, Linking, Platform, Vibration } from "react-native";
import "../src/services/notices/listen";
import "../src/services/leading/listen";
import { getGround } from "@hgm/shared/api/grounds";
import type { Ground } from "@hgm/shared/schemas/ground";
import { acknowledge, callAlarm, sayStatus } from "../src/services/leading/calls";
import { writeSms } from "../src/services/leading/emergency";
import { alarmsNow } from "../src/services/leading/shown-alarms";
import { helpMessage } from "../src/services/leading/wording";
import { useZoneVisits } from "../src/services/leading/zones";
import { forgetOwnFix } from "../src/services/live/own-fix";
import { sendFromPocket } from "../src/services/live/pocket";
import { discardOutbox, flushOutbox } from "../src/services/outbox/outbox";
import { setApiData } from "../src/services/queries";
import { queryClient } from "../src/services/query-client";
import { holdSession } from "../src/services/session/held-session";
import { NOTHING_HEARD, useLeading } from "../src/stores/leading";
import { useLiveHunts } from "../src/stores/live-hunts";
import { ANNA, answerCalls, type Heard, SESSION } from "./support/backend";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: async () => 0.5 }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
}));

const EDGE = { lat: 60, lon: 15 };
const ME = {
  huntId: "h",
  userId: ANNA.id,
  displayName: "Anna",
  standId: null,
  rsvp: "yes",
  sharing: true,
  guest: false,
} as const;
const FARM = {
  ...{ id: "farm", kind: "outOfBounds", name: "Nordgård" },
  drawnGeometry: {
    type: "Polygon",
    coordinates: [
      [
        [14.9, 60],
        [15.1, 60],
        [15.1, 60.1],
        [14.9, 60.1],
        [14.9, 60],
      ],
    ],
  },
};

const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
const shown = () =>
  jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([{ content }]) => content);

function noCoverage(): never {
  throw new Error("No route");
}

function alarm(changes: Partial<Alarm> = {}): Alarm {
  return {
    ...{ id: "a1", huntId: "h", kind: "ceaseFire", callerId: "bo", callerName: "Bo", revision: 0 },
    ...{ ts: new Date().toISOString(), position: null, reachedIds: [], acknowledgedIds: [] },
    ...changes,
  };
}

function waiting(kind: string, params: object) {
  const notice = {
    id: kind,
    key: kind,
    kind,
    params,
    urgency: "alert",
    createdAt: new Date().toISOString(),
  };
  return { "POST /hunts/h/fixes": { notices: [notice] }, "POST /notices/seen": { ok: true } };
}

/** The next background fix, this far north of the farm's edge. */
async function fixInPocket(northM = -500) {
  await jest.advanceTimersByTimeAsync(30_000);
  vibrate.mockClear();
  const { lat: latitude, lon: longitude } = travel(EDGE, 0, northM);
  const location = { coords: { latitude, longitude, accuracy: 8 }, timestamp: Date.now() };
  await sendFromPocket([location as LocationObject]);
}

/** Empties a store's memory and reads it back from the device, as a new start of the app does. */
async function restart(store: typeof useLeading | typeof useZoneVisits, key: string) {
  const kept = await AsyncStorage.getItem(key);
  (store.setState as (state: unknown) => void)(store.getInitialState());
  await AsyncStorage.setItem(key, kept!);
  await store.persist.rehydrate();
}

const { setItem } = AsyncStorage;
afterEach(() => void (AsyncStorage.setItem = setItem));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "debug").mockImplementation(() => {});
  jest.clearAllMocks();
  await holdSession(SESSION);
  await discardOutbox();
  await AsyncStorage.clear();
  forgetOwnFix();
  useLeading.setState(NOTHING_HEARD);
  useZoneVisits.setState({ byGround: {} });
  const hunt = {
    id: "h",
    groundId: "g",
    status: "live",
    startedAt: new Date().toISOString(),
    participants: [ME],
  };
  useLiveHunts.setState({ hunts: [hunt as Hunt] });
  setApiData(getGround, { params: { id: "g" } }, { id: "g", areas: [FARM] } as Ground);
  AppState.currentState = "background";
});

test("a cease-fire is shown once, vibrates with each fix until answered, and is kept", async () => {
  const called = alarm();
  const replies = waiting("cease_fire", alarmParams(called));
  const heard = answerCalls({ ...replies, "POST /hunts/h/alarms/acknowledge": noCoverage });
  await fixInPocket();
  await fixInPocket();
  expect(shown()).toMatchObject([{ title: "CEASE FIRE", interruptionLevel: "timeSensitive" }]);
  expect(vibrate).toHaveBeenCalled();
  expect(heard.map(({ call }) => call)).toContain("POST /notices/seen");

  await restart(useLeading, "leading");
  expect(alarmsNow().unanswered).toEqual([[called]]);
  await acknowledge([called], ANNA.id);
  await fixInPocket();
  expect(vibrate).not.toHaveBeenCalled();
  expect(alarmsNow()).toMatchObject({ standing: [[called]], unanswered: [] });

  answerCalls(waiting("cease_fire_lifted", { huntId: "h", alarmIds: "a1" }));
  await fixInPocket();
  expect(shown().at(-1)?.title).toBe("The cease-fire is lifted");
  expect(alarmsNow().standing).toEqual([]);
});

test("the word that one cease-fire is lifted is not shown while another stands", async () => {
  useLeading.setState({ alarms: [alarm(), alarm({ id: "a2" })] });
  answerCalls(waiting("cease_fire_lifted", { huntId: "h", alarmIds: "a1" }));
  await fixInPocket();
  expect(shown()).toEqual([]);
  expect(alarmsNow().standing).toMatchObject([[{ id: "a2" }]]);
});

test("a call for help shows its coordinates on the lock screen", async () => {
  const position = { ...EDGE, accuracyM: 9, ts: new Date().toISOString() };
  answerCalls(waiting("help", alarmParams(alarm({ kind: "help", position }))));
  await fixInPocket();
  expect(shown()).toMatchObject([
    { title: "Bo needs help", body: expect.stringContaining("60.00000° N, 15.00000° E") },
  ]);
});

test("a call for help that was made on another device is not moved to this one", async () => {
  const position = { ...EDGE, accuracyM: 9, ts: new Date().toISOString() };
  useLeading.setState({ alarms: [alarm({ kind: "help", callerId: ANNA.id, position })] });
  const heard = answerCalls({ "POST /hunts/h/fixes": { notices: [] } });
  await fixInPocket(-3000);
  await flushOutbox();
  expect(heard.map(({ call }) => call)).toEqual(["POST /hunts/h/fixes"]);
});

test("entering a zone warns once, without coverage and with only the device's copy of the ground", async () => {
  answerCalls({ "POST /hunts/h/fixes": noCoverage, "GET /grounds/g": noCoverage });
  await fixInPocket(-60);
  expect(shown()).toEqual([]);
  queryClient.clear();

  await fixInPocket(30);
  expect(shown()).toMatchObject([{ title: "You are in an out-of-bounds zone", body: "Nordgård" }]);
  expect(vibrate).toHaveBeenCalled();
  await restart(useZoneVisits, "leading:zones");
  await fixInPocket(60);
  expect(shown()).toHaveLength(1);
});

test("help goes ahead of what is queued, is undelivered until answered, and follows the caller", async () => {
  const stuck = {
    "POST /hunts/h/fixes": noCoverage,
    [`PUT /hunts/h/roll-call/${ANNA.id}`]: noCoverage,
  };
  answerCalls({ ...stuck, "POST /hunts/h/alarms": noCoverage });
  await fixInPocket(-500);
  await sayStatus(ME, "atStand");
  await callAlarm("h", "help");
  await flushOutbox();
  expect(alarmsNow()).toMatchObject({ standing: [], undelivered: [{ payload: { kind: "help" } }] });

  const stored = ({ body }: Heard) => ({
    alarms: [alarm({ ...(body as object), callerId: ANNA.id })],
  });
  answerCalls({ ...stuck, "POST /hunts/h/alarms": stored });
  await flushOutbox();
  expect(alarmsNow()).toMatchObject({
    standing: [[{ kind: "help" }]],
    undelivered: [],
    unanswered: [],
  });

  await fixInPocket(-400);
  await flushOutbox();
  expect(alarmsNow().standing).toMatchObject([[{ position: travel(EDGE, 0, -400) }]]);
});

test("a device too full to queue a cease-fire still sends it", async () => {
  answerCalls({ "POST /hunts/h/alarms": { alarms: [alarm({ callerId: ANNA.id })] } });
  AsyncStorage.setItem = (key) => Promise.reject(new Error(`No room for ${key}`));
  await callAlarm("h", "ceaseFire");
  expect(alarmsNow()).toMatchObject({ standing: [[{ kind: "ceaseFire" }]], undelivered: [] });
});

test.each([
  ["ios", "sms:&body="],
  ["android", "sms:?body="],
] as const)("the SMS on %s holds the whole message, whatever the name", (os, start) => {
  const platform = jest.replaceProperty(Platform, "OS", os);
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  writeSms(helpMessage("Åsa & Bo?", { ...EDGE, accuracyM: 8.4, ts: new Date().toISOString() }));
  const [url] = open.mock.calls[0]!;
  expect(url.slice(0, start.length)).toBe(start);
  expect(new URLSearchParams(url.slice(5)).get("body")).toContain(
    "Åsa & Bo? needs help. Position: 60.00000° N, 15.00000° E (WGS 84, within 8 m",
  );
  platform.restore();
});
