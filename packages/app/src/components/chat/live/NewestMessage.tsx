import { MINUTE_MS } from "@hgm/shared/time";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useNow } from "../../../hooks/use-now";
import { formatDuration } from "../../../i18n/format";
import { threadHref } from "../../../services/chat/routes";
import { previewOf } from "../../../services/chat/wording";
import { space, target, width } from "../../../theme/tokens";
import type { ChipProps } from "../../live/extension";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { useNewestUnread } from "./use-hunt-messages";

/** Over the map until it is read or put away, with its age, since old news must look old. */
export function NewestMessage({ hunt, compact }: ChipProps): ReactElement | null {
  const { t } = useTranslation(["chat", "common"]);
  const message = useNewestUnread(hunt.id);
  const [dismissedAt, setDismissedAt] = useState("");
  const now = useNow(10_000);
  if (!message || message.ts <= dismissedAt) return null;

  const { senderName: name, recipientId, threadId, writtenAt } = message;
  const ageMs = now - Date.parse(writtenAt);
  const from = recipientId ? t("live.toYou", { name }) : name;
  return (
    <Card floating role="status" aria-live="polite" style={styles.card}>
      <Tappable
        testID="newest-message"
        style={styles.words}
        onPress={() => router.push(threadHref(threadId))}
      >
        <Text variant="caption" color="green" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {ageMs < MINUTE_MS ? from : `${from} · ${t("live.ago", { age: formatDuration(ageMs) })}`}
        </Text>
        <Text variant="strong" numberOfLines={compact ? 1 : 2}>
          {previewOf(message)}
        </Text>
      </Tappable>
      <IconButton
        icon="close"
        label={t("common:close")}
        testID="newest-dismiss"
        onPress={() => setDismissedAt(message.ts)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    maxWidth: width.panel,
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
  },
  words: {
    flex: 1,
    minHeight: target.normal,
    justifyContent: "center",
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
