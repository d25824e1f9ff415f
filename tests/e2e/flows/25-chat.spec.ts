import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { removeMember } from "@hgm/shared/api/members";
import { say, shownTexts, stored, teamChat, write } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

test("offline messages are pending, survive a restart, and arrive in order", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const wire = await newWire();
  const anna = await open(people[0], teamChat(hunt), { wire });
  const bo = await open(people[1], teamChat(hunt));
  await expect(anna.getByTestId("chat-empty")).toContainText("No messages yet");
  await checkScreen(anna, "chat-empty");

  wire.cut();
  await expect(anna.getByTestId("connection")).toContainText("Offline");
  const words = ["Moose by the mire", "Heading for stand 4", "Two of them"];
  for (const text of words) await write(anna, text);
  await say(people[1], hunt, { text: "Anything on your side?" });
  await expect(anna.getByTestId("message-status")).toHaveText(Array(3).fill(/pending/));
  await expect(anna.getByTestId("connection")).toContainText("3 pending");
  await anna.getByTestId("chat-input").fill("Half a thought");
  await checkScreen(anna, "chat-pending");
  expect(await stored(people[1], hunt)).toHaveLength(1);

  const address = anna.url();
  await anna.goto("about:blank");
  wire.mend();
  await anna.goto(address);

  const all = ["Anything on your side?", ...words];
  await expect.poll(() => shownTexts(bo)).toEqual(all);
  await expect.poll(() => shownTexts(anna)).toEqual(all);
  await expect(anna.getByTestId("message-status").first()).toContainText("Received");
  await expect(anna.getByTestId("connection")).not.toContainText("pending");
  await expect(anna.getByTestId("chat-input")).toHaveValue("Half a thought");

  wire.stall();
  await write(anna, "Through a dead link");
  await say(people[1], hunt, { text: "Missed meanwhile" });
  await expect(anna.getByTestId("message-status").first()).toContainText("pending");
  wire.mend();
  const later = [...all, "Missed meanwhile", "Through a dead link"];
  await expect.poll(() => shownTexts(bo)).toEqual(later);
  await expect.poll(() => shownTexts(anna)).toEqual(later);
});

test("on the live map: the newest message, unread counts, phrases, points and receipts", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind", "Cecilia Dahl");
  const anna = await open(people[0], `/hunts/${hunt.id}/live`, { at: CENTRE });
  const bo = await open(people[1], teamChat(hunt), { desktop: true });
  const longAgo = new Date(Date.now() - 7 * 60_000).toISOString();
  await say(people[2], hunt, { text: "The ladder at stand 3 is slippery", writtenAt: longAgo });

  await expect(bo.getByRole("tab", { selected: true })).toHaveText(/Hunt$/);
  await bo.getByTestId("chat-point").click();
  await bo.getByTestId("chat-point-screen").locator("canvas").first().waitFor();
  await bo.mouse.click(760, 300);
  await expect(bo.getByTestId("point-coordinates")).toContainText("60.9");
  await checkScreen(bo, "chat-point-desktop");
  await bo.getByTestId("point-send").click();
  await bo.getByRole("button", { name: "Game coming your way" }).click();

  await expect(anna.getByTestId("newest-message")).toHaveText("Bo LindGame coming your way");
  await expect(anna.getByTestId("live-chat")).toHaveAccessibleName(/3/);
  await checkScreen(anna, "chat-live");
  await expect(bo.getByTestId("message-status").first()).toContainText("Received by 1 of 2");
  await bo.getByTestId("message-status").first().click();
  await expect(bo.getByTestId("receipt")).toHaveText([/Cecilia Dahl.*Not yet/, /Anna.*Received/]);
  await checkScreen(bo, "chat-receipts-desktop");
  await bo.getByTestId("sheet-close").click();

  await bo.getByTestId("thread").filter({ hasText: "Anna Berg" }).click();
  await bo.getByTestId("chat-input").fill("Only for you");
  await bo.keyboard.press("Enter");
  await expect(anna.getByTestId("newest-message")).toContainText("Bo Lind to you");

  await anna.getByTestId("live-chat").click();
  await expect(anna.getByTestId("new-messages")).toBeVisible();
  await expect(anna.getByTestId("message").last()).toContainText("Arrived 7 min late");
  await expect(anna.getByTestId("message-point")).toContainText("from you");
  await write(anna, "Ready. I hold fire towards the road.");
  await checkScreen(anna, "chat-team");
  await checkScreen(bo, "chat-desktop");
  await anna.getByTestId("message-point").click();
  await expect(anna.getByTestId("point-coordinates")).toContainText("60.9");
  await checkScreen(anna, "chat-point");
  await anna.goBack();

  await anna.getByTestId("chat-threads").click();
  const withBo = anna.getByTestId("thread").filter({ hasText: "Bo Lind" });
  await expect(withBo.getByTestId("unread")).toHaveText("1");
  await checkScreen(anna, "chat-threads");
  await withBo.click();
  await expect.poll(() => shownTexts(anna)).toEqual(["Only for you"]);
  await anna.getByTestId("chat").getByTestId("back").click();
  await expect(anna.getByTestId("live-chat")).toHaveAccessibleName("Chat");
  await expect(anna.getByTestId("newest-message")).toHaveCount(0);
});

