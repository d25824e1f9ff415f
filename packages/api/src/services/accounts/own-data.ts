import { and, eq, inArray } from "drizzle-orm";
import { type Context, inTransaction, nowDate } from "../../context";
import { users } from "../../db/schema/accounts";
import { grounds, memberships } from "../../db/schema/grounds";
import { HUNT_IS_OPEN, hunts, participants } from "../../db/schema/hunts";
import { jsonObject } from "../../lib/json-pieces";
import { Refusal } from "../../lib/refusal";
import { memberIdsOf } from "../access/ground";
import { removeGround } from "../grounds/grounds";
import { lockGround } from "../grounds/lock";
import { dismissMember } from "../grounds/members";
import { requirePassword } from "./password-change";
import { closeSessionsOf } from "./sessions";
import { readUser } from "./users";

async function* ownSections(ctx: Context, userId: string): AsyncGenerator<[string, unknown]> {
  yield ["exportedAt", nowDate(ctx)];
  yield ["account", await readUser(ctx, userId)];
  for (const feature of ctx.features) {
    yield* Object.entries((await feature.exportUser?.(ctx, userId)) ?? {});
  }
}

/** One JSON document, read as fast as it is downloaded, so that years of tracks never sit in memory. */
export async function* exportOwnData(ctx: Context, userId: string): AsyncGenerator<Uint8Array> {
  for await (const piece of jsonObject(ownSections(ctx, userId)).pieces) yield Buffer.from(piece);
}

/** Those of which they are a member or a present guest, in one order for everyone who locks them. */
function groundsWith({ db }: Context, userId: string): Promise<{ id: string; name: string }[]> {
  const asMember = db
    .select({ id: memberships.groundId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const asHunter = db
    .select({ id: hunts.groundId })
    .from(participants)
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .where(and(eq(participants.userId, userId), HUNT_IS_OPEN));
  return db
    .select({ id: grounds.id, name: grounds.name })
    .from(grounds)
    .where(inArray(grounds.id, asMember.union(asHunter)))
    .orderBy(grounds.id);
}

async function leaveGround(
  ctx: Context,
  userId: string,
  ground: { id: string; name: string },
): Promise<void> {
  await lockGround(ctx, ground.id);
  const alone = (await memberIdsOf(ctx, ground.id)).every((id) => id === userId);
  try {
    await (alone
      ? removeGround(ctx, userId, ground.id)
      : dismissMember(ctx, userId, ground.id, userId));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // They were taken off it before it was locked.
    if (error.status === 404) return;
    const details = [{ field: "ground", message: ground.name }];
    throw new Refusal(error.status, error.code, `${ground.name}: ${error.message}`, details);
  }
}

/** All or nothing: a ground that would be left without an admin keeps the whole account in place. */
export async function deleteOwnAccount(
  ctx: Context,
  userId: string,
  password: string,
): Promise<void> {
  await requirePassword(ctx, userId, password);
  await inTransaction(ctx, async (ctx) => {
    // Holds off a ground being made or joined meanwhile.
    await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    for (const ground of await groundsWith(ctx, userId)) await leaveGround(ctx, userId, ground);
    for (const feature of ctx.features) await feature.eraseUser?.(ctx, userId);
    await closeSessionsOf(ctx, userId);
    await ctx.db.delete(users).where(eq(users.id, userId));
  });
}
