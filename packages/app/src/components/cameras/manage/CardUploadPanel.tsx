import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dismissCard, resumeCard, uploadCard } from "../../../services/cameras/card-upload";
import { cameraPaths } from "../../../services/cameras/paths";
import { errorText } from "../../../services/errors";
import { pickFiles } from "../../../services/files/pick-files";
import { invalidate } from "../../../services/query-client";
import { useCardUploads } from "../../../stores/cameras";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Inline } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import type { CameraScreenProps } from "./WithCamera";

const REFUSALS_SHOWN = 5;

export function CardUploadPanel({ groundId, camera }: CameraScreenProps): ReactElement {
  const cameraId = camera.id;
  const { t } = useTranslation(["cameras", "common"]);
  const upload = useCardUploads((uploads) => uploads[cameraId]);

  const refresh = () => invalidate(...cameraPaths(groundId));

  async function choose(): Promise<void> {
    const files = await pickFiles({ types: ["image/*", "video/*"], multiple: true });
    if (files.length > 0) await uploadCard(cameraId, files).then(refresh);
  }

  if (!upload) {
    return (
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        testID="upload-card"
        label={t("card.upload")}
        onPress={choose}
      />
    );
  }
  const { running, files, stored, repeats, refused, left } = upload;
  const progress = t("card.progress", { done: stored + repeats + refused.length, total: files });
  return (
    <Card testID="card-upload">
      <Column gap="sm">
        <Text variant="heading">{progress}</Text>
        <ProgressBar
          label={progress}
          value={upload.sentBytes / (upload.bytes || 1)}
          tone={left.length > 0 ? "amber" : "green"}
        />
        <Text color="secondary" aria-live={running ? "off" : "polite"}>
          {t("card.summary", { stored, repeats, refused: refused.length })}
        </Text>
        {refused.slice(-REFUSALS_SHOWN).map(({ name, error }, index) => (
          <Text key={index} variant="small" color="amber">
            {name}: {errorText(error)}
          </Text>
        ))}
        <ErrorBanner error={upload.stoppedBy} />
        <Inline wrap>
          {running ? (
            <Button
              grow
              variant="secondary"
              label={t("card.pause")}
              onPress={() => upload.stop.abort()}
            />
          ) : (
            <Button
              grow
              variant="secondary"
              label={t(left.length > 0 ? "common:cancel" : "common:close")}
              onPress={() => dismissCard(cameraId)}
            />
          )}
          {!running && left.length > 0 && (
            <Button
              grow
              testID="resume-card"
              label={t("card.resume", { number: left.length })}
              onPress={() => resumeCard(cameraId).then(refresh)}
            />
          )}
        </Inline>
      </Column>
    </Card>
  );
}
