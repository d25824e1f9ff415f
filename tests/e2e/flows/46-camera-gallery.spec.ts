import type { Page } from "@playwright/test";
import { newCamera, picture, secondsAgo } from "../../../packages/api/test/support/cameras";
import { expectPictures, groundWithCamera } from "../support/cameras";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";

/** Real touches, as Chromium gets them from a screen: each finger goes from one x to another. */
async function touch(page: Page, ...fingers: [from: number, to: number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from + ((to - from) * step) / 10,
      y: 330,
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step ? "touchMove" : "touchStart",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a member looks through bursts, marks them, filters, and sees when game comes", async ({
  world,
  open,
  server,
}) => {
  const { anna, bo, ground, gallery, visit } = await groundWithCamera(server, world);
  const from = await newCamera(server, anna, ground.id, {
    name: "The old meadow",
    lat: 60.905,
    lon: 11.69,
  });
  await Promise.all([
    visit(0.2, "MOOSE", { frames: 3 }),
    visit(1.1, "ROE_DEER", { from, tag: true }),
    visit(2.5, "WILD_BOAR", { tag: true }),
    visit(24.3, "RED_FOX", { from }),
    visit(25, "MOOSE", { tag: true }),
  ]);
  const page = await open(bo, gallery);
  const cards = page.getByTestId("burst");
  await expectPictures(page, 5);
  await checkScreen(page, "gallery");

  await cards.first().click();
  const caption = page.getByTestId("viewer-caption");
  await expect(caption).toContainText("1 of 3");
  await touch(page, [300, 80]);
  await expect(caption).toContainText("2 of 3");
  await page.getByTestId("viewer-favourite").click();
  await page.getByTestId("viewer-species").click();
  await checkScreen(page, "species");
  await page.getByRole("checkbox", { name: "Moose" }).click();
  await expect(page.getByTestId("viewer-species")).toContainText("Moose");
  await checkScreen(page, "viewer");
  await touch(page, [170, 70], [220, 320]);
  await expect
    .poll(async () => (await page.getByTestId("viewer-picture").boundingBox())!.width)
    .toBeGreaterThan(600);
  await touch(page, [300, 80]);
  await expect(caption).toContainText("2 of 3");
  await page.getByTestId("viewer-more").click();
  await expect(page.getByTestId("download")).toBeVisible();
  await expect(page.getByText("Delete this picture")).toBeHidden();
  await page.getByTestId("sheet-close").click();
  await page.getByTestId("viewer-close").click();
  await expect(cards.first()).toHaveAccessibleName(/Favourite, 3 pictures.*Moose Salt lick/);

  await page.getByTestId("start-selecting").click();
  await cards.nth(1).click();
  await cards.nth(3).click();
  await checkScreen(page, "gallery-selecting");
  await page.getByTestId("selection-bar").getByRole("button", { name: "Empty" }).click();
  await expect(cards).toHaveCount(3);
  await expect(page.getByText("2 hidden as empty")).toBeAttached();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(cards).toHaveCount(5);

  await page.getByTestId("open-filters").click();
  await page.getByTestId("filter-species").click();
  await page.getByRole("checkbox", { name: "Moose" }).click();
  await checkScreen(page, "gallery-filters");
  await page.getByTestId("filter-apply").click();
  await expect(cards).toHaveCount(2);

  await page.getByTestId("cameras-tab-activity").click();
  await expect(page.getByTestId("visit-count")).toContainText("5");
  await checkScreen(page, "camera-activity");
  await page.getByRole("radio", { name: /Moose/ }).click();
  await expect(page.getByTestId("visit-count")).toContainText("2");
  await page.getByTestId("cameras-tab-cameras").click();
  await page.getByTestId("camera-notices").click();
  await expect(page.getByTestId("camera-notices")).toBeChecked();
  await checkScreen(page, "camera-list");
  await visit(0, "RED_FOX");
  await expect(page.getByText("New pictures from the camera.")).toBeVisible();

  const desktop = await open(anna, gallery, { desktop: true });
  await expectPictures(desktop, 6);
  await checkScreen(desktop, "gallery-desktop");
  await desktop.goto(`/app/grounds/${ground.id}/map`);
  await expect(async () => {
    await desktop.locator("canvas").first().click({ force: true });
    await expect(desktop.getByTestId("camera-card")).toContainText("Salt lick", { timeout: 2000 });
  }).toPass();
  await checkScreen(desktop, "cameras-on-map");
  await desktop.getByTestId("camera-row").click();
  await expectPictures(desktop, 4);
});

