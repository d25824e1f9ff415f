import type { Notice } from "@hgm/shared/schemas/notice";
import { serverNow } from "../clock";
import { newId } from "../new-id";

/** How notices reach the app. A push vendor would be another implementation of this. */
export interface PushGateway {
  /** The device's token for the server's `PushSender`, or null where there is none. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(callback: (notice: Notice) => unknown): () => void;
}

const receivers = new Set<(notice: Notice) => unknown>();

/** The local version has no vendor. It delivers what the socket and the server's replies bring. */
export const pushGateway: PushGateway = {
  register: async () => null,
  onReceive(callback) {
    receivers.add(callback);
    return () => void receivers.delete(callback);
  },
};

/** Resolves once each notice has been raised, so that a background task can wait for it. */
export async function deliverNotices(notices: readonly Notice[]): Promise<void> {
  for (const notice of notices) {
    if (__DEV__) console.debug("Notice", notice.kind);
    await Promise.allSettled([...receivers].map(async (receive) => receive(notice)));
  }
}

/** An alert that the device raises by itself. The server has none to keep waiting, so it counts as seen. */
export function deliverOwnAlert(
  kind: string,
  params: Notice["params"],
  key: string | null = null,
): Promise<void> {
  const now = new Date(serverNow()).toISOString();
  const unworded = { title: "", body: "", key };
  return deliverNotices([
    { ...unworded, id: newId(), kind, params, urgency: "alert", createdAt: now, seenAt: now },
  ]);
}
