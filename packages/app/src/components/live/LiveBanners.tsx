import { POOR_AGE_MS } from "@hgm/shared/rules/shot-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSentElsewhere, useSharing } from "../../services/live/sharing";
import { useBackgroundSharing } from "../../stores/background-sharing";
import { useConnection } from "../../stores/connection";
import { useOwnPosition } from "../../stores/own-position";
import { Strip, Strips } from "../ui/Strips";
import { AimedAtAlert } from "./AimedAtAlert";
import type { LiveProps } from "./extension";
import { leadingExtension } from "./extensions/leading";
import { chooseSharing, mendLocationAccess } from "./sharing-choices";
import { EXTENSIONS, Slot } from "./Slot";
import { useLiveValue } from "./use-live-value";

const LESS_URGENT = EXTENSIONS.filter((extension) => extension !== leadingExtension);

export function LiveBanners(props: LiveProps): ReactElement {
  const { t } = useTranslation("live");
  const offline = useConnection((connection) => connection.state === "offline");
  return (
    <Strips>
      <AimedAtAlert />
      <Slot name="Banners" of={[leadingExtension]} props={props} />
      {offline && (
        <Strip icon="cloud-offline-outline" testID="offline" title={t("banner.offline")} />
      )}
      <VisibilityBanner {...props} />
      <Slot name="Banners" of={LESS_URGENT} props={props} />
    </Strips>
  );
}

/** The first reason, if any, why the party cannot see the user. */
function VisibilityBanner({ hunt }: LiveProps): ReactElement | null {
  const { t } = useTranslation("live");
  const sharing = useSharing(hunt);
  const elsewhere = useSentElsewhere(hunt);
  const access = useOwnPosition((own) => own.access);
  const pocketFailed = useBackgroundSharing((setting) => setting.failed);
  const lost = useLiveValue((own, { now }) => !own || now - own.at > POOR_AGE_MS);

  const share = (): void => void chooseSharing(hunt.id, true);

  if (elsewhere) {
    return (
      <Strip
        tone="neutral"
        icon="phone-portrait-outline"
        testID="sent-elsewhere"
        message={t("sharing.elsewhere")}
        action={{ label: t("sharing.fromHere"), onPress: share, testID: "share-from-here" }}
      />
    );
  }
  if (access === "unknown") return null;
  if (access !== "granted") {
    return (
      <Strip
        icon="eye-off-outline"
        testID="location-denied"
        message={t(`banner.${access === "unasked" ? "denied" : access}`)}
        action={{ label: t("banner.allow"), onPress: mendLocationAccess }}
      />
    );
  }
  if (!sharing) {
    return (
      <Strip
        icon="eye-off-outline"
        testID="not-sharing"
        title={t("sharing.ask")}
        action={{ label: t("sharing.share"), onPress: share, testID: "share-position" }}
      />
    );
  }
  if (lost) return <Strip icon="navigate-outline" testID="no-fix" message={t("banner.noFix")} />;
  return pocketFailed ? <Strip message={t("background.failed")} /> : null;
}
