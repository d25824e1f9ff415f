import { sendMessageEvent } from "@hgm/shared/realtime/chat";
import { messages } from "../db/schema/chat";
import { jsonBatches } from "../lib/json-pieces";
import { onSocket } from "../realtime/handler";
import { chatRoutes } from "../routes/chat";
import { sendMessage } from "../services/chat/send";
import { mayHear, messagesBy, uncountMessagesBy } from "../services/chat/user-data";
import type { Feature } from "./feature";

export const chatFeature: Feature = {
  routes: chatRoutes,
  sockets: [
    onSocket(sendMessageEvent, async ({ ctx, userId, payload }) => {
      await sendMessage(ctx, userId, payload);
    }),
  ],
  mediaOwners: [{ column: messages.audioKey, mayView: mayHear }],
  exportUser: async (ctx, userId) => ({ messages: jsonBatches(messagesBy(ctx, userId)) }),
  eraseUser: uncountMessagesBy,
};
