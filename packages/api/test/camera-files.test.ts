import { AsyncLocalStorage } from "node:async_hooks";
import { readFile, symlink } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { crc32 } from "node:zlib";
import * as api from "@hgm/shared/api/cameras";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import fc from "fast-check";
import sharp from "sharp";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { readExif } from "../src/services/cameras/formats/exif";
import {
  download,
  GPS_TAGS,
  hasFfmpeg,
  newCamera,
  picture,
  secondsAgo,
  type TestCamera,
  video,
} from "./support/cameras";
import { newTeam, type Team } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
let team: Team;
beforeAll(async () => void (team = await newTeam(server)));
const aCamera = (input = {}) => newCamera(server, team.admin, team.ground.id, input);

async function finished(camera: TestCamera) {
  const pending = async () => (await camera.media()).some(({ state }) => state === "pending");
  await expect.poll(pending, { timeout: 30_000 }).toBe(false);
  return camera.media();
}

function formOf(files: Record<string, Buffer>) {
  const form = new FormData();
  for (const [name, bytes] of Object.entries(files)) {
    form.append("file", new Blob([new Uint8Array(bytes)]), name);
  }
  return form;
}

/** A JPEG whose only tag is a maker note. */
async function withMakerNote(note: Buffer) {
  const tiff = Buffer.alloc(44);
  tiff.write("II*\0\x08", "latin1");
  for (const [at, tag, type, count, value] of [
    [8, 0x8769, 4, 1, 26],
    [26, 0x927c, 7, note.length, 44],
  ] as const) {
    [1, tag, type, count, 0, value].forEach((word, index) =>
      tiff.writeUInt16LE(word, at + index * 2),
    );
  }
  const segment = Buffer.concat([Buffer.from("\xff\xe1\0\0Exif\0\0", "latin1"), tiff, note]);
  segment.writeUInt16BE(segment.length - 2, 2);
  const plain = await picture();
  return Buffer.concat([plain.subarray(0, 2), segment, plain.subarray(2)]);
}

