import { timestamp, uuid } from "drizzle-orm/pg-core";

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder types are inferred */
export const idColumn = () => uuid().primaryKey().defaultRandom();
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });
