/** Camera files of our own making, and the real clients that deliver them. */
import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import * as api from "@hgm/shared/api/cameras";
import { createClient } from "@hgm/shared/api/client";
import { wallTimeAt } from "@hgm/shared/rules/cameras/wall-clock";
import type { CameraInput } from "@hgm/shared/schemas/cameras";
import sharp, { type Exif } from "sharp";
import type { Person } from "./people";

const run = promisify(execFile);

export const ZONE = "Europe/Stockholm";

/** What a correct camera clock in ZONE showed so many seconds ago. */
export const secondsAgo = (seconds: number) => wallTimeAt(ZONE, Date.now() - seconds * 1000);

/** A small JPEG like no other, taken at `time` by the camera's clock. */
export function picture(time?: string, exif: Exif = {}) {
  const pixels = sharp(randomBytes(32 * 24 * 3), { raw: { width: 32, height: 24, channels: 3 } });
  const IFD2 = {
    ...exif.IFD2,
    DateTimeOriginal: time?.replaceAll("-", ":").replace("T", " ") ?? "",
  };
  return (time ? pixels.withExif({ ...exif, IFD2 }) : pixels).resize(320).jpeg().toBuffer();
}

export const GPS_TAGS = {
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "60/1 30/1 0/1",
    GPSLongitudeRef: "E",
    GPSLongitude: "15/1 0/1 0/1",
  },
};

export async function withTempFile<Result>(work: (path: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), "camera-"));
  return work(join(folder, "file")).finally(() => rm(folder, { recursive: true }));
}

export const hasFfmpeg = await run("ffmpeg", ["-version"]).then(
  () => true,
  () => false,
);

/** Two seconds as cameras record them: Motion JPEG with PCM sound in AVI, or H.264 in MP4. */
export function video(format: "avi" | "mp4", ...tags: string[]) {
  const codecs = format === "avi" ? "mjpeg -c:a pcm_s16le" : "libx264 -pix_fmt yuv420p -c:a aac";
  const args = `-v error -f lavfi -i testsrc=size=320x240:rate=10 -f lavfi -i sine -t 2 -c:v ${codecs} -f ${format}`;
  return withTempFile(async (path) => {
    await run("ffmpeg", [...args.split(" "), ...tags.flatMap((tag) => ["-metadata", tag]), path]);
    return readFile(path);
  });
}

/** A self-signed certificate for 127.0.0.1, as the settings that name it. */
export async function certificateIn(folder: string) {
  const [cert, key] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const args =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=cameras -addext subjectAltName=IP:127.0.0.1";
  await run("openssl", [...args.split(" "), "-out", cert, "-keyout", key]);
  return { CAMERA_TLS_CERT: cert, CAMERA_TLS_KEY: key };
}

export const LISTENERS = { SMTP_PORT: "0", FTP_PORT: "0", FTP_PASSIVE_PORTS: "21000-29999" };

/** Uploads with curl. `dialogue` holds the server's replies. */
export function curlUpload(content: Buffer | string, url: string, ...options: string[]) {
  return withTempFile(async (path) => {
    await writeFile(path, content);
    const args = ["-sSv", "--noproxy", "*", "--max-time", "60", "-T", path, ...options, url];
    return run("curl", args).then(
      ({ stderr }) => ({ ok: true, dialogue: stderr }),
      ({ stderr }: { stderr: string }) => ({ ok: false, dialogue: stderr }),
    );
  });
}

/** A mail as a Suntek writes it: no date, no type for the picture, and its name in `file_name`. */
export function cameraMail(files: Record<string, Buffer>, text = "", headers: string[] = []) {
  const parts = Object.entries(files).flatMap(([name, bytes]) => [
    "--part",
    "Content-Type: application/octet-stream",
    "Content-Transfer-Encoding: base64",
    `Content-Disposition: attachment; file_name="${name}"`,
    "",
    bytes.toString("base64").replace(/.{76}/g, "$&\r\n"),
  ]);
  const textPart = ["--part", "Content-Type: text/plain; charset=utf-8", "", text];
  const type = 'Content-Type: multipart/mixed; boundary="part"';
  return [...headers, type, "", ...textPart, ...parts, "--part--", ""].join("\r\n");
}

export async function newCamera(
  { url }: { url: string },
  admin: Pick<Person, "call">,
  groundId: string,
  input: Partial<CameraInput> = {},
) {
  const onGround = { id: groundId };
  const body = { name: "Salt lick", timeZone: ZONE, ...input };
  const camera = await admin.call(api.addCamera, { params: onGround, body });
  const params = { id: camera.id };
  const device = createClient({ baseUrl: url, token: () => camera.ingestToken });
  const setup = await admin.call(api.getCameraSetup, { params });
  return {
    ...camera,
    setup,
    user: `${setup.login}:${camera.password}`,
    /** Resolves to the receipts. */
    send: async (body: Buffer | FormData, fileName?: string) =>
      (await device.call(api.ingestCameraFiles, { params, body, query: { fileName } })).items,
    fromCard: async (body: Buffer, fileName?: string) =>
      (await admin.call(api.uploadCardFiles, { params, body, query: { fileName } })).items,
    media: async () => (await admin.call(api.listCameraMedia, { params })).items,
    log: async () => (await admin.call(api.listDeliveries, { params })).items,
    bursts: async () =>
      (await admin.call(api.listBursts, { params: onGround, query: { cameraId: camera.id } }))
        .items,
    status: async (person = admin) =>
      (await person.call(api.listCameras, { params: onGround })).items.find(
        ({ id }) => id === camera.id,
      )!,
  };
}

export type TestCamera = Awaited<ReturnType<typeof newCamera>>;

export async function download(server: { url: string }, address: string | null) {
  const response = await fetch(new URL(address!, server.url));
  if (!response.ok) throw new Error(`The file answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