describe("a picture", () => {
  it("is kept as it came, timed in the camera's zone, and gets its copies", async () => {
    const camera = await aCamera({ timeZone: "Europe/Helsinki" });
    const original = await picture("2026-10-03T07:15:20");
    await camera.fromCard(original, "DCIM\\100MEDIA/IMG 01.JPG");
    const [media] = await finished(camera);
    expect(media).toMatchObject({
      kind: "image",
      fileName: "IMG 01.JPG",
      cameraTime: "2026-10-03T07:15:20",
      takenAt: "2026-10-03T04:15:20.000Z",
      state: "ready",
    });
    const byKey = await (await team.member.fetch("GET", `/media/${media!.key}`)).json();
    expect(await download(server, byKey.url)).toEqual(original);
    expect((await team.stranger.fetch("GET", `/media/${media!.key}`)).status).toBe(404);
    expect((await sharp(await download(server, media!.thumbUrl)).metadata()).format).toBe("webp");
  });

  it("is a repeat by its content, not its name, also when both come at once", async () => {
    const camera = await aCamera();
    const bytes = await picture();
    const receipts = await Promise.all([camera.send(bytes, "a.jpg"), camera.send(bytes, "b.jpg")]);
    expect(receipts.map(([receipt]) => receipt!.outcome).sort()).toEqual(["repeat", "stored"]);
    await camera.send(await picture(), "a.jpg");
    expect(await camera.media()).toHaveLength(2);
  });

  it("has GPS tags only in the original, which only admins get", async () => {
    const camera = await aCamera();
    const original = await picture(secondsAgo(5), GPS_TAGS);
    await camera.send(original);
    const [forAdmin] = await finished(camera);
    expect(await download(server, forAdmin!.originalUrl)).toEqual(original);
    const { items } = await team.member.call(api.listCameraMedia, { params: { id: camera.id } });
    const { originalUrl, downloadUrl, viewUrl, thumbUrl, key } = items[0]!;
    expect(originalUrl).toBeNull();
    const byKey = await (await team.member.fetch("GET", `/media/${key}`)).json();
    for (const url of [downloadUrl, viewUrl, thumbUrl, byKey.url]) {
      expect((await sharp(await download(server, url)).metadata()).exif).toBeUndefined();
    }
  });

  it.each([
    ["HyperFire", "\x01\xf1", 12, 22, 40],
    ["HyperFire 2", "RECONYXH2", 52, 62, 80],
  ])("is timed by a %s maker note", async (_, start, trigger, second, celsius) => {
    const note = Buffer.alloc(100);
    note.write(start, "latin1");
    note.write("T", trigger);
    [31, 8, 7, 4, 11, 2026].forEach((word, at) => note.writeUInt16LE(word, second + at * 2));
    note.writeInt16LE(-5, celsius);
    const camera = await aCamera();
    await camera.fromCard(await withMakerNote(note));
    expect(await camera.media()).toMatchObject([
      {
        cameraTime: "2026-04-11T07:08:31",
        timeSource: "makerNote",
        timeLapse: true,
        temperatureC: -5,
      },
    ]);
  });

  it("is shared as a copy when its position lies where a decoder does not look", async () => {
    const tagged = await picture(secondsAgo(5), GPS_TAGS);
    const png = await sharp(await picture())
      .png()
      .toBuffer();
    const tags = Buffer.concat([
      Buffer.from("eXIf"),
      (await sharp(tagged).metadata()).exif!.subarray(6),
    ]);
    const word = (value: number) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
    const chunk = [word(tags.length - 4), tags, word(crc32(tags))];
    const camera = await aCamera();
    for (const file of [
      Buffer.concat([png.subarray(0, -12), ...chunk, png.subarray(-12)]),
      Buffer.concat([await picture(secondsAgo(5)), tagged]),
      await picture(secondsAgo(5), { IFD0: { ImageDescription: "GPS:60.5,15.0" } }),
    ]) {
      const [{ mediaId }] = await camera.send(file);
      const media = (await camera.media()).find(({ id }) => id === mediaId)!;
      expect(await download(server, media.originalUrl)).toEqual(file);
      const shared = await download(server, media.downloadUrl);
      expect(shared.toString("latin1")).not.toMatch(/Exif|eXIf|GPS:/);
    }
  });

  it("arrives with a zeroed date, and tells the battery in its comment", async () => {
    const camera = await aCamera();
    await camera.send(
      await picture("0000-00-00T00:00:00", { IFD2: { UserComment: "MP=4,BP=50%" } }),
    );
    expect(await camera.media()).toMatchObject([{ cameraTime: null, timeSource: "receipt" }]);
    expect(await camera.status()).toMatchObject({ batteryPct: 50 });
  });

  it("never fails on its tags, however mangled", async () => {
    const { exif } = await sharp(await picture("2026-10-03T07:15:20", GPS_TAGS)).metadata();
    const damage = fc.array(fc.tuple(fc.nat(exif!.length - 1), fc.nat(255)), { maxLength: 12 });
    fc.assert(
      fc.property(damage, (changes) => {
        const block = Buffer.from(exif!);
        for (const [at, byte] of changes) block[at] = byte;
        const time = readExif(block).embedded?.time;
        expect(time === undefined || Date.parse(`${time}Z`) >= 0).toBe(true);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe.skipIf(!process.env.SAMPLES_DIR)("real cameras' pictures", () => {
  it("have the times that their sources list", async () => {
    const folder = join(process.env.SAMPLES_DIR!, "cameras");
    const sections = (await readFile(join(folder, "SOURCES.md"), "utf8")).split("\n## ").slice(1);
    const camera = await aCamera();
    const expected: Record<string, string | null> = {};
    for (const section of sections) {
      const name = section.split("\n")[0]!;
      const time = /DateTimeOriginal:.*`(\d+):(\d+):(\d+) ([\d:]+)`/.exec(section);
      expected[name] = time && `${time[1]}-${time[2]}-${time[3]}T${time[4]}`;
      await camera.fromCard(await readFile(join(folder, name)), name);
    }
    const media = await finished(camera);
    expect(Object.fromEntries(media.map((one) => [one.fileName, one.cameraTime]))).toEqual(
      expected,
    );
    expect(media.filter(({ state }) => state === "ready")).toHaveLength(10);
    expect((await camera.bursts()).filter(({ count }) => count > 1)).toMatchObject([{ count: 3 }]);
  });
});

describe("bad input", () => {
  it("is refused file by file, with a log line, while the rest arrives", async () => {
    const camera = await aCamera();
    const whole = await picture();
    const huge = Buffer.from(whole);
    huge.writeUInt32BE(0xea60ea60, huge.indexOf("\xff\xc0", 0, "latin1") + 5);
    const receipts = await camera.send(
      formOf({
        "cut.jpg": whole.subarray(0, -200),
        "empty.jpg": Buffer.alloc(0),
        "notes.jpg": Buffer.alloc(300_000, "no picture "),
        "drawing.svg": Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
        "huge.jpg": huge,
        "heavy.jpg": Buffer.concat([whole, Buffer.alloc(CAMERA_LIMITS.imageBytes)]),
        "älg.jpg": whole,
      }),
    );
    const reasons = [
      "cut_off",
      "cut_off",
      "not_media",
      "not_media",
      "too_many_pixels",
      "media_too_large",
    ];
    expect(receipts.map(({ reason }) => reason)).toEqual([...reasons, undefined]);
    expect((await camera.log()).map(({ reason }) => reason).reverse()).toEqual([...reasons, null]);
    expect(await camera.media()).toMatchObject([{ fileName: "älg.jpg" }]);
  });

  it.each(["png", "webp"] as const)("tells a whole %s from one that is cut off", async (format) => {
    const camera = await aCamera();
    const whole = await sharp(await picture())
      .toFormat(format)
      .toBuffer();
    const receipts = await camera.send(formOf({ cut: whole.subarray(0, -300), whole }));
    expect(receipts.map(({ outcome }) => outcome)).toEqual(["refused", "stored"]);
  });

  it("answers a 4xx when nothing could be used", async () => {
    const camera = await aCamera();
    await expect(camera.send(Buffer.from("hello"))).rejects.toMatchObject({ status: 415 });
    await expect(camera.send(Buffer.alloc(3_000_000, 7))).rejects.toMatchObject({ status: 415 });
    await expect(camera.send(new FormData())).rejects.toMatchObject({ code: "not_media" });
    const broken = await team.admin.fetch("POST", `/cameras/${camera.id}/card`, "--x\r\nbroken", {
      "content-type": "multipart/form-data; boundary=x",
    });
    expect(broken.status).toBe(400);
  });

  it.each(["application/octet-stream", "multipart/form-data; boundary=x"])(
    "keeps nothing of a link that drops within %s",
    async (type) => {
      const camera = await aCamera();
      const part = '--x\r\nContent-Disposition: form-data; name="f"; filename="a.jpg"\r\n\r\n';
      const socket = connect(Number(new URL(server.url).port), "127.0.0.1").resume();
      socket.write(
        `POST /cameras/${camera.id}/ingest HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${camera.ingestToken}\r\nContent-Type: ${type}\r\nContent-Length: 900000\r\n\r\n${type.includes("form") ? part : ""}`,
      );
      socket.end(await picture());
      await expect.poll(camera.log).toMatchObject([{ reason: "cut_off" }]);
      expect(await camera.media()).toEqual([]);
    },
  );

  it("takes a form's first hundred files", async () => {
    const camera = await aCamera();
    const report = Buffer.from("Battery:60%");
    const files = Array.from({ length: 102 }, (_, index) => [`${index}.txt`, report]);
    const receipts = await camera.send(formOf(Object.fromEntries(files)));
    expect(receipts).toHaveLength(101);
    expect(receipts[100]).toMatchObject({ reason: "too_many_files" });
  });

  it("refuses what would pass the allowance, and deletes nothing", async () => {
    const { admin, ground } = await newTeam(server);
    const camera = await newCamera(server, admin, ground.id);
    const first = await picture();
    await server.restart({ CAMERA_STORAGE_GB: String((first.length + 100) / 1e9) });
    await camera.send(first);
    await expect(camera.send(await picture())).rejects.toMatchObject({
      status: 413,
      code: "allowance_full",
    });
    expect(await camera.media()).toHaveLength(1);
    expect((await camera.log())[0]).toMatchObject({ reason: "allowance_full" });
    await server.restart();
  });
});

describe.skipIf(!hasFfmpeg)("a video", () => {
  it("is converted from AVI to an MP4 that can be scrubbed, with a poster", async () => {
    const camera = await aCamera();
    await camera.fromCard(await video("avi", "date=2026-10-03 07:15:20"));
    const [media] = await finished(camera);
    expect(media).toMatchObject({
      kind: "video",
      state: "ready",
      width: 320,
      cameraTime: "2026-10-03T07:15:20",
    });
    const mp4 = await download(server, media!.viewUrl);
    expect(mp4.includes("avcC")).toBe(true);
    expect(mp4.indexOf("moov")).toBeLessThan(mp4.indexOf("mdat"));
    const part = await fetch(new URL(media!.viewUrl!, server.url), {
      headers: { range: "bytes=10-19" },
    });
    expect(Buffer.from(await part.arrayBuffer())).toEqual(mp4.subarray(10, 20));
    expect((await sharp(await download(server, media!.thumbUrl)).metadata()).width).toBe(320);
  });

  it("waits for room when the disk fills up during its conversion", async () => {
    const { files, log } = server.ctx;
    const lend = files.withScratchFile;
    // The MP4 is the one scratch file that is asked for while another is in use.
    const inUse = new AsyncLocalStorage();
    const disk = vi.spyOn(files, "withScratchFile").mockImplementation((work) =>
      lend(async (path) => {
        if (inUse.getStore()) await symlink("/dev/full", path);
        return inUse.run(true, work, path);
      }),
    );
    const complaint = vi.spyOn(log, "error").mockImplementation(() => {});
    onTestFinished(() => [disk, complaint].forEach((spy) => spy.mockRestore()));
    const camera = await aCamera();
    await camera.send(await video("avi"));
    await expect.poll(() => complaint.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(0);
    disk.mockRestore();
    const retried = () => server.runJob("camera-videos").then(camera.media);
    await expect.poll(retried, { timeout: 30_000 }).toMatchObject([{ state: "ready" }]);
  });

  it.each(["avi", "mp4"] as const)("is refused when the %s is cut off", async (format) => {
    const camera = await aCamera();
    const cut = (await video(format)).subarray(0, -500);
    await expect(camera.send(cut)).rejects.toMatchObject({ code: "cut_off" });
  });

  it("plays without ffmpeg if MP4, and is else kept until ffmpeg comes", async () => {
    await server.restart({ PATH: "/nowhere" });
    const camera = await aCamera();
    const avi = await video("avi");
    const tagged = await video(
      "mp4",
      "creation_time=2026-10-03T07:15:20Z",
      "location=+60.5+015.0/",
    );
    await camera.fromCard(tagged);
    await camera.fromCard(avi);
    const [kept, mp4] = await finished(camera);
    expect(kept).toMatchObject({ state: "needsFfmpeg", viewUrl: null });
    expect(await download(server, kept!.downloadUrl)).toEqual(avi);
    expect(mp4).toMatchObject({ takenAt: "2026-10-03T05:15:20.000Z", durationS: 2 });
    const shown = await download(server, mp4!.viewUrl);
    expect([tagged.includes("loci"), shown.includes("loci")]).toEqual([true, false]);
    expect(shown).toHaveLength(tagged.length);

    await server.restart();
    const converted = await finished(camera);
    expect(converted.map(({ state }) => state)).toEqual(["ready", "ready"]);
    expect((await download(server, converted[1]!.viewUrl)).includes("loci")).toBe(false);
  });
});
