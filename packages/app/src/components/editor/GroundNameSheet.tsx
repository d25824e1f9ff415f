import { groundInputSchema } from "@hgm/shared/schemas/ground";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Sheet } from "../ui/Sheet";

const nameSchema = groundInputSchema.pick({ name: true });

interface GroundNameSheetProps {
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function GroundNameSheet({ onSave, onClose }: GroundNameSheetProps): ReactElement {
  const { t } = useTranslation("map");
  const form = useForm({
    initial: { name: "" },
    schema: nameSchema,
    submit: ({ name }) => onSave(name),
  });
  return (
    <Sheet title={t("newGround.name")} dirty={form.dirty} onClose={onClose}>
      <Field
        label={t("details.name")}
        testID="name"
        {...form.field("name")}
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.failure} />
      <Button
        label={t("newGround.create")}
        testID="details-save"
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
