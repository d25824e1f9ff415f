import { endHunt } from "@hgm/shared/api/hunts";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { mapOf } from "../support/map";

test("a link that dies silently in a hunt shows as offline, and the hunt's end is learned on return", async ({
  open,
  world,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const wire = await newWire();
  const page = await open(people[1], `/hunts/${hunt.id}`, { wire });
  await expect(page.getByTestId("connection")).toHaveText("Online");
  await expect(page.getByTestId("hunt-status")).toContainText("Live");

  wire.stall();
  await expect(page.getByTestId("connection")).toHaveText("Offline", { timeout: 40_000 });
  await people[0].call(endHunt, { params: { id: hunt.id } });
  wire.mend();
  await expect(page.getByTestId("hunt-status")).toHaveText("Finished");
  await expect(page.getByTestId("connection")).toHaveText("Online");
});

test("signing out asks first while a message is unsent, and then removes it", async ({
  open,
  world,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const wire = await newWire();
  const page = await open(people[0], "/account", { wire, desktop: true });
  await expect(page.getByTestId("account")).toBeVisible();
  await page.getByTestId("tab-hunt").click();
  await page.getByRole("button", { name: /Chat/ }).click();
  await page.getByTestId("chat-input").fill(`Late for ${hunt.title}`);
  wire.cut();
  await page.getByTestId("chat-send").click();
  await expect(page.getByTestId("connection").filter({ visible: true })).toContainText("1 pending");

  await page.getByTestId("tab-account").click();
  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("confirm")).toContainText("1 item is not sent yet");
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("sign-in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Late for");
});

/** A first visit, on which the browser has kept none of the app's files. */
async function withoutPart(page: Page, name: string) {
  await page.route(`**/${name}-*.js`, (request) => request.abort());
}

test("a section that is lost with the link says so, and leaves its screen usable", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(anna, `/grounds/${ground.id}`, {
    serviceWorkers: "block",
    before: (blank) => withoutPart(blank, "CamerasCard"),
  });
  await expect(page.getByTestId("part-failed")).toBeVisible();
  await expect(page.getByTestId("plan-hunt")).toBeVisible();
  await checkScreen(page, "part-failed");
  await page.unrouteAll();
  await page.getByTestId("part-failed").getByRole("button").click();
  await expect(page.getByTestId("link-cameras")).toBeVisible();
});

test("a sheet that is lost with the link leaves the hunt running, and opens when the link is back", async ({
  open,
  world,
}) => {
  const { people } = await world.liveHunt("Anna Berg");
  const page = await open(people[0], "/hunt", {
    serviceWorkers: "block",
    before: (blank) => withoutPart(blank, "ReportSheet"),
  });
  await page.getByTestId("report").click();
  await expect(page.getByTestId("part-failed")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByTestId("offline")).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByTestId("report-sheet")).toBeVisible();
});

test("a map that is lost with the link says so, and leaves the alarm in reach", async ({
  open,
  world,
}) => {
  const { people } = await world.liveHunt("Anna Berg");
  const page = await open(people[0], "/hunt", {
    serviceWorkers: "block",
    before: (blank) => withoutPart(blank, "OpenLayersMap"),
  });
  await expect(page.getByTestId("map-failed")).toBeVisible();
  await page.getByTestId("alarm").click({ trial: true });
  await checkScreen(page, "map-failed");
  await page.unrouteAll();
  await page.getByTestId("map-failed").getByRole("button").click();
  await mapOf(page);
});

test("the icons need no request of their own, which the link could lose", async ({ open }) => {
  const page = await open(null, "/", {
    serviceWorkers: "block",
    before: (blank) => blank.route(/^http.*\.ttf/, (request) => request.abort()),
  });
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(["loaded"]);
});
