import { refreshSession } from "@hgm/shared/api/auth";
import { CallFailure, type Client, createClient } from "@hgm/shared/api/client";
import { useSession } from "../stores/session";
import { noteServerTime } from "./clock";
import { currentSession, holdSession, rereadSession } from "./session/held-session";
import { chosenServer } from "./session/server-address";

/** The origin that calls go to, such as `https://hunt.example.org`. */
export function serverUrl(): string {
  return useSession.getState().session?.server ?? chosenServer();
}

export async function accessToken(): Promise<string | null> {
  return (await currentSession())?.accessToken ?? null;
}

async function renew(refused: string | null): Promise<string | null> {
  const session = await rereadSession();
  if (!session || session.accessToken !== refused) return session?.accessToken ?? null;

  const { server, refreshToken } = session;
  const fresh = await clientOf(server)
    .call(refreshSession, { body: { refreshToken } })
    .catch((error: unknown) => {
      // Only the server's own refusal ends a session: never a lost reply or a server in trouble.
      if (error instanceof CallFailure && error.status === 401) return null;
      throw error;
    });

  const unchanged = (await rereadSession())?.refreshToken === refreshToken;
  if (unchanged) await holdSession(fresh && { ...fresh, server }, !fresh);
  return accessToken();
}

let renewal: Promise<string | null> | undefined;

/** A new access token in place of a refused one, or null once signed out. Callers share one try. */
export function renewAccessToken(refused: string | null): Promise<string | null> {
  renewal ??= renew(refused).finally(() => (renewal = undefined));
  return renewal;
}

let latest: { server: string; client: Client } | undefined;

function clientOf(server: string): Client {
  if (latest?.server === server) return latest.client;
  const ifIssuer = (token: string | null): string | null =>
    useSession.getState().session?.server === server ? token : null;
  const client = createClient({
    baseUrl: server,
    token: async () => ifIssuer(await accessToken()),
    renewToken: async (refused) => ifIssuer(await renewAccessToken(refused)),
    onServerTime: noteServerTime,
  });
  latest = { server, client };
  return client;
}

/** The app's one client. It works outside React, also in a background task. */
export const api: Client = {
  async call(endpoint, ...args) {
    await currentSession();
    return clientOf(serverUrl()).call(endpoint, ...args);
  },
};
