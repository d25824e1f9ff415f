import { BACKGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import { sendFromPocket } from "./pocket";

const TASK = "hunt-position";

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  // In front, the socket carries the fixes.
  if (AppState.currentState === "active" || !data?.locations) return;
  if (!(await sendFromPocket(data.locations))) await stopBackgroundSharing();
});

/** Sharing works without this, but only with it may the system restart the task after a kill. */
export async function askBackgroundAccess(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

/** Android starts its service only while the app is in front, so call this ahead of need. */
export function startBackgroundSharing(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Highest,
    // Android spaces fixes by the first of these. iOS ignores it, and batches by the second.
    timeInterval: BACKGROUND_INTERVAL_MS,
    deferredUpdatesInterval: Platform.OS === "ios" ? BACKGROUND_INTERVAL_MS : 0,
    // Either default would silence a hunter who sits still on a stand.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t("live:background.serviceTitle"),
      notificationBody: i18n.t("live:background.serviceBody"),
      killServiceOnDestroy: false,
    },
  });
}

export async function stopBackgroundSharing(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
