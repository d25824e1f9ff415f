import type { Page } from "@hgm/shared/schemas/common";
import type { Hunt, huntQuery } from "@hgm/shared/schemas/hunt";
import { and, eq, gte, inArray, lt, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { HUNT_IS_OPEN, hunts } from "../../db/schema/hunts";
import { offsetOf, pageCounted, pageOfAll } from "../../lib/paging";
import { readTogether } from "../../lib/read-together";
import { readHunts, visibleTo } from "./read";

/** Every phone asks at each reconnection. */
const liveHuntsSeenBy = readTogether(
  (ctx, userIds) => {
    const seen = ctx.db
      .select({ huntId: hunts.id })
      .from(hunts)
      .where(and(visibleTo(ctx, users.id), eq(hunts.status, "live")))
      .orderBy(hunts.startAt, hunts.id);
    return ctx.db
      .select({ id: users.id, huntIds: sql<string[]>`array(${seen})` })
      .from(users)
      .where(inArray(users.id, userIds));
  },
  ({ id }) => id,
);

/** Not from the cache: a phone drops a hunt that this list lacks, and may have heard of it from a faster server. */
const storedHunts = readTogether(readHunts, ({ id }) => id);

export async function huntsOf(
  ctx: Context,
  userId: string,
  query: z.output<typeof huntQuery>,
): Promise<Page<Hunt>> {
  const { groundId, status, from, to } = query;
  if (status === "live" && !groundId && !from && !to) {
    const [seen] = await liveHuntsSeenBy(ctx, userId);
    const page = pageOfAll(query, seen?.huntIds ?? []);
    const found = await Promise.all(page.items.map((id) => storedHunts(ctx, id)));
    return { ...page, items: found.flat() };
  }
  const wanted = and(
    visibleTo(ctx, userId),
    groundId ? eq(hunts.groundId, groundId) : undefined,
    status && (status === "open" ? HUNT_IS_OPEN : eq(hunts.status, status)),
    from ? gte(hunts.endAt, new Date(from)) : undefined,
    to ? lt(hunts.startAt, new Date(to)) : undefined,
  );
  const rows = await ctx.db
    .select({ id: hunts.id })
    .from(hunts)
    .where(wanted)
    .orderBy(hunts.startAt, hunts.id)
    .limit(query.limit)
    .offset(offsetOf(query));
  const items = await readHunts(
    ctx,
    rows.map(({ id }) => id),
  );
  return pageCounted(query, items, () => ctx.db.$count(hunts, wanted));
}
