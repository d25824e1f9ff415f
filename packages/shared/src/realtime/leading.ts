import type { Alarm, LeadingState, RollEntry } from "../schemas/leading";
import type { ServerEvent, StatePart } from "./contract";

export interface AlarmReceipt {
  alarmIds: string[];
  userId: string;
  /** False while only their device has raised it. */
  acknowledged: boolean;
}

/** An alarm is new, or has a higher revision. */
export const alarmEvent: ServerEvent<Alarm> = { name: "alarm" };
export const alarmReceiptEvent: ServerEvent<AlarmReceipt> = { name: "alarm:receipt" };
export const alarmsClosedEvent: ServerEvent<{ closedIds: string[] }> = { name: "alarm:closed" };
export const rollEvent: ServerEvent<RollEntry> = { name: "roll" };

export const leadingPart: StatePart<LeadingState> = { name: "leading" };
