import type { DocumentInput } from "@hgm/shared/schemas/documents";
import { boolean, date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn } from "../columns";
import { users } from "./accounts";
import { groundColumn } from "./grounds";
import { media } from "./media";

export const documents = pgTable(
  "documents",
  {
    id: idColumn(),
    groundId: groundColumn(),
    addedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    type: text().$type<DocumentInput["type"]>().notNull(),
    title: text().notNull(),
    fileKey: text()
      .notNull()
      .references(() => media.key),
    expiresAt: date().notNull(),
    reminded30: boolean().notNull().default(false),
    reminded7: boolean().notNull().default(false),
  },
  (table) => [index().on(table.groundId), index().on(table.addedBy), index().on(table.fileKey)],
);
