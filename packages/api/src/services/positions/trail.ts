import { DOG_STATES, TRAIL_MS, type SubjectFix } from "@hgm/shared/schemas/fix";

/** A fix a second for the length of a trail. */
const MAX_FIXES = TRAIL_MS / 1000;
/** Time, latitude, longitude, accuracy, battery and state. */
const NUMBERS = 6;
const UNKNOWN = -1;

/** A dog's recent fixes in time order, as bare numbers: a full server holds half a million. */
export class Trail {
  private readonly numbers: number[] = [];

  /** False for a fix that is too old, or that it has already. */
  add({ at, lat, lon, accuracyM, batteryPct, state }: SubjectFix, now: number): boolean {
    const { numbers } = this;
    let place = numbers.length;
    while (place > 0 && numbers[place - NUMBERS]! > at) place -= NUMBERS;
    if (at < now - TRAIL_MS || (place > 0 && numbers[place - NUMBERS] === at)) return false;
    const stateIndex = state ? DOG_STATES.indexOf(state) : UNKNOWN;
    const later = place < numbers.length ? numbers.splice(place) : undefined;
    numbers.push(at, lat, lon, accuracyM, batteryPct ?? UNKNOWN, stateIndex);
    if (later) numbers.push(...later);

    let spent = Math.max(0, numbers.length - MAX_FIXES * NUMBERS);
    while (numbers[spent]! < now - TRAIL_MS) spent += NUMBERS;
    if (spent > 0) numbers.splice(0, spent);
    return true;
  }

  /** Those that still belong on the map and are older than the dog's newest. Each is good until the next. */
  *before(newest: SubjectFix, now: number): Generator<SubjectFix> {
    const { numbers } = this;
    const { subjectId, lat, lon, accuracyM, at } = newest;
    const fix: SubjectFix = {
      subjectType: "dog",
      subjectId,
      lat,
      lon,
      accuracyM,
      at,
      batteryPct: undefined,
      state: undefined,
    };
    for (let place = 0; place < numbers.length; place += NUMBERS) {
      fix.at = numbers[place]!;
      if (fix.at < now - TRAIL_MS || fix.at >= at) continue;
      fix.lat = numbers[place + 1]!;
      fix.lon = numbers[place + 2]!;
      fix.accuracyM = numbers[place + 3]!;
      const batteryPct = numbers[place + 4]!;
      const state = numbers[place + 5]!;
      fix.batteryPct = batteryPct === UNKNOWN ? undefined : batteryPct;
      fix.state = state === UNKNOWN ? undefined : DOG_STATES[state];
      yield fix;
    }
  }
}
