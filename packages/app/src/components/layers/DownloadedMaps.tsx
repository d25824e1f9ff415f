import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { standingText } from "../../services/layers/use-offline-standing";
import { useMapDownloads } from "../../stores/map-downloads";
import { RowGroup } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { askToDelete } from "./ask-to-delete";
import { StorageMeter } from "./StorageMeter";

/** Every download on this device, those of grounds that the user has left included. */
export function DownloadedMaps(): ReactElement | null {
  const { t } = useTranslation("layers");
  const downloads = Object.values(useMapDownloads());
  if (downloads.length === 0) return null;
  return (
    <Section title={t("storage.title")} testID="downloaded-maps">
      <RowGroup>
        {downloads.map((download) => (
          <Row
            key={download.groundId}
            icon="map-outline"
            title={download.name}
            subtitle={standingText(download.state, download)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`${t("download.delete")}: ${download.name}`}
                onPress={() => askToDelete(download)}
              />
            }
          />
        ))}
      </RowGroup>
      <StorageMeter />
    </Section>
  );
}
