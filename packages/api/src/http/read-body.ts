import type { IncomingMessage } from "node:http";
import { badField, Refusal } from "../lib/refusal";
import { SHARE_USED, type Holding } from "./body-share";
import { requireModestShape } from "./json-shape";

/** Reads a whole body, or refuses with 413 as soon as it is known to be too long. */
export function readBody(
  request: IncomingMessage,
  maxBytes: number,
  hold?: Holding,
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const tooLarge = (): Refusal =>
      new Refusal(413, "too_large", `The body is larger than ${Math.round(maxBytes / 1024)} KB.`);
    if (Number(request.headers["content-length"]) > maxBytes) return reject(tooLarge());
    const chunks: Buffer[] = [];
    let size = 0;
    const refuse = (refusal: Refusal): void => {
      request.removeAllListeners("data");
      chunks.length = 0;
      reject(refusal);
    };
    request.on("data", (chunk: Buffer) => {
      size += chunk.length;
      if (size > maxBytes) refuse(tooLarge());
      else if (hold?.(size) === false) refuse(SHARE_USED);
      else chunks.push(chunk);
    });
    request.on("end", () => resolve(Buffer.concat(chunks)));
    request.on("error", () => reject(new Refusal(400, "upload_cut_off", "The body was cut off.")));
  });
}

const utf8 = new TextDecoder();

export async function readJson(
  request: IncomingMessage,
  maxBytes: number,
  hold?: Holding,
): Promise<unknown> {
  const bytes = await readBody(request, maxBytes, hold);
  requireModestShape(bytes);
  const text = utf8.decode(bytes);
  try {
    return text.trim() ? JSON.parse(text) : {};
  } catch {
    throw badField("body", "Is not valid JSON");
  }
}
