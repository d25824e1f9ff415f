import { readFile } from "node:fs/promises";
import { getGround } from "@hgm/shared/api/grounds";
import { writeGpx } from "@hgm/shared/gpx/write";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

async function chooseFile(page: Page, text: string) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("gpx-import").click();
  await (
    await chooser
  ).setFiles({ name: "stands.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) });
}

test("five waypoints, one invalid, give four stands and export as four", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const page = await open(anna, `/grounds/${(await world.ground(anna)).id}/map`);
  const waypoints = [60.895, 60.9, 91, 60.903, 60.906].map((lat, i) => ({
    lat,
    lon: 11.69 + i * 0.005,
    name: `0${i}`,
  }));
  await page.getByTestId("map-more").click();
  await chooseFile(page, writeGpx({ waypoints }));
  await page.getByTestId("gpx-submit").click();
  await expect(page.getByTestId("toast")).toContainText(
    "4 added, 1 skipped for lack of valid coordinates",
  );

  await page.getByTestId("map-more").click();
  await expect(page.getByTestId("object-row")).toHaveCount(4);
  await checkScreen(page, "editor-menu");
  const download = page.waitForEvent("download");
  await page.getByTestId("gpx-export").click();
  expect((await readFile(await (await download).path(), "utf8")).match(/<wpt /g)).toHaveLength(4);
});

test("a hunting app's types are offered, and another kind of file is refused", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const { id } = await world.ground(anna);
  const page = await open(anna, `/grounds/${id}/map`, { desktop: true });
  await chooseFile(page, "name;lat;lon\nMire;60,9;11,7");
  await expect(page.getByTestId("error")).toContainText("not a GPX file");
  await page.getByTestId("sheet-close").click();

  const triangle = (size: number) => [
    [
      CENTRE,
      { ...CENTRE, lat: CENTRE.lat + size },
      { ...CENTRE, lon: CENTRE.lon + 2 * size },
      CENTRE,
    ],
  ];
  const waypoints = [
    { ...CENTRE, name: "Tower", type: "tower" },
    { lat: 60.903, lon: 11.703, name: "Cars", type: "parking" },
  ];
  const tracks = [
    { name: "Border", type: "huntarea_border", segments: triangle(0.009) },
    { name: "Farm", type: "forbidden_area", segments: triangle(0.002) },
  ];
  await chooseFile(page, writeGpx({ waypoints, tracks }));
  await expect(page.getByTestId("gpx-as-types")).toBeChecked();
  await page.getByTestId("gpx-boundary").click();
  await checkScreen(page, "editor-gpx");
  await page.getByTestId("gpx-submit").click();
  await expect(page.getByTestId("toast")).toContainText("boundary replaced");
  await checkScreen(page, "editor-desktop");
  const ground = await anna.call(getGround, { params: { id } });
  expect([...ground.pins, ...ground.areas].map(({ kind }) => kind).sort()).toEqual([
    "outOfBounds",
    "pin",
    "stand",
  ]);
  expect(ground.hectares).toBeCloseTo(48.7, 0);
});
