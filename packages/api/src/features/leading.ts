import { leadingPart } from "@hgm/shared/realtime/leading";
import { statePart } from "../realtime/handler";
import { leadingRoutes } from "../routes/leading";
import { closeCeaseFiresAtEnd } from "../services/leading/close";
import { stopSharingInNext } from "../services/leading/continue";
import { tellOfNewLeader, tellOfNewStand } from "../services/leading/orders";
import { noteReached } from "../services/leading/receipts";
import { leadingStates } from "../services/leading/state";
import { exportLeading, forgetCaller } from "../services/leading/user-data";
import type { Feature } from "./feature";

export const leadingFeature: Feature = {
  routes: leadingRoutes,
  huntState: [statePart(leadingPart, (ctx, hunt) => leadingStates.get(ctx, hunt.id))],
  huntStepped: closeCeaseFiresAtEnd,
  sharingStoppedLate: stopSharingInNext,
  standChanged: tellOfNewStand,
  leadHandedOver: tellOfNewLeader,
  noticesSeen: noteReached,
  exportUser: exportLeading,
  eraseUser: forgetCaller,
};
