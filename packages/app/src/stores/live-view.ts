import type { Hit } from "@hgm/map/contract";
import { normalBearing } from "@hgm/shared/geo/measure";
import type { ShotVerdict } from "@hgm/shared/rules/shot-check";
import type { LatLon } from "@hgm/shared/schemas/common";
import { create } from "zustand";
import { useOwnPosition } from "./own-position";

/** Something on the map. Hunters and dogs are in the layer `party`, by their subject id. */
export interface Target extends Hit {
  name: string;
  /** Where it was when it was picked. Hunters and dogs are followed from there. */
  point: LatLon;
}

export interface AimSetting {
  bearingDeg: number;
  source: "compass" | "map";
  /** The compass was tilted or badly calibrated when it gave this bearing. */
  compassUnsure: boolean;
  /** Confirmed: the party sees it, and danger vibrates. */
  held: boolean;
}

/** What the user is doing on the live map. */
export interface LiveView {
  selected: Target | null;
  /** Where "Guide me" leads. */
  goal: Target | null;
  following: boolean;
  /** Null while the Aim tool is closed. */
  aim: AimSetting | null;
  aimLevel: ShotVerdict["level"];
  sheet: "party" | "menu" | "wind" | "end" | null;
  /** A new value moves the camera to these points. */
  shown: LatLon[];
  /** What the map was moved to keep above a card, unless it has been moved again since. */
  lifted: LatLon | null;
}

export const IDLE_VIEW: LiveView = {
  selected: null,
  goal: null,
  following: false,
  aim: null,
  aimLevel: "cannotTell",
  sheet: null,
  shown: [],
  lifted: null,
};

export const useLiveView = create<LiveView>(() => IDLE_VIEW);

export const PARTY_LAYER = "party";

export function openSheet(sheet: LiveView["sheet"]): void {
  useLiveView.setState({ sheet });
}

export function closeSheet(): void {
  openSheet(null);
}

export function showPoints(shown: LatLon[]): void {
  useLiveView.setState({ shown, lifted: null, following: false, sheet: null });
}

/** Moves the map to something and opens its card. */
export function showTarget(target: Target): void {
  showPoints([target.point]);
  useLiveView.setState({ selected: target, lifted: target.point });
}

/** Shows the user and a place together. */
export function showWayTo(place: LatLon): void {
  const { fix } = useOwnPosition.getState();
  showPoints(fix ? [fix, place] : [place]);
}

export function guideTo(goal: Target): void {
  useLiveView.setState({ goal, selected: null, sheet: null });
  if (!useLiveView.getState().following) showWayTo(goal.point);
}

export function stopAiming(): void {
  useLiveView.setState({ aim: null });
}

export function changeAim(change: Partial<AimSetting>): void {
  useLiveView.setState(({ aim }) => ({ aim: aim && { ...aim, ...change } }));
}

/** A bearing set by hand takes over from the compass. */
export function turnAim(degrees: number): void {
  changeAim({
    bearingDeg: normalBearing(Math.round(degrees)),
    source: "map",
    compassUnsure: false,
  });
}

export function closeCard(): void {
  useLiveView.setState({ selected: null });
}
