import { speciesName } from "@hgm/shared/rules/species";
import type { Burst, CameraMedia } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsAdmin } from "../../../services/cameras/use-cameras";
import { space, width } from "../../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { Column, Inline } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { SpeciesSheet } from "../SpeciesSheet";
import { ToolButton } from "../ToolButton";
import { usePictureActions } from "../use-picture-actions";
import { CorrectionSheet } from "./CorrectionSheet";
import { cameraTimeText, DetailsSheet } from "./DetailsSheet";
import type { HandOver } from "./use-hand-over";
import { useKeys } from "./use-keys";

export type ViewerSheet = "species" | "details" | "correction" | undefined;

interface ViewerToolsProps {
  camera: Camera;
  burst: Burst;
  media: CameraMedia;
  handOver: HandOver;
  sheet: ViewerSheet;
  onSheet: (sheet: ViewerSheet) => void;
}

/** A star is for the frame in view, and makes it the card's cover. The other marks are for its burst. */
export function ViewerTools(props: ViewerToolsProps): ReactElement {
  const { camera, burst, media, handOver, sheet, onSheet } = props;
  const { t, i18n } = useTranslation(["cameras", "common"]);
  const isAdmin = useIsAdmin(camera.groundId);
  const close = () => onSheet(undefined);
  const actions = usePictureActions(camera.groundId, close);
  const wholeBurst = { burstIds: [burst.id] };
  const star = () => actions.mark({ mediaIds: [media.id] }, { favourite: !media.favourite });
  const hide = () => actions.mark(wholeBurst, { empty: !burst.empty });
  const correct = isAdmin ? () => onSheet("correction") : undefined;
  useKeys({ f: star, e: hide, s: () => onSheet("species"), i: () => onSheet("details") }, !sheet);

  return (
    <Column gap="xs" style={styles.tools}>
      {media.doubt && (
        <Banner
          tone="amber"
          icon="time-outline"
          testID="doubt"
          message={t(`doubt.${media.doubt}`, { time: cameraTimeText(media) })}
          action={correct && { label: t("correct.action"), onPress: correct }}
        />
      )}
      <ErrorBanner error={actions.error} />
      <Inline wrap gap="hair">
        <ToolButton
          color="white"
          testID="viewer-favourite"
          role="checkbox"
          aria-checked={media.favourite}
          icon={media.favourite ? "star" : "star-outline"}
          label={t("marks.favourite")}
          onPress={star}
        />
        <ToolButton
          color="white"
          testID="viewer-species"
          icon={media.species ? "paw" : "paw-outline"}
          label={media.species ? speciesName(media.species, i18n.language) : t("marks.species")}
          onPress={() => onSheet("species")}
        />
        <ToolButton
          color="white"
          testID="viewer-empty"
          icon={burst.empty ? "eye-outline" : "eye-off-outline"}
          label={t(burst.empty ? "marks.show" : "marks.empty")}
          onPress={hide}
        />
        <ToolButton
          color="white"
          icon="share-outline"
          label={t("common:share")}
          disabled={handOver.busy}
          onPress={handOver.share}
        />
        <ToolButton
          color="white"
          testID="viewer-more"
          icon="ellipsis-horizontal"
          label={t("viewer.more")}
          onPress={() => onSheet("details")}
        />
      </Inline>
      {sheet === "species" && (
        <SpeciesSheet
          species={media.species ?? undefined}
          noneLabel={media.species ? t("marks.untag") : undefined}
          onPick={(species) => actions.mark(wholeBurst, { species })}
          onClose={close}
        />
      )}
      {sheet === "details" && (
        <DetailsSheet
          {...{ burst, media, handOver, actions, isAdmin }}
          onCorrect={() => onSheet("correction")}
          onClose={close}
        />
      )}
      {sheet === "correction" && <CorrectionSheet {...{ camera, media }} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { alignSelf: "center", width: "100%", maxWidth: width.content, padding: space.sm },
});
