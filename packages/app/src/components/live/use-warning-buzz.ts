import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";
import { Vibration } from "react-native";

const PATTERN_MS = [0, 400, 150, 400, 150, 400];

/** Vibrates each time a danger appears that was not there before. */
export function useWarningBuzz(dangers: readonly string[]): void {
  const known = useRef<readonly string[]>([]);
  useEffect(() => {
    const isNews = dangers.some((danger) => !known.current.includes(danger));
    known.current = dangers;
    if (!isNews) return;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    // A haptic tap alone is not felt through a glove.
    Vibration.vibrate(PATTERN_MS);
  });
}
