import type { profileSchema, User } from "@hgm/shared/schemas/account";
import { eq, inArray } from "drizzle-orm";
import type { z } from "zod";
import { inTransaction, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { readTogether } from "../../lib/read-together";
import { notFound } from "../../lib/refusal";

export type UserRow = typeof users.$inferSelect;

export function toUser({ id, displayName, email, tier, createdAt }: UserRow): User {
  return { id, displayName, email, tier, createdAt: createdAt.toISOString() };
}

const userRows = readTogether(
  ({ db }, ids) => db.select().from(users).where(inArray(users.id, ids)),
  ({ id }) => id,
);

export async function readUser(ctx: Context, userId: string): Promise<User> {
  const [row] = await userRows(ctx, userId);
  if (!row) throw notFound("user");
  return toUser(row);
}

export async function changeProfile(
  ctx: Context,
  userId: string,
  change: z.output<typeof profileSchema>,
): Promise<User> {
  await inTransaction(ctx, async (ctx) => {
    await ctx.db
      .update(users)
      .set({ ...change, id: userId })
      .where(eq(users.id, userId));
    if (change.displayName)
      for (const feature of ctx.features) await feature.userRenamed?.(ctx, userId);
  });
  return readUser(ctx, userId);
}
