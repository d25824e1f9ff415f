import { getLayerStatus } from "@hgm/shared/api/layers";
import { tileAt } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { NationalLayer } from "@hgm/shared/schemas/layers";
import { useCallback, useEffect, useRef, useState } from "react";
import { api } from "../api";
import { errorCode } from "../errors";
import { tileZoomAt } from "./selection";

/** Lets the other tiles of a screenful fail too, so that one question covers them all. */
const GATHER_MS = 400;
const RECHECK_MS = 12_000;
/** Asking again redraws the map, so a tile that keeps failing must not cause it all the time. */
const LEAST_BETWEEN_ATTEMPTS_MS = 30_000;

export interface Showing {
  layers: NationalLayer[];
  centre: LatLon;
  zoom: number;
}

export interface LayerHealth {
  /** The ids of the layers whose agency is not delivering. */
  down: string[];
  /** Rises when failed tiles are worth asking for again. */
  attempt: number;
  onTileError(): void;
}

/** The call also renews an expired token, which a phone's map cannot do by itself. */
async function downAmong({ layers, centre, zoom }: Showing): Promise<string[]> {
  const verdicts = await Promise.all(
    layers.map(({ id, maxZoom }) =>
      api
        .call(getLayerStatus, {
          params: { layerId: id },
          query: tileAt(centre, Math.min(maxZoom, tileZoomAt(zoom))),
        })
        .catch((error: unknown) => {
          if (errorCode(error) === "not_mapped") return { up: true };
          throw error;
        }),
    ),
  );
  return layers.filter((_layer, index) => !verdicts[index]!.up).map(({ id }) => id);
}

/** Finds out why tiles failed, and keeps asking until they come again. */
export function useLayerHealth(showing: () => Showing | undefined, online: boolean): LayerHealth {
  const [down, setDown] = useState<string[]>([]);
  const [attempt, setAttempt] = useState(0);
  const [hasFailed, setFailed] = useState(false);
  const latest = useRef(showing);
  const attemptedAt = useRef(0);
  useEffect(() => void (latest.current = showing));

  useEffect(() => {
    if (!hasFailed || !online) return;
    let isCurrent = true;
    let wasDown = false;
    let timer = setTimeout(check, GATHER_MS);

    async function check() {
      const now = latest.current();
      const found = now ? await downAmong(now).catch(() => undefined) : [];
      if (!isCurrent) return;
      if (found) setDown((before) => (before.join() === found.join() ? before : found));
      wasDown ||= Boolean(found?.length);
      const mayAttempt = wasDown || Date.now() - attemptedAt.current > LEAST_BETWEEN_ATTEMPTS_MS;
      if (found?.length !== 0 || !mayAttempt) {
        timer = setTimeout(check, RECHECK_MS);
        return;
      }
      attemptedAt.current = Date.now();
      setAttempt((count) => count + 1);
      setFailed(false);
    }
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [hasFailed, online]);

  return { down, attempt, onTileError: useCallback(() => setFailed(true), []) };
}
