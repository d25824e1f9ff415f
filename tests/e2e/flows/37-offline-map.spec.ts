import { createPin } from "@hgm/shared/api/grounds";
import { travel } from "@hgm/shared/geo/measure";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { expectBorders, mapPixels, markOn, squareOf, switchBorders } from "../support/layers";
import { checkScreen } from "../support/looks";
import type { Wire } from "../support/proxy";

test.afterEach(({ agencies }) => Object.assign(agencies, { intercept: undefined, marks: [] }));

/** With the browser's own cache emptied, so that only what the app keeps can show. */
async function loseSignal(page: Page, wire: Wire) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  wire.cut();
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
}

const cacheNames = (page: Page) => page.evaluate(() => caches.keys());

test("download, go offline, reload: map, borders and ground are there", async ({
  world,
  open,
  newWire,
  agencies,
}) => {
  const place = { lat: 61.8, lon: 10.2 };
  agencies.marks = [place];
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(place) });
  await anna.call(createPin, {
    params: { id: ground.id },
    body: { kind: "stand", name: "Myra", ...travel(place, 45, 300) },
  });
  const wire = await newWire();
  const page = await open(anna, `/grounds/${ground.id}`, { wire });
  await page.getByTestId("download-ground").click();
  await expect(page.getByTestId("download-no-topo")).toContainText("terms do not allow");
  await expect(page.getByTestId("download-start")).toHaveText(/about \d[\d.]* MB/);
  await checkScreen(page, "layers-download-offer");
  await page.getByTestId("download-start").click();
  await expect(page.getByTestId("download-state")).toContainText("Ready offline", {
    timeout: 45_000,
  });
  await checkScreen(page, "layers-download-done");

  await loseSignal(page, wire);
  // The ground's own screen may have shown a map, whose tiles would hide a lacking download.
  await page.evaluate(() => caches.delete("viewed-tiles"));
  await page.goto(`/app/grounds/${ground.id}/map`);
  await switchBorders(page);
  await page.reload();
  await markOn(page);
  await expectBorders(page);
  await expect(page.getByTestId("map-credit")).toContainText("© Kartverket");
  const { find } = await mapPixels(page);
  expect(find((red, green, blue) => red < 60 && green > 110 && blue < 90).count).toBeGreaterThan(
    500,
  );
  expect(
    find((red, green, blue) => red === 120 && green === 53 && blue === 15).count,
  ).toBeGreaterThan(50);
  await checkScreen(page, "layers-offline");

  await page.goto("/app/account");
  await page.getByTestId("downloaded-maps").scrollIntoViewIfNeeded();
  await checkScreen(page, "layers-account");
  await page.getByRole("button", { name: /Delete download/ }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByTestId("downloaded-maps")).toHaveCount(0);
  await expect.poll(() => cacheNames(page)).not.toContain(`ground-tiles-${ground.id}`);
});

test("a download that is broken off resumes after a restart, and fetches nothing twice", async ({
  world,
  open,
  agencies,
}) => {
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf({ lat: 62, lon: 10.2 }) });
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  agencies.intercept = (address) => (address.includes("matrikkel") ? held : undefined);
  const page = await open(anna, `/grounds/${ground.id}`);
  const bordersBegun = page.waitForRequest(/no-borders.*download/);
  await page.getByTestId("download-ground").click();
  await page.getByTestId("download-start").click();
  await bordersBegun;
  await expect(page.getByTestId("download-state")).toHaveText(/Downloading: [1-9]/);
  await checkScreen(page, "layers-download-running");

  await page.goto("about:blank");
  release();
  const again: string[] = [];
  page.on("request", (request) => again.push(request.url()));
  await page.goto(`/app/grounds/${ground.id}`);
  await expect(page.getByTestId("download-ground")).toContainText("Ready offline", {
    timeout: 45_000,
  });
  expect(again.filter((url) => /no-(basic|topo).*download/.test(url))).toEqual([]);
});

test("the last viewed tiles show without a download, on a link that carries nothing", async ({
  world,
  open,
  newWire,
  agencies,
}) => {
  const place = { lat: 62.2, lon: 10.2 };
  agencies.marks = [place];
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(place) });
  const wire = await newWire();
  const page = await open(anna, `/grounds/${ground.id}/map`, { wire });
  await markOn(page);
  await loseSignal(page, wire);
  wire.stall();
  await page.reload();
  await markOn(page);
});
