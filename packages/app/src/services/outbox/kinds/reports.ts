import type { OutboxKind } from "@hgm/shared/outbox/item";
import {
  newReportKind,
  reportChangeKind,
  reportPhotoKind,
  reportWithdrawalKind,
} from "@hgm/shared/outbox/report-kinds";
import type { Report } from "@hgm/shared/schemas/reports";
import { i18n } from "../../../i18n/i18n";
import { openReportSheet } from "../../../stores/report-sheet";
import { takeReport } from "../../../stores/reports";
import { invalidate } from "../../query-client";
import { animalsText, verdictText } from "../../reports/wording";
import type { QueueEntry } from "./queue-entry";

/** Shows the server's reply before the pending copy goes, even while the socket is down. */
function shownOnArrival<Payload extends { huntId: string }>(
  kind: OutboxKind<Payload>,
): OutboxKind<Payload> {
  return {
    ...kind,
    async send(payload, tools) {
      const report = (await kind.send(payload, tools)) as Report;
      takeReport(report);
      void invalidate(
        "/diary",
        `/hunts/${payload.huntId}/diary`,
        `/grounds/${report.groundId}/wounded`,
      );
    },
  };
}

const newReport: QueueEntry<Parameters<typeof newReportKind.send>[0]> = {
  kind: shownOnArrival(newReportKind),
  icon: "flag-outline",
  describe: ({ report }) => ({
    title: `${animalsText(report)} · ${verdictText(report)}`,
    detail: report.note ?? undefined,
  }),
  edit: ({ id, payload }) => openReportSheet({ ...payload, refusedItemId: id }),
};

const titled = (key: "change" | "photo" | "withdrawal") => () => ({
  title: i18n.t(`reports:queue.${key}`),
});

export const reportEntries: QueueEntry[] = [
  newReport,
  { kind: shownOnArrival(reportChangeKind), icon: "create-outline", describe: titled("change") },
  { kind: shownOnArrival(reportPhotoKind), icon: "image-outline", describe: titled("photo") },
  {
    kind: shownOnArrival(reportWithdrawalKind),
    icon: "trash-outline",
    describe: titled("withdrawal"),
  },
];
