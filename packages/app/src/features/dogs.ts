import { isOpen } from "@hgm/shared/rules/hunt-state";
import { DOG_ALERTS, type DogAlert } from "@hgm/shared/schemas/dogs";
import type { Notice } from "@hgm/shared/schemas/notice";
import { BringDogsSection } from "../components/dogs/BringDogs";
import { i18n } from "../i18n/i18n";
import { useKeepDogStatuses, useOwnDogs } from "../services/dogs/own-dogs";
import type { AppFeature, FeatureLink, NoticeWording } from "./feature";

/** How old a hunting dog's stored position may be when the coverage goes. */
const HUNT_REFRESH_MS = 60_000;

function DogsRuntime(): null {
  const hunting = useOwnDogs().data?.some(({ huntId }) => huntId) ?? false;
  useOwnDogs(hunting && HUNT_REFRESH_MS);
  useKeepDogStatuses();
  return null;
}

function links(): FeatureLink[] {
  return [
    {
      title: i18n.t("dogs:title"),
      subtitle: i18n.t("dogs:linkHelp"),
      icon: "paw-outline",
      href: "/dogs",
      testID: "open-dogs",
    },
  ];
}

function wordingOf(kind: DogAlert): (params: Notice["params"]) => NoticeWording {
  return (params) => ({
    title: i18n.t(`dogs:alerts.${kind}`, params),
    href: `/dogs/${params.dogId}${kind === "lowBattery" ? "" : "/find"}`,
  });
}

export const dogsFeature: AppFeature = {
  Runtime: DogsRuntime,
  HuntSection: BringDogsSection,
  groundLinks: links,
  huntLinks: (hunt) => (isOpen(hunt.status) ? links() : []),
  accountLinks: links,
  notices: Object.fromEntries(DOG_ALERTS.map((kind) => [`dog_${kind}`, wordingOf(kind)])),
};
