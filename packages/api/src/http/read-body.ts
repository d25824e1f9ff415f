import type { IncomingMessage } from "node:http";
import { badField, Refusal } from "../lib/refusal";
import { requireModestShape } from "./json-shape";

/** Reads a whole body, or refuses with 413 as soon as it is known to be too long. */
export function readBody(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const refuse = (): void =>
      reject(
        new Refusal(413, "too_large", `The body is larger than ${Math.round(maxBytes / 1024)} KB.`),
      );
    if (Number(request.headers["content-length"]) > maxBytes) return refuse();
    const chunks: Buffer[] = [];
    let size = 0;
    request.on("data", (chunk: Buffer) =>
      (size += chunk.length) > maxBytes ? refuse() : chunks.push(chunk),
    );
    request.on("end", () => resolve(Buffer.concat(chunks)));
    request.on("error", () => reject(new Refusal(400, "upload_cut_off", "The body was cut off.")));
  });
}

const utf8 = new TextDecoder();

export async function readJson(request: IncomingMessage, maxBytes: number): Promise<unknown> {
  const bytes = await readBody(request, maxBytes);
  requireModestShape(bytes);
  const text = utf8.decode(bytes);
  try {
    return text.trim() ? JSON.parse(text) : {};
  } catch {
    throw badField("body", "Is not valid JSON");
  }
}
