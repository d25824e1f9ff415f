import type { Placed } from "@hgm/shared/rules/fix-quality";
import { create } from "zustand";

/** `off` is the device's own location switch; `coarse` is a permission for rough positions only. */
export type LocationAccess = "unknown" | "unasked" | "granted" | "coarse" | "denied" | "off";

export interface OwnPosition {
  /** The newest believable fix, timed by the server's clock. It may be old: check `at`. */
  fix: Placed | null;
  access: LocationAccess;
}

export const useOwnPosition = create<OwnPosition>(() => ({ fix: null, access: "unknown" }));

export function canLocate(access: LocationAccess): boolean {
  return access === "granted" || access === "coarse";
}
