import { expect, type Page } from "@playwright/test";

export type Spot = [x: number, y: number];

/** The map on show, once it has drawn. Spots count in px from its top left corner. */
export async function mapOf(page: Page) {
  const map = page.getByRole("application").filter({ visible: true });
  await expect(map.locator(".ol-viewport")).toBeVisible();
  await expect(page.getByTestId("sheet-close")).toHaveCount(0);
  const box = (await map.boundingBox())!;
  const onPage = ([x, y]: Spot) => [box.x + x, box.y + y] as const;
  return {
    middle: [box.width / 2, box.height / 2] as Spot,
    async tap(...spots: Spot[]) {
      for (const spot of spots) await page.mouse.click(...onPage(spot));
    },
    async drag(from: Spot, to: Spot) {
      await page.mouse.move(...onPage(from));
      await page.mouse.down();
      await page.mouse.move(...onPage(to), { steps: 4 });
      await page.mouse.up();
    },
  };
}
