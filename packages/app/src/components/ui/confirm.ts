import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "End hunt". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (yes: boolean) => void;
}

export const useQuestion = create<{ open?: OpenQuestion }>(() => ({}));

/** Asks the user, and tells whether they agreed. A newer question declines an open one. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}
