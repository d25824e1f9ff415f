import type { profileSchema, User } from "@hgm/shared/schemas/account";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { notFound } from "../../lib/refusal";
import { announceHunt } from "../hunts/announce";
import { huntIdsOf } from "../hunts/read";

export type UserRow = typeof users.$inferSelect;

export function toUser({ id, displayName, email, tier, createdAt }: UserRow): User {
  return { id, displayName, email, tier, createdAt: createdAt.toISOString() };
}

export async function readUser(ctx: Context, userId: string): Promise<User> {
  const [row] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!row) throw notFound("user");
  return toUser(row);
}

export async function changeProfile(
  ctx: Context,
  userId: string,
  change: z.output<typeof profileSchema>,
): Promise<User> {
  await ctx.db
    .update(users)
    .set({ ...change, id: userId })
    .where(eq(users.id, userId));
  if (change.displayName)
    for (const huntId of await huntIdsOf(ctx, userId)) await announceHunt(ctx, huntId);
  return readUser(ctx, userId);
}
