import { LIVE_INTERVAL_S } from "@hgm/shared/dogs/interval";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { i18n } from "../../i18n/i18n";
import { askBackgroundAccess } from "../live/background";
import { reportLocations } from "./reporter";

const TASK = "collar-position";

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  if (!(await reportLocations(data?.locations ?? []))) await stopCollarPositions();
});

/** Runs in front and behind alike. Android starts its service only while the app is in front. */
export async function startCollarPositions(): Promise<void> {
  await askBackgroundAccess();
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: LIVE_INTERVAL_S * 1000,
    // Either default would silence a dog that stands at bay.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t("dogs:collar.title"),
      notificationBody: i18n.t("dogs:collar.running"),
      killServiceOnDestroy: false,
    },
  });
}

export async function stopCollarPositions(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}
