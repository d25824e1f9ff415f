import { listGrounds } from "@hgm/shared/api/grounds";
import { listHunts } from "@hgm/shared/api/hunts";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiList } from "../../services/queries";
import { useUser } from "../../stores/session";
import { HuntRows } from "../hunts/HuntRows";
import { AcceptInviteForm } from "../members/AcceptInviteForm";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { GroundCard } from "./GroundCard";

/** Hunts that wait for an answer, and those of a guest, who has no ground to find them under. */
function Invitations(): ReactElement | null {
  const { t } = useTranslation("grounds");
  const { id } = useUser();
  const { data: hunts = [] } = useApiList(listHunts, { query: { status: "open" } });
  const invited = hunts.filter(({ participants, status, endAt }) => {
    const me = participants.find(({ userId }) => userId === id);
    return (
      (me?.guest || me?.rsvp === "pending") && (status === "live" || Date.parse(endAt) > Date.now())
    );
  });
  if (invited.length === 0) return null;
  return (
    <Section title={t("invitations")} testID="invitations">
      <HuntRows hunts={invited} withGround />
    </Section>
  );
}

export function GroundsScreen(): ReactElement {
  const { t } = useTranslation(["grounds", "common"]);
  const grounds = useApiList(listGrounds);
  const [accepting, setAccepting] = useState(false);
  return (
    <Screen
      title={t("common:tabs.grounds")}
      back={false}
      testID="grounds"
      actions={
        <IconButton
          icon="notifications-outline"
          label={t("common:notices.title")}
          onPress={() => router.push("/notices")}
        />
      }
      footer={
        <Inline wrap align="stretch">
          <Button
            grow
            icon="add"
            label={t("new")}
            testID="new-ground"
            onPress={() => router.push("/grounds/new")}
          />
          <Button
            grow
            variant="secondary"
            label={t("accept.title")}
            testID="accept-invite"
            onPress={() => setAccepting(true)}
          />
        </Inline>
      }
    >
      <Invitations />
      <Loaded query={grounds}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              testID="grounds-empty"
              icon="map-outline"
              title={t("empty")}
              message={t("emptyHelp")}
            />
          ) : (
            items.map((ground) => <GroundCard key={ground.id} ground={ground} />)
          )
        }
      </Loaded>
      <Sheet open={accepting} title={t("accept.title")} onClose={() => setAccepting(false)}>
        <AcceptInviteForm
          onJoined={(href) => {
            setAccepting(false);
            router.push(href);
          }}
        />
      </Sheet>
    </Screen>
  );
}
