import { importGpx, previewGpx } from "@hgm/shared/api/gpx";
import { formatHectares } from "@hgm/shared/geo/measure";
import {
  GPX_MAX_BYTES,
  type GpxImport,
  type GpxPreview,
  type GpxReading,
} from "@hgm/shared/schemas/gpx";
import { useQuery } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale, formatNumber } from "../../../i18n/format";
import { api } from "../../../services/api";
import type { PickedFile } from "../../../services/files/pick-files";
import { useGroundEdit } from "../../../services/map/use-ground-edit";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { ErrorBanner, LoadingState } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { toast } from "../../ui/toast";

interface GpxImportSheetProps {
  groundId: string;
  file: PickedFile;
  onChooseAnother(): void;
  onImported(): void;
  onClose(): void;
}

function outcomeText(outcome: GpxImport, t: TFunction<"map">): string {
  const counts = [
    ["added", outcome.added],
    ["skipped", outcome.skipped],
    ["duplicates", outcome.duplicates],
    ["areasAdded", outcome.areas.added],
    ["areasClipped", outcome.areas.clipped],
    ["areasSkipped", outcome.areas.skipped],
  ] as const;
  const parts = counts
    .filter(([key, count]) => key === "added" || count > 0)
    .map(([key, count]) => t(`gpx.${key}`, { number: formatNumber(count) }));
  return [...parts, ...(outcome.boundaryReplaced ? [t("gpx.boundaryReplaced")] : [])].join(", ");
}

function Choices(
  props: GpxImportSheetProps & { preview: GpxPreview; bytes: ArrayBuffer },
): ReactElement {
  const { groundId, file, preview, bytes, onImported, onClose } = props;
  const { typed, boundaryHectares } = preview;
  const { t } = useTranslation("map");
  const [as, setAs] = useState<GpxReading>(typed ? "types" : "stand");
  const [replacesBoundary, setReplacesBoundary] = useState(false);
  const sending = useGroundEdit(importGpx);

  function submit(): void {
    const query = { as, boundary: replacesBoundary ? "replace" : "keep" } as const;
    const onSuccess = (outcome: GpxImport): void => {
      const isWhole = outcome.skipped + outcome.areas.skipped + outcome.areas.clipped === 0;
      toast(outcomeText(outcome, t), { tone: isWhole ? "green" : "amber" });
      onImported();
      onClose();
    };
    sending.mutate({ params: { id: groundId }, query, body: bytes }, { onSuccess });
  }

  const choice = (value: GpxReading, title: string, subtitle?: string): ReactElement => (
    <Row
      title={title}
      subtitle={subtitle}
      selected={as === value}
      testID={`gpx-as-${value}`}
      onPress={() => setAs(value)}
    />
  );
  return (
    <>
      <Text>{t("gpx.found", { file: file.name, number: formatNumber(preview.waypoints) })}</Text>
      <Section title={t("gpx.as")}>
        <RowGroup role="radiogroup" aria-label={t("gpx.as")}>
          {typed && choice("types", t("gpx.asTypes"), t("gpx.typed", typed))}
          {choice("stand", t("gpx.asStands"))}
          {choice("pin", t("gpx.asPins"))}
        </RowGroup>
      </Section>
      {boundaryHectares !== null && (
        <RowGroup>
          <SwitchRow
            title={t("gpx.boundary")}
            subtitle={t("gpx.boundaryHint", {
              area: formatHectares(boundaryHectares, currentLocale()),
            })}
            testID="gpx-boundary"
            value={replacesBoundary}
            onChange={setReplacesBoundary}
          />
        </RowGroup>
      )}
      <ErrorBanner error={sending.error} />
      <Button
        label={t("gpx.submit")}
        testID="gpx-submit"
        busy={sending.isPending}
        onPress={submit}
      />
    </>
  );
}

/** Shows what a file holds, and asks how to bring it in. */
export function GpxImportSheet(props: GpxImportSheetProps): ReactElement {
  const { groundId, file, onChooseAnother, onClose } = props;
  const { t } = useTranslation(["map", "common"]);
  const isTooLarge = (file.size ?? 0) > GPX_MAX_BYTES;
  const { data, error } = useQuery({
    queryKey: ["gpx-preview", file.uri],
    enabled: !isTooLarge,
    gcTime: 0,
    staleTime: "static",
    async queryFn() {
      const bytes = await file.bytes();
      return {
        bytes,
        preview: await api.call(previewGpx, { params: { id: groundId }, body: bytes }),
      };
    },
  });
  const failure = isTooLarge ? t("common:errors.too_large") : error;
  const isEmpty = data?.preview.waypoints === 0 && !data.preview.typed;

  return (
    <Sheet title={t("gpx.import")} onClose={onClose} testID="gpx-sheet">
      {!data && !failure && <LoadingState />}
      {data && !isEmpty && <Choices {...props} {...data} />}
      <ErrorBanner error={failure} />
      {isEmpty && (
        <Banner
          tone="amber"
          title={t("gpx.empty")}
          message={
            data.preview.skipped > 0
              ? t("gpx.skipped", { number: data.preview.skipped })
              : undefined
          }
        />
      )}
      {(isEmpty || failure) && (
        <Button variant="secondary" label={t("gpx.another")} onPress={onChooseAnother} />
      )}
    </Sheet>
  );
}
