import type { Report, ReportFields } from "../schemas/reports";
import { HOUR_MS } from "../time";

/** A report made without coverage is still taken this long after its hunt's end. */
const LATE_REPORT_MS = 48 * HOUR_MS;
/** A phone's clock may be this far past the hunt's end. */
const END_SLACK_MS = 1000;
/** Or this far before its start, after which the report is about another day. */
const START_SLACK_MS = 12 * HOUR_MS;

export type TimingFault = "notStarted" | "beforeStart" | "afterEnd" | "tooLate";

/** Why a hunt cannot take a report, judged by when it happened rather than when it arrived. */
export function timingFault(
  hunt: { startedAt: Date | null; endedAt: Date | null },
  happened: Date,
  now: Date,
): TimingFault | undefined {
  if (!hunt.startedAt) return "notStarted";
  if (+happened < +hunt.startedAt - START_SLACK_MS) return "beforeStart";
  if (!hunt.endedAt) return undefined;
  if (+happened > +hunt.endedAt + END_SLACK_MS) return "afterEnd";
  return +now > +hunt.endedAt + LATE_REPORT_MS ? "tooLate" : undefined;
}

export const TALLIES = ["killed", "wounded", "missed", "seen", "tracked"] as const;
export type Tally = (typeof TALLIES)[number];
type Outcome = Pick<ReportFields, "type" | "outcome"> & Partial<Pick<Report, "searchResult">>;

/** What a report counts as. A wounded animal that was found belongs to the bag. */
export function tallyOf({ type, outcome, searchResult }: Outcome): Tally {
  if (type !== "shot") return type === "observation" ? "seen" : "tracked";
  return outcome === "wounded" && searchResult === "found" ? "killed" : (outcome ?? "killed");
}

/** A wounded animal stays marked until someone closes its search. */
export function isSought({ type, outcome, searchResult }: Outcome): boolean {
  return type === "shot" && outcome === "wounded" && !searchResult;
}

/** Takes in a report that may arrive twice or out of order. A withdrawn one stays, marked. */
export function withReport(reports: Report[], report: Report): Report[] {
  const known = reports.find(({ id }) => id === report.id);
  if (known && known.revision >= report.revision) return reports;
  return [...reports.filter((other) => other !== known), report].sort(
    (a, b) => Date.parse(a.ts) - Date.parse(b.ts),
  );
}
