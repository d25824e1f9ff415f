import { deflateRawSync, inflateRawSync } from "node:zlib";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { DOG_STATES, type SubjectFix } from "@hgm/shared/schemas/fix";
import { decodeColumns, encodeColumns } from "@hgm/shared/tracks/columns";

export type ArchivedFix = Placed & Pick<SubjectFix, "batteryPct" | "state">;

/** About a centimetre, which is the resolution of a satellite receiver's own output. */
export const UNITS_PER_DEGREE = 1e7;
export const UNITS_PER_METRE = 100;

/** Every fix of a track, as deflated columns. */
export function writeArchive(fixes: ArchivedFix[]): Buffer {
  return deflateRawSync(
    encodeColumns([
      fixes.map((fix) => fix.at),
      fixes.map((fix) => Math.round(fix.lat * UNITS_PER_DEGREE)),
      fixes.map((fix) => Math.round(fix.lon * UNITS_PER_DEGREE)),
      fixes.map((fix) => Math.round(fix.accuracyM * UNITS_PER_METRE)),
      fixes.map((fix) => fix.batteryPct ?? -1),
      fixes.map((fix) => (fix.state ? DOG_STATES.indexOf(fix.state) : -1)),
    ]),
  );
}

export function readArchive(archive: Uint8Array): ArchivedFix[] {
  return fixesInColumns(decodeColumns(inflateRawSync(archive).toString()));
}

export function fixesInColumns([times = [], ...columns]: number[][]): ArchivedFix[] {
  return times.map((at, index) => {
    const [lat = 0, lon = 0, accuracy = 0, battery = -1, state = -1] = columns.map(
      (column) => column[index],
    );
    return {
      at,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      accuracyM: accuracy / UNITS_PER_METRE,
      batteryPct: battery < 0 ? undefined : battery,
      state: DOG_STATES[state],
    };
  });
}
