import {
  addDocument,
  changeDocument,
  deleteDocument,
  listDocuments,
  listMyDocuments,
} from "@hgm/shared/api/documents";
import { DONE } from "@hgm/shared/schemas/common";
import { route } from "../http/route";
import {
  amendDocument,
  documentsOf,
  removeDocument,
  storeDocument,
} from "../services/documents/documents";

export const documentRoutes = [
  route(listMyDocuments, ({ ctx, userId, query }) => documentsOf(ctx, userId, query)),
  route(listDocuments, ({ ctx, userId, params, query }) =>
    documentsOf(ctx, userId, query, params.id),
  ),
  route(addDocument, ({ ctx, userId, params, body }) =>
    storeDocument(ctx, userId, params.id, body),
  ),
  route(changeDocument, ({ ctx, userId, params, body }) =>
    amendDocument(ctx, userId, params.id, body),
  ),
  route(deleteDocument, ({ ctx, userId, params }) =>
    removeDocument(ctx, userId, params.id).then(() => DONE),
  ),
];
