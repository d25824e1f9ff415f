import { randomUUID } from "node:crypto";
import { createPin } from "@hgm/shared/api/grounds";
import { placeParticipant } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { expect, test } from "../support/fixtures";
import { away, BADGE, badgeIn, badgesInReach, rowOf, sendFix, watchDevice } from "../support/live";
import { mapOf } from "../support/map";
import { CENTRE } from "../support/world";

const before = watchDevice;

test("the whole party is shown clear of the chips and the buttons", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund", "Cia Holm");
  const [anna, bo, cia] = people;
  await sendFix(bo, hunt.id, away(325, 3000));
  await sendFix(cia, hunt.id, away(145, 3000));
  const page = await open(anna, "/hunt", { at: CENTRE, before });
  await page.getByTestId("party").click();
  await expect(rowOf(page, cia)).toContainText("3.0 km");
  await page.getByTestId("sheet-close").click();
  await page.getByTestId("show-party").click();
  await badgesInReach(page, BADGE.hunter, BADGE.own).toBe(3);
});

test("a hunter who was lifted above their card comes down again as it closes", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  await sendFix(bo, hunt.id, away(180, 600));
  const page = await open(anna, "/hunt", { at: CENTRE, before });
  const [, middle] = (await mapOf(page)).middle;
  const aboveMiddle = () => expect.poll(async () => middle - (await badgeIn(page, BADGE.hunter)).y);
  await page.getByTestId("party").click();
  await rowOf(page, bo).click();
  await aboveMiddle().toBeGreaterThan(80);
  await page.getByTestId("card-close").click();
  await aboveMiddle().toBeLessThan(20);
});

test("a guide to a stand, and a call for help, show the way there", async ({ world, open }) => {
  const { people, hunt, ground } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const stand = await anna.call(createPin, {
    params: { id: ground.id },
    body: { kind: "stand", name: "Myra", ...away(90, 4000) },
  });
  await anna.call(placeParticipant, {
    params: { id: hunt.id, userId: anna.id },
    body: { standId: stand.id },
  });
  const page = await open(anna, "/hunt", { at: CENTRE, before });
  await page.getByTestId("guide-to-stand").click();
  await badgesInReach(page, BADGE.stand, BADGE.own).toBe(2);

  await sendFix(bo, hunt.id, away(270, 4000));
  await badgesInReach(page, BADGE.hunter).toBe(0);
  await bo.call(raiseAlarm, { params: { id: hunt.id }, body: { id: randomUUID(), kind: "help" } });
  await expect(page.getByTestId("alarm-overlay")).toContainText("4.0 km W");
  await page.getByTestId("acknowledge").click();
  await badgesInReach(page, BADGE.hunter, BADGE.own).toBe(2);
});
