import { messageKind, type QueuedMessage } from "@hgm/shared/outbox/message-kind";
import { router } from "expo-router";
import { i18n } from "../../../i18n/i18n";
import { setCorrection } from "../../../stores/chat-drafts";
import { threadHref } from "../../chat/routes";
import { useChatSync } from "../../chat/sync";
import { previewOf, textOf } from "../../chat/wording";
import type { QueueEntry } from "./queue-entry";

export const chatMessageKind = messageKind((stored) =>
  useChatSync.getState().sync?.takeMessage(stored),
);

const messageEntry: QueueEntry<QueuedMessage> = {
  kind: chatMessageKind,
  icon: "chatbubble-outline",
  describe: (message) => ({ title: i18n.t("chat:outbox.message"), detail: previewOf(message) }),
  editable: (message) => message.kind === "text",
  edit({ id, payload }) {
    setCorrection({ itemId: id, text: textOf(payload) });
    router.push(threadHref(payload.threadId));
  },
};

export const chatEntries: QueueEntry[] = [messageEntry];
