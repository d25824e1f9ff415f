import { z } from "zod";
import { doneSchema, pageOf, pageQuery, uuid } from "../schemas/common";
import { noticeSchema } from "../schemas/notice";
import { endpoint } from "./endpoint";

export const listNotices = endpoint({
  method: "get",
  path: "/notices",
  summary:
    "The caller's notices, newest first. `waiting=true` keeps those that this device has yet to raise",
  query: pageQuery.extend({ waiting: z.enum(["true", "false"]).optional() }),
  reply: pageOf(noticeSchema),
});

export const markNoticesSeen = endpoint({
  method: "post",
  path: "/notices/seen",
  summary: "Confirm that a device has raised these notices, so that they wait no longer",
  body: z.object({ ids: z.array(uuid).max(500) }),
  reply: doneSchema,
});
