import type { MapLayer } from "@hgm/map/contract";
import { sharedPointsLayer } from "@hgm/map/layers/shared-points";
import type { Message } from "@hgm/shared/schemas/chat";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "../../../hooks/use-now";
import { formatTime } from "../../../i18n/format";
import { logsIn, useChat } from "../../../stores/chat";
import { useUser } from "../../../stores/session";
import type { LiveProps } from "../../live/extension";
import { useScheme } from "../../map/use-scheme";

/** After this a shared point leaves the map. It can still be opened from the chat. */
const POINT_SHOWN_MS = 60 * 60_000;

/** The newest unread message in any of the hunt's threads. */
export function useNewestUnread(huntId: string): Message | undefined {
  const userId = useUser().id;
  return useChat(({ logs }) =>
    logsIn(logs, { type: "hunt", id: huntId })
      .flatMap(({ messages, readSeq }) =>
        messages.filter(({ seq, senderId }) => seq > readSeq && senderId !== userId).slice(-1),
      )
      .sort((a, b) => b.ts.localeCompare(a.ts))
      .at(0),
  );
}

export function useSharedPoints(huntId: string): Message[] {
  const since = useNow(60_000) - POINT_SHOWN_MS;
  return useChat(
    useShallow(({ logs }) =>
      logsIn(logs, { type: "hunt", id: huntId })
        .flatMap((log) => log.messages)
        .filter(({ point, writtenAt }) => point && Date.parse(writtenAt) > since),
    ),
  );
}

export function useSharedPointLayers({ hunt }: LiveProps): readonly MapLayer[] {
  const scheme = useScheme();
  const messages = useSharedPoints(hunt.id);
  return useMemo(() => {
    // Labelled by the time and not the sender: a name on the map means that someone stands there.
    const points = messages.flatMap(({ id, point, writtenAt }) =>
      point ? { id, ...point, label: formatTime(writtenAt) } : [],
    );
    return [sharedPointsLayer(points, scheme)];
  }, [messages, scheme]);
}
