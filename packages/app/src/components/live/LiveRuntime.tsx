import { getGround } from "@hgm/shared/api/grounds";
import { listHunts } from "@hgm/shared/api/hunts";
import type { OutboxItem } from "@hgm/shared/outbox/item";
import { huntStateEvent } from "@hgm/shared/realtime/hunt";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router, usePathname } from "expo-router";
import { type ReactElement, useEffect, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useNow } from "../../hooks/use-now";
import { LIVE_HUNTS, storeHuntNews } from "../../services/hunts/news";
import { useLinkEvent } from "../../services/link/hooks";
import { startBackgroundSharing, stopBackgroundSharing } from "../../services/live/background";
import { followParty } from "../../services/live/follow-party";
import { forgetLastKnown } from "../../services/live/last-known";
import { keepLocating } from "../../services/live/locate";
import { forgetOwnFix } from "../../services/live/own-fix";
import { publishOwnFixes } from "../../services/live/publish";
import { sendFromHere } from "../../services/live/sending-device";
import { hasRunOut, sharingIn, useSharing } from "../../services/live/sharing";
import { useApi, useApiList } from "../../services/queries";
import { useBackgroundSharing } from "../../stores/background-sharing";
import {
  dropHunt,
  takeHunt,
  takeHunts,
  useCurrentHunt,
  useLiveHunts,
} from "../../stores/live-hunts";
import { IDLE_VIEW, useLiveView } from "../../stores/live-view";
import { useOutbox } from "../../stores/outbox";
import { canLocate, useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import { useHuntWeather } from "../weather/use-hunt-weather";
import { AimedAtBuzz } from "./AimedAtAlert";

/** Keeps the user's live hunts running, whichever screen is open. */
export function LiveRuntime(): ReactElement | null {
  const hunt = useCurrentHunt();
  // Not kept offline: the store is, and an old copy of the list must not overwrite it.
  const { data: listed, dataUpdatedAt } = useApiList(listHunts, LIVE_HUNTS, { offline: false });
  useEffect(() => listed && takeHunts(listed), [listed, dataUpdatedAt]);
  useOpenIntoLiveHunt();
  useLinkEvent(huntStateEvent, (news) => {
    takeHunt(news.hunt);
    storeHuntNews(news.hunt);
  });
  return hunt ? <HuntRuntime key={hunt.id} hunt={hunt} /> : null;
}

/** An app that is started during a hunt opens on its map, unless a link says otherwise. */
function useOpenIntoLiveHunt(): void {
  const path = usePathname();
  const stored = useSyncExternalStore(
    useLiveHunts.persist.onFinishHydration,
    useLiveHunts.persist.hasHydrated,
  );
  const settled = useRef(false);
  useEffect(() => {
    if (!stored || settled.current) return;
    settled.current = true;
    if (path === "/" && useLiveHunts.getState().hunts.length > 0) router.navigate("/hunt");
  }, [stored, path]);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function HuntRuntime({ hunt }: { hunt: Hunt }): ReactElement {
  const { id: huntId } = hunt;
  const { id: userId } = useUser();
  const live = useLiveHunts();
  const { hunts } = live;
  const sendsWith = (queued: readonly OutboxItem[]): boolean =>
    hunts.some((one) => sharingIn(one, userId, live, queued) === "here");
  const sending = useOutbox(({ items }) => sendsWith(items));
  // The server takes fixes only once it too knows of the choice.
  const accepted = sendsWith([]);
  const sharing = useSharing(hunt);
  const joined = useParty((party) => party.joined);
  const allowed = useOwnPosition((own) => canLocate(own.access));
  const inPocketToo = useBackgroundSharing((setting) => setting.enabled === true);
  const inFront = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );

  // Fetched now, so that they are on the device when coverage is gone.
  useApi(getGround, { params: { id: hunt.groundId } });
  useHuntWeather(huntId);

  useEffect(() => followParty(huntId), [huntId]);
  useEffect(() => (inFront ? keepLocating() : undefined), [inFront]);
  useEffect(
    () => (inFront && joined && sending && accepted ? publishOwnFixes() : undefined),
    [inFront, joined, sending, accepted],
  );

  // From now on, only choosing to share on this very device makes a browser send.
  useEffect(() => (sharing ? undefined : sendFromHere(huntId, false)), [sharing, huntId]);

  const wanted = sending && inPocketToo;
  useEffect(() => {
    if (!wanted) void stopBackgroundSharing();
    if (!wanted || !allowed || !inFront) return;
    const note = (failed: boolean) => () => useBackgroundSharing.setState({ failed });
    startBackgroundSharing().then(note(false), note(true));
  }, [wanted, allowed, inFront]);

  const minute = useNow(60_000);
  useEffect(() => hunts.filter(hasRunOut).forEach(({ id }) => dropHunt(id)), [hunts, minute]);

  // Android also unmounts the app when it is swiped away, and sharing is to go on then.
  useEffect(
    () => () => {
      useLiveView.setState(IDLE_VIEW);
      if (useLiveHunts.getState().hunts.length === 0) leaveTheField();
    },
    [],
  );
  return <AimedAtBuzz />;
}

/** Stops sharing, and leaves no one's position on the device. */
export function leaveTheField(): void {
  void stopBackgroundSharing();
  forgetOwnFix();
  forgetLastKnown();
}
