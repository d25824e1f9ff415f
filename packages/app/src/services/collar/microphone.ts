import { AudioModule, requestRecordingPermissionsAsync } from "expo-audio";

/** Streams the microphone's samples to memory, never to a file. Resolves to what stops it. */
export async function openMicrophone(
  onSamples: (samples: Float32Array, sampleRate: number) => void,
): Promise<() => void> {
  if (!(await requestRecordingPermissionsAsync()).granted) throw new Error("No microphone access");
  const stream = new AudioModule.AudioStream({
    sampleRate: 16_000,
    channels: 1,
    encoding: "float32",
  });
  const listener = stream.addListener("audioStreamBuffer", ({ data, sampleRate }) =>
    onSamples(new Float32Array(data), sampleRate),
  );
  const close = (): void => {
    listener.remove();
    stream.stop();
    stream.release();
  };
  await stream.start().catch((error: unknown) => {
    close();
    throw error;
  });
  return close;
}
