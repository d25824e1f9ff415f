import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTight } from "../../hooks/use-tight";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ChipRail } from "../ui/ChipRail";
import { confirmDiscard } from "../ui/discard";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

interface TaskBarProps {
  title: string;
  /** Such as the hectares. */
  figure?: string;
  hint: string;
  /** Warnings and errors. */
  notices?: ReactNode;
  /** Chips. */
  tools: ReactNode;
  isChanged: boolean;
  canSave: boolean;
  isSaving: boolean;
  onUndo(): void;
  /** Left out where leaving the screen is the way to cancel. */
  onCancel?: () => void;
  onSave(): void;
}

/** The bar at the bottom while something is being drawn or placed. */
export function TaskBar(props: TaskBarProps): ReactElement {
  const { title, figure, hint, notices, tools, isChanged, onCancel } = props;
  const { t } = useTranslation(["map", "common"]);
  const isTight = useTight();

  async function cancel(): Promise<void> {
    if (!isChanged || (await confirmDiscard())) onCancel?.();
  }

  const cancelling = { label: t("common:cancel"), testID: "task-cancel", onPress: cancel };

  return (
    <Card floating testID="task-bar">
      <Column gap="hair">
        <Inline justify="space-between" wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="strong" color="secondary" testID="task-figure">
            {figure}
          </Text>
        </Inline>
        <Text variant="small" color="faint" testID="task-hint" aria-live="polite">
          {hint}
        </Text>
      </Column>
      {notices}
      <ChipRail bleed="md">{tools}</ChipRail>
      <Inline>
        <IconButton
          icon="arrow-undo-outline"
          label={t("task.undo")}
          testID="undo"
          disabled={!isChanged}
          onPress={props.onUndo}
        />
        {onCancel &&
          (isTight ? (
            <IconButton icon="close" {...cancelling} />
          ) : (
            <Button grow variant="secondary" {...cancelling} />
          ))}
        <Button
          grow
          label={t("common:save")}
          testID="task-save"
          disabled={!props.canSave}
          busy={props.isSaving}
          onPress={props.onSave}
        />
      </Inline>
    </Card>
  );
}
