import type { Burst, CameraMedia } from "@hgm/shared/schemas/camera-media";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  formatBytes,
  formatDate,
  formatDateTime,
  formatNumber,
  formatTime,
} from "../../../i18n/format";
import { RowGroup } from "../../ui/Card";

import { ErrorBanner } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { Facts } from "../Facts";
import type { PictureActions } from "../use-picture-actions";
import type { HandOver } from "./use-hand-over";

interface DetailsSheetProps {
  burst: Burst;
  media: CameraMedia;
  handOver: HandOver;
  actions: PictureActions;
  isAdmin: boolean;
  onCorrect: () => void;
  onClose: () => void;
}

export function cameraTimeText({ cameraTime }: CameraMedia): string {
  return cameraTime ? `${formatDate(cameraTime)}, ${formatTime(cameraTime)}` : "–";
}

export function DetailsSheet(props: DetailsSheetProps): ReactElement {
  const { burst, media, handOver, actions, isAdmin } = props;
  const { t } = useTranslation("cameras");
  const facts = {
    cameraTime: cameraTimeText(media),
    timeFrom: t(media.corrected ? "sources.corrected" : `sources.${media.timeSource}`),
    received: formatDateTime(media.receivedAt),
    temperature: media.temperatureC !== null && `${formatNumber(media.temperatureC)} °C`,
    file: media.fileName,
    size: `${media.width} × ${media.height} · ${formatBytes(media.bytes)}`,
  };
  return (
    <Sheet title={t("viewer.details")} onClose={props.onClose} testID="picture-details">
      <Facts {...facts} />
      <ErrorBanner error={actions.error ?? handOver.error} />
      <RowGroup>
        <Row
          icon="download-outline"
          testID="download"
          title={t("viewer.download")}
          disabled={handOver.busy}
          onPress={handOver.download}
        />
        {media.originalUrl && (
          <Row
            icon="location-outline"
            title={t("viewer.original")}
            subtitle={t("viewer.originalHint")}
            onPress={handOver.downloadOriginal}
          />
        )}
        {isAdmin && (
          <Row icon="time-outline" title={t("correct.title")} onPress={props.onCorrect} />
        )}
        {isAdmin && (
          <Row
            danger
            icon="trash-outline"
            title={t("remove.one")}
            onPress={() => actions.remove({ mediaIds: [media.id] }, 1)}
          />
        )}
        {isAdmin && burst.count > 1 && (
          <Row
            danger
            icon="trash-outline"
            title={t("remove.burst", { number: burst.count })}
            onPress={() => actions.remove({ burstIds: [burst.id] }, burst.count)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