test("an admin corrects a reset clock, takes it back, and deletes, by keyboard too", async ({
  world,
  open,
  server,
}) => {
  const { anna, camera, gallery, visit } = await groundWithCamera(server, world);
  await visit(3, "MOOSE");
  for (const second of ["00", "02"]) await camera.send(await picture(`2020-01-01T00:03:${second}`));
  const page = await open(anna, gallery, { desktop: true });
  const cards = page.getByTestId("burst");
  await expect(cards.first()).toContainText("Time in doubt");

  await cards.first().click();
  await expect(page.getByTestId("doubt")).toContainText("1 Jan 2020");
  await page.keyboard.press("ArrowRight");
  await expect(page.getByTestId("viewer-caption")).toContainText("2 of 2");
  await checkScreen(page, "viewer-desktop");
  const width = async () => (await page.getByTestId("viewer-picture").boundingBox())!.width;
  await page.getByTestId("viewer-picture").hover();
  await page.mouse.wheel(0, -300);
  await expect.poll(width).toBeGreaterThan(2000);
  await page.keyboard.press("0");
  await expect.poll(width).toBe(1280);
  const shared = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share" }).click();
  expect((await shared).suggestedFilename()).toMatch(/^Salt lick \d+\.jpg$/);
  await page.getByRole("button", { name: "Correct" }).click();
  await page.getByTestId("correct-actualTime").fill(secondsAgo(-86_400).slice(0, 16));
  await page.getByTestId("correct-save").click();
  await expect(page.getByText("That is later than the picture arrived.")).toBeVisible();
  await checkScreen(page, "camera-correction");
  await page.getByTestId("correct-actualTime").fill(secondsAgo(5 * 3600).slice(0, 16));
  await page.getByTestId("correct-save").click();
  await expect(page.getByTestId("doubt")).toBeHidden();
  await page.keyboard.press("Escape");
  await expect(cards.last()).toHaveAccessibleName(/2 pictures.*Salt lick$/);

  await page.goto(`/app${gallery}/${camera.id}`);
  await page.getByTestId("corrections").getByRole("button", { name: "Undo" }).click();
  await page.getByText("See pictures").click();
  await expect(cards.first()).toContainText("Time in doubt");
  await cards.first().click();
  await page.getByTestId("viewer-more").click();
  await checkScreen(page, "picture-details");
  await page.getByText("Delete the whole burst (2)").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(cards).toHaveCount(1);
  await expect(page.getByTestId("viewer-caption")).not.toContainText("of");
});

test("a long gallery fetches only a screenful at first, and scrolls to its oldest picture", async ({
  world,
  open,
  server,
}) => {
  const { bo, camera, gallery } = await groundWithCamera(server, world);
  await camera.fromCard(await picture("2025-06-01T06:00:00"));
  for (let card = 0; card < 100; card++)
    await camera.fromCard(await picture(secondsAgo(card * 12_000)));
  await expect
    .poll(async () => (await camera.bursts()).some(({ state }) => state === "pending"))
    .toBe(false);
  const page = await open(bo, gallery);
  await expect(page.getByTestId("burst").first()).toBeVisible();
  await page.waitForLoadState("networkidle");
  expect(await page.getByTestId("burst").count()).toBeLessThanOrEqual(12);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole("heading", { name: /1 Jun 2025/ })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ timeout: 60_000, intervals: [0] });
});

test("a stranger is told that there is nothing to see", async ({ world, open, server }) => {
  const { gallery } = await groundWithCamera(server, world);
  const page = await open(await world.person("Sixten"), gallery);
  await expect(page.getByTestId("failed")).toContainText("no longer have access");
  await checkScreen(page, "cameras-failed");
});

test("cameras come before a ground's other links, and their set-up opens on a way that works", async ({
  world,
  open,
  server,
}) => {
  const { anna, ground, gallery, camera } = await groundWithCamera(server, world);
  const page = await open(anna, `/grounds/${ground.id}`);
  await expect(page.getByTestId("link-cameras")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId(/^(link-cameras|open-members)$/).first()).toContainText("Cameras");
  await page.goto(`/app${gallery}/${camera.id}/setup`);
  await expect(page.getByTestId("way-card")).toBeChecked();
  await expect(page.getByTestId("upload-card")).toBeVisible();
  await checkScreen(page, "camera-setup-card");
});
