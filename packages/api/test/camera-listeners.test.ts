import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { connect, type Socket } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { connect as connectTls } from "node:tls";
import * as api from "@hgm/shared/api/cameras";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { MAX_CONNECTIONS_PER_ADDRESS } from "../src/gateways/camera-listeners/listener";
import {
  cameraMail,
  certificateIn,
  curlUpload,
  LISTENERS,
  newCamera,
  picture,
  secondsAgo,
  type TestCamera,
} from "./support/cameras";
import { newTeam, type Team } from "./support/people";
import { serverForFile } from "./support/server";

const folder = await mkdtemp(join(tmpdir(), "certificate-"));
const certificate = await certificateIn(folder);
const TLS = ["--ssl-reqd", "--cacert", certificate.CAMERA_TLS_CERT];
const server = serverForFile({ ...LISTENERS, SMTPS_PORT: "0", FTPS_PORT: "0", ...certificate });
let team: Team;
beforeAll(async () => void (team = await newTeam(server)));
afterAll(() => rm(folder, { recursive: true }));

const aCamera = (allowUnencrypted = true) =>
  newCamera(server, team.admin, team.ground.id, { allowUnencrypted });
const base64 = (text: string) => Buffer.from(text).toString("base64");
const reasonsOf = async (camera: TestCamera) => (await camera.log()).map(({ reason }) => reason);

const mailTo = ({ setup }: TestCamera, to: string, mail: string, ...options: string[]) =>
  curlUpload(
    mail,
    `smtp://127.0.0.1:${setup.smtp.port}`,
    "--mail-from",
    "cam@example.org",
    "--mail-rcpt",
    to,
    ...options,
  );
const mailAs = (camera: TestCamera, mail: string, ...options: string[]) =>
  mailTo(camera, "dummy@example.org", mail, "-u", camera.user, ...options);
const ftpAs = (camera: TestCamera, path: string, bytes: Buffer | string, ...options: string[]) =>
  curlUpload(
    bytes,
    `ftp://127.0.0.1:${camera.setup.ftp.port}/${path}`,
    "-u",
    camera.user,
    ...options,
  );

/** A firmware's own dialogue. `say` sends a line and resolves to the last line of the reply. */
function dialogueOn(socket: Socket, lineEnd: string) {
  socket.on("error", () => undefined);
  onTestFinished(() => void socket.destroy());
  const lines = createInterface(socket)[Symbol.asyncIterator]();
  const hear = async (): Promise<string> => {
    const { value = "closed" } = await lines.next();
    return /^\d{3}-|^ /.test(value) ? hear() : value;
  };
  const say = (line: string) => {
    socket.write(line + lineEnd);
    return hear();
  };
  return { socket, hear, say };
}

const TRUST = { host: "127.0.0.1", ca: await readFile(certificate.CAMERA_TLS_CERT) };

async function talkTo(port: number | null, lineEnd = "\r\n", tls?: "STARTTLS" | "implicit") {
  const socket =
    tls === "implicit" ? connectTls({ ...TRUST, port: port! }) : connect(port!, "127.0.0.1");
  const dialogue = dialogueOn(socket, lineEnd);
  await dialogue.hear();
  if (tls !== "STARTTLS") return dialogue;
  await dialogue.say("EHLO camera");
  await dialogue.say("STARTTLS");
  return dialogueOn(connectTls({ ...TRUST, socket }), lineEnd);
}

async function beginMail(camera: TestCamera, say: (line: string) => Promise<string>) {
  const envelope = ["MAIL FROM:<a@example.org>", `RCPT TO:<${camera.mailAddress}>`];
  for (const line of ["EHLO camera", ...envelope, "DATA"]) await say(line);
}

