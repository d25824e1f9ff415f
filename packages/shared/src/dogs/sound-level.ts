import { LEVEL_INTERVAL_MS } from "./bark-counter";

export interface Level {
  /** In dBFS. Exact digital silence, which no working microphone gives, is -Infinity. */
  levelDb: number;
  /** On the sound's own clock, which does not jump when the phone is busy. */
  atMs: number;
}

/** Turns a microphone's samples, in buffers of any size, into the levels that barks are counted in. */
export function createLevelMeter(
  onLevel: (level: Level) => void,
): (samples: Float32Array, sampleRate: number) => void {
  let energy = 0;
  let count = 0;
  let atMs = 0;
  return (samples, sampleRate) => {
    const perLevel = (sampleRate * LEVEL_INTERVAL_MS) / 1000;
    for (let index = 0; index < samples.length; index++) {
      energy += (samples[index] ?? 0) ** 2;
      if (++count < perLevel) continue;
      onLevel({ levelDb: 10 * Math.log10(energy / count), atMs: (atMs += LEVEL_INTERVAL_MS) });
      energy = 0;
      count = 0;
    }
  };
}
