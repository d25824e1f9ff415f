import { pageOf, pageQuery } from "../schemas/common";
import { reportChangeSchema, reportInputSchema, reportSchema } from "../schemas/reports";
import { endpoint } from "./endpoint";

export const listReports = endpoint({
  method: "get",
  path: "/hunts/:id/events",
  summary: "A hunt's shots, observations and trackings, oldest first",
  query: pageQuery,
  reply: pageOf(reportSchema),
});

export const addReport = endpoint({
  method: "post",
  path: "/hunts/:id/events",
  summary: "Report a shot, an observation or a tracking. The same id twice is one event",
  body: reportInputSchema,
  reply: reportSchema,
  status: 201,
});

export const changeReport = endpoint({
  method: "patch",
  path: "/hunts/:id/events/:eventId",
  summary: "Correct a report, or close the search for a wounded animal",
  body: reportChangeSchema,
  reply: reportSchema,
});

export const withdrawReport = endpoint({
  method: "delete",
  path: "/hunts/:id/events/:eventId",
  summary: "Withdraw a report that was made by mistake",
  reply: reportSchema,
});

export const listWounded = endpoint({
  method: "get",
  path: "/grounds/:id/wounded",
  summary: "The ground's wounded animals whose search is open, from any hunt",
  query: pageQuery,
  reply: pageOf(reportSchema),
});
