import type { CameraTarget, MapHandle, MapLayer, MapViewProps, Viewport } from "@hgm/map/contract";
import { createFeed } from "@hgm/map/feed";
import { type AreaOnMap, areasLayer, boundaryLayer } from "@hgm/map/layers/ground";
import {
  OWN_POSITION_LAYER,
  type OwnPosition,
  ownPositionContent,
  ownPositionStyles,
} from "@hgm/map/layers/own-position";
import { type PinOnMap, pinsLayer } from "@hgm/map/layers/pins";
import { MapView } from "@hgm/map/MapView";
import { getConfig } from "@hgm/shared/api/auth";
import { boundsOf } from "@hgm/shared/geo/outline";
import type { Outline } from "@hgm/shared/schemas/geometry";
import {
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useApi } from "../../services/queries";
import { useOnline } from "../../stores/connection";
import { space, textLimit } from "../../theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { TextLimit } from "../ui/text-size";
import { MapControls } from "./MapControls";
import { ScaleBar } from "./ScaleBar";
import { useBaseMap } from "./use-base-map";
import { useScheme } from "./use-scheme";

export interface GroundOnMap {
  id?: string;
  boundary: Outline;
  areas?: readonly AreaOnMap[];
  pins?: readonly PinOnMap[];
}

type PassedOn =
  "ref" | "onPress" | "onDrag" | "onViewChange" | "onUserMove" | "follow" | "padding" | "drawing";

export interface GroundMapProps extends Pick<MapViewProps, PassedOn> {
  ground: GroundOnMap | null;
  /** Above the ground. Keep the same array while nothing in it changes. */
  layers?: readonly MapLayer[];
  /** The whole ground, unless given. */
  initial?: CameraTarget;
  /** A pin or an area to highlight. */
  selectedId?: string | null;
  /** A pin, an area or `boundary` to leave out, while it is being edited. */
  hiddenId?: string | null;
  ownPosition?: OwnPosition | null;
  /** Adds a button for the user's position. */
  onLocate?: () => void;
  /** False leaves out the round buttons. */
  controls?: boolean;
  /** More round buttons, below the others. */
  actions?: ReactNode;
  /** False leaves out the layer chip, on a small map. `round` leaves out its words. */
  chip?: boolean | "round";
  /** Drawn over the map. */
  children?: ReactNode;
}

const NORDIC_COUNTRIES: CameraTarget = { bounds: [4, 54, 32, 71] };

function useGroundLayers({
  ground,
  selectedId,
  hiddenId,
  ownPosition,
  layers,
}: GroundMapProps): MapLayer[] {
  const scheme = useScheme();
  const { boundary, areas, pins } = ground ?? {};
  const edge = useMemo(() => boundary && boundaryLayer(boundary, scheme), [boundary, scheme]);
  const objects = useMemo(() => {
    const isShown = ({ id }: { id: string }): boolean => id !== hiddenId;
    return [
      areasLayer(areas?.filter(isShown) ?? [], scheme, selectedId),
      pinsLayer(pins?.filter(isShown) ?? [], scheme, { selectedId }),
    ];
  }, [areas, pins, scheme, selectedId, hiddenId]);
  return useMemo(() => {
    const own = ownPosition && {
      id: OWN_POSITION_LAYER,
      passive: true,
      styles: ownPositionStyles(scheme),
      content: ownPositionContent(ownPosition, scheme),
    };
    return [
      ...(edge && hiddenId !== "boundary" ? [edge] : []),
      ...objects,
      ...(own ? [own] : []),
      ...(layers ?? []),
    ];
  }, [edge, hiddenId, objects, ownPosition, scheme, layers]);
}

/** The map of every screen: the chosen base, the ground, and the controls that they all share. */
export function GroundMap(props: GroundMapProps): ReactElement {
  const { ground, padding, controls = true, chip = true } = props;
  const { t } = useTranslation("map");
  const map = useRef<MapHandle>(null);
  useImperativeHandle(
    props.ref,
    () => ({
      show: (...order) => map.current?.show(...order),
      zoomBy: (levels) => map.current?.zoomBy(levels),
      restore: (camera) => map.current?.restore(camera),
      viewport: () => map.current?.viewport() ?? null,
    }),
    [],
  );
  const [view] = useState(() => createFeed<Viewport | null>(null));
  const config = useApi(getConfig);
  const mapboxToken = config.data?.mapboxToken ?? null;
  const base = useBaseMap({ mapboxToken, view, roundChip: chip === "round" });
  const layers = useGroundLayers(props);
  const boundary = ground?.boundary;
  const whole = useMemo(() => boundary && { bounds: boundsOf(boundary) }, [boundary]);
  const isDrawable = Platform.OS === "web" || mapboxToken !== null;
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};

  return (
    <View style={styles.fill}>
      <MapView
        {...base.map}
        ref={map}
        scheme={useScheme()}
        online={useOnline()}
        mapboxToken={mapboxToken}
        layers={layers}
        initial={props.initial ?? whole ?? NORDIC_COUNTRIES}
        padding={padding}
        follow={props.follow}
        drawing={props.drawing}
        accessibilityLabel={t("label")}
        onPress={props.onPress}
        onDrag={props.onDrag}
        onUserMove={props.onUserMove}
        onViewChange={(viewport) => {
          view.set(viewport);
          props.onViewChange?.(viewport);
        }}
      />
      {!isDrawable && !config.isPending && (
        <View style={[styles.over, { top, right, bottom, left }]}>
          <EmptyState
            testID="map-unavailable"
            icon="map-outline"
            title={t("unavailable.title")}
            message={t(config.data ? "unavailable.noToken" : "unavailable.offline")}
          />
        </View>
      )}
      {isDrawable && chip && <View style={styles.chip}>{base.chip}</View>}
      <View style={[styles.over, styles.foot, { bottom, left }]}>
        <View style={styles.legend}>
          {isDrawable && <ScaleBar view={view} />}
          {isDrawable && base.credit}
        </View>
        {controls && (
          <View style={styles.controls}>
            <MapControls
              onZoom={(levels) => map.current?.zoomBy(levels)}
              onShowGround={whole && (() => map.current?.show(whole))}
              onLocate={props.onLocate}
            >
              {props.actions}
            </MapControls>
          </View>
        )}
      </View>
      <TextLimit value={textLimit.overMap}>{props.children}</TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  over: { position: "absolute", pointerEvents: "box-none" },
  chip: {
    position: "absolute",
    top: space.md,
    right: space.md,
    maxWidth: "55%",
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  foot: { right: 0, flexDirection: "row", alignItems: "flex-end" },
  legend: {
    flex: 1,
    alignItems: "flex-start",
    gap: space.xs,
    padding: space.sm,
    pointerEvents: "box-none",
  },
  controls: { padding: space.md, paddingLeft: 0, pointerEvents: "box-none" },
});
