import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { restoreLeading } from "../../stores/leading";
import { moveOwnHelp } from "../leading/calls";
import { warnOfZones } from "../leading/zones";

export type PocketListener = (hunt: Hunt, fix: Placed) => Promise<unknown>;

const followHelp: PocketListener = (_hunt, fix) => restoreLeading().then(() => moveOwnHelp(fix));

/** Each runs on the newest background fix, with no screen mounted and perhaps no coverage. */
export const POCKET_LISTENERS: PocketListener[] = [warnOfZones, followHelp];
