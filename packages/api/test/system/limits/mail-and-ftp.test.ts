import { connect } from "node:net";
import { createInterface } from "node:readline";
import { expect, onTestFinished } from "vitest";
import { cameraMail, curlUpload, LISTENERS, newCamera, picture } from "../../support/cameras";
import { KB, MB, padded, times, tryLimits } from "../../support/limit-trials";

const cameraOf = ({ server, admin, ground }) =>
  newCamera(server, admin, ground.id, { allowUnencrypted: true });

/** `greeting`, and what `say` resolves to, is the reply's code, or "closed". */
async function dial(port, localAddress = "127.0.0.1") {
  const socket = connect({ host: "127.0.0.1", port, localAddress });
  onTestFinished(() => void socket.destroy());
  const lines = createInterface(socket.on("error", () => {}))[Symbol.asyncIterator]();
  const hear = () =>
    lines.next().then(
      ({ value }) => value?.slice(0, 3) ?? "closed",
      () => "closed",
    );
  const say = (line) => (socket.write(`${line}\r\n`), hear());
  return { greeting: await hear(), hear, say, hangUp: () => say("QUIT").then(hear) };
}

async function tryConnections(bench, most, addressOf) {
  const { smtp, ftp } = (await cameraOf(bench)).setup;
  for (const { port } of [smtp, ftp]) {
    const calls = await Promise.all(times(most, (index) => dial(port, addressOf(index))));
    expect(new Set(calls.map(({ greeting }) => greeting))).toEqual(new Set(["220"]));
    expect(await (await dial(port, addressOf(most))).say("NOOP")).toBe("closed");
    await Promise.all(calls.map(({ hangUp }) => hangUp()));
  }
}

/** Says each line in turn, and resolves to the replies. */
async function dialogue(port, lines) {
  const { say } = await dial(port);
  const replies = [];
  for (const line of lines) replies.push(await say(line));
  return replies;
}

const ftpPortOf = async (bench) => (await cameraOf(bench)).setup.ftp.port;
const opening = ["HELO camera", "MAIL FROM:<camera@example.org>"];

async function post({ mailAddress, setup }, mail) {
  const lines = [...opening, `RCPT TO:<${mailAddress}>`, "DATA", `${mail}.`];
  return (await dialogue(setup.smtp.port, lines)).at(-1);
}

async function pastMail(bench, limit, mailOf) {
  const camera = await cameraOf(bench);
  expect(await post(camera, mailOf(limit))).toBe("250");
  return post(camera, mailOf(limit + 1));
}

/** So many bytes, in lines that may also continue a header. */
const linesOf = (bytes) => `${" x".repeat(400)}\r\n`.repeat(bytes / 802).padStart(bytes);

tryLimits(
  "Mail and FTP",
  {
    // All of 127.0.0.0/8 is this machine's own.
    "Connections to a listener": (bench, most) =>
      tryConnections(bench, most, (index) => `127.0.0.${10 + Math.floor(index / 25)}`),

    "Of those, from one address": (bench, most) => tryConnections(bench, most, () => "127.0.0.2"),

    async "A mail"(bench, mb) {
      const mail = cameraMail({ "a.jpg": await picture() });
      return pastMail(bench, mb * MB, (bytes) => mail + linesOf(bytes - mail.length));
    },

    async "Files in a mail"(bench, most) {
      const camera = await cameraOf(bench);
      const files = await Promise.all(
        times(most + 1, async (index) => [`${index}.jpg`, await picture()]),
      );
      expect(await post(camera, cameraMail(Object.fromEntries(files)))).toBe("250");
      expect((await camera.status()).mediaCount).toBe(most);
      expect((await camera.log())[0].reason).toBe("too_many_files");
    },

    "Parts of a mail": (bench, most) =>
      pastMail(bench, most, (count) => {
        // The mail itself is one, and its text another.
        const more = "--part\r\n\r\nBattery:80%\r\n".repeat(count - 2);
        return cameraMail({}).replace("--part--", `${more}--part--`);
      }),

    "A mail's headers": (bench, kb) =>
      pastMail(
        bench,
        kb * KB,
        (bytes) => `Comments:${linesOf(bytes - "Comments:\r\n".length)}\r\nHello\r\n`,
      ),

    async "A picture sent by FTP"(bench, mb) {
      const [camera, file] = [await cameraOf(bench), await picture()];
      const address = `ftp://127.0.0.1:${camera.setup.ftp.port}/`;
      const send = (bytes) => curlUpload(padded(file, bytes), address, "-u", camera.user);
      expect((await send(mb * MB)).ok).toBe(true);
      return /^< (5\d\d)/m.exec((await send(mb * MB + 1)).dialogue)?.[1];
    },

    async "Recipients of a mail"(bench, most) {
      const { mailAddress, setup } = await cameraOf(bench);
      const recipients = times(most + 1, (index) => `RCPT TO:<${mailAddress}${index}>`);
      const replies = await dialogue(setup.smtp.port, [...opening, ...recipients]);
      expect(replies.at(-2)).toBe("250");
      return replies.at(-1);
    },

    async "An FTP command"(bench, bytes) {
      const lines = [bytes, bytes + 1].map((size) => "NOOP".padEnd(size - 2));
      const [taken, refusal, after] = await dialogue(await ftpPortOf(bench), [...lines, "NOOP"]);
      expect([taken, after]).toEqual(["200", "closed"]);
      return refusal;
    },

    async "FTP commands before a login"(bench, most) {
      const replies = await dialogue(
        await ftpPortOf(bench),
        times(most + 2, () => "NOOP"),
      );
      expect([replies[most - 1], replies[most + 1]]).toEqual(["200", "closed"]);
      return replies[most];
    },

    async "Wrong FTP logins"(bench, most) {
      const camera = await cameraOf(bench);
      const { port } = camera.setup.ftp;
      const replies = await dialogue(
        port,
        times(most + 1, () => "PASS a guess"),
      );
      expect(replies).toEqual([...times(most, () => "530"), "closed"]);
      const upload = curlUpload(await picture(), `ftp://127.0.0.1:${port}/`, "-u", camera.user);
      expect((await upload).ok).toBe(true);
    },
  },
  () => LISTENERS,
);
