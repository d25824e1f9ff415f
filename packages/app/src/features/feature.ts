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
  /** Kept to the list of notices, since the user has been told in another way. */
  listOnly?: boolean;
}

/**
 * How one part of the product plugs into the frame. The first screen loads all of these, so
 * a heavy section goes behind `lazyPart`. Runtimes, warnings and overlays never do, since they
 * must work when the link is gone. Functions may word text with `i18n.t`.
 */
export interface AppFeature {
  /** Mounted while someone is signed in. It draws nothing. */
  Runtime?: ComponentType;
  /** Under the header of every screen: what concerns safety. */
  Warning?: ComponentType;
  /** Above the topmost sheet or dialog: a warning that cannot wait until it is closed. */
  WindowWarning?: ComponentType;
  /** Under the warnings, except on a hunt's own screens. */
  Banner?: ComponentType;
  /** Over everything, sheets included. It is mounted anew when a sheet opens, so it keeps no state. */
  Overlay?: ComponentType;
  /** Rows on a ground's screen, which guests never see. */
  groundLinks?: (ground: Ground) => FeatureLink[];
  /** Rows on a hunt's screen. */
  huntLinks?: (hunt: Hunt) => FeatureLink[];
  accountLinks?: () => FeatureLink[];
  /** What is new on a ground, above its links. */
  GroundSection?: ComponentType<{ ground: Ground }>;
  /** Below its links. */
  GroundTools?: ComponentType<{ ground: Ground }>;
  HuntSection?: ComponentType<{ hunt: Hunt }>;
  AccountSection?: ComponentType;
  /** The wording of each kind of notice. */
  notices?: Record<string, (params: Notice["params"], notice: Notice) => NoticeWording>;
  /** Forgets the user's data in memory and files. Stored keys go anyway, but for `device:…`. */
  clear?: () => unknown;
}
