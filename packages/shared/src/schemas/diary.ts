import { z } from "zod";
import { pageQuery, userText, uuid, zoneName } from "./common";
import { DOG_COLOURS } from "./dogs";
import { SUBJECT_TYPES } from "./fix";
import { groundSchema } from "./ground";
import { reportSchema, speciesText } from "./reports";
import { huntWindSchema } from "./weather";

const MAX_NOTES_LENGTH = 10_000;

export const diaryFilterSchema = z.object({
  /** `own` is the hunts that the caller was in; `team` adds the other hunts on their grounds. */
  scope: z.enum(["own", "team"]).default("own"),
  /** The year in which the season opens. */
  season: z.coerce.number<number>().int().min(1970).max(2999).optional(),
  /** Where the season's first midnight is counted. */
  timeZone: zoneName,
  groundId: uuid.optional(),
  species: speciesText.optional(),
});
export type DiaryFilter = z.output<typeof diaryFilterSchema>;

export const diaryQuery = diaryFilterSchema.extend(pageQuery.shape);

/** Animals of one species, by what became of them. */
const speciesTotalSchema = z.object({
  species: z.string(),
  killed: z.number(),
  wounded: z.number(),
  missed: z.number(),
  seen: z.number(),
  tracked: z.number(),
  /** Of the killed animals whose weight was given. */
  weightKg: z.number(),
});
export type SpeciesTotal = z.infer<typeof speciesTotalSchema>;

export const diaryItemSchema = z.object({
  id: uuid,
  groundId: uuid,
  groundName: z.string(),
  title: z.string(),
  status: z.literal("finished"),
  leaderId: uuid.nullable(),
  startedAt: z.string(),
  endedAt: z.string(),
  season: z.number(),
  /** Only the party sees a hunt's tracks. */
  inParty: z.boolean(),
  hunters: z.number(),
  eventCount: z.number(),
  totals: z.array(speciesTotalSchema),
});
export type DiaryItem = z.infer<typeof diaryItemSchema>;

export const seasonTotalsSchema = z.object({
  hunts: z.number(),
  hunterHours: z.number(),
  species: z.array(speciesTotalSchema),
});
export type SeasonTotals = z.infer<typeof seasonTotalsSchema>;

/** What the diary can be filtered by. */
export const diaryIndexSchema = z.object({
  /** 1 is January. */
  seasonStartMonth: z.number(),
  seasons: z.array(z.number()),
  grounds: z.array(z.object({ id: uuid, name: z.string() })),
  species: z.array(z.string()),
});
export type DiaryIndex = z.infer<typeof diaryIndexSchema>;

const subjectSchema = z.object({
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: uuid,
  dogColour: z.enum(DOG_COLOURS).nullable(),
  name: z.string(),
});

const trackSummarySchema = subjectSchema.extend({
  distanceM: z.number(),
  /** The caller's own, or their dog's: theirs to export or erase. */
  own: z.boolean(),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

export const diaryEntrySchema = diaryItemSchema.extend({
  /** The boundary, the areas and the stands that the party manned. */
  ground: groundSchema,
  party: z.array(
    z.object({
      userId: uuid,
      displayName: z.string(),
      standId: uuid.nullable(),
      attended: z.boolean(),
    }),
  ),
  winds: z.array(huntWindSchema),
  tracks: z.array(trackSummarySchema),
  events: z.array(reportSchema),
  notes: z.string(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const notesInputSchema = z.object({ notes: userText(MAX_NOTES_LENGTH) });

export const filmSchema = z.object({
  /** `decodeFilmPath` reads each `path`. */
  tracks: z.array(subjectSchema.extend({ path: z.string() })),
});
export type Film = z.infer<typeof filmSchema>;
