import type { CameraMedia } from "@hgm/shared/schemas/camera-media";
import { Image } from "expo-image";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { onOwnServer } from "../../../services/media/links";
import { space } from "../../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { useKeys } from "./use-keys";

interface ZoomablePictureProps {
  media: CameraMedia;
  label: string;
  onSwipe: (by: 1 | -1) => void;
}

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;
const SWIPE_PX = 60;
const VIEW_PIXELS = 1600 * 1200;
/** Android draws no bitmap over 100 MB. */
const MAX_DETAIL_PIXELS = 24_000_000;

/** Pinch or double-tap to zoom, drag to look around, and swipe for the next while zoomed out. */
export function ZoomablePicture({ media, label, onSwipe }: ZoomablePictureProps): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const [room, setRoom] = useState({ width: 1, height: 1 });
  const [wantsDetail, setWantsDetail] = useState(false);
  const [failed, setFailed] = useState(false);
  const [zoom, x, y] = [useSharedValue(1), useSharedValue(0), useSharedValue(0)];
  const shape = (media.width ?? 4) / (media.height ?? 3);
  const pixels = (media.width ?? 0) * (media.height ?? 0);
  const hasDetail = pixels > VIEW_PIXELS && pixels <= MAX_DETAIL_PIXELS;
  const fittedWidth = Math.min(room.width, room.height * shape);

  /** Moves the picture, but never so far that an edge comes loose from the screen's. */
  function moveTo(toX: number, toY: number): void {
    "worklet";
    const slackX = Math.max(0, (fittedWidth * zoom.get() - room.width) / 2);
    const slackY = Math.max(0, ((fittedWidth / shape) * zoom.get() - room.height) / 2);
    x.set(Math.min(slackX, Math.max(-slackX, toX)));
    y.set(Math.min(slackY, Math.max(-slackY, toY)));
  }

  /** What is under the fingers stays under them. */
  function zoomTo(wanted: number, atX: number, atY: number): void {
    "worklet";
    const ratio = Math.min(MAX_ZOOM, Math.max(1, wanted)) / zoom.get();
    const [fromMiddleX, fromMiddleY] = [atX - room.width / 2, atY - room.height / 2];
    if (zoom.get() <= 2 && zoom.get() * ratio > 2) scheduleOnRN(setWantsDetail, true);
    zoom.set(zoom.get() * ratio);
    moveTo(
      fromMiddleX - (fromMiddleX - x.get()) * ratio,
      fromMiddleY - (fromMiddleY - y.get()) * ratio,
    );
  }

  const zoomBy = (ratio: number) => zoomTo(zoom.get() * ratio, room.width / 2, room.height / 2);
  useKeys({ "+": () => zoomBy(1.5), "-": () => zoomBy(1 / 1.5), "0": () => zoomBy(0) });

  const stage = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const element = stage.current as unknown as HTMLElement;
    // A browser reports a pinch on a touchpad as a turn of the wheel.
    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoomTo(zoom.get() * Math.exp(-event.deltaY / 300), event.clientX - left, event.clientY - top);
    }
    element.addEventListener("wheel", onWheel, { passive: false });
    return () => element.removeEventListener("wheel", onWheel);
  });

  const pinched = useSharedValue(false);
  const pinch = Gesture.Pinch().onChange((event) => {
    pinched.set(true);
    zoomTo(zoom.get() * event.scaleChange, event.focalX, event.focalY);
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onChange((event) => {
      if (zoom.get() > 1.01) moveTo(x.get() + event.changeX, y.get() + event.changeY);
      else if (!pinched.get()) x.set(event.translationX);
    })
    .onEnd((event) => {
      if (zoom.get() > 1.01) return;
      const isSwipe = !pinched.get() && Math.abs(event.translationX) > SWIPE_PX;
      if (isSwipe) scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      x.set(withTiming(0));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_PX / 3)
    .onEnd((event) => zoomTo(zoom.get() > 1.01 ? 1 : DOUBLE_TAP_ZOOM, event.x, event.y));

  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  const layer = {
    contentFit: "contain",
    style: StyleSheet.absoluteFill,
    draggable: false,
  } as const;

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        ref={stage}
        collapsable={false}
        style={styles.stage}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <Animated.View testID="viewer-picture" style={[StyleSheet.absoluteFill, placed]}>
          <Image
            {...layer}
            source={onOwnServer(media.viewUrl ?? media.downloadUrl)}
            placeholder={media.thumbUrl && onOwnServer(media.thumbUrl)}
            placeholderContentFit="contain"
            accessibilityLabel={label}
            allowDownscaling={false}
            onLoad={() => setFailed(false)}
            onError={() => setFailed(true)}
          />
          {/* Counting an antler's points takes more than the viewing copy has. */}
          {wantsDetail && hasDetail && (
            <Image
              {...layer}
              source={onOwnServer(media.downloadUrl)}
              accessibilityLabel=""
              allowDownscaling={false}
            />
          )}
        </Animated.View>
        {failed && (
          <Banner tone="amber" message={t("common:errors.network")} style={styles.failure} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  failure: { margin: space.lg },
});
