import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { currentHunt, useLiveHunts } from "../../stores/live-hunts";
import { useUser } from "../../stores/session";
import { Strip } from "../ui/Strips";

/** The live hunt that the user was last in, while there is no other. */
const useLeftHunt = create<{ hunt?: Hunt }>(() => ({}));

useLiveHunts.subscribe((now, before) => {
  if (now.hunts.length > 0) forgetLeftHunt();
  else if (before.hunts.length > 0) useLeftHunt.setState({ hunt: currentHunt(before) });
});

export function forgetLeftHunt(): void {
  useLeftHunt.setState({ hunt: undefined });
}

/** A hunter who is still out must learn that the party no longer sees them, on any screen. */
export function HuntOverBanner(): ReactElement | null {
  const { t } = useTranslation(["live", "common"]);
  const { id: userId } = useUser();
  const hunt = useLeftHunt((left) => left.hunt);
  if (!hunt || hunt.leaderId === userId) return null;

  function openHunt({ id }: Hunt): void {
    forgetLeftHunt();
    router.navigate(`/hunts/${id}`);
  }

  return (
    <Strip
      icon="stop-circle-outline"
      testID="hunt-over"
      title={hunt.title}
      message={t("banner.over")}
      action={{ label: t("common:notices.open"), onPress: () => openHunt(hunt) }}
      onDismiss={forgetLeftHunt}
    />
  );
}
