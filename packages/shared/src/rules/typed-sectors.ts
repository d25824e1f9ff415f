import type { NoShootSector } from "../schemas/ground";

const SECTOR = /(\d{1,3}) ?°? ?[-–—] ?(\d{1,3}) ?°?/g;

/** "40°–95°, 330°–20°" */
export function formatSectors(sectors: readonly NoShootSector[]): string {
  return sectors
    .map(({ fromDeg, toDeg }) => `${Math.floor(fromDeg)}°–${Math.ceil(toDeg)}°`)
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
    fromDeg <= 360 && toDeg <= 360 && fromDeg % 360 !== toDeg % 360;
  return sectors.every(isSector) ? sectors : null;
}
