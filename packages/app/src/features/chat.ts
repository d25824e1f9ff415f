import { partyOf } from "@hgm/shared/rules/hunt-state";
import { createElement } from "react";
import { ChatCard } from "../components/chat/ChatCard";
import { useChatRuntime } from "../components/chat/use-chat-runtime";
import { useOutboxRuntime } from "../components/outbox/use-outbox-runtime";
import { clearVoiceCache } from "../services/chat/voice-cache";
import { clearDrafts } from "../stores/chat-drafts";
import { useUser } from "../stores/session";
import type { AppFeature } from "./feature";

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
  clear() {
    clearDrafts();
    clearVoiceCache();
  },
};
