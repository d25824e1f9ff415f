import { speciesName } from "@hgm/shared/rules/species";
import type { CameraMediaKind } from "@hgm/shared/schemas/camera-media";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { DateTimeField } from "../../ui/DateTimeField";
import { Inline } from "../../ui/Layout";
import { Row } from "../../ui/Row";
import { Segments } from "../../ui/Segments";
import { Sheet } from "../../ui/Sheet";
import { SwitchRow } from "../../ui/SwitchRow";
import { SpeciesSheet } from "../SpeciesSheet";

export interface Filters {
  from?: string;
  to?: string;
  species?: string;
  kind?: CameraMediaKind;
  favourite?: "true";
  empty?: "true";
  arrivedAfter?: string;
}

interface FilterSheetProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t, i18n } = useTranslation("cameras");
  const [draft, setDraft] = useState(filters);
  const [pickingSpecies, setPickingSpecies] = useState(false);
  const change = (fields: Filters) => setDraft({ ...draft, ...fields });
  const isReversed = Boolean(draft.from && draft.to && draft.from > draft.to);

  return (
    <Sheet title={t("filter.title")} onClose={onClose} testID="gallery-filters">
      <Segments
        label={t("filter.kind")}
        testID="filter-kind"
        options={(["all", "image", "video"] as const).map((value) => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={draft.kind ?? "all"}
        onChange={(kind) => change({ kind: kind === "all" ? undefined : kind })}
      />
      <RowGroup>
        <Row
          testID="filter-species"
          icon="paw-outline"
          title={t("marks.species")}
          subtitle={draft.species ? speciesName(draft.species, i18n.language) : t("kinds.all")}
          onPress={() => setPickingSpecies(true)}
        />
        <SwitchRow
          icon="star-outline"
          title={t("filter.favourites")}
          value={Boolean(draft.favourite)}
          onChange={(on) => change({ favourite: on ? "true" : undefined })}
        />
        <SwitchRow
          icon="eye-off-outline"
          title={t("filter.hidden")}
          value={Boolean(draft.empty)}
          onChange={(on) => change({ empty: on ? "true" : undefined })}
        />
      </RowGroup>
      {(["from", "to"] as const).map((end) => (
        <DateTimeField
          key={end}
          mode="date"
          testID={`filter-${end}`}
          label={t(`filter.${end}`)}
          error={end === "to" && isReversed ? t("filter.reversed") : undefined}
          value={draft[end] ?? ""}
          onChange={(day) => change({ [end]: day || undefined })}
        />
      ))}
      <Inline wrap>
        <Button grow variant="secondary" label={t("filter.clear")} onPress={() => onApply({})} />
        <Button
          grow
          testID="filter-apply"
          label={t("filter.apply")}
          disabled={isReversed}
          onPress={() => onApply(draft)}
        />
      </Inline>
      {pickingSpecies && (
        <SpeciesSheet
          species={draft.species}
          noneLabel={t("kinds.all")}
          onPick={(species) => change({ species: species ?? undefined })}
          onClose={() => setPickingSpecies(false)}
        />
      )}
    </Sheet>
  );
}
