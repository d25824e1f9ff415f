import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import { travel } from "@hgm/shared/geo/measure";
import { boundsOf } from "@hgm/shared/geo/outline";
import { parcelsOf } from "@hgm/shared/geo/rings";
import { expect, test } from "../support/fixtures";
import { expectBorders, markOn, squareOf, switchBorders } from "../support/layers";
import { checkScreen } from "../support/looks";
import { mapOf } from "../support/map";

test.afterEach(({ agencies }) => Object.assign(agencies, { intercept: undefined, marks: [] }));

test("an admin builds a boundary by tapping parcels", async ({ world, open, agencies }) => {
  const corner = { lat: 61.4, lon: 10.2 };
  agencies.marks = [corner];
  const anna = await world.person();
  const page = await open(anna, "/grounds/new", { at: travel(corner, 180, 200) });
  await expect(page.getByTestId("map-scale")).toHaveText("500 m");
  await page.getByTestId("pick-parcels").click();
  await expect(page.getByTestId("task-hint")).toContainText("indicative");
  await expectBorders(page);
  const [x, y] = await markOn(page);
  const map = await mapOf(page);

  await map.tap([x + 40, y - 40], [x - 40, y - 40], [x - 40, y + 40]);
  await expect(page.getByTestId("task-figure")).toHaveText("88.8 ha");
  await checkScreen(page, "layers-picking");
  await map.tap([x - 40, y + 40]);
  await expect(page.getByTestId("task-hint")).toHaveText("Took out 0301-1019/12279.");

  agencies.intercept = () => ({ status: 500 });
  await map.tap([x + 40, y + 40]);
  await expect(page.getByTestId("task-hint")).toContainText("not answering");

  await page.getByTestId("task-save").click();
  await page.getByTestId("name").fill("Two farms");
  await page.getByTestId("details-save").click();
  await expect(page.getByTestId("map-tools")).toBeVisible();
  const { boundary } = (await anna.call(listGrounds, {})).items[0]!;
  expect(parcelsOf(boundary).flat(2)).toHaveLength(5);
  expect(boundsOf(boundary)).toEqual(
    [10.19, 61.4, 10.21, 61.405].map((it) => expect.closeTo(it, 6)),
  );
});

test("corners snap to parcel lines while borders are shown", async ({ world, open, agencies }) => {
  const corner = { lat: 61.6, lon: 10.2 };
  agencies.marks = [corner];
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(corner) });
  const page = await open(anna, `/grounds/${ground.id}/map`, { desktop: true });
  await switchBorders(page);
  await page.getByTestId("tool-subarea").click();
  const [x, y] = await markOn(page);
  const map = await mapOf(page);

  for (const spot of [
    [x + 7, y - 6],
    [x + 120, y + 8],
    [x + 100, y - 100],
  ] as [number, number][]) {
    const lines = page.waitForResponse(/\/parcels/);
    await map.tap(spot);
    await (await lines).finished();
  }
  await page.getByTestId("task-save").click();
  await page.getByTestId("name").fill("By the line");
  await page.getByTestId("details-save").click();
  await expect(page.getByTestId("object-card")).toBeVisible();

  const { areas } = await anna.call(getGround, { params: { id: ground.id } });
  const [onCorner, onLine, free] = parcelsOf(areas[0]!.drawnGeometry)[0]![0]!;
  expect(onCorner).toEqual([corner.lon, corner.lat]);
  expect(onLine![1]).toBe(corner.lat);
  expect(free![1]).toBeGreaterThan(corner.lat + 0.001);
  expect(free![1]).toBeLessThan(corner.lat + 0.004);
});

test("a country without a key says so", async ({ world, open }) => {
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf({ lat: 60.5, lon: 15 }) });
  const page = await open(anna, `/grounds/${ground.id}/map`);
  await expect(page.getByTestId("layer-note")).toContainText("no map key for Sweden");
  await page.getByTestId("map-more").click();
  await page.getByTestId("download-ground").click();
  await expect(page.getByTestId("download-se-topo")).toContainText("Not included");
  await expect(page.getByTestId("download-start")).toHaveCount(0);
  await checkScreen(page, "layers-download-impossible");
});
