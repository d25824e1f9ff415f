import { z } from "zod";
import { nameText, requestKeySchema, uuid } from "./common";
import { mediaKey } from "./media";

export const DOCUMENT_TYPES = ["licence", "insurance", "other"] as const;
export const MAX_DOCUMENTS_PER_GROUND = 2000;

/** The last day on which a document is valid, the same in every time zone. */
const expiryDay = z.iso
  .date()
  .refine((day) => day >= "1970" && day < "3000", "The year must be from 1970 to 2999");

export const documentInputSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  title: nameText,
  fileKey: mediaKey,
  expiresAt: expiryDay,
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const newDocumentSchema = documentInputSchema.extend({ requestKey: requestKeySchema });

export const documentSchema = documentInputSchema.extend({
  id: uuid,
  groundId: uuid,
  groundName: z.string(),
  addedBy: uuid.nullable(),
  reminded30: z.boolean(),
  reminded7: z.boolean(),
});
export type HuntingDocument = z.infer<typeof documentSchema>;
