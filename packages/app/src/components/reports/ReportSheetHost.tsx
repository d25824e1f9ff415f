import { lazy, type ReactElement, Suspense } from "react";
import { useReportSheet } from "../../stores/report-sheet";

export const loadReportSheet = (): Promise<typeof import("./ReportSheet")> =>
  import("./ReportSheet");
const ReportSheet = lazy(async () => ({ default: (await loadReportSheet()).ReportSheet }));

export function ReportSheetHost(): ReactElement {
  const task = useReportSheet((sheet) => sheet.task);
  return <Suspense>{task && <ReportSheet task={task} />}</Suspense>;
}
