import { isInSector } from "@hgm/shared/rules/shot-sector";
import type { ShotAim } from "@hgm/shared/schemas/aim";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { wayText } from "../../services/live/wording";
import { useCurrentHunt } from "../../stores/live-hunts";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import { useTopWindow } from "../ui/open-windows";
import { Strip, Strips } from "../ui/Strips";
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

/** Under a screen's header. It moves into a sheet or a dialog that covers the screen. */
export function AimedAtAlert(): ReactElement | null {
  const aims = useAimsAtUser();
  return useTopWindow() ? null : <AimStrips aims={aims} />;
}

export function AimedAtOverWindow(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const aims = useAimsAtUser();
  if (aims.length === 0) return null;
  return (
    <View style={{ marginTop: top }}>
      <Strips>
        <AimStrips aims={aims} />
      </Strips>
    </View>
  );
}

function AimStrips({ aims }: { aims: ShotAim[] }): ReactElement[] {
  const { t } = useTranslation("live");
  const party = useCurrentHunt()?.participants;
  const own = useOwnPosition.getState().fix;
  return aims.map((aim) => {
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
