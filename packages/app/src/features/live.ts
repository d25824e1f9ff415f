import { createElement } from "react";
import { AppState } from "react-native";
import { AimedAtAlert, AimedAtOverWindow } from "../components/live/AimedAtAlert";
import { forgetLeftHunt, HuntOverBanner } from "../components/live/HuntOverBanner";
import { leaveTheField, LiveRuntime } from "../components/live/LiveRuntime";
import { LocationSettings } from "../components/live/LocationSettings";
import { RunningHuntBanner } from "../components/live/RunningHuntBanner";
import { lazyPart } from "../components/ui/lazy-part";
import { i18n } from "../i18n/i18n";
import { distanceText } from "../services/live/wording";
import { UNASKED, useBackgroundSharing } from "../stores/background-sharing";
import { NO_LIVE_HUNTS, useLiveHunts } from "../stores/live-hunts";
import { useParty } from "../stores/party";
import type { AppFeature } from "./feature";

export const liveFeature: AppFeature = {
  Runtime: LiveRuntime,
  Warning: () => [AimedAtAlert, HuntOverBanner].map((Part, key) => createElement(Part, { key })),
  WindowWarning: AimedAtOverWindow,
  Banner: RunningHuntBanner,
  AccountSection: LocationSettings,
  HuntSection: lazyPart(
    async () => (await import("../components/live/Readiness")).ReadinessIfPlanned,
  ),
  notices: {
    aimed_at({ huntId, name, distanceM }) {
      // With the hunt's feed on screen, the red banner has said so already.
      const { joined, huntId: followed } = useParty.getState();
      return {
        title: i18n.t("live:banner.aimedAt", { name }),
        body: i18n.t("live:banner.aimedAway", { distance: distanceText(Number(distanceM)) }),
        href: `/hunts/${huntId}/live`,
        listOnly: AppState.currentState === "active" && joined && followed === huntId,
      };
    },
    hunt_over: ({ huntId, title }) => ({
      title: String(title),
      body: i18n.t("live:banner.over"),
      href: `/hunts/${huntId}`,
    }),
    sharing_moved: ({ huntId, title }) => ({
      title: String(title),
      body: i18n.t("live:sharing.elsewhere"),
      href: `/hunts/${huntId}/live`,
    }),
  },
  clear() {
    leaveTheField();
    useLiveHunts.setState(NO_LIVE_HUNTS);
    forgetLeftHunt();
    useBackgroundSharing.setState(UNASKED);
  },
};
