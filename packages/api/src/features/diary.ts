import { diaryRoutes } from "../routes/diary";
import { enterInDiary } from "../services/diary/finished-hunt";
import { packTracksJob } from "../services/diary/pack";
import { diarySettings } from "../services/diary/settings";
import { tracksOwnedBy } from "../services/diary/tracks";
import type { Feature } from "./feature";

export const diaryFeature: Feature = {
  routes: diaryRoutes,
  jobs: [packTracksJob],
  settings: diarySettings,
  async huntStepped(ctx, hunt) {
    if (hunt.status === "finished") await enterInDiary(ctx, hunt);
  },
  exportUser: async (ctx, userId) => ({ tracks: await tracksOwnedBy(ctx, userId) }),
};
