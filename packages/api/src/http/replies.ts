import { pipeline, Readable } from "node:stream";
import { promisify } from "node:util";
import { createGzip, gzip, gzipSync } from "node:zlib";
import { isLong, piecesOf } from "../lib/long-json";
import { paced } from "../lib/paced";
import type { Http } from "./route";

type Body = ConstructorParameters<typeof Response>[0];

const COMPRESS_FROM_BYTES = 1400;
/** A shorter reply is compressed in less time than handing it to a thread takes. */
const THREAD_FROM_BYTES = 20_000;
const COMPRESSION = { level: 4 };
const compress = promisify(gzip);

export async function jsonReply(
  http: Http,
  value: unknown,
  status: number = 200,
): Promise<Response> {
  const takesGzip = http.env.incoming.headers["accept-encoding"]?.includes("gzip");
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  const gzipped = (body: Body) =>
    new Response(body, { status, headers: { ...headers, "Content-Encoding": "gzip" } });
  if (isLong(value)) {
    const body = Readable.from(paced(piecesOf(value)), { objectMode: false });
    if (!takesGzip) return new Response(body, { status, headers });
    return gzipped(pipeline(body, createGzip(COMPRESSION), () => {}));
  }
  const text = JSON.stringify(value);
  if (!takesGzip || text.length < COMPRESS_FROM_BYTES)
    return new Response(text, { status, headers });
  if (text.length < THREAD_FROM_BYTES) return gzipped(gzipSync(text, COMPRESSION));
  return gzipped(await compress(text, COMPRESSION));
}

/** The value to reply with, or 304 to a caller that already holds it. */
export function unlessHeld<Value extends { etag?: string }>(
  http: Http,
  value: Value,
): Value | Response {
  if (!value.etag) return value;
  const { incoming, outgoing } = http.env;
  outgoing.setHeader("ETag", value.etag);
  if (!incoming.headers["if-none-match"]?.includes(value.etag)) return value;
  return new Response(null, { status: 304, headers: { "Cache-Control": "no-store" } });
}

/** A `Content-Disposition` in which a user's text can only be the file's name. */
export function attachmentHeader(fileName: string): string {
  const name = fileName.replace(/[\p{Cc}\p{Cs}/\\]/gu, "_");
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (char) => `%${char.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${name.replace(/[^\w. -]/g, "_")}"; filename*=UTF-8''${encoded}`;
}

export function fileReply(body: Body, type: string, fileName: string): Response {
  return new Response(body, {
    headers: {
      "Content-Type": type,
      "Content-Disposition": attachmentHeader(fileName),
      "Cache-Control": "no-store",
    },
  });
}
