import {
  addReport,
  changeReport,
  listReports,
  listWounded,
  withdrawReport,
} from "@hgm/shared/api/reports";
import { route } from "../http/route";
import { pageOfAll } from "../lib/paging";
import { reportsOf, woundedOn } from "../services/reports/read";
import { correctReport, saveReport, takeBackReport } from "../services/reports/write";

export const reportRoutes = [
  route(listReports, async ({ ctx, userId, params, query }) =>
    pageOfAll(query, await reportsOf(ctx, userId, params.id)),
  ),
  route(addReport, ({ ctx, userId, params, body }) => saveReport(ctx, userId, params.id, body)),
  route(changeReport, ({ ctx, userId, params, body }) => correctReport(ctx, userId, params, body)),
  route(withdrawReport, ({ ctx, userId, params }) => takeBackReport(ctx, userId, params)),
  route(listWounded, async ({ ctx, userId, params, query }) =>
    pageOfAll(query, await woundedOn(ctx, userId, params.id)),
  ),
];
