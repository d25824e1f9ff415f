import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { getFilm } from "@hgm/shared/api/diary";
import { endHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { uploadMedia } from "@hgm/shared/api/media";
import { addReport } from "@hgm/shared/api/reports";
import { travel } from "@hgm/shared/geo/measure";
import type { Page } from "@playwright/test";
import { huntersDay } from "../../../packages/api/src/simulator/hunters-day";
import { jpegOf } from "../../../packages/api/test/support/media-files";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE, type World } from "../support/world";

const minutesAgo = (minutes: number) => Date.now() - minutes * 60_000;

/** An hour's walking with a gap in Bo's track, a sighting and a shot. */
async function huntWithTwoEvents(world: World) {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const params = { id: hunt.id };
  for (const [seed, person] of people.entries()) {
    const route = [200, 290, 20, 110].map((bearing) =>
      travel(CENTRE, bearing + seed * 150, 800 - seed * 300),
    );
    const fixes = [...huntersDay({ route, from: minutesAgo(60), to: minutesAgo(0.1), seed })]
      .filter((_, index) => seed === 0 || index < 420 || index > 560)
      .map(({ at, ...fix }) => ({ ...fix, ts: new Date(at).toISOString() }));
    await person.call(uploadFixes, { params, body: { fixes } });
  }
  const [anna, bo] = people;
  const { key: photoKey } = await bo.call(uploadMedia, { body: await jpegOf(800, 600) });
  const at = (minutes: number, bearing: number) => ({
    id: randomUUID(),
    ts: new Date(minutesAgo(minutes)).toISOString(),
    ...travel(CENTRE, bearing, 400),
  });
  await anna.call(addReport, {
    params,
    body: { ...at(55, 250), type: "observation", species: "roe_deer", count: 3 },
  });
  await bo.call(addReport, {
    params,
    body: {
      ...at(18, 60),
      type: "shot",
      species: "moose",
      count: 1,
      weightKg: 182.5,
      note: "Bull, eight points",
      photoKey,
    },
  });
  return { anna, bo, hunt, params };
}

async function downloaded(page: Page, testId: string) {
  const download = page.waitForEvent("download");
  await page.getByTestId(testId).click();
  return readFile(await (await download).path(), "utf8");
}

test("an ended hunt is in the diary with both events, and Play report animates them", async ({
  world,
  open,
}) => {
  const { anna, hunt } = await huntWithTwoEvents(world);
  const page = await open(anna, "/diary");
  await expect(page.getByTestId("diary-empty")).toBeVisible();
  await checkScreen(page, "diary-empty");
  await page.goto(`/app/hunts/${hunt.id}/live`);
  await page.getByTestId("hunt-menu").click();
  await page.getByTestId("end-hunt").click();
  await page.getByTestId("end-confirm").click();
  await expect(page.getByTestId("entry-walked")).toContainText(/3\.\d km/);

  await page.goto("/app/diary");
  await expect(page.getByTestId("diary-hunt")).toContainText(/Opening drive.*Moose.*2 events/s);
  await checkScreen(page, "diary-list");
  await page.getByTestId("diary-hunt").click();
  await expect(page.getByTestId("report-row")).toHaveText([/Roe deer × 3/, /Moose/]);
  await checkScreen(page, "diary-entry");

  await page.getByTestId("play-report").click();
  const film = page.getByTestId("film");
  const caption = film.getByTestId("film-caption");
  await expect(caption).toContainText("Roe deer × 3", { timeout: 30_000 });
  await expect(film.getByTestId("film-progress")).toHaveText("Events: 1 of 2");
  const picture = () => page.screenshot({ clip: { x: 0, y: 280, width: 390, height: 300 } });
  const before = await picture();
  await expect.poll(async () => (await picture()).equals(before)).toBe(false);
  const speed = film.getByTestId("film-speed");
  while ((await speed.innerText()) !== "300×") await speed.click();
  await expect(film.getByTestId("film-progress")).toHaveText("Events: 2 of 2", { timeout: 45_000 });

  await expect(film.getByRole("button", { name: "Play", exact: true })).toBeVisible({
    timeout: 30_000,
  });
  await film.getByTestId("film-previous").click();
  await expect(caption).toContainText("Bull, eight points");
  await expect(film.getByTestId("film-photo").locator("img")).toBeVisible();
  await checkScreen(page, "film");
  await film.getByTestId("film-scrubber").click({ position: { x: 150, y: 24 } });
  await expect(film.getByTestId("film-progress")).toHaveText("Events: 1 of 2");
  await film.getByTestId("film-scrubber").press("Home");
  await expect(film.getByTestId("film-progress")).toHaveText("Events: 0 of 2");
  await film.getByTestId("film-list").click();
  await page.getByRole("dialog").getByText("Roe deer × 3").click();
  await expect(caption).toContainText("Roe deer × 3");
});

test("totals open in a Nordic Excel, and the diary is filtered by species", async ({
  world,
  open,
}) => {
  const { anna, params } = await huntWithTwoEvents(world);
  await anna.call(endHunt, { params });
  const page = await open(anna, "/diary");
  await page.getByTestId("diary-view-totals").click();
  await expect(page.getByTestId("chart-killed")).toContainText(/Moose.*182.5 kg.*1/);
  await checkScreen(page, "diary-totals");
  const lines = (await downloaded(page, "export-csv")).split("\r\n");
  expect(lines[0]).toMatch(/^\uFEFFSeason;Ground;Hunts;Hunter-hours;Species;Killed;/);
  expect(lines[1]).toMatch(/;All grounds;1;0;Moose;1;0;0;0;0;182,5;$/);

  await page.getByTestId("filter-species").click();
  await page.getByRole("radio", { name: "Roe deer" }).click();
  await expect(page.getByTestId("bar")).toHaveText([/Roe deer.*3/]);
});

test("the leader writes notes, and exports and erases her own track", async ({ world, open }) => {
  const { anna, bo, params } = await huntWithTwoEvents(world);
  await anna.call(endHunt, { params });
  const page = await open(anna, `/diary/${params.id}`, { desktop: true });
  const reader = await open(bo, `/diary/${params.id}`);
  await page.getByTestId("notes-edit").click();
  await page.getByTestId("notes-text").fill("Wet snow. The bull came out of the mire.");
  await page.getByTestId("notes-save").click();
  await expect(reader.getByTestId("entry-notes")).toContainText("The bull came out of the mire.");
  await expect(reader.getByTestId("notes-edit")).toBeHidden();
  await reader.getByTestId("own-track").scrollIntoViewIfNeeded();
  await checkScreen(reader, "diary-entry-end");
  await page.getByTestId("entry-subject").last().click();
  await checkScreen(page, "diary-entry-wide");

  expect((await downloaded(page, "track-export")).match(/<trkpt/g)).toHaveLength(719);
  await page.getByTestId("track-erase").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("own-track")).toBeHidden();
  expect((await bo.call(getFilm, { params })).tracks).toMatchObject([{ name: "Bo Lind" }]);

  await page.getByTestId("play-report").click();
  await page.getByTestId("film-toggle").click();
  await page.getByTestId("film").getByTestId("report-row").last().click();
  await checkScreen(page, "film-wide");
});
