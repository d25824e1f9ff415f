import { readFile } from "node:fs/promises";
import { addDocument } from "@hgm/shared/api/documents";
import { uploadMedia } from "@hgm/shared/api/media";
import { listNotices } from "@hgm/shared/api/notices";
import type { Page } from "@playwright/test";
import { TINY_PDF } from "../../../packages/api/test/support/media-files";
import { dayFrom } from "../../../packages/api/test/support/records";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import type { Person } from "../support/world";

async function pickFile(page: Page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent("filechooser");
  await page.getByTestId("document-pick-file").click();
  await (await choosing).setFiles({ name, mimeType: "application/pdf", buffer });
}

async function remindersTo(person: Person) {
  return (await person.call(listNotices)).items.filter(({ kind }) => kind === "document_expiring");
}

test("a licence that expires in 30 days reminds the admins once", async ({
  world,
  open,
  server,
}) => {
  const [anna, bo] = [await world.person("Anna"), await world.person("Bo")];
  const ground = await world.ground(anna, { members: [bo] });
  const page = await open(anna, `/grounds/${ground.id}`, { timezoneId: "UTC" });
  await page.getByTestId("open-documents").click();
  await expect(page.getByTestId("documents-empty")).toBeVisible();
  await checkScreen(page, "documents-empty");

  await page.getByTestId("add-document").click();
  await page.getByTestId("document-title").fill("Hunting licence");
  await page.getByTestId("document-expiry").fill(dayFrom(Date.now(), 30));
  await page.getByTestId("document-save").click();
  await expect(page.getByText("Add a PDF or a photo.")).toBeVisible();
  await pickFile(page, "licence.pdf", Buffer.from("These are only words."));
  await expect(page.getByText("Add a PDF or a photo.")).toBeHidden();
  await expect(page.getByTestId("document-sheet").getByRole("alert")).toBeVisible();
  await pickFile(page, "licence.pdf", TINY_PDF);
  await expect(page.getByTestId("document-open")).toBeVisible();
  await checkScreen(page, "document-sheet");
  await page.getByTestId("document-save").click();
  await expect(page.getByTestId("document")).toContainText(/Hunting licence.*30 days left/);

  await server.command("remind");
  await expect(page.getByTestId("toast")).toContainText("Time to renew: Hunting licence");
  expect(await server.command("remind")).toContain("Documents reminded of: 0");
  expect(await remindersTo(anna)).toHaveLength(1);
  expect(await remindersTo(bo)).toEqual([]);
});

test("an expired document is red until it is renewed, and can be opened and deleted", async ({
  world,
  open,
}) => {
  const anna = await world.person("Anna");
  const params = { id: (await world.ground(anna)).id };
  for (const [type, title, days] of [
    ["insurance", "Team liability", -3],
    ["licence", "Moose licence", 200],
  ] as const) {
    const { key } = await anna.call(uploadMedia, { body: TINY_PDF });
    await anna.call(addDocument, {
      params,
      body: { type, title, fileKey: key, expiresAt: dayFrom(Date.now(), days) },
    });
  }
  const page = await open(anna, `/grounds/${params.id}/documents`);
  await expect(page.getByText("Expired", { exact: true })).toHaveCSS("color", "rgb(185, 28, 28)");
  await checkScreen(page, "documents");

  await page.getByText("Team liability").click();
  const download = page.waitForEvent("download");
  await page.getByTestId("document-open").click();
  expect(await readFile(await (await download).path())).toEqual(TINY_PDF);
  await page.getByTestId("document-expiry").fill(dayFrom(Date.now(), 362));
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(
    ({ pathname }) => pathname.endsWith(uploadMedia.path),
    (route) => held.then(() => route.continue()),
  );
  await pickFile(page, "renewed.pdf", TINY_PDF);
  await expect(page.getByTestId("document-save")).toBeDisabled();
  letThrough();
  await page.getByTestId("document-save").click();
  await expect(page.getByTestId("document-state")).toBeHidden();

  await page.getByText("Moose licence").click();
  await page.getByTestId("document-delete").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("document")).toHaveText([/Team liability/]);
});
