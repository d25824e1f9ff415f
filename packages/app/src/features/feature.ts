import type { Ground } from "@hgm/shared/schemas/ground";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Notice } from "@hgm/shared/schemas/notice";
import type { Href } from "expo-router";
import type { ComponentType } from "react";
import type { IconName } from "../components/ui/Icon";

export interface FeatureLink {
  title: string;
  subtitle?: string;
  icon: IconName;
  href: Href;
  testID?: string;
}

export interface NoticeWording {
  title: string;
  body?: string;
  /** Where a tap leads. */
  href?: Href;
  /** Not shown while the app is in front, where the news itself arrives. */
  awayOnly?: boolean;
}

/**
 * How one part of the product plugs into the frame. The first screen loads all of these, so
 * anything heavy goes behind `lazy(() => import(…))`. Functions may word text with `i18n.t`.
 */
export interface AppFeature {
  /** Mounted while someone is signed in. It draws nothing. */
  Runtime?: ComponentType;
  /** Under the header of every screen. */
  Banner?: ComponentType;
  /** Over everything, sheets included. It is mounted anew when a sheet opens, so it keeps no state. */
  Overlay?: ComponentType;
  /** Rows on a ground's screen, which guests never see. */
  groundLinks?: (ground: Ground) => FeatureLink[];
  /** Rows on a hunt's screen. */
  huntLinks?: (hunt: Hunt) => FeatureLink[];
  accountLinks?: () => FeatureLink[];
  GroundSection?: ComponentType<{ ground: Ground }>;
  HuntSection?: ComponentType<{ hunt: Hunt }>;
  AccountSection?: ComponentType;
  /** The wording of each kind of notice. Null shows nothing, as when the user has seen it already. */
  notices?: Record<string, (params: Notice["params"], notice: Notice) => NoticeWording | null>;
  /** Forgets the user's data in memory and files. Stored keys go anyway, but for `device:…`. */
  clear?: () => unknown;
}
