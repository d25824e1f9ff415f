import { DAY_MS, MINUTE_MS } from "../../time";
import { type CameraClock, instantOf, type WallTime, wallTimeOf } from "./wall-clock";

export const TIME_SOURCES = ["exif", "makerNote", "video", "fileName", "mail", "receipt"] as const;
export type TimeSource = (typeof TIME_SOURCES)[number];

/** `ahead` and `behind` are a wrong clock; `missing` is a file from a card that holds no time. */
export const DOUBTS = ["ahead", "behind", "missing"] as const;
export type Doubt = (typeof DOUBTS)[number];

/** Clocks drift by minutes in a season. More than this is a wrong setting. */
const DRIFT_MS = 15 * MINUTE_MS;
/** A camera that was out of coverage sends its backlog days late, and is right about the times. */
const LONGEST_DELAY_MS = 7 * DAY_MS;
/** Cards stay out for a season, so only older pictures are suspected of a reset clock. */
const LONGEST_CARD_MS = 400 * DAY_MS;

const YEAR_FIRST =
  /(?<!\d)(20\d\d)[-_.]?(\d\d)[-_.]?(\d\d)[-_ T]?(\d\d)[-_.:]?(\d\d)[-_.:]?(\d\d)(?!\d)/;
/** Swift Enduro puts the day first, after the modem's 15-digit IMEI. */
const AFTER_IMEI = /(?<!\d)\d{15}-(\d\d)(\d\d)(20\d\d)(\d\d)(\d\d)(\d\d)(?!\d)/;

export function timeInName(name: string): WallTime | null {
  const dayFirst = AFTER_IMEI.exec(name);
  if (dayFirst) return wallTimeOf([dayFirst[3], dayFirst[2], dayFirst[1], ...dayFirst.slice(4)]);
  const yearFirst = YEAR_FIRST.exec(name);
  return yearFirst && wallTimeOf(yearFirst.slice(1));
}

export interface TimeEvidence {
  /** What the file says of itself, and its offset from UTC in the rare file that has one. */
  embedded?: { time: WallTime; source: TimeSource; offsetMs?: number };
  fileName?: string;
  mailSubject?: string;
  mailDate?: number;
  receivedAt: number;
}

export interface CaptureTime {
  cameraTime: WallTime | null;
  source: TimeSource;
  takenAt: number;
}

/** Takes the best evidence there is: the file, its name, the mail, then the receipt. */
export function captureTimeOf(evidence: TimeEvidence, clock: CameraClock): CaptureTime {
  const { embedded, fileName, mailSubject, mailDate, receivedAt } = evidence;
  if (embedded) {
    const takenAt =
      embedded.offsetMs === undefined
        ? instantOf(embedded.time, clock)
        : Date.parse(`${embedded.time}Z`) - embedded.offsetMs;
    return { cameraTime: embedded.time, source: embedded.source, takenAt };
  }
  const named = timeInName(fileName ?? "");
  if (named) return { cameraTime: named, source: "fileName", takenAt: instantOf(named, clock) };
  const titled = timeInName(mailSubject ?? "");
  if (titled) return { cameraTime: titled, source: "mail", takenAt: instantOf(titled, clock) };
  if (mailDate !== undefined && mailDate <= receivedAt && isRecent(mailDate, receivedAt)) {
    return { cameraTime: null, source: "mail", takenAt: mailDate };
  }
  return { cameraTime: null, source: "receipt", takenAt: receivedAt };
}

/** Whether a picture that a camera sent by itself can have been taken then. */
export function isRecent(takenAt: number, receivedAt: number): boolean {
  return takenAt <= receivedAt + DRIFT_MS && takenAt >= receivedAt - LONGEST_DELAY_MS;
}

export interface Arrival {
  receivedAt: number;
  fromCard: boolean;
  /** The same card held a picture from shortly before this one, whose clock had been reset. */
  followsReset?: boolean;
}

export function doubtOf(time: CaptureTime, arrival: Arrival): Doubt | null {
  const { receivedAt, fromCard, followsReset } = arrival;
  if (time.cameraTime === null) return fromCard ? "missing" : null;
  if (isRecent(time.takenAt, receivedAt)) return null;
  if (time.takenAt > receivedAt) return "ahead";
  if (!fromCard) return "behind";
  if (receivedAt - time.takenAt < LONGEST_CARD_MS) return null;
  // A clock that lost power starts again on 1 January of its firmware's year.
  const looksReset = time.cameraTime < "2001" || time.cameraTime.slice(5, 10) <= "01-03";
  return looksReset || followsReset ? "behind" : null;
}
