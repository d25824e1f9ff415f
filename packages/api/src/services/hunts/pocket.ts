import { isSharedElsewhere } from "@hgm/shared/rules/hunt-state";
import type { FixReceipt, fixUploadSchema } from "@hgm/shared/schemas/fix";
import type { z } from "zod";
import type { Context } from "../../context";
import { Refusal } from "../../lib/refusal";
import { participantIn, requireHunt } from "../access/hunt";
import type { Caller } from "../accounts/sessions";
import { waitingNotices } from "../notices/inbox";
import { shareFixes } from "../positions/positions";

const SHARED_ELSEWHERE = new Refusal(
  409,
  "shared_elsewhere",
  "The position is shared from another device. Switch on sharing on this one to take over.",
);

/** A phone in a pocket has no socket, so this reply is how it learns of alerts and of other devices. */
export async function takeBackgroundFixes(
  ctx: Context,
  caller: Caller,
  huntId: string,
  { fixes, deviceId }: z.output<typeof fixUploadSchema>,
): Promise<FixReceipt> {
  const { userId } = caller;
  const hunt = await requireHunt(ctx, userId, huntId, "party");
  if (deviceId && isSharedElsewhere(participantIn(hunt, userId), deviceId)) throw SHARED_ELSEWHERE;
  const accepted = await shareFixes(ctx, userId, huntId, fixes, true);
  return {
    accepted,
    ignored: fixes.length - accepted,
    status: "live",
    notices: await waitingNotices(ctx, caller),
  };
}
