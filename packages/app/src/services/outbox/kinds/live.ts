import { setParticipation } from "@hgm/shared/api/hunts";
import { reportWind } from "@hgm/shared/api/weather";
import { CallFailure } from "@hgm/shared/api/client";
import type { OutboxKind } from "@hgm/shared/outbox/item";
import type { WindReportInput } from "@hgm/shared/schemas/weather";
import { i18n } from "../../../i18n/i18n";
import { takeHunt } from "../../../stores/live-hunts";
import { invalidate } from "../../query-client";
import type { QueueEntry } from "./queue-entry";

export interface SharingChoice {
  huntId: string;
  sharing: boolean;
  device?: { id: string; chosenAt: string };
}

/** Neither a choice nor a wind matters once its hunt is over, so that refusal needs no one's eye. */
function unlessOver(error: unknown): void {
  if (!(error instanceof CallFailure && [404, 409].includes(error.status))) throw error;
}

export const sharingKind: OutboxKind<SharingChoice> = {
  name: "sharing",
  send: ({ huntId, ...body }, { api }) =>
    api.call(setParticipation, { params: { id: huntId }, body }).then(takeHunt, unlessOver),
};

export const windKind: OutboxKind<WindReportInput & { huntId: string }> = {
  name: "wind",
  send: ({ huntId, ...body }, { api }) =>
    api
      .call(reportWind, { params: { id: huntId }, body })
      // The report leaves the queue only once the weather holds it, so the cone does not flicker.
      .then(() => invalidate(`/hunts/${huntId}/weather`), unlessOver),
};

const sharingEntry: QueueEntry<SharingChoice> = {
  kind: sharingKind,
  icon: "location-outline",
  describe: ({ sharing }) => ({
    title: i18n.t(sharing ? "live:sharing.share" : "live:sharing.stop"),
  }),
};

export const liveEntries: QueueEntry[] = [
  sharingEntry,
  {
    kind: windKind,
    icon: "flag-outline",
    describe: () => ({ title: i18n.t("weather:wind.reported") }),
  },
];
