import { randomUUID } from "node:crypto";
import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { travel } from "@hgm/shared/geo/measure";
import { expect, moveTo, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

const RECONNECT = { timeout: 30_000 };

test("help gives coordinates without coverage, then reaches the party and follows the caller", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek", "Cia Lund");
  const [anna, bo] = people;
  await bo.call(setParticipation, { params: { id: hunt.id }, body: { sharing: false } });
  const wire = await newWire();
  const leader = await open(anna, "/hunt", { at: travel(CENTRE, 270, 600) });
  const caller = await open(bo, "/hunt", { at: CENTRE, wire });
  await caller.getByTestId("alarm").click();

  wire.cut();
  await caller.getByTestId("call-help").click();
  const alarms = caller.getByTestId("alarms");
  await expect(alarms.getByTestId("undelivered")).toContainText("Not delivered");
  await expect(alarms.getByTestId("coordinates")).toHaveText("60.90000° N 11.70000° E");
  await expect(alarms.getByTestId("call-emergency")).toContainText("Call 112");
  await checkScreen(caller, "help-undelivered");

  wire.mend();
  await expect(leader.getByTestId("alarm-overlay")).toContainText("Bo Ek needs help", RECONNECT);
  await expect(leader.getByTestId("alarm-overlay")).toContainText("600 m E");
  await checkScreen(leader, "help-overlay");
  await leader.getByTestId("acknowledge").click();
  await expect(alarms.getByTestId("acknowledged")).toContainText("Anna Berg");
  await expect(alarms.getByTestId("undelivered")).toBeHidden();

  await moveTo(caller, travel(CENTRE, 90, 40));
  await expect(leader.getByTestId("help-banner")).toContainText("640 m E", RECONNECT);
  await leader.getByTestId("help-open").click();
  await checkScreen(leader, "help-detail");
  await leader.getByTestId("guide-to-help").click();
  await expect(leader.getByTestId("guide-card")).toContainText("640 m");
  await checkScreen(leader, "help-map");

  await caller.getByTestId("end-help").click();
  await caller.getByTestId("confirm-yes").click();
  await expect(leader.getByTestId("toast")).toContainText("Bo Ek no longer needs help");
  await expect(leader.getByTestId("help-banner")).toBeHidden();
});

test("a call that arrives after the hunt has ended is still raised, here in Finnish", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Veli-Matti Hämäläinen-Korhonen");
  const [anna, veli] = people;
  const params = { id: hunt.id };
  await anna.call(endHunt, { params });
  const position = { ...CENTRE, accuracyM: 12, ts: new Date(Date.now() - 1_200_000).toISOString() };
  await veli.call(raiseAlarm, { params, body: { id: randomUUID(), kind: "help", position } });

  const page = await open(anna, "/", { locale: "fi-FI", viewport: { width: 320, height: 568 } });
  await expect(page.getByTestId("alarm-overlay")).toContainText("tarvitsee apua");
  await checkScreen(page, "help-overlay-fi");
  await page.getByTestId("acknowledge").click();
  await page.getByTestId("help-open").click();
  await expect(page.getByTestId("coordinates")).toContainText("60.90000° N");
  await expect(page.getByTestId("help-detail")).toContainText("20 min");
  await checkScreen(page, "help-detail-fi");
});
