import { isStale } from "@hgm/shared/rules/fix-age";
import type { LatLon } from "@hgm/shared/schemas/common";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { wayText } from "../../services/live/wording";
import { type OwnPosition, useOwnPosition } from "../../stores/own-position";

/** The user's own fix, unless it is too old to measure from or to share. */
export function useFreshFix(): OwnPosition["fix"] {
  const now = useNow(10_000);
  return useOwnPosition(({ fix }) => (fix && !isStale(fix.at, now) ? fix : null));
}

/** "850 m NE from you" */
export function useWayTo(point: LatLon | undefined): string | undefined {
  const { t } = useTranslation("chat");
  const own = useFreshFix();
  return own && point ? t("point.away", { distance: wayText(own, point) }) : undefined;
}
