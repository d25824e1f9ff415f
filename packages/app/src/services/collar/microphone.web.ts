/** A browser's voice filters would flatten the very leaps that barks are told by. */
const UNFILTERED = { autoGainControl: false, noiseSuppression: false, echoCancellation: false };
const BUFFER_SAMPLES = 4096;

export async function openMicrophone(
  onSamples: (samples: Float32Array, sampleRate: number) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
  const audio = new AudioContext();
  // A worklet would need a script file of its own. This node's output stays silent.
  const tap = audio.createScriptProcessor(BUFFER_SAMPLES, 1, 1);
  tap.onaudioprocess = ({ inputBuffer }) =>
    onSamples(inputBuffer.getChannelData(0), audio.sampleRate);
  audio.createMediaStreamSource(stream).connect(tap);
  tap.connect(audio.destination);
  return () => {
    for (const track of stream.getTracks()) track.stop();
    void audio.close();
  };
}
