import { checkShot, type ShotVerdict } from "@hgm/shared/rules/shot-check";
import { useMemo } from "react";
import { subjectOf } from "../../services/live/painters";
import { placesFor } from "../../services/live/shot-scene";
import { useCeaseFire } from "../../stores/leading";
import type { AimSetting } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import type { PartyProps } from "./subjects";

/** Checks again whenever the aim turns, anyone moves, or a second passes. */
export function useShotVerdict(props: PartyProps, aim: AimSetting): ShotVerdict {
  const { hunt, ground, userId, subjects } = props;
  const own = useOwnPosition((position) => position.fix);
  const { fixes, now, joined } = useParty();
  const ceaseFire = useCeaseFire(hunt.id);
  const places = useMemo(() => placesFor(hunt, ground, userId, own), [hunt, ground, userId, own]);

  const everyone = new Map(subjects);
  for (const fix of Object.values(fixes)) everyone.set(fix.subjectId, subjectOf(fix, subjects));
  everyone.delete(userId);

  return checkShot({
    ...places,
    now,
    own,
    online: joined,
    ceaseFire,
    bearingDeg: aim.bearingDeg,
    compassUnsure: aim.compassUnsure,
    subjects: Array.from(everyone.values(), ({ id, type, name }) => ({
      type,
      name,
      fix: fixes[id] ?? null,
    })),
  });
}
