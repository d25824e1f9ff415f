import { createPin } from "@hgm/shared/api/grounds";
import { getHunt, listHunts } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import { listNotices } from "@hgm/shared/api/notices";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

test("a leader plans a hunt with stands, an invitee answers, and it is started", async ({
  open,
  world,
}) => {
  const [anna, bo, cai] = [
    await world.person(),
    await world.person("Bo Lind"),
    await world.person("Cai Holm"),
  ];
  const ground = await world.ground(anna, { members: [bo, cai] });
  for (const name of ["10 Myra", "2 Tårnet"]) {
    await anna.call(createPin, {
      params: { id: ground.id },
      body: { kind: "stand", name, ...CENTRE },
    });
  }
  const invitee = await open(bo);
  const leader = await open(anna, `/grounds/${ground.id}`);
  await leader.getByTestId("plan-hunt").click();
  await leader.getByTestId("hunt-start").fill("2037-10-03T07:00");
  await expect(leader.getByTestId("hunt-end")).toHaveValue("2037-10-03T15:00");
  await leader.getByTestId("hunt-end").fill("2037-10-03T06:00");
  await leader.getByTestId("save-hunt").click();
  await expect(leader.getByTestId("hunt-title-error")).toBeVisible();
  await expect(leader.getByTestId("hunt-end-error")).toContainText("must be after the start");

  await leader.getByTestId("hunt-title").fill("Opening day");
  await leader.getByTestId("hunt-end").fill("2037-10-03T16:00");
  await leader.getByRole("checkbox", { name: "Bo Lind" }).click();
  for (const name of ["Anna Berg", "Bo Lind"]) {
    await leader.getByRole("button", { name: `Stand for ${name}` }).click();
    await expect(leader.getByRole("radio")).toContainText(["No stand", "2 Tårnet", "10 Myra"]);
    await leader.getByRole("radio", { name: "2 Tårnet" }).click();
  }
  await expect(leader.getByTestId("shared-stand")).toContainText("Anna Berg, Bo Lind");
  await checkScreen(leader, "planner");
  await leader.getByTestId("planner").getByTestId("back").click();
  await leader.getByRole("button", { name: "Keep editing" }).click();
  await leader.getByTestId("save-hunt").click();
  await expect(leader.getByTestId("participant")).toHaveCount(2);
  await expect(leader.getByTestId("participant").first()).toContainText("Leader · Stand 2 Tårnet");
  const [hunt] = (await anna.call(listHunts)).items;
  expect(hunt).toMatchObject({ startAt: "2037-10-03T05:00:00.000Z", status: "planned" });

  await expect(invitee.getByTestId("ground-card")).toContainText("Next: Opening day");
  await expect(invitee.getByTestId("invitations")).toContainText("Not answered");
  await checkScreen(invitee, "grounds");
  await invitee.getByTestId("hunt-row").click();
  await expect(invitee.getByText("Your stand: 2 Tårnet")).toBeVisible();
  await invitee.getByTestId("rsvp-yes").click();
  await expect(leader.getByTestId("toast")).toContainText("Bo Lind is coming.");
  await expect(leader.getByText("2 of 2 coming")).toBeVisible();
  await checkScreen(invitee, "hunt-invitee");
  await checkScreen(leader, "hunt-leader");

  await leader.getByTestId("start-hunt").click();
  await expect(leader.getByRole("dialog")).toContainText(/planned for .*3 Oct.*cannot be undone/);
  await leader.getByTestId("confirm-yes").click();
  await expect(leader).toHaveURL(/\/live$/);
  await expect(invitee.getByTestId("open-live")).toBeVisible();
});

test("editing keeps a guest who joined meanwhile, and cancelling ends the plan", async ({
  open,
  world,
}) => {
  const [anna, guest] = [await world.person(), await world.person("Gunn Gjest")];
  const ground = await world.ground(anna);
  const params = { id: (await world.hunt(anna, ground.id)).id };
  const { code } = await anna.call(createInvite, {
    params: { id: ground.id },
    body: { huntId: params.id },
  });
  const page = await open(anna, `/hunts/${params.id}`, { desktop: true });
  await page.getByTestId("edit-hunt").click();
  await page.getByTestId("hunt-title").fill("Roe deer");
  await guest.call(acceptInvite, { params: { code } });
  await expect(page.getByRole("checkbox", { name: "Gunn Gjest" })).toBeChecked();
  await checkScreen(page, "planner-desktop");
  await page.getByTestId("save-hunt").click();
  await expect(page.getByTestId("hunt-plan")).toContainText("Roe deer");
  expect((await anna.call(getHunt, { params })).participants).toHaveLength(2);

  await page.getByTestId("cancel-hunt").click();
  await page.getByTestId("confirm-yes").click();
  await expect(page.getByTestId("hunt-status")).toHaveText("Cancelled");
});

test("a notice that waited is shown once, leads to its hunt, and stays in the list", async ({
  open,
  world,
}) => {
  const [anna, bo] = [await world.person(), await world.person("Bo Lind")];
  await world.hunt(anna, (await world.ground(anna, { members: [bo] })).id, { party: [bo] });
  const page = await open(bo);
  await expect(page.getByTestId("toast")).toContainText("You are invited");
  await expect
    .poll(async () => (await bo.call(listNotices, { query: { waiting: "true" } })).total)
    .toBe(0);

  await page.reload();
  await page.getByRole("button", { name: "Notices" }).click();
  await expect(page.getByTestId("notices")).toContainText("You are invited");
  await expect(page.getByTestId("toast")).toHaveCount(0);
  await checkScreen(page, "notices");
  await page.getByTestId("notices").getByText("Opening drive").click();
  await expect(page.getByTestId("rsvp-yes")).toBeVisible();
});
