import type { OutboxItem } from "@hgm/shared/outbox/item";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dropQueued, resendQueued } from "../../services/outbox/outbox";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";

interface QueueActionsProps {
  item: OutboxItem;
  onEdit?: () => void;
}

/** What can be done with a waiting item: any can be dropped, a refused one edited or sent again. */
export function QueueActions({ item, onEdit }: QueueActionsProps): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const action = useMutation({ mutationFn: (act: (id: string) => Promise<void>) => act(item.id) });

  async function drop(): Promise<void> {
    const agreed = await confirm({
      title: t("outbox.dropTitle"),
      message: t(item.refusal ? "outbox.dropRefused" : "outbox.dropPending"),
      confirmLabel: t("outbox.drop"),
      danger: true,
    });
    if (agreed) action.mutate(dropQueued);
  }

  return (
    <>
      <Inline wrap justify="flex-end">
        <Button variant="dangerGhost" label={t("outbox.drop")} testID="queue-drop" onPress={drop} />
        {item.refusal && onEdit && (
          <Button
            variant="secondary"
            label={t("common:edit")}
            testID="queue-edit"
            onPress={onEdit}
          />
        )}
        {item.refusal && (
          <Button
            variant="secondary"
            label={t("common:retry")}
            testID="queue-retry"
            onPress={() => action.mutate(resendQueued)}
          />
        )}
      </Inline>
      <ErrorBanner error={action.error} />
    </>
  );
}
