import type { Burst } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatDateTime } from "../../../i18n/format";
import { onOwnServer } from "../../../services/media/links";
import { makeStyles, useTheme } from "../../../theme/theme";
import { radius, space, target } from "../../../theme/tokens";
import { ModalWindow } from "../../ui/Dialog";
import { IconButton } from "../../ui/IconButton";
import { Column, Inline } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { Text } from "../../ui/Text";
import { Filmstrip } from "./Filmstrip";
import { useHandOver } from "./use-hand-over";
import { useKeys } from "./use-keys";
import { usePlace } from "./use-place";
import { VideoStage } from "./VideoStage";
import { type ViewerSheet, ViewerTools } from "./ViewerTools";
import { ZoomablePicture } from "./ZoomablePicture";

interface ViewerProps {
  groundId: string;
  cameras: Camera[];
  bursts: Burst[];
  firstId: string;
  onNearEnd: () => void;
  onClose: () => void;
}

export function Viewer({
  groundId,
  cameras,
  bursts,
  firstId,
  onNearEnd,
  onClose,
}: ViewerProps): ReactElement | null {
  const { t } = useTranslation(["cameras", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<ViewerSheet>();
  const place = usePlace(groundId, bursts, firstId);
  const { burst, frames, frameIndex, step } = place;
  const media = frames[frameIndex];
  const camera = cameras.find(({ id }) => id === burst?.cameraId);
  const handOver = useHandOver(camera, media);
  useKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1) }, !sheet);

  const nextUrl =
    place.next?.kind === "image" && place.next.state === "ready" && place.next.viewUrl;
  useEffect(() => void (nextUrl && Image.prefetch(onOwnServer(nextUrl))), [nextUrl]);
  useEffect(() => {
    if (!burst) onClose();
    else if (place.burstIndex >= bursts.length - 3) onNearEnd();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only a move asks for more, or a failed page would be asked for endlessly
  }, [burst?.id]);
  if (!burst || !camera) return null;

  const when = formatDateTime((media ?? burst).localTime);
  const position =
    frames.length > 1 && t("viewer.frame", { number: frameIndex + 1, total: frames.length });
  const arrow = (by: 1 | -1) =>
    place.canStep(by) && (
      <IconButton
        icon={by > 0 ? "chevron-forward" : "chevron-back"}
        label={t(by > 0 ? "viewer.next" : "viewer.previous")}
        color="white"
        onPress={() => step(by)}
        style={[styles.arrow, by > 0 ? { right: space.xs } : { left: space.xs }]}
      />
    );

  return (
    <ModalWindow label={t("viewer.title")} onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView
        testID="viewer"
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Inline style={styles.heading}>
          <Column grow gap="hair">
            <Text variant="heading" color="white" numberOfLines={2}>
              {camera.name}
            </Text>
            <Text variant="small" color="white" testID="viewer-caption" aria-live="polite">
              {[when, position].filter(Boolean).join(" · ")}
            </Text>
          </Column>
          <IconButton
            icon="close"
            color="white"
            label={t("common:close")}
            testID="viewer-close"
            onPress={onClose}
          />
        </Inline>
        <View style={styles.stage}>
          {media?.kind === "image" && (
            <ZoomablePicture
              key={media.id}
              media={media}
              label={`${camera.name}, ${when}`}
              onSwipe={step}
            />
          )}
          {media?.kind === "video" && (
            <VideoStage key={media.id} media={media} onDownload={handOver.download} />
          )}
          {!media && !place.query.error && (
            <ActivityIndicator
              testID="loading"
              color={colors.white}
              aria-label={t("common:loading")}
            />
          )}
          {arrow(-1)}
          {arrow(1)}
        </View>
        <ErrorBanner error={media ? handOver.error : place.query.error} />
        {frames.length > 1 && (
          <Filmstrip frames={frames} index={frameIndex} onChoose={place.showFrame} />
        )}
        {media && <ViewerTools {...{ camera, burst, media, handOver, sheet }} onSheet={setSheet} />}
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  stage: { flex: 1, justifyContent: "center" },
  arrow: {
    position: "absolute",
    top: "50%",
    marginTop: -target.normal / 2,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
