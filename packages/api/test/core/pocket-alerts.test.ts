import { placeParticipant, uploadFixes } from "@hgm/shared/api/hunts";
import { createPin } from "@hgm/shared/api/grounds";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { expect, it } from "vitest";
import { CENTRE, fixAt, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();

it("gives a sharing phone an alert that a browser has seen, for an hour", async () => {
  const { admin, member, ground, hunt } = await newTeam(server);
  const stand = await admin.call(createPin, {
    params: ground,
    body: { kind: "stand", name: "Stand 4", ...CENTRE },
  });
  await admin.call(placeParticipant, {
    params: { id: hunt.id, userId: member.id },
    body: { standId: stand.id },
  });
  const waiting = async () =>
    (await member.call(listNotices, { query: { waiting: "true" } })).items.map(({ id }) => id);
  await member.call(markNoticesSeen, { body: { ids: await waiting() } });
  expect(await waiting()).toEqual([]);

  const inPocket = async () =>
    (await member.call(uploadFixes, { params: hunt, body: { fixes: [fixAt()] } })).notices;
  expect(await inPocket()).toMatchObject([{ kind: "stand_changed", urgency: "alert" }]);
  server.clock.aheadMs = 61 * 60_000;
  expect(await inPocket()).toEqual([]);
});
