import { doneSchema } from "../schemas/common";
import { huntSchema } from "../schemas/hunt";
import {
  alarmIdsSchema,
  alarmInputSchema,
  leadingStateSchema,
  rollEntrySchema,
  rollInputSchema,
} from "../schemas/leading";
import { endpoint } from "./endpoint";

export const getLeadingState = endpoint({
  method: "get",
  path: "/hunts/:id/leading",
  summary: "The standing cease-fires and calls for help, and the roll call, for the party",
  reply: leadingStateSchema,
});

export const raiseAlarm = endpoint({
  method: "post",
  path: "/hunts/:id/alarms",
  summary: "Call a cease-fire, or for help. The same id twice is one alarm",
  body: alarmInputSchema,
  reply: leadingStateSchema.pick({ alarms: true, closedIds: true }),
});

export const acknowledgeAlarms = endpoint({
  method: "post",
  path: "/hunts/:id/alarms/acknowledge",
  summary: "Say that the caller has seen these alarms",
  body: alarmIdsSchema,
  reply: doneSchema,
});

export const closeAlarms = endpoint({
  method: "post",
  path: "/hunts/:id/alarms/close",
  summary: "Lift cease-fires as the leader, or end a call for help as its caller or the leader",
  body: alarmIdsSchema,
  reply: doneSchema,
});

export const answerRollCall = endpoint({
  method: "put",
  path: "/hunts/:id/roll-call/:userId",
  summary: "On the way, at the stand, or done and unloaded: one's own, or anyone's as the leader",
  body: rollInputSchema,
  reply: rollEntrySchema,
});

export const continueHunt = endpoint({
  method: "post",
  path: "/hunts/:id/continue",
  summary: "End a live hunt and go on in a new one with the same party, as its leader",
  reply: huntSchema,
});
