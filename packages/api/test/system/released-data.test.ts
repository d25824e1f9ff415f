/**
 * Data folders as each release left them, made by scripts/keep-release-data.ts.
 * Never make one again: a later release must open them as they are.
 */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { logIn } from "@hgm/shared/api/auth";
import { createClient } from "@hgm/shared/api/client";
import { expect, it, onTestFinished } from "vitest";
import { personOf } from "../support/people";
import { spawnServer } from "../support/server-process";

const RELEASES = join(import.meta.dirname, "releases");

it.each(readdirSync(RELEASES))("opens the data of %s whole", async (name) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "hgm-release-"));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  execFileSync("tar", ["-x", "-C", DATA_DIR], {
    input: brotliDecompressSync(readFileSync(join(RELEASES, name))),
  });
  const { login, replies, photo } = JSON.parse(
    readFileSync(join(DATA_DIR, "expected.json"), "utf8"),
  );

  const server = await spawnServer({ DATA_DIR });
  onTestFinished(server.stop);
  const user = personOf(
    server,
    await createClient({ baseUrl: server.url }).call(logIn, { body: login }),
  );
  const get = async (path) => (await user.fetch("GET", path)).json();
  expect(Object.keys(replies).length).toBeGreaterThan(5);
  for (const [path, reply] of Object.entries(replies))
    expect(await get(path), path).toMatchObject(reply);
  const file = await fetch((await get(`/media/${photo.key}`)).url);
  expect(Buffer.from(await file.arrayBuffer()).toString("base64")).toBe(photo.bytes);
});
