import { doneSchema, pageOf, pageQuery } from "../schemas/common";
import { documentInputSchema, documentSchema, newDocumentSchema } from "../schemas/documents";
import { endpoint } from "./endpoint";

export const listMyDocuments = endpoint({
  method: "get",
  path: "/documents",
  summary: "The documents that the caller may see on all grounds, soonest expiry first",
  query: pageQuery,
  reply: pageOf(documentSchema),
});

export const listDocuments = endpoint({
  method: "get",
  path: "/grounds/:id/documents",
  summary: "A ground's documents: all for an admin, and a member's own",
  query: pageQuery,
  reply: pageOf(documentSchema),
});

export const addDocument = endpoint({
  method: "post",
  path: "/grounds/:id/documents",
  summary: "Store an uploaded file as a document with an expiry date",
  body: newDocumentSchema,
  reply: documentSchema,
  status: 201,
});

export const changeDocument = endpoint({
  method: "patch",
  path: "/documents/:id",
  summary: "Change a document. A new expiry date starts its reminders afresh",
  body: documentInputSchema.partial(),
  reply: documentSchema,
});

export const deleteDocument = endpoint({
  method: "delete",
  path: "/documents/:id",
  summary: "Delete a document and its file",
  reply: doneSchema,
});
