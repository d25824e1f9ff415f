import { isInSector } from "@hgm/shared/rules/shot-sector";
import type { ShotAim } from "@hgm/shared/schemas/aim";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { wayText } from "../../services/live/wording";
import { useCurrentHunt } from "../../stores/live-hunts";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import { Strip } from "../ui/Strips";
import { useWarningBuzz } from "./use-warning-buzz";

/** The aims whose sector holds the user. */
function useAimsAtUser(): ShotAim[] {
  const { id } = useUser();
  const aims = useParty((party) => party.aims);
  return useOwnPosition(
    useShallow(({ fix }) =>
      Object.values(aims).filter((aim) => aim.userId !== id && fix && isInSector(aim, fix)),
    ),
  );
}

/** Mounted once, while the banner is on every screen. */
export function AimedAtBuzz(): null {
  useWarningBuzz(useAimsAtUser().map((aim) => aim.userId));
  return null;
}

export function AimedAtAlert(): ReactElement[] {
  const { t } = useTranslation("live");
  const party = useCurrentHunt()?.participants;
  const own = useOwnPosition.getState().fix;
  return useAimsAtUser().map((aim) => {
    const name = party?.find((one) => one.userId === aim.userId)?.displayName ?? t("unnamed.user");
    return (
      <Strip
        key={aim.userId}
        solid
        tone="red"
        icon="warning"
        testID="aimed-at"
        title={t("banner.aimedAt", { name })}
        message={own ? t("banner.aimedFrom", { way: wayText(own, aim) }) : undefined}
      />
    );
  });
}
