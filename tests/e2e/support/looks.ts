import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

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

/** A page that is still starting can miss the change, so it is made again until it shows. */
async function switchTheme(page: Page, colorScheme: "dark" | "light") {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme, { timeout: 4000 });
  }).toPass({ timeout: 30_000 });
}

/** Pictures the screen and runs the accessibility check, in the dark theme and in the light. */
export async function checkScreen(page: Page, name: string) {
  await settle(page);
  for (const colorScheme of ["dark", "light"] as const) {
    await switchTheme(page, colorScheme);
    await screenshot(page, `${name}-${colorScheme}`);
    await expectAccessible(page);
  }
}

/** Wholly on the screen, and not under anything. */
export async function expectInSight(part: Locator) {
  await expect(part).toBeInViewport({ ratio: 0.99 });
  await part.hover({ trial: true });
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

/** Texts that spill out of a box around them, lose lines, or have a word broken in two. */
export function misfitTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function linesOf(node: Node, start: number, end: number) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()];
    }

    function spills(word: DOMRect, text: HTMLElement) {
      for (let box: HTMLElement | null = text; box; box = box.parentElement) {
        const { overflowX, display } = getComputedStyle(box);
        // What lies beyond the side of a rail is reached by scrolling it.
        if (overflowX === "auto" || overflowX === "scroll") return false;
        const { left, right, width } = box.getBoundingClientRect();
        if (display !== "inline" && width > 0 && (word.left < left - 2 || word.right > right + 2))
          return true;
      }
      return false;
    }

    function faultOf(text: HTMLElement) {
      const { textOverflow, webkitLineClamp, overflowY } = getComputedStyle(text);
      const isCut =
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
      // A preview is meant to end in an ellipsis. A title is not.
      if (textOverflow === "ellipsis" || webkitLineClamp !== "none") {
        if (isCut) return text.role === "heading" ? "shortened" : undefined;
      } else if (isCut && overflowY === "hidden") return "cut";
      for (const node of text.childNodes) {
        if (node.nodeType !== Node.TEXT_NODE) continue;
        for (const { index, 0: word } of node.textContent!.matchAll(/\p{L}+|\d+/gu)) {
          const lines = linesOf(node, index, index + word.length);
          if (lines.some((line) => spills(line, text))) return "spills";
          const isCode = /[/@]|\d\p{L}/u.test(text.innerText);
          if (!isCode && new Set(lines.map(({ top }) => top)).size > 1) return "word broken";
        }
      }
    }

    return [...document.querySelectorAll<HTMLElement>("[dir=auto]")]
      .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true]"))
      .flatMap((text) => (faultOf(text) ? [`${faultOf(text)}: ${text.innerText}`] : []));
  });
}
