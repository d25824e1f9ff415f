import type { OutboxItem } from "@hgm/shared/outbox/item";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { agoText } from "../../services/leading/wording";
import type { QueuedAlarm } from "../../services/outbox/kinds/leading";
import { dropQueued } from "../../services/outbox/outbox";
import { holdUpText } from "../../services/outbox/wording";
import { Banner } from "../ui/Banner";
import { Strip } from "../ui/Strips";
import { Text } from "../ui/Text";
import { AGE_TICK_MS } from "./alarm-lines";

interface UndeliveredProps {
  item: OutboxItem<QueuedAlarm>;
  /** Given under a header: leads to the coordinates and the emergency number. */
  onOpen?: () => void;
}

/** No one may believe that the party has heard a call which has not left the phone. */
export function Undelivered({ item, onOpen }: UndeliveredProps): ReactElement {
  const { t } = useTranslation(["leading", "common"]);
  const { kind, ts } = item.payload;
  const age = agoText(ts, useNow(AGE_TICK_MS));
  const action = kind === "help" && onOpen ? { label: t("open"), onPress: onOpen } : undefined;
  const Frame = onOpen ? Strip : Banner;
  return (
    <Frame
      solid
      tone="amber"
      icon="cloud-offline"
      testID="undelivered"
      action={action}
      onDismiss={item.refusal ? () => void dropQueued(item.id) : undefined}
    >
      <Text variant="display" color="onAccent">
        {t("undelivered.title")}
      </Text>
      <Text variant="strong" color="onAccent" aria-live="off">
        {t(`${kind}.name`)} · {age}
      </Text>
      <Text variant="small" color="onAccent">
        {[holdUpText(item), !item.refusal && t("undelivered.trying"), t("undelivered.advice")]
          .filter(Boolean)
          .join(" ")}
      </Text>
    </Frame>
  );
}