describe("mail", () => {
  it("comes from a camera that logs in unasked, to a dummy address, with bare line feeds", async () => {
    const camera = await aCamera();
    const { say } = await talkTo(camera.setup.smtp.port, "\n");
    await say("EHLO camera");
    await say("AUTH LOGIN");
    await say(base64(`${camera.setup.login}@example.org`));
    expect(await say(base64(camera.password.toUpperCase()))).toMatch(/^235/);
    await say("MAIL FROM:<camera@example.org>");
    await say("RCPT TO:<dummy@example.org>");
    await say("DATA");
    const mail = cameraMail({ "A_2026-10-03_07-15-20.jpeg": await picture() }, "Battery:60%");
    expect(await say(`${mail.replaceAll("\r\n", "\n")}.`)).toMatch(/^250/);
    expect(await camera.media()).toMatchObject([{ cameraTime: "2026-10-03T07:15:20" }]);
    expect(await camera.status()).toMatchObject({ batteryPct: 60 });
  });

  it.each([
    ["\n.\n", "STARTTLS"],
    ["\n.\r\n", "implicit"],
    ["\r\n.\n", undefined],
  ] as const)("may end in %j, twice on one connection (TLS: %s)", async (end, tls) => {
    const camera = await aCamera();
    const { port, tlsPort } = camera.setup.smtp;
    const { socket, say, hear } = await talkTo(tls === "implicit" ? tlsPort : port, "\n", tls);
    const bytes = await picture();
    const bare = `Content-Type: image/jpeg\nContent-Transfer-Encoding: base64\n\n${bytes.toString("base64")}`;
    for (const mail of [bare, cameraMail({ "2.jpeg": bytes })]) {
      await beginMail(camera, say);
      socket.write(mail + end);
      expect(await hear()).toMatch(/^250/);
    }
    expect(await say("QUIT")).toMatch(/^221/);
    expect((await camera.log()).map(({ outcome }) => outcome)).toEqual(["repeat", "stored"]);
  });

  it("does not end at a dot between bare line feeds when more follows", async () => {
    const camera = await aCamera();
    const { say } = await talkTo(camera.setup.smtp.port);
    await beginMail(camera, say);
    const mail = cameraMail({ "1.jpeg": await picture() }, "Hello\n.\nQUIT\nBattery:7%");
    expect(await say(`${mail}.`)).toMatch(/^250/);
    expect(await camera.status()).toMatchObject({ batteryPct: 7, mediaCount: 1 });
  });

  it("needs TLS, by STARTTLS or from the start, unless an admin allows otherwise", async () => {
    const camera = await aCamera(false);
    const mail = async () => cameraMail({ "1.jpeg": await picture() });
    expect((await mailAs(camera, await mail())).dialogue).toMatch(/535 This camera must use TLS/);
    expect((await mailTo(camera, camera.mailAddress, await mail())).ok).toBe(false);
    expect(await reasonsOf(camera)).toEqual(["unencrypted"]);
    expect((await mailAs(camera, await mail(), ...TLS, "--login-options", "AUTH=PLAIN")).ok).toBe(
      true,
    );
    const implicit = `smtps://127.0.0.1:${camera.setup.smtp.tlsPort}`;
    await curlUpload(await mail(), implicit, ...TLS, "--mail-rcpt", camera.mailAddress);
    expect(await camera.media()).toHaveLength(2);
  });

  it("is passed on by a maker's cloud to the camera's address, good files beside bad", async () => {
    const camera = await aCamera();
    const time = secondsAgo(300);
    const files = {
      "1.jpeg": await picture(),
      "2.jpeg": Buffer.from("oops"),
      "3.jpeg": await picture(),
    };
    const mail = cameraMail(files, "", [`Subject: ${time.replace("T", " ")} - North`]);
    expect((await mailTo(camera, camera.mailAddress.toUpperCase(), mail)).ok).toBe(true);
    expect(await camera.media()).toMatchObject([{ cameraTime: time }, { timeSource: "mail" }]);
    expect(await reasonsOf(camera)).toEqual([null, "not_media", null]);
  });

  const forwarded = (mails: string[], boundary = "outer") =>
    [
      `Subject: Fwd\r\nContent-Type: multipart/mixed; boundary="${boundary}"\r\n`,
      ...mails.map(
        (mail) =>
          `--${boundary}\r\nContent-Type: message/rfc822\r\nContent-Disposition: attachment; filename="a.eml"\r\n\r\n${mail}`,
      ),
      `--${boundary}--\r\n`,
    ].join("\r\n");

  it("may be forwarded as an attachment, and keeps its own time and report", async () => {
    const camera = await aCamera();
    const time = secondsAgo(300);
    const subject = [`Subject: ${time.replace("T", " ")}`];
    const mails = [
      cameraMail({ "1.jpeg": await picture() }, "Battery:52%", subject),
      cameraMail({ "2.jpeg": await picture() }, "", subject),
    ];
    expect((await mailAs(camera, forwarded(mails))).ok).toBe(true);
    expect(await camera.media()).toMatchObject([{ cameraTime: time }, { cameraTime: time }]);
    expect(await camera.status()).toMatchObject({ batteryPct: 52 });
  });

  it("is opened one forwarding deep, and its forwarded files count together", async () => {
    const camera = await aCamera();
    const bytes = await picture();
    const twice = forwarded([forwarded([cameraMail({ "1.jpeg": bytes })], "middle")]);
    expect((await mailAs(camera, twice)).ok).toBe(false);
    expect(await reasonsOf(camera)).toEqual(["not_media"]);

    const names = Array.from({ length: CAMERA_LIMITS.filesPerDelivery / 2 + 1 }, (_, n) => n);
    const half = cameraMail(Object.fromEntries(names.map((n) => [`${n}.jpeg`, bytes])));
    const last = cameraMail({ "last.jpeg": await picture() });
    expect((await mailAs(camera, forwarded([half, half, last]))).ok).toBe(true);
    expect((await reasonsOf(camera)).slice(0, 2)).toEqual(["too_many_files", null]);
    expect(await camera.media()).toHaveLength(1);
  });

  it("brings a picture whose part has no type, and is refused when its parts cannot be found", async () => {
    const camera = await aCamera();
    const mail = cameraMail({ "1.jpeg": await picture() });
    const untyped = mail
      .replace(/Content-Type: application.*\r\n/, "")
      .replace("attachment", "inline");
    expect((await mailAs(camera, untyped)).ok).toBe(true);
    expect(await camera.media()).toMatchObject([{ fileName: "1.jpeg" }]);
    const { dialogue } = await mailAs(camera, mail.replace('"part"', '"other"'));
    expect(dialogue).toMatch(/554 .*damaged/);
    expect(await reasonsOf(camera)).toEqual(["damaged", null]);
  });

  it("shows that the camera is alive when it holds only a link, which is not followed", async () => {
    const camera = await aCamera();
    const link = Object.values(server.agencies.env)[0];
    const mail = `Content-Type: text/html\r\n\r\n<img src="${link}"><p>Battery: <b>35%</b></p>\r\n`;
    expect((await mailTo(camera, camera.mailAddress, mail)).ok).toBe(true);
    expect(await camera.status()).toMatchObject({
      lastContactAt: expect.any(String),
      batteryPct: 35,
    });
    expect(await camera.log()).toMatchObject([{ door: "smtp", outcome: "report" }]);
    expect(server.agencies.requests).toEqual([]);
  });

  it("has only the start of its text read, and the picture after it still arrives", async () => {
    const camera = await aCamera();
    const mail = cameraMail(
      { "1.jpeg": await picture() },
      `Battery:41%\r\n${"a line\r\n".repeat(500_000)}`,
    );
    expect((await mailAs(camera, mail)).ok).toBe(true);
    expect(await camera.status()).toMatchObject({ batteryPct: 41, mediaCount: 1 });
  });

  it("is refused for other recipients and wrong passwords", async () => {
    const camera = await aCamera();
    const mail = cameraMail({ "1.jpeg": await picture() });
    expect((await mailTo(camera, "someone@example.org", mail)).dialogue).toMatch(/550 .*relays no/);
    expect((await mailAs({ ...camera, user: `${camera.setup.login}:wrong` }, mail)).ok).toBe(false);
    expect(await reasonsOf(camera)).toEqual(["camera_login"]);
  });

  it("is refused when oversized, announced or not, and when cut off", async () => {
    const camera = await aCamera();
    const large = cameraMail(
      { "1.jpeg": await picture() },
      "a line\r\n".repeat(CAMERA_LIMITS.mailBytes / 8),
    );
    expect((await mailAs(camera, large)).dialogue).toMatch(/552 A mail may be/);

    const { socket, say } = await talkTo(camera.setup.smtp.port);
    await beginMail(camera, say);
    expect(await say(`${large}.`)).toMatch(/^552/);
    await beginMail(camera, say);
    socket.end(cameraMail({ "1.jpeg": await picture() }));
    await expect.poll(() => reasonsOf(camera)).toEqual(["cut_off", "mail_too_large"]);
    expect(await camera.media()).toEqual([]);
  });
});

