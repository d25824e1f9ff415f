import type { Placed } from "@hgm/shared/rules/fix-quality";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { type Tracks, withFixes } from "./tracks";

const STORAGE_KEY = "live:last-known";

interface LastKnown extends Pick<Tracks, "fixes"> {
  huntId: string | null;
  own: Placed | null;
}

/** Failing to save costs only the markers of an offline start. */
export function saveLastKnown(): void {
  const { huntId, fixes } = useParty.getState();
  const known: LastKnown = { huntId, fixes, own: useOwnPosition.getState().fix };
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(known)).catch(() => {});
}

/** Each position comes back with the time it was taken, and so with its true age. */
export async function restoreLastKnown(): Promise<void> {
  const known: LastKnown | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null");
  const party = useParty.getState();
  if (!known || known.huntId !== party.huntId) return;
  if (!party.joined) useParty.setState(withFixes(party, Object.values(known.fixes)));
  useOwnPosition.setState(({ fix }) => ({ fix: fix ?? known.own }));
}

export function forgetLastKnown(): void {
  AsyncStorage.removeItem(STORAGE_KEY).catch(() => {});
}
