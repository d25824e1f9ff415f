import { isInParty } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { newId } from "../services/new-id";
import { useSession } from "./session";

export interface LiveHunts {
  /** The live hunts in whose party the user is, as last heard. */
  hunts: Hunt[];
  chosenId: string | null;
  /** Tells this device from the user's others. */
  deviceId: string;
  /** By hunt, for when the server names no device: whether this one sends. Missing until settled. */
  sendsHere: Record<string, boolean>;
}

export const NO_LIVE_HUNTS: Omit<LiveHunts, "deviceId"> = {
  hunts: [],
  chosenId: null,
  sendsHere: {},
};

/** Kept on the device: an offline start and the background task both begin from it. */
export const useLiveHunts = create<LiveHunts>()(
  persist(() => ({ ...NO_LIVE_HUNTS, deviceId: newId() }), {
    name: "live:hunts",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The hunt on the Hunt tab: the one last opened, or else the first. */
export function currentHunt({
  hunts,
  chosenId,
}: Pick<LiveHunts, "hunts" | "chosenId">): Hunt | undefined {
  return hunts.find((hunt) => hunt.id === chosenId) ?? hunts[0];
}

export function useCurrentHunt(): Hunt | undefined {
  return useLiveHunts(currentHunt);
}

function isMine(hunt: Hunt): boolean {
  const userId = useSession.getState().session?.user.id;
  return (
    hunt.status === "live" && isInParty(hunt.participants.find((one) => one.userId === userId))
  );
}

/** Keeps the old object of a hunt that has not changed, so that nothing is drawn again for it. */
export function takeHunts(heard: Hunt[]): void {
  const { hunts: known } = useLiveHunts.getState();
  const hunts = heard
    .filter(isMine)
    .map((hunt) => known.find((old) => JSON.stringify(old) === JSON.stringify(hunt)) ?? hunt);
  if (hunts.length === known.length && hunts.every((hunt) => known.includes(hunt))) return;
  // A second hunt that starts must not take over the map.
  const shown = currentHunt({ hunts, chosenId: currentHunt(useLiveHunts.getState())?.id ?? null });
  useLiveHunts.setState({ hunts, chosenId: shown?.id ?? null });
}

export function takeHunt(hunt: Hunt): void {
  takeHunts([...useLiveHunts.getState().hunts.filter(({ id }) => id !== hunt.id), hunt]);
}

export function dropHunt(huntId: string): void {
  takeHunts(useLiveHunts.getState().hunts.filter(({ id }) => id !== huntId));
}
