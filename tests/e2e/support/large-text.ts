import { type CDPSession, expect, type Page } from "@playwright/test";
import { checkScreen, misfitTexts, screenshot } from "./looks";

const sessions = new WeakMap<Page, CDPSession>();

/** Changes the browser's own font size setting, which the app follows as it does a phone's. */
export async function setTextScale(page: Page, scale: number) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page)!.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
  await expect(page.locator("html")).toHaveCSS("font-size", `${16 * scale}px`);
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

export const SMALL_PHONE = { width: 320, height: 568 };

/** Accessible in both themes, and with room for large text, also on the smallest phone. */
export async function checkLargeText(page: Page, name: string) {
  await setTextScale(page, 1.3125);
  await checkScreen(page, name);
  await expectLargeTextToFit(page, name);
  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_PHONE);
  await expectLargeTextToFit(page, `${name}-small`);
  await page.setViewportSize(viewport);
}

/** Whole at 130%. At 200% a long word may break, but none is lost. */
async function expectLargeTextToFit(page: Page, name: string) {
  await setTextScale(page, 1.3125);
  expect.soft(await misfitTexts(page), `${name} at 130%`).toEqual([]);
  await setTextScale(page, 2);
  await screenshot(page, `${name}-200`);
  const lost = (await misfitTexts(page)).filter((fault) => !fault.startsWith("word broken"));
  expect.soft(lost, `${name} at 200%`).toEqual([]);
}

/** The share of the window in which a finger reaches the map. */
export function freeShareOfMap(page: Page): Promise<number> {
  return page.evaluate(() => {
    const reached: boolean[] = [];
    for (let x = 4; x < innerWidth; x += 8)
      for (let y = 4; y < innerHeight; y += 8)
        reached.push(Boolean(document.elementFromPoint(x, y)?.closest(".ol-viewport")));
    return reached.filter(Boolean).length / reached.length;
  });
}
