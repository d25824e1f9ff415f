import { tallyOf } from "@hgm/shared/rules/reports";
import { COMMON_SPECIES } from "@hgm/shared/rules/species";
import { REPORT_TYPES, reportFieldsSchema } from "@hgm/shared/schemas/reports";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { serverNow } from "../../services/clock";
import { newId } from "../../services/new-id";
import { draftOf, fieldsOf, queuePhoto, queueReport } from "../../services/reports/draft";
import { speciesText } from "../../services/reports/wording";
import { closeReportSheet, type ReportTask } from "../../stores/report-sheet";
import { useReports } from "../../stores/reports";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/Loaded";
import { Segments } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";
import { CountField } from "./CountField";
import { PlaceField } from "./PlaceField";
import { OutcomeFields, ReportDetails } from "./ReportDetails";
import { SpeciesPicker } from "./SpeciesPicker";
import { useFixFor } from "./use-fix-for";

/** A new report has its type, the last species and the place filled in, so one change is three taps. */
export function ReportSheet({ task }: { task: ReportTask }): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const recent = useReports((kept) => kept.recentSpecies);
  // It happened when and where the sheet was opened, however long the writing takes.
  const [opened] = useState(() => ({
    id: task.report?.id ?? newId(),
    ts: task.report?.ts ?? new Date(serverNow()).toISOString(),
  }));
  const fix = useFixFor(task.report ? undefined : Date.parse(opened.ts));
  const [showsDetails, setShowsDetails] = useState(Boolean(task.report));
  const queued = useRef(task);

  const form = useForm({
    initial: draftOf(task.report ?? { species: recent[0] }),
    schema: reportFieldsSchema,
    prepare: (draft) => fieldsOf(draft, fix),
    messages: { weightKg: t("form.weightFault"), count: t("form.countFault") },
    async submit(fields) {
      const report = { ...fields, id: opened.id, ts: opened.ts };
      await queueReport(queued.current, report);
      // Should the photo not fit on the device, a second try corrects the report that is queued.
      queued.current = { huntId: task.huntId, report };
      const { photoUri } = form.values;
      if (photoUri !== undefined) await queuePhoto(task.huntId, report.id, photoUri);
      closeReportSheet();
    },
  });
  const { type, species, outcome, note, photoUri, weightKg } = form.values;
  const what = t(`tally.${tallyOf({ type, outcome })}`);
  const summary = species
    ? t("form.sendWhat", { species: speciesText(species), what: what.toLowerCase() })
    : t("form.send");

  return (
    <Sheet
      title={t(task.report ? "form.correct" : "report")}
      dirty={form.dirty && Boolean(task.report || note || photoUri || weightKg)}
      onClose={closeReportSheet}
      testID="report-sheet"
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button
            large
            label={task.report ? t("common:save") : summary}
            busy={form.busy}
            testID="report-send"
            onPress={form.submit}
          />
        </>
      }
    >
      <Segments
        label={t("form.type")}
        options={REPORT_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        value={type}
        onChange={(value) => form.set("type", value)}
        testID="report-type"
      />
      <SpeciesPicker
        offered={[...recent, ...COMMON_SPECIES]}
        value={species}
        error={form.errors.species && t("form.speciesFault")}
        onChange={(value) => form.set("species", value)}
      />
      <CountField {...form.field("count")} />
      <OutcomeFields form={form} />
      <PlaceField form={form} huntId={task.huntId} fix={fix} ts={opened.ts} />
      {showsDetails || form.errors.weightKg || form.errors.note ? (
        <ReportDetails form={form} report={task.report} />
      ) : (
        <Button
          variant="ghost"
          icon="add"
          label={t("form.more")}
          testID="report-more"
          onPress={() => setShowsDetails(true)}
        />
      )}
    </Sheet>
  );
}
