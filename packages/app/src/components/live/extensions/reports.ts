import {
  ReportButton,
  ReportCard,
  ReportFeed,
  ReportMenuRows,
  useLiveReportLayers,
  WoundedBanner,
} from "../../reports/LiveReports";
import type { LiveExtension } from "../extension";

export const reportsExtension: LiveExtension = {
  Action: ReportButton,
  Banners: WoundedBanner,
  Sheets: ReportFeed,
  MenuRows: ReportMenuRows,
  CardDetail: ReportCard,
  useLayers: useLiveReportLayers,
};
