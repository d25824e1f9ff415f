import { exportGpx, importGpx, previewGpx } from "@hgm/shared/api/gpx";
import { ADMINS, call, MEMBERS } from "../support/access-table";

const body = new TextEncoder().encode('<gpx><wpt lat="60.5" lon="15"/></gpx>');

export const rows = [
  call(previewGpx, ADMINS, ({ ground }) => ({ params: { id: ground.id }, body })),
  call(importGpx, ADMINS, ({ ground }) => ({ params: { id: ground.id }, body })),
  call(exportGpx, MEMBERS, ({ ground }) => ({ params: { id: ground.id } })),
];
