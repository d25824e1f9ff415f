import type { ServerEvent } from "@hgm/shared/realtime/contract";
import type { Room } from "@hgm/shared/realtime/hunt";
import { useEffect, useRef } from "react";
import { link, type RoomListener } from "./link";

function useLatest<Value>(value: Value): { readonly current: Value } {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}

export function useLinkEvent<Payload>(
  event: ServerEvent<Payload>,
  handler: (payload: Payload) => void,
): void {
  const latest = useLatest(handler);
  useEffect(() => link.on(event, (payload) => latest.current(payload)), [event, latest]);
}

/** Stays in a hunt's or a ground's room while mounted. */
export function useRoom({ huntId, groundId }: Room, listener: RoomListener = {}): void {
  const latest = useLatest(listener);
  useEffect(() => {
    if (!huntId && !groundId) return;
    return link.join(
      { huntId, groundId },
      {
        onState: (state) => latest.current.onState?.(state),
        onRefused: (failure) => latest.current.onRefused?.(failure),
      },
    );
  }, [huntId, groundId, latest]);
}
