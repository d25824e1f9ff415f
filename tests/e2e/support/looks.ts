import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Waits for data, icons and moving sheets. */
async function settle(page: Page) {
  await expect(page.getByTestId("loading").filter({ visible: true })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  const close = page.getByTestId("sheet-close").last();
  if (await close.count()) await close.click({ trial: true, timeout: 5000 }).catch(() => {});
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .setLegacyMode()
    .analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 300)).join("\n")}`,
    ),
  ).toEqual([]);
}

/** Saves `<name>.png` under `.cache/screens`, to be looked at. */
export async function screenshot(page: Page, name: string) {
  await page.screenshot({ path: `.cache/screens/${name}.png` });
}

/** Pictures the screen and runs the accessibility check, in the dark theme and in the light. */
export async function checkScreen(page: Page, name: string) {
  await settle(page);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    await screenshot(page, `${name}-${colorScheme}`);
    await expectAccessible(page);
  }
}

/** Fails on any text that runs past the side of the screen. */
export async function expectNothingClipped(page: Page) {
  const clipped = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>("[dir=auto]")]
      .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true]"))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((text) => text.innerText),
  );
  expect(clipped).toEqual([]);
}
