import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { confirmNotices, noticesOf } from "../services/notices/inbox";

export const noticeRoutes: Route[] = [
  route(listNotices, ({ ctx, userId, sessionId, query }) =>
    noticesOf(ctx, { userId, sessionId }, query),
  ),
  route(markNoticesSeen, ({ ctx, userId, sessionId, body }) =>
    confirmNotices(ctx, { userId, sessionId }, body.ids).then(() => DONE),
  ),
];
