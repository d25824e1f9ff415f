import { markGallerySeen } from "@hgm/shared/api/cameras";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { api } from "../../../services/api";
import { serverNow } from "../../../services/clock";

/**
 * New pictures keep their mark for as long as the user is looking, and count as seen on leaving.
 * `shown` is the list on screen, or undefined while a filter could be hiding some of them.
 */
export function useMarkSeen(groundId: string, cameraId: string | undefined, shown: unknown): void {
  const seenUpTo = useRef(new Map<string | undefined, number>());
  useEffect(() => {
    if (shown) seenUpTo.current.set(cameraId, serverNow());
  }, [cameraId, shown]);

  useFocusEffect(
    useCallback(() => {
      function tell(): void {
        for (const [cameraId, at] of seenUpTo.current) {
          const body = { cameraId, upTo: new Date(at).toISOString() };
          // If this is lost, the pictures only stay marked as new.
          api.call(markGallerySeen, { params: { id: groundId }, body }).catch(() => {});
        }
        seenUpTo.current.clear();
      }
      const leaving = AppState.addEventListener("change", (state) => state !== "active" && tell());
      return () => {
        leaving?.remove();
        tell();
      };
    }, [groundId]),
  );
}
