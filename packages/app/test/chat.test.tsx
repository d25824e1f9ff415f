import type { Message } from "@hgm/shared/schemas/chat";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios, { type InternalAxiosRequestConfig } from "axios";
import { File, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { Composer } from "../src/components/chat/Composer";
import type { Conversation } from "../src/components/chat/use-conversation";
import { linesOf } from "../src/services/chat/lines";
import { togglePlayback, usePlayback } from "../src/services/chat/player";
import { say } from "../src/services/chat/say";
import { discardOutbox, flushOutbox } from "../src/services/outbox/outbox";
import { beginSession } from "../src/services/session/sign-in";
import { holdSession } from "../src/services/session/held-session";
import { useChosenServer } from "../src/services/session/server-address";
import { clearDrafts } from "../src/stores/chat-drafts";
import { useConnection } from "../src/stores/connection";

const mockAudio = {
  mode: {} as { allowsRecording?: boolean },
  players: [] as { play: jest.Mock; release: jest.Mock }[],
  recorder: {
    uri: "",
    prepareToRecordAsync: jest.fn(async () => {}),
    // As on iOS, which refuses to record until the audio mode allows it.
    record: jest.fn((): void => expect(mockAudio.mode.allowsRecording).toBe(true)),
    stop: jest.fn(async () => {}),
  },
};
jest.mock("expo-audio", () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: async (mode: object) => void (mockAudio.mode = mode),
  useAudioRecorder: () => mockAudio.recorder,
  createAudioPlayer: () => {
    const player = { play: jest.fn(), pause: jest.fn(), release: jest.fn(), addListener() {} };
    mockAudio.players.push(player);
    return player;
  },
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
}));

const HUNT = "11111111-1111-4111-8111-111111111111";
const KEY = `${HUNT}.m4a`;
const conversation: Conversation = {
  threadId: `hunt_${HUNT}`,
  place: { type: "hunt", id: HUNT },
  home: "/",
  audience: [],
};

let coverage: boolean;
let arrived: { token: unknown; body: unknown }[];

function signIn(id: string) {
  const user = { id, displayName: id, email: "", tier: "free", createdAt: "" } as const;
  return beginSession({ user, accessToken: id, refreshToken: id });
}

beforeAll(() => {
  useChosenServer.setState({ address: "http://127.0.0.1:9" });
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    if (!coverage) throw new Error("No route");
    const isFile = config.url === "/media";
    const body = isFile ? [...new Uint8Array(config.data)] : JSON.parse(config.data);
    arrived.push({ token: config.headers.Authorization, body });
    return { status: 201, statusText: "", data: { key: KEY }, headers: {}, config };
  };
});
beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.clearAllMocks();
  coverage = true;
  arrived = [];
  clearDrafts();
  const recording = new File(Paths.cache, "recording.m4a");
  recording.create({ overwrite: true });
  recording.write(new Uint8Array([7, 8, 9]));
  mockAudio.recorder.uri = recording.uri;
  await signIn("anna");
});
afterEach(async () => {
  await discardOutbox();
  await holdSession(null);
});

test("a queue waits through a forced sign-out and another's session for its own account", async () => {
  coverage = false;
  await say(conversation.threadId, { text: "Mine" });
  await flushOutbox();
  expect(useConnection.getState().pending).toBe(1);

  await holdSession(null, true);
  coverage = true;
  await signIn("bo");
  await flushOutbox();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([arrived, useConnection.getState().pending]).toEqual([[], 0]);

  await signIn("anna");
  await flushOutbox();
  expect(arrived).toMatchObject([{ token: "Bearer anna", body: { text: "Mine", huntId: HUNT } }]);
});

test("on a full device the draft stays, with the reason", async () => {
  render(<Composer conversation={conversation} />);
  fireEvent.changeText(screen.getByTestId("chat-input"), "Moose down");
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async () => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));

  fireEvent.press(screen.getByTestId("chat-send"));

  expect(await screen.findByText(/Free some space/)).toBeTruthy();
  expect(screen.getByTestId("chat-input").props.value).toBe("Moose down");
  expect(arrived).toEqual([]);
});

async function recordFor(ms: number) {
  render(<Composer conversation={conversation} />);
  fireEvent.press(screen.getByTestId("chat-record"), { nativeEvent: {} });
  await waitFor(() => expect(mockAudio.recorder.record).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

test("a recording is kept beyond the system's cache until it can be sent", async () => {
  coverage = false;
  await recordFor(2000);
  fireEvent.press(screen.getByTestId("chat-record"), { nativeEvent: {} });
  await waitFor(() => expect(useConnection.getState().pending).toBe(1));
  expect(mockAudio.mode.allowsRecording).toBe(false);

  new File(mockAudio.recorder.uri).delete();
  coverage = true;
  await act(flushOutbox);

  expect(arrived).toMatchObject([{ body: [7, 8, 9] }, { body: { kind: "voice", audioKey: KEY } }]);
});

test("a recording that is interrupted waits as a draft, and is not sent", async () => {
  await recordFor(2000);
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!;

  await act(async () => onAppState("background"));

  expect(await screen.findByTestId("voice-draft")).toBeTruthy();
  expect(arrived).toEqual([]);
});

test("one note plays at a time, and a slow one never starts after another was chosen", async () => {
  mockAudio.players = [];
  let arrive = (_uri: string) => {};
  const slow = togglePlayback("slow", () => new Promise((resolve) => (arrive = resolve)));
  await togglePlayback("first", async () => "file:///first");
  arrive("file:///slow");
  await slow;
  await togglePlayback("second", async () => "file:///second");

  expect(mockAudio.players.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
  expect(usePlayback.getState().now).toMatchObject({ noteId: "second", state: "playing" });
});

test("a message that is both stored and still queued is one line", () => {
  const writtenAt = new Date().toISOString();
  const { threadId } = conversation;
  const payload = { id: "one", kind: "text", threadId, writtenAt } as const;
  const item = { id: "item", kind: "message", order: 1, queuedAt: writtenAt, files: {}, payload };
  const stored = { ...payload, seq: 1, senderId: "anna" } as Message;

  const lines = linesOf(
    [stored],
    [item, { ...item, payload: { ...payload, id: "two" } }],
    "anna",
    0,
  );

  expect(lines.map(({ id, queued }) => [id, Boolean(queued)])).toEqual([
    ["two", true],
    ["one", false],
  ]);
});
