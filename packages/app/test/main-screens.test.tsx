import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Alert } from "react-native";
import { queryClient } from "../src/services/query-client";
import { holdSession } from "../src/services/session/held-session";
import { useChosenServer } from "../src/services/session/server-address";
import { useSession } from "../src/stores/session";
import {
  ANNA,
  answerCalls,
  listOf,
  MemorySocket,
  refusal,
  SERVER,
  SESSION,
} from "./support/backend";

const mockSocket = () => new MemorySocket();
jest.mock("socket.io-client", () => ({ io: () => mockSocket() }));
// The first test compiles the whole app. Waiting for an element runs on fake timers.
jest.setTimeout(120_000);

const id = "5d1c9a70-3b7e-4f43-8a10-6f2e9c4b7d21";
const boundary = {
  type: "Polygon",
  coordinates: [
    [
      [11, 60],
      [11.1, 60],
      [11.1, 60.1],
      [11, 60],
    ],
  ],
};
const ground = { id, name: "Elgåsen", boundary, hectares: 480, role: "admin", areas: [], pins: [] };
const anna = { userId: ANNA.id, displayName: ANNA.displayName };
const hunt = () => ({
  id,
  groundId: id,
  groundName: ground.name,
  title: "Opening day",
  startAt: new Date().toISOString(),
  endAt: new Date(Date.now() + 3_600_000).toISOString(),
  status: "planned",
  leaderId: ANNA.id,
  participants: [{ ...anna, rsvp: "yes", standId: null }],
});
const team = () => ({
  "GET /me": ANNA,
  "GET /insurance": { summary: "Liability up to 10 MNOK" },
  "GET /grounds": listOf({ ...ground, memberCount: 1, nextHunt: null }),
  [`GET /grounds/${id}`]: ground,
  [`GET /grounds/${id}/members`]: listOf({
    ...anna,
    groundId: id,
    role: "admin",
    joinedAt: ANNA.createdAt,
  }),
  "GET /hunts": listOf(),
  [`GET /hunts/${id}`]: hunt(),
});

const openApp = (initialUrl = "/") => renderRouter("./app", { initialUrl });
const press = async (text: string) =>
  void fireEvent.press((await screen.findAllByText(text)).at(-1)!);

beforeEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
  useChosenServer.setState({ address: undefined });
  await holdSession(SESSION);
});

it("asks for a server before the first sign-in, and then shows the grounds", async () => {
  await holdSession(null);
  const heard = answerCalls({ ...team(), "GET /config": {}, "POST /auth/login": SESSION });
  openApp();
  await press("Choose your team's server");
  fireEvent.changeText(await screen.findByLabelText("Server address"), "Hunt.example.org");
  await press("Use this server");
  await screen.findByText(SERVER);
  fireEvent.changeText(screen.getByLabelText("E-mail"), ANNA.email);
  fireEvent.changeText(screen.getByLabelText("Password"), "secret");
  fireEvent.press(screen.getByTestId("auth-submit"));
  await screen.findByText("Elgåsen");
  expect(heard.every(({ server }) => server === SERVER)).toBe(true);
});

it("moves to an invite's server only after asking, and without its token", async () => {
  const other = "https://other.example.org";
  const heard = answerCalls(team());
  openApp(`/invite/ACDEFGHJ?server=${encodeURIComponent(other)}`);
  await screen.findByText(`Use the server ${other}?`);
  expect(useSession.getState().session).toEqual(SESSION);
  await press("Use this server");
  await screen.findByText("Sign in or create an account to accept your invite.");
  expect(screen.getByText(other)).toBeTruthy();
  expect(heard.filter(({ server }) => server === other)).toEqual([]);
});

it("plans a hunt with the system's date picker", async () => {
  const heard = answerCalls({ ...team(), "POST /hunts": hunt() });
  openApp();
  await press("Elgåsen");
  await press("Plan a hunt");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Opening day");
  fireEvent.press(screen.getByTestId("hunt-start"));
  fireEvent(screen.UNSAFE_getByProps({ modal: true }), "confirm", new Date("2037-10-03T05:00:30Z"));
  await press("Save and invite");
  await screen.findByText("Start hunt");
  expect(heard.find(({ call }) => call === "POST /hunts")?.body).toMatchObject({
    startAt: "2037-10-03T05:00:00.000Z",
    endAt: "2037-10-03T13:00:00.000Z",
  });
});

it("asks in the system's alert before leaving a ground, and shows the refusal", async () => {
  answerCalls({
    ...team(),
    [`DELETE /grounds/${id}/members/${ANNA.id}`]: refusal(409, "last_admin"),
  });
  const alert = jest.spyOn(Alert, "alert");
  openApp(`/grounds/${id}/members`);
  await press("Leave ground");
  await waitFor(() => expect(alert).toHaveBeenCalled());
  act(() => alert.mock.calls[0]![2]![1]!.onPress!());
  expect(await screen.findByText(/needs at least one admin/)).toBeTruthy();
});

it("shows the calendar and the account", async () => {
  answerCalls({ ...team(), "GET /hunts": listOf(hunt()) });
  openApp();
  await press("Calendar");
  expect(await screen.findByText("Opening day")).toBeTruthy();
  await press("Account");
  expect(await screen.findByText("Liability up to 10 MNOK")).toBeTruthy();
});
