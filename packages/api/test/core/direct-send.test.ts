import { expect, it } from "vitest";
import { huntRoom } from "../../src/realtime/audience";
import { sendDirect } from "../../src/realtime/direct-send";
import { sendHere } from "../../src/realtime/local-sockets";
import { newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

it.each([[["websocket"]], [["polling"]], [["polling", "websocket"]]] as const)(
  "keeps texts of any length whole and in order with other events, over %j",
  async (transports) => {
    const { member, hunt } = await newTeam(server);
    const socket = await member.connect({ transports: [...transports] });
    if (socket.io.engine.transport.name !== transports.at(-1))
      await new Promise((resolve) => socket.io.engine.once("upgrade", resolve));
    await socket.emitWithAck("join", { huntId: hunt.id });

    const room = huntRoom(hunt.id);
    // Each way of giving a frame's length, and a queue that is empty, busy and waiting.
    const texts = ["å", "b".repeat(200), "c", "d", "e".repeat(70_000), "f"];
    texts.forEach((payload, index) => {
      if (index === 2 || index === 3)
        sendHere(server.ctx, { rooms: [room], name: "text", payload });
      else sendDirect(server.ctx, room, "text", payload);
    });
    await expect.poll(() => socket.heard("text")).toEqual(texts);
  },
);

it("follows who joins and leaves the room", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const send = (text: string) => sendDirect(server.ctx, huntRoom(hunt.id), "text", text);
  const first = await admin.join(hunt.id);
  send("one");
  const second = await member.join(hunt.id);
  send("two");
  await first.emitWithAck("leave", { huntId: hunt.id });
  send("three");
  await expect.poll(() => second.heard("text")).toEqual(["two", "three"]);
  await first.emitWithAck("leave", { huntId: hunt.id });
  expect(first.heard("text")).toEqual(["one", "two"]);
});
