import {
  type Area,
  areaInputSchema,
  type AreaKind,
  areaKindSchema,
} from "@hgm/shared/schemas/ground";
import type { ReactElement } from "react";
import type { z } from "zod";
import { useForm } from "../../hooks/use-form";
import { Banner } from "../ui/Banner";
import { DetailsSheet } from "./DetailsSheet";

const detailsSchema = areaInputSchema.omit({ geometry: true });

interface AreaSheetProps {
  kind: AreaKind;
  area?: Area;
  /** What will happen to an area of this kind. */
  warning?: string;
  onSave(details: z.output<typeof detailsSchema>): Promise<unknown>;
  onClose(): void;
}

export function AreaSheet({ kind, area, warning, onSave, onClose }: AreaSheetProps): ReactElement {
  const form = useForm({
    initial: { kind, name: area?.name ?? "", note: area?.note ?? "" },
    schema: detailsSchema,
    prepare: (values) => ({ ...values, note: values.note.trim() || null }),
    submit: onSave,
  });
  return (
    <DetailsSheet form={form} kinds={areaKindSchema.options} onClose={onClose}>
      {warning && form.values.kind === kind && <Banner tone="amber" message={warning} />}
    </DetailsSheet>
  );
}
