import type { Session } from "@hgm/shared/schemas/account";
import { and, desc, eq, inArray, lte, ne, type SQL } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { nowDate, perServer, type Context } from "../../context";
import { sessions, users } from "../../db/schema/accounts";
import { readTogether } from "../../lib/read-together";
import { Refusal } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { cutSockets, sessionRoom } from "../../realtime/audience";
import { readToken, signToken } from "./tokens";
import { toUser, type UserRow } from "./users";

export interface Caller {
  userId: string;
  sessionId: string;
}

interface RefreshClaims {
  sid: string;
  gen: number;
}

const MAX_SESSIONS_PER_USER = 100;

const UNAUTHORIZED = new Refusal(401, "unauthorized", "Sign in, or refresh the access token.");
const SESSION_OVER = new Refusal(401, "session_over", "This session has ended. Sign in again.");

const sessionRows = readTogether(
  ({ db }, ids) => db.select({ id: sessions.id }).from(sessions).where(inArray(sessions.id, ids)),
  ({ id }) => id,
);
const openSessions = sharedCache(
  "session",
  async (ctx, id) => (await sessionRows(ctx, id)).length > 0,
  50_000,
);
const checkedTokens = perServer(
  () => new LRUCache<string, Caller & { expiresAt: number }>({ max: 30_000 }),
);

export const isSessionOpen = openSessions.get;

/** Whose access token this is. A token that has been seen before costs no query. */
export async function identify(ctx: Context, token: string | undefined): Promise<Caller> {
  if (!token) throw UNAUTHORIZED;
  let caller = checkedTokens(ctx).get(token);
  if (!caller) {
    const claims = await readToken<{ sub: string; sid: string; exp: number }>(ctx, "access", token);
    if (!claims) throw UNAUTHORIZED;
    caller = { userId: claims.sub, sessionId: claims.sid, expiresAt: claims.exp * 1000 };
    checkedTokens(ctx).set(token, caller);
  }
  if (caller.expiresAt <= ctx.clock.now() || !(await isSessionOpen(ctx, caller.sessionId)))
    throw UNAUTHORIZED;
  return caller;
}

async function issue(ctx: Context, user: UserRow, { sid, gen }: RefreshClaims): Promise<Session> {
  return {
    user: toUser(user),
    accessToken: await signToken(
      ctx,
      "access",
      { sub: user.id, sid },
      ctx.settings.ACCESS_TOKEN_SECONDS,
    ),
    refreshToken: await signToken(ctx, "refresh", { sid, gen }),
  };
}

export async function openSession(ctx: Context, user: UserRow): Promise<Session> {
  const longestUnused = ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(sessions.usedAt))
    .offset(MAX_SESSIONS_PER_USER - 1);
  await revoke(ctx, inArray(sessions.id, longestUnused));
  const [session] = await ctx.db
    .insert(sessions)
    .values({ userId: user.id, usedAt: nowDate(ctx) })
    .returning();
  return issue(ctx, user, { sid: session!.id, gen: 0 });
}

/** A refresh token is void only once a successor has been used, so a lost reply costs nothing. */
export async function renewSession(ctx: Context, refreshToken: string): Promise<Session> {
  const claims = await readToken<RefreshClaims>(ctx, "refresh", refreshToken);
  if (!claims) throw SESSION_OVER;
  const [session] = await ctx.db
    .update(sessions)
    .set({ generation: claims.gen, usedAt: nowDate(ctx) })
    .where(and(eq(sessions.id, claims.sid), lte(sessions.generation, claims.gen)))
    .returning();
  const [user] = session
    ? await ctx.db.select().from(users).where(eq(users.id, session.userId))
    : [];
  if (!user) throw SESSION_OVER;
  return issue(ctx, user, { sid: claims.sid, gen: claims.gen + 1 });
}

async function revoke(ctx: Context, which: SQL | undefined): Promise<void> {
  for (const { id } of await ctx.db.delete(sessions).where(which).returning()) {
    openSessions.forget(ctx, id);
    cutSockets(ctx, sessionRoom(id));
  }
}

export async function closeSession(ctx: Context, refreshToken: string): Promise<void> {
  const claims = await readToken<RefreshClaims>(ctx, "refresh", refreshToken);
  if (claims) await revoke(ctx, eq(sessions.id, claims.sid));
}

export function closeSessionsOf(
  ctx: Context,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  return revoke(
    ctx,
    and(
      eq(sessions.userId, userId),
      exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
    ),
  );
}
