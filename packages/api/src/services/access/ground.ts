import type { Ground, Role } from "@hgm/shared/schemas/ground";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { memberships } from "../../db/schema/grounds";
import { HUNT_IS_OPEN, hunts, participants } from "../../db/schema/hunts";
import { notFound, Refusal } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";

/** Each member's role. Whatever changes a membership must `forget` its ground here. */
export const groundRoles = sharedCache(
  "roles",
  async (ctx, groundId): Promise<ReadonlyMap<string, Role>> => {
    const rows = await ctx.db.select().from(memberships).where(eq(memberships.groundId, groundId));
    return new Map(rows.map(({ userId, role }) => [userId, role]));
  },
);

export async function roleIn(
  ctx: Context,
  userId: string,
  groundId: string,
): Promise<Role | undefined> {
  return (await groundRoles.get(ctx, groundId)).get(userId);
}

export async function memberIdsOf(ctx: Context, groundId: string, role?: Role): Promise<string[]> {
  return [...(await groundRoles.get(ctx, groundId))]
    .filter(([, held]) => !role || held === role)
    .map(([userId]) => userId);
}

/** Everyone who is on a planned or live hunt of the ground, guests included. */
export async function huntingIdsOf(ctx: Context, groundId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectDistinct({ userId: participants.userId })
    .from(participants)
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .where(and(eq(hunts.groundId, groundId), HUNT_IS_OPEN));
  return rows.map(({ userId }) => userId);
}

const ADMIN_ONLY = new Refusal(403, "admin_only", "Only an admin of the ground can do this.");

/**
 * The caller's role, if it is enough. `map` also lets in the guests of a planned or live hunt.
 * Someone who may not see the ground gets 404, and a member who is no admin 403.
 */
export async function requireGround(
  ctx: Context,
  userId: string,
  groundId: string,
  need: "map" | Role,
): Promise<Ground["role"]> {
  const role = await roleIn(ctx, userId, groundId);
  if (role === "member" && need === "admin") throw ADMIN_ONLY;
  if (role) return role;
  if (need === "map" && (await huntingIdsOf(ctx, groundId)).includes(userId)) return "guest";
  throw notFound("ground");
}
