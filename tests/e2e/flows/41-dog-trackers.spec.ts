import { readFile } from "node:fs/promises";
import { createDog, listHuntDogs } from "@hgm/shared/api/dogs";
import { endHunt } from "@hgm/shared/api/hunts";
import { createPhoneCollar } from "@hgm/shared/api/trackers";
import { centreOf } from "@hgm/shared/geo/outline";
import { playCollar } from "../../../packages/api/src/simulator/collar";
import { dogsDay } from "../../../packages/api/src/simulator/dogs-day";
import { collarOf } from "../../../packages/api/test/support/dogs";
import { expect, test } from "../support/fixtures";
import { aimAt, away, labelsOn, watchDevice } from "../support/live";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

test("Free is refused a third-party tracker, and offered GPS Plus", async ({ world, open }) => {
  const anna = await world.person("Anna");
  const { id } = await anna.call(createDog, { body: { name: "Sako" } });
  const page = await open(anna, `/dogs/${id}/collar`);
  await page.getByText("Third-party tracker", { exact: true }).click();
  await page.getByLabel("Serial number").fill(id);
  await page.getByRole("button", { name: "Pair", exact: true }).click();
  await expect(page.getByTestId("tier-offer")).toContainText("Third-party trackers need GPS Plus");
  await checkScreen(page, "dogs-tier-offer");

  await page.getByRole("button", { name: "See GPS Plus" }).click();
  await expect(page.getByText("No payment is taken")).toBeVisible();
  await checkScreen(page, "subscription");
  await page.getByRole("button", { name: "Choose GPS Plus" }).click();
  await expect(page.getByTestId("tier-gpsPlus")).toContainText("Your tier");
  await page.goBack();
  await page.getByRole("button", { name: "Pair", exact: true }).click();

  const address = await page.getByLabel("Server address for the tracker").inputValue();
  await checkScreen(page, "dogs-third-party");
  await fetch(`${address}?id=${id}&lat=60.95&lon=11.75&batt=64`);
  await page.goto(`/app/dogs/${id}`);
  await expect(page.getByTestId("dog-barks")).toContainText("No bark sensor");
});

test("a dog's day shows its distance and barking, and exports as GPX", async ({
  world,
  open,
  server,
}) => {
  const anna = await world.person("Anna");
  const from = centreOf((await world.ground(anna)).boundary);
  const { id } = await anna.call(createDog, { body: { name: "Tass" } });
  const { secret } = await anna.call(createPhoneCollar, { params: { id } });
  const day = [...dogsDay({ from, rangeM: 500 })];
  await playCollar({
    url: server.url,
    secret,
    day,
    releasedAt: Date.parse("2025-10-11T06:00:00Z"),
  });
  const untilBay = day.filter(({ offsetS }) => offsetS < 900);
  await playCollar({ url: server.url, secret, day: untilBay, releasedAt: Date.now() - 900_000 });

  const page = await open(anna, `/dogs/${id}`);
  await expect(page.getByTestId("dog-state")).toContainText("Treed");
  await checkScreen(page, "dogs-dog");
  await page.getByTestId("dog-day").last().click();
  // The dog ran 3,430 m, and jitter adds a little.
  await expect(page.getByTestId("day-distance")).toContainText(/^3\.[45] km/);
  await expect(page.getByTestId("day-barking")).toContainText("10 min");
  await expect(page.getByTestId("bark-chart")).toBeVisible();
  await checkScreen(page, "dogs-day");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Export GPX" }).click(),
  ]);
  expect(download.suggestedFilename()).toBe("Tass 2025-10-11.gpx");
  expect((await readFile(await download.path(), "utf8")).match(/<trkpt /g)).toHaveLength(
    day.length,
  );

  const desktop = await open(anna, `/dogs/${id}`, { desktop: true, locale: "fi-FI" });
  await expect(desktop.getByTestId("dog-state")).toContainText("Seisontahaukku");
  await checkScreen(desktop, "dogs-dog-desktop");
});

test("a dog left out is pointed out, and once brought counts in the shot check, and runs in the film", async ({
  world,
  open,
  server,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const [anna] = people;
  const params = { id: hunt.id };
  const { id } = await anna.call(createDog, { body: { name: "Tass" } });
  const { secret } = await anna.call(createPhoneCollar, { params: { id } });
  const report = (bearing: number) =>
    collarOf(server, secret)({ ts: new Date().toISOString(), ...away(bearing, 300), accuracyM: 5 });

  await report(88);
  const page = await open(anna, "/hunt", { at: CENTRE, before: watchDevice });
  await expect(page.getByTestId("dog-unseen")).toContainText("The party cannot see Tass.");
  await checkScreen(page, "dog-unseen");
  await page.getByTestId("bring-dog").click();
  await expect(page.getByTestId("dog-unseen")).toBeHidden();
  await expect.poll(async () => (await anna.call(listHuntDogs, { params })).total).toBe(1);
  await report(90);
  await aimAt(page, 90);
  await expect(page.getByTestId("shot-danger")).toContainText(/Tass.*300 m/);
  await checkScreen(page, "aim-dog");
  await page.getByTestId("aim-bearing").fill("270");
  await expect(page.getByTestId("shot-noneKnown")).toBeVisible();
  await report(92);

  await anna.call(endHunt, { params });
  await page.goto(`/app/diary/${hunt.id}`);
  await page.getByTestId("play-report").click();
  await labelsOn(page).toContainEqual(expect.stringContaining("Tass"));
  await checkScreen(page, "film-dog");
});
