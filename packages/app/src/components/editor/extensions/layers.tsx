import { layersIn } from "@hgm/shared/rules/layers";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogue } from "../../../services/layers/catalogue";
import { shownLayers } from "../../../services/layers/selection";
import { useBaseMapChoice } from "../../../stores/base-map";
import { useGroundMapActions } from "../../layers/use-ground-map-actions";
import { useParcelDrawing } from "../../layers/use-parcel-drawing";
import { useTappedParcel } from "../../layers/use-tapped-parcel";
import { Chip } from "../../ui/Chip";
import type { EditorExtension, EditorState } from "./extension";

/** Property look-up, drawing from parcels, download and print. */
export function useLayersExtension({ ground, viewport, draft }: EditorState): EditorExtension {
  const { t } = useTranslation("layers");
  const catalogue = useCatalogue().data;
  const bordersOn = useBaseMapChoice((choice) => choice.borders);
  const [wantsPicking, setPicking] = useState(false);
  const tapped = useTappedParcel(!draft);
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
    layers: tapped.layers,
    ...(snaps && !isPicking && { onCornerPlaced: drawing.settle }),
    ...(snaps && { snap: drawing.snap }),
    onPress(press) {
      if (isPicking) drawing.toggleAt(press.point);
      tapped.onPress(press);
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
    card: tapped.card,
  };
}
