import { once } from "node:events";
import { getMe, logIn } from "@hgm/shared/api/auth";
import { expect } from "vitest";
import {
  KB,
  MB,
  outcomeOf,
  padded,
  pastCount,
  pastSize,
  times,
  tryLimits,
} from "../../support/limit-trials";
import { BOUNDARY, PASSWORD, personOf } from "../../support/people";
import { tryEndlessBodies } from "./endless-bodies";
import { tryFaultyLists, tryFieldLimits } from "./fields";

tryLimits("Calls", {
  "A JSON body": ({ admin }, mb) =>
    pastSize(mb * MB, (bytes) => admin.fetch("POST", "/dogs", padded({ name: "Tass" }, bytes))),

  "A body with a drawing": ({ admin }, mb) =>
    pastSize(mb * MB, (bytes) =>
      admin.fetch("POST", "/grounds", padded({ name: "Åsen", boundary: BOUNDARY }, bytes)),
    ),

  "A body with a password or a refresh token": ({ admin }, kb) =>
    pastSize(kb * KB, (bytes) =>
      admin.fetch(
        "POST",
        "/auth/login",
        padded({ email: admin.user.email, password: PASSWORD }, bytes),
      ),
    ),

  "Lists and objects inside each other": ({ admin }, depth) =>
    pastSize(depth, (size) => {
      const lists = "[".repeat(size - 1) + "]".repeat(size - 1);
      return admin.fetch("POST", "/dogs", `{"name": "\\"[{\\\\", "unknown": ${lists}}`);
    }),

  "Lists and objects in a body": ({ admin }, most) =>
    pastSize(most, (count) =>
      admin.fetch("POST", "/dogs", { name: "Tass", unknown: times(count - 2, () => ({})) }),
    ),

  "A field's length, count or value, and a page's size": tryFieldLimits,
  "A list that fills a body with faulty items": tryFaultyLists,
  "A body that never ends": tryEndlessBodies,

  async "Bodies over 64 KB that one user or address has under way"({ server, admin, member }, mb) {
    const [headers, body] = [
      { authorization: `Bearer ${admin.accessToken}` },
      padded({ name: "Tass" }, MB),
    ];
    let finish;
    const finishing = new Promise((resolve) => (finish = resolve));
    async function* slowly() {
      yield body;
      await finishing;
    }
    const send = () =>
      outcomeOf(
        fetch(`${server.url}/dogs`, { method: "POST", headers, body: slowly(), duplex: "half" }),
      );
    const outcomes = times(mb + 1, send);
    const refusal = await Promise.race(outcomes);
    expect(await outcomeOf(admin.fetch("POST", "/dogs", { name: "Small" }))).toBe("ok");
    expect(await outcomeOf(member.fetch("POST", "/dogs", body))).toBe("ok");
    finish();
    expect((await Promise.all(outcomes)).filter((outcome) => outcome === "ok")).toHaveLength(mb);
    expect(await send(), "once the others are answered").toBe("ok");
    return refusal;
  },

  async "Signed-in devices of one user"({ server, admin }, most) {
    const body = { email: admin.user.email, password: PASSWORD };
    const signIn = async () => personOf(server, await admin.call(logIn, { body }));
    const unused = await signIn();
    await admin.fetch("POST", "/auth/refresh", { refreshToken: admin.refreshToken });
    for (let count = 2; count < most; count++) await signIn();
    await unused.call(getMe);
    const asked = [unused, admin, await signIn()].map((device) => outcomeOf(device.call(getMe)));
    expect(await Promise.all(asked)).toEqual(["401 unauthorized", "ok", "ok"]);
  },

  async "A socket event"({ admin, ground }, kb) {
    const socket = await admin.connect();
    const frame = JSON.stringify(["join", { groundId: ground.id, more: "" }]);
    // Engine.IO's type, Socket.IO's type and the number of the acknowledgement go first.
    const joinOf = (bytes) => ({ groundId: ground.id, more: "x".repeat(bytes - frame.length - 3) });
    expect(await socket.emitWithAck("join", joinOf(kb * KB))).toMatchObject({ ok: true });
    await expect(socket.emitWithAck("join", joinOf(kb * KB + 1))).rejects.toThrow(/disconnected/);
  },

  async "Sockets of one user"({ admin, ground }, most) {
    const sockets = [];
    while (sockets.length < most) sockets.push(await admin.connect());
    expect(await sockets[0].emitWithAck("join", { groundId: ground.id })).toMatchObject({
      ok: true,
    });
    await Promise.all([once(sockets[0], "disconnect"), admin.connect()]);
    expect(sockets.filter(({ connected }) => connected)).toHaveLength(most - 1);
  },

  async "Rooms of one socket"({ admin, hunt, seed }, most) {
    await seed(async ({ copy, run }) => {
      await copy("hunts", `id = '${hunt.id}'`, most);
      await run(`insert into participants (hunt_id, user_id) select id, leader_id from hunts
        where leader_id = '${admin.id}' on conflict do nothing`);
    });
    const { items } = await (await admin.fetch("GET", "/hunts?limit=500")).json();
    const socket = await admin.connect();
    const join = ({ id }) => socket.emitWithAck("join", { huntId: id });
    const left = [...items];
    const refusal = await pastCount(most, () => join(left.shift()));
    expect(await outcomeOf(join(items[0])), "joining a room again").toBe("ok");
    return refusal;
  },
});
