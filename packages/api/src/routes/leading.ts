import * as api from "@hgm/shared/api/leading";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { closeNamed } from "../services/leading/close";
import { continueInNewHunt } from "../services/leading/continue";
import { leadingStateOf } from "../services/leading/latest-hunt";
import { takeAlarm } from "../services/leading/raise";
import { acknowledge } from "../services/leading/receipts";
import { answerRoll } from "../services/leading/roll-call";

/** Counted apart, so that nothing else that a phone sends can use up its alarms. */
const alarmRate = rateLimit({ burst: 50, perSecond: 1 });

export const leadingRoutes: Route[] = [
  route(api.getLeadingState, ({ ctx, userId, params }) => leadingStateOf(ctx, userId, params.id)),
  route(
    api.raiseAlarm,
    ({ ctx, userId, params, body }) => takeAlarm(ctx, userId, params.id, body),
    {
      rate: alarmRate,
    },
  ),
  route(api.acknowledgeAlarms, async ({ ctx, userId, params, body }) => {
    await acknowledge(ctx, userId, params.id, body.ids);
    return DONE;
  }),
  route(api.closeAlarms, async ({ ctx, userId, params, body }) => {
    await closeNamed(ctx, userId, params.id, body.ids);
    return DONE;
  }),
  route(api.answerRollCall, ({ ctx, userId, params, body }) =>
    answerRoll(ctx, userId, params.id, params.userId, body),
  ),
  route(api.continueHunt, ({ ctx, userId, params }) => continueInNewHunt(ctx, userId, params.id)),
];
