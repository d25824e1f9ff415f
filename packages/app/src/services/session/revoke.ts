import { logOut } from "@hgm/shared/api/auth";
import { CallFailure, createClient } from "@hgm/shared/api/client";
import type { HeldSession } from "../../stores/session";
import { vault } from "./vault";

const VAULT_KEY = "unrevoked";
/** How long signing out waits for the server. */
const WAIT_MS = 3000;
const RETRY_MS = 30_000;
/** A keychain's values are small. */
const MOST_KEPT = 5;

type Unrevoked = Pick<HeldSession, "server" | "refreshToken">;

let retry: ReturnType<typeof setTimeout> | undefined;

async function unrevoked(): Promise<Unrevoked[]> {
  return JSON.parse((await vault.read(VAULT_KEY)) ?? "[]");
}

function keep(sessions: Unrevoked[]): Promise<void> {
  return vault.write(VAULT_KEY, JSON.stringify(sessions.slice(-MOST_KEPT)));
}

/** True once its own server has answered. A refusal is an answer: that session is over too. */
function tellServer({ server, refreshToken }: Unrevoked): Promise<boolean> {
  return createClient({ baseUrl: server })
    .call(logOut, { body: { refreshToken } }, { timeout: WAIT_MS })
    .then(
      () => true,
      (error: unknown) => error instanceof CallFailure && !error.passing,
    );
}

/** Revokes the sessions that were signed out of, and tries again for as long as any is left. */
export async function revokeLeftSessions(): Promise<void> {
  const done = new Set<string>();
  await Promise.all(
    (await unrevoked()).map(async (one) => (await tellServer(one)) && done.add(one.refreshToken)),
  );
  const left = (await unrevoked()).filter((one) => !done.has(one.refreshToken));
  if (done.size > 0) await keep(left);
  clearTimeout(retry);
  if (left.length > 0) retry = setTimeout(() => revokeLeftSessions().catch(() => {}), RETRY_MS);
}

export async function revokeSession({ server, refreshToken }: HeldSession): Promise<void> {
  const session = { server, refreshToken };
  await keep([...(await unrevoked()), session]).then(revokeLeftSessions, () => tellServer(session));
}
