import { useEffect } from "react";
import { resumeUnfinished } from "../../services/layers/downloads";
import { signTileRequests } from "../../services/layers/live-tiles";
import { keepAppOffline } from "../../services/layers/offline-app";
import { useOnline } from "../../stores/connection";
import { useMapDownloads } from "../../stores/map-downloads";
import { useSession } from "../../stores/session";

/** Keeps tile requests signed, downloads going and the web app itself on the device. */
export function LayersRuntime(): null {
  const session = useSession((state) => state.session);
  const online = useOnline();

  useEffect(() => {
    if (session) signTileRequests(session);
  }, [session]);

  useEffect(() => {
    if (!online) return;
    void keepAppOffline();
    resumeUnfinished();
    return useMapDownloads.persist.onFinishHydration(resumeUnfinished);
  }, [online]);

  return null;
}
