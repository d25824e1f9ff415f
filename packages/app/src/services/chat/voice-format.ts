import { VOICE_NOTE_MAX_S } from "@hgm/shared/schemas/media";
import type { RecordingStartOptions } from "expo-audio";
import type { VoiceDraft } from "../../stores/chat-drafts";

/** The recorder ends itself too, since a busy phone may be late with the app's own timer. */
export const RECORDER_LIMIT: RecordingStartOptions = { forDuration: VOICE_NOTE_MAX_S };

export async function prepareEncoder(): Promise<void> {}

/** Phones record AAC, which plays everywhere as it is. */
export async function portableVoice(recording: VoiceDraft): Promise<VoiceDraft> {
  return recording;
}
