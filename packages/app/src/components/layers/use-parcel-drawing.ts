import { findParcels } from "@hgm/shared/api/layers";
import { contains } from "@hgm/shared/geo/outline";
import { snapToLines } from "@hgm/shared/geo/snap";
import type { LatLon } from "@hgm/shared/schemas/common";
import { MAX_PARCEL_RADIUS_M, type Parcel } from "@hgm/shared/schemas/parcels";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { i18n } from "../../i18n/i18n";
import { api } from "../../services/api";
import { errorText } from "../../services/errors";
import type { EditorState } from "../editor/extensions/extension";

/** About half a fingertip. */
const SNAP_PX = 14;
const PARCELS_REMEMBERED = 200;

export interface ParcelDrawing {
  /** Joins the parcel at a point to the outline, or takes it out if it is in already. */
  toggleAt(point: LatLon): void;
  /** Snaps to the lines that are known already, as a corner is dragged. */
  snap(point: LatLon, metresPerPixel: number): LatLon;
  /** Fetches the lines around a corner that was just put down, and moves it onto the nearest. */
  settle(point: LatLon, metresPerPixel: number): void;
  /** What the latest tap did, or why it did nothing. */
  news: string | undefined;
  clearNews(): void;
}

const reachAt = (metresPerPixel: number) => Math.min(MAX_PARCEL_RADIUS_M, SNAP_PX * metresPerPixel);

/** Draws an outline from the land register's own lines. */
export function useParcelDrawing(draft: EditorState["draft"]): ParcelDrawing {
  const [news, setNews] = useState<string>();
  const latest = useRef(draft);
  const known = useRef<Parcel[]>([]);
  const taps = useRef(Promise.resolve());
  // At commit: a later effect could put an older draft back over a parcel that was picked meanwhile.
  useLayoutEffect(() => void (latest.current = draft));
  const target = draft?.target;
  useEffect(() => setNews(undefined), [target]);

  async function fetchAround(point: LatLon, radiusM: number): Promise<Parcel[]> {
    const { items } = await api.call(findParcels, { query: { ...point, radiusM } });
    const others = known.current.filter(({ id }) => !items.some((parcel) => parcel.id === id));
    known.current = [...items, ...others].slice(0, PARCELS_REMEMBERED);
    return items;
  }

  async function toggle(point: LatLon): Promise<string | undefined> {
    const [[parcel], merge] = await Promise.all([
      fetchAround(point, 0),
      import("@hgm/shared/geo/merge"),
    ]);
    const now = latest.current;
    if (!now || now.target !== target) return undefined;
    if (!parcel) return i18n.t("layers:parcel.none");
    const holder = now.outline && contains(now.outline, point) ? now.outline : null;
    const outline = holder
      ? merge.withoutParcel(holder, parcel.outline)
      : merge.withParcel(now.outline, parcel.outline);
    now.replace(outline);
    // The next tap may be answered before React has drawn this one.
    latest.current = { ...now, outline };
    return i18n.t(holder ? "layers:pick.removed" : "layers:pick.added", {
      name: parcel.designation,
    });
  }

  const snapped = (point: LatLon, metresPerPixel: number) =>
    snapToLines(
      point,
      known.current.map(({ outline }) => outline),
      reachAt(metresPerPixel),
    );

  return {
    news,
    clearNews: () => setNews(undefined),
    toggleAt(point) {
      setNews(i18n.t("layers:parcel.looking"));
      taps.current = taps.current
        .then(() => toggle(point))
        .then(setNews, (error) => setNews(errorText(error)));
    },
    snap: (point, metresPerPixel) => snapped(point, metresPerPixel) ?? point,
    settle(point, metresPerPixel) {
      fetchAround(point, reachAt(metresPerPixel)).then(
        () => {
          const onLine = snapped(point, metresPerPixel);
          if (onLine) latest.current?.nudge(point, onLine);
          setNews(undefined);
        },
        () => setNews(i18n.t("layers:pick.notSnapped")),
      );
    },
  };
}
