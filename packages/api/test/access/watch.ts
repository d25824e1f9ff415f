import { purchaseTier } from "@hgm/shared/api/billing";
import * as api from "@hgm/shared/api/watch";
import { ANYONE, call, DEVICES, type Scene } from "../support/access-table";

/** Only the admin has Pro. */
async function offered({ admin }: Scene) {
  await admin.call(purchaseTier, { body: { tier: "pro" } });
  return { body: { code: (await admin.call(api.offerWatch)).code } };
}

export const rows = [
  call(api.offerWatch, ANYONE),
  call(api.getWatchFeed, DEVICES),
  call(api.relayReadings, DEVICES, () => ({ body: { trackerSerial: "A1", readings: [] } })),
  call(api.listWatches, ANYONE),
  call(api.pairWatch, ["tier_required", "tier_required", "ok"], offered),
  call(api.revokeWatch, [404, 404, "ok"], async (scene) => ({
    params: await scene.admin.call(api.pairWatch, await offered(scene)),
  })),
];
