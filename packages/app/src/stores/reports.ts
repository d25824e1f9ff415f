import { isSought, withReport } from "@hgm/shared/rules/reports";
import { speciesKey } from "@hgm/shared/rules/species";
import type { Report } from "@hgm/shared/schemas/reports";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface KeptReports {
  /** The live hunt that was last open, whose map these reports are on. */
  hunt?: { id: string; groundId: string };
  reports: Report[];
  /** Newest first. */
  recentSpecies: string[];
}

const MOST_RECENT = 6;
/** A report that came this shortly before a join's answer may be newer than that answer. */
const OVERTAKING_MS = 15_000;
const NOTHING: KeptReports = { hunt: undefined, reports: [], recentSpecies: [] };
const heardAt = new WeakMap<Report, number>();

/** Kept on the device, so that a wounded animal is still marked after a restart without coverage. */
export const useReports = create<KeptReports>()(
  persist(() => NOTHING, { name: "reports", storage: createJSONStorage(() => AsyncStorage) }),
);

export function takeJoinedReports(hunt: { id: string; groundId: string }, joined: Report[]): void {
  const before = useReports.getState();
  const isFresh = (report: Report): boolean =>
    Date.now() - (heardAt.get(report) ?? 0) < OVERTAKING_MS;
  const fresh = before.hunt?.id === hunt.id ? before.reports.filter(isFresh) : [];
  useReports.setState({ hunt, reports: fresh.reduce(withReport, joined) });
}

export function takeReport(report: Report): void {
  const { hunt, reports } = useReports.getState();
  if (report.groundId !== hunt?.groundId) return;
  if (report.huntId !== hunt.id && !isSought(report) && !reports.some(({ id }) => id === report.id))
    return;
  heardAt.set(report, Date.now());
  useReports.setState({ reports: withReport(reports, report) });
}

export function rememberSpecies(species: string): void {
  useReports.setState(({ recentSpecies }) => ({
    recentSpecies: [
      species,
      ...recentSpecies.filter((other) => speciesKey(other) !== speciesKey(species)),
    ].slice(0, MOST_RECENT),
  }));
}

export function clearReports(): void {
  useReports.setState(NOTHING);
}
