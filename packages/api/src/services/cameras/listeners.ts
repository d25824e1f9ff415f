import { readFile } from "node:fs/promises";
import { createSecureContext, type SecureContextOptions } from "node:tls";
import { type Context, perServer } from "../../context";
import { listenForFtp } from "../../gateways/camera-listeners/ftp";
import { listenForMail } from "../../gateways/camera-listeners/smtp";
import { SetupError } from "../../lib/setup-error";
import { receptionOf } from "./reception";
import { cameraHost, cameraSettings } from "./settings";

const PORT_SETTINGS = ["SMTP_PORT", "SMTPS_PORT", "FTP_PORT", "FTPS_PORT"] as const;

/** The ports that are listened on. They differ from the settings where those say 0. */
export const listeningPorts = perServer(
  (): Partial<Record<(typeof PORT_SETTINGS)[number], number>> => ({}),
);

async function certificateOf(ctx: Context): Promise<SecureContextOptions | undefined> {
  const { CAMERA_TLS_CERT, CAMERA_TLS_KEY } = cameraSettings(ctx);
  if (!CAMERA_TLS_CERT || !CAMERA_TLS_KEY) return undefined;
  try {
    const [cert, key] = await Promise.all([readFile(CAMERA_TLS_CERT), readFile(CAMERA_TLS_KEY)]);
    const tls = { cert, key, minVersion: "TLSv1.2" } as const;
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new SetupError(`CAMERA_TLS_CERT and CAMERA_TLS_KEY must name PEM files. (${error})`);
  }
}

/** They keep nothing between connections, so every server can run its own. */
export async function startListeners(ctx: Context): Promise<void> {
  const settings = cameraSettings(ctx);
  const common = {
    host: ctx.settings.HOST,
    name: cameraHost(ctx),
    tls: await certificateOf(ctx),
    reception: receptionOf(ctx),
    passivePorts: settings.FTP_PASSIVE_PORTS,
    publicIp: settings.FTP_PUBLIC_IP,
    onFault: (err: unknown) => ctx.log.error({ err }, "a camera's delivery failed"),
  };
  for (const setting of PORT_SETTINGS) {
    const port = settings[setting];
    if (port === undefined) continue;
    const listen = setting.startsWith("SMTP") ? listenForMail : listenForFtp;
    const listener = await listen({
      ...common,
      port,
      implicitTls: setting.endsWith("S_PORT"),
    }).catch((error: Error) => {
      throw new SetupError(
        `Cannot listen on ${common.host}:${port}. Check ${setting}. (${error.message})`,
      );
    });
    listeningPorts(ctx)[setting] = listener.port;
    ctx.onStop(listener.close);
  }
}
