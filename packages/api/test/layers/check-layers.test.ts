import { execFile } from "node:child_process";
import { afterAll, beforeEach, expect, it } from "vitest";
import { LAYER_KEYS, startAgencies } from "../support/agencies/server";
import { newPerson } from "../support/people";
import { CLI, spawnServer } from "../support/server-process";

const agencies = await startAgencies();
afterAll(() => agencies.close());
beforeEach(() => void (agencies.intercept = undefined));

function checkLayers(env: Record<string, string>) {
  return new Promise<{ code: unknown; text: string }>((resolve) => {
    execFile(
      process.execPath,
      [CLI, "check-layers"],
      { env: { ...agencies.env, ...env } },
      (error, out, errors) => resolve({ code: error?.code ?? 0, text: out + errors }),
    );
  });
}

it("passes when every service answers", async () => {
  const { code, text } = await checkLayers(LAYER_KEYS);
  expect(
    text
      .trim()
      .split("\n")
      .map((line) => line.split(" ")[0]),
  ).toEqual(Array(18).fill("ok"));
  expect(code).toBe(0);
});

it("says how to get what is not set up, which is no failure", async () => {
  const { code, text } = await checkLayers({});
  expect(text).toMatch(/off +fi-topo +set LAYER_KEY_FI.*omatili/);
  expect(text).toMatch(/off +se-topo .*LAYER_FILE_SE_TOPO/);
  expect(code).toBe(0);
});

it("names the setting to fix for each kind of failure, and never a key", async () => {
  agencies.intercept = (address) =>
    address.includes("dtk25") ? { body: `<Exception>${address}</Exception>` } : undefined;
  const { code, text } = await checkLayers({
    ...LAYER_KEYS,
    LAYER_KEY_FI: "expired-secret",
    LAYER_ZOOMS_NO_BORDERS: "12-18",
    LAYER_ZOOMS_NO_TOPO: "0-19",
    LAYER_FILE_SE_TOPO: "missing.gpkg",
  });
  expect(text).toMatch(/FAILED fi-topo .*401.*LAYER_KEY_FI/);
  expect(text).toMatch(/FAILED dk-topo .*not a PNG or JPEG.*LAYER_URL_DK_TOPO/);
  expect(text).toMatch(/FAILED no-borders .*blank.*LAYER_ZOOMS_NO_BORDERS/);
  expect(text).toMatch(/FAILED no-topo .*at 19.*LAYER_ZOOMS_NO_TOPO/);
  expect(text).toMatch(/FAILED se-topo .*missing.gpkg.*LAYER_FILE_SE_TOPO/);
  expect(text).not.toContain("secret");
  expect(code).toBe(1);
});

it("is what the server's log points to, with no key or tile in it", async () => {
  const server = await spawnServer({ ...LAYER_KEYS, LOG_LEVEL: "debug" });
  try {
    server.agencies.intercept = (address) => ({ status: 500, body: address });
    const hunter = await newPerson(server);
    for (let tries = 0; tries < 6; tries++)
      await hunter.fetch("GET", "/tiles/dk-topo/15/17313/10156");
    await expect.poll(() => server.output.join("\n")).toMatch(/dk-topo.*check-layers/);
    expect(server.output.join("\n")).not.toMatch(/secret-key|\/17313\//);
  } finally {
    await server.stop();
  }
});
