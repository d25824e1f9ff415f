import { alarmOfNotice, closedIdsOfNotice } from "@hgm/shared/rules/alarms";
import { AppState } from "react-native";
import { restoreLeading, takeLeading } from "../../stores/leading";
import { pushGateway } from "../notices/push-gateway";
import { buzzAlarm } from "./buzz";
import { alarmsNow } from "./shown-alarms";

// Loaded by the entry file. An alarm that came in the pocket must be on the screen when the phone is
// taken out, even if the coverage is gone by then.
pushGateway.onReceive(async (notice) => {
  const alarm = alarmOfNotice(notice);
  const closedIds = closedIdsOfNotice(notice);
  if (!alarm && closedIds.length === 0) return;
  await restoreLeading();
  takeLeading({ alarms: alarm ? [alarm] : [], closedIds });

  // Its notification is shown once, but each background fix brings it again until it is answered.
  const isUnanswered = alarmsNow()
    .unanswered.flat()
    .some(({ id }) => id === alarm?.id);
  if (isUnanswered && AppState.currentState !== "active") buzzAlarm();
});
