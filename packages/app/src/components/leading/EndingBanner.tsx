import { continueHunt } from "@hgm/shared/api/leading";
import { AUTO_END_WARNING_MS, autoEndAt } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatTime } from "../../i18n/format";
import { errorText } from "../../services/errors";
import { useApiMutation } from "../../services/queries";
import { dropHunt, takeHunt, useLiveHunts } from "../../stores/live-hunts";
import { useUser } from "../../stores/session";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Strip } from "../ui/Strips";
import { Text } from "../ui/Text";
import { toast } from "../ui/toast";

/** By the phone's own reckoning, so that it shows without coverage too. */
export function EndingBanner({ hunt }: { hunt: Hunt }): ReactElement | null {
  const { t } = useTranslation("leading");
  const leads = useUser().id === hunt.leaderId;
  const now = useNow(15_000);
  const goOn = useApiMutation(continueHunt, {
    changes: ["/hunts", "/grounds?", "/diary"],
    onSuccess(next) {
      takeHunt(next);
      useLiveHunts.setState({ chosenId: next.id });
      dropHunt(hunt.id);
      toast(t("ending.continued"));
    },
  });
  const endsAt = autoEndAt(hunt.startedAt ?? hunt.startAt);
  if (endsAt - now > AUTO_END_WARNING_MS) return null;
  return (
    <Strip
      tone="amber"
      icon="time-outline"
      testID="ending-banner"
      title={t("ending.title", { time: formatTime(endsAt) })}
      message={t(leads ? "ending.leader" : "ending.hunter")}
    >
      {goOn.error && <Text variant="strong">{errorText(goOn.error)}</Text>}
      {leads && (
        <Button
          large
          label={t("ending.continue")}
          testID="continue-hunt"
          busy={goOn.isPending}
          style={{ marginTop: space.xs }}
          onPress={() => goOn.mutate({ params: { id: hunt.id } })}
        />
      )}
    </Strip>
  );
}
