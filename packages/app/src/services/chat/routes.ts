import { type ChatPlace, threadIdOf } from "@hgm/shared/chat/thread-id";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Href } from "expo-router";
import { useSession } from "../../stores/session";

export function ownThreadId(place: ChatPlace, peerId?: string | null): string {
  return threadIdOf(place, useSession.getState().session?.user.id ?? "", peerId);
}

export function threadHref(thread: string): Href {
  return { pathname: "/chat/[thread]", params: { thread } };
}

/** Shows a shared point, or without one lets the user choose a point to share. */
export function pointHref(thread: string, point?: LatLon): Href {
  return { pathname: "/chat/[thread]/point", params: { thread, ...point } };
}
