import {
  historyPageSchema,
  historyQuery,
  markInputSchema,
  messageInputSchema,
  messageSchema,
  threadSummarySchema,
} from "../schemas/chat";
import { doneSchema, pageOf, pageQuery, uuid } from "../schemas/common";
import { endpoint } from "./endpoint";

export const postMessage = endpoint({
  method: "post",
  path: "/chat/messages",
  summary: "Send a message, as the socket's `message` does. The same id twice is one message",
  body: messageInputSchema,
  reply: messageSchema,
  status: 201,
});

export const listHuntMessages = endpoint({
  method: "get",
  path: "/hunts/:id/messages",
  summary: "The hunt's messages that the caller may read, oldest first",
  query: pageQuery,
  reply: pageOf(messageSchema),
});

export const listGroundMessages = endpoint({
  method: "get",
  path: "/grounds/:id/messages",
  summary: "The ground's messages between hunts that the caller may read, oldest first",
  query: pageQuery,
  reply: pageOf(messageSchema),
});

export const listThreads = endpoint({
  method: "get",
  path: "/chat/threads",
  summary: "The caller's threads with unread counts: of one hunt or ground, or all current ones",
  query: pageQuery.extend({ huntId: uuid.optional(), groundId: uuid.optional() }),
  reply: pageOf(threadSummarySchema),
});

export const getThreadHistory = endpoint({
  method: "get",
  path: "/chat/threads/:thread/messages",
  summary: "A thread's newest messages, in order, and who has received them. The cursor leads back",
  query: historyQuery,
  reply: historyPageSchema,
});

export const markThread = endpoint({
  method: "put",
  path: "/chat/threads/:thread/mark",
  summary: "Say how far the caller has received and read a thread. A mark never moves back",
  body: markInputSchema,
  reply: doneSchema,
});
