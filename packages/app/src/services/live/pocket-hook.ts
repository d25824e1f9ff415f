import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { Hunt } from "@hgm/shared/schemas/hunt";

export type PocketListener = (hunt: Hunt, fix: Placed) => Promise<unknown>;

/** Each runs on the newest background fix, with no screen mounted and perhaps no coverage. */
export const POCKET_LISTENERS: PocketListener[] = [];
