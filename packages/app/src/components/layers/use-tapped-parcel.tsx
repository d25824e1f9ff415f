import type { MapLayer, MapPress } from "@hgm/map/contract";
import { AREAS_LAYER } from "@hgm/map/layers/ground";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useParcel } from "../../services/layers/use-parcel";
import { useBaseMapChoice } from "../../stores/base-map";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { ParcelFacts } from "./ParcelFacts";

export interface TappedParcel {
  onPress: (press: MapPress) => void;
  /** Its outline. */
  layers: MapLayer[];
  card: ReactElement | null;
}

/** While borders are shown, a tap on bare land tells which property it is. */
export function useTappedParcel(enabled = true): TappedParcel {
  const { t } = useTranslation("layers");
  const isOn = useBaseMapChoice((choice) => choice.borders) && enabled;
  const [tapped, setTapped] = useState<LatLon | null>(null);
  const asked = isOn ? tapped : null;
  const lookup = useParcel(asked);
  return {
    onPress({ point, hits }) {
      setTapped(isOn && hits.every(({ layerId }) => layerId === AREAS_LAYER) ? point : null);
    },
    layers: lookup.layers,
    card: asked && (
      <Card floating testID="parcel-card">
        <CardHeader title={t("parcel.title")} onClose={() => setTapped(null)} />
        <ParcelFacts {...lookup} />
      </Card>
    ),
  };
}
