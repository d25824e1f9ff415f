import type { BarkSensitivity } from "@hgm/shared/dogs/bark-counter";
import { create } from "zustand";

/** This phone as a dog's collar. */
export interface CollarState {
  /** `revoked`: the handler has unpaired it. */
  phase: "loading" | "unpaired" | "revoked" | "paired";
  /** Readings that the server has not acknowledged. */
  waiting: number;
  sentAt: number | null;
  /** Since the app started. */
  barks: number;
  listening: boolean;
  sensitivity: BarkSensitivity;
}

export const useCollar = create<CollarState>(() => ({
  phase: "loading",
  waiting: 0,
  sentAt: null,
  barks: 0,
  listening: false,
  sensitivity: "normal",
}));
