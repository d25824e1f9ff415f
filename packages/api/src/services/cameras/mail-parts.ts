import { pipeline, type Readable } from "node:stream";
import { Joiner, type MimeNode, Splitter, type SplitterChunk } from "@zone-eu/mailsplit";
import { type AttachmentStream, MailParser, type MessageText } from "mailparser";
import { DeliveryRefusal } from "./refusals";

const TEXT_BYTES = 64 * 1024;
const JPEG_IN_BASE64 = /^\s*\/9j\//;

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
export function nameOf({ filename, headers }: AttachmentStream): string | undefined {
  const disposition = headers.get("content-disposition");
  const hasParams = typeof disposition === "object" && "params" in disposition;
  return (
    filename ?? (hasParams ? (disposition.params as Record<string, string>).file_name : undefined)
  );
}

/** A date without a zone would be read in the server's, so it is not used. */
export function dateOf({ headerLines }: MailParser): number | undefined {
  const line = headerLines ? headerLines.find(({ key }) => key === "date")?.line : undefined;
  const [, zoned] = /^date:(.{0,60}?:\d\d +(?:[+-]\d{4}|GMT|UTC?))/i.exec(line ?? "") ?? [];
  return Date.parse(zoned ?? "") || undefined;
}

/** A part with no type counts as text, and its picture would be lost without a word. */
async function* withPicturesTyped(
  chunks: AsyncIterable<SplitterChunk>,
): AsyncGenerator<SplitterChunk> {
  let held: MimeNode | undefined;
  let hasParts = false;
  for await (const chunk of chunks) {
    if (held) {
      const start = chunk.type === "body" ? chunk.value.toString("latin1", 0, 16) : "";
      if (held.encoding === "base64" && JPEG_IN_BASE64.test(start)) {
        held.setContentType("image/jpeg");
        held.contentType = "image/jpeg";
      }
      yield held;
    }
    held = chunk.type === "node" ? chunk : undefined;
    if (held) hasParts ||= !held.multipart;
    else yield chunk;
  }
  if (held) yield held;
  if (!hasParts) throw new Error("The mail's boundary is nowhere in it");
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

/** The parser knows the mail's headers by the time that the first part comes. */
export function openMail(mail: Readable): {
  parser: MailParser;
  parts: ReturnType<typeof partsOf>;
} {
  const parser = new MailParser(PARSING);
  // A failure anywhere ends the parser, where it is met.
  pipeline(
    mail,
    new Splitter(PARSING),
    withPicturesTyped,
    withShortText,
    new Joiner(),
    parser,
    () => {},
  );
  return { parser, parts: partsOf(parser) };
}
