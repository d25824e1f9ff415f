import { type CameraReport, plausibleReport } from "@hgm/shared/rules/cameras/status-report";
import { type WallTime, wallTimeOf } from "@hgm/shared/rules/cameras/wall-clock";

export interface ReconyxNote {
  time: WallTime | null;
  timeLapse: boolean;
  report: CameraReport;
}

/** Byte offsets of little-endian words. Six words from `second` give second to year. */
const HYPERFIRE = { trigger: 12, second: 22, celsius: 40, millivolts: 84 };
const HYPERFIRE_2 = { trigger: 52, second: 62, celsius: 80, millivolts: undefined };
const NOTE_BYTES = 86;

/** Older Reconyx cameras write their time nowhere but in this maker note. */
export function readReconyxNote(note: Buffer | undefined): ReconyxNote | null {
  if (!note || note.length < NOTE_BYTES) return null;
  const layout =
    note.toString("latin1", 0, 9) === "RECONYXH2"
      ? HYPERFIRE_2
      : note.readUInt16LE(0) === 0xf101 && HYPERFIRE;
  if (!layout) return null;

  const [second, minute, hour, month, day, year] = [0, 2, 4, 6, 8, 10].map((at) =>
    note.readUInt16LE(layout.second + at),
  );
  const volts = layout.millivolts ? note.readUInt16LE(layout.millivolts) / 1000 : 0;
  return {
    time: wallTimeOf([year, month, day, hour, minute, second]),
    timeLapse: note.toString("latin1", layout.trigger, layout.trigger + 1) === "T",
    report: plausibleReport({ temperatureC: note.readInt16LE(layout.celsius), batteryV: volts }),
  };
}
