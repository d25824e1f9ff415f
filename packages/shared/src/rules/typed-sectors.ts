import { arcDeg } from "../geo/compass";
import type { NoShootSector } from "../schemas/ground";

const SECTOR = /(\d{1,3}) ?[°º˚]? ?[\p{Pd}−] ?(\d{1,3}) ?[°º˚]?/gu;

/** Rounds outwards, since the text is saved back and must never free a direction. */
function inWholeDegrees({ fromDeg, toDeg }: NoShootSector): [number, number] {
  const from = Math.floor(fromDeg);
  const width = Math.max(1, Math.ceil(fromDeg - from + arcDeg(fromDeg, toDeg)));
  if (width >= 360) return [0, 360];
  return [from, from + width > 360 ? from + width - 360 : from + width];
}

/** "40°–95°, 330°–20°" */
export function formatSectors(sectors: readonly NoShootSector[]): string {
  return sectors
    .map(inWholeDegrees)
    .map(([from, to]) => `${from}°–${to}°`)
    .join(", ");
}

/** Reads sectors typed as ranges of whole degrees. Null if any part of the text is something else. */
export function parseSectors(typed: string): NoShootSector[] | null {
  const text = typed.replace(/\s+/g, " ");
  // "10-20,5" leaves a 5 over and is refused, where a guess could narrow a sector.
  if (!/^[ ,;]*$/.test(text.replace(SECTOR, "")) || /\d{4}/.test(text)) return null;
  const sectors = [...text.matchAll(SECTOR)].map(([, from, to]) => ({
    fromDeg: Number(from),
    toDeg: Number(to),
  }));
  const isSector = ({ fromDeg, toDeg }: NoShootSector): boolean =>
    fromDeg <= 360 && toDeg <= 360 && arcDeg(fromDeg, toDeg) > 0;
  return sectors.every(isSector) ? sectors : null;
}
