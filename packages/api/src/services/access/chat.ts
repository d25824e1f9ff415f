import { parseThreadId, type ChatPlace } from "@hgm/shared/chat/thread-id";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Context } from "../../context";
import { notFound } from "../../lib/refusal";
import { findHunt } from "../hunts/read";
import { memberIdsOf } from "./ground";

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
  return { groundId: hunt.groundId, hunt, userIds: partyOf(hunt).map((one) => one.userId) };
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

/** Who may read a thread now. No role, not an admin's either, opens a one-to-one thread. */
export async function readersOf(ctx: Context, threadId: string): Promise<string[]> {
  const address = parseThreadId(threadId);
  const circle = address && (await circleOf(ctx, address.place));
  return circle?.userIds.filter((userId) => address?.pair?.includes(userId) ?? true) ?? [];
}

export async function requireThread(
  ctx: Context,
  userId: string,
  threadId: string,
): Promise<string[]> {
  const readers = await readersOf(ctx, threadId);
  if (!readers.includes(userId)) throw notFound("thread");
  return readers;
}
