import type { Page } from "@playwright/test";
import { mapOf } from "./map";

/** The test id of what to tap, or anything else to do. */
export type Step = string | ((page: Page) => Promise<unknown>);

const tapMap =
  (...offsets: [number, number][]): Step =>
  async (page) => {
    const { middle, tap } = await mapOf(page);
    for (const [x, y] of offsets) await tap([middle[0] + x, middle[1] + y]);
  };
const firstOf =
  (id: RegExp, index = 0): Step =>
  (page) =>
    page.getByTestId(id).nth(index).click();
const named =
  (name: RegExp): Step =>
  (page) =>
    page.getByRole("button", { name }).last().click();
const typeIn =
  (id: string, text: string): Step =>
  (page) =>
    page.getByTestId(id).fill(text);

const TRIANGLE = tapMap([-60, -170], [60, -170], [0, -110]);

/** The sheets, dialogs, cards and modes of each route, and the way to each from its first state. */
export const STATES: Record<string, Record<string, Step[]>> = {
  // Not from "/", which leads a returning hunter to the live map.
  "/calendar": {
    join: ["tab-grounds", "accept-invite", typeIn("invite-code", "x"), "invite-join"],
  },
  "/account": { profile: ["profile"], language: ["language"] },
  "/grounds/[id]": {
    settings: [named(/asetukset/i)],
    download: ["download-ground"],
    print: ["print-ground"],
  },
  "/grounds/[id]/members": { member: [firstOf(/^member$/, 1)], invite: ["create-invite"] },
  "/grounds/[id]/documents": { add: ["add-document", "document-save"] },
  "/grounds/[id]/map": {
    layers: ["layer-chip"],
    tools: ["map-tools"],
    more: ["map-more"],
    coordinates: ["map-more", "go-to-coordinates", "coordinates-show"],
    card: ["map-more", "object-row"],
    details: ["map-more", "object-row", "object-edit"],
    delete: ["map-more", "object-row", "object-delete"],
    boundary: ["map-tools", "tool-boundary"],
    zone: ["map-tools", "tool-outOfBounds", TRIANGLE],
    stand: ["map-tools", "tool-stand", tapMap([0, -150])],
    sector: ["map-tools", "tool-stand", tapMap([0, -150]), "add-sector"],
  },
  "/grounds/[id]/cameras": {
    filters: ["open-filters"],
    selecting: ["start-selecting", "burst"],
    viewer: ["burst"],
    species: ["burst", "viewer-species"],
    details: ["burst", "viewer-more"],
    activity: ["cameras-tab-activity"],
    list: ["cameras-tab-cameras"],
  },
  "/hunts/[id]": { cancel: ["cancel-hunt"] },
  "/hunts/new": { errors: [typeIn("hunt-title", ""), "save-hunt"] },
  "/hunt": {
    party: ["party"],
    hunter: ["party", firstOf(/^party-row-/, -1)],
    dog: ["party", firstOf(/^party-row-/)],
    guide: ["party", firstOf(/^party-row-/, 1), "guide"],
    roll: ["party", "open-roll"],
    menu: ["hunt-menu"],
    guests: ["hunt-menu", "menu-guests"],
    end: ["hunt-menu", "end-hunt"],
    wind: ["wind-chip"],
    report: ["report", "species-moose", "report-more"],
    aim: ["aim", typeIn("aim-bearing", "0"), "aim-confirm"],
    alarm: ["alarm"],
  },
  "/chat/[thread]": { threads: ["chat-threads"], alerts: ["chat-alerts"] },
  "/diary": { totals: ["diary-view-totals"] },
  "/diary/[id]": { report: ["report-row"], notes: ["notes-edit"] },
  "/diary/[id]/film": { event: ["film-next"], list: ["film-list"] },
};

export async function follow(page: Page, steps: Step[]) {
  for (const step of steps) {
    if (typeof step !== "string") await step(page);
    else await page.getByTestId(step).filter({ visible: true }).first().click();
  }
}
