import { messageInputSchema, type Message, type Receipt } from "../schemas/chat";
import type { ClientEvent, ServerEvent } from "./contract";

/** Acknowledged once stored. */
export const sendMessageEvent: ClientEvent<typeof messageInputSchema> = {
  name: "message",
  payload: messageInputSchema,
};

/** Goes to every device of everyone in the thread, whichever rooms they have joined. */
export const messageEvent: ServerEvent<Message> = { name: "message" };

/** Tells a sender that someone's device now has their messages. */
export const receiptEvent: ServerEvent<Receipt & { threadId: string }> = {
  name: "message:received",
};

/** Tells a user's other devices how far they have read. */
export const readEvent: ServerEvent<{ threadId: string; readSeq: number }> = {
  name: "message:read",
};
