import type { QueueEntry } from "./queue-entry";

export const reportEntries: QueueEntry[] = [];
