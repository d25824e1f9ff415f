import { uploadFixes } from "@hgm/shared/api/hunts";
import { travel } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import { expect, type Page } from "@playwright/test";
import { CENTRE, type Person } from "./world";

interface Watched {
  /** The last frame of the map's markers. */
  badges: { x: number; y: number; colour: string }[];
  labels: string[];
  vibrations: number;
}

/** The markers' colours in the light theme. */
export const BADGE = {
  hunter: "#ff9a2e",
  stale: "#64748b",
  own: "#1d4ed8",
  stand: "#78350f",
  handle: "#475569",
};

export const away = (bearing: number, metres: number) => travel(CENTRE, bearing, metres);

/** Sends a fix as the person's phone would from a pocket. */
export function sendFix(person: Person, huntId: string, place: LatLon, agoMs = 0) {
  const ts = new Date(Date.now() - agoMs).toISOString();
  const fixes = [{ ...place, accuracyM: 6, batteryPct: 74, ts }];
  return person.call(uploadFixes, { params: { id: huntId }, body: { fixes } });
}

/** For `before`: notes what is painted on the markers' canvas, and each vibration. */
export function watchDevice(page: Page) {
  return page.addInitScript(() => {
    const watched: Watched = { badges: [], labels: [], vibrations: 0 };
    Object.assign(window, { watched });
    navigator.vibrate = () => ++watched.vibrations > 0;

    const paint = CanvasRenderingContext2D.prototype;
    function spy(name: "clearRect" | "fillText" | "drawImage", note: (args: unknown[]) => void) {
      const real = paint[name];
      paint[name] = function (this: CanvasRenderingContext2D, ...args: unknown[]) {
        if (this.canvas.hasAttribute?.("aria-hidden")) note(args);
        Reflect.apply(real, this, args);
      };
    }
    spy("clearRect", () => Object.assign(watched, { badges: [], labels: [] }));
    spy("fillText", ([text]) => watched.labels.push(String(text)));
    spy("drawImage", (args) => {
      const [image, left, top, side] = args as [HTMLCanvasElement, number, number, number];
      const pixels = image.getContext("2d")!.getImageData(0, 0, image.width, image.height).data;
      const counts = new Map<string, number>();
      for (let at = 0; at < pixels.length; at += 4) {
        const rgb = (pixels[at]! << 16) | (pixels[at + 1]! << 8) | pixels[at + 2]!;
        const hex = `#${rgb.toString(16).padStart(6, "0")}`;
        if (pixels[at + 3] === 255 && hex !== "#ffffff")
          counts.set(hex, (counts.get(hex) ?? 0) + 1);
      }
      const [colour = ""] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
      watched.badges.push({ x: left + side / 2, y: top + side / 2, colour });
    });
  });
}

export const watched = (page: Page) =>
  page.evaluate(() => (window as unknown as { watched: Watched }).watched);

export const labelsOn = (page: Page) => expect.poll(async () => (await watched(page)).labels);

/** Where on the map the first marker of this colour is, once there is one. */
export async function badgeIn(page: Page, colour: string) {
  const find = async () => (await watched(page)).badges.find((badge) => badge.colour === colour);
  await expect.poll(find).toBeDefined();
  return (await find())!;
}

/** How many markers of these colours a finger can reach: on the map, and under no chip or button. */
export function badgesInReach(page: Page, ...colours: string[]) {
  return expect.poll(async () => {
    const badges = (await watched(page)).badges.filter(({ colour }) => colours.includes(colour));
    return page.getByRole("application").evaluate((map, spots) => {
      const { left, top } = map.getBoundingClientRect();
      return spots.filter(({ x, y }) => map.contains(document.elementFromPoint(left + x, top + y)))
        .length;
    }, badges);
  });
}

/** A row of the party list, which a phone has in a sheet and a wide screen beside the map. */
export const rowOf = (page: Page, { id }: { id: string }) => page.getByTestId(`party-row-${id}`);

export async function aimAt(page: Page, bearing: number) {
  await page.getByTestId("aim").click();
  await page.getByTestId("aim-bearing").fill(String(bearing));
  await page.getByTestId("aim-confirm").click();
}
