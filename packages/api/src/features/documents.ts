import { documents } from "../db/schema/documents";
import { documentRoutes } from "../routes/documents";
import { maySeeDocumentFile } from "../services/access/records";
import { documentsAddedBy, removeLicencesOf } from "../services/documents/documents";
import { documentRemindersJob, remindCommand } from "../services/documents/reminders";
import type { Feature } from "./feature";

export const documentsFeature: Feature = {
  routes: documentRoutes,
  jobs: [documentRemindersJob],
  commands: [remindCommand],
  mediaOwners: [{ column: documents.fileKey, mayView: maySeeDocumentFile }],
  exportUser: async (ctx, userId) => ({ documents: await documentsAddedBy(ctx, userId) }),
  eraseUser: removeLicencesOf,
};
