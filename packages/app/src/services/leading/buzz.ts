import { Vibration } from "react-native";

/** Longer than any other of the app's, so that it is known through a coat without looking. */
const ALARM_PULSES = [0, 900, 200, 900, 200, 900];

export function buzzAlarm(): void {
  Vibration.vibrate(ALARM_PULSES);
}
