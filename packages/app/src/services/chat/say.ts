import { idsOf, parseThreadId } from "@hgm/shared/chat/thread-id";
import type { OutboxItem } from "@hgm/shared/outbox/item";
import type { QueuedMessage } from "@hgm/shared/outbox/message-kind";
import type { VoiceDraft } from "../../stores/chat-drafts";
import { useSession } from "../../stores/session";
import { serverNow } from "../clock";
import { newId } from "../new-id";
import { chatMessageKind } from "../outbox/kinds/chat";
import { enqueue, resendQueued } from "../outbox/outbox";

type Said = Pick<QueuedMessage, "text" | "phrase" | "point"> & { voice?: VoiceDraft };

/** Resolves once the message is safe in the outbox. */
export async function say(threadId: string, { voice, ...words }: Said): Promise<void> {
  const address = parseThreadId(threadId);
  if (!address) throw new Error("No such thread");
  const userId = useSession.getState().session?.user.id;
  const message: QueuedMessage = {
    ...words,
    ...idsOf(address.place),
    id: newId(),
    threadId,
    recipientId: address.pair?.find((id) => id !== userId),
    kind: voice ? "voice" : "text",
    durationS: voice?.durationS,
    writtenAt: new Date(serverNow()).toISOString(),
  };
  await enqueue(chatMessageKind, message, voice && { audio: voice.uri });
}

/** Sends a refused message again with other words, and an id of its own for them. */
export function sayInstead(
  { id, payload }: OutboxItem<QueuedMessage>,
  text: string,
): Promise<void> {
  return resendQueued(id, { payload: { ...payload, id: newId(), text, phrase: undefined } });
}
