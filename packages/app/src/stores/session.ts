import type { Session, User } from "@hgm/shared/schemas/account";
import { create } from "zustand";

/** Tokens, with the only server that may be sent them. */
export interface HeldSession extends Session {
  server: string;
}

interface SessionState {
  /** False until secure storage has been read. */
  restored: boolean;
  session: HeldSession | null;
  /** The server ended the last session, and not the user. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  expired: false,
}));

const NOBODY: User = { id: "", displayName: "", email: "", tier: "free", createdAt: "" };

/** The signed-in user. Blank only in the moment between signing out and a screen's removal. */
export function useUser(): User {
  return useSession((state) => state.session?.user ?? NOBODY);
}
