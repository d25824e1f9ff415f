import { execFileSync, spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import fc from "fast-check";
import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { media } from "../src/db/schema/media";
import { fileKeyOf } from "../src/services/media/records";
import { parseRange } from "../src/services/media/serve-file";
import { signedUrl, URL_PERIOD_MS } from "../src/services/media/signed-url";
import { UNATTACHED_KEPT_MS } from "../src/services/media/sweep";
import { MAX_UNATTACHED_BYTES } from "../src/services/media/upload";
import { jpegOf, TINY_PDF, wavOf } from "./support/media-files";
import { newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
const MB = 2 ** 20;
let anna;
beforeEach(async () => void (anna = await newPerson(server)));
afterEach(() => vi.restoreAllMocks());

const upload = (body) => anna.call(uploadMedia, { body });
const urlOf = async (key) => (await anna.call(getMediaLink, { params: { key } })).url;
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const stored = async (body) => bytesAt(await urlOf((await upload(body)).key));
const scratch = () => readdirSync(join(server.env.DATA_DIR, "media", ".scratch"));

describe("photos", () => {
  test("are turned upright, cut to 1,600 px and stripped of their position", async () => {
    const half = { create: { width: 2000, height: 3000, channels: 3, background: "white" } };
    const sideways = await sharp(await jpegOf(4000, 3000))
      .composite([{ input: half, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "60/1 30/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect((await sharp(sideways).metadata()).exif).toBeDefined();

    const photo = await stored(sideways);

    const { width, height, exif, xmp, orientation } = await sharp(photo).metadata();
    expect([width, height]).toEqual([1200, 1600]);
    expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
    const topRight = sharp(photo).extract({ left: 1190, top: 5, width: 1, height: 1 });
    expect((await topRight.raw().toBuffer())[0]).toBeGreaterThan(240);
  });

  test.each(["png", "webp", "gif", "tiff"])("come as %s too, whatever they claim", async (type) => {
    const file = await sharp(await jpegOf())
      .toFormat(type)
      .toBuffer();
    const reply = await anna.fetch("POST", "/media", file, { "content-type": "application/pdf" });
    expect(await reply.json()).toMatchObject({ contentType: "image/jpeg", width: 64, height: 48 });
  });

  test("with too many pixels are refused before they are decoded", async () => {
    const claim = await jpegOf();
    const frame = claim.indexOf(Buffer.from([0xff, 0xc0]));
    claim.writeUInt32BE(0x3fff3fff, frame + 5);
    await expect(upload(claim)).rejects.toMatchObject({ status: 413, code: "file_too_large" });
  });

  test("that must be decoded whole have a lower limit", async () => {
    const create = { width: 5001, height: 5000, channels: 3, background: "green" } as const;
    const jpeg = (progressive: boolean) => sharp({ create }).jpeg({ progressive }).toBuffer();
    expect(await upload(await jpeg(false))).toMatchObject({ width: 1600 });
    await expect(upload(await jpeg(true))).rejects.toThrow("more than 25 megapixels");
  });

  test.skipIf(!process.env.SAMPLES_DIR)("from real cameras are all taken", async () => {
    const folder = join(process.env.SAMPLES_DIR, "cameras");
    for (const name of readdirSync(folder).filter((name) => name.endsWith(".jpg"))) {
      const photo = await sharp(await stored(readFileSync(join(folder, name)))).metadata();
      expect(Math.max(photo.width, photo.height), name).toBeLessThanOrEqual(1600);
      expect(photo.exif, name).toBeUndefined();
    }
  });
});

describe("sound", () => {
  test("is measured, and refused beyond a minute", async () => {
    expect(await upload(wavOf(60.4))).toMatchObject({ kind: "audio", durationS: 60 });
    await expect(upload(wavOf(62))).rejects.toMatchObject({
      code: "voice_too_long",
      message: "The recording lasts 62 s. The limit is 60 s.",
    });
  });

  describe.skipIf(spawnSync("ffmpeg", ["-version"]).error)("as recorders write it", () => {
    function encoded(name, options) {
      const path = join(server.env.DATA_DIR, name);
      execFileSync("ffmpeg", [..."-v error -y -f lavfi -i sine=d=3".split(" "), ...options, path]);
      return readFileSync(path);
    }

    test.each([
      ["iphone.m4a", [], "audio/mp4"],
      ["android.mp4", ["-brand", "mp42", "-ar", "22050"], "audio/mp4"],
      ["browser.mp3", ["-write_xing", "0", "-id3v2_version", "0", "-ar", "22050"], "audio/mpeg"],
      ["plain.aac", [], "audio/aac"],
    ])("%s is taken", async (name, options, contentType) => {
      const note = await upload(encoded(name, options));
      expect(note.contentType).toBe(contentType);
      expect(note.durationS).toBeCloseTo(3, 0);
    });

    test.each([
      ["opus.webm", []],
      ["opus.ogg", ["-c:a", "libopus"]],
      ["lossless.m4a", ["-c:a", "alac"]],
      ["video.mp4", ["-f", "lavfi", "-i", "color=d=1:s=32x32"]],
    ])("%s is refused, since not every phone would play it", async (name, options) => {
      await expect(upload(encoded(name, options))).rejects.toMatchObject({ status: 415 });
    });
  });
});

describe("bad uploads", () => {
  const noise = { width: 300, height: 300, channels: 3, background: "red" };
  test.each([
    ["nothing", () => Buffer.alloc(0), 400, "empty_file"],
    ["a page", () => Buffer.from("<html><script>alert(1)</script>"), 415, "unsupported_file"],
    ["an SVG", () => Buffer.from('<?xml version="1.0"?><svg/>'), 415, "unsupported_file"],
    ["half a PDF", () => TINY_PDF.subarray(0, 30), 400, "damaged_file"],
    ["a WAV's first bytes", () => wavOf(1).subarray(0, 20), 400, "damaged_file"],
    [
      "half a photo",
      async () => {
        const create = { ...noise, noise: { type: "gaussian", mean: 128, sigma: 30 } };
        return (await sharp({ create }).jpeg().toBuffer()).subarray(0, 5000);
      },
      400,
      "damaged_file",
    ],
    [
      "13 MB of sound",
      () => Buffer.concat([wavOf(1), Buffer.alloc(13 * MB)]),
      413,
      "file_too_large",
    ],
  ])("%s is refused with the cause", async (_, make, status, code) => {
    await expect(upload(await make())).rejects.toMatchObject({ status, code });
    expect(scratch()).toEqual([]);
  });

  test("damage anywhere in a file never makes the server fail", async () => {
    const files = [await jpegOf(), wavOf(0.05), TINY_PDF];
    const damage = fc.tuple(fc.constantFrom(...files), fc.nat(200), fc.nat(255), fc.nat(900));
    const run = fc.asyncProperty(damage, async ([file, at, byte, length]) => {
      const broken = Buffer.from(file.subarray(0, length));
      broken[at] = byte;
      expect([201, 400, 413, 415]).toContain((await anna.fetch("POST", "/media", broken)).status);
    });
    await fc.assert(run, { seed: 7, numRuns: 80 });
  });

  function openUpload(headers = {}) {
    const authorization = `Bearer ${anna.accessToken}`;
    const call = request(`${server.url}/media`, {
      method: "POST",
      headers: { authorization, ...headers },
    });
    call.on("error", () => {});
    return { call, status: new Promise((done) => call.on("response", (r) => done(r.statusCode))) };
  }

  test.each([
    ["says its length", { "content-length": 31 * MB }, 1],
    ["does not", {}, 31 * MB],
  ])("an oversized body that %s is refused before its end", async (_, headers, sent) => {
    const { call, status } = openUpload(headers);
    call.write(Buffer.alloc(sent));
    expect(await status).toBe(413);
    call.destroy();
    expect(scratch()).toEqual([]);
  });

  test("one that breaks off leaves nothing behind", async () => {
    const { call } = openUpload({ "content-length": MB });
    call.write(randomBytes(1000));
    await expect.poll(scratch).toHaveLength(1);
    call.destroy();
    await expect.poll(scratch).toEqual([]);
  });

  test.skipIf(!existsSync("/dev/full"))("a full disk is named, and passes", async () => {
    vi.spyOn(server.ctx.files, "withScratchFile").mockImplementationOnce((to) => to("/dev/full"));
    await expect(upload(TINY_PDF)).rejects.toMatchObject({ status: 507, code: "storage_full" });
    expect(await stored(TINY_PDF)).toEqual(TINY_PDF);
  });

  test("a user cannot fill the disk with files that belong to nothing", async () => {
    const row = { key: "big.pdf", kind: "pdf", uploaderId: anna.id, touchedAt: new Date() };
    await server.ctx.db.insert(media).values({ ...row, size: MAX_UNATTACHED_BYTES });
    await expect(upload(TINY_PDF)).rejects.toMatchObject({ code: "too_many_uploads" });
  });
});

describe("signed URLs", () => {
  test("serve ranges, as an iPhone's player needs", async () => {
    const note = wavOf(1);
    const url = await urlOf((await upload(note)).key);
    const ranged = (range) => fetch(url, { headers: { range } });

    const part = await ranged("bytes=10-19");
    expect([part.status, part.headers.get("content-range")]).toEqual([206, "bytes 10-19/8044"]);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(note.subarray(10, 20));
    expect(Buffer.from(await (await ranged("bytes=-4")).arrayBuffer())).toEqual(note.subarray(-4));
    expect((await ranged("bytes=8044-")).status).toBe(416);
    const { headers } = await fetch(url, { method: "HEAD" });
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-length": "8044",
      "content-type": "audio/wav",
      "accept-ranges": "bytes",
    });
  });

  test("any Range is ignored, refused or within the file", () => {
    const bound = fc.oneof(fc.constant(""), fc.nat(30), fc.constant("9".repeat(400)));
    const run = fc.property(bound, bound, fc.nat(20), (first, last, size) => {
      const range = parseRange(`bytes=${first}-${last}`, size);
      if (typeof range !== "object") return true;
      return range.start >= 0 && range.start <= range.end && range.end < size;
    });
    fc.assert(run, { seed: 1, numRuns: 1000 });
  });

  test("cannot be altered, and expire", async () => {
    const url = await urlOf((await upload(TINY_PDF)).key);
    const other = await urlOf((await upload(TINY_PDF)).key);
    const claimOf = (address) => address.split("/files/")[1].split(".")[0];

    for (const forged of [url.replace(claimOf(url), claimOf(other)), `${url}x`, url.slice(0, -4)])
      expect((await fetch(forged)).status).toBe(404);
    server.clock.advance(URL_PERIOD_MS - 60_000);
    expect((await fetch(url)).status).toBe(200);
    server.clock.advance(URL_PERIOD_MS + 60_000);
    expect(await (await fetch(url)).json()).toMatchObject({ error: "link_expired" });
  });

  test("keep a download's name as text", async () => {
    const { key } = await upload(TINY_PDF);
    const url = signedUrl(server.ctx, fileKeyOf(key), { downloadAs: 'Älg"\r\nX: 1.pdf' });
    const { headers } = await fetch(url);
    expect(headers.get("content-disposition")).toContain("%C3%84lg");
    expect(headers.get("x")).toBeNull();
  });
});

test("an upload that is never attached is swept, but not before its time", async () => {
  const { key } = await upload(TINY_PDF);
  server.clock.advance(UNATTACHED_KEPT_MS - 60_000);
  await server.runJob("media-sweep");
  expect(await bytesAt(await urlOf(key))).toEqual(TINY_PDF);

  server.clock.advance(120_000);
  await server.runJob("media-sweep");

  await expect(urlOf(key)).rejects.toMatchObject({ status: 404 });
  expect(await server.ctx.files.sizeOf(fileKeyOf(key))).toBeNull();
});
