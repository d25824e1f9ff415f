import type { QueueEntry } from "./queue-entry";

export const leadingEntries: QueueEntry[] = [];
