import * as api from "@hgm/shared/api/dogs";
import { GPX_MEDIA_TYPE } from "@hgm/shared/schemas/gpx";
import { DONE } from "@hgm/shared/schemas/common";
import { fileReply } from "../http/replies";
import { route } from "../http/route";
import { pageOfAll } from "../lib/paging";
import { listDays } from "../services/dogs/days";
import { addDog, changeDog, follow, readDog, readDogs, removeDog } from "../services/dogs/dogs";
import { exportTrack, listReadings, readTrack } from "../services/dogs/history";
import { listPartyDogs } from "../services/dogs/party";

export const dogRoutes = [
  route(api.listDogs, async ({ ctx, userId, query }) =>
    pageOfAll(query, await readDogs(ctx, userId)),
  ),
  route(api.createDog, ({ ctx, userId, body }) => addDog(ctx, userId, body)),
  route(api.getDog, ({ ctx, userId, params }) => readDog(ctx, userId, params.id)),
  route(api.updateDog, ({ ctx, userId, params, body }) => changeDog(ctx, userId, params.id, body)),
  route(api.deleteDog, ({ ctx, userId, params }) =>
    removeDog(ctx, userId, params.id).then(() => DONE),
  ),
  route(api.followDog, ({ ctx, userId, params }) => follow(ctx, userId, params.id)),
  route(api.listDogReadings, ({ ctx, userId, params, query }) =>
    listReadings(ctx, userId, params.id, query),
  ),
  route(api.listDogDays, ({ ctx, userId, params, query }) =>
    listDays(ctx, userId, params.id, query),
  ),
  route(api.getDogTrack, ({ ctx, userId, params, query }) =>
    readTrack(ctx, userId, params.id, query),
  ),
  route(api.exportDogTrack, async ({ ctx, userId, params, query }) => {
    const { gpx, fileName } = await exportTrack(ctx, userId, params.id, query);
    return fileReply(gpx, GPX_MEDIA_TYPE, fileName);
  }),
  route(api.listHuntDogs, async ({ ctx, userId, params }) => {
    const items = await listPartyDogs(ctx, userId, params.id);
    return { items, total: items.length };
  }),
];
