import { writeNotes } from "@hgm/shared/api/diary";
import { type DiaryEntry, notesInputSchema } from "@hgm/shared/schemas/diary";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function NotesSheet({ entry, onClose }: { entry: DiaryEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["diary", "common"]);
  const save = useApiMutation(writeNotes, {
    changes: [`/hunts/${entry.id}/diary`],
    onSuccess: onClose,
  });
  const form = useForm({
    initial: { notes: entry.notes },
    schema: notesInputSchema,
    submit: (body) => save.mutateAsync({ params: { id: entry.id }, body }),
  });
  return (
    <Sheet title={t("notes.title")} dirty={form.dirty} onClose={onClose}>
      <Field
        label={t("notes.label")}
        hint={t("notes.hint")}
        multiline
        numberOfLines={8}
        testID="notes-text"
        {...form.field("notes")}
      />
      <ErrorBanner error={form.failure} />
      <Button label={t("common:save")} busy={form.busy} testID="notes-save" onPress={form.submit} />
    </Sheet>
  );
}

export function LeaderNotes({
  entry,
  editable,
}: {
  entry: DiaryEntry;
  editable: boolean;
}): ReactElement | null {
  const { t } = useTranslation("diary");
  const [editing, setEditing] = useState(false);
  if (!entry.notes && !editable) return null;
  return (
    <Section title={t("notes.title")} testID="entry-notes">
      {entry.notes ? <Text selectable>{entry.notes}</Text> : null}
      {editable && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(entry.notes ? "notes.edit" : "notes.write")}
          testID="notes-edit"
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <NotesSheet entry={entry} onClose={() => setEditing(false)} />}
    </Section>
  );
}
