import type { MapLayer, Marker } from "@hgm/map/contract";
import { ICONS } from "@hgm/map/icons";
import { PALETTES } from "@hgm/map/palette";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { formatTime } from "../../i18n/format";
import { nameText } from "../../services/leading/wording";
import { useLeading } from "../../stores/leading";
import type { LiveProps } from "../live/extension";

export const HELP_LAYER = "help";

/** Its label gives way to none. */
const PRIORITY = 1000;

/** Where each call for help was last placed, and when. */
export function useHelpLayer({ hunt }: LiveProps): MapLayer[] {
  const { t } = useTranslation("leading");
  const calls = useLeading(
    useShallow(({ alarms }) => alarms.filter((one) => one.huntId === hunt.id && one.position)),
  );
  return useMemo(() => {
    const markers = calls.map(({ id, callerName, position }): Marker => {
      const { lat, lon, ts } = position!;
      return {
        ...{ id, lat, lon },
        // Wider than a hunter's badge, so that it shows round the caller's own.
        badge: { shape: "diamond", size: 52, fill: PALETTES.light.danger, icon: ICONS.plus },
        label: t("help.needs", { name: nameText(callerName) }),
        detail: formatTime(ts),
        priority: PRIORITY,
      };
    });
    return [{ id: HELP_LAYER, content: { markers } }];
  }, [calls, t]);
}
