import { getCoverage, listLayers } from "@hgm/shared/api/layers";
import type { Coverage, NationalLayer } from "@hgm/shared/schemas/layers";
import { useMemo } from "react";
import { useApi } from "../queries";

export interface Catalogue {
  layers: NationalLayer[];
  coverage: Coverage;
}

const KEPT = { offline: true, staleTime: 3_600_000 };

/** What the server can deliver, and where. It is kept on the device. */
export function useCatalogue(): {
  data: Catalogue | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const list = useApi(listLayers, undefined, KEPT);
  const cells = useApi(getCoverage, undefined, KEPT);
  const [layers, coverage] = [list.data?.items, cells.data];
  return {
    data: useMemo(() => layers && coverage && { layers, coverage }, [layers, coverage]),
    error: list.error ?? cells.error,
    refetch: () => Promise.all([list.refetch(), cells.refetch()]),
  };
}
