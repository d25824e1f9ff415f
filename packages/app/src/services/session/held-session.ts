import type { User } from "@hgm/shared/schemas/account";
import { type HeldSession, useSession } from "../../stores/session";
import { restoreClock } from "../clock";
import { vault } from "./vault";

const VAULT_KEY = "session";

/** Reads the stored session again: another browser tab may have renewed or ended it. */
export async function rereadSession(): Promise<HeldSession | null> {
  const before = useSession.getState().session;
  const stored = await vault.read(VAULT_KEY);
  if (useSession.getState().session === before) {
    useSession.setState({ restored: true, session: JSON.parse(stored ?? "null") });
  }
  return useSession.getState().session;
}

/** The session, read from secure storage on first use, so that a background task needs no setup. */
export async function currentSession(): Promise<HeldSession | null> {
  if (!useSession.getState().restored) await Promise.all([restoreClock(), rereadSession()]);
  return useSession.getState().session;
}

export async function holdSession(session: HeldSession | null, expired = false): Promise<void> {
  await (session ? vault.write(VAULT_KEY, JSON.stringify(session)) : vault.erase(VAULT_KEY));
  useSession.setState({ restored: true, session, expired });
}

/** Takes in a changed name or tier. */
export async function holdUser(user: User): Promise<void> {
  const session = await rereadSession();
  if (session?.user.id === user.id) await holdSession({ ...session, user });
}

/** Signing in or out in one browser tab does so in all of them. */
export function followOtherWindows(): void {
  vault.watch(VAULT_KEY, async () => {
    const userId = useSession.getState().session?.user.id;
    // What this window holds in memory is the last user's.
    if ((await rereadSession())?.user.id !== userId) window.location.reload();
  });
}
