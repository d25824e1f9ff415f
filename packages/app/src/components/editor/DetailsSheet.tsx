import type { AreaKind, PinKind } from "@hgm/shared/schemas/ground";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "../../hooks/use-form";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Segments } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";

interface Details {
  kind: AreaKind | PinKind;
  name: string;
  note: string;
}

interface DetailsSheetProps<Values extends Details> {
  form: Form<Values>;
  kinds: readonly Values["kind"][];
  onClose(): void;
  children?: ReactNode;
}

/** The name, type and notes that every object on the map has. */
export function DetailsSheet<Values extends Details>({
  form,
  kinds,
  onClose,
  children,
}: DetailsSheetProps<Values>): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const nameOf = (kind: Details["kind"]): string => t(`kind.${kind}`);
  return (
    <Sheet
      title={nameOf(form.values.kind)}
      dirty={form.dirty}
      onClose={onClose}
      testID="details-sheet"
    >
      <Field
        label={t("details.name")}
        testID="name"
        {...form.field("name")}
        onSubmitEditing={form.submit}
      />
      <Segments
        label={t("details.type")}
        testID="kind"
        options={kinds.map((value) => ({ value, label: nameOf(value) }))}
        value={form.values.kind}
        onChange={(kind) => form.set("kind", kind)}
      />
      <Field label={t("details.note")} testID="note" multiline {...form.field("note")} />
      {children}
      <ErrorBanner error={form.failure} />
      <Button
        label={t("common:save")}
        testID="details-save"
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
