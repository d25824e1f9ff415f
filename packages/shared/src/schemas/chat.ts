import { z } from "zod";
import { instant, latLonSchema, userText, uuid } from "./common";
import { mediaKey, VOICE_NOTE_MAX_S } from "./media";

export const MESSAGE_MAX_CHARS = 1000;
/** Unread messages are counted no further, and shown as "99+". */
export const UNREAD_CAP = 100;

/** One-tap phrases. They travel as keys too, so that each reader sees their own language. */
export const PHRASES = [
  "gameComing",
  "atStand",
  "leavingStand",
  "dogComing",
  "allQuiet",
  "understood",
] as const;
export type Phrase = (typeof PHRASES)[number];

/** Counts as people do, nearly: an emoji or a rare letter is one, not two. */
export function characterCount(text: string): number {
  return [...text].length;
}

const TOO_LONG = `Must be at most ${MESSAGE_MAX_CHARS} characters`;
const messageText = z
  .string()
  .trim()
  .refine(
    (text) => text.length <= 2 * MESSAGE_MAX_CHARS && characterCount(text) <= MESSAGE_MAX_CHARS,
    TOO_LONG,
  )
  .pipe(userText(2 * MESSAGE_MAX_CHARS));

export const messageInputSchema = z
  .object({
    /** Made by the sender: the same id twice is one message. */
    id: uuid,
    huntId: uuid.nullish(),
    groundId: uuid.nullish(),
    /** Without one, the message is for the team. */
    recipientId: uuid.nullish(),
    kind: z.enum(["text", "voice"]),
    text: messageText.nullish(),
    phrase: z.enum(PHRASES).nullish(),
    point: latLonSchema.nullish(),
    audioKey: mediaKey.nullish(),
    durationS: z.number().min(0).max(VOICE_NOTE_MAX_S).nullish(),
    writtenAt: instant.nullish(),
  })
  .refine((input) => input.huntId ?? input.groundId, {
    path: ["huntId"],
    message: "Give a huntId or a groundId",
  })
  .refine((input) => input.kind !== "text" || input.text || input.point, {
    path: ["text"],
    message: "A text message needs some text",
  })
  .refine((input) => (input.kind === "voice") === Boolean(input.audioKey), {
    path: ["audioKey"],
    message: "A voice note needs an audioKey, and a text message has none",
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: uuid,
  huntId: uuid.nullable(),
  groundId: uuid,
  threadId: z.string(),
  /** Counts from 1 within the thread, in the order of storing. */
  seq: z.number(),
  senderId: uuid,
  senderName: z.string(),
  recipientId: uuid.nullable(),
  kind: z.enum(["text", "voice"]),
  text: z.string().nullable(),
  phrase: z.string().nullable(),
  point: latLonSchema.nullable(),
  audioKey: z.string().nullable(),
  durationS: z.number().nullable(),
  /** When it reached the server. */
  ts: z.string(),
  /** Earlier than `ts` for a message that waited for coverage. */
  writtenAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

const seq = z.number().int().min(0).max(2_000_000_000);

/** How far into a thread someone's device has got, and how far they have looked. */
export const markInputSchema = z.object({ receivedSeq: seq, readSeq: seq.default(0) });
export type MarkInput = z.infer<typeof markInputSchema>;

export const receiptSchema = z.object({ userId: uuid, receivedSeq: z.number() });
export type Receipt = z.infer<typeof receiptSchema>;

export const threadSummarySchema = z.object({
  threadId: z.string(),
  groundId: uuid,
  huntId: uuid.nullable(),
  /** The other one of a one-to-one thread. */
  peerId: uuid.nullable(),
  receivedSeq: z.number(),
  readSeq: z.number(),
  unread: z.number(),
  lastMessage: messageSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const historyQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
  /** Only messages older than this `seq`. */
  cursor: z.coerce.number<number | string>().pipe(seq).optional(),
  /** Only messages newer than this `seq`. */
  after: z.coerce.number<number>().pipe(seq).default(0),
});

export const historyPageSchema = z.object({
  items: z.array(messageSchema),
  total: z.number(),
  /** There while older messages were left out. */
  nextCursor: z.string().optional(),
  receipts: z.array(receiptSchema),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
