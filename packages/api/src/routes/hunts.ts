import * as api from "@hgm/shared/api/hunts";
import { route, type Route } from "../http/route";
import { requireHunt } from "../services/access/hunt";
import { giveLead, placeInHunt, takeOffHunt } from "../services/hunts/participants";
import { changeParticipation } from "../services/hunts/participation";
import { changePlan, planHunt } from "../services/hunts/plan";
import { takeBackgroundFixes } from "../services/hunts/pocket";
import { huntsOf } from "../services/hunts/list";
import { stepHunt } from "../services/hunts/steps";
import { positionsOf } from "../services/positions/positions";

export const huntRoutes: Route[] = [
  route(api.listHunts, ({ ctx, userId, query }) => huntsOf(ctx, userId, query)),
  route(api.createHunt, ({ ctx, userId, body }) => planHunt(ctx, userId, body)),
  route(api.getHunt, ({ ctx, userId, params }) => requireHunt(ctx, userId, params.id, "viewer")),
  route(api.updateHunt, ({ ctx, userId, params, body }) =>
    changePlan(ctx, userId, params.id, body),
  ),
  route(api.placeParticipant, ({ ctx, userId, params, body }) =>
    placeInHunt(ctx, userId, params.id, { ...body, userId: params.userId }),
  ),
  route(api.removeParticipant, ({ ctx, userId, params }) =>
    takeOffHunt(ctx, userId, params.id, params.userId),
  ),
  route(api.handOverLead, ({ ctx, userId, params, body }) =>
    giveLead(ctx, userId, params.id, body.userId),
  ),
  route(api.setParticipation, ({ ctx, userId, params, body }) =>
    changeParticipation(ctx, userId, params.id, body),
  ),
  route(api.startHunt, ({ ctx, userId, params }) => stepHunt(ctx, userId, params.id, "start")),
  route(api.endHunt, ({ ctx, userId, params }) => stepHunt(ctx, userId, params.id, "end")),
  route(api.cancelHunt, ({ ctx, userId, params }) => stepHunt(ctx, userId, params.id, "cancel")),
  route(api.uploadFixes, ({ ctx, userId, sessionId, params, body }) =>
    takeBackgroundFixes(ctx, { userId, sessionId }, params.id, body),
  ),
  route(api.listPositions, ({ ctx, userId, params, query }) =>
    positionsOf(ctx, userId, params.id, query),
  ),
];
