import { getConfig } from "@hgm/shared/api/auth";
import { getGround } from "@hgm/shared/api/grounds";
import { travel } from "@hgm/shared/geo/measure";
import { sectorOutline } from "@hgm/shared/geo/sector";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Profiler } from "react";
import { Alert } from "react-native";
import { LiveHunt } from "../src/components/live/LiveHunt";
import { QuestionHost } from "../src/components/ui/QuestionHost";
import { withFixes } from "../src/services/live/tracks";
import { queryKeyOf } from "../src/services/queries";
import { UNASKED, useBackgroundSharing } from "../src/stores/background-sharing";
import { IDLE_VIEW, useLiveView } from "../src/stores/live-view";
import { useOwnPosition } from "../src/stores/own-position";
import { NO_PARTY, useParty } from "../src/stores/party";
import { type HeldSession, useSession } from "../src/stores/session";

const mockSensors = {
  heading: (_reading: object) => {},
  gravity: (_reading: object) => {},
};
// The screen is drawn without a navigator, and is always in front.
jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  useFocusEffect: (effect: () => void) => jest.requireActual("react").useEffect(effect, [effect]),
}));
jest.mock("expo-location", () => {
  const granted = async () => ({ status: "granted", granted: true });
  return {
    PermissionStatus: { UNDETERMINED: "undetermined", DENIED: "denied" },
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    requestBackgroundPermissionsAsync: granted,
    hasServicesEnabledAsync: async () => true,
    watchHeadingAsync: async (listener: typeof mockSensors.heading) => {
      mockSensors.heading = listener;
      return { remove() {} };
    },
  };
});
jest.mock("expo-sensors", () => ({
  Accelerometer: {
    setUpdateInterval() {},
    addListener(listener: typeof mockSensors.gravity) {
      mockSensors.gravity = listener;
      return { remove() {} };
    },
  },
}));
jest.mock("expo-task-manager", () => ({ defineTask() {} }));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Error: "error" },
  notificationAsync: jest.fn(),
}));
jest.mock("../src/services/notices/system-notices", () => ({
  systemNotices: { ask: async () => true },
}));

// The first render compiles most of React Native, which takes a minute on a busy machine.
jest.setTimeout(180_000);

/** Kirkenes, where a compass is about 16° off. */
const HERE = { lat: 69.7, lon: 30 };
const NOW = Date.parse("2027-10-05T08:00:00Z");
const hunter = (userId: string) => ({ userId, displayName: userId, rsvp: "yes", sharing: true });
const hunt = {
  id: "hunt",
  groundId: "ground",
  title: "Morning drive",
  groundName: "Pasvik",
  status: "live",
  leaderId: "Anna",
  startedAt: new Date(NOW).toISOString(),
  participants: [hunter("Anna"), hunter("Bo")],
} as Hunt;

function moveBo(bearing: number, metres: number) {
  const place = travel(HERE, bearing, metres);
  const fix = { ...place, subjectType: "user", subjectId: "Bo", accuracyM: 5, at: NOW } as const;
  useParty.setState((party) => withFixes(party, [fix]));
}

async function show(onRender = () => {}) {
  const client = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  const ground = { id: "ground", boundary: sectorOutline(HERE, 0, 180, 2000), areas: [], pins: [] };
  client.setQueryData(queryKeyOf(getGround, { params: { id: "ground" } }), ground);
  client.setQueryData(queryKeyOf(getConfig), { mapboxToken: "pk.test" });
  render(
    <QueryClientProvider client={client}>
      <Profiler id="screen" onRender={onRender}>
        <LiveHunt hunt={hunt} />
      </Profiler>
      <QuestionHost />
    </QueryClientProvider>,
  );
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  useSession.setState({ restored: true, session: { user: { id: "Anna" } } as HeldSession });
  useBackgroundSharing.setState({ enabled: false });
  useLiveView.setState(IDLE_VIEW);
  useOwnPosition.setState({ fix: { ...HERE, accuracyM: 5, at: NOW } });
  useParty.setState({ ...NO_PARTY, huntId: hunt.id, joined: true, now: NOW });
  moveBo(90, 800);
});
afterEach(() => jest.useRealTimers());

test("the phone's compass aims by true north, and a confirmed danger vibrates", async () => {
  await show();
  await act(async () => fireEvent.press(screen.getByTestId("aim")));
  act(() => mockSensors.heading({ magHeading: 70, accuracy: 3 }));
  expect(screen.getByText("Bo is in this direction, 800 m")).toBeOnTheScreen();
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByTestId("aim-confirm")));
  expect(Haptics.notificationAsync).toHaveBeenCalledWith("error");
  // Putting the phone down does not turn a held aim.
  act(() => mockSensors.heading({ magHeading: 200, accuracy: 3 }));
  expect(screen.getByTestId("shot-danger")).toBeOnTheScreen();
});

test("a phone that is raised upright cannot tell", async () => {
  await show();
  await act(async () => fireEvent.press(screen.getByTestId("aim")));
  act(() => mockSensors.heading({ magHeading: 200, accuracy: 3 }));
  expect(screen.getByText("No one known in this direction")).toBeOnTheScreen();
  act(() => mockSensors.gravity({ x: 0, y: -0.98, z: -0.1 }));
  expect(screen.getByText(/The compass is unsure/)).toBeOnTheScreen();
});

test("a fix renders nothing of the screen", async () => {
  const onRender = jest.fn();
  await show(onRender);
  onRender.mockClear();
  act(() => moveBo(95, 700));
  act(() => useOwnPosition.setState({ fix: { ...travel(HERE, 0, 5), accuracyM: 5, at: NOW } }));
  expect(onRender).not.toHaveBeenCalled();
});

test("the first hunt warns about the battery before sharing from the pocket, and later ones do not", async () => {
  const alert = jest.spyOn(Alert, "alert");
  useBackgroundSharing.setState(UNASKED);
  await show();
  const [title, , buttons] = alert.mock.calls[0]!;
  expect(title).toBe("This drains the battery");
  await act(async () => buttons!.find(({ text }) => text === "Turn on")!.onPress!());
  expect(useBackgroundSharing.getState().enabled).toBe(true);

  screen.unmount();
  await show();
  expect(alert).toHaveBeenCalledTimes(1);
});
