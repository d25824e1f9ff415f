import type { OwnPosition } from "@hgm/map/layers/own-position";
import { requestForegroundPermissionsAsync } from "expo-location";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { watchReceiver } from "../live/receiver";

export interface Locator {
  position: OwnPosition | null;
  /** Resolves to the position, or to null where it is refused or cannot be had. */
  locate(): Promise<OwnPosition | null>;
}

/** The user's position outside a hunt: from when it is first asked for, and sent to nobody. */
export function useLocator(): Locator {
  const [position, setPosition] = useState<OwnPosition | null>(null);
  const [isWatching, setWatching] = useState(false);
  const latest = useRef<OwnPosition | null>(null);
  const waiting = useRef<((found: OwnPosition | null) => void)[]>([]);

  useFocusEffect(
    useCallback(() => {
      if (!isWatching) return;
      function settle(found: OwnPosition | null): void {
        latest.current = found;
        setPosition(found);
        if (!found) setWatching(false);
        waiting.current.splice(0).forEach((resolve) => resolve(found));
      }
      const stop = watchReceiver(
        ({ coords }) =>
          settle({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy ?? undefined,
          }),
        () => settle(null),
      );
      return () => {
        stop();
        latest.current = null;
      };
    }, [isWatching]),
  );

  const locate = useCallback(async () => {
    if (latest.current) return latest.current;
    const permission = await requestForegroundPermissionsAsync().catch(() => null);
    if (!permission?.granted) return null;
    setWatching(true);
    return new Promise<OwnPosition | null>((resolve) => waiting.current.push(resolve));
  }, []);

  return { position, locate };
}
