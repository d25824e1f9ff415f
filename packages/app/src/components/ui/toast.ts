import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import type { BannerProps } from "./Banner";

type Toast = Pick<BannerProps, "message" | "title" | "tone" | "icon" | "action">;

const SHOWN_MS = 6000;
const MOST_SHOWN = 3;

export const useToasts = create<{ shown: Toast[] }>(() => ({ shown: [] }));

export function dismissToast(gone: Toast): void {
  useToasts.setState(({ shown }) => ({ shown: shown.filter((one) => one !== gone) }));
}

/** A passing confirmation. A failure belongs beside what failed, in an `ErrorBanner`. */
export function toast(message: string, options: Omit<Toast, "message"> = {}): void {
  const fresh: Toast = { tone: "green", ...options, message };
  useToasts.setState(({ shown }) => ({
    shown: [...shown.filter((one) => one.message !== message), fresh].slice(-MOST_SHOWN),
  }));
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismissToast(fresh), SHOWN_MS);
}
