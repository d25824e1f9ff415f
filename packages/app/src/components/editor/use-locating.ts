import type { MapHandle } from "@hgm/map/contract";
import type { OwnPosition } from "@hgm/map/layers/own-position";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type RefObject, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useLocator } from "../../services/map/use-locator";
import { toast } from "../ui/toast";
import type { Locating } from "./PositionTools";

/** Close enough to draw a ground of a few hundred hectares. */
const GROUND_ZOOM = 12.5;

/** With `opensOnUser`, the map goes to the user's position unless they have begun to work. */
export function useLocating(
  map: RefObject<MapHandle | null>,
  opensOnUser: boolean,
): Locating & { position: OwnPosition | null; noteUse(): void } {
  const { t } = useTranslation("map");
  const { position, locate } = useLocator();
  const isInUse = useRef(false);

  useEffect(() => {
    if (!opensOnUser) return;
    void locate().then((centre) => {
      if (centre && !isInUse.current)
        map.current?.show({ centre, zoom: GROUND_ZOOM }, { animate: false });
    });
  }, [opensOnUser, locate, map]);

  return {
    position,
    noteUse: () => void (isInUse.current = true),
    async locate() {
      const found = await locate();
      if (!found) toast(t("noPosition"), { tone: "amber" });
      return found;
    },
    reveal(centre: LatLon) {
      isInUse.current = true;
      map.current?.show({ centre, zoom: Math.max(GROUND_ZOOM, map.current.viewport()?.zoom ?? 0) });
    },
  };
}
