import { createArea, createPin, getGround, listGrounds } from "@hgm/shared/api/grounds";
import { distanceM } from "@hgm/shared/geo/measure";
import { boundsOf, centreOf } from "@hgm/shared/geo/outline";
import { parcelsOf } from "@hgm/shared/geo/rings";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { mapOf, type Spot } from "../support/map";
import { CENTRE, squareAround } from "../support/world";

// prettier-ignore
const SQUARE: Spot[] = [[60, 90], [290, 90], [290, 330], [60, 330]];

async function saveAs(page: Page, name: string) {
  await page.getByTestId("task-save").click();
  await page.getByTestId("name").fill(name);
  await page.getByTestId("details-save").click();
}

async function chooseTool(page: Page, tool: string) {
  await page.getByTestId("map-tools").click();
  await page.getByTestId(`tool-${tool}`).click();
  return mapOf(page);
}

test("a ground drawn with four corners is listed with the role admin", async ({ world, open }) => {
  const anna = await world.person();
  const page = await open(anna, "/", { at: CENTRE });
  await page.getByRole("button", { name: "New ground" }).first().click();
  await expect(page.getByTestId("map-scale")).toHaveText("500 m");
  const map = await mapOf(page);
  await map.tap(...SQUARE);
  await expect(page.getByTestId("task-figure")).toHaveText(/^2\d\d ha$/);
  await checkScreen(page, "editor-new");
  await saveAs(page, "Elgåsen");
  await expect(page.getByTestId("map-tools")).toBeVisible();
  await page.getByTestId("back").filter({ visible: true }).click();
  await expect(page.getByRole("button", { name: /Elgåsen/ })).toContainText(/admin/i);

  const [ground] = (await anna.call(listGrounds, {})).items;
  expect(parcelsOf(ground!.boundary)[0]![0]).toHaveLength(5);
  expect(distanceM(centreOf(ground!.boundary), CENTRE)).toBeLessThan(1500);
});

test("a zone that sticks out gets a warning and is saved clipped", async ({ world, open }) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(anna, `/grounds/${ground.id}/map`);
  const map = await chooseTool(page, "outOfBounds");
  await map.tap([100, 140], [220, 140], [220, 300], [100, 300], [100, 140]);
  await expect(page.getByTestId("clip-warning")).toContainText("will be clipped");
  await checkScreen(page, "editor-zone");
  await saveAs(page, "The farm");
  await expect(page.getByTestId("object-card")).toContainText("Clipped to the boundary");
  await checkScreen(page, "editor-zone-saved");

  const [zone] = (await anna.call(getGround, { params: { id: ground.id } })).areas;
  const north = boundsOf(ground.boundary)[3];
  expect(boundsOf(zone!.geometry!)[3]).toBeCloseTo(north, 9);
  expect(boundsOf(zone!.drawnGeometry)[3]).toBeGreaterThan(north);
});

test("a drawing is mended, gains an enclave and a parcel, and outlasts a failed save", async ({
  world,
  open,
  newWire,
}) => {
  const anna = await world.person();
  const wire = await newWire();
  const page = await open(anna, "/grounds/new", { wire, desktop: true });
  await page.getByTestId("type-coordinates").click();
  await page.getByTestId("coordinates").fill("6754321 512345");
  await page.getByTestId("coordinates-show").click();
  await expect(page.getByText(/national grid/)).toBeVisible();
  await page.getByTestId("coordinates").fill("N 60° 54,0' Ø 11° 42,0'");
  await page.getByTestId("coordinates-show").click();
  await expect(page.getByTestId("map-scale")).toHaveText("500 m");

  const map = await mapOf(page);
  await map.tap(...SQUARE, SQUARE[0]!);
  await map.drag([290, 90], [170, 420]);
  await expect(page.getByTestId("outline-fault")).toContainText("crosses itself");
  await expect(page.getByTestId("task-save")).toBeDisabled();
  await checkScreen(page, "editor-fault");
  await page.getByTestId("undo").click();
  await map.tap([175, 92]);
  await page.getByTestId("add-enclave").click();
  await map.tap([120, 170], [220, 170], [170, 260], [120, 170]);
  await page.getByTestId("add-parcel").click();
  await map.tap([400, 200], [560, 220], [480, 380]);

  wire.cut();
  await saveAs(page, "Two parcels");
  await expect(page.getByTestId("error")).toContainText("No contact");
  wire.mend();
  await page.getByTestId("details-save").click();
  await expect(page.getByTestId("tool-stand")).toBeVisible();
  const [ground] = (await anna.call(listGrounds, {})).items;
  const ringSizes = parcelsOf(ground!.boundary).map((parcel) =>
    parcel.map((ring) => ring.length - 1),
  );
  expect(ringSizes).toEqual([[5, 3], [3]]);
});

