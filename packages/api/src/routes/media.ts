import { downloadFile, getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import { route } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { linkToMedia } from "../services/media/links";
import { serveFile } from "../services/media/serve-file";
import { storeUpload } from "../services/media/upload";

const uploadsByUser = rateLimit({ burst: 100, perSecond: 2 });

export const mediaRoutes = [
  route(uploadMedia, ({ ctx, userId, upload }) => storeUpload(ctx, userId, upload), {
    rate: uploadsByUser,
  }),
  route(getMediaLink, ({ ctx, userId, params }) => linkToMedia(ctx, userId, params.key)),
  route(downloadFile, ({ ctx, params, http }) => serveFile(ctx, params.token, http.env.incoming)),
];
