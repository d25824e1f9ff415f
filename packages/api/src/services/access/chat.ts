import { parseThreadId, type ChatPlace } from "@hgm/shared/chat/thread-id";
import { partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Context } from "../../context";
import { notFound } from "../../lib/refusal";
import { findHunt } from "../hunts/read";
import { memberIdsOf } from "./ground";
import { participantIn } from "./hunt";

export interface ChatCircle {
  groundId: string;
  userIds: string[];
  hunt?: Hunt;
}

/** Who talks in a place: a hunt's party, guests included, or a ground's members. Both are cached. */
async function circleOf(ctx: Context, { type, id }: ChatPlace): Promise<ChatCircle | undefined> {
  if (type === "ground") return { groundId: id, userIds: await memberIdsOf(ctx, id) };
  const hunt = await findHunt(ctx, id);
  if (!hunt) return undefined;
  return { groundId: hunt.groundId, hunt, userIds: partyIdsOf(hunt) };
}

export async function requireChatPlace(
  ctx: Context,
  userId: string,
  place: ChatPlace,
): Promise<ChatCircle> {
  const circle = await circleOf(ctx, place);
  if (!circle?.userIds.includes(userId)) throw notFound(place.type);
  return circle;
}

/** Someone who has left a hunt's ground reads what was said there until then, and no more. */
export function readsUntil({ hunt }: ChatCircle, userId: string): Date | undefined {
  const dismissedAt = hunt && participantIn(hunt, userId)?.dismissedAt;
  return dismissedAt ? new Date(dismissedAt) : undefined;
}

export function readersAt(circle: ChatCircle, sentAt: Date): string[] {
  return circle.userIds.filter((userId) => sentAt <= (readsUntil(circle, userId) ?? sentAt));
}

/** No role, not an admin's either, opens a one-to-one thread. */
async function threadCircleOf(ctx: Context, threadId: string): Promise<ChatCircle | undefined> {
  const address = parseThreadId(threadId);
  const circle = address && (await circleOf(ctx, address.place));
  if (!circle) return undefined;
  return { ...circle, userIds: circle.userIds.filter((id) => address.pair?.includes(id) ?? true) };
}

/** Who may now read what was said in a thread at that time. */
export async function readersOf(ctx: Context, threadId: string, sentAt: Date): Promise<string[]> {
  const circle = await threadCircleOf(ctx, threadId);
  return circle ? readersAt(circle, sentAt) : [];
}

export async function requireThread(
  ctx: Context,
  userId: string,
  threadId: string,
): Promise<ChatCircle> {
  const circle = await threadCircleOf(ctx, threadId);
  if (!circle?.userIds.includes(userId)) throw notFound("thread");
  return circle;
}
