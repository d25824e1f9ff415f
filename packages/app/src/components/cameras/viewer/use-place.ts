import { listBurstFrames } from "@hgm/shared/api/cameras";
import type { Burst, CameraMedia } from "@hgm/shared/schemas/camera-media";
import type { Page } from "@hgm/shared/schemas/common";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { FRESH_LINKS } from "../../../services/cameras/use-cameras";
import { useApi } from "../../../services/queries";

export interface Place {
  /** Undefined once the gallery has none left. */
  burst: Burst | undefined;
  burstIndex: number;
  query: UseQueryResult<Page<CameraMedia>>;
  frames: CameraMedia[];
  frameIndex: number;
  /** The frame that a step would lead to, for fetching ahead. */
  next: CameraMedia | undefined;
  canStep: (by: 1 | -1) => boolean;
  step: (by: 1 | -1) => void;
  showFrame: (index: number) => void;
}

function useFrames(id: string, burst: Burst | undefined): Place["query"] {
  const params = { id, burstId: burst?.id ?? "" };
  return useApi(listBurstFrames, { params }, { ...FRESH_LINKS, enabled: burst !== undefined });
}

/** Where the viewer is: it steps through a burst's frames, and then on to the next burst. */
export function usePlace(groundId: string, bursts: Burst[], firstId: string): Place {
  const [held, setHeld] = useState({ id: firstId, index: 0, frame: 0 });
  const found = bursts.findIndex(({ id }) => id === held.id);
  // When a burst is hidden or deleted, the one that takes its place is shown.
  const burstIndex = found >= 0 ? found : Math.min(held.index, bursts.length - 1);
  const burst = bursts[burstIndex];
  if (burst && (burst.id !== held.id || burstIndex !== held.index)) {
    setHeld({ id: burst.id, index: burstIndex, frame: burst.id === held.id ? held.frame : 0 });
  }

  const query = useFrames(groundId, burst);
  const following = useFrames(groundId, bursts[burstIndex + 1]).data?.items;
  const frames = query.data?.items ?? [];
  const frameIndex = Math.min(held.frame, frames.length - 1);

  return {
    ...{ burst, burstIndex, query, frames, frameIndex },
    next: frames[frameIndex + 1] ?? following?.[0],
    canStep: (by) => Boolean(frames[frameIndex + by] ?? bursts[burstIndex + by]),
    step(by) {
      const neighbour = bursts[burstIndex + by];
      if (frames[frameIndex + by]) setHeld({ ...held, frame: frameIndex + by });
      else if (neighbour)
        setHeld({
          id: neighbour.id,
          index: burstIndex + by,
          frame: by > 0 ? 0 : neighbour.count - 1,
        });
    },
    showFrame: (frame) => setHeld({ ...held, frame }),
  };
}
