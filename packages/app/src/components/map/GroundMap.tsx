import type { CameraTarget, MapHandle, MapViewProps, Viewport } from "@hgm/map/contract";
import { createFeed } from "@hgm/map/feed";
import { MapView } from "@hgm/map/MapView";
import { getConfig } from "@hgm/shared/api/auth";
import { boundsOf } from "@hgm/shared/geo/outline";
import {
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useApi } from "../../services/queries";
import { useOnline } from "../../stores/connection";
import { space, target, textLimit } from "../../theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { Guard } from "../ui/Guard";
import { TextLimit } from "../ui/text-size";
import { MapControls } from "./MapControls";
import { ScaleBar } from "./ScaleBar";
import { useBaseMap } from "./use-base-map";
import { type GroundContent, useGroundLayers } from "./use-ground-layers";
import { useScheme } from "./use-scheme";

type PassedOn =
  "ref" | "onPress" | "onDrag" | "onViewChange" | "onUserMove" | "padding" | "drawing";

export interface GroundMapProps extends GroundContent, Pick<MapViewProps, PassedOn> {
  /** The whole ground, unless given. */
  initial?: CameraTarget;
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

/** What a card needs at normal text size. On a small phone, larger text would leave no map. */
const CARD_WIDTH_PX = 260;

const NORDIC_COUNTRIES: CameraTarget = { bounds: [4, 54, 32, 71] };

/** The buttons over the map stay, since they include the alarm. */
function MapFailed({ retry }: { retry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="map-failed"
      icon="map-outline"
      title={t("failed")}
      action={{ label: t("retry"), variant: "secondary", onPress: retry }}
    />
  );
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
  const [height, setHeight] = useState(0);
  const roomyScale = useWindowDimensions().width / CARD_WIDTH_PX;
  const config = useApi(getConfig);
  const mapboxToken = config.data?.mapboxToken ?? null;
  const base = useBaseMap({ mapboxToken, view, chip });
  const layers = useGroundLayers(props);
  const boundary = ground?.boundary;
  const whole = useMemo(() => boundary && { bounds: boundsOf(boundary) }, [boundary]);
  const isDrawable = Platform.OS === "web" || mapboxToken !== null;
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};

  return (
    <View style={styles.fill} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Guard instead={(retry) => <MapFailed retry={retry} />}>
        <MapView
          {...base.map}
          ref={map}
          scheme={useScheme()}
          online={useOnline()}
          mapboxToken={mapboxToken}
          layers={layers}
          initial={props.initial ?? whole ?? NORDIC_COUNTRIES}
          padding={padding}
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
      </Guard>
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
              room={height - bottom - (chip ? space.md + target.normal : 0)}
              onZoom={(levels) => map.current?.zoomBy(levels)}
              onShowGround={whole && (() => map.current?.show(whole))}
              onLocate={props.onLocate}
            >
              {props.actions}
            </MapControls>
          </View>
        )}
      </View>
      <TextLimit value={Math.max(1, Math.min(textLimit.overMap, roomyScale))}>
        {props.children}
      </TextLimit>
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
