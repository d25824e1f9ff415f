import { Readable } from "node:stream";
import * as api from "@hgm/shared/api/account";
import { DONE } from "@hgm/shared/schemas/common";
import { z } from "zod";
import { featureSettings } from "../context";
import { fileReply } from "../http/replies";
import { route, type Route } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { deleteOwnAccount, exportOwnData } from "../services/accounts/own-data";
import { changeOwnPassword, resetByLink } from "../services/accounts/password-change";

export const accountSettings = featureSettings(
  z.object({ INSURANCE_SUMMARY: z.string().trim().max(4000).optional() }),
);

const SMALL = { maxBodyBytes: 16 * 1024 };

export const accountRoutes: Route[] = [
  route(
    api.changePassword,
    (call) => changeOwnPassword(call.ctx, call, call.body).then(() => DONE),
    SMALL,
  ),
  route(api.resetPassword, ({ ctx, body }) => resetByLink(ctx, body.token, body.newPassword), {
    ...SMALL,
    attempt: true,
  }),
  route(
    api.exportMyData,
    ({ ctx, userId }) => {
      const json = Readable.toWeb(Readable.from(exportOwnData(ctx, userId))) as ReadableStream;
      return fileReply(json, "application/json", "hunting-group-map-data.json");
    },
    { rate: rateLimit({ burst: 50, perSecond: 1 / 60 }) },
  ),
  route(
    api.deleteMyAccount,
    ({ ctx, userId, body }) => deleteOwnAccount(ctx, userId, body.password).then(() => DONE),
    SMALL,
  ),
  route(api.getInsurance, ({ ctx }) => ({
    summary: accountSettings(ctx).INSURANCE_SUMMARY || null,
  })),
];
