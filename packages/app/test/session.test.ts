import { getMe, logIn } from "@hgm/shared/api/auth";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../src/services/api";
import { noteServerTime, serverNow } from "../src/services/clock";
import { readInvite } from "../src/services/invite-link";
import { queryStorage } from "../src/services/query-storage";
import { holdSession } from "../src/services/session/held-session";
import { originOf, useChosenServer } from "../src/services/session/server-address";
import { beginSession, signOut } from "../src/services/session/sign-in";
import { vault } from "../src/services/session/vault";
import { useSession } from "../src/stores/session";
import { ANNA, answerCalls, type Heard, refusal, SERVER, SESSION } from "./support/backend";

const RENEWED = { user: ANNA, accessToken: "access-2", refreshToken: "refresh-2" };
const needsRenewal = ({ token }: Heard) =>
  token === "access-2" ? ANNA : refusal(401, "unauthorized");
const lost = () => Promise.reject(new Error("No coverage"));

beforeEach(async () => {
  await AsyncStorage.clear();
  await vault.erase("unrevoked");
  useChosenServer.setState({ address: SERVER });
  await holdSession(SESSION);
});

describe("the session", () => {
  it("is read from the keychain by a background task's first call", async () => {
    useSession.setState({ restored: false, session: null });
    const heard = answerCalls({ "GET /me": ANNA });
    await api.call(getMe);
    expect(heard).toMatchObject([{ server: SERVER, token: "access-1" }]);
  });

  it("is renewed once for calls that are refused together", async () => {
    const heard = answerCalls({ "GET /me": needsRenewal, "POST /auth/refresh": RENEWED });
    expect(await Promise.all([api.call(getMe), api.call(getMe)])).toEqual([ANNA, ANNA]);
    expect(heard.filter(({ call }) => call === "POST /auth/refresh")).toHaveLength(1);
  });

  it.each([
    ["a lost reply", lost],
    ["a server in trouble", refusal(503, "unavailable")],
    ["a rate limit", refusal(429, "rate_limited")],
    ["a hotspot's own 401", { httpStatus: 401 }],
  ])("outlasts %s to a refresh", async (_, answer) => {
    answerCalls({ "GET /me": needsRenewal, "POST /auth/refresh": answer });
    await expect(api.call(getMe)).rejects.toMatchObject({ passing: true });
    expect(useSession.getState().session).toEqual(SESSION);
  });

  it("ends when the server refuses the refresh", async () => {
    answerCalls({ "GET /me": needsRenewal, "POST /auth/refresh": refusal(401, "session_over") });
    await expect(api.call(getMe)).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState()).toMatchObject({ session: null, expired: true });
  });

  it("is not brought back by a refresh that is answered after signing out", async () => {
    answerCalls({
      "GET /me": needsRenewal,
      "POST /auth/refresh": () => signOut().then(() => RENEWED),
    });
    await expect(api.call(getMe)).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState().session).toBeNull();
  });

  it("sends its tokens to their issuer only", async () => {
    const other = "https://other.example.org";
    useChosenServer.setState({ address: other });
    const heard = answerCalls({
      "GET /me": ANNA,
      "POST /auth/logout": lost,
      "POST /auth/login": RENEWED,
    });
    await api.call(getMe);
    await signOut();
    await api.call(logIn, { body: { email: ANNA.email, password: "secret" } });
    expect(heard.map(({ server, token }) => [server, token])).toEqual([
      [SERVER, "access-1"],
      [SERVER, undefined],
      [other, undefined],
    ]);
  });

  it("is revoked at its own server when coverage returns after signing out", async () => {
    jest.useFakeTimers();
    answerCalls({ "POST /auth/logout": lost });
    await signOut();
    expect(useSession.getState().session).toBeNull();
    await holdSession({ ...RENEWED, server: "https://other.example.org" });
    const heard = answerCalls({ "POST /auth/logout": { ok: true } });
    await jest.advanceTimersByTimeAsync(120_000);
    jest.useRealTimers();
    expect(heard).toEqual([
      { call: "POST /auth/logout", server: SERVER, body: { refreshToken: "refresh-1" } },
    ]);
  });

  it("keeps what it left on the device for the same user, and not for the next", async () => {
    await beginSession(SESSION);
    await AsyncStorage.multiSet([
      ["draft", "1"],
      ["device:theme", "dark"],
    ]);
    await holdSession(null, true);
    await beginSession(SESSION);
    expect(await AsyncStorage.getItem("draft")).toBe("1");
    await beginSession({ ...SESSION, user: { ...ANNA, id: "someone else" } });
    expect([
      await AsyncStorage.getItem("draft"),
      await AsyncStorage.getItem("device:theme"),
    ]).toEqual([null, "dark"]);
  });
});

it.each([
  [" Hunt.Example.org ", "https://hunt.example.org"],
  ["http://192.168.1.5:3000/app/invite/ACDEFGHJ", "http://192.168.1.5:3000"],
  ["https://hunt.example.org@other.example.org", undefined],
  ["ftp://hunt.example.org", undefined],
  ["", undefined],
])("reads the server address %p", (typed, origin) => expect(originOf(typed)).toBe(origin));

it.each([
  ["acde-fghj ", { code: "ACDEFGHJ" }],
  [
    "Join Elgåsen: https://hunt.example.org/app/invite/ACDEFGHJ (code ACDEFGHJ)",
    { code: "ACDEFGHJ", server: SERVER },
  ],
])("reads the invite %p", (typed, invite) => expect(readInvite(typed)).toEqual(invite));

it("follows the server's clock, and is not thrown by a slow reply", () => {
  jest.useFakeTimers({ now: 1_000_000 });
  noteServerTime(1_300_000, 999_900, 1_000_000);
  expect(serverNow()).toBe(1_300_000);
  noteServerTime(1_281_000, 980_000, 1_000_000);
  expect(serverNow()).toBe(1_300_000);
  // The phone's clock has been put right.
  noteServerTime(1_000_000, 1_000_000, 1_000_000);
  expect(serverNow()).toBe(1_000_000);
  jest.useRealTimers();
});

it("keeps cached replies within their budget, dropping the oldest", async () => {
  for (const name of ["a", "b", "c"])
    await queryStorage.setItem(`cache-${name}`, "x".repeat(1_200_000));
  await queryStorage.setItem("cache-huge", "x".repeat(2_000_000));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("cache"))).toEqual([
    "cache-b",
    "cache-c",
  ]);
});
