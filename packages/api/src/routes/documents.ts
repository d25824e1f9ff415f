import {
  addDocument,
  changeDocument,
  deleteDocument,
  listDocuments,
  listMyDocuments,
} from "@hgm/shared/api/documents";
import { DONE } from "@hgm/shared/schemas/common";
import { route } from "../http/route";
import { pageOfAll } from "../lib/paging";
import {
  amendDocument,
  documentsOf,
  documentsOn,
  removeDocument,
  storeDocument,
} from "../services/documents/documents";

export const documentRoutes = [
  route(listMyDocuments, async ({ ctx, userId, query }) =>
    pageOfAll(query, await documentsOf(ctx, userId)),
  ),
  route(listDocuments, async ({ ctx, userId, params, query }) =>
    pageOfAll(query, await documentsOn(ctx, userId, params.id)),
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
