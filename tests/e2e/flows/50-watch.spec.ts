import { randomUUID } from "node:crypto";
import { purchaseTier } from "@hgm/shared/api/billing";
import { endHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { travel } from "@hgm/shared/geo/measure";
import { newDog } from "../../../packages/api/test/support/dogs";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

const fixAt = (bearing, metres, ageS = 0) => ({
  ...travel(CENTRE, bearing, metres),
  accuracyM: 5,
  ts: new Date(Date.now() - ageS * 1000).toISOString(),
});

test("a watch is paired with Pro, shows hunters, dogs and the cease-fire, and is revoked", async ({
  world,
  open,
  server,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna", "Bo", "Cecilia");
  const [anna, bo, cecilia] = people;
  const wire = await newWire();
  const watch = await open(null, "/watch", {
    viewport: { width: 227, height: 227 },
    at: CENTRE,
    wire,
  });
  const code = await watch.getByTestId("watch-code").innerText();
  await checkScreen(watch, "watch-code");

  const phone = await open(anna, "/account");
  await phone.getByTestId("open-watches").click();
  await phone.getByLabel("Code on the watch").fill(code.toLowerCase());
  await phone.getByRole("button", { name: "Pair watch" }).click();
  await expect(phone.getByText("The watch needs Pro.")).toBeVisible();
  await anna.call(purchaseTier, { body: { tier: "pro" } });
  await phone.getByRole("button", { name: "Pair watch" }).click();
  await expect(phone.getByText("Paired watch")).toBeVisible();
  await checkScreen(phone, "watches");

  await bo.call(uploadFixes, { params: hunt, body: { fixes: [fixAt(90, 800)] } });
  await cecilia.call(uploadFixes, { params: hunt, body: { fixes: [fixAt(225, 600, 200)] } });
  await (await newDog(server, bo, hunt.id)).send({ ...fixAt(0, 400), barks: 0 });
  await expect(watch.getByTestId("sighting-Tass")).toContainText(/400 m N(Still|Moving)/);
  await expect(watch.getByTestId("sighting-Bo")).toContainText("800 m E");
  await expect(watch.getByTestId("sighting-Cecilia")).toContainText("stale");
  await checkScreen(watch, "watch-dial");

  await bo.call(raiseAlarm, { params: hunt, body: { id: randomUUID(), kind: "ceaseFire" } });
  await expect(watch.getByText("Cease fire")).toBeVisible();
  wire.cut();
  await expect(watch.getByText("No contact")).toBeVisible();
  await checkScreen(watch, "watch-cease-fire");
  wire.mend();

  await anna.call(endHunt, { params: hunt });
  await expect(watch.getByText("No hunt is live")).toBeVisible();
  await phone.getByRole("button", { name: "Revoke" }).click();
  await phone.getByTestId("confirm-yes").click();
  await expect(watch.getByTestId("watch-code")).not.toHaveText(code);
});
