import type { OutboxItem, OutboxKind } from "@hgm/shared/outbox/item";
import type { IconName } from "../../../components/ui/Icon";

/** An outbox kind, with how its items appear in the queue view. */
export interface QueueEntry<Payload = unknown> {
  kind: OutboxKind<Payload>;
  icon: IconName;
  /** Worded with `i18n.t`. */
  describe(payload: Payload): { title: string; detail?: string };
  /** Leads to where a refused item is corrected, which ends in `resendQueued`. */
  edit?(item: OutboxItem<Payload>): void;
  /** Whether this item has anything to correct. By default all have, where there is an `edit`. */
  editable?(payload: Payload): boolean;
}
