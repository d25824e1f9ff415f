import { toLatLon, toPosition } from "@hgm/shared/geo/measure";
import Mapbox, { Camera, type MapState, MapView, RasterLayer, RasterSource } from "@rnmapbox/maps";
import {
  type ComponentRef,
  Fragment,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import type { RasterLayer as Raster } from "../contract";
import { backdropLayer } from "../layers/backdrop";
import { styleUrl } from "../mapbox";
import { PALETTES } from "../palette";
import { MOVE_MS, type RendererProps, type Stage } from "../stage";
import { MAX_ZOOM, MIN_ZOOM } from "../viewport";
import { Markers } from "./Markers";
import { Shapes } from "./Shapes";
import { useBaseStyle } from "./use-base-style";
import { useMarkerDrag } from "./use-marker-drag";

const RASTER_PREFIX = "hgm-raster-";

function bareStyle(colour: string): string {
  const background = {
    id: "background",
    type: "background",
    paint: { "background-color": colour },
  };
  return JSON.stringify({ version: 8, sources: {}, layers: [background] });
}

function rasterSource(raster: Raster): ReactElement {
  const id = RASTER_PREFIX + raster.id;
  return (
    <RasterSource
      key={id}
      id={id}
      tileUrlTemplates={[raster.tiles]}
      tileSize={raster.tileSize ?? 256}
      minZoomLevel={raster.minzoom}
      maxZoomLevel={raster.maxzoom}
      sourceBounds={raster.bounds}
    >
      <RasterLayer
        id={id}
        maxZoomLevel={raster.hiddenFromZoom}
        style={{ rasterOpacity: raster.opacity ?? 1 }}
      />
    </RasterSource>
  );
}

function StageCamera({ stage }: { stage: Stage }): ReactElement {
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const [opening] = useState(() => {
    const { centre, zoom } = stage.viewport();
    return { centerCoordinate: toPosition(centre), zoomLevel: zoom };
  });
  useEffect(
    () =>
      stage.moves.subscribe(() => {
        const { centre, zoom, animate } = stage.moves.get();
        camera.current?.setCamera({
          centerCoordinate: toPosition(centre),
          zoomLevel: zoom,
          animationMode: animate ? "easeTo" : "none",
          animationDuration: animate ? MOVE_MS : 0,
        });
      }),
    [stage],
  );
  return (
    <Camera
      ref={camera}
      defaultSettings={opening}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}

/** Hands the token to the SDK, which must have it before a map is made. */
function useAccessToken(token: string): boolean {
  const [accepted, setAccepted] = useState<string>();
  useEffect(() => {
    void Promise.resolve(Mapbox.setAccessToken(token)).then(() => {
      Mapbox.setTelemetryEnabled(false);
      setAccepted(token);
    });
  }, [token]);
  return accepted === token;
}

export function MapboxMap(props: RendererProps & { mapboxToken: string }): ReactElement | null {
  const { stage, scheme, layers, rasters = [], baseStyle, mapboxToken, online = true } = props;
  const hasToken = useAccessToken(mapboxToken);
  const { isBare, onStyleLoaded } = useBaseStyle(baseStyle, mapboxToken, online);
  const drag = useMarkerDrag(stage);
  const backdrop = useMemo(() => backdropLayer(scheme, stage.rested), [scheme, stage]);
  if (!hasToken) return null;

  function onCameraChanged({ properties, gestures }: MapState): void {
    stage.cameraMoved({ centre: toLatLon(properties.center), zoom: properties.zoom });
    if (gestures.isGestureActive) stage.userMoved();
  }

  // On iOS the SDK passes the failed source, though its types leave that out.
  function onMapLoadingError(failure?: { sourceId?: string }): void {
    const source = failure?.sourceId;
    if (!source) return stage.tileFailed("unknown");
    stage.tileFailed(
      source.startsWith(RASTER_PREFIX) ? source.slice(RASTER_PREFIX.length) : "base",
    );
  }

  const colours = PALETTES[scheme];
  const style = isBare ? { styleJSON: bareStyle(colours.land) } : { styleURL: styleUrl(baseStyle) };
  const shapeLayers = layers.filter((layer) => layer.styles);
  // The SDK stacks layers in the order they are added, so a change of the list adds them all anew.
  const order = JSON.stringify([rasters, shapeLayers.map((layer) => layer.id)]);
  return (
    <View style={styles.fill} accessibilityLabel={props.accessibilityLabel} {...drag.handlers}>
      <MapView
        key={style.styleJSON ?? style.styleURL}
        {...style}
        style={styles.fill}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        scrollEnabled={!drag.isDragging}
        gestureSettings={{ doubleTapToZoomInEnabled: !props.drawing }}
        logoPosition={{ left: 8, bottom: (props.padding?.bottom ?? 0) + 44 }}
        attributionPosition={{ left: 96, bottom: (props.padding?.bottom ?? 0) + 44 }}
        onPress={({ properties }) => {
          if (drag.tookLastTouch()) return;
          stage.tap({ x: properties.screenPointX, y: properties.screenPointY });
        }}
        onCameraChanged={onCameraChanged}
        onMapIdle={stage.cameraRested}
        onDidFinishLoadingStyle={onStyleLoaded}
        onMapLoadingError={onMapLoadingError}
      >
        <StageCamera stage={stage} />
        <Fragment key={order}>
          {isBare && <Shapes layer={backdrop} />}
          {rasters.map(rasterSource)}
          {shapeLayers.map((layer) => (
            <Shapes key={layer.id} layer={layer} />
          ))}
          <Markers layers={layers} stage={stage} colours={colours} />
        </Fragment>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
