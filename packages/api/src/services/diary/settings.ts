import { z } from "zod";
import { featureSettings } from "../../context";

export const diarySettings = featureSettings(
  z.object({
    /** The hunting year opens in July in Sweden, April in Norway and Denmark, August in Finland. */
    SEASON_START_MONTH: z.coerce.number().int().min(1).max(12).default(7),
  }),
);
