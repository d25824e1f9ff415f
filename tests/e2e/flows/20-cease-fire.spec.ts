import { randomUUID } from "node:crypto";
import { closeAlarms, raiseAlarm } from "@hgm/shared/api/leading";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

const RECONNECT = { timeout: 30_000 };

test("a cease-fire stops everyone, shows the leader who has heard, and is lifted", async ({
  world,
  open,
}) => {
  const { people } = await world.liveHunt("Anna Berg", "Bo Ek", "Cia Lund", "Dag Moen");
  const [anna, bo, cia] = people;
  const leader = await open(anna, "/hunt", { at: CENTRE });
  const caller = await open(bo, "/hunt", { at: CENTRE });
  const elsewhere = await open(cia, "/calendar");

  await caller.getByTestId("alarm").click();
  await checkScreen(caller, "alarm-sheet");
  await caller.getByTestId("call-ceaseFire").click();
  await expect(elsewhere.getByTestId("alarm-overlay")).toContainText("CEASE FIRE");
  await expect(leader.getByTestId("alarm-overlay")).toContainText("Bo Ek");
  await expect(caller.getByTestId("ceaseFire-banner")).toBeVisible();
  await expect(caller.getByTestId("alarm-overlay")).toBeHidden();
  await checkScreen(leader, "cease-fire-overlay");

  await leader.getByTestId("acknowledge").click();
  await expect(leader.getByTestId("ceaseFire-banner")).toContainText(
    "2 of 4 acknowledged · 1 not reached",
  );
  await checkScreen(leader, "cease-fire-map");
  await leader.getByTestId("ceaseFire-open").click();
  await expect(leader.getByTestId("unreached")).toContainText("Dag Moen");
  await expect(leader.getByTestId("reached")).toContainText("Cia Lund");
  await checkScreen(leader, "cease-fire-reach");
  await elsewhere.getByTestId("acknowledge").click();
  await expect(leader.getByTestId("acknowledged")).toContainText("Cia Lund");

  await caller.getByTestId("ceaseFire-open").click();
  await expect(caller.getByTestId("ceaseFire-detail")).toBeVisible();
  await expect(caller.getByTestId("lift")).toBeHidden();
  await leader.getByTestId("lift").click();
  await leader.getByTestId("confirm-yes").click();
  await expect(elsewhere.getByTestId("toast")).toContainText("The cease-fire is lifted");
  await expect(elsewhere.getByTestId("ceaseFire-banner")).toHaveCount(0);
  await expect(caller.getByTestId("no-alarms")).toBeVisible();
  await checkScreen(caller, "no-alarms");
});

test("without coverage it is not delivered, outlasts a restart, and then arrives once", async ({
  world,
  open,
  newWire,
}) => {
  const [anna, bo] = (await world.liveHunt("Anna Berg", "Bo Ek")).people;
  const wire = await newWire();
  const leader = await open(anna, "/hunt", { at: CENTRE, desktop: true });
  const caller = await open(bo, "/hunt", { at: CENTRE, wire });
  await caller.getByTestId("alarm").click();

  wire.cut();
  await caller.getByTestId("call-ceaseFire").click();
  await expect(caller.getByTestId("undelivered")).toContainText("Not delivered");
  await expect(caller.getByTestId("ceaseFire-banner")).toBeHidden();
  await checkScreen(caller, "undelivered");

  await caller.goto("about:blank");
  wire.mend();
  await caller.goto("/app/hunt");
  await leader.getByTestId("acknowledge").click(RECONNECT);
  await expect(caller.getByTestId("undelivered")).toBeHidden();
  await expect(caller.getByTestId("ceaseFire-banner")).toContainText("2 of 2 acknowledged");
  await checkScreen(leader, "cease-fire-desktop");
});

test("someone who was out of coverage gets it with its age, and can answer offline", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
  const [anna, bo] = people;
  const params = { id: hunt.id };
  const wire = await newWire();
  const page = await open(bo, "/hunt", { at: CENTRE, wire });
  await page.getByTestId("party").click();

  wire.cut();
  const ts = new Date(Date.now() - 5 * 60_000).toISOString();
  const id = randomUUID();
  await anna.call(raiseAlarm, { params, body: { id, kind: "ceaseFire", ts } });
  wire.mend();
  // Over the sheet that was open.
  await expect(page.getByTestId("alarm-overlay")).toContainText(/[56] min ago/, RECONNECT);

  wire.cut();
  await page.getByTestId("acknowledge").click();
  await expect(page.getByTestId("alarm-overlay")).toBeHidden();
  await anna.call(closeAlarms, { params, body: { ids: [id] } });
  await expect(page.getByTestId("ceaseFire-banner")).toBeVisible();
  wire.mend();
  await expect(page.getByTestId("ceaseFire-banner")).toBeHidden(RECONNECT);
});
