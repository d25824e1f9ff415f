import type { IncomingMessage } from "node:http";
import { Readable } from "node:stream";
import type { Context } from "../../context";
import type { ByteRange } from "../../gateways/file-store/file-store";
import { attachmentHeader } from "../../http/replies";
import { notFound } from "../../lib/refusal";
import { contentTypeOf } from "./content-types";
import { readGrant } from "./signed-url";

/** Undefined stands for the whole file: HTTP lets a server ignore a Range that it does not handle. */
export function parseRange(header: string, size: number): ByteRange | "beyond" | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header.trim()) ?? [];
  if (!first && !last) return undefined;
  if (first && last && Number(last) < Number(first)) return undefined;
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  return start < size ? { start, end } : "beyond";
}

export async function serveFile(
  ctx: Context,
  token: string,
  request: IncomingMessage,
): Promise<Response> {
  const { fileKey, expiresAt, downloadAs } = readGrant(ctx, token);
  const size = await ctx.files.sizeOf(fileKey);
  if (size === null) throw notFound("file");

  const range = parseRange(request.headers.range ?? "", size);
  if (range === "beyond") {
    const problem = { error: "bad_range", message: `The file has only ${size} bytes.` };
    return Response.json(problem, { status: 416, headers: { "Content-Range": `bytes */${size}` } });
  }

  const reply = {
    status: range ? 206 : 200,
    headers: {
      "Content-Type": contentTypeOf(fileKey),
      "Content-Length": String(range ? range.end - range.start + 1 : size),
      "Accept-Ranges": "bytes",
      "Cache-Control": `private, immutable, max-age=${Math.floor((expiresAt - ctx.clock.now()) / 1000)}`,
      ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${size}` }),
      ...(downloadAs && { "Content-Disposition": attachmentHeader(downloadAs) }),
    },
  };
  if (request.method === "HEAD") return new Response(null, reply);

  const stream = await ctx.files.open(fileKey, range);
  if (!stream) throw notFound("file");
  // A player that seeks hangs up at once, perhaps before anything reads the stream.
  if (request.socket.destroyed) stream.destroy();
  // Without a strategy, Node counts chunks and not bytes, and buffers a whole video for a slow phone.
  const strategy = new ByteLengthQueuingStrategy({ highWaterMark: 64 * 1024 });
  return new Response(Readable.toWeb(stream, { strategy }), reply);
}
