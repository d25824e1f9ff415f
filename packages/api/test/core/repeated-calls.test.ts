import { randomUUID } from "node:crypto";
import { addCamera } from "@hgm/shared/api/cameras";
import { createGround, listGrounds } from "@hgm/shared/api/grounds";
import { createHunt } from "@hgm/shared/api/hunts";
import { listNotices } from "@hgm/shared/api/notices";
import { expect, it } from "vitest";
import { jpegOf, TINY_PDF } from "../support/media-files";
import { BOUNDARY, CENTRE, newPerson, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

it("plans one hunt and invites once for one key, and takes in an edit between the tries", async () => {
  const { admin, member, ground } = await newTeam(server);
  const body = {
    requestKey: randomUUID(),
    groundId: ground.id,
    title: "Opening day",
    startAt: new Date(Date.now() + 3_600_000).toISOString(),
    endAt: new Date(Date.now() + 7_200_000).toISOString(),
    participants: [{ userId: member.id }],
  };
  const [first, second] = await Promise.all([1, 2].map(() => admin.call(createHunt, { body })));
  expect(second.id).toBe(first.id);
  const edited = await admin.call(createHunt, { body: { ...body, title: "Second day" } });
  expect(edited).toMatchObject({ id: first.id, title: "Second day" });
  const { items } = await member.call(listNotices, { query: {} });
  expect(items.filter(({ params }) => params.huntId === first.id)).toHaveLength(1);
  expect((await member.call(createHunt, { body })).id).not.toBe(first.id);
});

it("creates one ground for one key, and one for each call without a key", async () => {
  const anna = await newPerson(server);
  const requestKey = randomUUID();
  for (const more of [{ requestKey }, { requestKey, name: "Aspen" }, {}, {}])
    await anna.call(createGround, { body: { name: "Mire", boundary: BOUNDARY, ...more } });
  const { items } = await anna.call(listGrounds, { query: {} });
  expect(items.map(({ name }) => name)).toEqual(["Aspen", "Mire", "Mire"]);
});

const upload = async (person) =>
  (await (await person.fetch("POST", "/media", TINY_PDF)).json()).key;

it.each([
  ["/grounds/:id/areas", { kind: "subarea", name: "Mire", geometry: BOUNDARY }, { name: "Bog" }],
  ["/grounds/:id/pins", { kind: "stand", name: "4", ...CENTRE }, { name: "5" }],
  ["/grounds/:id/invites", { maxUses: 1 }, { maxUses: 10 }],
  ["/grounds/:id/cameras", { name: "Lick", timeZone: "Europe/Oslo" }, { name: "Salt lick" }],
  [
    "/grounds/:id/documents",
    { type: "other", title: "A", expiresAt: "2099-01-01" },
    { title: "B" },
  ],
  ["/dogs", { name: "Bamse" }, { name: "Tass" }],
])("POST %s creates one for one key, and takes in an edit", async (pattern, fields, edit) => {
  const { admin, ground } = await newTeam(server);
  const body = { ...fields, fileKey: await upload(admin), requestKey: randomUUID() };
  async function post(change = {}) {
    const reply = await admin.fetch("POST", pattern.replace(":id", ground.id), {
      ...body,
      ...change,
    });
    expect(reply.status).toBe(201);
    const made = await reply.json();
    return { ...made, id: made.id ?? made.code };
  }
  const [first, second] = await Promise.all([post(), post()]);
  expect(second.id).toBe(first.id);
  expect(await post(edit)).toMatchObject({ id: first.id, ...edit });
  const others = [await post({ requestKey: randomUUID() }), await post({ requestKey: undefined })];
  expect(new Set([first, ...others].map(({ id }) => id)).size).toBe(3);
});

it("answers a repeated camera with a token that works", async () => {
  const { admin, ground } = await newTeam(server);
  const body = { name: "Lick", timeZone: "Europe/Oslo", requestKey: randomUUID() };
  await admin.call(addCamera, { params: ground, body });
  const { id, ingestToken } = await admin.call(addCamera, { params: ground, body });
  const asCamera = { authorization: `Bearer ${ingestToken}` };
  const reply = await admin.fetch("POST", `/cameras/${id}/ingest`, await jpegOf(64, 48), asCamera);
  expect(reply.ok).toBe(true);
});
