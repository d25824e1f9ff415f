import { searchSpecies, speciesKey } from "@hgm/shared/rules/species";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { speciesText } from "../../services/reports/wording";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { FieldError } from "../ui/FieldFrame";
import { Column, Inline } from "../ui/Layout";

interface SpeciesPickerProps {
  /** The likeliest species first. The rest are found by searching. */
  offered: string[];
  value: string;
  error?: string;
  /** Also for each letter that is typed. */
  onChange: (species: string) => void;
  /** Only for a tap on a species. */
  onChoose?: (species: string) => void;
}

const MOST_OFFERED = 5;

export function SpeciesPicker({
  offered,
  value,
  error,
  onChange,
  onChoose,
}: SpeciesPickerProps): ReactElement {
  const { t, i18n } = useTranslation("reports");
  const [search, setSearch] = useState<string>();
  const likely = [...new Set(offered)].slice(0, MOST_OFFERED);
  const choices =
    search === undefined
      ? [...new Set([...likely, value].filter(Boolean))]
      : searchSpecies(search, i18n.language);
  const typed = search?.trim() ?? "";
  const isListed = choices.includes(speciesKey(typed, i18n.language));

  function choose(species: string): void {
    onChange(species);
    onChoose?.(species);
    setSearch(undefined);
  }

  function type(text: string): void {
    setSearch(text);
    // Sending without picking a match must not report the species that was chosen before.
    const key = speciesKey(text, i18n.language);
    onChange(searchSpecies(text, i18n.language).includes(key) ? key : text.trim());
  }

  return (
    <Column gap="sm">
      {search !== undefined && (
        <Field
          label={t("species.search")}
          value={search}
          onChangeText={type}
          maxLength={60}
          autoFocus
          autoCorrect={false}
          testID="species-search"
        />
      )}
      <Inline wrap role="group" aria-label={t("species.label")}>
        {choices.map((species) => (
          <Chip
            key={species}
            label={speciesText(species)}
            selected={species === value}
            testID={`species-${species}`}
            onPress={() => choose(species)}
          />
        ))}
        {search === undefined && (
          <Chip
            icon="search"
            label={t("species.other")}
            testID="species-other"
            onPress={() => setSearch("")}
          />
        )}
        {typed !== "" && !isListed && (
          <Chip
            icon="add"
            label={t("species.own", { name: typed })}
            testID="species-own"
            onPress={() => choose(typed)}
          />
        )}
      </Inline>
      {error && <FieldError message={error} />}
    </Column>
  );
}
