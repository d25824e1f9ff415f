import { aimEndEvent, aimEvent, aimsPart } from "@hgm/shared/realtime/aim";
import { readPart } from "@hgm/shared/realtime/contract";
import { newRoster, readFixBatch, type Roster } from "@hgm/shared/realtime/fix-batch";
import { fixBatchEvent, type JoinState, subjectGoneEvent } from "@hgm/shared/realtime/hunt";
import type { ShotAim } from "@hgm/shared/schemas/aim";
import { useConnection } from "../../stores/connection";
import { dropHunt, takeHunt } from "../../stores/live-hunts";
import { NO_PARTY, type Party, useParty } from "../../stores/party";
import { serverNow } from "../clock";
import { link } from "../link/link";
import { restoreLastKnown, saveLastKnown } from "./last-known";
import { NO_TRACKS, type Tracks, trimTrails, withFixes, withoutSubject } from "./tracks";

const TICK_MS = 1_000;
/** A cut trail is drawn anew, so the tails are cut in steps and not each second. */
const TRIM_MS = 15_000;
const SAVE_MS = 10_000;

const byUser = (aims: ShotAim[]): Party["aims"] =>
  Object.fromEntries(aims.map((aim) => [aim.userId, aim]));

/** Stores a change together with what the passing of time has done, as one update. */
function advance(change: Partial<Party> = {}): void {
  const party = { ...useParty.getState(), ...change };
  const now = serverNow();
  const all = Object.values(party.aims);
  const held = all.filter((aim) => Date.parse(aim.expiresAt) > now);
  const aims = held.length === all.length ? party.aims : byUser(held);
  const trails = trimTrails(party.trails, now - (now % TRIM_MS));
  useParty.setState({ ...party, now, aims, trails });
}

/** Keeps the party store true to one hunt, until the returned function is called. */
export function followParty(huntId: string): () => void {
  let roster: Roster | undefined;
  let savedAt = 0;

  function takeBatch(tracks: Tracks, text: string, change: Partial<Party> = {}): void {
    try {
      const batch = roster && readFixBatch(roster, text);
      if (!batch) return;
      advance({ ...withFixes(tracks, batch.fixes), ...change });
    } catch {
      loseFeed();
      link.rejoin({ huntId });
      return;
    }
    if (Math.abs(Date.now() - savedAt) < SAVE_MS) return;
    savedAt = Date.now();
    saveLastKnown();
  }

  function loseFeed(): void {
    roster = undefined;
    advance({ joined: false });
  }

  function onState(state: JoinState): void {
    roster = newRoster();
    const aims = byUser(readPart(state, aimsPart) ?? []);
    if (state.feed) takeBatch(NO_TRACKS, state.feed, { joined: true, aims });
    if (state.hunt) takeHunt(state.hunt);
  }

  useParty.setState({ ...NO_PARTY, huntId, now: serverNow() });
  restoreLastKnown().catch(() => {});
  // A batch moves the clock too, so the map is drawn once a second and not twice.
  const ticker = setInterval(() => {
    if (Math.abs(serverNow() - useParty.getState().now) > TICK_MS * 1.2) advance();
  }, TICK_MS / 2);

  const stops = [
    link.join({ huntId }, { onState, onRefused: () => dropHunt(huntId) }),
    link.on(fixBatchEvent, (text) => takeBatch(useParty.getState(), text)),
    link.on(subjectGoneEvent, (gone) => {
      if (gone.huntId === huntId) advance(withoutSubject(useParty.getState(), gone.subjectId));
    }),
    link.on(aimEvent, (aim) => {
      if (aim.huntId === huntId)
        advance({ aims: { ...useParty.getState().aims, [aim.userId]: aim } });
    }),
    link.on(aimEndEvent, (ended) => {
      const { [ended.userId]: _lowered, ...aims } = useParty.getState().aims;
      if (ended.huntId === huntId) advance({ aims });
    }),
    useConnection.subscribe(({ state }, before) => {
      if (state === "online" || before.state !== "online") return;
      loseFeed();
      saveLastKnown();
    }),
  ];

  return () => {
    stops.forEach((stop) => stop());
    clearInterval(ticker);
    useParty.setState(NO_PARTY);
  };
}
