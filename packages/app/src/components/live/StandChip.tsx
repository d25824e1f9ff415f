import { distanceM } from "@hgm/shared/geo/measure";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AT_STAND_M, standOf } from "../../services/live/shot-scene";
import { guideTo, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { Chip } from "../ui/Chip";
import type { ChipProps } from "./extension";
import type { PartyProps } from "./subjects";

/** Offers the way to the user's stand, until they are there. */
export function StandChip(props: PartyProps & ChipProps): ReactElement | null {
  const { hunt, ground, userId, compact } = props;
  const { t } = useTranslation("live");
  const stand = standOf(hunt, ground, userId);
  const away = useOwnPosition(({ fix }) => !!fix && !!stand && distanceM(fix, stand) > AT_STAND_M);
  const guided = useLiveView((view) => view.goal !== null);
  if (!stand || !away || guided) return null;
  const { id, name, lat, lon } = stand;
  return (
    <Chip
      floating
      round={compact}
      icon="trail-sign-outline"
      label={t("guide.toStand")}
      testID="guide-to-stand"
      onPress={() => guideTo({ layerId: "pins", id, name, point: { lat, lon } })}
    />
  );
}
