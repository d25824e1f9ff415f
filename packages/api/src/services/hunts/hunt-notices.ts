import { autoEndAt, autoEndKey, partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import type { Context } from "../../context";
import { notify, retractOutdated, type NoticeDraft } from "../notices/notices";

const WORDING = {
  hunt_invited: "You are invited to this hunt.",
  hunt_changed: "The time of the hunt has changed.",
  hunt_cancelled: "The hunt is cancelled.",
  hunt_started: "The hunt has started.",
  hunt_ending: "The hunt ends by itself in 30 minutes, and positions stop with it.",
  hunt_auto_ended: "The hunt has ended by itself after 12 hours. Positions are no longer shared.",
};

function about(hunt: Hunt): Pick<NoticeDraft, "title" | "params"> {
  return {
    title: hunt.title,
    params: { huntId: hunt.id, title: hunt.title, startAt: hunt.startAt },
  };
}

export function tell(
  ctx: Context,
  userIds: string[],
  hunt: Hunt,
  kind: keyof typeof WORDING,
): Promise<unknown> {
  const draft: NoticeDraft = { ...about(hunt), kind, body: WORDING[kind] };
  const endsAt = hunt.startedAt ? new Date(autoEndAt(hunt.startedAt)) : undefined;
  if (kind === "hunt_started") draft.staleAt = endsAt;
  if (kind === "hunt_auto_ended")
    Object.assign(draft, { urgency: "alert", key: autoEndKey(hunt.id) });
  if (kind === "hunt_ending" && endsAt) {
    Object.assign(draft, {
      urgency: "alert",
      staleAt: endsAt,
      params: { ...draft.params, endsAt: endsAt.toISOString() },
    });
  }
  return notify(ctx, userIds, draft);
}

export function tellParty(
  ctx: Context,
  hunt: Hunt,
  kind: keyof typeof WORDING,
  exceptUserId?: string,
): Promise<unknown> {
  return tell(ctx, partyIdsOf(hunt, exceptUserId), hunt, kind);
}

/** What is no longer worth raising once a hunt is over for these users. An alarm outlasts it. */
const WHILE_OPEN = [
  ...["hunt_invited", "hunt_changed", "hunt_started", "hunt_ending", "hunt_continued"],
  ...["stand_changed", "lead_taken", "lead_changed"],
];

export function retractHuntNews(ctx: Context, userIds: string[], huntId: string): Promise<void> {
  return retractOutdated(ctx, userIds, huntId, WHILE_OPEN);
}

export async function tellLeaderOfAnswer(
  ctx: Context,
  hunt: Hunt,
  { userId: namedId, displayName: name, rsvp }: Participant,
): Promise<void> {
  if (!hunt.leaderId || rsvp === "pending") return;
  const { title, params } = about(hunt);
  await notify(ctx, [hunt.leaderId], {
    kind: "hunt_answered",
    title,
    body: rsvp === "yes" ? `${name} is coming.` : `${name} cannot come.`,
    params: { ...params, name, namedId, rsvp },
    urgency: "quiet",
  });
}
