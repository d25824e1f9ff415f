import { COMMON_SPECIES } from "@hgm/shared/rules/species";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SpeciesPicker } from "../reports/SpeciesPicker";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

interface SpeciesSheetProps {
  species?: string;
  /** Names the choice of no species, where there is one to make. */
  noneLabel?: string;
  onPick: (species: string | null) => void;
  onClose: () => void;
}

export function SpeciesSheet({
  species,
  noneLabel,
  onPick,
  onClose,
}: SpeciesSheetProps): ReactElement {
  const { t } = useTranslation("cameras");
  const [value, setValue] = useState(species ?? "");
  function pick(picked: string | null): void {
    onPick(picked);
    onClose();
  }
  return (
    <Sheet title={t("marks.species")} onClose={onClose} testID="species-sheet">
      <SpeciesPicker offered={COMMON_SPECIES} value={value} onChange={setValue} onChoose={pick} />
      {noneLabel ? <Button variant="ghost" label={noneLabel} onPress={() => pick(null)} /> : null}
    </Sheet>
  );
}
