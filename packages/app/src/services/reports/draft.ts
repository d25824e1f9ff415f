/** A report while it is being written: its typed values, and how they reach the outbox. */
import { newReportKind, reportChangeKind, reportPhotoKind } from "@hgm/shared/outbox/report-kinds";
import { typedNumber } from "@hgm/shared/rules/typed-number";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { ReportChange, ReportFields, ReportInput } from "@hgm/shared/schemas/reports";
import { currentLocale } from "../../i18n/format";
import type { ReportTask } from "../../stores/report-sheet";
import { rememberSpecies } from "../../stores/reports";
import { enqueue, resendQueued } from "../outbox/outbox";

export interface ReportDraft extends Required<
  Pick<ReportFields, "type" | "species" | "sex" | "ageClass" | "outcome" | "headingDeg">
> {
  count: string;
  weightKg: string;
  note: string;
  /** Both are null until a place is marked, and the hunter's own position stands in. */
  lat: number | null;
  lon: number | null;
  /** A picked photo's URI, or null once the photo is removed. Left out while it is unchanged. */
  photoUri?: string | null;
}

export function draftOf(report: Partial<ReportFields>): ReportDraft {
  return {
    type: report.type ?? "shot",
    species: report.species ?? "",
    count: String(report.count ?? 1),
    lat: report.lat ?? null,
    lon: report.lon ?? null,
    note: report.note ?? "",
    sex: report.sex ?? null,
    ageClass: report.ageClass ?? null,
    weightKg:
      report.weightKg?.toLocaleString(currentLocale(), {
        useGrouping: false,
        maximumFractionDigits: 2,
      }) ?? "",
    outcome: report.outcome ?? "killed",
    headingDeg: report.headingDeg ?? null,
  };
}

/** Fields that the chosen type and outcome hide are left empty, whatever they held before. */
export function fieldsOf(
  { photoUri, ...draft }: ReportDraft,
  own: LatLon | null,
): Record<string, unknown> {
  const outcome = draft.type === "shot" ? draft.outcome : null;
  const isKill = outcome === "killed";
  return {
    ...draft,
    outcome,
    lat: draft.lat ?? own?.lat,
    lon: draft.lon ?? own?.lon,
    count: typedNumber(draft.count),
    note: draft.note.trim() || null,
    weightKg: isKill || outcome === "wounded" ? typedNumber(draft.weightKg, "kg") : null,
    headingDeg: isKill ? null : draft.headingDeg,
  };
}

/** Only what differs is sent, so that two hunters' corrections of one report both hold. */
function changeFrom(report: ReportInput, fields: ReportFields): ReportChange {
  const differs = ([name, value]: [string, unknown]): boolean =>
    value !== (report[name as keyof ReportFields] ?? null);
  return Object.fromEntries(Object.entries(fields).filter(differs));
}

export async function queueReport(task: ReportTask, report: ReportInput): Promise<void> {
  const { huntId, refusedItemId } = task;
  const { id: eventId, ts, ...fields } = report;
  if (refusedItemId) return resendQueued(refusedItemId, { payload: { huntId, report } });
  if (!task.report) {
    await enqueue(newReportKind, { huntId, report });
    return rememberSpecies(report.species);
  }
  const change = changeFrom(task.report, fields);
  if (Object.keys(change).length > 0) await enqueue(reportChangeKind, { huntId, eventId, change });
}

export async function queuePhoto(
  huntId: string,
  eventId: string,
  uri: string | null,
): Promise<void> {
  await enqueue(reportPhotoKind, { huntId, eventId }, uri ? { photo: uri } : {});
}
