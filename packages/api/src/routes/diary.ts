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
import { DONE } from "@hgm/shared/schemas/common";
import { fileReply } from "../http/replies";
import { route } from "../http/route";
import { diaryEntry, saveNotes } from "../services/diary/entry";
import { diaryIndex, diaryOf, seasonTotals } from "../services/diary/seasons";
import { eraseOwnTrack, filmOf, ownTrackAsGpx } from "../services/diary/tracks";

export const diaryRoutes = [
  route(listDiary, ({ ctx, userId, query }) => diaryOf(ctx, userId, query)),
  route(getDiaryIndex, ({ ctx, userId, query }) => diaryIndex(ctx, userId, query)),
  route(getSeasonTotals, ({ ctx, userId, query }) => seasonTotals(ctx, userId, query)),
  route(getDiaryEntry, ({ ctx, userId, params, query }) =>
    diaryEntry(ctx, userId, params.id, query.timeZone),
  ),
  route(writeNotes, ({ ctx, userId, params, body }) =>
    saveNotes(ctx, userId, params.id, body.notes),
  ),
  route(getFilm, ({ ctx, userId, params }) => filmOf(ctx, userId, params.id)),
  route(exportTrack, async ({ ctx, userId, params }) => {
    const { name, gpx } = await ownTrackAsGpx(ctx, userId, params.id, params.subjectId);
    return fileReply(gpx, exportTrack.download, `${name}.gpx`);
  }),
  route(eraseTrack, ({ ctx, userId, params }) =>
    eraseOwnTrack(ctx, userId, params.id, params.subjectId).then(() => DONE),
  ),
];
