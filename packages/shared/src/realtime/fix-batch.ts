/**
 * The live feed's wire format, described in docs/api.md. It is text, since Socket.IO frames binary
 * data with a placeholder that is larger than a whole batch.
 */
import { DOG_STATES, SUBJECT_TYPES, type SubjectFix, type SubjectType } from "../schemas/fix";
import { readSigned, readUnsigned, Writing } from "../tracks/varint";

const UNITS_PER_DEGREE = 1e5;
const ID_LENGTH = 36;
/** 0 for unknown, then 0–100 %. */
const BATTERY_VALUES = 102;

interface Slot {
  subjectType: SubjectType;
  subjectId: string;
  /** Where the subject was first seen. Positions are offsets from it, so no error adds up. */
  lat: number;
  lon: number;
}

/** What one end knows of a hunt's feed. A reader starts a new one at each join. */
export interface Roster {
  /** Tells the batches of hunts on one socket apart. A reader learns it from the opening batch. */
  channel?: number;
  slots: Slot[];
  /** A writer's way from a subject's id to its slot. */
  indexes: Map<string, number>;
}

export function newRoster(channel?: number): Roster {
  return { channel, slots: [], indexes: new Map() };
}

const units = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

/**
 * Packs fixes, adding their subjects to the roster. Slots from `known` on are introduced: by
 * default the new ones, and with 0 all of them, for someone who has just joined.
 */
export function writeFixBatch(
  roster: Roster,
  fixes: Iterable<SubjectFix>,
  now: number,
  known: number = roster.slots.length,
): string {
  const writing = new Writing();
  for (const fix of fixes) {
    let index = roster.indexes.get(fix.subjectId);
    if (index === undefined) {
      const { subjectType, subjectId } = fix;
      index =
        roster.slots.push({ subjectType, subjectId, lat: units(fix.lat), lon: units(fix.lon) }) - 1;
      roster.indexes.set(subjectId, index);
    }
    const slot = roster.slots[index]!;
    const battery = fix.batteryPct === undefined ? 0 : Math.round(fix.batteryPct) + 1;
    const state = fix.state ? DOG_STATES.indexOf(fix.state) + 1 : 0;
    writing.unsigned(index);
    writing.signed(units(fix.lat) - slot.lat);
    writing.signed(units(fix.lon) - slot.lon);
    writing.unsigned(Math.ceil(fix.accuracyM));
    writing.unsigned(Math.max(0, Math.round(now - fix.at)));
    writing.unsigned(state * BATTERY_VALUES + battery);
  }
  const body = writing.take();

  let head = "";
  writing.unsigned(roster.channel ?? 0);
  writing.unsigned(now);
  writing.unsigned(roster.slots.length - known);
  for (const slot of roster.slots.slice(known)) {
    writing.unsigned(SUBJECT_TYPES.indexOf(slot.subjectType));
    head += writing.take() + slot.subjectId;
    writing.signed(slot.lat);
    writing.signed(slot.lon);
  }
  return head + writing.take() + body;
}

export interface FixBatch {
  /** The server's clock when it sent the batch. */
  sentAt: number;
  /** A dog's trail may bring fixes older than its newest: the highest `at` is the marker. */
  fixes: SubjectFix[];
}

/** Returns null for a batch of another hunt. Throws on one that it cannot read: join again. */
export function readFixBatch(roster: Roster, batch: string): FixBatch | null {
  const reading = { text: batch, offset: 0 };
  const channel = readUnsigned(reading);
  roster.channel ??= channel;
  if (channel !== roster.channel) return null;
  const sentAt = readUnsigned(reading);
  for (let count = readUnsigned(reading); count > 0; count--) {
    const subjectType = SUBJECT_TYPES[readUnsigned(reading)];
    if (!subjectType) throw new Error("The fix batch is damaged");
    const subjectId = batch.slice(reading.offset, (reading.offset += ID_LENGTH));
    roster.slots.push({
      subjectType,
      subjectId,
      lat: readSigned(reading),
      lon: readSigned(reading),
    });
  }

  const fixes: SubjectFix[] = [];
  while (reading.offset < batch.length) {
    const slot = roster.slots[readUnsigned(reading)];
    if (!slot) throw new Error("The fix batch names an unknown subject");
    const fix: SubjectFix = {
      subjectType: slot.subjectType,
      subjectId: slot.subjectId,
      lat: (slot.lat + readSigned(reading)) / UNITS_PER_DEGREE,
      lon: (slot.lon + readSigned(reading)) / UNITS_PER_DEGREE,
      accuracyM: readUnsigned(reading),
      at: sentAt - readUnsigned(reading),
    };
    const extras = readUnsigned(reading);
    if (extras % BATTERY_VALUES) fix.batteryPct = (extras % BATTERY_VALUES) - 1;
    if (extras >= BATTERY_VALUES) fix.state = DOG_STATES[Math.floor(extras / BATTERY_VALUES) - 1];
    fixes.push(fix);
  }
  return { sentAt, fixes };
}
