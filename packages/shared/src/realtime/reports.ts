import type { Report } from "../schemas/reports";
import type { ServerEvent, StatePart } from "./contract";

/** A report was made, corrected or withdrawn. */
export const reportEvent: ServerEvent<Report> = { name: "event" };

/** The hunt's reports, and the animals still sought from the ground's other hunts. */
export const reportsPart: StatePart<Report[]> = { name: "events" };
