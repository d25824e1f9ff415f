import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface VoiceDraft {
  uri: string;
  durationS: number;
  /** The recording was stopped because it had reached the longest allowed. */
  atLimit?: boolean;
}

/** What is written or recorded but not yet sent, by thread. */
interface Drafts {
  texts: Record<string, string | undefined>;
  voices: Record<string, VoiceDraft | undefined>;
  /** A refused message that is being corrected. The thread's own draft waits meanwhile. */
  correction?: { itemId: string; text: string };
}

const NO_DRAFTS: Drafts = { texts: {}, voices: {}, correction: undefined };

export const useDrafts = create<Drafts>()(
  persist(() => NO_DRAFTS, {
    name: "chat-drafts",
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // On a full device the draft stays on the screen, and sending it says what is wrong.
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
    })),
    partialize: ({ texts }) => ({ texts }),
  }),
);

export function setTextDraft(threadId: string, text: string): void {
  useDrafts.setState(({ texts }) => ({ texts: { ...texts, [threadId]: text || undefined } }));
}

export function setVoiceDraft(threadId: string, voice: VoiceDraft | undefined): void {
  useDrafts.setState(({ voices }) => ({ voices: { ...voices, [threadId]: voice } }));
}

export function setCorrection(correction: Drafts["correction"]): void {
  useDrafts.setState({ correction });
}

export function clearDrafts(): void {
  useDrafts.setState(NO_DRAFTS);
}
