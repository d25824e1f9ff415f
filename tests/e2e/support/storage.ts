import type { Session } from "@hgm/shared/schemas/account";
import type { BrowserContextOptions } from "@playwright/test";

/** A browser's storage as signing in leaves it. */
export function signedInStorage(
  session: Session,
  origin: string,
): BrowserContextOptions["storageState"] {
  const localStorage = [
    { name: "device:vault:session", value: JSON.stringify({ ...session, server: origin }) },
    { name: "owner", value: `${session.user.id}@${origin}` },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
