import { isOpen } from "@hgm/shared/rules/hunt-state";
import { i18n } from "../i18n/i18n";
import type { AppFeature, FeatureLink } from "./feature";

const linkUnder = (page: string): FeatureLink => ({
  title: i18n.t("weather:title"),
  subtitle: i18n.t("weather:link"),
  icon: "partly-sunny-outline",
  href: `${page}/weather`,
  testID: "link-weather",
});

export const weatherFeature: AppFeature = {
  groundLinks: (ground) => [linkUnder(`/grounds/${ground.id}`)],
  huntLinks: (hunt) => (isOpen(hunt.status) ? [linkUnder(`/hunts/${hunt.id}`)] : []),
};
