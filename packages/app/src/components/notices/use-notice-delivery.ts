import { updateMe } from "@hgm/shared/api/auth";
import { listNotices } from "@hgm/shared/api/notices";
import { noticeEvent } from "@hgm/shared/realtime/notices";
import { router } from "expo-router";
import { useEffect } from "react";
import { api } from "../../services/api";
import { useLinkEvent } from "../../services/link/hooks";
import { deliverNotices, pushGateway } from "../../services/notices/push-gateway";
import { systemNotices } from "../../services/notices/system-notices";
import { useApi } from "../../services/queries";

/** Brings in notices as they are sent, and those that waited while the device was away. */
export function useNoticeDelivery(): void {
  // Like any query, it is fetched anew on reconnecting and on coming to the front.
  const { data: waiting, dataUpdatedAt } = useApi(
    listNotices,
    { query: { waiting: "true" } },
    { staleTime: 0 },
  );

  useEffect(() => {
    if (waiting) void deliverNotices([...waiting.items].reverse());
  }, [waiting, dataUpdatedAt]);

  useLinkEvent(noticeEvent, (notice) => deliverNotices([notice]));

  useEffect(() => {
    void pushGateway.register().then((pushToken) => {
      if (pushToken) api.call(updateMe, { body: { pushToken } }).catch(() => {});
    });
    return systemNotices.onOpen((href) => router.navigate(href));
  }, []);
}
