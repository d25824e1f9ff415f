// Tells which camera is calling, at each door, and whether it may send.
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { cameras } from "../../db/schema/cameras";
import type { Reception, Sender } from "../../gateways/camera-listeners/listener";
import { hashOfSecret } from "../../lib/device-secret";
import { rateLimit } from "../../lib/rate-limit";
import { Refusal } from "../../lib/refusal";
import { logDelivery } from "./delivery-log";
import { type Channel, refuse, refusedAs, requireSomeTaken, takeFile } from "./intake";
import { takeMail } from "./mail-intake";
import { DeliveryRefusal } from "./refusals";

/** Credentials are typed on a camera's keypad, which is often stuck in capitals. */
const asTyped = (text: string) => text.trim().toLowerCase();
/** Many cameras insist on a mail address as the user name. */
const localPartOf = (address: string) => asTyped(address).split("@")[0] ?? "";

async function cameraWith(ctx: Context, key: "id" | "login" | "mailboxHash", value: string) {
  if (value.includes("\0")) return undefined;
  const [camera] = await ctx.db.select().from(cameras).where(eq(cameras[key], value));
  return camera;
}

/** Anyone who knows a login can fail with it, so only a few failures reach the camera's log. */
const loggedFailures = rateLimit({ burst: 5, perSecond: 1 / 600 });

async function turnAway(ctx: Context, channel: Channel, reason: "camera_login" | "unencrypted") {
  const refusal = new DeliveryRefusal(reason);
  if (loggedFailures.allows(ctx, channel.camera.id)) {
    await logDelivery(ctx, channel.camera, channel.door, refusedAs(refusal));
  }
  return refusal;
}

export async function channelForToken(ctx: Context, id: string, token = ""): Promise<Channel> {
  const camera = await cameraWith(ctx, "id", id);
  if (camera?.tokenHash === hashOfSecret(token)) return { camera, door: "http" };
  if (camera) await turnAway(ctx, { camera, door: "http" }, "camera_login");
  throw new Refusal(401, "unauthorized", "Send the camera's ingest token as bearer.");
}

async function admit(ctx: Context, signedIn: Channel, encrypted: boolean): Promise<Sender> {
  // A connection can outlive its credentials, so each delivery is checked anew.
  async function check(isEncrypted: boolean): Promise<Channel> {
    const camera = await cameraWith(ctx, "id", signedIn.camera.id);
    if (camera?.passwordHash !== signedIn.camera.passwordHash) {
      throw new DeliveryRefusal("camera_login");
    }
    const channel = { ...signedIn, camera };
    if (!isEncrypted && !camera.allowUnencrypted) throw await turnAway(ctx, channel, "unencrypted");
    return channel;
  }

  await check(encrypted);
  return {
    cameraId: signedIn.camera.id,
    async takeFile(name, content, dataEncrypted) {
      requireSomeTaken([await takeFile(ctx, await check(dataEncrypted), { name, content })]);
    },
    takeMail: async (message) => takeMail(ctx, await check(encrypted), message),
    refuseLargeMail: () => refuse(ctx, signedIn, new DeliveryRefusal("mail_too_large")),
  };
}

export function receptionOf(ctx: Context): Reception {
  return {
    async signIn({ door, login, password, encrypted }) {
      const camera = await cameraWith(ctx, "login", localPartOf(login));
      if (!camera) throw new DeliveryRefusal("camera_login");
      if (camera.passwordHash !== hashOfSecret(asTyped(password))) {
        throw await turnAway(ctx, { camera, door }, "camera_login");
      }
      return admit(ctx, { camera, door }, encrypted);
    },
    async findMailbox(address, encrypted) {
      const camera = await cameraWith(ctx, "mailboxHash", hashOfSecret(localPartOf(address)));
      if (!camera)
        throw new Refusal(404, "not_found", "No such camera. This server relays no mail.");
      return admit(ctx, { camera, door: "smtp" }, encrypted);
    },
  };
}
