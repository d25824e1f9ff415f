import type { Notice } from "@hgm/shared/schemas/notice";
import { formatDateTime, formatTime } from "../i18n/format";
import { i18n } from "../i18n/i18n";
import type { AppFeature, NoticeWording } from "./feature";

type Params = Notice["params"];

function about({ title, huntId }: Params, body: string, page = ""): NoticeWording {
  return { title: String(title), body, href: `/hunts/${huntId}${page}` };
}

const start = ({ startAt = 0 }: Params): { time: string } => ({ time: formatDateTime(startAt) });

export const huntsFeature: AppFeature = {
  notices: {
    hunt_invited: (params) => about(params, i18n.t("hunts:notices.invited", start(params))),
    hunt_changed: (params) => about(params, i18n.t("hunts:notices.changed", start(params))),
    hunt_cancelled: (params) => about(params, i18n.t("hunts:notices.cancelled")),
    hunt_started: (params) => about(params, i18n.t("hunts:notices.started"), "/live"),
    hunt_ending: (params) =>
      about(
        params,
        i18n.t("hunts:notices.ending", { time: formatTime(params.endsAt ?? 0) }),
        "/live",
      ),
    hunt_auto_ended: (params) => about(params, i18n.t("hunts:notices.autoEnded")),
    hunt_answered: (params) =>
      about(
        params,
        i18n.t(`hunts:notices.${params.rsvp === "yes" ? "coming" : "notComing"}`, {
          name: params.name,
        }),
      ),
  },
};
