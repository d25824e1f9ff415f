import type { Session } from "@hgm/shared/schemas/account";
import type { BrowserContextOptions } from "@playwright/test";

/** A browser's storage as signing in leaves it. */
export function signedInStorage(
  { user, accessToken, refreshToken }: Session,
  origin: string,
): BrowserContextOptions["storageState"] {
  const session = { user, accessToken, refreshToken, server: origin };
  const localStorage = [
    { name: "device:vault:session", value: JSON.stringify(session) },
    { name: "owner", value: `${user.id}@${origin}` },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
