import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { confirmNotices, noticesOf } from "../services/notices/notices";

export const noticeRoutes: Route[] = [
  route(listNotices, ({ ctx, userId, query }) => noticesOf(ctx, userId, query)),
  route(markNoticesSeen, ({ ctx, userId, body }) =>
    confirmNotices(ctx, userId, body.ids).then(() => DONE),
  ),
];
