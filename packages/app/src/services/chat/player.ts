import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { create } from "zustand";

export interface Playback {
  noteId: string;
  state: "loading" | "playing" | "paused" | "failed";
  atS: number;
}

const PROGRESS_EVERY_MS = 200;

/** One note plays at a time, and only when the user asks for it. */
export const usePlayback = create<{ now?: Playback }>(() => ({}));

let player: AudioPlayer | undefined;

/** iOS resets every field that is left out, and plays through the earpiece while it may record. */
export function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}

export function stopPlayback(): void {
  player?.pause();
  player?.release();
  player = undefined;
  usePlayback.setState({ now: undefined });
}

function change(fields: Partial<Playback>): void {
  usePlayback.setState(({ now }) => ({ now: now && { ...now, ...fields } }));
}

export async function togglePlayback(
  noteId: string,
  findUri: () => Promise<string>,
): Promise<void> {
  const { now } = usePlayback.getState();
  if (now?.noteId === noteId && now.state !== "failed") {
    if (!player) return stopPlayback();
    if (now.state === "playing") player.pause();
    else player.play();
    return change({ state: now.state === "playing" ? "paused" : "playing" });
  }

  stopPlayback();
  const asked: Playback = { noteId, state: "loading", atS: 0 };
  usePlayback.setState({ now: asked });
  const isStillWanted = (): boolean => usePlayback.getState().now === asked;
  try {
    const uri = await findUri();
    if (isStillWanted()) await setRecordingMode(false);
    if (isStillWanted()) play(uri);
  } catch {
    if (isStillWanted()) change({ state: "failed" });
  }
}

function play(uri: string): void {
  const own = createAudioPlayer({ uri }, { updateInterval: PROGRESS_EVERY_MS });
  player = own;
  own.addListener("playbackStatusUpdate", ({ didJustFinish, error, currentTime }) => {
    if (player !== own) return;
    if (didJustFinish) stopPlayback();
    else change(error ? { state: "failed" } : { atS: currentTime });
  });
  own.play();
  change({ state: "playing" });
}
