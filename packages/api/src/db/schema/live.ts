import { doublePrecision, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";
import { huntColumn } from "./hunts";

/** Each hunter's latest aim, so that someone who joins on any server sees it. */
export const aims = pgTable(
  "aims",
  {
    huntId: huntColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    bearingDeg: doublePrecision().notNull(),
    ts: timeColumn().notNull(),
    expiresAt: timeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.huntId, table.userId] })],
);

export const windReports = pgTable(
  "wind_reports",
  {
    id: idColumn(),
    huntId: huntColumn(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    fromDeg: doublePrecision().notNull(),
    speedMs: doublePrecision().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    ts: timeColumn().notNull(),
  },
  (table) => [index().on(table.huntId, table.ts), index().on(table.userId)],
);

/** The forecast's wind when a hunt started, which no one can ask the source for later. */
export const startingWinds = pgTable("starting_winds", {
  huntId: huntColumn().primaryKey(),
  fromDeg: doublePrecision().notNull(),
  speedMs: doublePrecision().notNull(),
  ts: timeColumn().notNull(),
});
