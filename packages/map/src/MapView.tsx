import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import type { CameraTarget, MapViewProps } from "./contract";
import { PALETTES } from "./palette";
import { Renderer } from "./Renderer";
import { createStage, type Stage } from "./stage";

/** The map, filling its parent. */
export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const [stage, setStage] = useState<Stage | null>(null);
  /** What was asked for before the map had a size. */
  const early = useRef<CameraTarget | null>(null);

  useImperativeHandle(
    ref,
    () =>
      stage ?? {
        show: (target) => void (early.current = target),
        zoomBy: () => undefined,
        restore: () => undefined,
        viewport: () => null,
      },
    [stage],
  );

  useEffect(() => {
    if (!stage) return;
    if (early.current) stage.show(early.current, { animate: false });
    early.current = null;
    const report = (): void => latest.current.onViewChange?.(stage.viewport());
    report();
    return stage.rested.subscribe(report);
  }, [stage]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers is laid out with no size on the web.
    if (layout.width === 0 || layout.height === 0) return;
    if (stage) stage.resize(layout);
    else setStage(createStage(layout, () => latest.current));
  }

  const backgroundColor = PALETTES[props.scheme].land;
  return (
    <View testID="map" style={[styles.map, { backgroundColor }]} onLayout={onLayout}>
      {stage && <Renderer {...props} stage={stage} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: "hidden" } });
