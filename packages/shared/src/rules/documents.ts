import { DAY_MS } from "../time";

/** Days before its expiry on which a document is reminded of, the most urgent first. */
export const REMINDER_DAYS = [7, 30] as const;
export type ReminderDays = (typeof REMINDER_DAYS)[number];

/** Whole days from one `YYYY-MM-DD` to another. Both parse as UTC, so summer time plays no part. */
export function daysLeft(expiresAt: string, today: string): number {
  return (Date.parse(expiresAt) - Date.parse(today)) / DAY_MS;
}

/** A document is valid through its last day. */
export function expiryState(expiresAt: string, today: string): "valid" | "expiring" | "expired" {
  const left = daysLeft(expiresAt, today);
  return left < 0 ? "expired" : left <= 30 ? "expiring" : "valid";
}

/** The reminder that belongs to a day. After missed days only the most urgent one is left to send. */
export function reminderOn(expiresAt: string, today: string): ReminderDays | undefined {
  return REMINDER_DAYS.find((days) => daysLeft(expiresAt, today) <= days);
}

/** Names one reminder, so that the server's notice and the phone's own are known as the same. */
export function reminderKey(
  document: { id: string; expiresAt: string },
  days: ReminderDays,
): string {
  return `document:${document.id}:${document.expiresAt}:${days}`;
}
