import { formatSectors, parseSectors } from "@hgm/shared/rules/typed-sectors";
import { type Pin, pinInputSchema, pinKindSchema } from "@hgm/shared/schemas/ground";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useForm } from "../../hooks/use-form";
import { Field } from "../ui/Field";
import { DetailsSheet } from "./DetailsSheet";

const detailsSchema = pinInputSchema.omit({ lat: true, lon: true });

interface PinSheetProps {
  initial: Pick<Pin, "kind" | "name" | "note" | "noShootSectors">;
  onSave(details: z.output<typeof detailsSchema>): Promise<unknown>;
  onClose(): void;
}

export function PinSheet({ initial, onSave, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation("map");
  const { kind, name, note, noShootSectors } = initial;
  const form = useForm({
    initial: { kind, name, note: note ?? "", noShootSectors: formatSectors(noShootSectors) },
    schema: detailsSchema,
    prepare: (values) => ({
      ...values,
      note: values.note.trim() || null,
      noShootSectors: values.kind === "stand" ? parseSectors(values.noShootSectors) : [],
    }),
    messages: { noShootSectors: t("sectors.unreadable") },
    submit: onSave,
  });
  return (
    <DetailsSheet form={form} kinds={pinKindSchema.options} onClose={onClose}>
      {form.values.kind === "stand" && (
        <Field
          label={t("sectors.label")}
          hint={t("sectors.hint")}
          testID="sectors"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          {...form.field("noShootSectors")}
        />
      )}
    </DetailsSheet>
  );
}
