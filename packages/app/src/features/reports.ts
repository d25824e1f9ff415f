import { ReportSheetHost } from "../components/reports/ReportSheetHost";
import { lazyPart } from "../components/ui/lazy-part";
import { closeReportSheet } from "../stores/report-sheet";
import { clearReports } from "../stores/reports";
import type { AppFeature } from "./feature";

export const reportsFeature: AppFeature = {
  Runtime: ReportSheetHost,
  GroundSection: lazyPart(
    async () => (await import("../components/reports/WoundedSection")).WoundedSection,
  ),
  clear() {
    closeReportSheet();
    clearReports();
  },
};
