import type { LayerContent, MapLayer } from "@hgm/map/contract";
import { createFeed } from "@hgm/map/feed";
import { BEARING_STYLES } from "@hgm/map/layers/bearings";
import { OWN_POSITION_LAYER, ownPositionStyles } from "@hgm/map/layers/own-position";
import { trailStyles } from "@hgm/map/layers/trails";
import { PALETTES } from "@hgm/map/palette";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import * as painters from "../../services/live/painters";
import { PARTY_LAYER, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useScheme } from "../map/use-scheme";
import { useHuntWeather } from "../weather/use-hunt-weather";
import type { PartyProps } from "./subjects";

/** The layers that move. Each is a feed, which the stores repaint without a React render. */
export function useLiveLayers({ hunt, userId, subjects }: PartyProps): MapLayer[] {
  const scheme = useScheme();
  const weather = useHuntWeather(hunt.id);
  const { language } = useTranslation().i18n;

  const layers = useMemo(
    () =>
      [
        { id: "scent", painter: painters.scentPainter, styles: BEARING_STYLES, passive: true },
        {
          id: "trails",
          painter: painters.trailPainter,
          styles: trailStyles(PALETTES[scheme]),
          passive: true,
        },
        { id: "guide", painter: painters.guidePainter, styles: BEARING_STYLES, passive: true },
        { id: "aim", painter: painters.aimPainter, styles: BEARING_STYLES },
        // On top: only the user's own small dot may cover any of a person.
        { id: PARTY_LAYER, painter: painters.partyPainter },
        {
          id: OWN_POSITION_LAYER,
          painter: painters.ownPainter,
          styles: ownPositionStyles(scheme),
          passive: true,
        },
      ].map((layer) => ({ ...layer, content: createFeed<LayerContent>({}) })),
    [scheme],
  );

  useEffect(() => {
    const jobs = layers.map(({ painter, content }) => ({
      ...painter(),
      content,
      painted: [] as unknown[],
    }));
    function repaint(): void {
      const scene: painters.Scene = {
        party: useParty.getState(),
        own: useOwnPosition.getState().fix,
        view: useLiveView.getState(),
        palette: PALETTES[scheme],
        userId,
        subjects,
        weather,
        scheme,
      };
      for (const job of jobs) {
        const inputs = job.inputs(scene);
        if (shallow(inputs, job.painted)) continue;
        job.painted = inputs;
        job.content.set(job.paint(scene));
      }
    }
    repaint();
    const stops = [useParty, useOwnPosition, useLiveView].map((store) => store.subscribe(repaint));
    return () => stops.forEach((stop) => stop());
  }, [layers, userId, subjects, weather, scheme, language]);

  return layers;
}
