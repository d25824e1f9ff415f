import { isStale } from "@hgm/shared/rules/fix-age";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDuration } from "../../i18n/format";
import { placeOf } from "../../services/live/painters";
import { wayText } from "../../services/live/wording";
import type { Target } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** How far and which way, with a warning when the user's own fix is too old to measure from. */
export function Distance({ to }: { to: Target }): ReactElement {
  const { t } = useTranslation("live");
  const own = useOwnPosition((position) => position.fix);
  const place = useParty((party) => placeOf(to, party));
  const age = useParty(({ now }) => own && isStale(own.at, now) && formatDuration(now - own.at));
  if (!own) {
    return (
      <Text variant="small" color="amber">
        {t("card.noDistance")}
      </Text>
    );
  }
  return (
    <Column gap="hair">
      <Text variant="title" testID="distance">
        {wayText(own, place)}
      </Text>
      {age && (
        <Text variant="small" color="amber">
          {t("card.fromOldFix", { age })}
        </Text>
      )}
    </Column>
  );
}
