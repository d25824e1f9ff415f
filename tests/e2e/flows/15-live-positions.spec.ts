import { createPin } from "@hgm/shared/api/grounds";
import { getHunt, listPositions, placeParticipant, setParticipation } from "@hgm/shared/api/hunts";
import { distanceM } from "@hgm/shared/geo/measure";
import { expect, moveTo, test } from "../support/fixtures";
import {
  away,
  BADGE,
  badgeIn,
  labelsOn,
  rowOf,
  sendFix,
  watchDevice,
  watched,
} from "../support/live";
import { checkScreen } from "../support/looks";
import { mapOf } from "../support/map";
import { CENTRE, type Person } from "../support/world";

const before = watchDevice;

async function positionOf(person: Person, huntId: string) {
  const { items } = await person.call(listPositions, { params: { id: huntId } });
  return items.find(({ subjectId }) => subjectId === person.id);
}

test("A sees B's marker move within 10 s", async ({ world, open }) => {
  const [anna, bo] = (await world.liveHunt("Anna Berg", "Bo Lund")).people;
  const a = await open(anna, "/hunt", { at: CENTRE, before });
  const b = await open(bo, "/hunt", { at: away(90, 400) });
  await labelsOn(a).toContain("Bo Lund");
  const first = await badgeIn(a, BADGE.hunter);

  await moveTo(b, away(90, 700));
  await expect
    .poll(async () => (await badgeIn(a, BADGE.hunter)).x, { timeout: 10_000, intervals: [200] })
    .toBeGreaterThan(first.x + 20);

  const { x, y } = await badgeIn(a, BADGE.hunter);
  await (await mapOf(a)).tap([x, y]);
  await expect(a.getByTestId("target-card")).toContainText("Bo Lund");
  await expect(a.getByTestId("distance")).toHaveText("700 m E");
  await checkScreen(a, "live-card");
});

test("B stops sharing, and turns grey and stale", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund", "Cecilia Holm", "Dag Moe");
  const [anna, bo, cecilia, dag] = people;
  await sendFix(bo, hunt.id, away(90, 600), 180_000);
  const b = await open(bo, "/hunt");
  await b.getByTestId("hunt-menu").click();
  await b.getByTestId("sharing").click();
  await expect(b.getByTestId("sharing")).not.toBeChecked();
  await checkScreen(b, "live-menu");

  const a = await open(anna, "/hunt", { at: CENTRE, before });
  await labelsOn(a).toEqual(expect.arrayContaining(["Bo Lund", "stale · 3 min"]));
  await badgeIn(a, BADGE.stale);

  // A marker also goes stale while it is being looked at, with nothing arriving.
  await sendFix(cecilia, hunt.id, away(270, 500), 115_000);
  await labelsOn(a).toContain("stale · 2 min");
  await sendFix(dag, hunt.id, away(0, 900));
  await labelsOn(a).toContain("Dag Moe");
  await checkScreen(a, "live-map");

  await a.getByTestId("party").click();
  await expect(rowOf(a, bo)).toContainText(/stale · \d min · Not sharing/);
  await expect(rowOf(a, dag)).toContainText("900 m N");
  await expect(rowOf(a, dag)).toContainText("74 %");
  await checkScreen(a, "live-party");
});

test("a position is sent only by choice, and stays fresh while sitting still", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const [anna] = people;
  const params = { id: hunt.id };
  await anna.call(setParticipation, { params, body: { sharing: false } });
  const page = await open(anna, "/hunt", { at: CENTRE, before });
  await badgeIn(page, BADGE.own);
  await checkScreen(page, "live-not-sharing");
  expect(await positionOf(anna, hunt.id)).toBeUndefined();
  const wayBack = page.getByTestId("running-hunt").filter({ visible: true });
  await page.getByTestId("tab-calendar").click();
  await expect(wayBack).toContainText("The party cannot see you");
  await checkScreen(page, "live-unseen-elsewhere");
  await wayBack.click();

  await page.getByTestId("share-position").click();
  await expect.poll(() => positionOf(anna, hunt.id)).toBeDefined();
  const first = (await positionOf(anna, hunt.id))!;
  await expect.poll(async () => (await positionOf(anna, hunt.id))!.ts).not.toBe(first.ts);

  await page.getByTestId("tab-calendar").click();
  await expect(wayBack).not.toContainText("cannot see you");
  await wayBack.click();
  await page.getByTestId("hunt-menu").click();
  await page.getByTestId("end-hunt").click();
  await checkScreen(page, "live-end");
  await page.getByTestId("end-confirm").click();
  await expect(page).toHaveURL(new RegExp(`/diary/${hunt.id}`));
  expect((await anna.call(getHunt, { params })).status).toBe("finished");
  await expect(page.getByTestId("running-hunt")).toHaveCount(0);
});

