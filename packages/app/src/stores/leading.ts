import type { AlarmReceipt } from "@hgm/shared/realtime/leading";
import { mergeAlarms, NO_ALARMS, withReceipt } from "@hgm/shared/rules/alarms";
import { mergeRoll } from "@hgm/shared/rules/roll-call";
import type { LeadingState } from "@hgm/shared/schemas/leading";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Far more than can still be on their way as old news. */
const MOST_KEPT = 1000;

export const NOTHING_HEARD: LeadingState = { ...NO_ALARMS, roll: [] };

function merged(known: LeadingState, news: Partial<LeadingState> = {}): LeadingState {
  const { alarms, closedIds } = mergeAlarms(known, news);
  const roll = news.roll ? mergeRoll(known.roll, news.roll).slice(-MOST_KEPT) : known.roll;
  return { alarms, closedIds: closedIds.slice(-MOST_KEPT), roll };
}

/** The alarms and roll calls of the user's hunts. Kept on the device: an alarm outlasts a restart. */
export const useLeading = create<LeadingState>()(
  persist(() => NOTHING_HEARD, {
    name: "leading",
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, heardSince) => merged((stored ?? NOTHING_HEARD) as LeadingState, heardSince),
  }),
);

/** The latest call for help that was made on this device. */
export const useOwnCall = create<{ helpId?: string }>()(
  persist(() => ({}), { name: "leading:own-call", storage: createJSONStorage(() => AsyncStorage) }),
);

export function noteOwnCall(helpId: string): void {
  Promise.resolve(useOwnCall.setState({ helpId })).catch(() => {});
}

export async function restoreLeading(): Promise<void> {
  if (!useOwnCall.persist.hasHydrated()) await useOwnCall.persist.rehydrate();
  if (!useLeading.persist.hasHydrated()) await useLeading.persist.rehydrate();
}

/** A full device must not keep an alarm off the screen, nor fail the call that brought it. */
function change(next: (known: LeadingState) => Partial<LeadingState>): void {
  Promise.resolve(useLeading.setState(next)).catch(() => {});
}

export function takeLeading(news: Partial<LeadingState>): void {
  change((known) => merged(known, news));
}

export function takeReceipt(receipt: AlarmReceipt): void {
  change((known) => withReceipt(known, receipt));
}

/** For a hunt that the user is no longer in, and will hear nothing more of. */
export function forgetAlarmsOf(huntId: string): void {
  change(({ alarms }) => ({ alarms: alarms.filter((alarm) => alarm.huntId !== huntId) }));
}

export function useCeaseFire(huntId: string): boolean {
  return useLeading(({ alarms }) =>
    alarms.some((alarm) => alarm.huntId === huntId && alarm.kind === "ceaseFire"),
  );
}
