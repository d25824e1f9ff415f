import { lazy } from "react";
import { ReportSheetHost } from "../components/reports/ReportSheetHost";
import { closeReportSheet } from "../stores/report-sheet";
import { clearReports } from "../stores/reports";
import type { AppFeature } from "./feature";

export const reportsFeature: AppFeature = {
  Runtime: ReportSheetHost,
  GroundSection: lazy(async () => ({
    default: (await import("../components/reports/WoundedSection")).WoundedSection,
  })),
  clear() {
    closeReportSheet();
    clearReports();
  },
};
