import { addDocument, changeDocument, deleteDocument } from "@hgm/shared/api/documents";
import {
  DOCUMENT_TYPES,
  documentInputSchema,
  type HuntingDocument,
} from "@hgm/shared/schemas/documents";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { newId } from "../../services/new-id";
import { useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { DateTimeField } from "../ui/DateTimeField";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Segments } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";
import { DocumentFile } from "./DocumentFile";

interface DocumentSheetProps {
  groundId: string;
  document?: HuntingDocument;
  onClose: () => void;
}

export function DocumentSheet({ groundId, document, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation(["documents", "common"]);
  const options = { changes: ["/documents", `/grounds/${groundId}/documents`], onSuccess: onClose };
  const [requestKey] = useState(newId);
  // Saving now would keep the old file, and drop the new one without a word.
  const [isUploading, setUploading] = useState(false);
  const add = useApiMutation(addDocument, options);
  const change = useApiMutation(changeDocument, options);
  const remove = useApiMutation(deleteDocument, options);
  const { type = "licence", title = "", fileKey = "", expiresAt = "" } = document ?? {};
  const form = useForm({
    initial: { type, title, fileKey, expiresAt },
    schema: documentInputSchema,
    submit: (body) =>
      document
        ? change.mutateAsync({ params: { id: document.id }, body })
        : add.mutateAsync({ params: { id: groundId }, body: { ...body, requestKey } }),
  });

  async function askToDelete(id: string): Promise<void> {
    const question = {
      title: t("deleteAsk", { title }),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } });
  }

  return (
    <Sheet
      title={document?.title ?? t("add")}
      dirty={form.dirty || isUploading}
      onClose={onClose}
      testID="document-sheet"
    >
      <Segments
        label={t("form.type")}
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        value={form.values.type}
        onChange={(value) => form.set("type", value)}
        testID="document-type"
      />
      <Field label={t("form.title")} testID="document-title" {...form.field("title")} />
      <DateTimeField
        mode="date"
        label={t("form.expiry")}
        value={form.values.expiresAt}
        error={form.errors.expiresAt}
        onChange={(day) => form.set("expiresAt", day)}
        testID="document-expiry"
      />
      <DocumentFile
        fileKey={form.values.fileKey}
        title={form.values.title}
        error={form.errors.fileKey}
        onChange={(key) => form.set("fileKey", key)}
        onUploading={setUploading}
      />
      <ErrorBanner error={form.failure ?? remove.error} />
      <Button
        label={t("common:save")}
        busy={form.busy}
        disabled={isUploading}
        testID="document-save"
        onPress={form.submit}
      />
      {document && (
        <Button
          variant="dangerGhost"
          label={t("common:delete")}
          busy={remove.isPending}
          testID="document-delete"
          onPress={() => askToDelete(document.id)}
        />
      )}
    </Sheet>
  );
}
