import type { Message } from "@hgm/shared/schemas/chat";
import type { LatLon } from "@hgm/shared/schemas/common";
import { isNotNull } from "drizzle-orm";
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { timeColumn } from "../columns";
import { users } from "./accounts";
import { groundColumn } from "./grounds";
import { hunts } from "./hunts";
import { media } from "./media";

const person = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const threads = pgTable(
  "chat_threads",
  {
    id: text().primaryKey(),
    groundId: groundColumn(),
    huntId: uuid().references(() => hunts.id, { onDelete: "cascade" }),
    /** The two of a one-to-one thread. */
    firstUserId: person(),
    secondUserId: person(),
    /** Its row lock makes messages commit in the order of their numbers, on any server. */
    lastSeq: integer().notNull(),
    /** Fewer than `lastSeq` once a sender's account is deleted. */
    messageCount: integer().notNull(),
    lastAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.groundId, table.huntId), index().on(table.huntId)],
);

const threadColumn = () =>
  text()
    .notNull()
    .references(() => threads.id, { onDelete: "cascade" });

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    threadId: threadColumn(),
    seq: integer().notNull(),
    /** Orders the messages of several threads in one list. */
    position: bigserial({ mode: "number" }),
    senderId: person().notNull(),
    kind: text().$type<Message["kind"]>().notNull(),
    text: text(),
    phrase: text(),
    point: jsonb().$type<LatLon>(),
    audioKey: text().references(() => media.key),
    durationS: real(),
    ts: timeColumn().notNull(),
    writtenAt: timeColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.seq),
    index().on(table.threadId, table.position),
    index().on(table.senderId),
    index().on(table.audioKey).where(isNotNull(table.audioKey)),
  ],
);

/** How far into a thread each user has got. */
export const threadMarks = pgTable(
  "chat_marks",
  {
    threadId: threadColumn(),
    userId: person().notNull(),
    receivedSeq: integer().notNull(),
    readSeq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);
