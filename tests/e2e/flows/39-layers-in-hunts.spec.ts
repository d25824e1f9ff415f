import { updateGround } from "@hgm/shared/api/grounds";
import { endHunt } from "@hgm/shared/api/hunts";
import { expect, test } from "../support/fixtures";
import { expectBorders, squareOf, switchBorders } from "../support/layers";
import { checkScreen } from "../support/looks";
import { mapOf } from "../support/map";
import { CENTRE } from "../support/world";

test("before a hunt, the checklist says whether the map is on the device", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const ground = await world.ground(anna, { boundary: squareOf(CENTRE, 100) });
  const page = await open(anna, `/hunts/${(await world.hunt(anna, ground.id)).id}`, { at: CENTRE });
  const line = page.getByTestId("ready-map");
  await expect(line).toContainText("Not downloaded");
  await line.click();
  await page.getByTestId("download-start").click();
  await expect(page.getByTestId("download-state")).toContainText("Ready offline", {
    timeout: 45_000,
  });
  await page.getByTestId("sheet-close").click();
  await expect(line).toContainText("Ready offline");
  await checkScreen(page, "layers-readiness");

  await anna.call(updateGround, {
    params: { id: ground.id },
    body: { boundary: squareOf(CENTRE, 600) },
  });
  await page.reload();
  await expect(line).toContainText("Part of the map is not downloaded");
});

test("in a live hunt, borders can be shown and a property tapped", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  const page = await open(people[0], `/hunts/${hunt.id}/live`, { at: CENTRE });
  await switchBorders(page);
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expectBorders(page);
  const map = await mapOf(page);
  await map.tap([map.middle[0] - 70, map.middle[1] - 90]);
  await expect(page.getByTestId("parcel-designation")).toHaveText(/^0301-/);
  await checkScreen(page, "layers-live");
});

test("the diary has the same switch, credit and property card", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg");
  await people[0].call(endHunt, { params: { id: hunt.id } });
  const page = await open(people[0], `/diary/${hunt.id}`, { desktop: true });
  await expect(page.getByTestId("map-credit")).toContainText("© Kartverket");
  await switchBorders(page);
  await expectBorders(page);
  const map = await mapOf(page);
  await map.tap([map.middle[0] - 70, map.middle[1] - 90]);
  await expect(page.getByTestId("parcel-designation")).toHaveText(/^0301-/);
  await checkScreen(page, "layers-diary");
});

test("the sheets hold Finnish on a small phone", async ({ world, open }) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const viewport = { width: 320, height: 568 };
  const page = await open(anna, `/grounds/${ground.id}/map`, { locale: "fi-FI", viewport });
  await page.getByTestId("layer-chip").click();
  await checkScreen(page, "layers-menu-fi");
  await page.getByTestId("sheet-close").click();
  await page.getByTestId("map-more").click();
  await page.getByTestId("download-ground").click();
  await expect(page.getByTestId("download-start")).toContainText("Lataa, noin");
  await checkScreen(page, "layers-download-fi");
});
