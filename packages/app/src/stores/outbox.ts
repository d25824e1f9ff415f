import type { OutboxItem, OutboxKind } from "@hgm/shared/outbox/item";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

/** What the signed-in account has waiting on this device, oldest first. */
export const useOutbox = create<{ items: readonly OutboxItem[] }>(() => ({ items: [] }));

/** The waiting items of one kind, refused ones included. */
export function useQueued<Payload>(kind: OutboxKind<Payload>): OutboxItem<Payload>[] {
  const items = useOutbox(useShallow(({ items }) => items.filter((it) => it.kind === kind.name)));
  return items as OutboxItem<Payload>[];
}
