import { createContext, type ReactNode } from "react";

/** What the root layout has drawn on every screen, without the kit knowing of any feature. */
export interface FrameSlots {
  /** At the end of the header. */
  status?: ReactNode;
  /** Under the header: what concerns safety. */
  warnings?: ReactNode;
  /** Above the topmost sheet or dialog. */
  windowWarnings?: ReactNode;
  /** Under the warnings. */
  banners?: ReactNode;
  /** Over everything, open sheets included. */
  overlays?: ReactNode;
}

export const FrameSlotsContext = createContext<FrameSlots>({});
