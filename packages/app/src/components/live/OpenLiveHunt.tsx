import { getHunt } from "@hgm/shared/api/hunts";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useApi } from "../../services/queries";
import { takeHunt, useLiveHunts } from "../../stores/live-hunts";
import { FailedState, LoadingState } from "../ui/Loaded";
import { Screen } from "../ui/Screen";

/** A link to a hunt's live map. There is one such map, on the Hunt tab, so this leads there. */
export function OpenLiveHunt(): ReactElement {
  const { t } = useTranslation("live");
  const { id } = useLocalSearchParams<{ id: string }>();
  const known = useLiveHunts(({ hunts }) => hunts.some((hunt) => hunt.id === id));
  const query = useApi(getHunt, { params: { id } }, { offline: false, staleTime: 0 });
  const fetched = query.isFetching ? undefined : query.data;

  useEffect(() => {
    if (!known && !fetched) return;
    if (!known && fetched) takeHunt(fetched);
    if (!useLiveHunts.getState().hunts.some((hunt) => hunt.id === id)) {
      return router.replace(`/hunts/${id}`);
    }
    useLiveHunts.setState({ chosenId: id });
    router.dismissTo("/hunt");
  }, [id, known, fetched]);

  return (
    <Screen title={t("tab.title")} banners="warnings">
      {query.error ? <FailedState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
}
