import { characterCount, MESSAGE_MAX_CHARS, type Phrase } from "@hgm/shared/schemas/chat";
import { useRef, useState } from "react";
import { say, sayInstead } from "../../services/chat/say";
import { chatMessageKind } from "../../services/outbox/kinds/chat";
import {
  setCorrection,
  setTextDraft,
  setVoiceDraft,
  useDrafts,
  type VoiceDraft,
} from "../../stores/chat-drafts";
import { useQueued } from "../../stores/outbox";
import { type Recorder, useRecorder } from "./use-recorder";

export interface Composing {
  text: string;
  length: number;
  tooLong: boolean;
  /** The text is a refused message's, and not the thread's own draft. */
  correcting: boolean;
  /** A recording that waits to be sent or discarded. */
  voice?: VoiceDraft;
  recorder: Recorder;
  problem: unknown;
  write(text: string): void;
  sendText(): void;
  sendPhrase(phrase: Phrase, text: string): void;
  sendVoice(voice: VoiceDraft): void;
}

/** A thread's drafts and the ways to send them. A draft is given up only to the outbox. */
export function useComposer(threadId: string): Composing {
  const [problem, setProblem] = useState<unknown>();
  const draft = useDrafts(({ texts }) => texts[threadId] ?? "");
  const voice = useDrafts(({ voices }) => voices[threadId]);
  const correction = useDrafts((drafts) => drafts.correction);
  const refused = useQueued(chatMessageKind).find(
    (item) => item.id === correction?.itemId && item.refusal && item.payload.threadId === threadId,
  );
  const text = refused && correction ? correction.text : draft;
  const length = characterCount(text.trim());
  const tooLong = length > MESSAGE_MAX_CHARS;
  const sendingVoice = useRef(false);

  function attempt(sending: Promise<void>, onFailure?: () => void): Promise<void> {
    setProblem(undefined);
    return sending.catch((error: unknown) => {
      setProblem(error);
      onFailure?.();
    });
  }

  function sendText(): void {
    if (tooLong || length === 0) return;
    if (refused) {
      void attempt(sayInstead(refused, text.trim()).then(() => setCorrection(undefined)));
      return;
    }
    // Emptied at once, so that a second tap sends nothing and the next words can be typed.
    const typed = (): string => useDrafts.getState().texts[threadId] ?? "";
    if (!typed()) return;
    setTextDraft(threadId, "");
    void attempt(say(threadId, { text: text.trim() }), () =>
      setTextDraft(threadId, text + typed()),
    );
  }

  function sendVoice(note: VoiceDraft): void {
    if (sendingVoice.current) return;
    sendingVoice.current = true;
    const sending = say(threadId, { voice: note }).then(() => setVoiceDraft(threadId, undefined));
    void attempt(sending, () => setVoiceDraft(threadId, note)).then(
      () => (sendingVoice.current = false),
    );
  }

  const recorder = useRecorder({
    onNote: (note, ending) => (ending === "send" ? sendVoice(note) : setVoiceDraft(threadId, note)),
    onProblem: setProblem,
  });

  return {
    text,
    length,
    tooLong,
    correcting: Boolean(refused),
    voice,
    recorder,
    problem: recorder.phase === "idle" ? problem : undefined,
    write(words) {
      if (refused) setCorrection({ itemId: refused.id, text: words });
      else setTextDraft(threadId, words);
    },
    sendText,
    sendPhrase: (phrase, words) => void attempt(say(threadId, { phrase, text: words })),
    sendVoice,
  };
}
