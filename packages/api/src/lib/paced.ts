// Long loops on the main thread, done in short turns so that live positions get theirs in between.
import { setImmediate } from "node:timers/promises";

const TURN_MS = 5;
/** So many items are sorted or merged within a turn, even by a collator. */
const SORTED_AT_ONCE = 1000;

/** The items, with a pause whenever making and using them has taken a whole turn. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let began = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - began < TURN_MS) continue;
    await setImmediate();
    began = performance.now();
  }
}

export async function mapPaced<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const item of paced(items)) results.push(convert(item));
  return results;
}

/** Like `toSorted`. */
export async function sortPaced<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Promise<Item[]> {
  if (items.length <= SORTED_AT_ONCE) return items.toSorted(compare);
  const left = await sortPaced(items.slice(0, items.length >> 1), compare);
  const right = await sortPaced(items.slice(left.length), compare);
  const merged: Item[] = [];
  let [fromLeft, fromRight] = [0, 0];
  while (fromLeft < left.length && fromRight < right.length) {
    if (merged.length % SORTED_AT_ONCE === 0) await setImmediate();
    const leftFirst = compare(left[fromLeft]!, right[fromRight]!) <= 0;
    merged.push(leftFirst ? left[fromLeft++]! : right[fromRight++]!);
  }
  return merged.concat(left.slice(fromLeft), right.slice(fromRight));
}
