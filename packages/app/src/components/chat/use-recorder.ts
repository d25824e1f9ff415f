import { VOICE_NOTE_MAX_S } from "@hgm/shared/schemas/media";
import {
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from "expo-audio";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { i18n } from "../../i18n/i18n";
import { setRecordingMode, stopPlayback } from "../../services/chat/player";
import { portableVoice, prepareEncoder, RECORDER_LIMIT } from "../../services/chat/voice-format";
import type { VoiceDraft } from "../../stores/chat-drafts";

/** Speech in mono AAC: a minute is 240 kB. */
const SPEECH: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: { mimeType: "audio/webm", bitsPerSecond: 64_000 },
};
const SHORTEST_S = 0.5;

/** A recording that hit the `limit` or was `interrupted` is kept, and never sent unasked. */
export type Ending = "send" | "limit" | "interrupted" | "discard";

export interface Recorder {
  phase: "idle" | "starting" | "recording" | "saving";
  startedAt: number;
  start(): void;
  end(ending: Ending): void;
}

interface RecorderEvents {
  onNote(note: VoiceDraft, ending: Exclude<Ending, "discard">): void;
  onProblem(text: string): void;
}

export function useRecorder(events: RecorderEvents): Recorder {
  const device = useAudioRecorder(SPEECH);
  const [shown, show] = useState<Pick<Recorder, "phase" | "startedAt">>({
    phase: "idle",
    startedAt: 0,
  });
  /** Set from the start until the note is made. It ends the recording. */
  const finish = useRef<((ending: Ending) => void) | null>(null);

  async function record(ended: Promise<Ending>): Promise<void> {
    show({ phase: "starting", startedAt: 0 });
    stopPlayback();
    if (!(await requestRecordingPermissionsAsync()).granted) {
      return events.onProblem(i18n.t("chat:errors.microphone_denied"));
    }
    await prepareEncoder();
    await setRecordingMode(true);
    // With the options given again, iOS makes a new file and leaves the last note alone.
    await device.prepareToRecordAsync(SPEECH);
    device.record(RECORDER_LIMIT);
    const startedAt = Date.now();
    show({ phase: "recording", startedAt });

    const limit = setTimeout(() => finish.current?.("limit"), VOICE_NOTE_MAX_S * 1000);
    const away = AppState.addEventListener("change", (state) => {
      if (state === "background") finish.current?.("interrupted");
    });
    const ending = await ended;
    clearTimeout(limit);
    away.remove();

    show({ phase: "saving", startedAt });
    const durationS = Math.min(VOICE_NOTE_MAX_S, (Date.now() - startedAt) / 1000);
    await device.stop();
    await setRecordingMode(false);
    if (ending === "discard") return;
    if (durationS < SHORTEST_S || !device.uri) {
      return events.onProblem(i18n.t("chat:errors.voice_too_short"));
    }
    const note = await portableVoice({ uri: device.uri, durationS });
    events.onNote({ ...note, atLimit: ending === "limit" }, ending);
  }

  useEffect(() => {
    prepareEncoder().catch(() => {});
    return () => finish.current?.("discard");
  }, []);

  return {
    ...shown,
    start() {
      if (finish.current) return;
      record(new Promise((resolve) => (finish.current = resolve)))
        .catch(() => events.onProblem(i18n.t("chat:errors.recording_failed")))
        .finally(() => {
          finish.current = null;
          show({ phase: "idle", startedAt: 0 });
        });
    },
    end: (ending) => finish.current?.(ending),
  };
}
