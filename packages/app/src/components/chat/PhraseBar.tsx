import { type Phrase, PHRASES } from "@hgm/shared/schemas/chat";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useWide } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import { Inline } from "../ui/Layout";

/** A glove often taps twice. */
const REPEAT_MS = 1000;

export function PhraseBar(props: { onSay: (phrase: Phrase, text: string) => void }): ReactElement {
  const { t } = useTranslation("chat");
  const wide = useWide();
  const last = useRef({ phrase: "", at: 0 });

  function say(phrase: Phrase): void {
    if (last.current.phrase === phrase && Date.now() - last.current.at < REPEAT_MS) return;
    last.current = { phrase, at: Date.now() };
    props.onSay(phrase, t(`phrases.${phrase}`));
  }

  const chips = PHRASES.map((phrase) => (
    <Chip key={phrase} label={t(`phrases.${phrase}`)} onPress={() => say(phrase)} />
  ));
  // A mouse cannot scroll sideways.
  if (wide) return <Inline wrap>{chips}</Inline>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -space.sm }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.sm }}
    >
      {chips}
    </ScrollView>
  );
}
