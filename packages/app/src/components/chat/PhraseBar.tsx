import { type Phrase, PHRASES } from "@hgm/shared/schemas/chat";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../ui/Chip";
import { ChipRail } from "../ui/ChipRail";

/** A glove often taps twice. */
const REPEAT_MS = 1000;

export function PhraseBar(props: { onSay: (phrase: Phrase, text: string) => void }): ReactElement {
  const { t } = useTranslation("chat");
  const last = useRef({ phrase: "", at: 0 });

  function say(phrase: Phrase): void {
    if (last.current.phrase === phrase && Date.now() - last.current.at < REPEAT_MS) return;
    last.current = { phrase, at: Date.now() };
    props.onSay(phrase, t(`phrases.${phrase}`));
  }

  return (
    <ChipRail bleed="sm">
      {PHRASES.map((phrase) => (
        <Chip key={phrase} label={t(`phrases.${phrase}`)} onPress={() => say(phrase)} />
      ))}
    </ChipRail>
  );
}
