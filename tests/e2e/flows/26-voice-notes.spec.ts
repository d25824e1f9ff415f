import { getMediaLink } from "@hgm/shared/api/media";
import type { Page } from "@playwright/test";
import { stored, teamChat, write } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { checkScreen, screenshot } from "../support/looks";

const WITH_MICROPHONE = { permissions: ["microphone"] };
const recordedFor = (page: Page, seconds: number) =>
  expect(page.getByTestId("recording-time")).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-5]\\d)`));

test("a note is recorded without coverage, arrives as MP3 before later text, and plays", async ({
  world,
  open,
  newWire,
}) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const wire = await newWire();
  const anna = await open(people[0], teamChat(hunt), { wire, ...WITH_MICROPHONE });
  const bo = await open(people[1], teamChat(hunt));

  await anna.getByTestId("chat-record").tap();
  await recordedFor(anna, 1);
  wire.cut();
  await recordedFor(anna, 3);
  await screenshot(anna, "chat-recording");
  await anna.getByTestId("chat-record").tap();
  await expect(anna.getByTestId("message")).toContainText("pending");
  await write(anna, "Did you get that?");
  await expect(anna.getByTestId("message")).toHaveCount(2);

  const address = anna.url();
  await anna.goto("about:blank");
  wire.mend();
  await anna.goto(address);

  await expect(bo.getByTestId("message")).toHaveCount(2);
  const [note, text] = await stored(people[1], hunt);
  expect([note?.kind, text?.kind]).toEqual(["voice", "text"]);
  expect(note?.durationS).toBeGreaterThan(1);
  const link = await people[1].call(getMediaLink, { params: { key: note!.audioKey! } });
  expect(link.contentType).toBe("audio/mpeg");
  expect(link.size! / note!.durationS!).toBeLessThan(4500);

  await expect(bo.getByTestId("voice-play")).toHaveAccessibleName("Play the voice note");
  await checkScreen(bo, "chat-voice");
  await bo.getByTestId("voice-play").click();
  await expect(bo.getByTestId("voice-time")).toContainText("/");
  await expect(bo.getByTestId("voice-play")).toHaveAccessibleName("Play the voice note");
  await expect(bo.getByTestId("voice-note")).not.toContainText(/could not|\//);
});

test("holding records, sliding cancels, and the keyboard works too", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const anna = await open(people[0], teamChat(hunt), { desktop: true, ...WITH_MICROPHONE });
  const button = anna.getByTestId("chat-record");
  async function hold() {
    await expect(button).toHaveAccessibleName("Record a voice note");
    await button.hover();
    await anna.mouse.down();
    await recordedFor(anna, 1);
  }

  await hold();
  await expect(anna.getByTestId("recording")).toContainText("Slide to cancel");
  await anna.mouse.move(700, 760, { steps: 5 });
  await expect(anna.getByTestId("recording")).toContainText("Release to cancel");
  await anna.mouse.up();

  await hold();
  await anna.mouse.up();
  await expect(anna.getByTestId("message-status")).toHaveText([/Sent/]);

  await button.press("Enter");
  await recordedFor(anna, 1);
  await button.press("Enter");
  await expect(anna.getByTestId("message-status")).toHaveText([/Sent/, /Sent/]);
  expect(await stored(people[1], hunt)).toHaveLength(2);
});

test("a recording stops at 60 s and waits as a draft", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const before = (page: Page) => page.clock.install();
  const anna = await open(people[0], teamChat(hunt), { before, ...WITH_MICROPHONE });
  await anna.getByTestId("chat-record").press("Enter");
  await recordedFor(anna, 2);

  await anna.clock.fastForward(60_000);

  await expect(anna.getByTestId("voice-draft")).toBeVisible();
  await expect(anna.getByText("A voice note lasts at most 60 s")).toBeVisible();
  await checkScreen(anna, "chat-voice-draft");
  expect(await stored(people[1], hunt)).toEqual([]);
  await anna.getByTestId("chat-send").click();
  await expect.poll(() => stored(people[1], hunt)).toMatchObject([{ kind: "voice" }]);
});

test("without the microphone, the app says what to do", async ({ world, open }) => {
  const { people, hunt } = await world.liveHunt("Anna Berg", "Bo Lind");
  const anna = await open(people[0], teamChat(hunt));
  await anna.getByTestId("chat-record").tap();
  await expect(anna.getByTestId("chat-error")).toContainText("may not use the microphone");
});
