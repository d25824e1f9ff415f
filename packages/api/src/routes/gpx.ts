import { exportGpx, importGpx, previewGpx } from "@hgm/shared/api/gpx";
import { fileReply } from "../http/replies";
import { route } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { exportStands } from "../services/gpx/export";
import { importFile } from "../services/gpx/import";
import { previewOf, receiveFile } from "../services/gpx/receive";

const UPLOAD = { rate: rateLimit({ burst: 100, perSecond: 1 }) };

export const gpxRoutes = [
  route(
    previewGpx,
    ({ ctx, userId, params, upload }) => receiveFile(ctx, userId, params.id, upload, previewOf),
    UPLOAD,
  ),
  route(
    importGpx,
    ({ ctx, userId, params, upload, query }) =>
      receiveFile(ctx, userId, params.id, upload, (file) =>
        importFile(ctx, userId, params.id, file, query),
      ),
    UPLOAD,
  ),
  route(exportGpx, async ({ ctx, userId, params }) => {
    const { name, gpx } = await exportStands(ctx, userId, params.id);
    return fileReply(gpx, `${exportGpx.download}; charset=utf-8`, `${name}.gpx`);
  }),
];
