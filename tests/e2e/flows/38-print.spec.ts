import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import { squareOf } from "../support/layers";
import { checkScreen } from "../support/looks";

test.afterEach(({ agencies }) => void (agencies.intercept = undefined));

test("a member on the free tier saves an A3 print, and is told of a missing tile", async ({
  world,
  open,
  agencies,
}) => {
  const [anna, bo] = [await world.person(), await world.person("Bo Lind")];
  const ground = await world.ground(anna, {
    members: [bo],
    boundary: squareOf({ lat: 62.4, lon: 10.2 }),
  });
  let failed: string | undefined;
  agencies.intercept = (address) =>
    address.includes("MAP_RESOLUTION") && address === (failed ??= address)
      ? { status: 500 }
      : undefined;
  const page = await open(bo, `/grounds/${ground.id}/map`);
  await page.getByTestId("map-more").click();
  await page.getByTestId("print-ground").click();
  await page.getByTestId("paper-A3").click();

  const saved = page.waitForEvent("download", { timeout: 60_000 });
  await page.getByTestId("print-save").click();
  const file = await saved;
  expect(file.suggestedFilename()).toBe("Elgåsen A3.pdf");
  expect(await readFile(await file.path(), "latin1")).toMatch(
    /^%PDF[^]*MediaBox \[0 0 [^\]]*1190\.55/,
  );
  await expect(page.getByTestId("print-result")).toContainText("Map tiles missing: 1");
  await checkScreen(page, "layers-print");
});
