import { useMemo, useRef, useState } from "react";
import { type GestureResponderHandlers, PanResponder } from "react-native";
import type { Grip, Stage } from "../stage";

export interface MarkerDrag {
  handlers: GestureResponderHandlers;
  isDragging: boolean;
  /** Whether the latest touch began on a marker, in which case the map's own tap is an echo. */
  tookLastTouch: () => boolean;
}

/** Takes a touch that begins on a draggable marker away from the map. */
export function useMarkerDrag(stage: Stage): MarkerDrag {
  const [isDragging, setDragging] = useState(false);
  const held = useRef<{ grip: Grip; x: number; y: number } | null>(null);

  const handlers = useMemo(() => {
    const end = (how: "release" | "cancel"): void => {
      setDragging(false);
      held.current?.grip[how]();
    };
    return PanResponder.create({
      onStartShouldSetPanResponderCapture({ nativeEvent }) {
        if (nativeEvent.touches.length > 1) return false;
        const touch = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        const grip = stage.grip(touch);
        held.current = grip && { grip, ...touch };
        return grip !== null;
      },
      onPanResponderGrant: () => setDragging(true),
      onPanResponderMove(_, { dx, dy }) {
        held.current?.grip.move({ x: held.current.x + dx, y: held.current.y + dy });
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: () => end("release"),
      onPanResponderTerminate: () => end("cancel"),
    }).panHandlers;
  }, [stage]);

  return { handlers, isDragging, tookLastTouch: () => held.current !== null };
}
