/** A few more than a file of the largest size holds, as track points with nothing but a place. */
const MAX_ELEMENTS = 700_000;
const MAX_TEXT_CHARACTERS = 4_000_000;

/** Those that the parser keeps, each of which takes hundreds of bytes however short it is. */
const KEPT_ELEMENT = /<(?:[\w.-]{1,64}:)?(?:gpx|wpt|trk|trkseg|trkpt|name|desc|cmt|type)[\s/>]/y;

export interface Excess {
  limit: number;
  what: string;
}

/** What a file holds too much of to be parsed within the memory of a small server. */
export function excessIn(xml: string): Excess | undefined {
  let elements = 0;
  for (let at = xml.indexOf("<"), next; at >= 0; at = next) {
    KEPT_ELEMENT.lastIndex = at;
    if (KEPT_ELEMENT.test(xml) && ++elements > MAX_ELEMENTS)
      return { limit: MAX_ELEMENTS, what: "points, tracks and names in a file" };
    next = xml.indexOf("<", at + 1);
    if (next - at > MAX_TEXT_CHARACTERS)
      return { limit: MAX_TEXT_CHARACTERS, what: "characters from one tag to the next" };
  }
  return undefined;
}
