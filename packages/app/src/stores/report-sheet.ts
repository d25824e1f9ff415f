import type { ReportInput } from "@hgm/shared/schemas/reports";
import { create } from "zustand";

export interface ReportTask {
  huntId: string;
  /** The report to correct. Without one, a new report is made. */
  report?: ReportInput & { queuedPhotoRef?: string };
  /** The refused outbox item that the corrected report takes the place of. */
  refusedItemId?: string;
}

/** Outside any screen, so that a half-written report outlives the end of its hunt. */
export const useReportSheet = create<{ task?: ReportTask }>(() => ({}));

export function openReportSheet(task: ReportTask): void {
  useReportSheet.setState({ task });
}

export function closeReportSheet(): void {
  useReportSheet.setState({ task: undefined });
}
