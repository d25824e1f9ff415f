import { fixEvent } from "@hgm/shared/realtime/hunt";
import { backupCommands } from "../cli/backup";
import { autoEndJob } from "../jobs/auto-end";
import { dropExpiredJob, embeddedUpkeepJob } from "../jobs/upkeep";
import { onSocket } from "../realtime/handler";
import { roomHandlers } from "../realtime/join";
import { turnHandler } from "../realtime/turns";
import { authRoutes } from "../routes/auth";
import { groundRoutes } from "../routes/grounds";
import { huntRoutes } from "../routes/hunts";
import { memberRoutes } from "../routes/members";
import { noticeRoutes } from "../routes/notices";
import { exportMemberships, forgetHunter } from "../services/accounts/traces";
import { announceHuntsWith, followHuntChanges } from "../services/hunts/announce";
import { shareFixes } from "../services/positions/positions";
import type { Feature } from "./feature";

/** Accounts, grounds, members, hunts, positions and notices, on which every other feature rests. */
export const coreFeature: Feature = {
  routes: [...authRoutes, ...groundRoutes, ...memberRoutes, ...huntRoutes, ...noticeRoutes],
  sockets: [
    ...roomHandlers,
    turnHandler,
    {
      ...onSocket(fixEvent, async ({ ctx, userId, payload, awaited }) => ({
        accepted: await shareFixes(ctx, userId, payload.huntId, [payload], awaited),
      })),
      unhurried: true,
    },
  ],
  jobs: [autoEndJob, dropExpiredJob, embeddedUpkeepJob],
  commands: backupCommands,
  exportUser: exportMemberships,
  userRenamed: announceHuntsWith,
  eraseUser: forgetHunter,
  start: followHuntChanges,
};
