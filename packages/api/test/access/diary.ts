import {
  eraseTrack,
  exportTrack,
  getDiaryEntry,
  getDiaryIndex,
  getFilm,
  getSeasonTotals,
  listDiary,
  writeNotes,
} from "@hgm/shared/api/diary";
import {
  addDocument,
  changeDocument,
  deleteDocument,
  listDocuments,
  listMyDocuments,
} from "@hgm/shared/api/documents";
import { endHunt, uploadFixes } from "@hgm/shared/api/hunts";
import {
  addReport,
  changeReport,
  listReports,
  listWounded,
  withdrawReport,
} from "@hgm/shared/api/reports";
import { ADMINS, ANYONE, call, MEMBERS, type Scene } from "../support/access-table";
import { fixAt } from "../support/people";
import { documentOf, newDocument, newReport, reportOf } from "../support/records";

const theHunt = ({ hunt }: Scene) => ({ params: { id: hunt.id } });
const theGround = ({ ground }: Scene) => ({ params: { id: ground.id } });
const adminsReport = async ({ admin, hunt }: Scene) => ({
  params: { id: hunt.id, eventId: (await newReport(admin, hunt.id)).id },
});
const adminsDocument = async ({ admin, ground }: Scene) => ({
  params: { id: (await newDocument(admin, ground.id)).id },
});

/** Ended by the first caller's turn, with a track of the member's. */
async function finishedHunt({ admin, member, caller, stranger, hunt }: Scene) {
  const params = { id: hunt.id, subjectId: member.id };
  if (caller === stranger) {
    await member.call(uploadFixes, { params, body: { fixes: [fixAt()] } });
    await admin.call(endHunt, { params });
  }
  return { params };
}

export const rows = [
  call(listReports, MEMBERS, theHunt),
  call(addReport, MEMBERS, (scene) => ({ ...theHunt(scene), body: reportOf() })),
  call(changeReport, ADMINS, async (scene) => ({
    ...(await adminsReport(scene)),
    body: { count: 2 },
  })),
  call(withdrawReport, ADMINS, adminsReport),
  call(listWounded, MEMBERS, theGround),

  call(listDiary, ANYONE),
  call(getDiaryIndex, ANYONE),
  call(getSeasonTotals, ANYONE),
  call(getDiaryEntry, MEMBERS, finishedHunt),
  call(getFilm, MEMBERS, finishedHunt),
  call(writeNotes, ADMINS, async (scene) => ({
    ...(await finishedHunt(scene)),
    body: { notes: "Cold" },
  })),
  call(exportTrack, [404, "ok", 404], finishedHunt),
  call(eraseTrack, [404, "ok", 404], finishedHunt),

  call(listMyDocuments, ANYONE),
  call(listDocuments, MEMBERS, theGround),
  call(addDocument, MEMBERS, async (scene) => ({
    ...theGround(scene),
    body: await documentOf(scene.caller),
  })),
  call(changeDocument, [404, 404, "ok"], async (scene) => ({
    ...(await adminsDocument(scene)),
    body: { title: "Renewed" },
  })),
  call(deleteDocument, [404, 404, "ok"], adminsDocument),
];
