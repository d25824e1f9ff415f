import { randomUUID } from "node:crypto";
import { endHunt } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { say, teamChat } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { checkLargeText, freeShareOfMap, setTextScale, SMALL_PHONE } from "../support/large-text";
import { checkScreen, expectInSight } from "../support/looks";
import { CENTRE } from "../support/world";

const PHONE = { width: 390, height: 844 };
const LONG_MESSAGE = "Cow and calf are coming along the stream towards the north stands. ".repeat(
  3,
);

const ceaseFire = () => ({
  id: randomUUID(),
  kind: "ceaseFire" as const,
  ts: new Date().toISOString(),
});

for (const [viewport, scale, leastFree] of [
  [PHONE, 1, 0.55],
  [PHONE, 2, 0.48],
  [SMALL_PHONE, 1, 0.4],
  [SMALL_PHONE, 1.5, 0.35],
] as const) {
  test(`the live map stays usable on ${viewport.width} px at ${scale * 100}% text`, async ({
    world,
    open,
  }) => {
    const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
    const [anna, bo] = people;
    const page = await open(bo, "/hunt", { at: CENTRE, viewport, locale: "fi-FI" });
    await setTextScale(page, scale);
    await say(anna, hunt, { text: LONG_MESSAGE });
    await expectInSight(page.getByTestId("newest-message"));
    await checkScreen(page, `room-${viewport.width}-${scale}`);
    expect(await freeShareOfMap(page)).toBeGreaterThan(leastFree);

    await page.getByTestId("report").click();
    await expectInSight(page.getByTestId("report-send"));
    await checkScreen(page, `room-report-${viewport.width}-${scale}`);
    await page.getByTestId("sheet-close").click();

    await anna.call(raiseAlarm, { params: { id: hunt.id }, body: ceaseFire() });
    await page.getByTestId("acknowledge").click();
    await page.context().setOffline(true);
    for (const id of ["ceaseFire-banner", "offline", "wind-chip", "layer-chip", "aim", "alarm"])
      await expectInSight(page.getByTestId(id));
    await checkScreen(page, `room-warned-${viewport.width}-${scale}`);
  });
}

test("alarms and warnings fit in Finnish with large text", async ({ world, open, newWire }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
  const wire = await newWire();
  const page = await open(people[0], "/hunt", { at: CENTRE, locale: "fi-FI", wire });
  await people[1].call(raiseAlarm, { params: { id: hunt.id }, body: ceaseFire() });
  await expect(page.getByTestId("alarm-overlay")).toBeVisible();
  await checkLargeText(page, "warn-overlay");
  await page.getByTestId("acknowledge").click();
  await page.getByTestId("ceaseFire-open").click();
  await expect(page.getByTestId("ceaseFire-detail")).toBeVisible();
  await checkLargeText(page, "warn-cease-fire");
  await page.getByTestId("lift").click();
  await checkLargeText(page, "warn-lift");
  await page.getByTestId("confirm-no").click();
  await page.getByTestId("back").click();

  wire.cut();
  await page.getByTestId("alarm").click();
  await page.getByTestId("call-help").click();
  await expect(page.getByTestId("call-emergency")).toBeVisible();
  await checkLargeText(page, "warn-help");
  await page.getByTestId("back").click();
  await expectInSight(page.getByTestId("undelivered"));
  await expectInSight(page.getByTestId("ceaseFire-banner"));
  await checkLargeText(page, "warn-all");
});

test("a cease-fire stays in sight in the hunt's chat, and in Finnish among the notices", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
  const page = await open(people[1], teamChat(hunt), { at: CENTRE, locale: "fi-FI" });
  await people[0].call(raiseAlarm, { params: { id: hunt.id }, body: ceaseFire() });
  await page.getByTestId("acknowledge").click();
  await expectInSight(page.getByTestId("ceaseFire-banner"));
  await page.goto("/app/notices");
  await expect(
    page.getByTestId("notices").getByRole("button", { name: /Anna Berg · \d/ }),
  ).toContainText("Tuli seis");
  await expect(page.getByTestId("notices")).not.toContainText(/cease/i);
});

test("a hunter who is in the chat learns that the hunt has ended", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
  const page = await open(people[1], "/hunt", { at: CENTRE });
  await page.getByTestId("live-chat").click();
  await expect(page.getByTestId("chat-input")).toBeVisible();
  await people[0].call(endHunt, { params: { id: hunt.id } });
  const banner = page.getByTestId("chat").getByTestId("hunt-over");
  await expect(banner).toContainText("Positions are no longer shared");
  await checkScreen(page, "hunt-over");
  await banner.getByRole("button", { name: "Open" }).click();
  await expect(page.getByRole("button", { name: "Open in the diary" })).toBeVisible();
  await expect(page.getByTestId("hunt-over")).toHaveCount(0);
});

test("closing the Aim tool brings back the earlier view", async ({ world, open }) => {
  const { people } = await world.liveHunt("Anna Berg");
  const page = await open(people[0], "/hunt", { at: CENTRE });
  const scale = page.getByTestId("map-scale");
  await expect(page.getByTestId("follow")).toBeEnabled();
  await expect(scale).toHaveText("500 m");
  await page.getByTestId("aim").click();
  await expect(scale).toHaveText("1 km");
  await page.getByTestId("aim-close").click();
  await expect(scale).toHaveText("500 m");
});

test("notices that come together take turns, clear of the header", async ({ world, open }) => {
  const [anna, bo] = await Promise.all([world.person("Anna Berg"), world.person("Bo Ek")]);
  const ground = await world.ground(anna, { members: [bo] });
  const titles = ["Friday", "Saturday", "Sunday"];
  for (const title of titles) await world.hunt(anna, ground.id, { title, party: [bo] });
  const page = await open(bo, `/grounds/${ground.id}`, {
    viewport: SMALL_PHONE,
  });
  const toast = page.getByTestId("toast");
  for (const title of titles.reverse()) {
    await expect(toast).toContainText(title);
    const [back, shown] = [await page.getByTestId("back").boundingBox(), await toast.boundingBox()];
    expect(shown!.y).toBeGreaterThan(back!.y + back!.height);
    await toast.getByRole("button", { name: "Close" }).click();
  }
  await expect(toast).toHaveCount(0);
});

test("on a small phone, the editor's buttons leave the layer chip free", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(anna, `/grounds/${ground.id}/map`, { viewport: SMALL_PHONE });
  await setTextScale(page, 2);
  await page.getByTestId("map-tools").click();
  await page.getByTestId("tool-stand").click();
  for (const id of ["layer-chip", "locate", "task-cancel"])
    await expectInSight(page.getByTestId(id));
  await checkScreen(page, "room-editor");
});
