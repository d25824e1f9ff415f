import { createArea, createPin } from "@hgm/shared/api/grounds";
import { placeParticipant } from "@hgm/shared/api/hunts";
import { toPosition } from "@hgm/shared/geo/measure";
import type { Page } from "@playwright/test";
import { expect, moveTo, test } from "../support/fixtures";
import { aimAt, away, BADGE, badgeIn, sendFix, watchDevice, watched } from "../support/live";
import { checkScreen, expectInSight } from "../support/looks";
import { mapOf } from "../support/map";
import { CENTRE } from "../support/world";

const before = watchDevice;
const vibrationsOf = (page: Page) => expect.poll(async () => (await watched(page)).vibrations);

test("aiming at B gives a red warning and vibration", async ({ world, open }) => {
  const [anna, bo] = (await world.liveHunt("Anna Berg", "Bo Lund")).people;
  const b = await open(bo, "/hunt", { at: away(90, 800), before });
  const a = await open(anna, "/hunt", { at: CENTRE, before });
  await aimAt(a, 90);
  await expect(a.getByTestId("shot-danger")).toContainText("Bo Lund is in this direction, 800 m");
  await vibrationsOf(a).toBeGreaterThan(0);
  await expect(a.getByTestId("aim-status")).toContainText("The party sees your aim");
  await checkScreen(a, "aim-danger");

  await expect(b.getByTestId("aimed-at")).toContainText("You are in Anna Berg's line of fire");
  await vibrationsOf(b).toBeGreaterThan(0);
  await checkScreen(b, "aimed-at");

  // The check runs again as he moves, for as long as the aim is held.
  await moveTo(b, away(115, 800));
  await expect(a.getByTestId("shot-noneKnown")).toHaveText(/No one known in this direction$/);
  await expect(b.getByTestId("aimed-at")).toHaveCount(0);
  await checkScreen(a, "aim-none");
  const { vibrations } = await watched(a);
  await moveTo(b, away(100, 800));
  await expect(a.getByTestId("shot-danger")).toBeVisible();
  await vibrationsOf(a).toBeGreaterThan(vibrations);

  await expect(b.getByTestId("aimed-at")).toBeVisible();
  await a.getByTestId("aim-lower").click();
  await expect(b.getByTestId("aimed-at")).toHaveCount(0);
});

test("the line of fire shows over a sheet, and among the alarms", async ({ world, open }) => {
  const [anna, bo] = (await world.liveHunt("Anna Berg", "Bo Lund")).people;
  const b = await open(bo, "/hunt", { at: away(90, 800) });
  await b.getByTestId("hunt-menu").click();
  await aimAt(await open(anna, "/hunt", { at: CENTRE }), 90);
  await expectInSight(b.getByTestId("aimed-at"));
  await checkScreen(b, "aimed-at-sheet");
  await b.getByTestId("sheet-close").click();
  await expectInSight(b.getByTestId("aimed-at"));

  await b.goto("/app/alarms");
  await expectInSight(b.getByTestId("alarms").getByTestId("aimed-at"));
});

test("zones, no-shoot sectors and doubts, also offline", async ({ world, open, newWire }) => {
  const { people, hunt, ground } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const params = { id: ground.id };
  // Wholly outside the boundary, so nothing of it is left after clipping.
  const corners = [away(265, 1300), away(275, 1300), away(270, 1450), away(265, 1300)];
  const geometry = { type: "Polygon" as const, coordinates: [corners.map(toPosition)] };
  await anna.call(createArea, {
    params,
    body: { kind: "outOfBounds", name: "Nordby farm", geometry },
  });
  const noShootSectors = [{ fromDeg: 170, toDeg: 200 }];
  const body = { kind: "stand" as const, name: "Stand 4", ...CENTRE, noShootSectors };
  const standId = (await anna.call(createPin, { params, body })).id;
  await anna.call(placeParticipant, {
    params: { id: hunt.id, userId: anna.id },
    body: { standId },
  });

  const wire = await newWire();
  const page = await open(anna, "/hunt", {
    at: CENTRE,
    wire,
    viewport: { width: 360, height: 640 },
  });
  const bearing = page.getByTestId("aim-bearing");
  await aimAt(page, 45);
  await expect(page.getByTestId("shot-cannotTell")).toContainText("No position for Bo Lund");
  await sendFix(bo, hunt.id, away(100, 500), 240_000);
  await expect(page.getByTestId("shot-cannotTell")).toContainText(
    "Bo Lund is stale and could be here",
  );

  wire.cut();
  await expect(page.getByTestId("shot-cannotTell")).toContainText("You are offline");
  await checkScreen(page, "aim-doubt-small");
  await bearing.fill("270");
  await expect(page.getByTestId("shot-danger")).toContainText(
    "Out-of-bounds zone Nordby farm, 1.3 km",
  );
  await bearing.fill("185");
  await expect(page.getByTestId("shot-danger")).toContainText("No-shoot sector of Stand 4");
});

test("the compass steers by true north, doubts a raised phone, and gives way to a drag", async ({
  world,
  open,
}) => {
  const [anna] = (await world.liveHunt("Anna Berg")).people;
  const page = await open(anna, "/hunt", { at: CENTRE, before });
  const own = await badgeIn(page, BADGE.own);
  await page.getByTestId("aim").click();
  const bearing = async () => Number(await page.getByTestId("aim-bearing").inputValue());
  const point = (beta: number) =>
    page.evaluate((beta) => {
      const reading = { alpha: 2, beta, gamma: 0, absolute: true };
      window.dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", reading));
    }, beta);

  // Magnetic 358°, with the 5° to 7° of declination that eastern Norway has in these years.
  await expect.poll(() => point(0).then(bearing)).toBeGreaterThan(1);
  expect(await bearing()).toBeLessThan(8);
  await point(85);
  await expect(page.getByTestId("aim-status")).toContainText("hold the phone flat");
  await expect(page.getByTestId("shot-cannotTell")).toContainText("The compass is unsure");

  await expect.poll(async () => (await badgeIn(page, BADGE.own)).y).not.toBe(own.y);
  await checkScreen(page, "aim-compass");
  const from = await badgeIn(page, BADGE.handle);
  const pivot = await badgeIn(page, BADGE.own);
  await (await mapOf(page)).drag([from.x, from.y], [pivot.x - 120, pivot.y]);
  await expect.poll(async () => Math.abs((await bearing()) - 270)).toBeLessThan(3);
  await expect(page.getByTestId("shot-noneKnown")).toBeVisible();
});
