import type { Outline } from "@hgm/shared/schemas/geometry";
import type { AreaKind, NoShootSector, PinKind, Role } from "@hgm/shared/schemas/ground";
import {
  boolean,
  doublePrecision,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../columns";
import { users } from "./accounts";

export const grounds = pgTable("grounds", {
  id: idColumn(),
  name: text().notNull(),
  boundary: json().$type<Outline>().notNull(),
  hectares: doublePrecision().notNull(),
  createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
  createdAt: timeColumn().notNull(),
});

/** The column by which a row belongs to a ground, and goes with it. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred by Drizzle
export const groundColumn = () =>
  uuid()
    .notNull()
    .references(() => grounds.id, { onDelete: "cascade" });

export const memberships = pgTable(
  "memberships",
  {
    groundId: groundColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: text().$type<Role>().notNull(),
    joinedAt: timeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groundId, table.userId] }), index().on(table.userId)],
);

export const areas = pgTable(
  "areas",
  {
    id: idColumn(),
    groundId: groundColumn(),
    kind: text().$type<AreaKind>().notNull(),
    name: text().notNull(),
    note: text(),
    geometry: json().$type<Outline>(),
    drawnGeometry: json().$type<Outline>().notNull(),
    clipped: boolean().notNull(),
  },
  (table) => [index().on(table.groundId)],
);

export const pins = pgTable(
  "pins",
  {
    id: idColumn(),
    groundId: groundColumn(),
    kind: text().$type<PinKind>().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    note: text(),
    noShootSectors: json().$type<NoShootSector[]>().notNull().default([]),
  },
  (table) => [index().on(table.groundId)],
);
