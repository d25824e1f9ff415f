import { getHunt } from "@hgm/shared/api/hunts";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApi } from "../../services/queries";
import { useUser } from "../../stores/session";
import { EmptyState } from "../ui/EmptyState";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Planner } from "./Planner";

export function EditHuntScreen(): ReactElement {
  const { t } = useTranslation("hunts");
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useUser();
  const query = useApi(getHunt, { params: { id } });
  const hunt = query.data;
  if (hunt?.leaderId === me.id)
    return <Planner hunt={hunt} groundId={hunt.groundId} groundName={hunt.groundName} />;
  return (
    <Screen title={t("edit")} back={`/hunts/${id}`}>
      <Loaded query={query}>
        {() => <EmptyState icon="lock-closed-outline" title={t("errors.leader_only")} />}
      </Loaded>
    </Screen>
  );
}
