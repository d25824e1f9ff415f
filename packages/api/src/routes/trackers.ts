import * as api from "@hgm/shared/api/trackers";
import { route } from "../http/route";
import { MAX_BATCH_BYTES } from "../services/trackers/batch";
import { replaceIngestUrl } from "../services/trackers/ingest-keys";
import { takeBatch } from "../services/trackers/intake";
import { claimPhone, fitPhoneCollar, pair, unpair } from "../services/trackers/pairing";
import { collarWithSecret } from "../services/trackers/registry";
import { ingest } from "../services/trackers/third-party";

export const trackerRoutes = [
  route(api.pairTracker, ({ ctx, userId, params, body }) => pair(ctx, userId, params.id, body)),
  route(api.unpairTracker, ({ ctx, userId, params }) => unpair(ctx, userId, params.id)),
  route(api.createPhoneCollar, ({ ctx, userId, params }) => fitPhoneCollar(ctx, userId, params.id)),
  route(api.claimPhoneCollar, ({ ctx, body }) => claimPhone(ctx, body.code), { attempt: true }),
  route(
    api.sendReadings,
    async ({ ctx, bearer, body }) =>
      takeBatch(ctx, await collarWithSecret(ctx, bearer), body.readings),
    { maxBodyBytes: MAX_BATCH_BYTES, unhurried: true },
  ),
  route(api.renewIngestUrl, ({ ctx, userId }) => replaceIngestUrl(ctx, userId)),
  ...[api.ingestByQuery, api.ingestByBody].map((endpoint) =>
    route(endpoint, async ({ ctx, params, upload }) => {
      await ingest(ctx, params.secret, upload);
      // An OsmAnd client would take any body for a command.
      return new Response(null, { headers: { "Cache-Control": "no-store" } });
    }),
  ),
];
