import { seasonName } from "@hgm/shared/rules/seasons";
import type { DiaryFilter, DiaryIndex } from "@hgm/shared/schemas/diary";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { speciesText } from "../../services/reports/wording";
import { RowGroup } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { ChipRail } from "../ui/ChipRail";
import type { IconName } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

export type DiaryChoice = Omit<DiaryFilter, "timeZone">;
export type DiaryQuery = Partial<DiaryFilter>;

interface FilterNames {
  season(season?: number): string;
  groundId(id?: string): string;
  species(species?: string): string;
}

export function useFilterNames(index: DiaryIndex): FilterNames {
  const { t } = useTranslation("diary");
  return {
    season: (season) =>
      season
        ? t("filter.seasonNamed", { name: seasonName(season, index.seasonStartMonth) })
        : t("filter.allSeasons"),
    groundId: (id) =>
      index.grounds.find((ground) => ground.id === id)?.name ?? t("filter.allGrounds"),
    species: (species) => (species ? speciesText(species) : t("filter.allSpecies")),
  };
}

interface FilterProps<Value> {
  name: "season" | "ground" | "species";
  icon: IconName;
  options: Value[];
  nameOf: (value?: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Filter<Value extends string | number>({
  name,
  icon,
  options,
  nameOf,
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  const { t } = useTranslation("diary");
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={nameOf(value)}
        testID={`filter-${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t(`filter.${name}`)} onClose={() => setOpen(false)}>
        <RowGroup>
          {[undefined, ...options].map((option) => (
            <Row
              key={option ?? ""}
              title={nameOf(option)}
              selected={option === value}
              onPress={() => {
                onChange(option);
                setOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

interface DiaryFiltersProps {
  index: DiaryIndex;
  choice: DiaryChoice;
  onChange: (change: Partial<DiaryChoice>) => void;
}

export function DiaryFilters({ index, choice, onChange }: DiaryFiltersProps): ReactElement {
  const { t, i18n } = useTranslation("diary");
  const names = useFilterNames(index);
  const species = [...index.species].sort((a, b) =>
    speciesText(a).localeCompare(speciesText(b), i18n.language),
  );
  const isOwn = choice.scope === "own";
  return (
    <ChipRail>
      <Filter
        name="season"
        icon="calendar-outline"
        options={index.seasons}
        nameOf={names.season}
        value={choice.season}
        onChange={(season) => onChange({ season })}
      />
      {(index.grounds.length > 1 || choice.groundId) && (
        <Filter
          name="ground"
          icon="map-outline"
          options={index.grounds.map(({ id }) => id)}
          nameOf={names.groundId}
          value={choice.groundId}
          onChange={(groundId) => onChange({ groundId })}
        />
      )}
      <Filter
        name="species"
        icon="funnel-outline"
        options={species}
        nameOf={names.species}
        value={choice.species}
        onChange={(chosen) => onChange({ species: chosen })}
      />
      <Chip
        label={t("filter.own")}
        selected={isOwn}
        testID="filter-own"
        onPress={() => onChange({ scope: isOwn ? "team" : "own" })}
      />
    </ChipRail>
  );
}
