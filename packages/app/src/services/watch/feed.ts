import { createClient } from "@hgm/shared/api/client";
import { getWatchFeed, offerWatch } from "@hgm/shared/api/watch";
import type { WatchFeed } from "@hgm/shared/schemas/watch";
import { noteServerTime } from "../clock";
import { errorCode } from "../errors";
import { chosenServer } from "../session/server-address";
import { vault } from "../session/vault";

const KEY = "watch";
/** A watch that is out of reach must say so before its picture is old. */
const PATIENCE = { timeout: 8000 };

interface Held {
  server: string;
  secret: string;
  code: string;
}

export type WatchState =
  { kind: "pairing"; code: string } | { kind: "needsPro" } | { kind: "feed"; feed: WatchFeed };

async function heldFor(server: string): Promise<Held | null> {
  const held = JSON.parse((await vault.read(KEY)) ?? "null") as Held | null;
  return held?.server === server ? held : null;
}

/** What the watch should show now. One that is new, revoked or left too long gets a new code. */
export async function readWatchState(): Promise<WatchState> {
  const server = chosenServer();
  const held = await heldFor(server);
  const { call } = createClient({
    baseUrl: server,
    token: () => held?.secret,
    onServerTime: noteServerTime,
  });
  try {
    if (held) return { kind: "feed", feed: await call(getWatchFeed, {}, PATIENCE) };
  } catch (error) {
    if (held && errorCode(error) === "not_paired") return { kind: "pairing", code: held.code };
    if (errorCode(error) === "tier_required") return { kind: "needsPro" };
    if (errorCode(error) !== "unauthorized") throw error;
  }
  const { code, secret } = await call(offerWatch, {}, PATIENCE);
  await vault.write(KEY, JSON.stringify({ server, secret, code } satisfies Held));
  return { kind: "pairing", code };
}
