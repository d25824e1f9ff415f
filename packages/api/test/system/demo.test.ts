import { logIn } from "@hgm/shared/api/auth";
import { createClient } from "@hgm/shared/api/client";
import { expect, it, onTestFinished } from "vitest";
import { personOf } from "../support/people";
import { spawnServer } from "../support/server-process";

it(
  "serves a moving party, dogs, chat, a diary and cameras, and leaves the operator's storage alone",
  { timeout: 240_000 },
  async () => {
    const server = await spawnServer(
      { DATABASE_URL: "postgres://127.0.0.1:1/none" },
      { command: "demo", storage: "embedded" },
    );
    onTestFinished(server.stop);
    await expect.poll(() => server.output.join("\n"), { timeout: 200_000 }).toContain("Sign in as");
    const [, email, password] = /Sign in as (\S+) with the password (\S+)/.exec(
      server.output.join("\n"),
    );
    const visitor = personOf(
      server,
      await createClient({ baseUrl: server.url }).call(logIn, { body: { email, password } }),
    );
    const get = async (path) => (await visitor.fetch("GET", path)).json();

    expect((await get("/config")).demo).toBe(true);
    const [hunt] = (await get("/hunts?status=live")).items;
    const socket = await visitor.join(hunt.id);
    await expect
      .poll(() => new Set(socket.fixes.map(({ subjectType }) => subjectType)))
      .toEqual(new Set(["user", "dog"]));
    const opening = socket.fixes.length;
    await expect.poll(() => socket.fixes.length).toBeGreaterThan(opening);
    for (const path of [
      `/hunts/${hunt.id}/messages`,
      "/diary",
      `/grounds/${hunt.groundId}/cameras`,
    ])
      expect((await get(path)).total, path).toBeGreaterThan(0);
    expect(server.output.filter((line) => line.startsWith("{"))).toEqual([]);
    expect(await server.kill("SIGTERM")).toBe(0);
  },
);
