/** Ends the codes by which someone who loses a right could get it back. */
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { invites } from "../../db/schema/hunts";

/** Someone who is removed may hold a code for many. So every code that anyone has used ends. */
export async function revokeUsedInvites(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.delete(invites).where(and(which, gt(invites.uses, 0)));
}

/** An invite is its maker's say-so, and goes with their role. */
export async function revokeInvitesBy(
  ctx: Context,
  groundId: string,
  userId: string,
): Promise<void> {
  await ctx.db
    .delete(invites)
    .where(and(eq(invites.groundId, groundId), eq(invites.createdBy, userId)));
}

/** For when another removes or demotes an admin, who could read every code of the ground. */
export async function revokeAllInvites(ctx: Context, groundId: string): Promise<void> {
  await ctx.db.delete(invites).where(eq(invites.groundId, groundId));
}
