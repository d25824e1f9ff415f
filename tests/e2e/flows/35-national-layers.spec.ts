import { getGround } from "@hgm/shared/api/grounds";
import { distanceM, travel } from "@hgm/shared/geo/measure";
import { isMark } from "../../../packages/api/test/support/agencies/pixels";
import { LAYER_KEYS } from "../../../packages/api/test/support/agencies/server";
import { expect, test } from "../support/fixtures";
import {
  chooseStyle,
  expectBorders,
  isBorder,
  mapPixels,
  markOn,
  squareOf,
  switchBorders,
} from "../support/layers";
import { checkScreen } from "../support/looks";
import { mapOf } from "../support/map";

test.use({ settings: LAYER_KEYS });
test.afterEach(({ agencies }) =>
  Object.assign(agencies, { intercept: undefined, abroad: undefined, marks: [] }),
);

// Each mark lies on a corner of the stand-ins' parcels.
for (const [country, mark, credit, designation, hasPhotos] of [
  ["Denmark", { lat: 56.25, lon: 9.5 }, "Klimadatastyrelsen", "11250a, ejerlav 950", true],
  ["Norway", { lat: 61, lon: 10 }, "© Kartverket", "0301-1000/12200", false],
  ["Finland", { lat: 63, lon: 26 }, "© Maanmittauslaitos", "179-1-2600-2600", true],
  ["Sweden", { lat: 60.5, lon: 15 }, "© Lantmäteriet", "FALUN ÄLGBERGET 1500:12100", false],
] as const) {
  test(`${country}'s map, borders and parcels land under the right coordinates`, async ({
    world,
    open,
    agencies,
  }) => {
    agencies.marks = [mark];
    const anna = await world.person();
    const ground = await world.ground(anna, { boundary: squareOf(travel(mark, 120, 200)) });
    const page = await open(anna, `/grounds/${ground.id}/map`);
    const [x, y] = await markOn(page);
    await expect(page.getByTestId("map-credit")).toContainText(credit);
    await expect(page.getByTestId("layer-note")).toHaveCount(0);

    if (hasPhotos) {
      const photo = page.waitForResponse(/-aerial\//);
      await chooseStyle(page, "aerial");
      await photo;
      await expect(async () => {
        const [photoX, photoY] = await markOn(page);
        expect(Math.hypot(photoX - x, photoY - y)).toBeLessThan(3);
      }).toPass({ timeout: 20_000 });
    }

    await switchBorders(page);
    await expect(async () => {
      const { at } = await mapPixels(page);
      const crosses = (pixel: (step: number) => [number, number, number, number]) =>
        [-3, -2, -1, 0, 1, 2, 3].some((step) =>
          isBorder(pixel(step)[0], pixel(step)[1], pixel(step)[2]),
        );
      expect([
        crosses((step) => at(x + step, y + 40)),
        crosses((step) => at(x + 40, y + step)),
      ]).toEqual([true, true]);
    }).toPass({ timeout: 20_000 });
    await (await mapOf(page)).tap([x + 30, y - 30]);
    await expect(page.getByTestId("parcel-designation")).toHaveText(designation);
    await expect(page.getByTestId("parcel-card")).toContainText("indicative");
    if (country === "Sweden") await checkScreen(page, "layers-parcel");

    // A stand put down on the mark must get the mark's coordinates.
    await page.getByTestId("map-tools").click();
    await page.getByTestId("tool-stand").click();
    await (await mapOf(page)).tap([x, y]);
    await page.getByTestId("task-save").click();
    await page.getByTestId("name").fill("On the mark");
    await page.getByTestId("details-save").click();
    await expect(page.getByTestId("object-card")).toBeVisible();
    const { pins } = await anna.call(getGround, { params: { id: ground.id } });
    expect(distanceM(pins[0]!, mark)).toBeLessThan(10);
  });
}

test("a ground across a frontier shows both countries, though each paints the other white", async ({
  world,
  open,
  agencies,
}) => {
  const river = { lat: 65.9, lon: 24.06 };
  agencies.marks = [travel(river, 270, 250), travel(river, 90, 250)];
  agencies.abroad = (host, lon) => host.endsWith(".se") === lon > river.lon;
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(river) });
  const page = await open(anna, `/grounds/${ground.id}/map`, { desktop: true });
  await expect(page.getByTestId("map-credit")).toContainText(/Lantmäteriet.*Maanmittauslaitos/);
  await expect(async () => {
    const pixels = await mapPixels(page);
    // Only with both marks drawn does their middle fall on the river.
    expect(Math.abs(pixels.find(isMark).x - pixels.width / 2)).toBeLessThan(10);
  }).toPass({ timeout: 20_000 });
  await page.getByTestId("layer-chip").click();
  await checkScreen(page, "layers-menu-desktop");
});

test("the choice is remembered, and a layer that cannot show says why", async ({ world, open }) => {
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf({ lat: 61.2, lon: 10 }) });
  const page = await open(anna, `/grounds/${ground.id}/map`);
  await page.getByTestId("layer-chip").click();
  await expect(page.getByTestId("base-satellite")).toContainText("Not set up on this server");
  await checkScreen(page, "layers-menu");
  await page.getByTestId("base-hybrid").click();
  await switchBorders(page);

  await page.reload();
  await expect(page.getByTestId("layer-chip")).toContainText("Hybrid");
  await expect(page.getByTestId("map-credit")).toContainText(/Kartverket.*No world map/);
  await expectBorders(page);
  for (let step = 0; step < 3; step++) await page.getByTestId("zoom-out").click();
  await expect(page.getByTestId("layer-note")).toHaveText(/Zoom in to see property borders/);
});

test("an agency that is down is named, the ground still draws, and the map comes back unaided", async ({
  world,
  open,
  agencies,
}) => {
  const place = { lat: 64, lon: 27 };
  agencies.marks = [place];
  agencies.intercept = () => ({ status: 503 });
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(place) });
  const page = await open(anna, `/grounds/${ground.id}/map`);
  await expect(page.getByTestId("layer-note")).toContainText(
    "The map service is not answering: Finland",
  );
  expect(
    (await mapPixels(page)).find((red, green, blue) => red < 60 && green > 110 && blue < 90).count,
  ).toBeGreaterThan(500);
  await checkScreen(page, "layers-down");

  agencies.intercept = undefined;
  await expect(page.getByTestId("layer-note")).toHaveCount(0, { timeout: 45_000 });
  await markOn(page);
});
