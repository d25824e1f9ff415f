import type { DogState, SubjectType } from "@hgm/shared/schemas/fix";
import type { HuntStatus, Rsvp } from "@hgm/shared/schemas/hunt";
import { inArray } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";
import { groundColumn, pins } from "./grounds";

export const hunts = pgTable(
  "hunts",
  {
    id: idColumn(),
    groundId: groundColumn(),
    title: text().notNull(),
    startAt: timeColumn().notNull(),
    endAt: timeColumn().notNull(),
    status: text().$type<HuntStatus>().notNull().default("planned"),
    leaderId: uuid().references(() => users.id, { onDelete: "set null" }),
    startedAt: timeColumn(),
    endedAt: timeColumn(),
    /** Whether the party has been told that the hunt is about to end by itself. */
    warnedOfEnd: boolean().notNull().default(false),
  },
  (table) => [index().on(table.groundId, table.startAt), index().on(table.status, table.startedAt)],
);

/** `isOpen`, as a condition on `hunts`. */
export const HUNT_IS_OPEN = inArray(hunts.status, ["planned", "live"]);

/** The column by which a row belongs to a hunt, and goes with it. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred by Drizzle
export const huntColumn = () =>
  uuid()
    .notNull()
    .references(() => hunts.id, { onDelete: "cascade" });

export const participants = pgTable(
  "participants",
  {
    huntId: huntColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    standId: uuid().references(() => pins.id, { onDelete: "set null" }),
    rsvp: text().$type<Rsvp>().notNull().default("pending"),
    sharing: boolean().notNull().default(false),
    /** Where and when `sharing` was last chosen. A choice can wait long for coverage. */
    deviceId: uuid(),
    chosenAt: timeColumn(),
    /** When they left the ground, which tells them from a guest. */
    dismissedAt: timeColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.huntId, table.userId] }),
    index().on(table.userId),
    index().on(table.standId),
  ],
);

export const invites = pgTable(
  "invites",
  {
    code: text().primaryKey(),
    groundId: groundColumn(),
    huntId: uuid().references(() => hunts.id, { onDelete: "cascade" }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timeColumn().notNull(),
    maxUses: integer().notNull(),
    uses: integer().notNull().default(0),
    usedBy: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.groundId)],
);

/** The fixes of live hunts. It has no foreign keys, whose checks would cost more than the insert. */
export const positionFixes = pgTable(
  "position_fixes",
  {
    huntId: uuid().notNull(),
    subjectId: uuid().notNull(),
    ts: timeColumn().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: real().notNull(),
    batteryPct: smallint(),
    subjectType: text().$type<SubjectType>().notNull(),
    state: text().$type<DogState>(),
  },
  (table) => [primaryKey({ columns: [table.huntId, table.subjectId, table.ts] })],
);
