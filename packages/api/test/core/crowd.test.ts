/** Many phones that connect at once, as after a restart. */
import { once } from "node:events";
import { connect } from "node:net";
import { expect, it } from "vitest";
import { newHunters } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

it("answers every call of a crowd, beside connections that are reset or say nothing", async () => {
  const [hunter] = await newHunters(server, 1);
  const { hostname, port } = new URL(server.url);
  const idlers = Array.from({ length: 100 }, () => connect(Number(port), hostname));
  const resets = idlers
    .slice(50)
    .map((one) => once(one, "connect").then(() => one.resetAndDestroy()));
  // A long body has begun to come before its connection is served.
  const padding = "x".repeat(200_000);
  const replies = await Promise.all(
    Array.from({ length: 300 }, (_, index) =>
      index % 30
        ? hunter.fetch("GET", "/me")
        : hunter.fetch("PATCH", "/me", { padding, displayName: "Anna" }),
    ),
  );
  await Promise.all(resets);
  for (const one of idlers) one.destroy();
  const users = await Promise.all(replies.map((reply) => reply.json()));
  expect(users.map(({ id }) => id)).toEqual(Array(300).fill(hunter.id));
});

it("lets a few catch up at once, and gives a crowd turns", async () => {
  const hunters = await newHunters(server, 5);
  const sockets = await Promise.all(
    hunters.flatMap((hunter) => Array.from({ length: 60 }, () => hunter.connect())),
  );
  const turnOf = async (socket) => (await socket.emitWithAck("turn", {})).waitMs;
  const { now } = server.clock;
  const stoppedAt = now();
  server.clock.now = () => stoppedAt;
  const waits = [];
  for (const socket of sockets) waits.push(await turnOf(socket));
  const again = await turnOf(sockets[200]);
  server.clock.now = now;
  expect(waits.slice(0, 200)).toEqual(Array(200).fill(0));
  expect(waits.slice(200, 203)).toEqual([30_000, 30_006, 30_012]);
  expect(again).toBe(30_000);

  server.clock.aheadMs = 60_000;
  expect(await turnOf(await hunters[0].connect())).toBe(0);
});
