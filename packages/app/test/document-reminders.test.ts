import type { HuntingDocument } from "@hgm/shared/schemas/documents";
import * as Notifications from "expo-notifications";
import { remindersOf } from "../src/services/documents/reminders";
import { setReminders } from "../src/services/notices/reminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true, status: "granted" }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const licence: HuntingDocument = {
  id: "one",
  groundId: "ground",
  groundName: "Elgåsen",
  addedBy: null,
  type: "licence",
  title: "Moose licence",
  fileKey: "licence.pdf",
  expiresAt: "2090-04-10",
  reminded30: false,
  reminded7: false,
};

const scheduled = () =>
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ identifier, trigger }]) => [
      identifier,
      new Date((trigger as { date: number }).date),
    ]);

test("the phone reminds at nine, 30 and 7 days before, and follows a renewed date", async () => {
  await setReminders(remindersOf([licence]));
  expect(scheduled()).toEqual([
    ["document:one:2090-04-10:30", new Date(2090, 2, 11, 9)],
    ["document:one:2090-04-10:7", new Date(2090, 3, 3, 9)],
  ]);

  await setReminders(remindersOf([{ ...licence, expiresAt: "2091-04-10" }]));
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "document:one:2090-04-10:30",
  );
  expect(scheduled().at(-1)).toEqual(["document:one:2091-04-10:7", new Date(2091, 3, 3, 9)]);
});

test("a reminder that the server has sent is not scheduled", () => {
  expect(remindersOf([{ ...licence, reminded30: true }])).toMatchObject([
    { key: "document:one:2090-04-10:7", title: "Time to renew: Moose licence" },
  ]);
});
