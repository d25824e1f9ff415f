import { randomUUID } from "node:crypto";
import { createGround, listGrounds } from "@hgm/shared/api/grounds";
import { createHunt } from "@hgm/shared/api/hunts";
import { listNotices } from "@hgm/shared/api/notices";
import { expect, it } from "vitest";
import { BOUNDARY, newPerson, newTeam } from "../support/people";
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
