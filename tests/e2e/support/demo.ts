import { logIn } from "@hgm/shared/api/auth";
import { createClient } from "@hgm/shared/api/client";
import { expect } from "@playwright/test";
import { type Person, personOf } from "../../../packages/api/test/support/people";
import { type ServerProcess, spawnServer } from "../../../packages/api/test/support/server-process";
import { test as base } from "./fixtures";

const INVITATION = /Sign in as (\S+) with the password (\S+)/;

/** Flows whose server is the demo. The visitor is the hunter whom it tells you to sign in as. */
export const test = base.extend<object, { demo: ServerProcess; visitor: Person }>({
  demo: [
    async ({ settings }, use) => {
      const demo = await spawnServer(settings, { command: "demo", storage: "embedded" });
      await expect.poll(() => demo.output.join("\n"), { timeout: 150_000 }).toMatch(INVITATION);
      await use(demo);
      await demo.kill("SIGTERM");
      await demo.stop();
    },
    { scope: "worker", timeout: 240_000 },
  ],

  server: [({ demo }, use) => use(demo), { scope: "worker" }],

  visitor: [
    async ({ demo: { url: baseUrl, output } }, use) => {
      const [, email = "", password = ""] = INVITATION.exec(output.join("\n"))!;
      const session = await createClient({ baseUrl }).call(logIn, { body: { email, password } });
      await use(personOf({ url: baseUrl }, session));
    },
    { scope: "worker" },
  ],
});
