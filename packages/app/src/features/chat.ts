import { partyOf } from "@hgm/shared/rules/hunt-state";
import { createElement } from "react";
import { ChatCard } from "../components/chat/ChatCard";
import { useChatRuntime } from "../components/chat/use-chat-runtime";
import { useOutboxRuntime } from "../components/outbox/use-outbox-runtime";
import { i18n } from "../i18n/i18n";
import { threadHref } from "../services/chat/routes";
import { clearVoiceCache } from "../services/chat/voice-cache";
import { clearDrafts } from "../stores/chat-drafts";
import { useUser } from "../stores/session";
import type { AppFeature, NoticeWording } from "./feature";

const missed = (thread: "direct" | "team", threadId: string): NoticeWording => ({
  title: i18n.t("chat:newMessages"),
  body: i18n.t(`chat:missed.${thread}`),
  href: threadHref(threadId),
  awayOnly: true,
});

export const chatFeature: AppFeature = {
  Runtime: function ChatRuntime() {
    useOutboxRuntime();
    useChatRuntime();
    return null;
  },
  GroundSection: ({ ground }) =>
    ground.role !== "guest" &&
    createElement(ChatCard, { place: { type: "ground", id: ground.id } }),
  HuntSection: function HuntChat({ hunt }) {
    const { id } = useUser();
    const inParty = partyOf(hunt).some(({ userId }) => userId === id);
    return inParty && createElement(ChatCard, { place: { type: "hunt", id: hunt.id } });
  },
  notices: {
    chat_direct: ({ threadId }) => missed("direct", String(threadId)),
    chat_team: ({ threadId }) => missed("team", String(threadId)),
  },
  clear() {
    clearDrafts();
    clearVoiceCache();
  },
};
