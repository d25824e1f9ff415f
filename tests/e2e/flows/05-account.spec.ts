import { readFile } from "node:fs/promises";
import { getMe, logIn } from "@hgm/shared/api/auth";
import { setMemberRole } from "@hgm/shared/api/members";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { PASSWORD } from "../support/world";

test("the account shows its tier and cover, and changes name, password and theme", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const page = await open(anna, "/account");
  await expect(page.getByTestId("open-subscription")).toContainText("Free");
  await expect(page.getByTestId("insurance")).toContainText("No cover is set up");
  await checkScreen(page, "account");

  await page.getByTestId("profile").click();
  await page.getByTestId("display-name").fill("Anna Åsen");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByTestId("profile")).toContainText("Anna Åsen");

  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByTestId("present-password").fill("a guess");
  await page.getByTestId("new-password").fill("hare i snøen");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByTestId("present-password-error")).toContainText("The password is wrong.");
  await checkScreen(page, "password");
  await page.getByTestId("present-password").fill(PASSWORD);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByTestId("toast")).toContainText("Password changed");
  await anna.call(logIn, { body: { email: anna.email, password: "hare i snøen" } });

  await page.getByTestId("theme-dark").click();
  await page.reload();
  await expect(page.getByTestId("account")).toHaveCSS("background-color", "rgb(10, 10, 10)");
});

test("signing out revokes the session and clears the device, in every tab", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  await world.ground(anna);
  const page = await open(anna);
  await expect(page.getByTestId("ground-card")).toBeVisible();
  const other = await page.context().newPage();
  await other.goto("/app/");
  await expect(other.getByTestId("ground-card")).toBeVisible();

  await page.getByTestId("tab-account").click();
  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("sign-in")).toBeVisible();
  await expect(other.getByTestId("sign-in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Elgåsen|${anna.id}`));
  await expect(anna.call(getMe)).rejects.toMatchObject({ status: 401 });

  await page.getByTestId("auth-email").fill((await world.person("Bo Lind")).email);
  await page.getByTestId("auth-password").fill(PASSWORD);
  await page.getByTestId("auth-submit").click();
  await expect(page.getByTestId("grounds-empty")).toBeVisible();
});

test("a user exports their data, and deletes the account once the ground has another admin", async ({
  open,
  world,
}) => {
  const [anna, bo] = [await world.person(), await world.person("Bo Lind")];
  const ground = await world.ground(anna, { members: [bo] });
  const page = await open(anna, "/account", { desktop: true });
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();
  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject({
    account: { email: anna.email },
    grounds: [{ name: "Elgåsen" }],
  });

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByTestId("present-password").fill(PASSWORD);
  await page.getByTestId("delete-account").click();
  await expect(page.getByTestId("error")).toContainText(/Elgåsen.*at least one admin/);
  await checkScreen(page, "delete-account");
  await anna.call(setMemberRole, {
    params: { id: ground.id, userId: bo.id },
    body: { role: "admin" },
  });
  await page.getByTestId("delete-account").click();
  await expect(page.getByTestId("sign-in")).toBeVisible();
});

test("the operator's reset link lets a user back in", async ({ open, world, server }) => {
  const anna = await world.person();
  const link = new URL((await server.command("reset-link", anna.email.toUpperCase())).trim());
  const page = await open(null, `/reset${link.hash}`);
  await page.getByTestId("new-password").fill("hare i snøen");
  await checkScreen(page, "reset-password");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByTestId("grounds-empty")).toBeVisible();
});

test("offline, the cover is said to be unknown, and signing out is revoked later", async ({
  open,
  world,
  newWire,
}) => {
  const anna = await world.person();
  const wire = await newWire();
  await world.ground(anna);
  const page = await open(anna, "/", {
    wire,
    serviceWorkers: "block",
    // A call that never ends, as on a dead link.
    before: (page) => page.route("**/insurance", () => {}),
  });
  await expect(page.getByTestId("ground-card")).toBeVisible();
  await page.route(/DownloadedMaps/, (request) => request.abort());
  await page.getByTestId("tab-account").click();
  await expect(page.getByTestId("insurance")).toContainText("Loading");
  await expect(page.getByTestId("part-failed")).toBeVisible();
  wire.cut();
  await expect(page.getByTestId("insurance")).toContainText("No contact with the server");

  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("sign-in")).toBeVisible();
  await anna.call(getMe);
  wire.mend();
  await page.reload();
  await expect.poll(() => anna.call(getMe).catch(({ status }) => status)).toBe(401);
});