test("stands are placed one after another, each with the next free number", async ({
  world,
  open,
}) => {
  const anna = await world.person();
  const { id } = await world.ground(anna);
  const page = await open(anna, `/grounds/${id}/map`);
  const map = await chooseTool(page, "stand");
  await map.tap([120, 300]);
  await saveAs(page, "1 Tårnet");
  await expect(page.getByTestId("next-stand")).toBeVisible();
  await checkScreen(page, "editor-next-stand");
  await page.getByTestId("next-stand").click();
  await map.tap([220, 340]);
  await page.getByTestId("task-save").click();
  await expect(page.getByTestId("name")).toHaveValue("2");
});

test("a stand is placed with a sector, edited and deleted", async ({ world, open }) => {
  const anna = await world.person();
  const { id } = await world.ground(anna);
  const pins = async () => (await anna.call(getGround, { params: { id } })).pins;
  const page = await open(anna, `/grounds/${id}/map`);
  const map = await chooseTool(page, "stand");
  await map.tap(map.middle);
  await page.getByTestId("task-cancel").click();
  await page.getByTestId("confirm-no").click();
  await page.getByTestId("add-sector").click();
  await checkScreen(page, "editor-stand");
  await page.getByTestId("task-save").click();
  await expect(page.getByTestId("name")).toHaveValue("1");
  await checkScreen(page, "editor-details");
  await page.getByTestId("details-save").click();
  await expect(page.getByTestId("object-card")).toContainText("Do not shoot 330°–30°");
  expect(distanceM((await pins())[0]!, CENTRE)).toBeLessThan(15);

  await page.getByTestId("object-edit").click();
  await page.getByTestId("note").fill("Road to the east");
  await page.getByTestId("sectors").fill("40-400");
  await page.getByTestId("details-save").click();
  await expect(page.getByText(/ranges of whole degrees/)).toBeVisible();
  await page.getByTestId("sectors").fill("40 - 95");
  await page.getByTestId("details-save").click();
  await expect(page.getByTestId("details-sheet")).toHaveCount(0);
  expect(await pins()).toMatchObject([
    { note: "Road to the east", noShootSectors: [{ fromDeg: 40, toDeg: 95 }] },
  ]);
  await checkScreen(page, "editor-card");

  await page.getByTestId("object-delete").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("object-card")).toHaveCount(0);
  expect(await pins()).toEqual([]);
});

test("a member sees details and changes as they come, and no tools", async ({ world, open }) => {
  const [anna, bo] = [await world.person(), await world.person("Bo")];
  const params = { id: (await world.ground(anna, { members: [bo] })).id };
  const page = await open(bo, `/grounds/${params.id}/map`, { desktop: true });
  await expect(page.getByText("No stands, pins or areas yet.")).toBeVisible();
  const geometry = squareAround({ lat: CENTRE.lat + 0.012, lon: CENTRE.lon + 0.01 });
  await anna.call(createArea, { params, body: { kind: "subarea", name: "North drive", geometry } });
  await anna.call(createPin, {
    params,
    body: { kind: "stand", name: "Mire", note: "Wet", ...CENTRE },
  });
  await expect(page.getByTestId("object-row")).toHaveCount(2);

  const map = await mapOf(page);
  await map.tap(map.middle);
  await expect(page.getByTestId("object-card")).toContainText("Wet");
  await expect(
    page.getByTestId(/^(tool-|object-edit|object-delete|gpx-import|map-tools)/),
  ).toHaveCount(0);
  await checkScreen(page, "editor-member");
});
