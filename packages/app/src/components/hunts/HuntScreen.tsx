import { getGround } from "@hgm/shared/api/grounds";
import { getHunt } from "@hgm/shared/api/hunts";
import { isOpen, partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatSpan } from "../../i18n/format";
import { spanOf } from "../../services/hunts/times";
import { partText } from "../../services/hunts/wording";
import { useApi } from "../../services/queries";
import { useUser } from "../../stores/session";
import { FeatureLinks, FeatureSections } from "../frame/FeatureParts";
import { GroundSketch } from "../grounds/GroundSketch";
import { Invites } from "../members/Invites";
import { Avatar } from "../ui/Avatar";
import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { HuntActions } from "./HuntActions";
import { AnswerBadge, HuntStatusBadge } from "./HuntRows";
import { SharedStands } from "./SharedStands";
import { useStands } from "./use-stands";

function HuntPlan({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation(["hunts", "grounds"]);
  const { id: myId } = useUser();
  const { data: ground } = useApi(getGround, { params: { id: hunt.groundId } });
  const stands = useStands(hunt.groundId);
  const standName = (standId?: string | null): string | undefined =>
    stands.find(({ id }) => id === standId)?.name;
  const me = hunt.participants.find(({ userId }) => userId === myId);
  const myStand = standName(me?.standId);
  const open = isOpen(hunt.status);
  const coming = hunt.participants.filter(({ rsvp }) => rsvp === "yes").length;

  return (
    <>
      <Column gap="xs" align="flex-start">
        <HuntStatusBadge status={hunt.status} />
        <Text variant="title">{hunt.title}</Text>
        <Text color="secondary">{formatSpan(...spanOf(hunt))}</Text>
      </Column>
      {open && !me && <Banner message={t("errors.not_invited")} />}
      {ground && (
        <RowGroup>
          <Row
            leading={
              <GroundSketch
                ground={{
                  boundary: ground.boundary,
                  pins: stands.filter(({ id }) => id === me?.standId),
                }}
                width={56}
                height={56}
              />
            }
            title={myStand ? t("yourStand", { name: myStand }) : ground.name}
            subtitle={t("grounds:openMap")}
            onPress={() => router.push(`/grounds/${ground.id}/map`)}
          />
        </RowGroup>
      )}
      <Section title={t("party", { coming, invited: hunt.participants.length })}>
        {open && <SharedStands party={partyOf(hunt)} stands={stands} />}
        <RowGroup>
          {hunt.participants.map(({ userId, displayName, standId, rsvp, guest }) => (
            <Row
              key={userId}
              testID="participant"
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={partText({
                leads: userId === hunt.leaderId,
                guest,
                stand: standName(standId),
              })}
              status={<AnswerBadge rsvp={rsvp} />}
            />
          ))}
        </RowGroup>
      </Section>
      <FeatureLinks pick={(feature) => feature.huntLinks?.(hunt)} />
      <FeatureSections draw={({ HuntSection }) => HuntSection && <HuntSection hunt={hunt} />} />
      {open && (hunt.leaderId === myId || ground?.role === "admin") && (
        <Invites groundId={hunt.groundId} huntId={hunt.id} name={hunt.title} />
      )}
    </>
  );
}

export function HuntScreen(): ReactElement {
  const { t } = useTranslation(["hunts", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { id: myId } = useUser();
  const query = useApi(getHunt, { params: { id } });
  const hunt = query.data;
  const me = hunt?.participants.find(({ userId }) => userId === myId);
  return (
    <Screen
      title={t("common:tabs.hunt")}
      subtitle={hunt?.groundName}
      testID="hunt-plan"
      actions={
        hunt?.leaderId === myId &&
        isOpen(hunt.status) && (
          <IconButton
            icon="create-outline"
            label={t("edit")}
            testID="edit-hunt"
            onPress={() => router.push(`/hunts/${id}/edit`)}
          />
        )
      }
      footer={hunt && me && hunt.status !== "cancelled" && <HuntActions hunt={hunt} me={me} />}
    >
      <Loaded query={query}>{(loaded) => <HuntPlan hunt={loaded} />}</Loaded>
    </Screen>
  );
}
