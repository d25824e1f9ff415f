import { addDocument, listDocuments, listMyDocuments } from "@hgm/shared/api/documents";
import * as api from "@hgm/shared/api/grounds";
import { cancelHunt, listHunts } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite, listInvites, listMembers } from "@hgm/shared/api/members";
import { toPosition, travel } from "@hgm/shared/geo/measure";
import { expect } from "vitest";
import {
  MB,
  outcomeOf,
  padded,
  pastCount,
  pastSize,
  times,
  tryLimits,
} from "../../support/limit-trials";
import { box, CENTRE, newGround, newPerson, newPlannedHunt } from "../../support/people";
import { documentOf, newDocument } from "../../support/records";
import { copyMember } from "../../support/seed-rows";

const WHOLE_PAGE = { limit: 500 };
const AREA = { kind: "subarea", name: "North", geometry: box(15, 60.5, 15.01, 60.51) };
const STAND = { kind: "stand", name: "One more", ...CENTRE };

/** With an inner radius, every other corner lies on that. */
function circle(corners: number, radiusM: number, innerM = radiusM) {
  const ring = times(corners, (index) =>
    toPosition(travel(CENTRE, (360 * index) / corners, index % 2 ? innerM : radiusM)),
  );
  return { type: "Polygon", coordinates: [[...ring, ring[0]]] };
}

const waypoint = (index: number, name = String(index), note = "") =>
  `<wpt lat="${60.48 + index / 1e6}" lon="15"><name>${name}</name><desc>${note}</desc></wpt>`;

const importGpx = ({ admin, ground }, file) =>
  admin.fetch("POST", `/grounds/${ground.id}/gpx`, file);

async function expectToOpen({ admin, ground }, ...paths: string[]) {
  for (const path of paths)
    expect(await outcomeOf(admin.fetch("GET", `/grounds/${ground.id}${path}`)), path).toBe("ok");
}

