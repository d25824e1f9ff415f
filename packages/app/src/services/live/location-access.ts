import * as Location from "expo-location";
import { type LocationAccess, useOwnPosition } from "../../stores/own-position";

async function accessFrom(answer: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (answer.status === Location.PermissionStatus.UNDETERMINED) return "unasked";
  if (answer.status === Location.PermissionStatus.DENIED) return "denied";
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const isRough = answer.android?.accuracy === "coarse" || answer.ios?.accuracy === "reduced";
  return isRough ? "coarse" : "granted";
}

async function note(answer: Promise<Location.LocationPermissionResponse>): Promise<LocationAccess> {
  // A browser has no location at all on a page without HTTPS.
  const access = await answer.then(accessFrom).catch((): LocationAccess => "denied");
  useOwnPosition.setState({ access });
  return access;
}

export function checkLocationAccess(): Promise<LocationAccess> {
  return note(Location.getForegroundPermissionsAsync());
}

export function askLocationAccess(): Promise<LocationAccess> {
  return note(Location.requestForegroundPermissionsAsync());
}
