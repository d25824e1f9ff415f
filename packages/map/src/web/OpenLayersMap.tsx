import { type CSSProperties, type ReactElement, useEffect, useMemo, useRef } from "react";
import { watch } from "../feed";
import { backdropLayer } from "../layers/backdrop";
import { baseRaster } from "../mapbox";
import { PALETTES } from "../palette";
import type { RendererProps } from "../stage";
import { createMap } from "./create-map";
import { createLayerStack, type LayerStack } from "./layer-stack";
import { markerPainter } from "./marker-canvas";

const FILL: CSSProperties = { position: "absolute", inset: 0, width: "100%", height: "100%" };

export default function OpenLayersMap(props: RendererProps): ReactElement {
  const { stage, scheme, layers, rasters, mapboxToken, baseStyle, loadBaseTile, online } = props;
  const target = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const latest = useRef(props);
  const parts = useRef<{ stack: LayerStack; redraw: () => void }>(null);
  const backdrop = useMemo(() => backdropLayer(scheme, stage.rested), [scheme, stage]);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const { map, dispose } = createMap(target.current!, stage, () => !!latest.current.drawing);
    let frame = 0;
    const redraw = (): void => void (frame ||= requestAnimationFrame(draw));
    const paint = markerPainter(canvas.current!, redraw);
    function draw(): void {
      cancelAnimationFrame(frame);
      frame = 0;
      paint(latest.current.layers, stage.viewport(), PALETTES[latest.current.scheme]);
    }
    map.on("postrender", draw);
    parts.current = { stack: createLayerStack(map, stage.tileFailed), redraw };
    return () => {
      cancelAnimationFrame(frame);
      dispose();
    };
  }, [stage]);

  useEffect(() => {
    const { stack, redraw } = parts.current!;
    const base = mapboxToken
      ? [{ ...baseRaster(baseStyle, mapboxToken), loadTile: loadBaseTile }]
      : [];
    stack.set([backdrop, ...base, ...(rasters ?? []), ...layers]);
    redraw();
    const contents = [backdrop, ...layers].map((layer) => layer.content);
    return watch(contents, () => {
      stack.refresh();
      redraw();
    });
  }, [backdrop, layers, rasters, mapboxToken, baseStyle, loadBaseTile]);

  useEffect(() => {
    if (online) parts.current?.stack.retryTiles();
  }, [online]);

  return (
    <>
      <div
        ref={target}
        role="application"
        aria-label={props.accessibilityLabel}
        tabIndex={0}
        style={{ ...FILL, touchAction: "none", userSelect: "none", outlineOffset: -2 }}
      />
      <canvas ref={canvas} aria-hidden style={{ ...FILL, pointerEvents: "none" }} />
    </>
  );
}
