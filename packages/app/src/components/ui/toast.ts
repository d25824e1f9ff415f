import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import type { BannerProps } from "./Banner";

type Toast = Pick<BannerProps, "message" | "title" | "tone" | "icon" | "action">;

const SHOWN_MS = 6000;
const MOST_KEPT = 4;

/** Only the first is on the screen. The others wait for their turn. */
export const useToasts = create<{ queue: Toast[] }>(() => ({ queue: [] }));

let timer: ReturnType<typeof setTimeout> | undefined;

function setQueue(queue: Toast[]): void {
  const [first] = queue;
  if (first !== useToasts.getState().queue[0]) {
    clearTimeout(timer);
    if (first) timer = setTimeout(dismissToast, SHOWN_MS);
  }
  useToasts.setState({ queue });
}

export function dismissToast(): void {
  setQueue(useToasts.getState().queue.slice(1));
}

export function clearToasts(): void {
  setQueue([]);
}

const isWarning = ({ tone }: Toast): boolean => tone === "amber" || tone === "red";

/** A passing confirmation. A failure belongs beside what failed, in an `ErrorBanner`. */
export function toast(message: string, options: Omit<Toast, "message"> = {}): void {
  const fresh: Toast = { tone: "green", ...options, message };
  // News comes back after the fresh one. An overtaken confirmation would only confuse.
  const earlier = useToasts
    .getState()
    .queue.filter(
      (one) => one.tone !== "green" && (one.message !== message || one.title !== fresh.title),
    );
  const all = [fresh, ...earlier];
  setQueue([...all.filter(isWarning), ...all.filter((one) => !isWarning(one))].slice(0, MOST_KEPT));
  AccessibilityInfo.announceForAccessibility(message);
}
