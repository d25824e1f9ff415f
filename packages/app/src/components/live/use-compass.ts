import { useEffect, useState } from "react";
import { watchCompass } from "../../services/live/compass";
import {
  type CompassQuality,
  declinationDeg,
  trueBearing,
} from "../../services/live/compass-reading";
import { useOwnPosition } from "../../stores/own-position";

export interface Heading {
  /** From true north. */
  bearingDeg: number;
  quality: CompassQuality;
}

/** Null without a compass, and without a position from which to tell true north. */
export function useCompass(): Heading | null {
  const [heading, setHeading] = useState<Heading | null>(null);
  const located = useOwnPosition((own) => own.fix !== null);

  useEffect(() => {
    const { fix } = useOwnPosition.getState();
    if (!located || !fix) return;
    const declination = declinationDeg(fix, new Date(fix.at));
    return watchCompass((reading) => {
      const next = { bearingDeg: trueBearing(reading, declination), quality: reading.quality };
      setHeading((last) =>
        last?.bearingDeg === next.bearingDeg && last.quality === next.quality ? last : next,
      );
    });
  }, [located]);

  return heading;
}
