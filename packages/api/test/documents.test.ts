import {
  changeDocument,
  deleteDocument,
  listDocuments,
  listMyDocuments,
} from "@hgm/shared/api/documents";
import { getMediaLink } from "@hgm/shared/api/media";
import { expect, test } from "vitest";
import { newGround, newPerson, newTeam } from "./support/people";
import { dayFrom, documentOf, newDocument } from "./support/records";
import { serverForFile } from "./support/server";

const server = serverForFile();
const inDays = (days: number) => dayFrom(server.clock.now(), days);

/** Runs the daily job twice at once, `days` from now, and tells who has had a push so far. */
async function remindedAfter(days: number, documentId: string) {
  server.clock.advance(days * 86_400_000);
  await Promise.all([1, 2].map(() => server.runJob("document-reminders")));
  server.clock.advance(-days * 86_400_000);
  return server
    .pushes()
    .filter(({ notice }) => notice.params.documentId === documentId)
    .map(({ userId }) => userId);
}

test("a document and its file are for the admins and whoever added it", async () => {
  const [admin, adder, other] = [
    await newPerson(server),
    await newPerson(server),
    await newPerson(server),
  ];
  const ground = await newGround(admin, [adder, other]);
  const document = await newDocument(adder, ground.id);
  const params = { id: ground.id, key: document.fileKey };
  for (const reader of [admin, adder]) {
    expect((await reader.call(listMyDocuments)).items).toEqual([document]);
    expect((await reader.call(getMediaLink, { params })).contentType).toBe("application/pdf");
  }
  expect((await other.call(listDocuments, { params })).items).toEqual([]);
  await expect(other.call(getMediaLink, { params })).rejects.toMatchObject({ status: 404 });

  await admin.call(deleteDocument, { params: { id: document.id } });
  await expect(adder.call(getMediaLink, { params })).rejects.toMatchObject({ status: 404 });
});

test("a day that does not exist is refused by name", async () => {
  const { admin, ground } = await newTeam(server);
  const body = await documentOf(admin, { expiresAt: "2027-02-30" });
  const reply = await admin.fetch("POST", `/grounds/${ground.id}/documents`, body);
  expect(await reply.json()).toMatchObject({
    error: "invalid_input",
    details: [{ field: "expiresAt" }],
  });
});

test("admins and the adder are reminded 30 and 7 days before, once each", async () => {
  const { admin, member, ground } = await newTeam(server);
  const { id } = await newDocument(member, ground.id, { expiresAt: inDays(31) });
  expect(await remindedAfter(0, id)).toEqual([]);
  expect((await remindedAfter(1, id)).sort()).toEqual([admin.id, member.id].sort());
  expect(await remindedAfter(23, id)).toHaveLength(2);
  expect(await remindedAfter(24, id)).toHaveLength(4);
  expect(await remindedAfter(40, id)).toHaveLength(4);
});

test("missed days give one reminder, and a renewed date starts afresh", async () => {
  const { admin, ground } = await newTeam(server);
  const { id } = await newDocument(admin, ground.id, { expiresAt: inDays(40) });
  expect(await remindedAfter(37, id)).toEqual([admin.id]);

  const retitled = await admin.call(changeDocument, { params: { id }, body: { title: "Licence" } });
  expect(retitled).toMatchObject({ reminded30: true, reminded7: true });
  await admin.call(changeDocument, { params: { id }, body: { expiresAt: inDays(405) } });
  expect(await remindedAfter(374, id)).toHaveLength(1);
  expect(await remindedAfter(377, id)).toHaveLength(2);
});
