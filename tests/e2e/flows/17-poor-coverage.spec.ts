import { refreshSession } from "@hgm/shared/api/auth";
import { createPin } from "@hgm/shared/api/grounds";
import { endHunt, listPositions, removeParticipant, uploadFixes } from "@hgm/shared/api/hunts";
import { expect, moveTo, test } from "../support/fixtures";
import { away, BADGE, badgeIn, labelsOn, rowOf, sendFix, watchDevice } from "../support/live";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

const before = watchDevice;
const PAUSED = "Offline – positions paused";
const MINUTE_MS = 60_000;

test("batched, late, future, 0,0 and jumping fixes neither mislead nor freeze", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const page = await open(anna, "/hunt", { at: CENTRE, desktop: true });
  const row = rowOf(page, bo);
  await expect(row).toContainText("No position yet");

  // Six fixes at once, in no order, from a phone that dozed.
  const fixes = [7, 3, 8, 5, 4, 6].map((minutes) => ({
    ...away(90, 900 - minutes * 50),
    accuracyM: 6,
    ts: new Date(Date.now() - minutes * MINUTE_MS).toISOString(),
  }));
  await bo.call(uploadFixes, { params: { id: hunt.id }, body: { fixes } });
  await expect(row).toContainText("750 m E");
  await expect(row).toContainText("stale · 3 min");

  await sendFix(bo, hunt.id, away(0, 100), -365 * 24 * 60 * MINUTE_MS);
  await sendFix(bo, hunt.id, away(90, 800), 30_000);
  await expect(row).toContainText("800 m E");

  const seen = page.evaluate(
    (id) =>
      new Promise<string[]>((resolve) => {
        const way = document.querySelector(`[data-testid="party-row-${id}"] [data-testid="way"]`)!;
        const texts = new Set<string>();
        new MutationObserver(() => {
          texts.add(way.textContent);
          if (way.textContent === "850 m E") resolve([...texts]);
        }).observe(way, { subtree: true, characterData: true, childList: true });
      }),
    bo.id,
  );
  await expect(row).toBeVisible();
  await sendFix(bo, hunt.id, away(90, 300), 25 * MINUTE_MS);
  await sendFix(bo, hunt.id, { lat: 0, lon: 0 }, 20_000);
  await sendFix(bo, hunt.id, away(90, 4800), 15_000);
  await sendFix(bo, hunt.id, away(90, 850));
  expect(await seen).toEqual(["850 m E"]);
});

test("a phone whose clock is wrong sends and shows true ages", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const page = await open(anna, "/hunt", {
    at: CENTRE,
    desktop: true,
    before: (page) => page.clock.setSystemTime(Date.now() + 47 * MINUTE_MS),
  });
  await sendFix(bo, hunt.id, away(90, 600), 5 * MINUTE_MS);
  await expect(rowOf(page, bo)).toContainText("stale · 5 min");
  await expect(rowOf(page, anna).getByTestId("fix-age")).toHaveText("now");
  const { items } = await bo.call(listPositions, { params: { id: hunt.id } });
  const { ts } = items.find(({ subjectId }) => subjectId === anna.id)!;
  expect(Math.abs(Date.parse(ts) - Date.now())).toBeLessThan(MINUTE_MS);
});

test("on a dead link the own position goes on, and the party then sees the new place", async ({
  world,
  open,
  newWire,
}) => {
  const [anna, bo] = (await world.liveHunt("Anna Berg", "Bo Lund")).people;
  const wire = await newWire();
  const a = await open(anna, "/hunt", { at: CENTRE, desktop: true });
  const b = await open(bo, "/hunt", { at: away(90, 300), desktop: true, wire });
  await expect(rowOf(a, bo)).toContainText("300 m E");
  await expect(rowOf(b, anna)).toContainText("300 m W");

  wire.stall();
  await moveTo(b, away(90, 600));
  await expect(b.getByText(PAUSED)).toBeVisible({ timeout: 30_000 });
  await expect(rowOf(b, anna)).toContainText("600 m W");
  await expect(rowOf(a, bo)).toContainText("300 m E");
  await expect(rowOf(a, bo).getByTestId("fix-age")).not.toHaveText("now");

  wire.mend();
  await expect(rowOf(a, bo)).toContainText("600 m E", { timeout: 40_000 });
  await expect(b.getByText(PAUSED)).toHaveCount(0);
});

test("starts offline into the hunt, and learns on return that it has ended", async ({
  world,
  open,
  newWire,
  server,
}) => {
  const { people, hunt, ground } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const body = { kind: "stand", name: "Mire tower", ...away(200, 500) } as const;
  await anna.call(createPin, { params: { id: ground.id }, body });
  await sendFix(anna, hunt.id, away(45, 600));
  const wire = await newWire();
  // A phone has the app installed. Here its files come from outside the wire that is cut.
  const page = await open(bo, "/hunt", {
    at: CENTRE,
    wire,
    before,
    serviceWorkers: "block",
    permissions: ["local-network-access"],
  });
  await labelsOn(page).toContain("Anna Berg");
  await page.route("**/app/**", async (route) => {
    const url = route.request().url().replace(wire.url, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });

  wire.cut();
  await expect(page.getByText(PAUSED)).toBeVisible();
  await page.goto("/app/");
  await expect(page.getByText(PAUSED)).toBeVisible();
  await labelsOn(page).toContain("Anna Berg");
  await badgeIn(page, BADGE.stand);
  await badgeIn(page, BADGE.own);
  await checkScreen(page, "live-offline");

  await anna.call(endHunt, { params: { id: hunt.id } });
  wire.mend();
  await expect(page.getByTestId("hunt-empty")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("live:last-known"))).toBeNull();
});

test("someone who is removed loses the map at once", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  await sendFix(anna, hunt.id, away(45, 600));
  const page = await open(bo, "/hunt", { at: CENTRE, before });
  await labelsOn(page).toContain("Anna Berg");
  await anna.call(removeParticipant, { params: { id: hunt.id, userId: bo.id } });
  await expect(page.getByTestId("hunt-empty")).toBeVisible();
});

test("after being offline for longer than its token lives, the app rejoins", async ({
  world,
  open,
  newWire,
  server,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  await server.restart({ ACCESS_TOKEN_SECONDS: "4" });
  const fresh = await bo.call(refreshSession, { body: { refreshToken: bo.refreshToken } });
  const wire = await newWire();
  const page = await open({ ...bo, ...fresh }, "/hunt", { at: CENTRE, desktop: true, wire });
  await expect(rowOf(page, bo).getByTestId("fix-age")).toHaveText("now");

  wire.cut();
  await expect(page.getByText(PAUSED)).toBeVisible();
  const { accessToken } = await page.evaluate(() =>
    JSON.parse(localStorage["device:vault:session"]),
  );
  const headers = { authorization: `Bearer ${accessToken}` };
  await expect
    .poll(async () => (await fetch(`${server.url}/grounds`, { headers })).status)
    .toBe(401);
  await sendFix(anna, hunt.id, away(0, 1200));

  wire.mend();
  await expect(rowOf(page, anna)).toContainText("1.2 km N");
  await server.restart();
});
