import { createArea, createPin } from "@hgm/shared/api/grounds";
import { createInvite } from "@hgm/shared/api/members";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE, PASSWORD, squareAround } from "../support/world";

test("whoever enters an invite code sees the ground as a member, without edit tools", async ({
  open,
  world,
}) => {
  const [anna, bo] = [await world.person(), await world.person("Bo Lind")];
  const params = { id: (await world.ground(anna)).id };
  await anna.call(createPin, { params, body: { kind: "stand", name: "Myra", ...CENTRE } });
  const geometry = squareAround({ lat: CENTRE.lat + 0.015, lon: CENTRE.lon + 0.03 });
  await anna.call(createArea, { params, body: { kind: "outOfBounds", name: "Farm", geometry } });

  const admin = await open(anna);
  await admin.getByTestId("ground-card").click();
  await expect(admin.getByTestId("open-map")).toContainText("1 stand");
  await checkScreen(admin, "ground");
  await admin.getByTestId("invite-team").click();
  await admin.getByTestId("create-invite").click();
  const code = await admin.getByTestId("invite-shown").innerText();
  await checkScreen(admin, "invite");
  await admin.getByTestId("sheet-close").click();

  const member = await open(bo);
  await member.getByRole("button", { name: "Accept invite code" }).click();
  await member.getByTestId("invite-code").fill("AAAA AAAA");
  await member.getByTestId("invite-join").click();
  await expect(member.getByTestId("invite-code-error")).toContainText("no invite with this code");
  await checkScreen(member, "accept-invite");
  await member.getByTestId("invite-code").fill(code.toLowerCase());
  await member.getByTestId("invite-join").click();
  await expect(member.getByTestId("ground").getByText("Member", { exact: true })).toBeVisible();
  await expect(member.getByRole("button", { name: "Ground settings" })).toHaveCount(0);
  await expect(member.getByTestId("invite-team")).toHaveCount(0);
  await member.getByTestId("open-members").click();
  await expect(member.getByTestId("member")).toHaveCount(2);
  await expect(member.getByTestId("invites")).toHaveCount(0);
  await member.goto(`/app/grounds/${params.id}/map`);
  await expect(member.locator("canvas").first()).toBeVisible();
  await expect(member.getByTestId(/^(tool-|map-tools)/)).toHaveCount(0);

  await expect(admin.getByTestId("member")).toHaveCount(2);
  await expect(admin.getByTestId("open-invite")).toHaveCount(0);
  await checkScreen(admin, "members");
  await admin.goto(`/app/grounds/${params.id}/map`);
  await expect(admin.getByTestId("map-tools")).toBeVisible();
});

test("the only admin cannot leave or step down until there is another", async ({ open, world }) => {
  const [anna, bo] = [await world.person(), await world.person("Bo Lind")];
  const ground = await world.ground(anna, { members: [bo] });
  const page = await open(anna, `/grounds/${ground.id}/members`);
  await page.getByTestId("leave-ground").click();
  await checkScreen(page, "confirm");
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("error")).toContainText("needs at least one admin");

  await page.getByTestId("member").filter({ hasText: "Anna" }).click();
  await page.getByTestId("role-member").click();
  await expect(page.getByTestId("member-sheet")).toContainText("needs at least one admin");
  await checkScreen(page, "member-sheet");
  await page.getByTestId("sheet-close").click();

  await page.getByTestId("member").filter({ hasText: "Bo" }).click();
  await page.getByTestId("role-admin").click();
  await page.getByTestId("leave-ground").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("grounds-empty")).toBeVisible();
});

test("an invite link takes a newcomer through sign-up, and a revoked one admits nobody", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const params = { id: (await world.ground(anna)).id };
  const { url } = await anna.call(createInvite, { params, body: { maxUses: 10 } });
  const path = new URL(url).pathname.replace("/app", "");

  const page = await open(null, path);
  await page.getByTestId("auth-mode-signUp").click();
  await page.getByTestId("auth-name").fill("Cai");
  await page.getByTestId("auth-email").fill(`cai-${anna.email}`);
  await page.getByTestId("auth-password").fill(PASSWORD);
  await page.getByTestId("auth-submit").click();
  await expect(page.getByTestId("invite-link")).toContainText("You will join as Cai");
  await checkScreen(page, "invite-link");
  await page.getByTestId("invite-join").click();
  await expect(page.getByRole("heading", { name: "Elgåsen" })).toBeVisible();

  const admin = await open(anna, `/grounds/${params.id}/members`, { desktop: true });
  await admin.getByTestId("open-invite").filter({ hasText: "9 uses left" }).click();
  await checkScreen(admin, "invite-desktop");
  await admin.getByRole("button", { name: "Revoke invite" }).click();
  await expect(admin.getByTestId("open-invite")).toHaveCount(0);
  const late = await open(await world.person("Dag"), path);
  await late.getByTestId("invite-join").click();
  await expect(late.getByTestId("invite-code-error")).toContainText("no invite with this code");

  await admin.getByTestId("member").filter({ hasText: "Cai" }).click();
  await admin.getByRole("button", { name: "Remove from ground" }).click();
  await admin.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("failed")).toContainText("no longer have access");
});

test("an admin renames and deletes a ground, and typed text is not dropped unasked", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  const page = await open(anna, `/grounds/${(await world.ground(anna)).id}`);
  await page.getByRole("button", { name: "Ground settings" }).click();
  await page.getByTestId("ground-name").fill("Storskogen");
  await page.getByTestId("sheet-close").click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Storskogen" })).toBeVisible();

  await page.getByRole("button", { name: "Ground settings" }).click();
  await page.getByRole("button", { name: "Delete ground" }).click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("grounds-empty")).toBeVisible();
});
