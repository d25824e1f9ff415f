import { i18n } from "../i18n/i18n";
import type { AppFeature } from "./feature";

export const watchFeature: AppFeature = {
  accountLinks: () => [
    {
      title: i18n.t("watch:title"),
      subtitle: i18n.t("watch:link"),
      icon: "watch-outline",
      href: "/watches",
      testID: "open-watches",
    },
  ],
};
