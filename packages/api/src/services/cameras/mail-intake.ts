import { createReadStream } from "node:fs";
import { pipeline, type Readable } from "node:stream";
import { readReport, REPORT_CHARS } from "@hgm/shared/rules/cameras/status-report";
import { CAMERA_LIMITS, type Receipt } from "@hgm/shared/schemas/cameras";
import { Joiner, Splitter, type SplitterChunk } from "@zone-eu/mailsplit";
import { type AttachmentStream, MailParser, type MessageText } from "mailparser";
import { type Context, nowDate } from "../../context";
import { spool } from "../../lib/spool";
import { type Channel, record, refuse, refusedAs, requireSomeTaken, takeFile } from "./intake";
import { cutOff, DeliveryRefusal } from "./refusals";
import { noteReport } from "./status";

const TEXT_BYTES = 64 * 1024;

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

/** The parser handles a mail's text in one piece, and megabytes of it would stall the server. */
async function* withShortText(chunks: AsyncIterable<SplitterChunk>): AsyncGenerator<SplitterChunk> {
  let left = TEXT_BYTES;
  for await (const chunk of chunks) {
    const isText =
      chunk.type === "body" &&
      chunk.node.disposition !== "attachment" &&
      /^(text\/|message\/delivery|$)/.test(chunk.node.contentType || "");
    if (isText) {
      const value = chunk.value.subarray(0, left);
      left -= value.length;
      if (value.length > 0) yield { ...chunk, value };
    } else yield chunk;
  }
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
  // A failure anywhere ends the parser, where it is met.
  pipeline(
    createReadStream(path),
    new Splitter(PARSING),
    withShortText,
    new Joiner(),
    parser,
    () => {},
  );
  const receipts: Receipt[] = [];
  let text = "";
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

  const report = readReport(`${parser.subject ?? ""}\n${text}`);
  await noteReport(ctx, channel.camera.id, report, nowDate(ctx));
  if (receipts.length > 0) return receipts;
  return [await record(ctx, channel, { fileName: null, outcome: "report" })];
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
