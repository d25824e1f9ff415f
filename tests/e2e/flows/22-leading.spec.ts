import { randomUUID } from "node:crypto";
import { createArea, createPin } from "@hgm/shared/api/grounds";
import { placeParticipant } from "@hgm/shared/api/hunts";
import { answerRollCall, raiseAlarm } from "@hgm/shared/api/leading";
import { travel } from "@hgm/shared/geo/measure";
import { expect, moveTo, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE, clearNotices, squareAround } from "../support/world";

const RECONNECT = { timeout: 30_000 };

test("the leader follows the roll call, moves a hunter, and hands over the lead", async ({
  world,
  open,
  newWire,
}) => {
  const { people, ground, hunt } = await world.liveHunt("Anna Berg", "Bo Ek", "Cia Lund");
  const [anna, bo, cia] = people;
  const addStand = (name: string, eastM: number) =>
    anna.call(createPin, {
      params: { id: ground.id },
      body: { kind: "stand", name, ...travel(CENTRE, 90, eastM) },
    });
  const [mire] = [await addStand("Mire", 0), await addStand("Ridge", 500)];
  await anna.call(placeParticipant, {
    params: { id: hunt.id, userId: bo.id },
    body: { standId: mire.id },
  });
  await clearNotices(bo);
  await cia.call(answerRollCall, {
    params: { id: hunt.id, userId: cia.id },
    body: { status: "done" },
  });
  const wire = await newWire();
  const leader = await open(anna, "/hunt", { at: travel(CENTRE, 180, 300) });
  const hunter = await open(bo, "/hunt", { at: CENTRE, wire });
  await expect(hunter.getByTestId("arrived")).toBeVisible();
  await checkScreen(hunter, "arrived");

  wire.cut();
  await hunter.getByTestId("arrived").click();
  await expect(hunter.getByTestId("own-status")).toContainText("At the stand · pending");
  wire.mend();
  await leader.getByTestId("party").click();
  await expect(leader.getByTestId(`party-row-${bo.id}`)).toContainText("At the stand", RECONNECT);
  await checkScreen(leader, "roll-party");
  await leader.getByTestId("open-roll").click();
  await checkScreen(leader, "roll-sheet");

  await leader.getByTestId(`roll-${bo.id}`).click();
  await checkScreen(leader, "hunter-sheet");
  await leader.getByTestId("move-hunter").click();
  await leader.getByRole("radio", { name: "Ridge" }).click();
  await expect(hunter.getByTestId("toast")).toContainText("Your stand is now Ridge", RECONNECT);
  await expect(hunter.getByTestId("own-status")).toContainText("On the way");

  await leader.getByTestId("hand-over").click();
  await leader.getByTestId("confirm-yes").click();
  await expect(hunter.getByText("You now lead the hunt")).toBeVisible();
  await hunter.getByTestId("hunt-menu").click();
  await hunter.getByTestId("end-hunt").click();
  const checkOut = hunter.getByTestId("check-out");
  await expect(checkOut).toContainText("1 hunter has not checked out");
  await expect(checkOut).toContainText("Anna Berg");
  await expect(checkOut).not.toContainText("Cia Lund");
  await checkScreen(hunter, "check-out");
  await leader.getByTestId("roll-sheet").getByTestId("status-done").click();
  await expect(checkOut).toContainText("Everyone else is done and unloaded");
});

test("a guest joins the running hunt by its link, and gets nothing else of the ground", async ({
  world,
  open,
}) => {
  const { people, ground } = await world.liveHunt("Anna Berg");
  const leader = await open(people[0], "/hunt", { at: CENTRE });
  await leader.getByTestId("hunt-menu").click();
  await leader.getByTestId("menu-guests").click();
  await checkScreen(leader, "guests");
  await leader.getByTestId("create-invite").click();
  const code = (await leader.getByTestId("invite-url").innerText()).split("/").at(-1);

  const guest = await open(await world.person("Gustav Gjest"), `/invite/${code}`, { at: CENTRE });
  await guest.getByTestId("invite-join").click();
  await guest.getByTestId("open-live").click();
  await guest.getByTestId("alarm").click();
  await guest.getByTestId("call-ceaseFire").click();
  await expect(leader.getByTestId("alarm-overlay")).toContainText("Gustav Gjest");

  await guest.goto("/app/");
  await expect(guest.getByTestId("grounds-empty")).toBeVisible();
  await guest.goto(`/app/grounds/${ground.id}/members`);
  await expect(guest.getByTestId("failed")).toBeVisible();
});

test("entering an out-of-bounds zone warns the one who entered, without coverage too", async ({
  world,
  open,
  newWire,
}) => {
  const { people, ground } = await world.liveHunt("Anna Berg", "Bo Ek");
  const [anna, bo] = people;
  // Its southern edge runs through the centre.
  const geometry = squareAround({ ...CENTRE, lat: CENTRE.lat + 0.01 });
  await anna.call(createArea, {
    params: { id: ground.id },
    body: { kind: "outOfBounds", name: "Nordgård farm", geometry },
  });
  const wire = await newWire();
  const page = await open(bo, "/hunt", {
    at: travel(CENTRE, 180, 20),
    wire,
    before: (page) =>
      page.addInitScript(() => {
        navigator.vibrate = () => Boolean((document.documentElement.dataset.vibrated = "yes"));
      }),
  });
  await expect(page.getByTestId("own-status")).toBeVisible();
  await expect(page.getByTestId("zone-banner")).toBeHidden();

  wire.cut();
  await moveTo(page, travel(CENTRE, 0, 20));
  await expect(page.getByTestId("zone-banner")).toContainText("Nordgård farm", RECONNECT);
  await expect(page.locator("html")).toHaveAttribute("data-vibrated", "yes");
  await checkScreen(page, "zone");
  await moveTo(page, travel(CENTRE, 180, 20));
  await expect(page.getByTestId("zone-banner")).toBeHidden(RECONNECT);
});

test("before the twelfth hour the leader continues with one tap, and a cease-fire stands", async ({
  world,
  open,
  server,
}) => {
  const behindMs = (11 * 60 + 40) * 60_000;
  const earlierClock = `const{now}=Date;Date.now=()=>now()-${behindMs}`;
  await server.restart({ NODE_OPTIONS: `--import=data:text/javascript,${earlierClock}` });
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Ek");
  const [anna, bo] = people;
  await anna.call(raiseAlarm, {
    params: { id: hunt.id },
    body: { id: randomUUID(), kind: "ceaseFire" },
  });
  await server.restart();

  const leader = await open(anna, "/hunt", { at: CENTRE });
  const hunter = await open(bo, "/hunt", { at: travel(CENTRE, 90, 300) });
  await hunter.getByTestId("acknowledge").click();
  await expect(hunter.getByTestId("ending-banner")).toContainText("The hunt ends by itself at");
  await expect(hunter.getByTestId("continue-hunt")).toBeHidden();
  await expect(leader.getByTestId("ceaseFire-banner")).toContainText("2 of 2 acknowledged");
  await checkScreen(leader, "ending");

  await leader.getByTestId("continue-hunt").click();
  for (const page of [leader, hunter]) {
    await expect(page.getByTestId("ending-banner")).toBeHidden();
    await expect(page.getByTestId("ceaseFire-banner")).toContainText("11 h 4");
    await expect(page.getByTestId("alarm-overlay")).toBeHidden();
  }
  await moveTo(hunter, travel(CENTRE, 90, 340));
  await leader.getByTestId("party").click();
  await expect(leader.getByTestId(`party-row-${bo.id}`)).toContainText("340 m E", RECONNECT);
});
