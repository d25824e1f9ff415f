import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, open, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { openFileStore } from "../src/gateways/file-store/open";

let folder;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "hgm-files-"));
});
afterEach(async () => {
  vi.restoreAllMocks();
  await rm(folder, { recursive: true });
});

async function listed(store) {
  const files = [];
  for await (const file of store.list()) files.push(file);
  return files.sort((a, b) => a.key.localeCompare(b.key));
}

function ownCornerOfBucket() {
  const url = new URL(process.env.TEST_S3_URL);
  url.pathname += `/${randomUUID()}`;
  return url.href;
}

for (const kind of ["disk", "S3"]) {
  describe.skipIf(kind === "S3" && !process.env.TEST_S3_URL)(`the ${kind} store`, () => {
    let store;
    beforeEach(async () => {
      store = await openFileStore(folder, kind === "S3" ? ownCornerOfBucket() : undefined);
    }, 60_000);

    test("gives back a streamed file, whole or in part", async () => {
      const chunks = [randomBytes(700_000), randomBytes(1), randomBytes(900_000)];
      const whole = Buffer.concat(chunks);
      const stream = async function* () {
        yield* chunks;
      };

      expect(await store.put("a/b/clip.mp4", stream())).toBe(whole.length);

      expect(await store.sizeOf("a/b/clip.mp4")).toBe(whole.length);
      expect((await buffer(await store.open("a/b/clip.mp4"))).equals(whole)).toBe(true);
      const part = await store.open("a/b/clip.mp4", { start: 699_990, end: 700_010 });
      expect(await buffer(part)).toEqual(whole.subarray(699_990, 700_011));
    }, 60_000);

    test("lists, replaces and removes", async () => {
      await store.put("one", Buffer.from("1"));
      await store.put("deep/two", Buffer.from("2"));
      await store.put("deep/two", Buffer.from("22"));
      expect(await listed(store)).toEqual([
        { key: "deep/two", size: 2 },
        { key: "one", size: 1 },
      ]);

      await store.remove("one");
      await store.remove("one");

      expect(await store.open("one")).toBeNull();
      expect(await store.sizeOf("one")).toBeNull();
      expect(await listed(store)).toEqual([{ key: "deep/two", size: 2 }]);
    }, 60_000);

    test("keeps nothing of an upload that broke off", async () => {
      const broken = async function* () {
        yield randomBytes(1000);
        throw new Error("link cut");
      };

      await expect(store.put("half", broken())).rejects.toThrow("link cut");

      expect(await listed(store)).toEqual([]);
      expect(await readdir(join(folder, ".scratch"))).toEqual([]);
    });

    test.each(["../out", "a/../../out", "/root", ".scratch/x", "a//b", "a?b", ""])(
      "refuses the key %j",
      async (key) => {
        await expect(store.put(key, Buffer.from("x"))).rejects.toThrow("Not a file key");
        await expect(store.open(key)).rejects.toThrow("Not a file key");
      },
    );

    if (kind === "disk") return;

    test("lists past the first page of 1,000", async () => {
      for (let batch = 0; batch < 21; batch++) {
        const keys = Array.from({ length: 50 }, (_, n) => `many/${batch}-${n}`);
        await Promise.all(keys.map((key) => store.put(key, Buffer.from("x"))));
      }
      expect(new Set((await listed(store)).map((file) => file.key)).size).toBe(1050);
    }, 120_000);
  });
}

test("the disk store syncs the file and each folder above it before it answers", async () => {
  const store = await openFileStore(folder);
  const handle = await open(folder);
  const sync = vi.spyOn(Object.getPrototypeOf(handle), "sync");
  await handle.close();

  await store.put("photos/one.jpg", Buffer.from("x"));

  expect(sync).toHaveBeenCalledTimes(3);
});

test("what a crash left half made is cleared within hours, with no second restart", async () => {
  await openFileStore(folder);
  await writeFile(join(folder, ".scratch/half-a-video"), "x");
  const restarted = await openFileStore(folder);
  expect(await readdir(join(folder, ".scratch"))).toHaveLength(1);

  vi.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * 3_600_000);
  await restarted.put("one", Buffer.from("x"));

  expect(await readdir(join(folder, ".scratch"))).toEqual([]);
});
