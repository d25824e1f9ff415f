import { getDogTrack } from "@hgm/shared/api/dogs";
import type { Dog, TrackPoint } from "@hgm/shared/schemas/dogs";
import { TRAIL_MS, type SubjectFix } from "@hgm/shared/schemas/fix";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { useNow } from "../../hooks/use-now";
import { useParty } from "../../stores/party";
import { useApi } from "../queries";

const NO_TRACK: TrackPoint[] = [];
const REFRESH_MS = 15_000;
/** The trail's start moves in steps of this, so that it is not a new query each time. */
const STEP_MS = 5 * 60_000;

/** The dog's newest position from its status or from the hunt's feed, and its last quarter hour. */
export function useWhereabouts({ id, status }: Dog): {
  fix: SubjectFix | null;
  track: TrackPoint[];
} {
  const inHunt = useParty((party) => party.fixes[id]);
  const fix = useMemo((): SubjectFix | null => {
    const at = Date.parse(status?.fix?.ts ?? "");
    if (!status?.fix || (inHunt && inHunt.at > at)) return inHunt ?? null;
    return { ...status.fix, subjectType: "dog", subjectId: id, at, state: status.state };
  }, [id, status, inHunt]);

  // For a dog that has gone silent, the last stretch shows which way it was heading.
  const now = useNow(STEP_MS);
  const start = Math.floor((fix?.at ?? now) / STEP_MS) * STEP_MS - TRAIL_MS;
  const query = {
    from: new Date(start).toISOString(),
    to: new Date(start + 2 * TRAIL_MS).toISOString(),
  };
  const options = {
    enabled: useIsFocused() && fix !== null,
    keepPrevious: true,
    refetchInterval: REFRESH_MS,
  };
  return {
    fix,
    track: useApi(getDogTrack, { params: { id }, query }, options).data?.points ?? NO_TRACK,
  };
}
