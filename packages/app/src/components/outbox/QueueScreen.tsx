import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useMutation } from "@tanstack/react-query";
import { flushOutbox } from "../../services/outbox/outbox";
import { useOutbox } from "../../stores/outbox";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { page, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { QueueCard } from "./QueueCard";

export function QueueScreen(): ReactElement {
  const { t } = useTranslation("chat");
  const items = useOutbox((outbox) => outbox.items);
  const flush = useMutation({ mutationFn: flushOutbox });
  const refused = items.filter((item) => item.refusal);
  const pending = items.filter((item) => !item.refusal);

  return (
    <Screen
      fill
      title={t("outbox.title")}
      testID="queue"
      footer={
        pending.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t("outbox.sendNow")}
            busy={flush.isPending}
            testID="queue-flush"
            onPress={() => flush.mutate()}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={[...refused, ...pending]}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <QueueCard item={item} />}
        contentContainerStyle={page.column}
        ListHeaderComponent={
          pending.length > 0 ? <Text color="faint">{t("outbox.hint")}</Text> : null
        }
        ListEmptyComponent={
          <EmptyState
            testID="queue-empty"
            icon="cloud-done-outline"
            title={t("outbox.empty")}
            message={t("outbox.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
