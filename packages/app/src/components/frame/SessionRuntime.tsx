import { getMe } from "@hgm/shared/api/auth";
import { changedEvent } from "@hgm/shared/realtime/contract";
import { focusManager } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { AppState } from "react-native";
import { catchUp } from "../../services/link/catch-up";
import { connectLink } from "../../services/link/connect";
import { useLinkEvent } from "../../services/link/hooks";
import { useApi } from "../../services/queries";
import { invalidate } from "../../services/query-client";
import { holdUser } from "../../services/session/held-session";
import { useOnline } from "../../stores/connection";
import { useNoticeDelivery } from "../notices/use-notice-delivery";
import { FeatureParts } from "./FeatureParts";

/** What runs while someone is signed in: the link, fresh data, and each feature's own runtime. */
export function SessionRuntime({ server }: { server: string }): ReactElement {
  const online = useOnline();
  const { data: user } = useApi(getMe);

  useEffect(() => connectLink(server), [server]);
  useLinkEvent(changedEvent, ({ paths }) => invalidate(...paths));

  useEffect(() => (online ? catchUp() : undefined), [online]);

  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => watch.remove();
  }, []);

  useEffect(() => {
    if (user) void holdUser(user);
  }, [user]);

  useNoticeDelivery();

  return <FeatureParts draw={({ Runtime }) => Runtime && <Runtime />} />;
}
