import type { Notice } from "@hgm/shared/schemas/notice";
import { index, json, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";

export const notices = pgTable(
  "notices",
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    kind: text().notNull(),
    params: json().$type<Notice["params"]>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    key: text(),
    urgency: text().$type<Notice["urgency"]>().notNull(),
    createdAt: timeColumn().notNull(),
    /** By the first device to raise it. */
    seenAt: timeColumn(),
    /** The sessions that have raised it. */
    seenBy: uuid().array().notNull().default([]),
    /** After this it is no longer worth raising, and stops waiting. */
    staleAt: timeColumn(),
  },
  (table) => [unique().on(table.userId, table.key), index().on(table.userId, table.createdAt)],
);
