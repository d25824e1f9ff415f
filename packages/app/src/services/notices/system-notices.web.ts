import type { systemNotices as phoneNotices } from "./system-notices";

/** Without a push vendor a browser shows notices in the page only, once it is looked at. */
export const systemNotices: typeof phoneNotices = {
  canSchedule: false,
  ask: async () => false,
  show: async () => false,
  schedule: async () => {},
  cancel: async () => {},
  clear: async () => {},
  onOpen: () => () => {},
};
