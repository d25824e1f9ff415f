import { reminderKey, reminderOn } from "@hgm/shared/rules/documents";
import { and, eq, or, sql } from "drizzle-orm";
import type { OperatorCommand } from "../../cli/command";
import { inTransaction, nowDate, type Context } from "../../context";
import { documents } from "../../db/schema/documents";
import type { Job } from "../../jobs/job-runner";
import { documentReaderIds } from "../access/records";
import { notify } from "../notices/notices";
import { announceDocument } from "./documents";

/** The flag and the notices commit together, so neither a crash nor a second server repeats one. */
function remindOfNext(ctx: Context, today: string): Promise<boolean> {
  const within = (days: number) => sql`${documents.expiresAt} <= ${today}::date + ${days}::int`;
  return inTransaction(ctx, async (ctx) => {
    const [document] = await ctx.db
      .select()
      .from(documents)
      .where(
        or(
          and(within(30), eq(documents.reminded30, false)),
          and(within(7), eq(documents.reminded7, false)),
        ),
      )
      .limit(1)
      .for("update", { skipLocked: true });
    const days = document && reminderOn(document.expiresAt, today);
    if (!days) return false;

    const { id, groundId, title, expiresAt } = document;
    await ctx.db
      .update(documents)
      .set({ reminded30: true, reminded7: days === 7 })
      .where(eq(documents.id, id));
    await notify(ctx, await documentReaderIds(ctx, document), {
      kind: "document_expiring",
      key: reminderKey(document, days),
      title: "Time to renew a document",
      body: `The last valid day of ${title} is ${expiresAt}.`,
      params: { documentId: id, groundId, title, expiresAt },
    });
    await announceDocument(ctx, document);
    return true;
  });
}

/** Sends every reminder that is due today or was missed, and tells how many documents had one. */
async function sendReminders(ctx: Context): Promise<number> {
  const today = nowDate(ctx).toISOString().slice(0, 10);
  let count = 0;
  while (await remindOfNext(ctx, today)) count++;
  return count;
}

export const documentRemindersJob: Job = {
  name: "document-reminders",
  cron: "0 7 * * *",
  run: sendReminders,
};

export const remindCommand: OperatorCommand = {
  usage: "remind",
  description: "Run the daily job now: remind of documents that are about to expire",
  run: async (ctx, { print }) => print(`Documents reminded of: ${await sendReminders(ctx)}`),
};
