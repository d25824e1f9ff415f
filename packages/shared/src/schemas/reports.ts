import { z } from "zod";
import { instant, latitude, longitude, noteText, userText, uuid } from "./common";
import { mediaKey } from "./media";

export const REPORT_TYPES = ["shot", "observation", "tracking"] as const;
export const SEXES = ["male", "female"] as const;
export const AGE_CLASSES = ["young", "yearling", "adult"] as const;
export const OUTCOMES = ["killed", "missed", "wounded"] as const;
export const SEARCH_RESULTS = ["found", "notFound"] as const;
const MAX_COUNT = 9999;
export const MAX_REPORTS_PER_HUNT = 5000;
const MAX_WEIGHT_KG = 2000;

export type SearchResult = (typeof SEARCH_RESULTS)[number];

/** A key from the species table, or free text for any other. */
export const speciesText = userText(60).min(1);

/** What a hunter says about an animal, and may correct later. */
export const reportFieldsSchema = z.object({
  type: z.enum(REPORT_TYPES),
  species: speciesText,
  count: z.number().int().min(1).max(MAX_COUNT),
  lat: latitude,
  lon: longitude,
  photoKey: mediaKey.nullish(),
  note: noteText.nullish(),
  sex: z.enum(SEXES).nullish(),
  ageClass: z.enum(AGE_CLASSES).nullish(),
  /** Of all the report's animals together. */
  weightKg: z.number().positive().max(MAX_WEIGHT_KG).nullish(),
  /** Only a shot has one. A shot without one counts as killed. */
  outcome: z.enum(OUTCOMES).nullish(),
  /** Where the animal went, from true north. */
  headingDeg: z.number().min(0).max(360).nullish(),
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;

export const reportInputSchema = reportFieldsSchema.extend({ id: uuid, ts: instant });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** Fields left out keep their values; `null` clears an optional one. */
export const reportChangeSchema = reportFieldsSchema.partial().extend({
  /** Closes the search for a wounded animal, which anyone who sees the report may do. */
  searchResult: z.enum(SEARCH_RESULTS).nullish(),
});
export type ReportChange = z.infer<typeof reportChangeSchema>;

export const reportSchema = reportInputSchema.extend({
  huntId: uuid,
  groundId: uuid,
  /** Both are null once the hunter's account is deleted. */
  userId: uuid.nullable(),
  userName: z.string().nullable(),
  searchResult: z.enum(SEARCH_RESULTS).nullable(),
  /** Rises with each change, so that a late copy never replaces a newer one. */
  revision: z.number(),
  /** Lists leave such a report out. */
  withdrawn: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
