import { addDocument } from "@hgm/shared/api/documents";
import { uploadMedia } from "@hgm/shared/api/media";
import type { Page } from "@playwright/test";
import { TINY_PDF } from "../../../packages/api/test/support/media-files";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";

const at = (time: string) => ({ before: (page: Page) => page.clock.setSystemTime(time) });

test("hunts fall on the local days that they touch, also when summer time ends", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const { id } = await world.ground(anna);
  // Oslo turns its clocks back on 25 October 2037, which has 25 hours there.
  await world.hunt(anna, id, {
    title: "Long Sunday",
    startAt: "2037-10-24T22:00:00Z",
    endAt: "2037-10-25T23:00:00Z",
  });
  await world.hunt(anna, id, {
    title: "Boar by night",
    startAt: "2037-10-31T21:00:00Z",
    endAt: "2037-11-01T02:00:00Z",
  });

  const oslo = await open(anna, "/calendar", at("2037-10-10T10:00:00Z"));
  const marked = /1 hunt$/;
  await expect(oslo.getByRole("button", { name: marked })).toHaveText([/^25/, /^31/]);
  await oslo.getByTestId("day-2037-10-25").click();
  await expect(oslo.getByTestId("day-agenda")).toContainText("Long Sunday");
  await checkScreen(oslo, "calendar");
  await oslo.getByRole("button", { name: "Next month" }).click();
  await expect(oslo.getByRole("button", { name: marked })).toHaveText([/^1\D*$/]);
  await oslo.getByTestId("hunt-row").click();
  await expect(oslo.getByTestId("hunt-plan")).toContainText("Boar by night");

  const denver = await open(anna, "/calendar", {
    ...at("2037-10-10T10:00:00Z"),
    timezoneId: "America/Denver",
    desktop: true,
  });
  await expect(denver.getByRole("button", { name: marked })).toHaveText([/^24/, /^25/, /^31/]);
  await checkScreen(denver, "calendar-desktop");
  await denver.getByTestId("day-2037-10-17").click();
  await denver.getByTestId("plan-on-day").click();
  await expect(denver.getByTestId("hunt-start")).toHaveValue("2037-10-17T07:00");
});

test("a document's expiry falls on its own date in any time zone, and leads to the documents", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const { id } = await world.ground(anna);
  const { key: fileKey } = await anna.call(uploadMedia, { body: TINY_PDF });
  await anna.call(addDocument, {
    params: { id },
    body: { type: "licence", title: "Moose licence", fileKey, expiresAt: "2037-10-01" },
  });

  const page = await open(anna, "/calendar", {
    ...at("2037-10-10T10:00:00Z"),
    timezoneId: "America/Denver",
  });
  await expect(page.getByTestId("day-2037-10-01")).toHaveAccessibleName(/1 document expires/);
  await expect(page.getByTestId("expiry-row")).toContainText(/Moose licence.*1 Oct.*Expired/);
  await page.getByTestId("expiry-row").click();
  await expect(page).toHaveURL(new RegExp(`/grounds/${id}/documents$`));
});
