import type { DogColour } from "@hgm/shared/schemas/dogs";
import type { SubjectType } from "@hgm/shared/schemas/fix";
import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { huntColumn } from "./hunts";

const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Written as a hunt ends. */
export const diaryEntries = pgTable("diary_entries", {
  huntId: huntColumn().primaryKey(),
  /** Who was out. It outlasts erased tracks and accounts, so past hunter-hours never change. */
  attendeeIds: uuid().array().notNull(),
  notes: text().notNull().default(""),
});

/** All of one hunter's or dog's fixes in a finished hunt. */
export const huntTracks = pgTable(
  "hunt_tracks",
  {
    huntId: huntColumn(),
    subjectId: uuid().notNull(),
    subjectType: text().$type<SubjectType>().notNull(),
    /** The hunter, or the dog's handler. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Kept here, since the diary outlives the dog. */
    dogName: text(),
    dogColour: text().$type<DogColour>(),
    archive: bytes().notNull(),
    filmPath: text().notNull(),
    fixCount: integer().notNull(),
    distanceM: integer().notNull(),
    /** Two servers may pack at once. The one that read an older revision starts over. */
    revision: integer().notNull(),
    /** The emptied row stays, so that a collar's late readings cannot bring the track back. */
    erased: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.huntId, table.subjectId] }), index().on(table.ownerId)],
);
