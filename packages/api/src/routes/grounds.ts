import * as api from "@hgm/shared/api/grounds";
import { DONE } from "@hgm/shared/schemas/common";
import { unlessHeld } from "../http/replies";
import { route, type Route, type RouteOptions } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { addArea, changeArea, removeArea } from "../services/grounds/areas";
import { addGround, changeGround, readGround, removeGround } from "../services/grounds/grounds";
import { groundsOf } from "../services/grounds/list";
import { addPin, changePin, removePin } from "../services/grounds/pins";

const DRAWING: RouteOptions = {
  maxBodyBytes: 4 * 1024 * 1024,
  rate: rateLimit({ burst: 300, perSecond: 5 }),
};

export const groundRoutes: Route[] = [
  route(api.listGrounds, ({ ctx, userId, query }) => groundsOf(ctx, userId, query)),
  route(api.createGround, ({ ctx, userId, body }) => addGround(ctx, userId, body), DRAWING),
  route(api.getGround, async ({ ctx, http, userId, params }) =>
    unlessHeld(http, await readGround(ctx, userId, params.id)),
  ),
  route(
    api.updateGround,
    ({ ctx, userId, params, body }) => changeGround(ctx, userId, params.id, body),
    DRAWING,
  ),
  route(api.deleteGround, ({ ctx, userId, params }) =>
    removeGround(ctx, userId, params.id).then(() => DONE),
  ),
  route(
    api.createArea,
    ({ ctx, userId, params, body }) => addArea(ctx, userId, params.id, body),
    DRAWING,
  ),
  route(
    api.updateArea,
    ({ ctx, userId, params, body }) => changeArea(ctx, userId, params.id, params.areaId, body),
    DRAWING,
  ),
  route(api.deleteArea, ({ ctx, userId, params }) =>
    removeArea(ctx, userId, params.id, params.areaId).then(() => DONE),
  ),
  route(api.createPin, ({ ctx, userId, params, body }) => addPin(ctx, userId, params.id, body)),
  route(api.updatePin, ({ ctx, userId, params, body }) =>
    changePin(ctx, userId, params.id, params.pinId, body),
  ),
  route(api.deletePin, ({ ctx, userId, params }) =>
    removePin(ctx, userId, params.id, params.pinId).then(() => DONE),
  ),
];
