import { i18n } from "../i18n/i18n";
import { DocumentReminders, reminderWording } from "../services/documents/reminders";
import type { AppFeature } from "./feature";

export const documentsFeature: AppFeature = {
  Runtime: DocumentReminders,
  groundLinks: ({ id }) => [
    {
      title: i18n.t("documents:title"),
      subtitle: i18n.t("documents:link"),
      icon: "document-text-outline",
      href: `/grounds/${id}/documents`,
      testID: "open-documents",
    },
  ],
  notices: {
    document_expiring: ({ title, expiresAt, groundId }) =>
      reminderWording({
        title: String(title),
        expiresAt: String(expiresAt),
        groundId: String(groundId),
      }),
  },
};
