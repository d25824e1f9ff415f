import type { ShotAim } from "@hgm/shared/schemas/aim";
import { create } from "zustand";
import { NO_TRACKS, type Tracks } from "../services/live/tracks";

/** The live hunt as the map draws it. It changes every second: select only what you need. */
export interface Party extends Tracks {
  huntId: string | null;
  /** The server's clock, moved on each second, so that ages run on when nothing arrives. */
  now: number;
  /** Whether the hunt's feed is arriving. */
  joined: boolean;
  /** The aims that are held, by user id. */
  aims: Record<string, ShotAim>;
}

export const NO_PARTY: Party = { ...NO_TRACKS, huntId: null, now: 0, joined: false, aims: {} };

export const useParty = create<Party>(() => NO_PARTY);
