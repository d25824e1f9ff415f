import type { MapLayer } from "@hgm/map/contract";
import { parcelLayer } from "@hgm/map/layers/parcels";
import { findParcels } from "@hgm/shared/api/layers";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Parcel } from "@hgm/shared/schemas/parcels";
import { useMemo } from "react";
import { useScheme } from "../../components/map/use-scheme";
import { useApi } from "../queries";

export interface ParcelLookup {
  /** Null where there is none, and undefined until the answer has come. */
  parcel: Parcel | null | undefined;
  error: unknown;
  retry(): void;
  /** Its outline, for the map. */
  layers: MapLayer[];
}

/** The property at a point. */
export function useParcel(point: LatLon | null): ParcelLookup {
  const scheme = useScheme();
  const query = { lat: point?.lat ?? 0, lon: point?.lon ?? 0 };
  const { data, error, refetch } = useApi(findParcels, { query }, { enabled: point !== null });
  const parcel = data && (data.items[0] ?? null);
  return {
    parcel,
    error,
    retry: () => void refetch(),
    layers: useMemo(() => (parcel ? [parcelLayer(parcel.outline, scheme)] : []), [parcel, scheme]),
  };
}
