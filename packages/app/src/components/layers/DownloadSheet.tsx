import type { DownloadPlan } from "@hgm/shared/rules/map-download";
import { layersIn } from "@hgm/shared/rules/layers";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../i18n/format";
import { type Catalogue, useCatalogue } from "../../services/layers/catalogue";
import { pauseDownload, resumeDownload, startDownload } from "../../services/layers/downloads";
import { tileStore } from "../../services/layers/tile-store";
import {
  type OfflineGround,
  type OfflineStanding,
  useOfflineStanding,
} from "../../services/layers/use-offline-standing";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { ProgressBar } from "../ui/ProgressBar";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { askToDelete } from "./ask-to-delete";
import { DownloadContents } from "./DownloadContents";
import { StorageMeter } from "./StorageMeter";

const UNFINISHED = ["running", "waiting", "paused", "full"];

function Progress({ download, state, text }: OfflineStanding): ReactElement | null {
  const { t } = useTranslation("layers");
  if (!download) return null;
  if (!UNFINISHED.includes(state)) {
    return (
      <Banner tone={state === "done" ? "green" : "amber"} message={text} testID="download-state" />
    );
  }
  const isGoing = state === "running" || state === "waiting";
  return (
    <Column gap="sm">
      <ProgressBar
        value={download.done / download.plan.tiles}
        tone={state === "running" ? "green" : "amber"}
        label={t("download.title")}
      />
      <Text testID="download-state">{text}</Text>
      <Button
        variant={isGoing ? "secondary" : "primary"}
        icon={isGoing ? "pause" : "play"}
        label={t(isGoing ? "download.pause" : "download.resume")}
        testID={isGoing ? "download-pause" : "download-resume"}
        onPress={() => void (isGoing ? pauseDownload : resumeDownload)(download.groundId)}
      />
    </Column>
  );
}

function hasAerial({ layers, coverage }: Catalogue, plan: DownloadPlan): boolean {
  return layersIn(layers, coverage, plan.box, ["aerial"]).some(({ available }) => available);
}

function DownloadOffer({
  ground,
  catalogue,
}: {
  ground: OfflineGround;
  catalogue: Catalogue;
}): ReactElement | null {
  const { t } = useTranslation("layers");
  const [chosenAerial, setAerial] = useState<boolean>();
  const standing = useOfflineStanding(ground, chosenAerial);
  const { plan, download, state } = standing;
  if (!plan) return null;
  if (!tileStore.supported) return <Banner tone="amber" message={t("download.insecure")} />;

  const withAerial = chosenAerial ?? download?.withAerial ?? false;
  const canStart =
    plan.tiles > 0 && (state === "none" || state === "outdated" || state === "holed");
  const isElsewhere = plan.parts.length + plan.gaps.length === 0;
  return (
    <>
      {isElsewhere ? (
        <Banner message={t("download.elsewhere")} />
      ) : (
        <DownloadContents plan={plan} />
      )}
      {plan.reduced && <Banner message={t("download.reduced")} />}
      {hasAerial(catalogue, plan) && !UNFINISHED.includes(state) && !download?.withAerial && (
        <RowGroup>
          <SwitchRow
            icon="airplane-outline"
            title={t("download.withAerial")}
            value={withAerial}
            onChange={setAerial}
            testID="download-aerial"
          />
        </RowGroup>
      )}
      <Progress {...standing} />
      {canStart && (
        <Button
          icon="download-outline"
          label={
            download ? t("download.update") : t("download.start", { size: formatBytes(plan.bytes) })
          }
          testID="download-start"
          onPress={() =>
            void startDownload({ groundId: ground.id, name: ground.name, plan, withAerial })
          }
        />
      )}
      {download && (
        <Button
          variant="dangerGhost"
          icon="trash-outline"
          label={t("download.delete")}
          testID="download-delete"
          onPress={() => askToDelete(download)}
        />
      )}
      {state !== "impossible" && <StorageMeter needed={plan.bytes - (download?.bytes ?? 0)} />}
      <Text variant="small" color="faint">
        {t("download.alwaysKept")}
      </Text>
    </>
  );
}

export function DownloadSheet({
  ground,
  onClose,
}: {
  ground: OfflineGround;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("layers");
  return (
    <Sheet title={t("download.title")} testID="download-sheet" onClose={onClose}>
      <Loaded query={useCatalogue()}>
        {(catalogue) => <DownloadOffer ground={ground} catalogue={catalogue} />}
      </Loaded>
    </Sheet>
  );
}
