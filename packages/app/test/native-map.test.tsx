import { createFeed } from "@hgm/map/feed";
import { getConfig } from "@hgm/shared/api/auth";
import { MapView, RasterSource, ShapeSource } from "@rnmapbox/maps";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { MapView as OwnMapView } from "@hgm/map/MapView";
import type { LayerContent } from "@hgm/map/contract";
import { NativeModules } from "react-native";
import { GroundMap, type GroundMapProps } from "../src/components/map/GroundMap";
import { queryKeyOf } from "../src/services/queries";

const STAND = { id: "s1", kind: "stand", name: "Mire", lat: 61, lon: 12 } as const;
const ground: GroundMapProps["ground"] = {
  boundary: {
    type: "Polygon",
    coordinates: [
      [
        [11.98, 60.99],
        [12.02, 60.99],
        [12.02, 61.01],
        [11.98, 61.01],
        [11.98, 60.99],
      ],
    ],
  },
  pins: [STAND],
};

async function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  await act(async () => fireEvent(screen.getByTestId("map"), "layout", { nativeEvent }));
  // The SDK's own view waits for its size too.
  const inner = screen.UNSAFE_queryByType(MapView);
  if (inner) await act(async () => inner.instance._onLayout({ nativeEvent }));
}

async function show(mapboxToken: string | null, props: Partial<GroundMapProps> = {}) {
  const client = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  client.setQueryData(queryKeyOf(getConfig), { mapboxToken, publicUrl: "", demo: false });
  render(
    <QueryClientProvider client={client}>
      <GroundMap ground={ground} {...props} />
    </QueryClientProvider>,
  );
  await layOut();
}

const featuresOf = (id: string) =>
  screen.UNSAFE_getAllByType(ShapeSource).find((source) => source.props.id === id)!.props.shape
    .features;

// The SDK's own mock lacks two of the events that its native modules declare.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: "MapLoadingError",
  CameraChanged: "CameraChanged",
});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("without a token the phone says so and makes no map", async () => {
  await show(null);
  expect(screen.getByText(/needs a Mapbox token/)).toBeTruthy();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test("the ground is drawn on Mapbox's style, and a tap finds the stand", async () => {
  const onPress = jest.fn();
  await show("pk.test", { onPress });
  const map = screen.UNSAFE_getByType(MapView);
  act(() => map.props.onDidFinishLoadingStyle());
  act(() => jest.advanceTimersByTime(10_000));
  expect(map.props.styleURL).toBe("mapbox://styles/mapbox/outdoors-v12");
  expect(featuresOf("hgm-boundary")[0].geometry).toEqual(ground.boundary);
  map.props.onPress({ properties: { screenPointX: 200, screenPointY: 355 } });
  expect(onPress.mock.calls[0][0].hit).toEqual({ layerId: "pins", id: "s1" });
});

test("with no style to be had, the ground, names and moving people still draw", async () => {
  const party = createFeed<LayerContent>({});
  await show("pk.test", { layers: [{ id: "party", content: party }] });
  act(() => jest.advanceTimersByTime(3000));
  await layOut();
  const style = JSON.parse(screen.UNSAFE_getByType(MapView).props.styleJSON);
  expect(style).toEqual({
    version: 8,
    sources: {},
    layers: [expect.objectContaining({ type: "background" })],
  });

  const badge = { shape: "circle", size: 30, fill: "#000" } as const;
  act(() =>
    party.set({ markers: [{ id: "bo", lat: 61.005, lon: 12, badge, label: "Bo", detail: "5 s" }] }),
  );
  expect(featuresOf("hgm-boundary")).toHaveLength(1);
  expect(featuresOf("hgm-markers")).toHaveLength(4);
  for (const text of ["Mire", "Bo", "5 s"]) expect(screen.getByText(text)).toBeTruthy();
});

test("a raster of downloaded tiles keeps its levels and bounds", async () => {
  const raster = { id: "topo", tiles: "file:///tiles/{z}/{x}/{y}", minzoom: 5, maxzoom: 16 };
  const onTileError = jest.fn();
  render(
    <OwnMapView
      scheme="dark"
      mapboxToken="pk.test"
      baseStyle="hybrid"
      accessibilityLabel="Map"
      layers={[]}
      initial={{ centre: STAND }}
      rasters={[{ ...raster, bounds: [4, 57, 32, 72] }]}
      onTileError={onTileError}
    />,
  );
  await layOut();
  const { props } = screen.UNSAFE_getByType(RasterSource);
  expect(props).toMatchObject({
    tileUrlTemplates: [raster.tiles],
    tileSize: 256,
    minZoomLevel: 5,
    maxZoomLevel: 16,
    sourceBounds: [4, 57, 32, 72],
  });
  screen.UNSAFE_getByType(MapView).props.onMapLoadingError({ sourceId: props.id });
  expect(onTileError).toHaveBeenCalledWith("topo");
});
