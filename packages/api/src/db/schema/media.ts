import type { MediaKind } from "@hgm/shared/schemas/media";
import { boolean, index, integer, pgTable, real, text, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../columns";
import { users } from "./accounts";

/** Files from `POST /media`. What a file belongs to refers to it, and so keeps it from the sweep. */
export const media = pgTable(
  "media",
  {
    key: text().primaryKey(),
    uploaderId: uuid().references(() => users.id, { onDelete: "set null" }),
    kind: text().$type<MediaKind>().notNull(),
    size: integer().notNull(),
    width: integer(),
    height: integer(),
    durationS: real(),
    /** Until then the file is its uploader's alone. Afterwards its owner decides who sees it. */
    attached: boolean().notNull().default(false),
    /** When it was uploaded or last attached. */
    touchedAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.uploaderId, table.attached)],
);
