import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { badField } from "./refusal";

/** Where a page starts, in a list whose cursor counts items. Long lists use keys instead. */
export function offsetOf({ cursor }: PageQuery): number {
  if (!cursor) return 0;
  if (!/^\d{1,9}$/.test(cursor))
    throw badField("cursor", "Must be the nextCursor of the page before");
  return Number(cursor);
}

export function pageAt<Item>(query: PageQuery, items: Item[], total: number): Page<Item> {
  const next = offsetOf(query) + items.length;
  return { items, total, nextCursor: items.length > 0 && next < total ? String(next) : undefined };
}

/** A first page that is not full is the whole list, which then needs no counting. */
export async function pageCounted<Item>(
  query: PageQuery,
  items: Item[],
  count: () => Promise<number>,
): Promise<Page<Item>> {
  const isAll = !query.cursor && items.length < query.limit;
  return pageAt(query, items, isAll ? items.length : await count());
}

export function pageOfAll<Item>(query: PageQuery, all: Item[]): Page<Item> {
  const offset = offsetOf(query);
  return pageAt(query, all.slice(offset, offset + query.limit), all.length);
}
