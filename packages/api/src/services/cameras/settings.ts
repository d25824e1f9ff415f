import { z } from "zod";
import { type Context, featureSettings } from "../../context";
import { portSetting } from "../../settings";

const portRange = z
  .string()
  .regex(/^\d+ ?- ?\d+$/, "Must be a range such as 50000-50099")
  .transform((text) => text.split("-"))
  .pipe(z.tuple([z.coerce.number<string>().min(1), z.coerce.number<string>().max(65_535)]))
  .refine(([first, last]) => first <= last, "Must name the lower port first");

export const cameraSettings = featureSettings(
  z
    .object({
      SMTP_PORT: portSetting.optional(),
      SMTPS_PORT: portSetting.optional(),
      FTP_PORT: portSetting.optional(),
      FTPS_PORT: portSetting.optional(),
      FTP_PASSIVE_PORTS: portRange.prefault("50000-50099"),
      FTP_PUBLIC_IP: z.ipv4().optional(),
      CAMERA_HOST: z.hostname().optional(),
      CAMERA_TLS_CERT: z.string().optional(),
      CAMERA_TLS_KEY: z.string().optional(),
      CAMERA_STORAGE_GB: z.coerce.number().positive().default(50),
    })
    .refine((given) => !given.CAMERA_TLS_CERT === !given.CAMERA_TLS_KEY, {
      path: ["CAMERA_TLS_CERT"],
      message: "Set it together with CAMERA_TLS_KEY",
    })
    .refine(
      (given) => given.CAMERA_TLS_CERT || (given.SMTPS_PORT ?? given.FTPS_PORT) === undefined,
      {
        path: ["CAMERA_TLS_CERT"],
        message: "SMTPS_PORT and FTPS_PORT need a certificate",
      },
    ),
);

export function allowanceBytes(ctx: Context): number {
  return Math.round(cameraSettings(ctx).CAMERA_STORAGE_GB * 1e9);
}

/** The name at which cameras reach the mail and FTP listeners. */
export function cameraHost({ server }: Context): string {
  return cameraSettings(server).CAMERA_HOST ?? new URL(server.publicUrl).hostname;
}
