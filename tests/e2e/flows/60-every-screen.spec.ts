import { test } from "../support/demo";
import { lookAround } from "../support/demo-addresses";
import { expect } from "../support/fixtures";
import { checkLargeText, setTextScale } from "../support/large-text";
import { ROUTES } from "../support/routes";
import { follow, STATES } from "../support/states";

for (const route of ROUTES) {
  test(`${route} loads, fits and is accessible in Finnish with large text`, async ({
    open,
    visitor,
  }) => {
    const states = Object.entries({ first: [], ...STATES[route] });
    test.setTimeout(60_000 * (states.length + 1));
    const { at, addressOf } = await lookAround(visitor);
    const page = await open(visitor, addressOf(route), { locale: "fi-FI", at });
    for (const [state, steps] of states) {
      await test.step(state, async () => {
        if (steps.length > 0) await page.goto(`/app${addressOf(route)}`);
        // At the largest size, to prove that each control can still be reached.
        await setTextScale(page, 2);
        await expect(page.locator("[dir=auto]").filter({ visible: true }).first()).toBeVisible();
        await follow(page, steps);
        await checkLargeText(page, `every${route.replace(/\W+/g, "-")}-${state}`);
        await expect(page.getByTestId(/^(failed|part-failed|crash|chat-closed)$/)).toHaveCount(0);
      });
    }
  });
}

test("each listed state belongs to a route", () => {
  expect(ROUTES).toEqual(expect.arrayContaining(Object.keys(STATES)));
});
