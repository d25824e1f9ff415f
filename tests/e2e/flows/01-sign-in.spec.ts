import { logOut } from "@hgm/shared/api/auth";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { PASSWORD } from "../support/world";

test("signing up shows errors inline, and leads to an empty list of grounds", async ({
  open,
  world,
}) => {
  const taken = await world.person();
  const page = await open(null);
  await page.getByTestId("auth-mode-signUp").click();
  await page.getByTestId("auth-email").fill("anna");
  await page.getByTestId("auth-password").fill("short");
  await page.getByTestId("auth-submit").click();
  await expect(page.getByTestId("auth-name-error")).toContainText("Fill in this field.");
  await expect(page.getByTestId("auth-email-error")).toContainText("Enter an e-mail address");
  await expect(page.getByTestId("auth-password-error")).toContainText("at least 8 characters");
  await checkScreen(page, "sign-up-errors");

  await page.getByTestId("auth-name").fill("Åse Øvrebø");
  await page.getByTestId("auth-email").fill(` ${taken.email.toUpperCase()} `);
  await page.getByTestId("auth-password").fill(PASSWORD);
  await page.getByTestId("auth-submit").click();
  await expect(page.getByTestId("auth-email-error")).toContainText("already has an account");

  await page.getByTestId("auth-email").fill(`new-${taken.email}`);
  await page.getByTestId("auth-password").press("Enter");
  await expect(page.getByText("Create your first hunting ground")).toBeVisible();
  await expect(page.getByTestId("connection")).toHaveText("Online");
  await checkScreen(page, "grounds-empty");
});

test("a link still leads to its screen after signing in", async ({ open, world }) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(null, `/grounds/${ground.id}/members`, { desktop: true });
  await page.getByTestId("auth-email").fill(anna.email);
  await page.getByTestId("auth-password").fill("not the password");
  await page.getByTestId("auth-submit").click();
  await expect(page.getByText("Wrong e-mail or password.")).toBeVisible();
  await checkScreen(page, "sign-in-desktop");

  await page.getByTestId("auth-password").fill(PASSWORD);
  await page.getByTestId("auth-submit").click();
  await expect(page.getByTestId("member")).toContainText("Anna Berg");
});

test("a refused token is renewed, even when the first reply to that is lost", async ({
  open,
  world,
}) => {
  const anna = await world.person();
  await world.ground(anna);
  const stale = { ...anna, accessToken: "expired" };
  const page = await open(stale, "/", {
    before: (page) =>
      page.route("**/auth/refresh", (route) => route.fetch().then(() => route.abort()), {
        times: 1,
      }),
  });
  await expect(page.getByTestId("ground-card")).toContainText("Elgåsen");
  await expect(page.getByTestId("connection")).toHaveText("Online");
});

test("being offline keeps the session and the grounds, and changes arrive afterwards", async ({
  open,
  world,
  newWire,
}) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const wire = await newWire();
  const page = await open(anna, "/", { wire });
  await expect(page.getByTestId("connection")).toHaveText("Online");
  await expect(page.getByTestId("ground-card")).toBeVisible();

  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByTestId("ground-card")).toContainText("Elgåsen");
  await page.getByTestId("ground-card").click();
  await expect(page.getByTestId("failed")).toContainText("No contact with the server");
  wire.cut();
  await expect(page.getByTestId("connection").last()).toHaveText("Offline");
  await checkScreen(page, "ground-failed");

  await world.hunt(anna, ground.id, { title: "Planned meanwhile" });
  await page.unrouteAll();
  wire.mend();
  await expect(page.getByTestId("hunt-row")).toContainText("Planned meanwhile");
});

test("a session that the server has ended returns to Sign in", async ({ open, world }) => {
  const anna = await world.person();
  const page = await open(anna);
  await expect(page.getByTestId("connection")).toHaveText("Online");
  await anna.call(logOut, { body: { refreshToken: anna.refreshToken } });
  await expect(page.getByTestId("sign-in")).toContainText("Your session has ended");
});
