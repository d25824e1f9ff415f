import * as api from "@hgm/shared/api/grounds";
import { endHunt, getHunt, placeParticipant } from "@hgm/shared/api/hunts";
import { boundsOf } from "@hgm/shared/geo/outline";
import { beforeAll, expect, it } from "vitest";
import { BOUNDARY, box, CENTRE, newGround, newPerson, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
let anna;
beforeAll(async () => void (anna = await newPerson(server)));

const addArea = (ground, kind, geometry) =>
  anna.call(api.createArea, { params: { id: ground.id }, body: { kind, name: "Area", geometry } });
const polygon = (...corners) => ({ type: "Polygon", coordinates: [corners] });

it("makes the creator an admin, and pages the list by name", async () => {
  const person = await newPerson(server);
  for (const name of ["Östra", "Lot 10", "Lot 9"])
    await person.call(api.createGround, { body: { name, boundary: BOUNDARY } });
  const first = await person.call(api.listGrounds, { query: { limit: 2 } });
  const second = await person.call(api.listGrounds, {
    query: { limit: 2, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    "Lot 9",
    "Lot 10",
    "Östra",
  ]);
  expect(second).toMatchObject({
    total: 3,
    items: [{ role: "admin", memberCount: 1, nextHunt: null }],
  });
  expect(second.nextCursor).toBeUndefined();
  expect(second.items[0].hectares).toBeCloseTo(1948, -1);
});

it.each([
  ["crosses itself", polygon([15, 60], [16, 61], [16, 60], [15, 61], [15, 60])],
  ["is open", polygon([15, 60], [16, 60], [16, 61], [15, 61])],
  ["has two corners", polygon([15, 60], [16, 60], [15, 60])],
  ["lies beyond the pole", polygon([15, 60], [16, 60], [16, 91], [15, 60])],
])("refuses a boundary that %s, and names the field", async (_name, boundary) => {
  const failure = await anna
    .call(api.createGround, { body: { name: "Bad", boundary } })
    .catch((error) => error);
  expect(failure.status).toBe(400);
  expect(failure.details[0].field).toMatch(/^boundary/);
});

it("clips a zone to the boundary, and keeps it as drawn", async () => {
  const ground = await newGround(anna);
  const drawn = box(15.02, 60.49, 15.1, 60.5);
  const zone = await addArea(ground, "outOfBounds", drawn);
  expect(zone).toMatchObject({ clipped: true, drawnGeometry: drawn });
  expect(boundsOf(zone.geometry)[2]).toBeCloseTo(15.04, 6);
  expect((await addArea(ground, "subarea", box(15, 60.49, 15.01, 60.5))).clipped).toBe(false);
});

it("keeps a zone that lies wholly outside, and refuses such a subarea", async () => {
  const ground = await newGround(anna);
  const outside = box(15.1, 60.49, 15.2, 60.5);
  const zone = await addArea(ground, "outOfBounds", outside);
  expect(zone).toMatchObject({ geometry: null, clipped: true, drawnGeometry: outside });
  await expect(addArea(ground, "subarea", outside)).rejects.toMatchObject({
    status: 400,
    code: "outside_boundary",
  });
  await expect(
    anna.call(api.updateArea, {
      params: { id: ground.id, areaId: zone.id },
      body: { kind: "subarea" },
    }),
  ).rejects.toMatchObject({ code: "outside_boundary" });
});

it("loses no area when the boundary shrinks and grows again", async () => {
  const ground = await newGround(anna);
  const area = await addArea(ground, "subarea", box(15.02, 60.49, 15.03, 60.5));
  const redraw = (boundary) =>
    anna.call(api.updateGround, { params: { id: ground.id }, body: { boundary } });
  expect((await redraw(box(14.96, 60.48, 15, 60.52))).areas).toMatchObject([
    { geometry: null, clipped: true },
  ]);
  expect((await redraw(BOUNDARY)).areas).toEqual([area]);
});

it("does not reach one ground's pin through another ground", async () => {
  const { admin, ground } = await newTeam(server);
  const pin = await admin.call(api.createPin, {
    params: { id: ground.id },
    body: { kind: "stand", name: "1", ...CENTRE },
  });
  const params = { id: (await newGround(anna)).id, pinId: pin.id };
  await expect(anna.call(api.updatePin, { params, body: { name: "Mine" } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(anna.call(api.deletePin, { params })).rejects.toMatchObject({ status: 404 });
});

it("tells the party when a stand goes, and takes its hunter off it", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  const stand = await admin.call(api.createPin, {
    params: { id: ground.id },
    body: { kind: "stand", name: "1", ...CENTRE },
  });
  await admin.call(placeParticipant, {
    params: { id: hunt.id, userId: member.id },
    body: { standId: stand.id },
  });
  const socket = await member.join(hunt.id);
  await admin.call(api.deletePin, { params: { id: ground.id, pinId: stand.id } });
  await expect
    .poll(() => socket.heard("changed").flatMap(({ paths }) => paths))
    .toContain(`/grounds/${ground.id}?`);
  expect(
    (await member.call(getHunt, { params: hunt })).participants.map(({ standId }) => standId),
  ).toEqual([null, null]);
});

it("deletes a ground only between hunts, with its hunts", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  await expect(admin.call(api.deleteGround, { params: ground })).rejects.toMatchObject({
    code: "hunt_live",
  });
  await admin.call(endHunt, { params: hunt });
  await admin.call(api.deleteGround, { params: ground });
  await expect(member.call(api.getGround, { params: ground })).rejects.toMatchObject({
    status: 404,
  });
  await expect(member.call(getHunt, { params: hunt })).rejects.toMatchObject({ status: 404 });
});
