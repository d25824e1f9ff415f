import { z } from "zod";
import { dogSchema } from "../schemas/dogs";
import {
  claimedCollarSchema,
  pairingSchema,
  phoneCollarSchema,
  readingBatchSchema,
  readingReceiptSchema,
  typedCode,
} from "../schemas/trackers";
import { endpoint } from "./endpoint";

export const pairTracker = endpoint({
  method: "put",
  path: "/dogs/:id/tracker",
  summary: "Pair a collar with a dog. A third-party one needs GPS Plus",
  body: pairingSchema,
  reply: dogSchema,
});

export const unpairTracker = endpoint({
  method: "delete",
  path: "/dogs/:id/tracker",
  summary: "Unpair a dog's collar, so that someone else can pair it",
  reply: dogSchema,
});

export const createPhoneCollar = endpoint({
  method: "post",
  path: "/dogs/:id/phone-collar",
  summary: "Make a spare phone the dog's collar, in place of the one it has",
  reply: phoneCollarSchema,
  status: 201,
});

export const claimPhoneCollar = endpoint({
  method: "post",
  path: "/trackers/claim",
  summary: "Trade a phone collar's code, once, for a new secret",
  auth: "none",
  body: z.object({ code: typedCode }),
  reply: claimedCollarSchema,
});

export const sendReadings = endpoint({
  method: "post",
  path: "/trackers/readings",
  summary: "Report a collar's readings, with its secret as bearer",
  auth: "device",
  body: readingBatchSchema,
  reply: readingReceiptSchema,
});

export const renewIngestUrl = endpoint({
  method: "post",
  path: "/trackers/ingest-url",
  summary: "Replace the caller's secret address for third-party trackers",
  reply: z.object({ ingestUrl: z.string() }),
});

export const ingestByQuery = endpoint({
  method: "get",
  path: "/trackers/ingest/:secret",
  summary: "Report from a third-party tracker in OsmAnd's query form",
  auth: "none",
});

export const ingestByBody = endpoint({
  method: "post",
  path: "/trackers/ingest/:secret",
  summary: "Report from a third-party tracker: either OsmAnd form, or Traccar's JSON forwarding",
  auth: "none",
  upload: true,
});
