import { type Message, type MessageInput, PHRASES } from "@hgm/shared/schemas/chat";
import { i18n } from "../../i18n/i18n";

export type Words = Pick<
  Message | MessageInput,
  "kind" | "text" | "phrase" | "point" | "durationS"
>;

/** "0:07" */
export function clockText(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

/** A phrase is shown in the reader's language, unless this app is too old to know it. */
export function textOf({ text, phrase }: Words): string {
  const known = PHRASES.find((key) => key === phrase);
  return known ? i18n.t(`chat:phrases.${known}`) : (text ?? "");
}

/** Any message, as one line of text. */
export function previewOf(words: Words): string {
  if (words.kind === "voice") {
    return `${i18n.t("chat:voice.note")} · ${clockText(words.durationS ?? 0)}`;
  }
  return [words.point && i18n.t("chat:point.name"), textOf(words)].filter(Boolean).join(" · ");
}
