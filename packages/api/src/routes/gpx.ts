import { exportGpx, importGpx, previewGpx } from "@hgm/shared/api/gpx";
import { fileReply } from "../http/replies";
import { route } from "../http/route";
import { exportStands } from "../services/gpx/export";
import { importFile, previewFile } from "../services/gpx/import";

export const gpxRoutes = [
  route(previewGpx, ({ ctx, userId, params, upload }) =>
    previewFile(ctx, userId, params.id, upload),
  ),
  route(importGpx, ({ ctx, userId, params, upload, query }) =>
    importFile(ctx, userId, params.id, upload, query),
  ),
  route(exportGpx, async ({ ctx, userId, params }) => {
    const { name, gpx } = await exportStands(ctx, userId, params.id);
    return fileReply(gpx, `${exportGpx.download}; charset=utf-8`, `${name}.gpx`);
  }),
];
