import { pipeline, Readable } from "node:stream";
import { promisify } from "node:util";
import { createGzip, gzip } from "node:zlib";
import { isLong, piecesOf } from "../lib/long-json";
import { paced } from "../lib/paced";
import type { Http } from "./route";

type Body = ConstructorParameters<typeof Response>[0];

const COMPRESS_FROM_BYTES = 1400;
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
  return gzipped(await compress(text, COMPRESSION));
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