test("messages are silent until vibration or sound is chosen, each by itself", async ({
  world,
  open,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const noises: string[] = [];
  const anna = await open(people[0], teamChat(hunt), {
    before: async (page) => {
      await page.clock.install();
      await page.exposeFunction("noise", (name: string) => noises.push(name));
      await page.addInitScript(`
        navigator.vibrate = () => noise("vibration");
        HTMLMediaElement.prototype.play = () => noise("sound");`);
    },
  });
  async function noisesOf(text: string) {
    noises.length = 0;
    await anna.clock.fastForward(4000);
    await say(people[1], hunt, { text });
    await expect(anna.getByTestId("message-text").first()).toHaveText(text);
    return () => noises;
  }
  expect((await noisesOf("one"))()).toEqual([]);

  await anna.getByTestId("chat-alerts").click();
  await checkScreen(anna, "chat-alerts");
  await anna.getByTestId("alert-sound").click();
  await expect.poll(await noisesOf("two")).toEqual(["sound"]);

  await anna.getByTestId("alert-sound").click();
  await anna.getByTestId("alert-vibrate").click();
  await expect.poll(() => noises).toContain("vibration");
  await expect.poll(await noisesOf("three")).toEqual(["vibration"]);
});

test("an overlong text keeps its draft, and a refused message blocks nothing", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const answer = (rsvp: "yes" | "no") =>
    people[1].call(setParticipation, { params: { id: hunt.id }, body: { rsvp } });
  const wire = await newWire();
  const anna = await open(people[0], teamChat(hunt), { wire });
  const chooseThread = async (name: string) => {
    await anna.getByTestId("chat-threads").click();
    await anna.getByTestId("thread").filter({ hasText: name }).click();
  };
  await anna.getByTestId("chat-input").fill("älg ".repeat(251));
  await expect(anna.getByTestId("chat-length")).toContainText("1,003 of 1,000 characters");
  await expect(anna.getByTestId("chat-send")).toBeDisabled();
  await checkScreen(anna, "chat-too-long");

  await chooseThread("Bo Lind");
  wire.cut();
  for (const text of ["To Bo", "Never mind"]) await write(anna, text);
  await chooseThread("Team");
  await expect(anna.getByTestId("chat-input")).toHaveValue(/älg älg/);
  await write(anna, "<b>To everyone</b>");
  await answer("no");
  wire.mend();

  await expect(anna.getByTestId("message-status")).toContainText("Sent");
  expect(await shownTexts(anna)).toEqual(["<b>To everyone</b>"]);
  await anna.getByTestId("connection").click();
  const items = anna.getByTestId("queue-item");
  await expect(items).toHaveText(Array(2).fill(/no longer in the conversation/));
  await checkScreen(anna, "queue");
  await items.last().getByTestId("queue-drop").click();
  await anna.getByRole("dialog").getByRole("button", { name: "Drop" }).click();

  await answer("yes");
  await expect(items).toHaveCount(1);
  await items.getByTestId("queue-edit").click();
  const input = anna.getByTestId("chat-input").filter({ visible: true });
  await expect(input).toHaveValue("To Bo");
  await checkScreen(anna, "chat-refused");
  await input.fill("To Bo, again");
  await anna.getByTestId("chat-send").click();

  await expect
    .poll(async () => (await stored(people[1], hunt)).map(({ text }) => text))
    .toEqual(["<b>To everyone</b>", "To Bo, again"]);
  await anna.goBack();
  await expect(anna.getByTestId("queue-empty")).toBeVisible();
});

