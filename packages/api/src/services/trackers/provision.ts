import type { Context } from "../../context";
import { trackers } from "../../db/schema/dogs";
import { hashOfSecret, newDeviceSecret } from "../../lib/device-secret";
import { randomCode } from "../../lib/random-code";
import { trackerKey } from "./registry";

export interface NewCollar {
  serial: string;
  /** For the label, and so for the owner. */
  pairingCode: string;
  /** For the firmware alone. */
  secret: string;
}

/** Only hashes are kept, so the result is the one copy of the codes and secrets. */
export async function provisionCollars(ctx: Context, count: number): Promise<NewCollar[]> {
  const collars = Array.from({ length: count }, () => ({
    serial: `HG-${randomCode(4)}-${randomCode(4)}`,
    pairingCode: randomCode(10),
    secret: newDeviceSecret(),
  }));
  await ctx.db.insert(trackers).values(
    collars.map(({ serial, pairingCode, secret }) => ({
      key: trackerKey("own", serial),
      serial,
      kind: "collar" as const,
      codeHash: hashOfSecret(pairingCode),
      secretHash: hashOfSecret(secret),
    })),
  );
  return collars;
}
