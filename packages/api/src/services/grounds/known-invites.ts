import { and, gt, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { invites } from "../../db/schema/hunts";

/** Someone who is removed may hold a code for many. So every code that anyone has used ends. */
export async function revokeUsedInvites(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.delete(invites).where(and(which, gt(invites.uses, 0)));
}
