import { z } from "zod";
import { instant, latitude, longitude, uuid } from "./common";

export const aimInputSchema = z.object({
  huntId: uuid,
  lat: latitude,
  lon: longitude,
  /** From true north. Compasses overshoot, so 362 is read as 2. */
  bearingDeg: z.number().min(-360).max(720),
  accuracyM: z.number().min(0).max(100_000).optional(),
  ts: instant,
});
export type AimInput = z.infer<typeof aimInputSchema>;

export interface ShotAim {
  huntId: string;
  userId: string;
  lat: number;
  lon: number;
  bearingDeg: number;
  accuracyM: number;
  ts: string;
  expiresAt: string;
}

/** An aim lapses unless it is sent again, so that a phone that died holds no sector. */
export const AIM_LIFETIME_MS = 60_000;
export const AIM_RENEWAL_MS = 20_000;
