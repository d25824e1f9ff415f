import type { QueueEntry } from "./queue-entry";

export const chatEntries: QueueEntry[] = [];
