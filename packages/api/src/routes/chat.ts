import * as chat from "@hgm/shared/api/chat";
import { DONE } from "@hgm/shared/schemas/common";
import { route } from "../http/route";
import { messagesIn, threadHistory } from "../services/chat/history";
import { moveMark } from "../services/chat/marks";
import { sendMessage } from "../services/chat/send";
import { threadsOf } from "../services/chat/threads";

export const chatRoutes = [
  route(chat.postMessage, ({ ctx, userId, body }) => sendMessage(ctx, userId, body)),
  route(chat.listHuntMessages, ({ ctx, userId, params, query }) =>
    messagesIn(ctx, userId, { type: "hunt", id: params.id }, query),
  ),
  route(chat.listGroundMessages, ({ ctx, userId, params, query }) =>
    messagesIn(ctx, userId, { type: "ground", id: params.id }, query),
  ),
  route(chat.listThreads, ({ ctx, userId, query }) => threadsOf(ctx, userId, query)),
  route(chat.getThreadHistory, ({ ctx, userId, params, query }) =>
    threadHistory(ctx, userId, params.thread, query),
  ),
  route(chat.markThread, async ({ ctx, userId, params, body }) => {
    await moveMark(ctx, userId, params.thread, body);
    return DONE;
  }),
];
