import { endHunt } from "@hgm/shared/api/hunts";
import { expect, test } from "../support/fixtures";

test("a link that dies silently in a hunt shows as offline, and the hunt's end is learned on return", async ({
  open,
  world,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const wire = await newWire();
  const page = await open(people[1], `/hunts/${hunt.id}`, { wire });
  await expect(page.getByTestId("connection")).toHaveText("Online");
  await expect(page.getByTestId("hunt-status")).toContainText("Live");

  wire.stall();
  await expect(page.getByTestId("connection")).toHaveText("Offline", { timeout: 40_000 });
  await people[0].call(endHunt, { params: { id: hunt.id } });
  wire.mend();
  await expect(page.getByTestId("hunt-status")).toHaveText("Finished");
  await expect(page.getByTestId("connection")).toHaveText("Online");
});

test("signing out asks first while a message is unsent, and then removes it", async ({
  open,
  world,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const wire = await newWire();
  const page = await open(people[0], "/account", { wire, desktop: true });
  await expect(page.getByTestId("account")).toBeVisible();
  await page.getByTestId("tab-hunt").click();
  await page.getByRole("button", { name: /Chat/ }).click();
  await page.getByTestId("chat-input").fill(`Late for ${hunt.title}`);
  wire.cut();
  await page.getByTestId("chat-send").click();
  await expect(page.getByTestId("connection").filter({ visible: true })).toContainText("1 pending");

  await page.getByTestId("tab-account").click();
  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("confirm")).toContainText("1 item is not sent yet");
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("sign-in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Late for");
});
