import { chatEntries } from "./chat";
import { leadingEntries } from "./leading";
import { liveEntries } from "./live";
import type { QueueEntry } from "./queue-entry";
import { reportEntries } from "./reports";

/** Listed here and not by the screens, since a background task sends without mounting any. */
export const QUEUE_ENTRIES: QueueEntry[] = [
  ...leadingEntries,
  ...liveEntries,
  ...reportEntries,
  ...chatEntries,
];
