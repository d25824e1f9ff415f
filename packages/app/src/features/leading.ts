import { alarmOfNotice, closedIdsOfNotice } from "@hgm/shared/rules/alarms";
import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import type { Notice } from "@hgm/shared/schemas/notice";
import { AppState } from "react-native";
import { AlarmOverlay } from "../components/leading/AlarmOverlay";
import { LeadingBanners } from "../components/leading/LeadingBanners";
import { LeadingRuntime } from "../components/leading/LeadingRuntime";
import { formatTime } from "../i18n/format";
import { i18n } from "../i18n/i18n";
import { nameText } from "../services/leading/wording";
import { forgetZoneVisits } from "../services/leading/zones";
import { NOTHING_HEARD, useLeading } from "../stores/leading";
import type { AppFeature, NoticeWording } from "./feature";

type Params = Notice["params"];

/** In front, the alarm has the whole screen and a zone its banner. */
const inFront = (): boolean => AppState.currentState === "active";

function onMap({ huntId }: Params, title: string, body?: string): NoticeWording {
  return { title, body, href: `/hunts/${huntId}/live` };
}

function alarmWording(_params: Params, notice: Notice): NoticeWording {
  const alarm = alarmOfNotice(notice);
  if (!alarm) return { title: notice.title, body: notice.body };
  const told = { name: nameText(alarm.callerName), time: formatTime(alarm.ts) };
  if (useLeading.getState().closedIds.includes(alarm.id))
    return {
      title: i18n.t(`leading:${alarm.kind}.name`),
      body: i18n.t("leading:notices.over", told),
    };
  if (inFront())
    return {
      title: i18n.t(`leading:${alarm.kind}.name`),
      body: `${told.name} · ${told.time}`,
      href: "/alarms",
      listOnly: true,
    };
  if (alarm.kind === "ceaseFire")
    return onMap(
      notice.params,
      i18n.t("leading:ceaseFire.order"),
      i18n.t("leading:notices.ceaseFire", told),
    );
  const place = alarm.position
    ? formatCoordinates(alarm.position)
    : i18n.t("leading:help.noPosition");
  return {
    title: i18n.t("leading:help.needs", told),
    body: `${told.time} · ${place}`,
    href: "/alarms",
  };
}

export const leadingFeature: AppFeature = {
  Runtime: LeadingRuntime,
  Warning: LeadingBanners,
  Overlay: AlarmOverlay,
  notices: {
    cease_fire: alarmWording,
    help: alarmWording,
    cease_fire_lifted(params, notice) {
      // This may have been overtaken on its way by a new cease-fire.
      const lifted = closedIdsOfNotice(notice);
      const another = useLeading
        .getState()
        .alarms.some(
          ({ id, kind, huntId }) =>
            kind === "ceaseFire" && huntId === params.huntId && !lifted.includes(id),
        );
      const time = formatTime(notice.createdAt);
      const body = i18n.t("leading:notices.lifted", { time });
      return { ...onMap(params, i18n.t("leading:ceaseFire.lifted"), body), listOnly: another };
    },
    help_over: ({ name }) => ({
      title: i18n.t("leading:notices.helpOver", { name: nameText(name) }),
    }),
    zone_entered: (params) => ({
      ...onMap(params, i18n.t("leading:zone.inside"), String(params.name)),
      listOnly: inFront(),
    }),
    stand_changed: (params) =>
      onMap(
        params,
        params.stand
          ? i18n.t("leading:notices.newStand", { stand: params.stand })
          : i18n.t("leading:notices.noStand"),
      ),
    lead_taken: (params) => onMap(params, i18n.t("leading:notices.youLead")),
    lead_changed: (params) => onMap(params, i18n.t("leading:notices.leads", { name: params.name })),
    hunt_continued: (params) =>
      onMap(params, String(params.title), i18n.t("leading:ending.continued")),
  },
  clear() {
    useLeading.setState(NOTHING_HEARD);
    forgetZoneVisits();
  },
};
