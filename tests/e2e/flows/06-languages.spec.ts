import { createPin } from "@hgm/shared/api/grounds";
import { expect, test } from "../support/fixtures";
import { expectNothingClipped, screenshot } from "../support/looks";
import { CENTRE } from "../support/world";

test("the app follows the device's language, until the user chooses another", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  await world.hunt(anna, (await world.ground(anna)).id, { startAt: "2037-10-03T05:00:00Z" });
  const page = await open(anna, "/", { locale: "nn-NO" });
  await expect(page.getByTestId("ground-card")).toContainText(
    /Neste: .*lør\. 3\. okt\. 2037, 07:00/,
  );
  await expect(page.locator("html")).toHaveAttribute("lang", "nb");

  await page.getByTestId("tab-account").click();
  await page.getByTestId("language").click();
  await page.getByRole("radio", { name: "Svenska" }).click();
  await expect(page.getByTestId("sign-out")).toContainText("Logga ut");
  await page.goto("/app/");
  await expect(page.getByTestId("ground-card")).toContainText(/Nästa: .*lör 3 okt\. 2037/);
});

test("nothing runs off a small phone in Finnish, with long names", async ({ open, world }) => {
  const leader = await world.person("Marja-Liisa Hämäläinen-Kirvesniemi");
  const member = await world.person("Aleksanteri Pyykkönen-Järvenpää");
  const { id } = await world.ground(leader, {
    name: "Pohjois-Karjalan Erämiesten metsästysalue",
    members: [member],
  });
  await leader.call(createPin, {
    params: { id },
    body: { kind: "stand", name: "Suurisuonkangas", ...CENTRE },
  });
  const hunt = await world.hunt(leader, id, {
    title: "Hirvenmetsästyksen avausviikonloppu",
    party: [member],
  });

  const page = await open(leader, "/", { locale: "fi-FI", viewport: { width: 320, height: 640 } });
  for (const [name, path, shown] of [
    ["grounds", "/", "ground-card"],
    ["ground", `/grounds/${id}`, "hunt-row"],
    ["members", `/grounds/${id}/members`, "member"],
    ["hunt", `/hunts/${hunt.id}`, "participant"],
    ["planner", `/hunts/${hunt.id}/edit`, "invitee"],
    ["calendar", "/calendar", "hunt-row"],
    ["account", "/account", "insurance"],
  ] as const) {
    await page.goto(`/app${path}`);
    await page.getByTestId(shown).last().scrollIntoViewIfNeeded();
    await expectNothingClipped(page);
    await screenshot(page, `finnish-${name}`);
  }
});
