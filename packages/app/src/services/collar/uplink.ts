import { CallFailure, type Client, createClient } from "@hgm/shared/api/client";
import { claimPhoneCollar, sendReadings } from "@hgm/shared/api/trackers";
import type { BarkSensitivity } from "@hgm/shared/dogs/bark-counter";
import { LIVE_INTERVAL_S } from "@hgm/shared/dogs/interval";
import { useCollar } from "../../stores/collar";
import { noteServerTime, restoreClock, serverNow } from "../clock";
import { vault } from "../session/vault";
import { dropReadings, newestReadings, openBuffer } from "./buffer";

const VAULT_KEY = "collar";
/** The present goes in a call that is small enough for one bar of signal. */
const FIRST_BATCH = 24;
const BACKLOG_BATCH = 500;

/** All that a collar phone holds. It has no account and can read nothing. */
interface Identity {
  server: string;
  secret: string;
  sensitivity: BarkSensitivity;
}

let identity: Identity | null = null;
let client: Client | null = null;
let opening: Promise<void> | undefined;
let sending = false;
let intervalS = LIVE_INTERVAL_S;

function become(next: Identity | null): void {
  identity = next;
  intervalS = LIVE_INTERVAL_S;
  client =
    next &&
    createClient({ baseUrl: next.server, token: () => next.secret, onServerTime: noteServerTime });
  useCollar.setState({
    phase: next ? "paired" : "unpaired",
    sensitivity: next?.sensitivity ?? "normal",
  });
}

async function keep(next: Identity): Promise<void> {
  await vault.write(VAULT_KEY, JSON.stringify(next));
  become(next);
}

/** Whether this phone is a collar. The first call reads what an earlier run left. */
export async function isCollar(): Promise<boolean> {
  opening ??= Promise.all([vault.read(VAULT_KEY), openBuffer(), restoreClock()]).then(([stored]) =>
    become(stored ? (JSON.parse(stored) as Identity) : null),
  );
  await opening;
  return identity !== null;
}

export async function pairAsCollar(server: string, code: string): Promise<void> {
  const claimer = createClient({ baseUrl: server, onServerTime: noteServerTime });
  const { secret } = await claimer.call(claimPhoneCollar, { body: { code } });
  // Whatever is left from before is another dog's.
  await dropReadings();
  await keep({ server, secret, sensitivity: "normal" });
}

export async function setSensitivity(sensitivity: BarkSensitivity): Promise<void> {
  if (identity) await keep({ ...identity, sensitivity });
}

export async function stopBeingCollar(): Promise<void> {
  become(null);
  await Promise.all([vault.erase(VAULT_KEY), dropReadings()]);
}

/** What the server last asked for. */
export function reportIntervalMs(): number {
  return intervalS * 1000;
}

/** Sends what is buffered, newest first. What fails stays for the next reading's try. */
export async function sendBuffered(): Promise<void> {
  if (sending) return;
  sending = true;
  try {
    for (let size = FIRST_BATCH; client && useCollar.getState().waiting > 0; size = BACKLOG_BATCH) {
      const { keys, readings } = await newestReadings(size);
      ({ intervalS } = await client.call(sendReadings, { body: { readings } }));
      await dropReadings(keys);
      useCollar.setState({ sentAt: serverNow() });
    }
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    if (error.status !== 401) return;
    await stopBeingCollar();
    useCollar.setState({ phase: "revoked" });
  } finally {
    sending = false;
  }
}
