import { removeCamera } from "@hgm/shared/api/cameras";
import { isSilent } from "@hgm/shared/rules/cameras/status-report";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../../hooks/use-now";
import { formatDateTime, formatNumber } from "../../../i18n/format";
import { cameraHref, cameraPaths, galleryHref } from "../../../services/cameras/paths";
import { useIsAdmin } from "../../../services/cameras/use-cameras";
import { useApiMutation } from "../../../services/queries";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card, RowGroup } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { Column } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { CameraRow } from "../CameraRow";
import { Facts } from "../Facts";
import { CardUploadPanel } from "./CardUploadPanel";
import { Corrections } from "./Corrections";
import { DeliveryLog } from "./DeliveryLog";
import type { CameraScreenProps } from "./WithCamera";

export function CameraScreen({ groundId, camera }: CameraScreenProps): ReactElement {
  const { t } = useTranslation("cameras");
  const now = useNow(60_000);
  const isAdmin = useIsAdmin(groundId);
  const removal = useApiMutation(removeCamera, {
    changes: cameraPaths(groundId),
    onSuccess: () => router.dismissTo(galleryHref(groundId)),
  });
  const { name, mediaCount, temperatureC, cardFreePct, reportedAt } = camera;
  const facts = {
    stored: t("pictures", { count: mediaCount }),
    temperature: temperatureC !== null && `${formatNumber(temperatureC)} °C`,
    cardFree: cardFreePct !== null && `${formatNumber(cardFreePct)} %`,
    reported: reportedAt && formatDateTime(reportedAt),
  };

  async function remove(): Promise<void> {
    const question = {
      title: t("removeCamera.title", { name }),
      message: t("removeCamera.message", { number: mediaCount }),
    };
    if (await confirm({ ...question, confirmLabel: t("removeCamera.action"), danger: true })) {
      removal.mutate({ params: { id: camera.id } });
    }
  }

  return (
    <Screen title={name} back={galleryHref(groundId)} testID="camera">
      {isSilent(camera, now) && (
        <Banner tone="amber" title={t("silent.title", { name })} message={t("silent.advice")} />
      )}
      <RowGroup>
        <CameraRow camera={camera} />
      </RowGroup>
      <Card>
        <Facts {...facts} />
      </Card>
      <Column gap="sm">
        {mediaCount > 0 && (
          <Button
            icon="images-outline"
            label={t("seePictures")}
            onPress={() => router.push(galleryHref(groundId, camera.id))}
          />
        )}
        <CardUploadPanel groundId={groundId} camera={camera} />
      </Column>
      {isAdmin && (
        <RowGroup>
          <Row
            icon="key-outline"
            title={t("setup.title")}
            subtitle={t("setup.subtitle")}
            onPress={() => router.push(cameraHref(camera, "setup"))}
          />
          <Row
            icon="create-outline"
            title={t("form.edit")}
            subtitle={t("form.editHint")}
            onPress={() => router.push(cameraHref(camera, "edit"))}
          />
        </RowGroup>
      )}
      <Corrections groundId={groundId} camera={camera} />
      <DeliveryLog cameraId={camera.id} />
      <ErrorBanner error={removal.error} />
      {isAdmin && (
        <Button
          variant="dangerGhost"
          label={t("removeCamera.action")}
          busy={removal.isPending}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
