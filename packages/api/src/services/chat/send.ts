import { parseThreadId, placeOf, threadIdOf } from "@hgm/shared/chat/thread-id";
import { messageEvent } from "@hgm/shared/realtime/chat";
import type { Message, MessageInput } from "@hgm/shared/schemas/chat";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { nowDate, perServer, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { messages, threads } from "../../db/schema/chat";
import { rootCause } from "../../lib/explain-failure";
import { badField, Refusal } from "../../lib/refusal";
import { emit } from "../../realtime/audience";
import { readersAt, requireChatPlace, type ChatCircle } from "../access/chat";
import { requireVoice } from "../access/hunt";
import { attachMedia } from "../media/attach";
import { noticeIfMissed } from "./missed";
import { readMessages, toMessage } from "./read-messages";

const UNIQUE_VIOLATION = "23505";

/** Each sender's latest message that is still being stored. */
const underWayOf = perServer(() => new Map<string, Promise<unknown>>());

/** A socket may send without waiting for answers, so one sender's messages take turns. */
export function sendMessage(ctx: Context, userId: string, input: MessageInput): Promise<Message> {
  const underWay = underWayOf(ctx);
  const sent = Promise.resolve(underWay.get(userId)).then(() => deliver(ctx, userId, input));
  const turn: Promise<unknown> = sent
    .catch(() => undefined)
    .then(() => underWay.get(userId) === turn && underWay.delete(userId));
  underWay.set(userId, turn);
  return sent;
}

async function deliver(ctx: Context, userId: string, input: MessageInput): Promise<Message> {
  const place = placeOf(input);
  const circle = await requireChatPlace(ctx, userId, place);
  const { recipientId } = input;
  const threadId = threadIdOf(place, userId, recipientId);
  const readers = readersAt(circle, nowDate(ctx)).filter(
    (id) => !recipientId || id === userId || id === recipientId,
  );

  let message: Message;
  try {
    if (circle.hunt) requireVoice(circle.hunt, userId);
    if (recipientId && readers.length < 2) {
      const cause = `Must be someone else in this ${place.type}`;
      throw badField("recipientId", cause, "recipient_unknown");
    }
    message = await store(ctx, circle, threadId, userId, input);
  } catch (error) {
    if (!(error instanceof Refusal) && rootCause(error).code !== UNIQUE_VIOLATION) throw error;
    // A repeat is answered like the first try, whatever has changed since.
    const [first] = await readMessages(ctx, { where: eq(messages.id, input.id) });
    if (!first) throw error;
    if (first.message.senderId === userId) return toMessage(first);
    throw new Refusal(409, "id_taken", "Another message has this id.");
  }
  emit(ctx, { userIds: readers }, messageEvent, message);
  noticeIfMissed(ctx, message);
  return message;
}

/** One statement numbers and stores the message, so a repeat that fails leaves no gap. */
async function store(
  ctx: Context,
  { groundId, hunt }: ChatCircle,
  threadId: string,
  senderId: string,
  { id, kind, text, phrase, point, audioKey, writtenAt }: MessageInput,
): Promise<Message> {
  const audio = audioKey
    ? await attachMedia(ctx, {
        key: audioKey,
        userId: senderId,
        kinds: ["audio"],
        field: "audioKey",
      })
    : undefined;
  const ts = nowDate(ctx);
  const [firstUserId, secondUserId] = parseThreadId(threadId)?.pair ?? [];

  const thread = ctx.db.$with("thread").as(
    ctx.db
      .insert(threads)
      .values({
        id: threadId,
        groundId,
        huntId: hunt?.id,
        firstUserId,
        secondUserId,
        lastSeq: 1,
        messageCount: 1,
        lastAt: ts,
      })
      .onConflictDoUpdate({
        target: threads.id,
        set: {
          lastSeq: sql`${threads.lastSeq} + 1`,
          messageCount: sql`${threads.messageCount} + 1`,
          lastAt: ts,
        },
      })
      .returning({ lastSeq: threads.lastSeq }),
  );
  const [row] = await ctx.db
    .with(thread)
    .insert(messages)
    .values({
      id,
      threadId,
      seq: sql`(select last_seq from thread)`,
      senderId,
      kind,
      text: text || null,
      phrase,
      point,
      audioKey,
      durationS: audio?.durationS,
      ts,
      // A clock that runs ahead must not make an old message look new for ever.
      writtenAt: new Date(Math.min(ts.getTime(), writtenAt ? Date.parse(writtenAt) : Infinity)),
    })
    .returning({
      ...getTableColumns(messages),
      senderName: sql<string>`(select display_name from ${users} where ${users}.id = ${senderId})`,
    });
  const { senderName, ...message } = row!;
  return toMessage({ message, senderName, groundId });
}
