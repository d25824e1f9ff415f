import { aimsPart, lowerAim, takeAim } from "@hgm/shared/realtime/aim";
import { onSocket, statePart } from "../realtime/handler";
import { clearAims, heldAims, holdAim, withdrawAim } from "../services/aims/aims";
import type { Feature } from "./feature";

export const liveFeature: Feature = {
  sockets: [
    onSocket(takeAim, ({ ctx, userId, payload }) => holdAim(ctx, userId, payload)),
    onSocket(lowerAim, ({ ctx, userId, payload }) => withdrawAim(ctx, userId, payload.huntId)),
  ],
  huntState: [statePart(aimsPart, heldAims)],
  huntStepped: (ctx, hunt) => clearAims(ctx, hunt.id),
};
