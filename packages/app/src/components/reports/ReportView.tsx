import { reportChangeKind, reportWithdrawalKind } from "@hgm/shared/outbox/report-kinds";
import { isSought } from "@hgm/shared/rules/reports";
import { SEARCH_RESULTS, type SearchResult } from "@hgm/shared/schemas/reports";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../i18n/format";
import { directionText } from "../../services/live/wording";
import { enqueue } from "../../services/outbox/outbox";
import { holdUpText } from "../../services/outbox/wording";
import type { ShownReport } from "../../services/reports/use-shown-reports";
import { animalsText, verdictText, weightText } from "../../services/reports/wording";
import { openReportSheet } from "../../stores/report-sheet";
import { useUser } from "../../stores/session";
import { radius } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { QueueActions } from "../outbox/QueueActions";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { QueuedBadge } from "./ReportRow";

/** What was reported, in a few lines. */
export function ReportFacts({
  report,
  lines,
}: {
  report: ShownReport;
  lines?: number;
}): ReactElement {
  const { t } = useTranslation("reports");
  const { sex, ageClass, weightKg, headingDeg } = report;
  const facts = [
    verdictText(report),
    headingDeg != null && t("went", { direction: directionText(headingDeg) }),
    sex && t(`sex.${sex}`),
    ageClass && t(`age.${ageClass}`),
    weightKg && weightText(weightKg),
  ];
  return (
    <Column gap="hair" testID="report-facts">
      <Inline wrap>
        <Text
          variant="strong"
          color={isSought(report) ? "amber" : "text"}
          style={{ flexShrink: 1 }}
        >
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <QueuedBadge report={report} />
      </Inline>
      <Text variant="small" color="faint">
        {[formatDateTime(report.ts), report.userName].filter(Boolean).join(" · ")}
      </Text>
      {report.note ? <Text numberOfLines={lines}>{report.note}</Text> : null}
    </Column>
  );
}

interface ReportViewProps {
  report: ShownReport;
  /** The user leads the report's hunt or administers its ground, and may correct anyone's report. */
  organiser: boolean;
  onClose: () => void;
  children?: ReactElement;
}

export function ReportView({
  report,
  organiser,
  onClose,
  children,
}: ReportViewProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { huntId, id: eventId, queued, photoKey, queuedPhotoRef } = report;
  const mayEdit = useUser().id === report.userId || organiser;
  const close = useMutation({
    mutationFn: (searchResult: SearchResult | null) =>
      enqueue(reportChangeKind, { huntId, eventId, change: { searchResult } }),
  });
  const withdraw = useMutation({
    mutationFn: () => enqueue(reportWithdrawalKind, { huntId, eventId }),
    onSuccess: onClose,
  });

  async function askToWithdraw(): Promise<void> {
    const question = {
      title: t("withdraw.ask"),
      message: t("withdraw.message"),
      confirmLabel: t("withdraw.label"),
      danger: true,
    };
    if (await confirm(question)) withdraw.mutate();
  }

  function correct(): void {
    onClose();
    openReportSheet({ huntId, report });
  }

  return (
    <Sheet title={animalsText(report)} onClose={onClose} testID="report-view">
      <ReportFacts report={report} />
      {(photoKey || queuedPhotoRef) && (
        <MediaImage
          mediaKey={photoKey}
          queuedRef={queuedPhotoRef}
          label={t("photo.label")}
          fit="contain"
          testID="report-photo"
          style={{ aspectRatio: 4 / 3, borderRadius: radius.card }}
        />
      )}
      {children}
      {queued?.refusal && (
        <>
          <Banner tone="amber" message={holdUpText(queued)} />
          <QueueActions item={queued} />
        </>
      )}
      {isSought(report) && (
        <Inline wrap>
          {SEARCH_RESULTS.map((result) => (
            <Button
              key={result}
              grow
              large
              variant={result === "found" ? "primary" : "secondary"}
              label={t(`close.${result}`)}
              testID={`close-${result}`}
              onPress={() => close.mutate(result)}
            />
          ))}
        </Inline>
      )}
      {report.searchResult && (
        <Button variant="secondary" label={t("close.reopen")} onPress={() => close.mutate(null)} />
      )}
      <ErrorBanner error={close.error ?? withdraw.error} />
      {mayEdit && !queued?.refusal && (
        <Inline wrap>
          <Button
            grow
            variant="secondary"
            icon="create-outline"
            label={t("correct")}
            testID="report-correct"
            onPress={correct}
          />
          <Button
            grow
            variant="dangerGhost"
            label={t("withdraw.label")}
            testID="report-withdraw"
            onPress={askToWithdraw}
          />
        </Inline>
      )}
    </Sheet>
  );
}
