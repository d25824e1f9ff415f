import type { Tier } from "@hgm/shared/schemas/account";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";

export const users = pgTable("users", {
  id: idColumn(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  tier: text().$type<Tier>().notNull().default("free"),
  pushToken: text(),
  createdAt: timeColumn().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The newest generation of refresh token that has been used. Older ones are void. */
    generation: integer().notNull().default(0),
    usedAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Made at first start, and kept here so that every server on one database shares them. */
export const serverSecrets = pgTable("server_secrets", {
  name: text().primaryKey(),
  value: text().notNull(),
});
