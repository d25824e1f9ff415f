import { newReportKind, reportChangeKind } from "@hgm/shared/outbox/report-kinds";
import type { Report } from "@hgm/shared/schemas/reports";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ReportSheet } from "../src/components/reports/ReportSheet";
import { enqueue } from "../src/services/outbox/outbox";
import { useOwnPosition } from "../src/stores/own-position";
import type { ReportTask } from "../src/stores/report-sheet";
import {
  clearReports,
  rememberSpecies,
  takeJoinedReports,
  takeReport,
  useReports,
} from "../src/stores/reports";

jest.mock("../src/services/outbox/outbox", () => ({ enqueue: jest.fn() }));
jest.mock("../src/services/new-id", () => ({ newId: () => "new" }));

const HUNT = { id: "today", groundId: "ground" };
const MOOSE: Report = {
  id: "moose",
  huntId: HUNT.id,
  groundId: HUNT.groundId,
  userId: null,
  userName: null,
  type: "shot",
  outcome: "killed",
  species: "moose",
  count: 1,
  lat: 61,
  lon: 12,
  ts: "2026-10-10T08:00:00Z",
  searchResult: null,
  revision: 1,
  withdrawn: false,
};

function open(task: ReportTask) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ReportSheet task={task} />
    </QueryClientProvider>,
  );
}

const standAt = (lat: number, agoMs = 0) =>
  act(() =>
    useOwnPosition.setState({ fix: { lat, lon: 12, accuracyM: 5, at: Date.now() - agoMs } }),
  );

async function sent() {
  fireEvent.press(screen.getByTestId("report-send"));
  await waitFor(() => expect(enqueue).toHaveBeenCalled());
  await act(async () => {});
  return jest.mocked(enqueue).mock.calls;
}

beforeEach(() => {
  jest.clearAllMocks();
  clearReports();
});

test("a report takes the last species and the first fresh position, and holds on to it", async () => {
  rememberSpecies("wild_boar");
  standAt(60, 600_000);
  open({ huntId: HUNT.id });
  expect(screen.getByText(/Your position is 10 min old/)).toBeTruthy();
  standAt(61);
  standAt(62);
  expect(await sent()).toMatchObject([
    [newReportKind, { report: { species: "wild_boar", count: 1, lat: 61 } }],
  ]);
});

test("a correction sends only what was changed", async () => {
  open({ huntId: HUNT.id, report: MOOSE });
  fireEvent.changeText(screen.getByTestId("report-weight"), "180,5");
  expect(await sent()).toEqual([
    [reportChangeKind, { huntId: HUNT.id, eventId: "moose", change: { weightKg: 180.5 } }],
  ]);
});

test("neither a late copy nor a join that it overtook undoes a newer report", () => {
  takeJoinedReports(HUNT, [MOOSE, { ...MOOSE, id: "withdrawn while offline" }]);
  takeReport({ ...MOOSE, count: 2, revision: 2 });
  takeReport(MOOSE);
  takeReport({ ...MOOSE, id: "another hunt's kill", huntId: "yesterday" });
  takeJoinedReports(HUNT, [MOOSE]);
  expect(useReports.getState().reports).toMatchObject([{ id: "moose", count: 2 }]);
});
