import { randomUUID } from "node:crypto";
import { purchaseTier } from "@hgm/shared/api/billing";
import { createClient } from "@hgm/shared/api/client";
import { createDog, listDogReadings } from "@hgm/shared/api/dogs";
import { endHunt, removeParticipant, uploadFixes } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { pairTracker } from "@hgm/shared/api/trackers";
import * as api from "@hgm/shared/api/watch";
import { expect, it } from "vitest";
import { newDog, readingAt } from "./support/dogs";
import { fixAt, newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
const buy = (person, tier) => person.call(purchaseTier, { body: { tier } });

async function newWatch() {
  const { code, secret } = await createClient({ baseUrl: server.url }).call(api.offerWatch);
  const { call } = createClient({ baseUrl: server.url, token: () => secret });
  return { code, call, feed: () => call(api.getWatchFeed) };
}

async function watchOn(person, tier = "pro") {
  const watch = await newWatch();
  await buy(person, tier);
  return {
    ...watch,
    ...(await person.call(api.pairWatch, { body: { code: ` ${watch.code.toLowerCase()}` } })),
  };
}

it("shows the party, its dogs and the cease-fire, and afterwards only the wearer's own dogs", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const watch = await watchOn(member);
  const dog = await newDog(server, admin, hunt.id);
  await dog.send(readingAt(Date.now(), 300));
  await member.call(uploadFixes, { params: hunt, body: { fixes: [fixAt()] } });
  await admin.call(raiseAlarm, { params: hunt, body: { id: randomUUID(), kind: "ceaseFire" } });
  expect(await watch.feed()).toMatchObject({
    hunt: { id: hunt.id },
    own: { lat: 60.5 },
    subjects: [
      { name: "Anna", fix: null },
      { name: "Tass", type: "dog", state: expect.any(String) },
    ],
    ceaseFire: { since: expect.any(String) },
  });
  await admin.call(endHunt, { params: hunt });
  expect(await watch.feed()).toMatchObject({ hunt: null, subjects: [], ceaseFire: null });
});

it("shows nothing of a hunt that its wearer was taken off", async () => {
  const { admin, member, hunt } = await newTeam(server);
  const watch = await watchOn(member);
  await admin.call(removeParticipant, { params: { id: hunt.id, userId: member.id } });
  expect(await watch.feed()).toMatchObject({ hunt: null, subjects: [] });
});

it("is refused below Pro and once revoked", async () => {
  const { member } = await newTeam(server);
  const watch = await watchOn(member);
  await buy(member, "free");
  await expect(watch.feed()).rejects.toMatchObject({ status: 403, code: "tier_required" });
  await buy(member, "gpsPlus");
  await watch.feed();
  await member.call(api.revokeWatch, { params: watch });
  await expect(watch.feed()).rejects.toMatchObject({ status: 401 });
});

it("relays a radio collar's readings with GPS Plus, for the wearer's own collar only", async () => {
  const { admin, member } = await newTeam(server);
  const [own, other] = [await watchOn(member, "gpsPlus"), await watchOn(admin, "gpsPlus")];
  const dog = await member.call(createDog, { body: { name: "Sixten" } });
  await member.call(pairTracker, {
    params: dog,
    body: { trackerSerial: "TT25-1", trackerType: "thirdParty" },
  });
  const relay = (watch) =>
    watch.call(api.relayReadings, {
      body: { trackerSerial: "TT25-1", readings: [readingAt(Date.now())] },
    });
  await expect(relay(other)).rejects.toMatchObject({ status: 404 });
  await relay(own);
  expect((await member.call(listDogReadings, { params: dog })).items).toHaveLength(1);
  await buy(member, "pro");
  await expect(relay(own)).rejects.toMatchObject({ code: "tier_required" });
});

it("has a code that works once, and for ten minutes", async () => {
  const { admin, member } = await newTeam(server);
  const [used, late] = [await watchOn(member), await newWatch()];
  await expect(late.feed()).rejects.toMatchObject({ code: "not_paired" });
  await buy(admin, "pro");
  server.clock.advance(601_000);
  for (const { code } of [used, late])
    await expect(admin.call(api.pairWatch, { body: { code } })).rejects.toMatchObject({
      code: "wrong_device_code",
    });
});
