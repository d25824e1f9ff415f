import { AREAS_LAYER } from "@hgm/map/layers/ground";
import { layersIn } from "@hgm/shared/rules/layers";
import type { LatLon } from "@hgm/shared/schemas/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogue } from "../../../services/layers/catalogue";
import { shownLayers } from "../../../services/layers/selection";
import { useParcel } from "../../../services/layers/use-parcel";
import { useBaseMapChoice } from "../../../stores/base-map";
import { ParcelFacts } from "../../layers/ParcelFacts";
import { useGroundMapActions } from "../../layers/use-ground-map-actions";
import { useParcelDrawing } from "../../layers/use-parcel-drawing";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { Column, Inline } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import type { EditorExtension, EditorState } from "./extension";

/** Property look-up, drawing from parcels, download and print. */
export function useLayersExtension({ ground, viewport, draft }: EditorState): EditorExtension {
  const { t } = useTranslation(["layers", "common"]);
  const catalogue = useCatalogue().data;
  const bordersOn = useBaseMapChoice((choice) => choice.borders);
  const [tapped, setTapped] = useState<LatLon | null>(null);
  const [wantsPicking, setPicking] = useState(false);
  const asked = bordersOn && !draft ? tapped : null;
  const lookup = useParcel(asked);
  const drawing = useParcelDrawing(draft);
  const { actions, sheet } = useGroundMapActions(ground);
  if (wantsPicking && !draft) setPicking(false);

  const local =
    catalogue && viewport
      ? layersIn(catalogue.layers, catalogue.coverage, viewport.bounds, ["borders"])
      : [];
  const hasParcels = local.some(({ available }) => available);
  const isPicking = wantsPicking && hasParcels;
  // A corner must not jump to a line that the user cannot see.
  const snaps =
    bordersOn && catalogue && viewport && shownLayers(catalogue, viewport, ["borders"]).length > 0;

  return {
    actions,
    overlay: sheet,
    layers: lookup.layers,
    ...(snaps && !isPicking && { onCornerPlaced: drawing.settle }),
    ...(snaps && { snap: drawing.snap }),
    onPress({ point, hits }) {
      if (isPicking) drawing.toggleAt(point);
      setTapped(
        !draft && bordersOn && hits.every(({ layerId }) => layerId === AREAS_LAYER) ? point : null,
      );
      return isPicking;
    },
    drawingHint: drawing.news ?? (isPicking ? `${t("pick.hint")} ${t("indicative")}` : undefined),
    drawingTools: hasParcels && (
      <Chip
        icon="grid-outline"
        label={t("pick.title")}
        selected={isPicking}
        testID="pick-parcels"
        onPress={() => {
          drawing.clearNews();
          setPicking(!isPicking);
          if (!isPicking) useBaseMapChoice.setState({ borders: true });
        }}
      />
    ),
    card: asked && (
      <Card floating testID="parcel-card">
        <Inline align="flex-start">
          <Column gap="xs" grow>
            <Text variant="label" color="faint" role="heading" aria-level={2}>
              {t("parcel.title")}
            </Text>
            <ParcelFacts {...lookup} />
          </Column>
          <IconButton icon="close" label={t("common:close")} onPress={() => setTapped(null)} />
        </Inline>
      </Card>
    ),
  };
}
