import { i18n } from "../i18n/i18n";
import type { AppFeature } from "./feature";

export const groundsFeature: AppFeature = {
  groundLinks: ({ id, role }) => [
    {
      title: i18n.t("grounds:members.title"),
      subtitle: role === "admin" ? i18n.t("grounds:members.adminHelp") : undefined,
      icon: "people-outline",
      href: `/grounds/${id}/members`,
      testID: "open-members",
    },
  ],
};
