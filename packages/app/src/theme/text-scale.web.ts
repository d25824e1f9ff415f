import { create } from "zustand";

const NORMAL_PX = 16;

// No event tells of a change in the browser's font size, but a box of 1 rem changes with it.
const gauge = document.createElement("div");
gauge.style.cssText = "position: fixed; width: 1rem; visibility: hidden";
document.body.append(gauge);

const measure = (): number => Math.max(1, gauge.offsetWidth / NORMAL_PX);

const useMeasured = create(measure);
new ResizeObserver(() => useMeasured.setState(measure(), true)).observe(gauge);

export function useTextScale(): number {
  return useMeasured();
}

/** react-native-web gives sizes in px, which the browser's setting does not touch. */
export const SYSTEM_SCALES_TEXT: boolean = false;
