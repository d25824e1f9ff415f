import { randomBytes } from "node:crypto";
import type { CameraSecrets } from "@hgm/shared/schemas/cameras";
import type { Context } from "../../context";
import type { CameraRow } from "../../db/schema/cameras";
import { hashOfSecret } from "../../lib/device-secret";
import { randomCode } from "../../lib/random-code";
import { cameraHost } from "./settings";

type Hashes = Pick<CameraRow, "tokenHash" | "passwordHash" | "mailboxHash">;

const lowerCode = (length: number) => randomCode(length).toLowerCase();

export function newLogin(): string {
  return `cam${lowerCode(7)}`;
}

/** Old firmware has room for about 15 characters of password. */
export function newSecrets(ctx: Context): { secrets: CameraSecrets; hashes: Hashes } {
  const [ingestToken, password, mailbox] = [
    randomBytes(24).toString("base64url"),
    lowerCode(14),
    lowerCode(16),
  ];
  return {
    secrets: { ingestToken, password, mailAddress: `${mailbox}@${cameraHost(ctx)}` },
    hashes: {
      tokenHash: hashOfSecret(ingestToken),
      passwordHash: hashOfSecret(password),
      mailboxHash: hashOfSecret(mailbox),
    },
  };
}
