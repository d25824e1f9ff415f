import { partyOf } from "@hgm/shared/rules/hunt-state";
import { mergeRoll, rollStatusOf } from "@hgm/shared/rules/roll-call";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import type { RollStatus } from "@hgm/shared/schemas/leading";
import { useMemo } from "react";
import { useLeading } from "../../stores/leading";
import { useQueued } from "../../stores/outbox";
import { rollKind } from "../outbox/kinds/leading";

export interface RollLine {
  hunter: Participant;
  status: RollStatus;
  /** When it was said, unless it is only assumed. */
  since?: string;
  /** Said on this device, and not yet known to the others. */
  pending: boolean;
}

/** A line for each of the party, or for the one who is named. */
export function useRoll(hunt: Hunt, onlyUserId?: string): RollLine[] {
  const heard = useLeading((known) => known.roll);
  const queued = useQueued(rollKind);
  return useMemo(() => {
    const wanted = ({ huntId, userId }: Pick<Participant, "huntId" | "userId">): boolean =>
      huntId === hunt.id && userId === (onlyUserId ?? userId);
    const said = queued.filter(({ refusal }) => !refusal).map(({ payload }) => payload);
    const roll = mergeRoll(heard.filter(wanted), said.filter(wanted));
    return partyOf(hunt)
      .filter(wanted)
      .map((hunter) => {
        const status = rollStatusOf(roll, hunter);
        const entry = roll.find((one) => one.userId === hunter.userId && one.status === status);
        return { hunter, status, since: entry?.ts, pending: said.some((one) => one === entry) };
      });
  }, [hunt, onlyUserId, heard, queued]);
}
