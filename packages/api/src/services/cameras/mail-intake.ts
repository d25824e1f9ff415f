import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { readReport, REPORT_CHARS } from "@hgm/shared/rules/cameras/status-report";
import { CAMERA_LIMITS, type Receipt } from "@hgm/shared/schemas/cameras";
import { type Context, nowDate } from "../../context";
import { spool } from "../../lib/spool";
import { type Channel, record, refuse, refusedAs, requireSomeTaken, takeFile } from "./intake";
import { dateOf, nameOf, openMail } from "./mail-parts";
import { cutOff, DeliveryRefusal } from "./refusals";
import { noteReport } from "./status";

/** A mail that is forwarded as an attachment adds to the `outer` one's receipts. None is opened within it. */
async function takeParts(
  ctx: Context,
  channel: Channel,
  mail: Readable,
  outer?: Receipt[],
): Promise<Receipt[]> {
  const { parser, parts } = openMail(mail);
  const receipts = outer ?? [];
  const earlier = receipts.length;
  let text = "";
  for await (const part of parts) {
    if (part.type === "text") {
      text =
        part.text ||
        String(part.html ?? "")
          .slice(0, REPORT_CHARS)
          .replace(/<[^<>]*>/g, " ");
      continue;
    }
    if (receipts.length === CAMERA_LIMITS.filesPerDelivery)
      receipts.push(await record(ctx, channel, refusedAs(new DeliveryRefusal("too_many_files"))));
    if (receipts.length > CAMERA_LIMITS.filesPerDelivery) break;

    if (part.contentType === "message/rfc822" && !outer) {
      await takeParts(ctx, channel, part.content, receipts);
    } else {
      const file = { name: nameOf(part), content: part.content };
      const from = { mailSubject: parser.subject?.slice(0, 200), mailDate: dateOf(parser) };
      receipts.push(await takeFile(ctx, channel, { ...file, ...from }));
    }
    part.content.resume();
    part.release?.();
  }

  const report = readReport(`${parser.subject ?? ""}\n${text}`);
  await noteReport(ctx, channel.camera.id, report, nowDate(ctx));
  if (receipts.length === earlier)
    receipts.push(await record(ctx, channel, { fileName: null, outcome: "report" }));
  return receipts;
}

/** Nothing is taken from a mail until all of it has come, and within the limit. */
export async function takeMail(ctx: Context, channel: Channel, message: Readable): Promise<void> {
  const receipts = await ctx.files
    .withScratchFile(async (path) => {
      await spool(message, path, {
        cutOff,
        check(_chunk, size) {
          if (size > CAMERA_LIMITS.mailBytes) throw new DeliveryRefusal("mail_too_large");
        },
      });
      return takeParts(ctx, channel, createReadStream(path));
    })
    .catch((error: unknown) => {
      if (error instanceof DeliveryRefusal) return refuse(ctx, channel, error);
      throw error;
    });
  // The sender may try again once there is room, and what did fit is then a harmless repeat.
  if (receipts.some(({ reason }) => reason === "allowance_full")) {
    throw new DeliveryRefusal("allowance_full");
  }
  requireSomeTaken(receipts);
}
