/** What reports add to the live hunt's screen. */
import type { MapLayer } from "@hgm/map/contract";
import { REPORTS_LAYER } from "@hgm/map/layers/reports";
import { readPart } from "@hgm/shared/realtime/contract";
import { reportEvent, reportsPart } from "@hgm/shared/realtime/reports";
import { isSought } from "@hgm/shared/rules/reports";
import type { Report } from "@hgm/shared/schemas/reports";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLinkEvent, useRoom } from "../../services/link/hooks";
import { type ShownReport, useShownReports } from "../../services/reports/use-shown-reports";
import { animalsText, verdictText } from "../../services/reports/wording";
import { closeCard, showTarget, type Target, useLiveView } from "../../stores/live-view";
import { openReportSheet } from "../../stores/report-sheet";
import { takeJoinedReports, takeReport, useReports } from "../../stores/reports";
import { useUser } from "../../stores/session";
import type { LiveProps } from "../live/extension";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { Row } from "../ui/Row";
import { Strip } from "../ui/Strips";
import { toast } from "../ui/toast";
import { ReportRow } from "./ReportRow";
import { loadReportSheet } from "./ReportSheetHost";
import { ReportFacts, ReportView } from "./ReportView";
import { useReportsLayer } from "./use-reports-layer";

const NONE: Report[] = [];

/** This hunt's reports, and the animals that earlier hunts left wounded. */
function useLiveReports({ hunt }: LiveProps): ShownReport[] {
  const stored = useReports((kept) => (kept.hunt?.id === hunt.id ? kept.reports : NONE));
  const shown = useShownReports(stored, hunt.id);
  return useMemo(
    () => shown.filter((report) => report.huntId === hunt.id || isSought(report)),
    [shown, hunt.id],
  );
}

function showOnMap(report: ShownReport): void {
  showTarget({
    layerId: REPORTS_LAYER,
    id: report.id,
    name: animalsText(report),
    point: { lat: report.lat, lon: report.lon },
  });
}

export function useLiveReportLayers(props: LiveProps): MapLayer[] {
  const layer = useReportsLayer(
    useLiveReports(props),
    useLiveView((view) => view.selected?.id),
  );
  return useMemo(() => [layer], [layer]);
}

export function ReportButton({ hunt }: LiveProps): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <RoundButton
      large
      icon="flag-outline"
      label={t("report")}
      testID="report"
      onPress={() => openReportSheet({ huntId: hunt.id })}
    />
  );
}

export function ReportFeed({ hunt: { id, groundId } }: LiveProps): null {
  const me = useUser();
  // The sheet is fetched now, while there may still be coverage.
  useEffect(() => void loadReportSheet().catch(() => {}), []);
  useRoom(
    { huntId: id },
    { onState: (state) => takeJoinedReports({ id, groundId }, readPart(state, reportsPart) ?? []) },
  );
  useLinkEvent(reportEvent, (report) => {
    takeReport(report);
    if (report.huntId !== id || report.revision > 1 || report.userId === me.id) return;
    toast(`${report.userName}: ${animalsText(report)} · ${verdictText(report)}`, {
      tone: "neutral",
      icon: "flag-outline",
    });
  });
  return null;
}

export function WoundedBanner(props: LiveProps): ReactElement | null {
  const { t } = useTranslation("reports");
  const sought = useLiveReports(props).filter(isSought);
  const [dismissedId, setDismissedId] = useState<string>();
  const newest = sought[sought.length - 1];
  if (!newest || newest.id === dismissedId) return null;
  return (
    <Strip
      testID="wounded-banner"
      message={t("woundedBanner", { animals: sought.map(animalsText).join(", ") })}
      action={{ label: t("show"), onPress: () => showOnMap(newest) }}
      onDismiss={() => setDismissedId(newest.id)}
    />
  );
}

export function ReportCard({
  target,
  ...props
}: LiveProps & { target: Target }): ReactElement | null {
  const { t } = useTranslation("reports");
  const me = useUser();
  const report = useLiveReports(props).find(({ id }) => id === target.id);
  const [open, setOpen] = useState(false);
  const isGone = target.layerId === REPORTS_LAYER && !report;
  useEffect(() => void (isGone && closeCard()), [isGone]);
  if (!report) return null;
  const leads = props.hunt.leaderId === me.id && report.huntId === props.hunt.id;
  return (
    <>
      <ReportFacts report={report} lines={2} />
      <Button
        variant="secondary"
        label={t(isSought(report) ? "openSearch" : "open")}
        testID="report-open"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ReportView
          report={report}
          organiser={leads || props.ground.role === "admin"}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The hunt's reports as a list in its menu, newest first. */
export function ReportMenuRows(props: LiveProps): ReactElement {
  const { t } = useTranslation("reports");
  const reports = useLiveReports(props);
  const [listed, setListed] = useState(false);
  return (
    <>
      <Divider />
      <Row
        icon="flag-outline"
        title={t("list", { number: reports.length })}
        testID="report-list"
        onPress={reports.length > 0 ? () => setListed(!listed) : undefined}
      />
      {listed &&
        [...reports]
          .reverse()
          .map((report) => (
            <ReportRow
              key={report.id}
              report={report}
              dated={report.huntId !== props.hunt.id}
              onPress={() => showOnMap(report)}
            />
          ))}
    </>
  );
}