test("without the permission, the user sees the map and is told why no one sees them", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  await sendFix(bo, hunt.id, away(90, 600));
  const page = await open(anna, `/hunts/${hunt.id}/live`, { before });
  await expect(page.getByTestId("location-denied")).toContainText("you appear to no one");
  await labelsOn(page).toContain("Bo Lund");
  await checkScreen(page, "live-denied");
  expect(await positionOf(anna, hunt.id)).toBeUndefined();

  await moveTo(page, CENTRE);
  await page.context().grantPermissions(["geolocation"]);
  await expect.poll(() => positionOf(anna, hunt.id), { timeout: 30_000 }).toBeDefined();
  await expect(page.getByTestId("location-denied")).toHaveCount(0);
});

test("the web tool at the cabin does not move a hunter who is in the forest", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  await sendFix(anna, hunt.id, away(0, 800));
  await sendFix(bo, hunt.id, away(120, 600));
  const page = await open(anna, "/hunt", { at: CENTRE, desktop: true });
  const offset = async () => Math.round(distanceM((await positionOf(anna, hunt.id))!, CENTRE));
  await expect(page.getByTestId("sent-elsewhere")).toBeVisible();
  await checkScreen(page, "live-desktop");
  expect(await offset()).toBe(800);

  await page.getByTestId("share-from-here").click();
  await expect.poll(offset).toBe(0);
});

test("of two devices, the one where sharing was last switched on counts", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const [anna] = people;
  await anna.call(setParticipation, { params: { id: hunt.id }, body: { sharing: false } });
  const northM = async () =>
    Math.round(distanceM((await positionOf(anna, hunt.id)) ?? away(0, 99), CENTRE));
  const car = await open(anna, "/hunt", { at: CENTRE, before });
  const hand = await open(anna, "/hunt", { at: away(0, 200), before });

  await car.getByTestId("share-position").click();
  await expect.poll(northM).toBe(0);
  await hand.getByTestId("share-from-here").click();
  await expect(car.getByTestId("sent-elsewhere")).toContainText("not from this one");
  await checkScreen(car, "live-sent-elsewhere");
  await expect.poll(northM).toBe(200);

  await car.reload();
  await car.getByTestId("share-from-here").click();
  await expect(hand.getByTestId("sent-elsewhere")).toBeVisible();
  await expect.poll(northM).toBe(0);
});

test("guides to the stand, and follows the user there", async ({ world, open }) => {
  const { people, hunt, ground } = await world.liveHunt("Anna Berg");
  const [anna] = people;
  const body = { kind: "stand", name: "Mire tower", ...away(45, 450) } as const;
  const stand = await anna.call(createPin, { params: { id: ground.id }, body });
  await anna.call(placeParticipant, {
    params: { id: hunt.id, userId: anna.id },
    body: { standId: stand.id },
  });

  const page = await open(anna, "/hunt", { at: CENTRE, before });
  await page.getByTestId("guide-to-stand").click();
  await expect(page.getByTestId("guide-card")).toContainText("450 m NE");
  await checkScreen(page, "live-guide");

  await page.getByTestId("follow").click();
  const { middle } = await mapOf(page);
  await moveTo(page, stand);
  await expect(page.getByTestId("guide-card")).toContainText("You are there");
  const offCentre = async () =>
    Math.max(...(await watched(page)).badges.map(({ x }) => Math.abs(x - middle[0])));
  await expect.poll(offCentre).toBeLessThan(3);
});

test("before a hunt: the checklist, the battery warning, and the start", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const page = await open(anna, "/hunt", { at: CENTRE });
  await expect(page.getByTestId("hunt-empty")).toBeVisible();
  await checkScreen(page, "hunt-empty");

  await page.getByTestId("tab-account").click();
  const setting = page.getByTestId("background-sharing");
  await setting.click();
  await expect(page.getByTestId("confirm")).toContainText("drain the battery heavily");
  await page.getByTestId("confirm-yes").click();
  await setting.click();
  await setting.click();
  await expect(setting).toBeChecked();

  await world.hunt(anna, (await world.ground(anna)).id);
  await page.getByTestId("tab-hunt").click();
  await expect(page.getByTestId("ready-location")).toContainText("Allowed");
  await checkScreen(page, "hunt-next");
  await page.getByTestId("start-hunt").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("live-hunt")).toHaveCount(1);
  await expect(page.getByTestId("share-position")).toBeVisible();
});
