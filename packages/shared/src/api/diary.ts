import { doneSchema, pageOf } from "../schemas/common";
import {
  diaryEntrySchema,
  diaryFilterSchema,
  diaryIndexSchema,
  diaryItemSchema,
  diaryQuery,
  filmSchema,
  notesInputSchema,
  seasonTotalsSchema,
} from "../schemas/diary";
import { endpoint } from "./endpoint";

export const listDiary = endpoint({
  method: "get",
  path: "/diary",
  summary: "The caller's finished hunts, newest first",
  query: diaryQuery,
  reply: pageOf(diaryItemSchema),
});

export const getDiaryIndex = endpoint({
  method: "get",
  path: "/diary/index",
  summary: "The seasons, grounds and species that occur in the diary",
  query: diaryFilterSchema.pick({ scope: true, timeZone: true }),
  reply: diaryIndexSchema,
});

export const getSeasonTotals = endpoint({
  method: "get",
  path: "/diary/totals",
  summary: "Animals by species, with the hunter-hours spent",
  query: diaryFilterSchema,
  reply: seasonTotalsSchema,
});

export const getDiaryEntry = endpoint({
  method: "get",
  path: "/hunts/:id/diary",
  summary: "A finished hunt with its map, party, wind, distances, events and notes",
  query: diaryFilterSchema.pick({ timeZone: true }),
  reply: diaryEntrySchema,
});

export const writeNotes = endpoint({
  method: "put",
  path: "/hunts/:id/diary/notes",
  summary: "Write the leader's notes",
  body: notesInputSchema,
  reply: notesInputSchema,
});

export const getFilm = endpoint({
  method: "get",
  path: "/hunts/:id/film",
  summary: "A finished hunt's tracks, simplified for playback. Only its party gets any",
  reply: filmSchema,
});

export const exportTrack = endpoint({
  method: "get",
  path: "/hunts/:id/tracks/:subjectId",
  summary: "Every fix of the caller's own track, or their dog's, as GPX",
  download: "application/gpx+xml",
});

export const eraseTrack = endpoint({
  method: "delete",
  path: "/hunts/:id/tracks/:subjectId",
  summary: "Erase the caller's own track, or their dog's",
  reply: doneSchema,
});
