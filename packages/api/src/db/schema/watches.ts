import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";

/** Until it is paired, a watch has a code and no user. */
export const watches = pgTable(
  "watches",
  {
    id: idColumn(),
    secretHash: text().notNull().unique(),
    code: text().unique(),
    offeredAt: timeColumn().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    pairedAt: timeColumn(),
  },
  (table) => [index().on(table.userId)],
);
