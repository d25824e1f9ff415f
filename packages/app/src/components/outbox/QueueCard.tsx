import type { OutboxItem } from "@hgm/shared/outbox/item";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../i18n/format";
import { QUEUE_ENTRIES } from "../../services/outbox/kinds/all";
import { holdUpText } from "../../services/outbox/wording";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { QueueActions } from "./QueueActions";

export function QueueCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const entry = QUEUE_ENTRIES.find(({ kind }) => kind.name === item.kind);
  const { title, detail } = entry?.describe(item.payload) ?? { title: t("outbox.unknown") };
  const reason = holdUpText(item);
  const editable = entry?.edit && (entry.editable?.(item.payload) ?? true);

  return (
    <Card testID="queue-item">
      <Inline gap="md" align="flex-start">
        <Icon name={entry?.icon ?? "help-outline"} />
        <Column gap="hair" grow>
          <Text variant="strong">{title}</Text>
          {detail ? <Text numberOfLines={4}>{detail}</Text> : null}
          <Text variant="small" color="faint">
            {formatDateTime(item.queuedAt)}
          </Text>
        </Column>
        {item.refusal ? (
          <Badge tone="red" icon="alert-circle-outline" label={t("outbox.refused")} />
        ) : (
          <Badge tone="amber" icon="time-outline" label={t("common:pending")} />
        )}
      </Inline>
      {reason && <Banner tone={item.refusal ? "red" : "amber"} message={reason} />}
      <QueueActions item={item} onEdit={editable ? () => entry.edit?.(item) : undefined} />
    </Card>
  );
}
