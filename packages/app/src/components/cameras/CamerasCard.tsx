import { isSilent } from "@hgm/shared/rules/cameras/status-report";
import type { Ground } from "@hgm/shared/schemas/ground";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/use-now";
import { galleryHref } from "../../services/cameras/paths";
import { unseenOf, unseenText, useCameras } from "../../services/cameras/use-cameras";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/Card";
import { Inline } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Thumb } from "./Thumb";

/** The way to the cameras, with the latest picture and what is new. */
export function CamerasCard({ ground }: { ground: Ground }): ReactElement {
  const { t } = useTranslation("cameras");
  const now = useNow(60_000);
  const cameras = useCameras(ground.id).data?.items ?? [];
  const count = unseenOf(cameras);
  const silent = cameras.find((camera) => isSilent(camera, now));
  const [latest] = cameras
    .flatMap((camera) => camera.latest ?? [])
    .sort((a, b) => b.shownAt.localeCompare(a.shownAt));
  return (
    <RowGroup>
      <Row
        testID="link-cameras"
        icon="camera-outline"
        leading={latest && <Thumb url={latest.thumbUrl} style={styles.thumb} />}
        title={t("title")}
        subtitle={silent ? t("silent.title", { name: silent.name }) : t("subtitle")}
        onPress={() => router.push(galleryHref(ground.id))}
      >
        {count > 0 && (
          <Inline>
            <Badge tone="green" label={t("unseen", { count, shown: unseenText(count) })} />
          </Inline>
        )}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumb: { width: 72 } });
