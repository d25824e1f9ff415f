import type { Session } from "@hgm/shared/schemas/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { serverUrl } from "../api";
import { queryClient } from "../query-client";
import { currentSession, holdSession } from "./held-session";
import { revokeSession } from "./revoke";

/** Stored keys with this prefix belong to the device. All others go with the user. */
const DEVICE_PREFIX = "device:";
const OWNER_KEY = "owner";

const clearers = new Set<() => unknown>();

/** Registers something of a user's, in memory or in files, to remove when they leave the device. */
export function whenClearing(clear: () => unknown): void {
  clearers.add(clear);
}

async function clearDevice(): Promise<void> {
  await Promise.allSettled([...clearers].map(async (clear) => clear()));
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_PREFIX)));
}

/** What an expired session left unsent is kept for the same user, and cleared for anyone else. */
export async function beginSession(session: Session): Promise<void> {
  const server = serverUrl();
  const owner = `${session.user.id}@${server}`;
  const previous = await AsyncStorage.getItem(OWNER_KEY);
  if (previous && previous !== owner) await clearDevice();
  await AsyncStorage.setItem(OWNER_KEY, owner);
  await holdSession({ ...session, server });
}

/** It also works offline, and on a device that is too full to note the session for later. */
export async function signOut(): Promise<void> {
  const session = await currentSession();
  if (session) await revokeSession(session).catch(() => {});
  await holdSession(null);
  await clearDevice();
}
