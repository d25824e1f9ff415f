import { listGrounds } from "@hgm/shared/api/grounds";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiList } from "../../services/queries";
import { Chip } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { FieldFrame } from "../ui/FieldFrame";
import { Inline } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Planner } from "./Planner";

export function NewHuntScreen(): ReactElement {
  const { t } = useTranslation(["hunts", "grounds"]);
  const { groundId, day } = useLocalSearchParams<{ groundId?: string; day?: string }>();
  const query = useApiList(listGrounds);
  const [chosenId, setChosenId] = useState(groundId);
  const grounds = query.data ?? [];
  const ground = grounds.find(({ id }) => id === chosenId) ?? grounds[0];

  if (!ground) {
    const action = { label: t("grounds:new"), onPress: () => router.replace("/grounds/new") };
    return (
      <Screen title={t("plan")}>
        <Loaded query={query}>
          {() => <EmptyState icon="map-outline" title={t("needsGround")} action={action} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Planner groundId={ground.id} groundName={ground.name} day={day}>
      {grounds.length > 1 && (
        <FieldFrame label={t("grounds:ground")}>
          <Inline wrap role="radiogroup" aria-label={t("grounds:ground")}>
            {grounds.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                selected={id === ground.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </Inline>
        </FieldFrame>
      )}
    </Planner>
  );
}
