import { addReport, changeReport, withdrawReport } from "../api/reports";
import type { ReportChange, ReportInput } from "../schemas/reports";
import type { OutboxKind } from "./item";

export interface ReportAddress {
  huntId: string;
  eventId: string;
}

const paramsOf = ({ huntId, eventId }: ReportAddress) => ({ id: huntId, eventId });

export const newReportKind: OutboxKind<{ huntId: string; report: ReportInput }> = {
  name: "report",
  send: ({ huntId, report }, { api }) =>
    api.call(addReport, { params: { id: huntId }, body: report }),
};

export const reportChangeKind: OutboxKind<ReportAddress & { change: ReportChange }> = {
  name: "report-change",
  send: (payload, { api }) =>
    api.call(changeReport, { params: paramsOf(payload), body: payload.change }),
};

/** Follows its report, so that the words never wait for it. Without a file it removes the photo. */
export const reportPhotoKind: OutboxKind<ReportAddress> = {
  name: "report-photo",
  subject: ({ eventId }) => eventId,
  send: (payload, { api, fileKeys }) =>
    api.call(changeReport, {
      params: paramsOf(payload),
      body: { photoKey: fileKeys.photo ?? null },
    }),
};

export const reportWithdrawalKind: OutboxKind<ReportAddress> = {
  name: "report-withdrawal",
  send: (payload, { api }) => api.call(withdrawReport, { params: paramsOf(payload) }),
};
