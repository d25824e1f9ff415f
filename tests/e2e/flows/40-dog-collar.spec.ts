import { centreOf } from "@hgm/shared/geo/outline";
import { travel } from "@hgm/shared/geo/measure";
import type { Page } from "@playwright/test";
import { expect, moveTo, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";

/** Stands in for the microphone: a faint hum, and generated barks from a "bark" event on. */
function generatedMicrophone() {
  navigator.mediaDevices.getUserMedia = async () => {
    const audio = new AudioContext();
    const [voice, level, output] = [
      audio.createOscillator(),
      audio.createGain(),
      audio.createMediaStreamDestination(),
    ];
    level.gain.value = 0.002;
    voice.connect(level).connect(output);
    voice.start();
    addEventListener("bark", () => {
      for (let bark = 1; bark < 200; bark++) {
        level.gain.setValueAtTime(0.7, audio.currentTime + bark * 0.7);
        level.gain.setValueAtTime(0.002, audio.currentTime + bark * 0.7 + 0.15);
      }
    });
    return output.stream;
  };
}

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).last();
const SLOW = { timeout: 30_000 };

test("one browser is the collar, and others see the dog move, bark and be found", async ({
  world,
  open,
  newWire,
}) => {
  test.setTimeout(240_000);
  const {
    people: [anna, bo],
    ground,
    hunt,
  } = await world.liveHunt("Anna", "Bo");
  const start = centreOf(ground.boundary);
  const [handlerWire, collarWire] = [await newWire(), await newWire()];

  const handler = await open(anna, "/dogs", { at: start, wire: handlerWire });
  await expect(handler.getByTestId("dogs-empty")).toBeVisible();
  await checkScreen(handler, "dogs-empty");
  await button(handler, "Add a dog").click();
  await handler.getByLabel("Name").fill("Tass");
  await handler.getByRole("radio", { name: "Violet" }).click();
  await checkScreen(handler, "dogs-add");
  await button(handler, "Save").click();
  await handler.getByRole("switch", { name: /Bring to/ }).click();
  await expect(handler.getByRole("switch", { name: /Bring to/ })).toBeChecked();
  await button(handler, "Pair a collar").click();
  await button(handler, "Get a code for the phone").click();
  const code = await handler.getByTestId("phone-code").innerText();
  await checkScreen(handler, "dogs-phone-code");

  const collar = await open(null, "/collar", {
    at: travel(start, 90, 50),
    wire: collarWire,
    before: (page) => page.addInitScript(generatedMicrophone),
  });
  await collar.getByLabel("Pairing code").fill(code.toLowerCase());
  await checkScreen(collar, "collar-code");
  await button(collar, "Start as a collar").click();
  await expect(collar.getByTestId("collar-link")).toContainText("Reporting to the handler", SLOW);
  await checkScreen(collar, "collar-running");
  await button(collar, "Lock the screen").click();
  await button(collar, "Hold for 3 seconds to unlock").click();
  await expect(collar.getByTestId("touch-lock")).toBeVisible();

  await expect(handler.getByTestId("collar-contact")).toContainText("Last heard", SLOW);
  await button(handler, "Show the dog").click();
  await moveTo(collar, travel(start, 90, 200));
  await expect(handler.getByTestId("dog-state")).toContainText("Moving", SLOW);

  // Without coverage the collar keeps its readings, and sends them when it is back.
  collarWire.cut();
  await moveTo(collar, travel(start, 90, 300));
  await expect(collar.getByTestId("collar-link")).toContainText("No coverage", SLOW);
  await collar.evaluate(() => dispatchEvent(new Event("bark")));
  collarWire.mend();
  await expect(collar.getByTestId("collar-waiting")).toContainText(/^0/, SLOW);
  await expect(handler.getByTestId("dog-state")).toContainText("Barking", SLOW);
  await expect(handler.getByText("Tass is barking")).toBeVisible();

  const teammate = await open(bo, `/hunts/${hunt.id}/live`, { at: start, desktop: true });
  await teammate.getByRole("button", { name: /Tass/ }).click();
  await expect(teammate.getByTestId("dog-card")).toContainText(/Barking|Treed/, SLOW);
  await checkScreen(teammate, "dogs-live-card");

  await button(handler, "Find my dog").click();
  await expect(handler.getByTestId("find-distance")).toHaveText("300 m", SLOW);
  await expect(handler.getByTestId("find-direction")).toHaveText("E · 90°");
  await checkScreen(handler, "dogs-find");

  handlerWire.cut();
  await handler.reload();
  await moveTo(handler, travel(start, 90, 295));
  await expect(handler.getByTestId("last-known")).toContainText("Offline", SLOW);
  await expect(handler.getByTestId("find-direction")).toContainText("Right here", SLOW);

  await button(collar, "Hold for 3 seconds to unlock").hover();
  await collar.mouse.down();
  await expect(collar.getByTestId("touch-lock")).toBeHidden(SLOW);
  await collar.mouse.up();

  await collar.goto("/app/");
  await expect(collar.getByTestId("collar-link")).toContainText("Reporting to the handler", SLOW);
});
