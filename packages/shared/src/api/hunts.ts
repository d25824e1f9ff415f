import { z } from "zod";
import { pageOf, pageQuery, uuid } from "../schemas/common";
import { fixReceiptSchema, fixUploadSchema, positionFixSchema } from "../schemas/fix";
import {
  huntChangeSchema,
  huntInputSchema,
  huntQuery,
  huntSchema,
  participationSchema,
  placementSchema,
} from "../schemas/hunt";
import { endpoint } from "./endpoint";

export const listHunts = endpoint({
  method: "get",
  path: "/hunts",
  summary: "The hunts of the caller's grounds and those they are a guest of, by start",
  query: huntQuery,
  reply: pageOf(huntSchema),
});

export const createHunt = endpoint({
  method: "post",
  path: "/hunts",
  summary: "Plan a hunt, led by the caller, and invite its participants",
  body: huntInputSchema,
  reply: huntSchema,
  status: 201,
});

export const getHunt = endpoint({
  method: "get",
  path: "/hunts/:id",
  summary: "A hunt with its participants",
  reply: huntSchema,
});

export const updateHunt = endpoint({
  method: "patch",
  path: "/hunts/:id",
  summary: "Change a planned or live hunt, as its leader",
  body: huntChangeSchema,
  reply: huntSchema,
});

export const placeParticipant = endpoint({
  method: "put",
  path: "/hunts/:id/participants/:userId",
  summary: "Add a member to the hunt, or move a participant to another stand, as its leader",
  body: placementSchema,
  reply: huntSchema,
});

export const removeParticipant = endpoint({
  method: "delete",
  path: "/hunts/:id/participants/:userId",
  summary: "Take someone off the hunt, as its leader or an admin",
  reply: huntSchema,
});

export const handOverLead = endpoint({
  method: "put",
  path: "/hunts/:id/leader",
  summary: "Give the lead to a member in the party, as the leader or an admin",
  body: z.object({ userId: uuid }),
  reply: huntSchema,
});

export const setParticipation = endpoint({
  method: "put",
  path: "/hunts/:id/participation",
  summary: "The caller's answer, sharing and dogs. Fields left out keep their values",
  body: participationSchema,
  reply: huntSchema,
});

export const startHunt = endpoint({
  method: "post",
  path: "/hunts/:id/start",
  summary: "Start a planned hunt, as its leader",
  reply: huntSchema,
});

export const endHunt = endpoint({
  method: "post",
  path: "/hunts/:id/end",
  summary: "End a live hunt, as its leader",
  reply: huntSchema,
});

export const cancelHunt = endpoint({
  method: "post",
  path: "/hunts/:id/cancel",
  summary: "Cancel a planned hunt, as its leader",
  reply: huntSchema,
});

export const uploadFixes = endpoint({
  method: "post",
  path: "/hunts/:id/fixes",
  summary: "Fixes from a background task; 409 hunt_not_live, not_sharing or shared_elsewhere",
  body: fixUploadSchema,
  reply: fixReceiptSchema,
});

export const listPositions = endpoint({
  method: "get",
  path: "/hunts/:id/positions",
  summary: "Each subject's newest fix, for the party",
  query: pageQuery,
  reply: pageOf(positionFixSchema),
});
