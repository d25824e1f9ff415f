import type { Burst } from "@hgm/shared/schemas/camera-media";

export interface GalleryRow {
  key: string;
  /** On the first row of each day. */
  day?: string;
  bursts: Burst[];
}

/** Lays bursts out in rows, with each day starting a row of its own. */
export function galleryRows(bursts: readonly Burst[], columns: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  const placed = new Set<string>();
  let lastDay: string | undefined;
  for (const burst of bursts) {
    // A burst that grows between two pages can be on both.
    if (placed.has(burst.id)) continue;
    placed.add(burst.id);
    const day = burst.localTime.slice(0, 10);
    const row = rows[rows.length - 1];
    if (row && day === lastDay && row.bursts.length < columns) row.bursts.push(burst);
    else rows.push({ key: burst.id, day: day === lastDay ? undefined : day, bursts: [burst] });
    lastDay = day;
  }
  return rows;
}
