import { boxAround } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import { expect, type Page } from "@playwright/test";
import { isMark, pixelsOf } from "../../../packages/api/test/support/agencies/pixels";
import { box } from "../../../packages/api/test/support/people";
import { mapOf, type Spot } from "./map";

export const squareOf = (middle: LatLon, radiusM = 500) => box(...boxAround(middle, radiusM));

/** The stand-ins' border lines, and those that the server draws for Sweden. */
export const isBorder = (red: number, green: number, blue: number) =>
  red > green + 30 && blue > green - 5 && !isMark(red, green, blue);

export async function mapPixels(page: Page) {
  await mapOf(page);
  return pixelsOf(await page.getByRole("application").filter({ visible: true }).screenshot());
}

/** Waits for a stand-in's mark to be drawn, and tells where on the map it is. */
export async function markOn(page: Page): Promise<Spot> {
  let mark = { x: 0, y: 0, count: 0 };
  await expect
    .poll(async () => (mark = (await mapPixels(page)).find(isMark)).count, { timeout: 20_000 })
    .toBeGreaterThan(80);
  return [mark.x, mark.y];
}

export async function expectBorders(page: Page) {
  await expect
    .poll(async () => (await mapPixels(page)).find(isBorder).count, { timeout: 20_000 })
    .toBeGreaterThan(300);
}

export async function chooseStyle(page: Page, style: string) {
  await page.getByTestId("layer-chip").click();
  await page.getByTestId(`base-${style}`).click();
}

export async function switchBorders(page: Page) {
  await page.getByTestId("layer-chip").click();
  await page.getByTestId("borders-switch").click();
  await page.getByTestId("sheet-close").click();
}
