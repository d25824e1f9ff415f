/** What phones ask when they come back, which the server reads for many at once. */
import { randomUUID } from "node:crypto";
import { getMe } from "@hgm/shared/api/auth";
import { listThreads, postMessage } from "@hgm/shared/api/chat";
import { createDog, listDogs } from "@hgm/shared/api/dogs";
import { createPin, getGround } from "@hgm/shared/api/grounds";
import { listHunts, setParticipation } from "@hgm/shared/api/hunts";
import { setMemberRole } from "@hgm/shared/api/members";
import { getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { expect, it } from "vitest";
import { CENTRE, newGround, newHunters, newLiveHunt, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

it("gives each of those who ask at once their own answers", async () => {
  const [one, other] = [await newTeam(server), await newTeam(server)];
  const say = (person, huntId, text, recipientId?) =>
    person.call(postMessage, {
      body: { id: randomUUID(), huntId, kind: "text", text, recipientId },
    });
  await say(one.admin, one.hunt.id, "Moose ahead");
  await say(other.admin, other.hunt.id, "Just for you", other.member.id);
  await one.member.call(createDog, { body: { name: "Tass" } });
  await other.admin.call(reportWind, {
    params: other.hunt,
    body: { id: randomUUID(), fromDeg: 90, speedMs: 4, ts: new Date().toISOString() },
  });

  const catchUp = async (person, hunt) => {
    const [me, dogs, threads, hunts, weather] = await Promise.all([
      person.call(getMe),
      person.call(listDogs),
      person.call(listThreads),
      person.call(listHunts, { query: { status: "live" } }),
      person.call(getHuntWeather, { params: hunt }),
    ]);
    return [
      me.id,
      dogs.items.map(({ name }) => name),
      threads.items.map(({ lastMessage, unread, peerId }) => [lastMessage.text, unread, peerId]),
      hunts.items.map(({ id }) => id),
      weather.reports.map(({ fromDeg }) => fromDeg),
    ];
  };
  const asks = [one, other, one].flatMap(({ admin, member, hunt }) => [
    catchUp(admin, hunt),
    catchUp(member, hunt),
  ]);
  const ofOne = [
    [one.admin.id, [], [["Moose ahead", 0, null]], [one.hunt.id], []],
    [one.member.id, ["Tass"], [["Moose ahead", 1, null]], [one.hunt.id], []],
  ];
  expect(await Promise.all(asks)).toEqual([
    ...ofOne,
    [other.admin.id, [], [["Just for you", 0, other.member.id]], [other.hunt.id], [90]],
    [other.member.id, [], [["Just for you", 1, other.admin.id]], [other.hunt.id], [90]],
    ...ofOne,
  ]);
});

it("sends a ground again only when its map or the caller's role has changed", async () => {
  const { admin, member, ground } = await newTeam(server);
  const params = { id: ground.id };
  const first = await member.call(getGround, { params });
  await server.restart();
  expect(await member.call(getGround, { params }, { held: first })).toBe(first);

  await admin.call(createPin, { params, body: { kind: "stand", name: "1", ...CENTRE } });
  const second = await member.call(getGround, { params }, { held: first });
  expect(second.pins).toHaveLength(1);

  await admin.call(setMemberRole, {
    params: { ...params, userId: member.id },
    body: { role: "admin" },
  });
  expect((await member.call(getGround, { params }, { held: second })).role).toBe("admin");

  const [stranger] = await newHunters(server, 1);
  await expect(stranger.call(getGround, { params }, { held: second })).rejects.toMatchObject({
    status: 404,
  });
});

it("sends a changed hunt to its party, and tells only the ground's others to fetch it", async () => {
  const [admin, hunter, onlooker] = await newHunters(server, 3);
  const ground = await newGround(admin, [hunter, onlooker]);
  const hunt = await newLiveHunt(admin, ground.id, [hunter]);
  const [inParty, outside] = [await hunter.connect(), await onlooker.connect()];
  await admin.call(setParticipation, { params: hunt, body: { sharing: false } });

  await expect
    .poll(() => outside.heard("changed"))
    .toEqual([{ paths: ["/hunts?", `/hunts/${hunt.id}?`] }]);
  await inParty.emitWithAck("leave", { huntId: hunt.id });
  expect(inParty.heard("hunt:state")).toHaveLength(1);
  expect(inParty.heard("changed")).toEqual([]);
});