tryLimits("Grounds", {
  async "Grounds of one user"({ admin, member, seed }, most) {
    // Each as large as those of a club that has drawn its border from parcels.
    const large = await newGround(admin, [], circle(5000, 2000));
    await importGpx(
      { admin, ground: large },
      `<gpx>${times(200, (index) => waypoint(index)).join("")}</gpx>`,
    );
    await newDocument(admin, large.id);
    await seed(async ({ copy, run }) => {
      const theirs = `(select id from grounds where created_by = '${admin.id}' and id <> '${large.id}')`;
      await copy("grounds", `id = '${large.id}'`, most - 3);
      await run(`insert into memberships select id, '${admin.id}', 'admin', now() from ${theirs} as copies
        on conflict do nothing`);
      const spread = { ground_id: `(array${theirs})[1 + n % ${most - 2}]` };
      await copy("pins", `ground_id = '${large.id}'`, most, spread);
      await copy("documents", `ground_id = '${large.id}'`, most * 100, spread);
    });
    const refusal = await pastCount(1, () => newGround(admin));
    const { code } = await member.call(createInvite, { params: await newGround(member), body: {} });
    expect(await outcomeOf(admin.call(acceptInvite, { params: { code } }))).toBe(refusal);
    const pages = [await admin.call(api.listGrounds, { query: WHOLE_PAGE })];
    for (let cursor; (cursor = pages.at(-1).nextCursor);)
      pages.push(await admin.call(api.listGrounds, { query: { ...WHOLE_PAGE, cursor } }));
    expect(pages.length, "pages end early when their boundaries are large").toBeGreaterThan(1);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(most);
    expect((await admin.call(listMyDocuments)).total).toBe(most * 100 + 1);
    expect(await outcomeOf(admin.fetch("GET", "/me/export"))).toBe("ok");
    return refusal;
  },

  async "Members of a ground"({ server, admin, member, ground, seed }, most) {
    await seed((rows) => copyMember(rows, member.id, most - 3));
    const { code } = await admin.call(createInvite, { params: ground, body: { maxUses: 2 } });
    const refusal = await pastCount(1, async () =>
      (await newPerson(server)).call(acceptInvite, { params: { code } }),
    );
    expect((await member.call(listMembers, { params: ground, query: WHOLE_PAGE })).total).toBe(
      most,
    );
    const message = { id: crypto.randomUUID(), groundId: ground.id, kind: "text", text: "Welcome" };
    expect(await outcomeOf(admin.fetch("POST", "/chat/messages", message))).toBe("ok");
    return refusal;
  },

  async "Open invites of a ground"({ admin, ground, seed }, most) {
    const unused = { code: "code || n", uses: "0" };
    await seed(({ copy }) => copy("invites", `ground_id = '${ground.id}'`, most - 1, unused));
    const refusal = await pastCount(1, () =>
      admin.call(createInvite, { params: ground, body: {} }),
    );
    expect((await admin.call(listInvites, { params: ground })).total).toBe(most);
    return refusal;
  },

  async "Planned and live hunts of a ground"({ admin, ground, seed }, most) {
    const plan = () => newPlannedHunt(admin, ground.id);
    const first = await plan();
    await seed(({ copy }) => copy("hunts", `id = '${first.id}'`, most - 3));
    const refusal = await pastCount(1, plan);
    expect((await admin.call(listHunts, { query: WHOLE_PAGE })).total).toBe(most);
    await admin.call(cancelHunt, { params: first });
    expect(await outcomeOf(plan())).toBe("ok");
    return refusal;
  },

  async "Documents of a ground"({ admin, ground, seed }, most) {
    const { id } = await newDocument(admin, ground.id);
    await seed(({ copy }) => copy("documents", `id = '${id}'`, most - 2));
    const refusal = await pastCount(1, async () =>
      admin.call(addDocument, { params: ground, body: await documentOf(admin) }),
    );
    expect((await admin.call(listDocuments, { params: ground })).total).toBe(most);
    return refusal;
  },

  async "Areas of a ground"(bench, most) {
    const { admin, ground, seed } = bench;
    const add = () => admin.call(api.createArea, { params: ground, body: AREA });
    const { id } = await add();
    await seed(({ copy }) => copy("areas", `id = '${id}'`, most - 2));
    const refusal = await pastCount(1, add);
    const body = { boundary: box(14.96, 60.48, 15.005, 60.52) };
    const { areas } = await admin.call(api.updateGround, { params: ground, body });
    expect(areas.filter(({ clipped }) => clipped)).toHaveLength(most);
    await expectToOpen(bench, "/print");
    return refusal;
  },

  async "Pins and stands of a ground"(bench, most) {
    const { admin, ground } = bench;
    const file = (count) => `<gpx>${times(count, (index) => waypoint(index)).join("")}</gpx>`;
    const refusal = await pastSize(most, (count) => importGpx(bench, file(count)));
    expect(await outcomeOf(admin.call(api.createPin, { params: ground, body: STAND }))).toBe(
      refusal,
    );
    expect((await admin.call(api.getGround, { params: ground })).pins).toHaveLength(most);
    await expectToOpen(bench, "/gpx", "/print?paper=A3");
    return refusal;
  },

  async "Outlines, names and notes of those"(bench, mb) {
    const { admin, ground } = bench;
    // With its name and its empty list of sectors, each takes 2,000 bytes.
    const stands = times((mb * 1e6) / 2000, (index) => waypoint(index, "Mire", "x".repeat(1994)));
    expect(await outcomeOf(importGpx(bench, `<gpx>${stands.join("")}</gpx>`))).toBe("ok");
    await expectToOpen(bench, "", "/gpx");
    return outcomeOf(admin.call(api.createPin, { params: ground, body: STAND }));
  },

  async "Corners of an outline"(bench, most) {
    const { admin, ground } = bench;
    const refusal = await pastSize(most, (corners) =>
      admin.call(api.updateGround, { params: ground, body: { boundary: circle(corners, 2000) } }),
    );
    const body = { ...AREA, geometry: circle(most, 1500) };
    await admin.call(api.createArea, { params: ground, body });
    await expectToOpen(bench, "", "/print", "/weather");
    return refusal;
  },

  "Parcels and enclaves of an outline": ({ admin }, most) =>
    pastSize(most, (rings) => {
      const coordinates = times(
        rings,
        (n) => box(15 + n / 1e3, 60.5, 15.0005 + n / 1e3, 60.501).coordinates,
      );
      return newGround(admin, [], { type: "MultiPolygon", coordinates });
    }),

  async "Corners of one that is mostly long spikes"({ admin }, most) {
    const save = (corners) => outcomeOf(newGround(admin, [], circle(corners, 4000, 10)));
    expect([await save(most), await save(6 * most)]).toEqual(["ok", "400 too_intricate"]);
  },

  "A GPX file"(bench, mb) {
    const point = '<trkpt lat="60.5" lon="15"><ele>200</ele></trkpt>';
    const track = point.repeat((mb * MB - 200) / point.length);
    const file = `<gpx>${waypoint(1)}<trk><trkseg>${track}</trkseg></trk></gpx>`;
    return pastSize(mb * MB, (bytes) => importGpx(bench, padded(file, bytes)));
  },

  "Points, tracks and names in it": (bench, most) =>
    pastSize(most, (count) => {
      const points = '<trkpt lat="60.5" lon="15"/>'.repeat(count - 3);
      return importGpx(bench, `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
    }),

  "Characters from one of its tags to the next": (bench, most) =>
    pastSize(most, (length) => {
      const long = (index) => waypoint(index, "Mire", "x".repeat(length - "<desc>".length));
      return importGpx(bench, `<gpx>${times(6, long).join("")}</gpx>`);
    }),

  "Elements inside each other, below `gpx`": (bench, most) =>
    pastSize(most, (depth) =>
      importGpx(bench, `<gpx>${"<a>".repeat(depth)}${"</a>".repeat(depth)}</gpx>`),
    ),

  async "A name and a note in a GPX file"(bench, nameLength, noteLength) {
    const [name, note] = ["n".repeat(nameLength), "o".repeat(noteLength)];
    await importGpx(bench, `<gpx>${waypoint(1, `${name}!`, `${note}!`)}</gpx>`);
    const { pins } = await bench.admin.call(api.getGround, { params: bench.ground });
    expect(pins).toMatchObject([{ name, note }]);
  },
});
