import { connect } from "node:net";
import { createInterface } from "node:readline";
import { expect, onTestFinished } from "vitest";
import { cameraMail, curlUpload, LISTENERS, newCamera, picture } from "../../support/cameras";
import { MB, times, tryLimits } from "../../support/limit-trials";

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

tryLimits(
  "Mail and FTP",
  {
    // All of 127.0.0.0/8 is this machine's own.
    "Connections to a listener": (bench, most) =>
      tryConnections(bench, most, (index) => `127.0.0.${10 + Math.floor(index / 25)}`),

    "Of those, from one address": (bench, most) => tryConnections(bench, most, () => "127.0.0.2"),

    async "A mail"(bench, mb) {
      const camera = await cameraOf(bench);
      const mail = cameraMail({ "a.jpg": await picture() });
      const send = async (bytes) => {
        const filler = `${" ".repeat(998)}\r\n`.repeat(bytes / 1000).slice(mail.length - bytes);
        const lines = [...opening, `RCPT TO:<${camera.mailAddress}>`, "DATA"];
        const whole = mail + filler.padStart(bytes - mail.length);
        return (await dialogue(camera.setup.smtp.port, [...lines, `${whole}.`])).at(-1);
      };
      expect(await send(mb * MB)).toBe("250");
      expect(await camera.media()).toHaveLength(1);
      return send(mb * MB + 1);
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
