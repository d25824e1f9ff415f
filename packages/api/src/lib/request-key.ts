import { createHash, randomUUID } from "node:crypto";

/**
 * The id of what a call creates. A repeat with the same key gets the same id, so the primary key
 * stops a second row. The scope keeps a caller from choosing an id, or meeting another's.
 */
export function idFor(requestKey: string | undefined, ...scope: string[]): string {
  if (!requestKey) return randomUUID();
  const hex = createHash("sha256")
    .update([requestKey, ...scope].join().toLowerCase())
    .digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}
