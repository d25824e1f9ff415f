import { endHunt } from "@hgm/shared/api/hunts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../services/queries";
import { takeHunt } from "../../stores/live-hunts";
import { closeSheet } from "../../stores/live-view";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/Loaded";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import type { LiveProps } from "./extension";
import { Slot } from "./Slot";

export function EndHuntSheet({ hunt, ground }: LiveProps): ReactElement {
  const { t } = useTranslation("live");
  const end = useApiMutation(endHunt, {
    changes: ["/hunts", "/grounds?", "/diary"],
    onSuccess(ended) {
      takeHunt(ended);
      router.push(`/diary/${ended.id}`);
    },
  });
  return (
    <Sheet title={t("end.title")} onClose={closeSheet} testID="end-sheet">
      <Text>{t("end.message")}</Text>
      <Slot name="EndDetail" props={{ hunt, ground }} />
      <ErrorBanner error={end.error} />
      <Button
        large
        label={t("end.action")}
        testID="end-confirm"
        busy={end.isPending}
        onPress={() => end.mutate({ params: { id: hunt.id } })}
      />
      <Button large variant="secondary" label={t("end.keep")} onPress={closeSheet} />
    </Sheet>
  );
}
