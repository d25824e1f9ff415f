import { badField } from "../lib/refusal";

const MAX_DEPTH = 32;
/** The largest drawing has about 53,000. */
const MAX_CONTAINERS = 100_000;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

/**
 * A few megabytes can hold a million empty objects, and building those would hold up every hunt for
 * half a second. So they are counted first.
 */
export function requireModestShape(json: Buffer): void {
  let [depth, containers, inText] = [0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += Number(byte === BACKSLASH);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH) throw badField("body", `Is nested more than ${MAX_DEPTH} deep`);
      if (++containers > MAX_CONTAINERS)
        throw badField("body", `Holds more than ${MAX_CONTAINERS} lists and objects`);
    }
  }
}
