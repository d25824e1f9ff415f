import { Vibration } from "react-native";
import chime from "../../../assets/message.wav";
import { useChatAlerts } from "../../stores/chat";

/** Two short pulses, so that it is never taken for the long ones of a safety warning. */
const PATTERN_MS = [0, 120, 100, 120];
const QUIET_AFTER_MS = 3000;
const CHIME_MS = 2000;

let announcedAt = -Infinity;

export function buzz(): void {
  Vibration.vibrate(PATTERN_MS);
}

async function ring(): Promise<void> {
  // Most hunters never turn the sound on, so the first screen does not carry the player.
  const { createAudioPlayer } = await import("expo-audio");
  const player = createAudioPlayer(chime);
  player.play();
  setTimeout(() => player.release(), CHIME_MS);
}

/** Tells of a new message in the ways that the user has chosen, once for a burst. */
export function announce(): void {
  if (Date.now() - announcedAt < QUIET_AFTER_MS) return;
  const { sound, vibrate } = useChatAlerts.getState();
  if (sound || vibrate) announcedAt = Date.now();
  if (vibrate) buzz();
  if (sound) ring().catch(() => {});
}
