import type { loginSchema, Session, signupSchema } from "@hgm/shared/schemas/account";
import { and, eq } from "drizzle-orm";
import type { z } from "zod";
import { inTransaction, nowDate, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { rateLimit } from "../../lib/rate-limit";
import { Refusal } from "../../lib/refusal";
import { hashPassword, isPassword } from "./passwords";
import { openSession } from "./sessions";
import type { UserRow } from "./users";

/** Wrong passwords for one account, from wherever they come. */
const guessesByAccount = rateLimit({ burst: 50, perSecond: 1 / 30 });

const WRONG_CREDENTIALS = new Refusal(
  401,
  "wrong_credentials",
  "The e-mail address or the password is wrong.",
);

export async function createAccount(
  ctx: Context,
  { email, password, displayName }: z.output<typeof signupSchema>,
): Promise<Session> {
  const [user] = await ctx.db
    .insert(users)
    .values({
      email,
      displayName: displayName ?? email.split("@")[0]!.slice(0, 60),
      passwordHash: await hashPassword(password),
      createdAt: nowDate(ctx),
    })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    const message = "There is already an account with this e-mail address.";
    throw new Refusal(409, "email_taken", message, [{ field: "email", message }]);
  }
  return openSession(ctx, user);
}

/** The account, if this is its password. Wrong guesses are throttled. */
export async function checkPassword(
  ctx: Context,
  email: string,
  password: string,
): Promise<UserRow | undefined> {
  guessesByAccount.take(ctx, email);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!(await isPassword(user?.passwordHash, password))) return undefined;
  guessesByAccount.giveBack(ctx, email);
  return user;
}

export async function signIn(
  ctx: Context,
  { email, password }: z.output<typeof loginSchema>,
): Promise<Session> {
  const user = await checkPassword(ctx, email, password);
  if (!user) throw WRONG_CREDENTIALS;
  return inTransaction(ctx, async (ctx) => {
    // Checking takes a while, and a new password must also end a session that was just opening.
    const [unchanged] = await ctx.db
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for("share");
    if (!unchanged) throw WRONG_CREDENTIALS;
    return openSession(ctx, unchanged);
  });
}
