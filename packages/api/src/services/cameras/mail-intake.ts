import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { readReport, REPORT_CHARS } from "@hgm/shared/rules/cameras/status-report";
import { CAMERA_LIMITS, type Receipt } from "@hgm/shared/schemas/cameras";
import { type AttachmentStream, MailParser, type MessageText } from "mailparser";
import { type Context, nowDate } from "../../context";
import { type Channel, record, refuse, refusedAs, requireSomeTaken, takeFile } from "./intake";
import { DeliveryRefusal } from "./refusals";
import { spool } from "./spool";
import { noteReport } from "./status";

/** Links and HTML are never followed or rendered, so the parser is spared that work. */
const PARSING = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipTextLinks: true,
  skipImageLinks: true,
  checksumAlgo: false,
  maxHeadSize: 128 * 1024,
} as const;

/** Suntek names its picture in a `file_name` parameter of its own invention. */
function nameOf({ filename, headers }: AttachmentStream): string | undefined {
  const disposition = headers.get("content-disposition");
  const hasParams = typeof disposition === "object" && "params" in disposition;
  return (
    filename ?? (hasParams ? (disposition.params as Record<string, string>).file_name : undefined)
  );
}

/** A date without a zone would be read in the server's, so it is not used. */
function dateOf({ headerLines }: MailParser): number | undefined {
  const line = headerLines ? headerLines.find(({ key }) => key === "date")?.line : undefined;
  const [, zoned] = /^date:(.{0,60}?:\d\d +(?:[+-]\d{4}|GMT|UTC?))/i.exec(line ?? "") ?? [];
  return Date.parse(zoned ?? "") || undefined;
}

async function* partsOf(parser: MailParser): AsyncGenerator<AttachmentStream | MessageText> {
  try {
    yield* parser;
  } catch {
    throw new DeliveryRefusal("damaged");
  }
}

async function takeParts(ctx: Context, channel: Channel, path: string): Promise<Receipt[]> {
  const parser = new MailParser(PARSING);
  const source = createReadStream(path).on("error", (error) => parser.destroy(error));
  source.pipe(parser);
  const receipts: Receipt[] = [];
  let text = "";
  try {
    for await (const part of partsOf(parser)) {
      if (part.type === "text") {
        text =
          part.text ||
          String(part.html ?? "")
            .slice(0, REPORT_CHARS)
            .replace(/<[^<>]*>/g, " ");
      } else if (receipts.length === CAMERA_LIMITS.filesPerDelivery) {
        receipts.push(await record(ctx, channel, refusedAs(new DeliveryRefusal("too_many_files"))));
        break;
      } else {
        const file = { name: nameOf(part), content: part.content };
        const mail = { mailSubject: parser.subject?.slice(0, 200), mailDate: dateOf(parser) };
        receipts.push(await takeFile(ctx, channel, { ...file, ...mail }));
        part.content.resume();
        part.release?.();
      }
    }
  } finally {
    source.destroy();
  }
  const report = readReport(`${parser.subject ?? ""}\n${text}`);
  await noteReport(ctx, channel.camera.id, report, nowDate(ctx));
  if (receipts.length > 0) return receipts;
  return [await record(ctx, channel, { fileName: null, outcome: "report" })];
}

/** Nothing is taken from a mail until all of it has come, and within the limit. */
export async function takeMail(ctx: Context, channel: Channel, message: Readable): Promise<void> {
  const receipts = await ctx.files
    .withScratchFile(async (path) => {
      await spool(message, path, (_chunk, size) => {
        if (size > CAMERA_LIMITS.mailBytes) throw new DeliveryRefusal("mail_too_large");
      });
      return takeParts(ctx, channel, path);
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
