import type { Notice } from "@hgm/shared/schemas/notice";
import * as Notifications from "expo-notifications";
import type { NoticeWording } from "../../features/feature";
import { i18n } from "../../i18n/i18n";

const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;

/** Android takes sound and vibration from a channel. An alert is felt, not heard: game has ears. */
const CHANNELS = {
  alert: {
    importance: HIGH,
    sound: null,
    enableVibrate: true,
    vibrationPattern: [0, 600, 200, 600],
  },
  normal: { importance: DEFAULT },
  quiet: { importance: LOW, sound: null, enableVibrate: false },
};

async function channelFor(urgency: Notice["urgency"]): Promise<string> {
  const name = i18n.t(`notices.channels.${urgency}`);
  await Notifications.setNotificationChannelAsync(urgency, { name, ...CHANNELS[urgency] });
  return urgency;
}

function contentOf(
  { title, body, href }: NoticeWording,
  urgency: Notice["urgency"],
): Notifications.NotificationContentInput {
  const interruptionLevel = urgency === "alert" ? "timeSensitive" : "active";
  return { title, body, data: { href }, sound: urgency === "normal", interruptionLevel };
}

/** The system's own notifications. Using an `id` again replaces the one that had it. */
export const systemNotices = {
  /** Whether one can be set to appear while the app is closed. */
  canSchedule: true,

  /** Asks for the permission while the system lets it, and tells whether it is given. */
  async ask(): Promise<boolean> {
    // Android asks only on behalf of a channel that exists.
    await channelFor("normal");
    // Android reports "denied" before it has ever asked, so only `canAskAgain` tells.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
  },

  /** False where the user has not allowed it. */
  async show(id: string, wording: NoticeWording, urgency: Notice["urgency"]): Promise<boolean> {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: contentOf(wording, urgency),
      trigger: { channelId: await channelFor(urgency) },
    });
    return true;
  },

  async schedule(id: string, wording: NoticeWording, at: number): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: contentOf(wording, "quiet"),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: await channelFor("quiet"),
      },
    });
  },

  cancel: (id: string): Promise<void> => Notifications.cancelScheduledNotificationAsync(id),

  async clear(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Follows taps, also the one that started the app. */
  onOpen(open: (href: NonNullable<NoticeWording["href"]>) => void): () => void {
    // A reminder that falls due while the app is in front would otherwise be dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    function follow(response: Notifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href as NoticeWording["href"];
      if (!href) return;
      Notifications.clearLastNotificationResponse();
      open(href);
    }
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
