import { SHARED_POINTS_LAYER } from "@hgm/map/layers/shared-points";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ownThreadId, threadHref } from "../../../services/chat/routes";
import { textOf } from "../../../services/chat/wording";
import { PARTY_LAYER, type Target } from "../../../stores/live-view";
import { useUser } from "../../../stores/session";
import type { LiveProps } from "../../live/extension";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { useSharedPoints } from "./use-hunt-messages";

type CardProps = LiveProps & { target: Target };

export function useSharedPointTitle({ hunt, target }: CardProps): string | undefined {
  const { t } = useTranslation("chat");
  const message = useSharedPoints(hunt.id).find(({ id }) => id === target.id);
  if (target.layerId !== SHARED_POINTS_LAYER) return undefined;
  return message ? t("point.from", { name: message.senderName }) : t("point.name");
}

/** A shared point's words, or the way to write to a tapped hunter. */
export function ChatCardDetail({ hunt, target }: CardProps): ReactElement | null {
  const { t } = useTranslation("chat");
  const userId = useUser().id;
  const message = useSharedPoints(hunt.id).find(({ id }) => id === target.id);
  if (message) return message.text ? <Text>{textOf(message)}</Text> : null;

  const isHunter =
    target.layerId === PARTY_LAYER && partyOf(hunt).some((one) => one.userId === target.id);
  if (!isHunter || target.id === userId) return null;
  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      label={t("live.message")}
      testID="message-hunter"
      onPress={() => router.push(threadHref(ownThreadId({ type: "hunt", id: hunt.id }, target.id)))}
    />
  );
}
