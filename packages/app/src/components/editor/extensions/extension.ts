import type { MapHandle, MapLayer, MapPress, Viewport } from "@hgm/map/contract";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { AreaKind, Ground } from "@hgm/shared/schemas/ground";
import type { ReactNode, RefObject } from "react";
import type { IconName } from "../../ui/Icon";

export interface EditorState {
  /** Null while a new ground is being drawn. */
  ground: Ground | null;
  map: RefObject<MapHandle | null>;
  /** The view at rest. */
  viewport: Viewport | null;
  /** The outline that is being drawn, if one is. */
  draft: {
    target: "boundary" | AreaKind;
    outline: Outline | null;
    /** The user can undo it. */
    replace(outline: Outline | null): void;
    /** Moves the corner that is exactly at `from`, if there is one, with no step to undo. */
    nudge(from: LatLon, to: LatLon): void;
  } | null;
}

export interface EditorAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  testID?: string;
  onPress(): void;
}

/** What another part of the product adds to a ground's map. */
export interface EditorExtension {
  /** Keep the same array while nothing in it changes. */
  layers?: readonly MapLayer[];
  /**
   * Hears every tap, except while a pin is being placed. Returning true keeps the tap from the
   * editor. Otherwise it is the moment to close a card.
   */
  onPress?(press: MapPress): boolean;
  /** Moves a new or dragged corner onto something near it. */
  snap?(point: LatLon, metresPerPixel: number): LatLon;
  /** After a tap while drawing and at the end of a drag, with the point as it was snapped. */
  onCornerPlaced?(point: LatLon, metresPerPixel: number): void;
  /** A floating card at the bottom, while nothing is being drawn or placed. */
  card?: ReactNode;
  /** Chips in the drawing bar. */
  drawingTools?: ReactNode;
  /** Replaces the drawing bar's hint. */
  drawingHint?: string;
  /** Rows in the map's menu. */
  actions?: readonly EditorAction[];
  /** Always mounted: for sheets. */
  overlay?: ReactNode;
}
