import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { useState } from "react";
import { useOwnPosition } from "../../stores/own-position";

/**
 * Where the hunter was at `time`. A phone that has just left a pocket has an old fix or none, so
 * newer ones are taken until one is fresh. After that, walking on while writing moves nothing.
 */
export function useFixFor(time: number | undefined): Placed | null {
  const [held, setHeld] = useState<Placed | null>(null);
  const newest = useOwnPosition((own) => (held || time === undefined ? null : own.fix));
  if (newest && time !== undefined && !isStale(newest.at, time)) setHeld(newest);
  return held ?? newest;
}
