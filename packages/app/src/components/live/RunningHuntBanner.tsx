import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatDuration } from "../../i18n/format";
import { useSentElsewhere, useSharing } from "../../services/live/sharing";
import { useCurrentHunt } from "../../stores/live-hunts";
import { useOwnPosition } from "../../stores/own-position";
import { makeStyles } from "../../theme/theme";
import { space, target } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** In whole minutes, so that it can rest between them. */
export function useElapsed(hunt: Hunt): string {
  const { t } = useTranslation();
  const elapsedMs = useNow(30_000) - Date.parse(hunt.startedAt ?? hunt.startAt);
  return elapsedMs < 60_000 ? t("duration.minutes", { minutes: 0 }) : formatDuration(elapsedMs);
}

/** Returns to the tabs where they are open, so that no second live map is stacked on the first. */
function openHuntTab(): void {
  if (router.canDismiss()) router.dismissTo("/hunt");
  else router.navigate("/hunt");
}

/** Leads back to the live map from every other screen. */
export function RunningHuntBanner(): ReactElement | null {
  const hunt = useCurrentHunt();
  return hunt ? <WayBack hunt={hunt} /> : null;
}

/** The user does not share, or this device is the one to send and may not read its position. */
function useIsUnseen(hunt: Hunt): boolean {
  const sharing = useSharing(hunt);
  const elsewhere = useSentElsewhere(hunt);
  const refused = useOwnPosition(({ access }) => access !== "granted" && access !== "unknown");
  return !sharing || (refused && !elsewhere);
}

function WayBack({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("live");
  const styles = useStyles();
  const elapsed = useElapsed(hunt);
  const unseen = useIsUnseen(hunt);
  return (
    <Tappable
      testID="running-hunt"
      style={[styles.strip, unseen && styles.unseen]}
      onPress={openHuntTab}
    >
      <Icon
        name={unseen ? "eye-off-outline" : "radio-outline"}
        size={20}
        color={unseen ? "amber" : "green"}
      />
      <Column gap="hair" grow>
        <Text variant="small" style={styles.title}>
          {t("running", { title: hunt.title })}
        </Text>
        {unseen && <Text variant="small">{t("sharing.ask")}</Text>}
      </Column>
      <Text variant="small">{elapsed}</Text>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    minHeight: target.normal,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.green,
    backgroundColor: colors.greenSoft,
  },
  unseen: { borderBottomColor: colors.amber, backgroundColor: colors.amberSoft },
  title: { fontWeight: "700" },
}));
