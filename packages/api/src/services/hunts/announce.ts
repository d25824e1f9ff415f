import { changedEvent } from "@hgm/shared/realtime/contract";
import { huntStateEvent } from "@hgm/shared/realtime/hunt";
import { isInParty, partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { SQL } from "drizzle-orm";
import { afterCommit, inBackground, type Context } from "../../context";
import type { Topic } from "../../gateways/bus";
import { emission, huntRoom } from "../../realtime/audience";
import { cutSocket, sendHere, socketsIn, userOf } from "../../realtime/local-sockets";
import { participantIn } from "../access/hunt";
import { viewerIdsOf } from "../access/records";
import { refreshFeed } from "../positions/feeds";
import { findHunt, huntCache, huntIdsOf } from "./read";

const huntChangedTopic: Topic<string> = { name: "hunt changed" };

/**
 * Call after changing a hunt, its participants or its dogs. Each server reads the hunt itself, so
 * two changes that cross can never leave one with the older state.
 */
export async function announceHunt(ctx: Context, huntId: string): Promise<void> {
  huntCache.forget(ctx, huntId);
  await afterCommit(ctx, (ctx) => {
    ctx.bus.forward?.(huntChangedTopic.name, huntId);
    return refreshHunt(ctx, huntId);
  });
}

/** Call after changing what hunts show of a user. */
export async function announceHuntsWith(ctx: Context, userId: string, only?: SQL): Promise<void> {
  for (const huntId of await huntIdsOf(ctx, userId, only)) await announceHunt(ctx, huntId);
}

export function followHuntChanges(ctx: Context): void {
  ctx.bus.subscribe(huntChangedTopic, (huntId) =>
    inBackground(ctx, "refreshing a hunt", refreshHunt(ctx, huntId)),
  );
}

/** Brings this server's sockets and feed in line with the hunt as it is stored. */
export async function refreshHunt(ctx: Context, huntId: string): Promise<void> {
  const reading = findHunt(ctx, huntId);
  const hunt = await reading;
  // A later change has come, and its own refresh with it.
  if (findHunt(ctx, huntId) !== reading) return refreshHunt(ctx, huntId);

  for (const socket of socketsIn(ctx, huntRoom(huntId))) {
    const participant = hunt && participantIn(hunt, userOf(socket));
    if (!participant) cutSocket(socket);
    else if (!isInParty(participant)) void socket.leave(huntRoom(huntId));
  }
  if (hunt) {
    const party = partyIdsOf(hunt);
    sendHere(
      ctx,
      emission({ huntId, groundId: hunt.groundId, userIds: party }, huntStateEvent, {
        id: huntId,
        huntId,
        status: hunt.status,
        hunt,
      }),
    );
    const onlookers = (await viewerIdsOf(ctx, hunt)).filter(
      (userId) => !isInParty(participantIn(hunt, userId)),
    );
    sendHere(
      ctx,
      emission({ userIds: onlookers }, changedEvent, { paths: ["/hunts?", `/hunts/${huntId}?`] }),
    );
  }
  await refreshFeed(ctx, huntId);
}
