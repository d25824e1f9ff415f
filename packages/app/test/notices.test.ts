import type { Notice } from "@hgm/shared/schemas/notice";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { AppState, Vibration } from "react-native";
import { useToasts } from "../src/components/ui/toast";
import "../src/services/notices/listen";
import { deliverNotices } from "../src/services/notices/push-gateway";
import { setReminders } from "../src/services/notices/reminders";
import { holdSession } from "../src/services/session/held-session";
import { answerCalls, type Heard, SESSION } from "./support/backend";

const system = jest.mocked(Notifications);
const shown = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const notice = (changes: Partial<Notice> = {}): Notice => ({
  id: "n1",
  kind: "hunt_started",
  params: { huntId: "h1", title: "Opening day" },
  title: "From the server",
  body: "In English",
  key: null,
  urgency: "normal",
  createdAt: "2027-10-05T07:00:00Z",
  seenAt: null,
  ...changes,
});
let heard: Heard[];

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "debug").mockImplementation(() => {});
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await holdSession(SESSION);
  heard = answerCalls({ "POST /notices/seen": { ok: true } });
  AppState.currentState = "background";
  useToasts.setState({ queue: [] });
});

it("shows a notice once, without a sound in the pocket, and confirms it", async () => {
  await Promise.all([deliverNotices([notice()]), deliverNotices([notice()])]);
  expect(shown()).toMatchObject([
    {
      content: {
        title: "Opening day",
        body: "The hunt has started.",
        sound: false,
        data: { href: "/hunts/h1/live" },
      },
    },
  ]);
  await jest.advanceTimersByTimeAsync(1);
  expect(heard[0]).toMatchObject({ call: "POST /notices/seen", body: { ids: ["n1"] } });
});

it("vibrates for an alert, and uses the server's words for a kind that it lacks", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  await deliverNotices([notice({ kind: "something_new", urgency: "alert" })]);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(shown()).toMatchObject([
    { content: { title: "From the server" }, trigger: { channelId: "alert" } },
  ]);
});

it("leaves a notice waiting while the system may not show it, and shows it in the app later", async () => {
  system.getPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  } as Notifications.NotificationPermissionsStatus);
  await deliverNotices([notice()]);
  await jest.advanceTimersByTimeAsync(1);
  expect(heard).toEqual([]);
  AppState.currentState = "active";
  await deliverNotices([notice()]);
  expect(useToasts.getState().queue).toMatchObject([{ title: "Opening day" }]);
});

describe("a reminder that both the phone and the server send", () => {
  const reminders = () => [{ key: "licence:30", title: "Licence", at: Date.now() + 60_000 }];

  it("is not shown again after the phone's own", async () => {
    await setReminders(reminders());
    jest.advanceTimersByTime(61_000);
    await deliverNotices([notice({ key: "licence:30" })]);
    expect(shown()).toMatchObject([{ content: { title: "Licence" } }]);
  });

  it("is taken off the phone's schedule for good when the server's comes first", async () => {
    await setReminders(reminders());
    await deliverNotices([notice({ key: "licence:30" })]);
    await setReminders(reminders());
    expect(system.cancelScheduledNotificationAsync.mock.calls).toEqual([["licence:30"]]);
    expect(shown().map(({ content }) => content.title)).toEqual(["Licence", "Opening day"]);
  });
});

it("raises an alert that another device has seen, once, and does not confirm it again", async () => {
  const seen = notice({ urgency: "alert", seenAt: "2027-10-05T07:00:01Z" });
  await deliverNotices([seen, seen]);
  await jest.advanceTimersByTimeAsync(1);
  expect(shown()).toMatchObject([{ trigger: { channelId: "alert" } }]);
  expect(heard).toEqual([]);
});
