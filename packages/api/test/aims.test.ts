import { endHunt, removeParticipant, uploadFixes } from "@hgm/shared/api/hunts";
import { AIM_LIFETIME_MS } from "@hgm/shared/schemas/aim";
import { expect, test } from "vitest";
import { CENTRE, fixAt, newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();

async function aimingTeam() {
  const team = await newTeam(server);
  const huntId = team.hunt.id;
  const shooter = await team.member.join(huntId);
  const aim = (bearingDeg: number, more = {}) =>
    shooter.emitWithAck("aim", {
      huntId,
      ...CENTRE,
      bearingDeg,
      ts: new Date().toISOString(),
      ...more,
    });
  const held = async () => (await team.admin.join(huntId)).state.aims;
  return { ...team, huntId, params: { id: huntId }, shooter, aim, held };
}

test("the party gets an aim at once, with the bearing brought within 0–360", async () => {
  const { admin, member, huntId, aim } = await aimingTeam();
  const watcher = await admin.join(huntId);
  expect(await aim(362)).toMatchObject({ ok: true });
  await expect
    .poll(() => watcher.heard("aim"))
    .toMatchObject([{ huntId, userId: member.id, ...CENTRE, bearingDeg: 2 }]);
});

test("whoever joins gets each hunter's latest aim, until it is lowered", async () => {
  const { huntId, shooter, aim, held } = await aimingTeam();
  await aim(10);
  await aim(20);
  expect(await held()).toMatchObject([{ bearingDeg: 20 }]);
  await shooter.emitWithAck("aim:end", { huntId });
  expect(await held()).toEqual([]);
});

test("an aim that is lowered right after it was sent stays lowered", async () => {
  const { huntId, shooter, aim, held } = await aimingTeam();
  await Promise.all([aim(10), aim(20), shooter.emitWithAck("aim:end", { huntId })]);
  expect(await held()).toEqual([]);
});

test("an aim expires by the server's clock, whatever the phone's says", async () => {
  const { aim, held } = await aimingTeam();
  await aim(10, { ts: "2099-01-01T00:00:00Z" });
  expect(await held()).toHaveLength(1);
  server.clock.advance(AIM_LIFETIME_MS + 1);
  expect(await held()).toEqual([]);
  server.clock.advance(-AIM_LIFETIME_MS - 1);
});

test("someone who has left the party leaves no aim", async () => {
  const { admin, member, huntId, aim, held } = await aimingTeam();
  await aim(10);
  await admin.call(removeParticipant, { params: { id: huntId, userId: member.id } });
  expect(await held()).toEqual([]);
});

test("a hunter in the sector is told once, through the reply to a background fix", async () => {
  const { admin, params, aim } = await aimingTeam();
  const alerts = async () => {
    const { notices } = await admin.call(uploadFixes, { params, body: { fixes: [fixAt(800)] } });
    return notices.filter(({ kind }) => kind === "aimed_at");
  };
  await alerts();
  await aim(120);
  expect(await alerts()).toEqual([]);
  await aim(90);
  await aim(95);
  expect(await alerts()).toMatchObject([
    { urgency: "alert", params: { name: "Bertil", distanceM: 800 } },
  ]);
});

test("bad aims, and aims after the end, are refused with the cause", async () => {
  const { admin, params, aim } = await aimingTeam();
  expect(await aim(9000)).toMatchObject({ details: [{ field: "bearingDeg" }] });
  expect(await aim(90, { lat: 0, lon: 0 })).toMatchObject({ details: [{ field: "lat" }] });
  await admin.call(endHunt, { params });
  expect(await aim(90)).toMatchObject({ error: "hunt_not_live" });
});
