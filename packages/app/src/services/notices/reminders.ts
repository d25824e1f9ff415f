import type { NoticeWording } from "../../features/feature";
import { withShownLog } from "./shown-log";
import { systemNotices } from "./system-notices";

export interface Reminder extends NoticeWording {
  /** The key of the server's notice for the same occasion. Only the first of the two is shown. */
  key: string;
  /** Epoch milliseconds. */
  at: number;
}

/** iOS keeps no more than 64 scheduled notifications. */
const MOST_SCHEDULED = 60;

/** Replaces all the reminders that the phone shows by itself, even while the app is closed. */
export async function setReminders(reminders: readonly Reminder[]): Promise<void> {
  if (!systemNotices.canSchedule) return;
  const allowed = reminders.length > 0 && (await systemNotices.ask());
  await withShownLog(async (log) => {
    const now = Date.now();
    for (const [key, at] of log) {
      if (at <= now) continue;
      await systemNotices.cancel(key);
      log.delete(key);
    }
    const coming = reminders.filter(({ key, at }) => allowed && at > now && !log.has(key));
    for (const { key, at, ...wording } of coming
      .sort((a, b) => a.at - b.at)
      .slice(0, MOST_SCHEDULED)) {
      await systemNotices.schedule(key, wording, at);
      log.set(key, at);
    }
  });
}
