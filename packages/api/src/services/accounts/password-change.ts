import { createHash } from "node:crypto";
import type { Session } from "@hgm/shared/schemas/account";
import { and, eq } from "drizzle-orm";
import { type Context, inTransaction } from "../../context";
import { users } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import { hashPassword } from "./passwords";
import { closeSessionsOf, openSession } from "./sessions";
import { checkPassword } from "./sign-in";
import { readToken, signToken } from "./tokens";
import { readUser, type UserRow } from "./users";

export const RESET_LINK_HOURS = 24;
const RESET_PURPOSE = "password reset";

const WRONG = "The password is wrong.";
const WRONG_PASSWORD = new Refusal(403, "wrong_password", WRONG, [
  { field: "password", message: WRONG },
]);
const RESET_EXPIRED = new Refusal(
  410,
  "reset_expired",
  "This link has been used or has expired. Ask for a new one.",
);

/** For what a borrowed, unlocked phone must not be enough to do. */
export async function requirePassword(
  ctx: Context,
  userId: string,
  password: string,
): Promise<UserRow> {
  const user = await checkPassword(ctx, (await readUser(ctx, userId)).email, password);
  if (!user) throw WRONG_PASSWORD;
  return user;
}

/** False when the password has changed since `user` was read. */
async function replacePassword(
  ctx: Context,
  user: UserRow,
  password: string,
  keptSessionId?: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return inTransaction(ctx, async (ctx) => {
    const { rowCount } = await ctx.db
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)));
    if (rowCount) await closeSessionsOf(ctx, user.id, keptSessionId);
    return Boolean(rowCount);
  });
}

export async function changeOwnPassword(
  ctx: Context,
  caller: { userId: string; sessionId: string },
  change: { password: string; newPassword: string },
): Promise<void> {
  const user = await requirePassword(ctx, caller.userId, change.password);
  if (!(await replacePassword(ctx, user, change.newPassword, caller.sessionId)))
    throw WRONG_PASSWORD;
}

/** A link names the password that it replaces, so that it works once and needs no table. */
const stampOf = (user: UserRow): string =>
  createHash("sha256").update(user.passwordHash).digest("base64url").slice(0, 22);

export async function makeResetLink(ctx: Context, email: string): Promise<string> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!user) throw new Refusal(404, "not_found", `No account has the address ${email}.`);
  const token = await signToken(
    ctx,
    RESET_PURPOSE,
    { sub: user.id, stamp: stampOf(user) },
    RESET_LINK_HOURS * 3600,
  );
  // A browser sends no fragment, which keeps the token out of every proxy's log.
  return `${ctx.publicUrl}/app/reset#${token}`;
}

export async function resetByLink(
  ctx: Context,
  token: string,
  newPassword: string,
): Promise<Session> {
  const claims = await readToken<{ sub: string; stamp: string }>(ctx, RESET_PURPOSE, token);
  const [user] = claims ? await ctx.db.select().from(users).where(eq(users.id, claims.sub)) : [];
  if (!user || stampOf(user) !== claims?.stamp) throw RESET_EXPIRED;
  if (!(await replacePassword(ctx, user, newPassword))) throw RESET_EXPIRED;
  return openSession(ctx, user);
}
