import type { AlarmKind, AlarmPosition, RollStatus } from "@hgm/shared/schemas/leading";
import { index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../columns";
import { users } from "./accounts";
import { huntColumn, hunts } from "./hunts";

export const alarms = pgTable(
  "alarms",
  {
    id: uuid().primaryKey(),
    huntId: huntColumn(),
    kind: text().$type<AlarmKind>().notNull(),
    callerId: uuid().references(() => users.id, { onDelete: "set null" }),
    callerName: text().notNull(),
    ts: timeColumn().notNull(),
    position: json().$type<AlarmPosition>(),
    revision: integer().notNull().default(0),
    closedAt: timeColumn(),
  },
  (table) => [index().on(table.huntId), index().on(table.callerId)],
);

export const alarmReceipts = pgTable(
  "alarm_receipts",
  {
    alarmId: uuid()
      .notNull()
      .references(() => alarms.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    reachedAt: timeColumn().notNull(),
    acknowledgedAt: timeColumn(),
  },
  (table) => [primaryKey({ columns: [table.alarmId, table.userId] }), index().on(table.userId)],
);

export const rollEntries = pgTable(
  "roll_entries",
  {
    huntId: huntColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: text().$type<RollStatus>().notNull(),
    /** No foreign key: it is only compared, and its stand may be gone when it arrives. */
    standId: uuid(),
    ts: timeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.huntId, table.userId] }), index().on(table.userId)],
);

/** Which hunt each continued hunt went on in. */
export const continuations = pgTable("continuations", {
  huntId: huntColumn().primaryKey(),
  nextId: uuid()
    .notNull()
    .unique()
    .references(() => hunts.id, { onDelete: "cascade" }),
});
