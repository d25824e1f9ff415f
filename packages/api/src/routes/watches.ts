import * as api from "@hgm/shared/api/watch";
import { DONE } from "@hgm/shared/schemas/common";
import { route } from "../http/route";
import { MAX_BATCH_BYTES } from "../services/trackers/batch";
import { readFeed, relay } from "../services/watch/feed";
import { acceptOffer, makeOffer, revoke, watchesOf } from "../services/watch/watches";

export const watchRoutes = [
  route(api.offerWatch, ({ ctx }) => makeOffer(ctx), { attempt: true }),
  route(api.getWatchFeed, ({ ctx, bearer }) => readFeed(ctx, bearer)),
  route(api.relayReadings, ({ ctx, bearer, body }) => relay(ctx, bearer, body), {
    maxBodyBytes: MAX_BATCH_BYTES,
  }),
  route(api.listWatches, async ({ ctx, userId }) => {
    const items = await watchesOf(ctx, userId);
    return { items, total: items.length };
  }),
  route(api.pairWatch, ({ ctx, userId, body }) => acceptOffer(ctx, userId, body.code), {
    attempt: true,
  }),
  route(api.revokeWatch, ({ ctx, userId, params }) =>
    revoke(ctx, userId, params.id).then(() => DONE),
  ),
];
