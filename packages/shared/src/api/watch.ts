import { z } from "zod";
import { doneSchema, pageOf } from "../schemas/common";
import { readingReceiptSchema, typedCode } from "../schemas/trackers";
import { relaySchema, watchFeedSchema, watchOfferSchema, watchSchema } from "../schemas/watch";
import { endpoint } from "./endpoint";

export const offerWatch = endpoint({
  method: "post",
  path: "/watch/offer",
  summary: "Get a watch its secret, and the code that it shows until it is paired",
  auth: "none",
  reply: watchOfferSchema,
  status: 201,
});

export const getWatchFeed = endpoint({
  method: "get",
  path: "/watch/feed",
  summary: "Read hunters, dogs and the cease-fire, with the watch's secret as bearer. Needs Pro",
  auth: "device",
  reply: watchFeedSchema,
});

export const relayReadings = endpoint({
  method: "post",
  path: "/watch/relay",
  summary: "Relay a radio collar's readings, with the watch's secret as bearer. Needs GPS Plus",
  auth: "device",
  body: relaySchema,
  reply: readingReceiptSchema,
});

export const listWatches = endpoint({
  method: "get",
  path: "/watches",
  summary: "List the caller's paired watches",
  reply: pageOf(watchSchema),
});

export const pairWatch = endpoint({
  method: "post",
  path: "/watches",
  summary: "Pair the watch that shows this code. Needs Pro",
  body: z.object({ code: typedCode }),
  reply: watchSchema,
  status: 201,
});

export const revokeWatch = endpoint({
  method: "delete",
  path: "/watches/:id",
  summary: "Revoke a watch",
  reply: doneSchema,
});
