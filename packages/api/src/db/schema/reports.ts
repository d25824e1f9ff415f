import type { Report } from "@hgm/shared/schemas/reports";
import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../columns";
import { users } from "./accounts";
import { groundColumn } from "./grounds";
import { huntColumn } from "./hunts";
import { media } from "./media";

type Choice<Field extends keyof Report> = NonNullable<Report[Field]>;

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    huntId: huntColumn(),
    groundId: groundColumn(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    ts: timeColumn().notNull(),
    type: text().$type<Choice<"type">>().notNull(),
    /** As it was sent, and then as it is counted. */
    species: text().notNull(),
    speciesKey: text().notNull(),
    count: integer().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    photoKey: text().references(() => media.key),
    note: text(),
    sex: text().$type<Choice<"sex">>(),
    ageClass: text().$type<Choice<"ageClass">>(),
    weightKg: doublePrecision(),
    outcome: text().$type<Choice<"outcome">>(),
    headingDeg: doublePrecision(),
    searchResult: text().$type<Choice<"searchResult">>(),
    revision: integer().notNull().default(1),
    /** The row stays, so that a late repeat of the report cannot bring it back. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.huntId, table.ts),
    index().on(table.userId),
    index().on(table.photoKey),
    index()
      .on(table.groundId)
      .where(sql`outcome = 'wounded' and search_result is null`),
  ],
);
