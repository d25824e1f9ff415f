import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { pickPhoto } from "../../services/media/photos";
import { radius } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { Button } from "../ui/Button";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";

interface PhotoFieldProps {
  stored?: { photoKey?: string | null; queuedPhotoRef?: string };
  /** Takes the stored photo's place. Null removes it. */
  uri?: string | null;
  onChange: (uri: string | null | undefined) => void;
}

export function PhotoField({ stored, uri, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation("reports");
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (photo) => photo && onChange(photo.uri),
  });
  const hasStored = Boolean(stored?.photoKey ?? stored?.queuedPhotoRef);

  if (uri || (hasStored && uri !== null)) {
    return (
      <Inline justify="space-between" wrap>
        <MediaImage
          label={t("photo.label")}
          localUri={uri ?? undefined}
          mediaKey={stored?.photoKey}
          queuedRef={stored?.queuedPhotoRef}
          testID="report-photo"
          style={{ width: 128, height: 96, borderRadius: radius.button }}
        />
        <Button
          variant="dangerGhost"
          label={t("photo.remove")}
          onPress={() => onChange(hasStored ? null : undefined)}
        />
      </Inline>
    );
  }
  return (
    <Column gap="sm">
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          icon="camera-outline"
          label={t("photo.take")}
          onPress={() => pick.mutate("camera")}
        />
        <Button
          grow
          variant="secondary"
          icon="image-outline"
          label={t("photo.choose")}
          testID="report-pick-photo"
          onPress={() => pick.mutate("library")}
        />
      </Inline>
      <ErrorBanner error={pick.error} />
    </Column>
  );
}
