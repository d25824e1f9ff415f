import { listHunts } from "@hgm/shared/api/hunts";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { useApiList } from "../../services/queries";
import { useUser } from "../../stores/session";
import { HuntActions } from "../hunts/HuntActions";
import { HuntRows } from "../hunts/HuntRows";
import { EmptyState } from "../ui/EmptyState";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Readiness } from "./Readiness";

/** The Hunt tab while no hunt of the user's is live: the next one, and getting ready for it. */
export function BeforeTheHunt(): ReactElement {
  const { t } = useTranslation("live");
  const { id } = useUser();
  const now = useNow(60_000);
  const planned = useApiList(listHunts, { query: { status: "planned" } });
  const isComing = (hunt: Hunt): boolean =>
    Date.parse(hunt.endAt) > now && partyOf(hunt).some(({ userId }) => userId === id);
  const [next, ...later] = planned.data?.filter(isComing) ?? [];
  const me = next?.participants.find(({ userId }) => userId === id);

  return (
    <Screen
      title={t("tab.title")}
      back={false}
      footer={next && me && <HuntActions hunt={next} me={me} />}
    >
      <Loaded query={planned}>
        {() =>
          next ? (
            <>
              <Section title={t("tab.next")}>
                <HuntRows hunts={[next]} withGround />
              </Section>
              <Readiness hunt={next} />
              {later.length > 0 && (
                <Section title={t("tab.later")}>
                  <HuntRows hunts={later} withGround />
                </Section>
              )}
            </>
          ) : (
            <EmptyState
              testID="hunt-empty"
              icon="compass-outline"
              title={t("tab.noneTitle")}
              message={t("tab.noneMessage")}
              action={{ label: t("tab.plan"), onPress: () => router.push("/hunts/new") }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
