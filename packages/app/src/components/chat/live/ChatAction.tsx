import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ownThreadId, threadHref } from "../../../services/chat/routes";
import { useUnread } from "../../../stores/chat";
import type { LiveProps } from "../../live/extension";
import { RoundButton } from "../../ui/RoundButton";

export function ChatAction({ hunt }: LiveProps): ReactElement {
  const { t } = useTranslation("chat");
  const place = { type: "hunt", id: hunt.id } as const;
  return (
    <RoundButton
      large
      icon="chatbubbles-outline"
      label={t("title")}
      count={useUnread(place)}
      testID="live-chat"
      onPress={() => router.push(threadHref(ownThreadId(place)))}
    />
  );
}
