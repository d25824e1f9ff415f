import { ALARM_NOTICES } from "@hgm/shared/rules/alarms";
import { and, eq, inArray, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { alarmReceipts, alarms, rollEntries } from "../../db/schema/leading";
import { notices } from "../../db/schema/notices";
import { findHunt } from "../hunts/read";
import { alarmKey, closingKey } from "./alarm-notices";
import { closeWhere } from "./close";
import { leadingStates } from "./state";

export async function exportLeading(
  { db }: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    alarms: await db.select().from(alarms).where(eq(alarms.callerId, userId)),
    alarmAnswers: await db.select().from(alarmReceipts).where(eq(alarmReceipts.userId, userId)),
    rollCalls: await db.select().from(rollEntries).where(eq(rollEntries.userId, userId)),
  };
}

/** A cease-fire still stands without its caller. Their name and their positions go. */
export async function forgetCaller(ctx: Context, userId: string): Promise<void> {
  const own = eq(alarms.callerId, userId);
  const rows = await ctx.db
    .update(alarms)
    .set({ callerName: "", position: null })
    .where(own)
    .returning();
  for (const huntId of new Set(rows.map((row) => row.huntId))) {
    const hunt = await findHunt(ctx, huntId);
    if (hunt) await closeWhere(ctx, hunt, and(own, eq(alarms.kind, "help")));
    leadingStates.forget(ctx, huntId);
  }
  const keys = rows.flatMap(({ id }) => [alarmKey(id), closingKey(id)]);
  const about = inArray(notices.key, keys);
  // A standing cease-fire must still reach those who have not answered it.
  await ctx.db.delete(notices).where(and(about, ne(notices.kind, ALARM_NOTICES.ceaseFire)));
  await ctx.db
    .update(notices)
    .set({ body: "", params: sql`(${notices.params}::jsonb || '{"name": ""}')::json` })
    .where(about);
}
