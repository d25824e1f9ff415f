import { hash, randomBytes } from "node:crypto";

export function newDeviceSecret(): string {
  return randomBytes(24).toString("hex");
}

/** A device's secret is random, not chosen, so a quick hash is enough. */
export function hashOfSecret(secret: string): string {
  return hash("sha256", secret);
}
