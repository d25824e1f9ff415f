import { doneSchema, pageOf, pageQuery } from "../schemas/common";
import {
  areaInputSchema,
  areaSchema,
  groundInputSchema,
  newAreaSchema,
  newGroundSchema,
  newPinSchema,
  groundSchema,
  groundSummarySchema,
  pinInputSchema,
  pinSchema,
} from "../schemas/ground";
import { endpoint } from "./endpoint";

export const listGrounds = endpoint({
  method: "get",
  path: "/grounds",
  summary: "The grounds of which the caller is a member, by name",
  query: pageQuery,
  reply: pageOf(groundSummarySchema),
});

export const createGround = endpoint({
  method: "post",
  path: "/grounds",
  summary: "Create a ground, with the caller as admin",
  body: newGroundSchema,
  reply: groundSchema,
  status: 201,
});

export const getGround = endpoint({
  method: "get",
  path: "/grounds/:id",
  summary: "A ground with its areas and pins",
  reply: groundSchema,
});

export const updateGround = endpoint({
  method: "patch",
  path: "/grounds/:id",
  summary: "Rename a ground or redraw its boundary, which clips its areas anew",
  body: groundInputSchema.partial(),
  reply: groundSchema,
});

export const deleteGround = endpoint({
  method: "delete",
  path: "/grounds/:id",
  summary: "Delete a ground with all that belongs to it; 409 hunt_live during a hunt",
  reply: doneSchema,
});

export const createArea = endpoint({
  method: "post",
  path: "/grounds/:id/areas",
  summary: "Add a subarea or an out-of-bounds zone, clipped to the boundary",
  body: newAreaSchema,
  reply: areaSchema,
  status: 201,
});

export const updateArea = endpoint({
  method: "patch",
  path: "/grounds/:id/areas/:areaId",
  summary: "Change an area",
  body: areaInputSchema.partial(),
  reply: areaSchema,
});

export const deleteArea = endpoint({
  method: "delete",
  path: "/grounds/:id/areas/:areaId",
  summary: "Delete an area",
  reply: doneSchema,
});

export const createPin = endpoint({
  method: "post",
  path: "/grounds/:id/pins",
  summary: "Add a pin or a stand",
  body: newPinSchema,
  reply: pinSchema,
  status: 201,
});

export const updatePin = endpoint({
  method: "patch",
  path: "/grounds/:id/pins/:pinId",
  summary: "Change a pin or a stand",
  body: pinInputSchema.partial(),
  reply: pinSchema,
});

export const deletePin = endpoint({
  method: "delete",
  path: "/grounds/:id/pins/:pinId",
  summary: "Delete a pin or a stand",
  reply: doneSchema,
});
