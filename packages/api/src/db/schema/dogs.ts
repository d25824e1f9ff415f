import type { Told } from "@hgm/shared/dogs/alerts";
import type { DogColour, DogStatus } from "@hgm/shared/schemas/dogs";
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";
import { huntColumn } from "./hunts";
import { media } from "./media";

const owner = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const dogs = pgTable(
  "dogs",
  {
    id: idColumn(),
    ownerId: owner().notNull(),
    name: text().notNull(),
    colour: text().$type<DogColour>().notNull(),
    photoKey: text().references(() => media.key),
    /** Until when the handler has the dog on screen. */
    followedUntil: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.photoKey)],
);
export type DogRow = typeof dogs.$inferSelect;

const dogColumn = () =>
  uuid()
    .notNull()
    .references(() => dogs.id, { onDelete: "cascade" });

/** One row for each dog, rewritten at each report. Only the key is indexed, which keeps that cheap. */
export const dogStatuses = pgTable("dog_statuses", {
  dogId: dogColumn().primaryKey(),
  /** Tells a server whose memory of the dog is out of date. */
  revision: integer().notNull().default(0),
  status: jsonb().$type<DogStatus>(),
  told: jsonb().$type<Told>().notNull().default({}),
  /** When silence becomes lost contact. Null once the handler has been told. */
  lostAt: timeColumn(),
});

export const huntDogs = pgTable(
  "hunt_dogs",
  { huntId: huntColumn(), dogId: dogColumn(), broughtAt: timeColumn().notNull() },
  (table) => [primaryKey({ columns: [table.huntId, table.dogId] }), index().on(table.dogId)],
);

export const trackers = pgTable("trackers", {
  /** The tracker's type and its serial in one spelling. */
  key: text().primaryKey(),
  serial: text().notNull(),
  kind: text().$type<"collar" | "phone" | "thirdParty">().notNull(),
  secretHash: text().unique(),
  /** Of a collar's pairing code, or of the code that a spare phone trades for its secret. */
  codeHash: text().unique(),
  codeExpiresAt: timeColumn(),
  dogId: uuid()
    .unique()
    .references(() => dogs.id, { onDelete: "set null" }),
  /** Outlives the account, since the collar's buffer may too. */
  lastOwnerId: uuid(),
  /** Set when the collar changes hands: older readings are the earlier owner's. */
  countsFrom: timeColumn(),
});
export type TrackerRow = typeof trackers.$inferSelect;

/** A handler's address for third-party trackers. Its secret is derived from `salt`, not stored. */
export const ingestKeys = pgTable("ingest_keys", {
  userId: owner().primaryKey(),
  salt: text().notNull(),
  secretHash: text().notNull().unique(),
});

/** As they were sent; states are worked out on reading. No foreign key, for the inserts' sake. */
export const trackerReadings = pgTable(
  "tracker_readings",
  {
    dogId: uuid().notNull(),
    ts: timeColumn().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: real(),
    batteryPct: smallint(),
    barks: smallint(),
    serial: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.dogId, table.ts] })],
);