test("a ground has a chat between hunts, whose history is paged in", async ({ world, open }) => {
  const [anna, bo, stranger] = await Promise.all([
    world.person(),
    world.person("Bo"),
    world.person(),
  ]);
  const ground = await world.ground(anna, { members: [bo] });
  for (let n = 1; n <= 130; n++) {
    await say(bo, ground, { huntId: null, groundId: ground.id, text: `Work day ${n}` });
  }

  const page = await open(anna, `/grounds/${ground.id}`);
  await expect(page.getByTestId("open-chat")).toContainText("99+");
  await page.getByTestId("open-chat").click();
  await expect(page.getByText("Work day 130", { exact: true })).toBeInViewport();
  await expect(async () => {
    await page.getByTestId("messages").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText("Work day 1", { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  await say(bo, ground, { huntId: null, groundId: ground.id, text: "Newest" });
  await expect(page.getByTestId("chat-newest")).toHaveAccessibleName("1 Go to the newest");
  await page.getByTestId("chat-newest").click();
  await expect(page.getByText("Newest", { exact: true })).toBeInViewport();

  const outside = await open(stranger, `/chat/ground_${ground.id}`);
  await expect(outside.getByTestId("chat-closed")).toBeVisible();
});

test("in Finnish on a small phone, long words stay within the screen", async ({ world, open }) => {
  const names = ["Aino", "Väinämöinen Kalevanpoika Lemminkäinen-Joukahainen", "Eero"] as const;
  const { people, hunt } = await world.liveHunt(...names);
  await say(people[1], hunt, { phrase: "gameComing", text: "Game coming your way" });
  await say(people[1], hunt, { text: "hirvenmetsästysseurueenjohtaja".repeat(3) });
  await say(people[2], hunt, { point: CENTRE, writtenAt: new Date(0).toISOString() });
  await say(people[0], hunt, { text: "Selvä" });

  const viewport = { width: 320, height: 640 };
  const page = await open(people[0], teamChat(hunt), { locale: "fi-FI", viewport });

  await expect(page.getByTestId("message-text").last()).toHaveText("Riistaa tulossa sinua kohti");
  await checkScreen(page, "chat-finnish");
  for (const text of await page.getByTestId(/message-(text|status)/).all()) {
    const { x, width } = (await text.boundingBox())!;
    expect([x >= 0, x + width <= viewport.width]).toEqual([true, true]);
  }
});

test("the chat and the queue open for the first time without coverage", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const wire = await newWire();
  const anna = await open(people[0], `/hunts/${hunt.id}/live`, { wire, serviceWorkers: "allow" });
  await anna.getByTestId("live-chat").waitFor();
  await anna.waitForFunction(() => navigator.serviceWorker.controller);
  wire.cut();

  await anna.getByTestId("live-chat").click();
  await expect(anna.getByTestId("chat-empty")).toContainText("No contact with the server");
  await anna.getByRole("button", { name: "At my stand" }).click();
  await anna.getByTestId("chat").getByText("1 pending").click();
  await expect(anna.getByTestId("queue-item")).toContainText("At my stand");
  await checkScreen(anna, "queue-pending");

  wire.mend();
  await expect(anna.getByTestId("queue-empty")).toBeVisible();
  expect(await stored(people[1], hunt)).toMatchObject([{ text: "At my stand" }]);
});

test("a removed member reads their finished hunt's chat, and cannot write in it", async ({
  world,
  open,
}) => {
  const { people, hunt, ground } = await world.liveHunt("Anna Berg", "Bo Lind");
  const [anna, bo] = people;
  const page = await open(bo, teamChat(hunt));
  await write(page, "Thanks for today");
  await expect(page.getByTestId("message-status")).toContainText("Sent");
  await anna.call(endHunt, { params: hunt });
  await anna.call(removeMember, { params: { id: ground.id, userId: bo.id } });

  await expect(page.getByTestId("chat-read-only")).toContainText("you can only read");
  await expect(page.getByTestId("chat-input")).toHaveCount(0);
  await expect(page.getByTestId("message")).toContainText("Thanks for today");
  await checkScreen(page, "chat-read-only");
});
