import type { Bounds } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Feature } from "geojson";
import type { Ref } from "react";
import type { Feed } from "./feed";

// Every zoom here is Mapbox's, at which the world is 512 px wide at 0. North is always up.

export type Scheme = "light" | "dark";

/**
 * A layer of the Mapbox style specification, less its id and source. There is no `symbol` type,
 * since it needs glyphs from the network: icons and text are markers.
 */
export interface ShapeStyle {
  type: "fill" | "line" | "circle";
  filter?: unknown[];
  minzoom?: number;
  maxzoom?: number;
  /** `line-dasharray` must be a constant: use two styles with filters for dashed and solid. */
  paint: Record<string, unknown>;
  layout?: Record<string, unknown>;
}

/** How a marker looks. Each different badge is drawn once, and kept. */
export interface Badge {
  shape: "circle" | "square" | "diamond";
  /** Its width in px. */
  size: number;
  fill: string;
  /** The colour of the icon or text. White unless given. */
  ink?: string;
  /** The colour of the rim. White unless given. */
  rim?: string;
  /** An SVG path on a 24 px grid, drawn as a line: one of `ICONS`, or your own. */
  icon?: string;
  /** Up to three characters in place of an icon, such as initials or a count. */
  text?: string;
  /** The address of a picture that fills the badge once it has loaded. */
  picture?: string;
}

export interface Marker extends LatLon {
  /** Unique within its layer. */
  id: string;
  /** Without one, the label stands on the point by itself. */
  badge?: Badge;
  label?: string;
  /** A second, smaller line of the label. */
  detail?: string;
  detailColour?: string;
  /** A small label, for what stays put. */
  quiet?: boolean;
  /** Where labels would collide they move round their badges, and then the lowest gives way. */
  priority?: number;
  /** The label shows from this zoom. */
  labelMinZoom?: number;
  /** Degrees from north, shown as a pointer on the badge's rim. */
  heading?: number;
  draggable?: boolean;
}

export interface LayerContent {
  /** GeoJSON for the layer's styles. Only a feature with an `id` can be tapped. */
  shapes?: Feature[];
  /** Drawn above the shapes of all layers. */
  markers?: Marker[];
}

export interface MapLayer {
  id: string;
  /** Keep the same array between renders. */
  styles?: readonly ShapeStyle[];
  /**
   * A feed redraws without a React render. Keep the same `shapes` array, and within it the same
   * feature objects, for whatever has not changed: only new ones are read again.
   */
  content: LayerContent | Feed<LayerContent>;
  /** Taps pass through it. */
  passive?: boolean;
}

/** Web only. Resolves to nothing where there is no tile, and rejects on a failure. */
export type TileLoader = (
  z: number,
  x: number,
  y: number,
  url: string,
) => Promise<Blob | undefined>;

export interface RasterLayer {
  id: string;
  /** A URL with `{z}`, `{x}` and `{y}`. On a phone it may be a `file://` URL. */
  tiles: string;
  /** 256 unless given. */
  tileSize?: number;
  /** The tile levels that exist. The last is enlarged beyond its level. */
  minzoom?: number;
  maxzoom?: number;
  bounds?: Bounds;
  /** The layer is hidden from this zoom of the map. */
  hiddenFromZoom?: number;
  opacity?: number;
  loadTile?: TileLoader;
}

export type BaseStyle = "standard" | "satellite" | "hybrid";

export interface Camera {
  centre: LatLon;
  zoom: number;
}

export interface Viewport extends Camera {
  width: number;
  height: number;
  bounds: Bounds;
  metresPerPixel: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Frame {
  bounds: Bounds;
  maxZoom?: number;
  /** The room to leave beside the bounds, in px, where the usual is too little. */
  margin?: Partial<Insets>;
}

export type CameraTarget = Frame | { centre: LatLon; zoom?: number };

export interface MapHandle {
  /** Fits bounds or centres a point, in the part of the map that `padding` leaves free. */
  show(target: CameraTarget, options?: { animate?: boolean }): void;
  zoomBy(levels: number): void;
  /** Goes back to an earlier view exactly, whatever the padding is now. */
  restore(camera: Camera): void;
  /** Null until the map has a size. */
  viewport(): Viewport | null;
}

export interface Hit {
  layerId: string;
  id: string;
}

export interface MapPress {
  point: LatLon;
  /** The nearest marker under the finger, or else the topmost shape. */
  hit: Hit | null;
  /** Everything under the finger, in that order. */
  hits: Hit[];
  metresPerPixel: number;
}

export interface MapDrag extends Hit {
  phase: "start" | "move" | "end";
  point: LatLon;
  metresPerPixel: number;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  scheme: Scheme;
  /** A public Mapbox token. Without one the web shows a world outline, and a phone no map. */
  mapboxToken: string | null;
  baseStyle: BaseStyle;
  loadBaseTile?: TileLoader;
  /** A base style that could not be fetched is tried again when this turns true. */
  online?: boolean;
  /** Above the base and below the layers, lowest first. */
  rasters?: readonly RasterLayer[];
  /** Lowest first. */
  layers: readonly MapLayer[];
  /** Where the map opens. */
  initial: CameraTarget;
  /** The edges that controls cover. */
  padding?: Partial<Insets>;
  /** Taps come in quick succession, so two of them do not zoom. */
  drawing?: boolean;
  accessibilityLabel: string;
  onPress?: (press: MapPress) => void;
  /** For markers that are `draggable`. The map stays still meanwhile. */
  onDrag?: (drag: MapDrag) => void;
  /** When the map has come to rest, and once when it opens. */
  onViewChange?: (viewport: Viewport) => void;
  /** When the user pans the map, which is the moment to stop following. */
  onUserMove?: () => void;
  /** With a raster's id or `base`; on Android, which does not say what failed, `unknown`. */
  onTileError?: (id: string) => void;
}
