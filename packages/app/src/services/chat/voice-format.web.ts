import { VOICE_NOTE_MAX_S } from "@hgm/shared/schemas/media";
import type { RecordingStartOptions } from "expo-audio";
import type { VoiceDraft } from "../../stores/chat-drafts";
import { readFile } from "../files/read-file";

const SAMPLE_RATE = 22_050;
const KILOBITS_PER_SECOND = 32;
const SAMPLES_AT_A_TIME = 5 * SAMPLE_RATE;

/** A browser's recorder cannot be stopped twice, so the note is cut to length in encoding. */
export const RECORDER_LIMIT: RecordingStartOptions = {};

/** Fetches the encoder, so that a note can still be made once coverage is gone. */
export async function prepareEncoder(): Promise<void> {
  await import("wasm-media-encoders");
}

/** Chromium and Firefox record Opus, which iPhones may not play, so it is encoded again as MP3. */
export async function portableVoice(recording: VoiceDraft): Promise<VoiceDraft> {
  const encoder = await (await import("wasm-media-encoders")).createMp3Encoder();
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const sound = await decoder.decodeAudioData(await readFile(recording.uri));
  URL.revokeObjectURL(recording.uri);
  const samples = sound.getChannelData(0).subarray(0, VOICE_NOTE_MAX_S * SAMPLE_RATE);

  encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE, bitrate: KILOBITS_PER_SECOND });
  // The encoder reuses its buffer, so each part is copied.
  const parts: BlobPart[] = [];
  for (let at = 0; at < samples.length; at += SAMPLES_AT_A_TIME) {
    parts.push(new Uint8Array(encoder.encode([samples.subarray(at, at + SAMPLES_AT_A_TIME)])));
    await new Promise((resume) => setTimeout(resume));
  }
  parts.push(new Uint8Array(encoder.finalize()));

  const uri = URL.createObjectURL(new Blob(parts, { type: "audio/mpeg" }));
  return { uri, durationS: samples.length / SAMPLE_RATE };
}
