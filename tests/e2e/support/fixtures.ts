import type { LatLon } from "@hgm/shared/schemas/common";
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";
import type { Agencies } from "../../../packages/api/test/support/agencies/server";
import { type ServerProcess, spawnServer } from "../../../packages/api/test/support/server-process";
import { startWire, type Wire } from "./proxy";
import { signedInStorage } from "./storage";
import { createWorld, type Person, type World } from "./world";

export { expect };

const SCREENS = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  desktop: { viewport: { width: 1280, height: 800 } },
};

export interface OpenOptions extends BrowserContextOptions {
  desktop?: boolean;
  /** Grants the location permission, and stands the device here. */
  at?: LatLon;
  /** Reaches the server through a `Wire` of its own. */
  wire?: Wire;
  /** Runs before the first page loads: install a clock, a route or an init script here. */
  before?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  world: World;
  /** Opens a path of the app, such as `/grounds/…`, on a new device: signed in, or out with null. */
  open: (person: Person | null, path?: string, options?: OpenOptions) => Promise<Page>;
  /** Makes a connection that the flow can cut. */
  newWire: () => Promise<Wire>;
}

interface WorkerFixtures {
  /** More server settings for a file of flows: `test.use({ settings: { … } })`. */
  settings: Record<string, string>;
  server: ServerProcess;
  agencies: Agencies;
}

export async function moveTo(page: Page, { lat, lon }: LatLon, accuracy = 8) {
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  settings: [{}, { scope: "worker", option: true }],

  server: [
    async ({ settings }, use) => {
      const server = await spawnServer(settings, { storage: "embedded" });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  agencies: [({ server }, use) => use(server.agencies), { scope: "worker" }],

  world: ({ server }, use) => use(createWorld(server)),

  newWire: async ({ server }, use) => {
    const wires: Wire[] = [];
    await use(async () => {
      const wire = await startWire(server.url);
      wires.push(wire);
      return wire;
    });
    for (const wire of wires) wire.close();
  },

  open: async ({ browser, server }, use, flow) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (person, path = "/", { desktop, at, wire, before, ...options } = {}) => {
      const origin = wire?.url ?? server.url;
      const context = await browser.newContext({
        ...SCREENS[desktop ? "desktop" : "phone"],
        baseURL: origin,
        locale: "en-GB",
        timezoneId: "Europe/Oslo",
        reducedMotion: "reduce",
        storageState: person ? signedInStorage(person, origin) : undefined,
        ...options,
        permissions: [...(at ? ["geolocation"] : []), ...(options.permissions ?? [])],
      });
      contexts.push(context);
      context.on("weberror", (thrown) =>
        faults.push(thrown.error().stack || thrown.error().message),
      );
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith("http") && hostname !== "127.0.0.1")
          faults.push(`Called ${hostname}`);
      });
      const page = await context.newPage();
      if (at) await moveTo(page, at);
      await before?.(page);
      await page.goto(`/app${path}`);
      return page;
    });

    if (flow.status !== flow.expectedStatus)
      await flow.attach("The server's output", { body: server.output.join("\n") });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, "Errors on the page, or calls to other hosts").toEqual([]);
  },
});
