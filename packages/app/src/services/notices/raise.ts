import { markNoticesSeen } from "@hgm/shared/api/notices";
import type { Notice } from "@hgm/shared/schemas/notice";
import { router } from "expo-router";
import { AppState, Vibration } from "react-native";
import { toast } from "../../components/ui/toast";
import { FEATURES } from "../../features/all";
import type { NoticeWording } from "../../features/feature";
import { i18n } from "../../i18n/i18n";
import { useConnection } from "../../stores/connection";
import { api } from "../api";
import { isInHunt } from "../link/link";
import { withShownLog } from "./shown-log";
import { systemNotices } from "./system-notices";

const ALERT_PULSES = [0, 600, 200, 600];

/** In the user's language, or in the server's English for a kind that this app does not know. */
export function wordingOf(notice: Notice): NoticeWording {
  const word = FEATURES.map((feature) => feature.notices?.[notice.kind]).find(Boolean);
  return word ? word(notice.params, notice) : { title: notice.title, body: notice.body };
}

/** False when the user cannot have been told. */
async function show(key: string, notice: Notice): Promise<boolean> {
  const wording = wordingOf(notice);
  if (wording.listOnly) return true;
  const alert = notice.urgency === "alert";
  // iOS vibrates for a notification only together with a sound.
  if (alert) Vibration.vibrate(ALERT_PULSES);

  if (AppState.currentState !== "active") {
    // Without the link, only a hunt's background task can have brought the notice.
    const hunting = isInHunt() || useConnection.getState().state !== "online";
    return systemNotices.show(key, wording, hunting && !alert ? "quiet" : notice.urgency);
  }
  if (wording.awayOnly) return true;
  const { title, body, href } = wording;
  toast(body ?? title, {
    title: body ? title : undefined,
    tone: alert ? "amber" : "neutral",
    icon: "notifications-outline",
    action: href
      ? { label: i18n.t("notices.open"), onPress: () => router.navigate(href) }
      : undefined,
  });
  return true;
}

/** Shows a notice once on this device, and lets the server stop keeping it waiting. */
export async function raiseNotice(notice: Notice): Promise<void> {
  const key = notice.key ?? notice.id;
  const told = await withShownLog(async (log) => {
    const shownAt = log.get(key);
    if (shownAt !== undefined && shownAt <= Date.now()) return true;
    if (shownAt !== undefined) await systemNotices.cancel(key);
    log.delete(key);
    if (await show(key, notice)) log.set(key, Date.now());
    return log.has(key);
  });
  // Not waited for: on a dead link it would hold up the next notice. If lost, it is sent again.
  if (told && !notice.seenAt)
    api.call(markNoticesSeen, { body: { ids: [notice.id] } }).catch(() => {});
}
