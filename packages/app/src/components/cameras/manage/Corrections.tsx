import { listCorrections, undoCorrection } from "@hgm/shared/api/cameras";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime, formatDuration } from "../../../i18n/format";
import { cameraPaths } from "../../../services/cameras/paths";
import { useIsAdmin } from "../../../services/cameras/use-cameras";
import { useApi, useApiMutation } from "../../../services/queries";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { ErrorBanner } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import type { CameraScreenProps } from "./WithCamera";

export function Corrections({ groundId, camera: { id } }: CameraScreenProps): ReactElement | null {
  const { t } = useTranslation("cameras");
  const isAdmin = useIsAdmin(groundId);
  const corrections = useApi(listCorrections, { params: { id } }).data?.items ?? [];
  const undo = useApiMutation(undoCorrection, { changes: cameraPaths(groundId) });
  if (corrections.length === 0) return null;
  return (
    <Section title={t("correct.list")} testID="corrections">
      <RowGroup>
        {corrections.map(({ id: correctionId, shiftS, count, createdAt }) => (
          <Row
            key={correctionId}
            icon="time-outline"
            title={`${shiftS < 0 ? "−" : "+"}${formatDuration(Math.abs(shiftS) * 1000)} · ${t("pictures", { count })}`}
            subtitle={formatDateTime(createdAt)}
            trailing={
              isAdmin && (
                <Button
                  variant="ghost"
                  label={t("undo")}
                  disabled={undo.isPending}
                  onPress={() => undo.mutate({ params: { id, correctionId } })}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ErrorBanner error={undo.error} />
    </Section>
  );
}
