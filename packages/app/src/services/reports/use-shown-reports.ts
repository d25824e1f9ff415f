import type { OutboxItem } from "@hgm/shared/outbox/item";
import {
  newReportKind,
  reportChangeKind,
  reportPhotoKind,
  reportWithdrawalKind,
} from "@hgm/shared/outbox/report-kinds";
import type { Report } from "@hgm/shared/schemas/reports";
import { useMemo } from "react";
import { useQueued } from "../../stores/outbox";
import { useUser } from "../../stores/session";

export interface ShownReport extends Omit<Report, "groundId" | "revision" | "withdrawn"> {
  /** What still waits on this device for the report, a refused item first. */
  queued?: OutboxItem;
  queuedPhotoRef?: string;
}

/** The server's reports as they will be once the outbox is empty, oldest first. */
export function useShownReports(stored: readonly Report[], huntId?: string): ShownReport[] {
  const { id: userId, displayName: userName } = useUser();
  const added = useQueued(newReportKind);
  const changes = useQueued(reportChangeKind);
  const photos = useQueued(reportPhotoKind);
  const withdrawals = useQueued(reportWithdrawalKind);

  return useMemo(() => {
    const shown = new Map<string, ShownReport>(stored.map((report) => [report.id, report]));
    function overlay(item: OutboxItem<{ eventId: string }>, fields: Partial<ShownReport>): void {
      const report = shown.get(item.payload.eventId);
      if (!report) return;
      const queued = report.queued?.refusal ? report.queued : item;
      shown.set(report.id, { ...report, ...(!item.refusal && fields), queued });
    }

    for (const item of added) {
      const { report } = item.payload;
      if (item.payload.huntId !== huntId || shown.has(report.id)) continue;
      shown.set(report.id, {
        ...report,
        huntId,
        userId,
        userName,
        searchResult: null,
        queued: item,
      });
    }
    for (const item of changes) overlay(item, item.payload.change);
    for (const item of photos)
      overlay(item, { photoKey: null, queuedPhotoRef: item.files.photo?.ref });
    for (const item of withdrawals) {
      if (item.refusal) overlay(item, {});
      else shown.delete(item.payload.eventId);
    }
    for (const report of stored) if (report.withdrawn) shown.delete(report.id);
    return [...shown.values()].sort((a, b) => Date.parse(a.ts) - Date.parse(b.ts));
  }, [stored, huntId, userId, userName, added, changes, photos, withdrawals]);
}
