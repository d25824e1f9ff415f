import type { ReactElement } from "react";
import { closeReportSheet, useReportSheet } from "../../stores/report-sheet";
import { FailedSheet, lazyPart } from "../ui/lazy-part";

export const loadReportSheet = (): Promise<typeof import("./ReportSheet")> =>
  import("./ReportSheet");

const ReportSheet = lazyPart(
  async () => (await loadReportSheet()).ReportSheet,
  ({ retry }) => <FailedSheet retry={retry} onClose={closeReportSheet} />,
);

export function ReportSheetHost(): ReactElement | undefined {
  const task = useReportSheet((sheet) => sheet.task);
  return task && <ReportSheet task={task} />;
}
