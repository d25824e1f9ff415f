import { deleteGround, getGround, updateGround } from "@hgm/shared/api/grounds";
import { type Ground, groundInputSchema } from "@hgm/shared/schemas/ground";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { setApiData, useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Sheet } from "../ui/Sheet";

const nameSchema = groundInputSchema.pick({ name: true });

export function GroundSettingsSheet({
  ground,
  onClose,
}: {
  ground: Ground;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["grounds", "common"]);
  const params = { id: ground.id };
  const rename = useApiMutation(updateGround, {
    onSuccess: (renamed) => {
      setApiData(getGround, { params }, renamed);
      onClose();
    },
  });
  const erase = useApiMutation(deleteGround, {
    onSuccess: () => {
      onClose();
      router.dismissTo("/");
    },
  });
  const form = useForm({
    initial: { name: ground.name },
    schema: nameSchema,
    submit: (body) => rename.mutateAsync({ params, body }),
  });

  async function askToDelete(): Promise<void> {
    const question = {
      title: t("delete.ask", { name: ground.name }),
      message: t("delete.message"),
      confirmLabel: t("delete.action"),
      danger: true,
    };
    if (await confirm(question)) erase.mutate({ params });
  }

  return (
    <Sheet title={t("settings")} dirty={form.dirty} onClose={onClose}>
      <Field
        {...form.field("name")}
        label={t("name")}
        testID="ground-name"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.failure ?? erase.error} />
      <Button label={t("common:save")} busy={form.busy} onPress={form.submit} />
      <Button
        variant="dangerGhost"
        icon="trash-outline"
        label={t("delete.action")}
        busy={erase.isPending}
        onPress={askToDelete}
      />
    </Sheet>
  );
}