describe("FTP", () => {
  it("takes pictures into any folder, under a name that repeats, and the daily report", async () => {
    const camera = await aCamera();
    await ftpAs(camera, "cams/north/PICT0001.JPG", await picture(), "--ftp-create-dirs");
    await ftpAs(camera, "PICT0001.JPG", await picture(), "--disable-epsv");
    await ftpAs(
      camera,
      "Ridge%20%20-860946063660255-03102026071520-4-SYPR0067.JPG",
      await picture(),
    );
    await ftpAs(
      camera,
      "dailyreport.txt",
      "IMEI:860946063660255\r\nCSQ:31\r\nTemp:24℃\r\nBattery:60%",
    );
    expect((await camera.media()).map(({ cameraTime }) => cameraTime).sort()).toEqual([
      "2026-10-03T07:15:20",
      null,
      null,
    ]);
    expect(await camera.status()).toMatchObject({
      signalPct: 100,
      temperatureC: 24,
      batteryPct: 60,
    });
  });

  it("needs TLS on both connections, unless an admin allows otherwise", async () => {
    const camera = await aCamera(false);
    expect((await ftpAs(camera, "a.jpg", await picture())).dialogue).toMatch(
      /530 This camera must/,
    );
    const controlOnly = ["--ftp-ssl-control", ...TLS.slice(1)];
    expect((await ftpAs(camera, "a.jpg", await picture(), ...controlOnly)).ok).toBe(false);
    expect(await camera.media()).toEqual([]);

    const padded = Buffer.concat([await picture(), Buffer.alloc(3_000_000)]);
    expect(await ftpAs(camera, "a.jpg", padded, ...TLS)).toMatchObject({ ok: true });
    const implicit = `ftps://127.0.0.1:${camera.setup.ftp.tlsPort}/b.jpg`;
    expect(await curlUpload(await picture(), implicit, "-u", camera.user, ...TLS)).toMatchObject({
      ok: true,
    });
    expect((await camera.media()).map(({ bytes }) => bytes)).toContain(padded.length);
  });

  it("refuses a picture whose end never came", async () => {
    const camera = await aCamera();
    const { dialogue } = await ftpAs(camera, "a.jpg", (await picture()).subarray(0, -300));
    expect(dialogue).toMatch(/426 The file was cut off/);
    expect(await camera.log()).toMatchObject([
      { door: "ftp", reason: "cut_off", fileName: "a.jpg" },
    ]);
  });

  it("only uploads, and stops when the credentials are renewed", async () => {
    const camera = await aCamera();
    const { say, hear } = await talkTo(camera.setup.ftp.port);
    const transfer = async (command: string, bytes: Buffer) => {
      const data = connect(Number(/\|(\d+)\|/.exec(await say("EPSV"))![1]), "127.0.0.1");
      const closed = once(data, "close").catch(() => undefined);
      await say(command);
      data.resume().end(bytes);
      await closed;
      return hear();
    };
    expect(await say("PASV")).toMatch(/^530/);
    await say(`USER ${camera.setup.login}`);
    await say(`PASS ${camera.password}`);
    expect(await say("SYST")).toMatch(/^215/);
    expect(await transfer("STOR a.jpg", await picture())).toMatch(/^226/);
    expect(await transfer("LIST", Buffer.alloc(0))).toMatch(/^226/);
    expect([await say("RETR a.jpg"), await say("DELE a.jpg")]).toEqual(
      Array(2).fill("550 This server only takes uploads"),
    );

    const fresh = await team.admin.call(api.renewCameraSecrets, { params: { id: camera.id } });
    expect(await transfer("STOR b.jpg", await picture())).toMatch(/^550 Wrong login/);
    await expect(camera.send(await picture())).rejects.toMatchObject({ status: 401 });
    expect((await mailTo(camera, camera.mailAddress, "Subject: hello\r\n\r\n")).ok).toBe(false);
    await ftpAs(
      { ...camera, user: `${camera.setup.login}:${fresh.password}` },
      "c.jpg",
      await picture(),
    );
    expect((await camera.media()).map(({ fileName }) => fileName)).toEqual(["c.jpg", "a.jpg"]);
  });

  it("hangs up after three wrong passwords, and on an endless line", async () => {
    const { setup } = await aCamera();
    const guesser = await talkTo(setup.ftp.port);
    for (const guess of ["a", "b", "c"]) expect(await guesser.say(`PASS ${guess}`)).toMatch(/^530/);
    expect(await guesser.hear()).toBe("closed");
    expect(await (await talkTo(setup.ftp.port)).say("A".repeat(5000))).toMatch(/^500/);
  });
});

it.each(["smtp", "ftp"] as const)(
  "gives one address only its share of %s connections",
  async (way) => {
    await server.restart();
    const { port } = (await aCamera()).setup[way];
    const callers = await Promise.all(
      Array.from({ length: MAX_CONNECTIONS_PER_ADDRESS + 1 }, () => talkTo(port)),
    );
    const replies = await Promise.all(callers.map(({ say }) => say("NOOP")));
    expect(replies.filter((reply) => reply === "closed")).toHaveLength(1);
  },
);
