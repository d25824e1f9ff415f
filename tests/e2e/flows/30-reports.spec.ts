import { listReports } from "@hgm/shared/api/reports";
import { endHunt } from "@hgm/shared/api/hunts";
import { distanceM } from "@hgm/shared/geo/measure";
import { jpegOf } from "../../../packages/api/test/support/media-files";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

test("a shot takes three taps, shows for the party at once, and can be corrected", async ({
  world,
  open,
}) => {
  const {
    people: [anna, bo],
    hunt,
  } = await world.liveHunt("Anna", "Bo");
  const reports = async () => (await anna.call(listReports, { params: { id: hunt.id } })).items;
  const watcher = await open(anna, `/hunts/${hunt.id}/live`, { at: CENTRE, desktop: true });
  const page = await open(bo, `/hunts/${hunt.id}/live`, { at: { lat: 60.903, lon: 11.705 } });
  await expect(watcher.getByTestId("side-panel")).toContainText(/Bo.*\d+ m/);

  await page.getByTestId("report").click();
  await page.getByTestId("species-moose").click();
  await checkScreen(page, "report-sheet");
  await page.getByTestId("report-send").click();
  await expect(watcher.getByTestId("toast")).toContainText("Bo: Moose · Killed");
  expect(await reports()).toMatchObject([
    { type: "shot", species: "moose", count: 1, lat: 60.903, lon: 11.705 },
  ]);

  await page.getByTestId("hunt-menu").click();
  await page.getByTestId("report-list").click();
  await page.getByTestId("report-row").click();
  await page.getByTestId("report-open").click();
  await page.getByTestId("report-correct").click();
  await page.getByTestId("report-weight").fill("1,800");
  await page.getByTestId("report-send").click();
  await expect(page.getByText("no thousands separator")).toBeVisible();
  await page.getByTestId("report-weight").fill(" 180,5 kg");
  await page.getByTestId("choice-male").click();
  const choosing = page.waitForEvent("filechooser");
  await page.getByTestId("report-pick-photo").click();
  await (
    await choosing
  ).setFiles({ name: "moose.jpg", mimeType: "image/jpeg", buffer: await jpegOf(800, 600) });
  await expect(page.getByTestId("report-photo")).toBeVisible();
  await checkScreen(page, "report-correct");
  await page.getByTestId("report-send").click();
  await expect
    .poll(reports)
    .toMatchObject([{ weightKg: 180.5, sex: "male", photoKey: expect.stringMatching(/jpg$/) }]);
  await expect(page.getByTestId("report-facts")).toContainText("Killed · Male · 180.5 kg");

  await page.getByTestId("report-open").click();
  await page.getByTestId("report-withdraw").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("target-card")).toBeHidden();
  await expect.poll(reports).toEqual([]);
});

test("a wounded animal is placed by hand, and stays marked after the hunt until it is closed", async ({
  world,
  open,
}) => {
  const {
    people: [anna, bo],
    hunt,
    ground,
  } = await world.liveHunt("Anna", "Bo");
  const page = await open(bo, `/hunts/${hunt.id}/live`);
  await page.getByTestId("report").click();
  await page.getByTestId("species-other").click();
  await page.getByTestId("species-search").fill("Vildsvin ");
  await page.getByTestId("report-outcome-wounded").click();
  await page.getByTestId("choice-45").click();
  await page.getByTestId("report-send").click();
  await expect(
    page.getByRole("alert").filter({ hasText: "Mark the place on the map" }),
  ).toBeVisible();

  await page.getByTestId("report-place").click();
  await expect(page.getByTestId("place-picker").locator("canvas").first()).toBeVisible();
  await page.mouse.click(195, 360);
  await expect(page.getByTestId("place-done")).toBeEnabled();
  await checkScreen(page, "report-place");
  await page.getByTestId("place-done").click();
  await page.getByTestId("report-send").click();
  await page.getByTestId("wounded-banner").getByText("Show").click();
  await expect(page.getByTestId("report-facts")).toContainText("Wounded, search open · Went NE");
  await expect(page.getByTestId("report-pending")).toBeHidden();
  await checkScreen(page, "report-wounded");
  const [report] = (await anna.call(listReports, { params: { id: hunt.id } })).items;
  expect(report).toMatchObject({ species: "wild_boar", outcome: "wounded", headingDeg: 45 });
  expect(distanceM(report!, CENTRE)).toBeLessThan(400);

  await anna.call(endHunt, { params: { id: hunt.id } });
  const home = await open(anna, `/grounds/${ground.id}`);
  await home.getByTestId("wounded").getByTestId("report-row").click();
  await checkScreen(home, "report-search");
  await home.getByTestId("close-found").click();
  await expect(home.getByTestId("wounded")).toBeHidden();
  await expect
    .poll(async () => (await bo.call(listReports, { params: { id: hunt.id } })).items)
    .toMatchObject([{ searchResult: "found" }]);
});

test("a report made without coverage is pending, and arrives after the hunt has ended", async ({
  world,
  open,
  newWire,
}) => {
  const {
    people: [anna, bo],
    hunt,
  } = await world.liveHunt("Anna", "Bo");
  const params = { id: hunt.id };
  const wire = await newWire();
  const page = await open(bo, `/hunts/${hunt.id}/live`, { at: CENTRE, wire });
  await page.getByTestId("report").click();
  await expect(page.getByTestId("report-place")).toContainText("At your position");
  wire.cut();
  await page.getByTestId("report-type-observation").click();
  await page.getByTestId("species-roe_deer").click();
  await page.getByTestId("report-one-more").click();
  await page.getByTestId("report-send").click();
  await page.getByTestId("hunt-menu").click();
  await page.getByTestId("report-list").click();
  await expect(page.getByTestId("report-row")).toContainText(/Roe deer × 2.*pending/);

  const { endedAt } = await anna.call(endHunt, { params });
  await page.getByTestId("sheet-close").click();
  await expect.poll(() => Date.now() - Date.parse(endedAt!)).toBeGreaterThan(3000);
  await page.getByTestId("report").click();
  await page.getByTestId("report-send").click();
  await expect(page.getByTestId("report-sheet")).toBeHidden();
  wire.mend();
  await expect
    .poll(async () => (await anna.call(listReports, { params })).items, { timeout: 30_000 })
    .toMatchObject([{ type: "observation", species: "roe_deer", count: 2 }]);

  // The second was made after the end. It is refused, and stays on the device to be looked at.
  await page.goto("/app/outbox");
  await page.getByTestId("queue-edit").click();
  await expect(page.getByTestId("species-roe_deer")).toBeVisible();
  await page.getByTestId("report-one-more").click();
  await page.getByTestId("report-send").click();
  await expect(page.getByText("Roe deer × 2 · Killed")).toBeVisible();
  await expect(page.getByTestId("queue-retry")).toBeVisible();
  await checkScreen(page, "report-refused");
});
