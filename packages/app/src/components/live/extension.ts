import type { MapLayer } from "@hgm/map/contract";
import type { Ground } from "@hgm/shared/schemas/ground";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { ComponentType } from "react";
import type { Subject } from "../../services/live/painters";
import type { Target } from "../../stores/live-view";

export interface LiveProps {
  hunt: Hunt;
  ground: Ground;
}

export interface ChipProps extends LiveProps {
  /** The map is small or the text large, so every word takes room from the map. */
  compact: boolean;
}

export interface LiveSlots {
  /** One large `RoundButton` in the row at the bottom, which has room for five in all. */
  Action: ComponentType<LiveProps>;
  /** A floating chip after the wind's, at the map's top. */
  Chip: ComponentType<ChipProps>;
  /** A floating line under the chips. */
  News: ComponentType<ChipProps>;
  /** Above the map. Each takes room from it, so show only what needs attention now. */
  Banners: ComponentType<LiveProps>;
  /** Mounted as long as the screen is, for sheets and effects. */
  Sheets: ComponentType<LiveProps>;
  /** Rows in the hunt's menu. */
  MenuRows: ComponentType<LiveProps>;
  /** Above the party list. */
  PartyHeader: ComponentType<LiveProps>;
  /** Inside a row of the party list, which is itself a button: text and badges only. */
  PartyRowDetail: ComponentType<LiveProps & { subject: Subject }>;
  /** In the card of whatever is tapped. Draw nothing for a `target.layerId` of another's. */
  CardDetail: ComponentType<LiveProps & { target: Target }>;
  /** In the sheet that asks the leader before the hunt ends. */
  EndDetail: ComponentType<LiveProps>;
  /** A row in the checklist before a hunt. */
  Readiness: ComponentType<{ hunt: Hunt }>;
}

/** What another part of the app adds to the live hunt. */
export interface LiveExtension extends Partial<LiveSlots> {
  /** Drawn under the party. A tap on one of their markers opens a card named by its label. */
  useLayers?: (props: LiveProps) => readonly MapLayer[];
  /** Names the card of a marker that has no label, or a poor one. */
  useCardTitle?: (props: LiveProps & { target: Target }) => string | undefined;
  /** The dogs that take part. Keep the same array between renders. */
  useDogs?: (props: LiveProps) => readonly Omit<Subject, "type">[];
}
