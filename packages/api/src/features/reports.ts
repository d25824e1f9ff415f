import { reportsPart } from "@hgm/shared/realtime/reports";
import { reports } from "../db/schema/reports";
import { jsonBatches } from "../lib/json-pieces";
import { statePart } from "../realtime/handler";
import { reportRoutes } from "../routes/reports";
import { maySeeReportPhoto } from "../services/access/records";
import { forgetReporter, reportsBy, reportsOnMap } from "../services/reports/read";
import type { Feature } from "./feature";

export const reportsFeature: Feature = {
  routes: reportRoutes,
  huntState: [statePart(reportsPart, reportsOnMap)],
  mediaOwners: [{ column: reports.photoKey, mayView: maySeeReportPhoto }],
  userRenamed: forgetReporter,
  exportUser: async (ctx, userId) => ({ reports: jsonBatches(reportsBy(ctx, userId)) }),
  eraseUser: forgetReporter,
};
