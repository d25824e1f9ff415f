import { ChatAction } from "../../chat/live/ChatAction";
import { ChatCardDetail, useSharedPointTitle } from "../../chat/live/ChatCardDetail";
import { NewestMessage } from "../../chat/live/NewestMessage";
import { useSharedPointLayers } from "../../chat/live/use-hunt-messages";
import type { LiveExtension } from "../extension";

export const chatExtension: LiveExtension = {
  Action: ChatAction,
  News: NewestMessage,
  CardDetail: ChatCardDetail,
  useLayers: useSharedPointLayers,
  useCardTitle: useSharedPointTitle,
};
