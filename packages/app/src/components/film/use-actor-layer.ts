import type { LayerContent, MapLayer } from "@hgm/map/contract";
import { createFeed } from "@hgm/map/feed";
import { type Actor, actorsAt, TRACK_STYLES, trailsAt } from "@hgm/map/layers/film";
import { PALETTES } from "@hgm/map/palette";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Player } from "../../services/diary/player";
import { useScheme } from "../map/use-scheme";

/** Trails cost most of a frame, and the markers hide their ends, so they are redrawn less often. */
const TRAILS_EVERY_MS = 80;

export function useActorLayer({ store }: Player, actors: Actor[]): MapLayer {
  const lostText = useTranslation("diary").t("film.noSignal");
  const palette = PALETTES[useScheme()];
  const [feed] = useState(() => createFeed<LayerContent>({}));

  useEffect(() => {
    let trailsDrawnAt = 0;
    let completeFor: number | undefined;
    function draw(): void {
      const { time, playing, holdMs } = store.getState();
      if (time === completeFor) return;
      const mayLag = playing && holdMs === 0 && Date.now() - trailsDrawnAt < TRAILS_EVERY_MS;
      if (!mayLag) trailsDrawnAt = Date.now();
      completeFor = mayLag ? undefined : time;
      feed.set({
        markers: actorsAt(actors, time, palette, lostText),
        shapes: mayLag ? feed.get().shapes : trailsAt(actors, time),
      });
    }
    draw();
    return store.subscribe(draw);
  }, [store, actors, palette, lostText, feed]);

  return useMemo(
    () => ({ id: "actors", passive: true, styles: TRACK_STYLES, content: feed }),
    [feed],
  );
}
