import { z } from "zod";
import { uuid } from "../schemas/common";
import { fixInputSchema } from "../schemas/fix";
import type { Hunt, HuntStatus } from "../schemas/hunt";
import type { ClientEvent, ServerEvent } from "./contract";

const roomSchema = z
  .object({ huntId: uuid.optional(), groundId: uuid.optional() })
  .refine((room) => !room.huntId !== !room.groundId, {
    path: ["huntId"],
    message: "Give either huntId or groundId",
  });
export type Room = z.infer<typeof roomSchema>;

/** What joining a room brings. Features add fields of their own to a hunt's: see `StatePart`. */
export interface JoinState {
  /** The server's clock, in epoch milliseconds. */
  serverTime: number;
  hunt?: Hunt;
  /** The opening fix batch: each subject's newest fix, and each dog's trail. */
  feed?: string;
}

export const joinEvent: ClientEvent<typeof roomSchema, JoinState> = {
  name: "join",
  payload: roomSchema,
};
export const leaveEvent: ClientEvent<typeof roomSchema> = { name: "leave", payload: roomSchema };

const fixSchema = fixInputSchema.extend({ huntId: uuid });

/** Acknowledged once stored. The app asks for no acknowledgement: the next fix is 5 s away. */
export const fixEvent: ClientEvent<typeof fixSchema> = { name: "fix", payload: fixSchema };

/** At most one a second for each hunt. `readFixBatch` reads it. */
export const fixBatchEvent: ServerEvent<string> = { name: "fix" };

/** A hunter or dog has left the hunt, and comes off the map. */
export const subjectGoneEvent: ServerEvent<{ huntId: string; subjectId: string }> = {
  name: "subject:gone",
};

/** Sent on any change to a hunt's status, plan or participants. */
export const huntStateEvent: ServerEvent<{
  id: string;
  huntId: string;
  status: HuntStatus;
  hunt: Hunt;
}> = {
  name: "hunt:state",
};
