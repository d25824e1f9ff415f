import { hasReceived, type ThreadLog } from "@hgm/shared/chat/thread-log";
import type { Message } from "@hgm/shared/schemas/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { previewOf } from "../../services/chat/wording";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import type { ChatPerson } from "./use-conversation";

interface ReceiptSheetProps {
  message: Message;
  audience: ChatPerson[];
  receipts: ThreadLog["receipts"];
  onClose: () => void;
}

/** Those who lack the message come first: they are the ones to reach some other way. */
export function ReceiptSheet(props: ReceiptSheetProps): ReactElement {
  const { message, audience, receipts, onClose } = props;
  const { t } = useTranslation("chat");
  const people = audience
    .map((person) => ({ ...person, has: hasReceived(receipts, person.userId, message) }))
    .sort((a, b) => Number(a.has) - Number(b.has));
  return (
    <Sheet title={t("status.title")} testID="receipts" onClose={onClose}>
      <Text color="faint" numberOfLines={3}>
        {previewOf(message)}
      </Text>
      <RowGroup>
        {people.map(({ userId, displayName, has }) => (
          <Row
            key={userId}
            title={displayName}
            leading={<Avatar name={displayName} />}
            testID="receipt"
            status={
              has ? (
                <Badge tone="green" icon="checkmark-done" label={t("status.received")} />
              ) : (
                <Badge tone="amber" icon="time-outline" label={t("status.waiting")} />
              )
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
