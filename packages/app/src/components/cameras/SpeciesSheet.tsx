import { COMMON_SPECIES, searchSpecies, speciesKey, speciesName } from "@hgm/shared/rules/species";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Inline } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";

interface SpeciesSheetProps {
  species?: string;
  /** Names the choice of no species. */
  noneLabel: string;
  onPick: (species: string | null) => void;
  onClose: () => void;
}

const MATCHES_SHOWN = 10;

export function SpeciesSheet({
  species,
  noneLabel,
  onPick,
  onClose,
}: SpeciesSheetProps): ReactElement {
  const { t, i18n } = useTranslation("cameras");
  const [typed, setTyped] = useState("");
  const offered = typed.trim()
    ? [
        ...searchSpecies(typed, i18n.language).slice(0, MATCHES_SHOWN),
        speciesKey(typed, i18n.language),
      ]
    : [...COMMON_SPECIES, ...(species ? [species] : [])];
  function pick(picked: string | null): void {
    onPick(picked);
    onClose();
  }
  return (
    <Sheet title={t("marks.species")} onClose={onClose} testID="species-sheet">
      <Inline wrap>
        {[...new Set(offered)].map((key) => (
          <Chip
            key={key}
            label={speciesName(key, i18n.language)}
            selected={key === species}
            onPress={() => pick(key)}
          />
        ))}
      </Inline>
      <Field
        label={t("marks.otherSpecies")}
        maxLength={60}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button variant="ghost" label={noneLabel} onPress={() => pick(null)} />
    </Sheet>
  );
}
