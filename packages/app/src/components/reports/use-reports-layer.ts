import type { MapLayer } from "@hgm/map/contract";
import { reportsLayer } from "@hgm/map/layers/reports";
import { isSought } from "@hgm/shared/rules/reports";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "../../i18n/format";
import type { ShownReport } from "../../services/reports/use-shown-reports";
import { animalsText, verdictText } from "../../services/reports/wording";
import { useScheme } from "../map/use-scheme";

export function useReportsLayer(reports: readonly ShownReport[], highlightedId?: string): MapLayer {
  const { t } = useTranslation(["reports", "common"]);
  const scheme = useScheme();
  return useMemo(() => {
    function detailOf(report: ShownReport): string {
      if (report.queued) return t(report.queued.refusal ? "refused" : "common:pending");
      return isSought(report) ? verdictText(report) : formatTime(report.ts);
    }
    const marked = reports.map((report) => ({
      report,
      label: animalsText(report),
      detail: detailOf(report),
      highlighted: report.id === highlightedId,
    }));
    return reportsLayer(marked, scheme);
  }, [reports, highlightedId, scheme, t]);
}
