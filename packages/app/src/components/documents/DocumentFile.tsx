import { downloadFile, getMediaLink } from "@hgm/shared/api/media";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../services/api";
import { errorText } from "../../services/errors";
import { pickFiles } from "../../services/files/pick-files";
import { saveFile } from "../../services/files/save-file";
import { uploadFile } from "../../services/media/links";
import { pickPhoto, shrinkPhoto } from "../../services/media/photos";
import { radius } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { FieldFrame } from "../ui/FieldFrame";
import { Column, Inline } from "../ui/Layout";
import { Row } from "../ui/Row";

interface DocumentFileProps {
  fileKey: string;
  title: string;
  error?: string;
  onChange: (fileKey: string) => void;
  onUploading: (isUploading: boolean) => void;
}

async function pickUri(source: "camera" | "library" | "file"): Promise<string | undefined> {
  if (source !== "file") return (await pickPhoto(source))?.uri;
  const [file] = await pickFiles({ types: ["application/pdf", "image/*"] });
  // The phone can read its own HEIC photos, which the server cannot.
  return file && /\.(jpe?g|hei[cf])$/i.test(file.name)
    ? (await shrinkPhoto(file.uri)).uri
    : file?.uri;
}

async function openFile(key: string, title: string): Promise<void> {
  const { url, contentType } = await api.call(getMediaLink, { params: { key } });
  const bytes = await api.call(downloadFile, {
    params: { token: url.slice(url.lastIndexOf("/") + 1) },
  });
  await saveFile(title + key.slice(key.lastIndexOf(".")), contentType, bytes);
}

const SOURCES = [
  { source: "file", icon: "document-attach-outline" },
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "image-outline" },
] as const;

/** A document's file, which is uploaded as soon as it is picked. */
export function DocumentFile({
  fileKey,
  title,
  error,
  onChange,
  onUploading,
}: DocumentFileProps): ReactElement {
  const { t } = useTranslation("documents");
  const upload = useMutation({
    async mutationFn(source: Parameters<typeof pickUri>[0]) {
      const uri = await pickUri(source);
      if (!uri) return;
      onUploading(true);
      onChange(await uploadFile(uri));
    },
    onSettled: () => onUploading(false),
  });
  const open = useMutation({ mutationFn: () => openFile(fileKey, title || t("file.label")) });
  const failure = upload.error ?? open.error;
  const isPdf = fileKey.endsWith(".pdf");

  return (
    <FieldFrame
      label={t(fileKey ? "file.label" : "file.add")}
      error={failure ? errorText(failure) : error && !fileKey ? t("file.needed") : error}
      testID="document-file"
    >
      <Column gap="sm">
        {fileKey !== "" && !isPdf && (
          <MediaImage
            mediaKey={fileKey}
            label={t("file.photo")}
            fit="contain"
            style={{ height: 180, borderRadius: radius.card }}
          />
        )}
        {fileKey !== "" && (
          <RowGroup>
            <Row
              icon="download-outline"
              title={t(isPdf ? "file.openPdf" : "file.openPhoto")}
              disabled={open.isPending}
              testID="document-open"
              onPress={() => open.mutate()}
            />
          </RowGroup>
        )}
        <Inline wrap>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              grow
              variant="secondary"
              icon={icon}
              label={t(`file.${source}`)}
              busy={upload.isPending && upload.variables === source}
              testID={`document-pick-${source}`}
              onPress={() => upload.mutate(source)}
            />
          ))}
        </Inline>
      </Column>
    </FieldFrame>
  );
}
