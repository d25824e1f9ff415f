import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Http } from "./route";

const COMPRESS_FROM_BYTES = 1400;
const compress = promisify(gzip);

export async function jsonReply(
  http: Http,
  value: unknown,
  status: number = 200,
): Promise<Response> {
  const text = JSON.stringify(value);
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  if (
    text.length < COMPRESS_FROM_BYTES ||
    !http.env.incoming.headers["accept-encoding"]?.includes("gzip")
  ) {
    return new Response(text, { status, headers });
  }
  return new Response(await compress(text, { level: 4 }), {
    status,
    headers: { ...headers, "Content-Encoding": "gzip" },
  });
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

export function fileReply(
  body: ConstructorParameters<typeof Response>[0],
  type: string,
  fileName: string,
): Response {
  return new Response(body, {
    headers: {
      "Content-Type": type,
      "Content-Disposition": attachmentHeader(fileName),
      "Cache-Control": "no-store",
    },
  });
}
